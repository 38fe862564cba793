import type { PlanTrouble } from '@/domain/api/plans';
import type { Context } from '../context';

export async function planTroubles(_ctx: Context): Promise<PlanTrouble[]> {
  return [];
}
