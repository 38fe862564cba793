import type { Network } from '@/domain/phone';
import type { ScreenGroup } from '../routes';
import { DataScreen } from './data';

declare module '../routes' {
  interface Routes {
    Data: { phone: string; network: Network } | undefined;
  }
}

export const dataScreens: ScreenGroup = { Data: { component: DataScreen } };
