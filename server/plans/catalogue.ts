import type { Plan, PlanService } from '@/domain/api/plans';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { operatorKey } from './listing';
import { shelfOf, type Offer } from './shelves';

const NO_PLANS: readonly Plan[] = [];

/** Cheapest first. It is the same array until the service's plans change. */
export async function listPlans(
  ctx: Context,
  service: PlanService,
  operator?: string,
): Promise<readonly Plan[]> {
  const shelf = await shelfOf(ctx, service);
  return (operator ? shelf?.operators.get(operatorKey(operator)) : shelf)?.plans ?? NO_PLANS;
}

export interface PlanAsSeen {
  service: PlanService;
  operator: string;
  code: string;
  price_kobo: number;
  data_mb?: number | null;
  validity_days?: number | null;
}

/** The plan that the user chose, with the vendor's price, if it still is what they saw. */
export async function unchangedPlan(ctx: Context, seen: PlanAsSeen): Promise<Offer> {
  const shelf = await shelfOf(ctx, seen.service);
  const offer = shelf?.operators.get(operatorKey(seen.operator))?.offers.get(seen.code);
  if (!offer)
    throw new Refusal('plan_changed', 'This plan is no longer sold. Nothing was taken.', { plan: null });

  const { plan } = offer;
  const differs = (['price_kobo', 'data_mb', 'validity_days'] as const).some(
    (field) => seen[field] !== undefined && seen[field] !== plan[field],
  );
  if (differs) throw new Refusal('plan_changed', 'This plan has changed. Nothing was taken.', { plan });
  return offer;
}
