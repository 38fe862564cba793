import type { Contract } from './operation';
import { orderOperations } from './orders';

export const payouts = { ...orderOperations } satisfies Contract;
