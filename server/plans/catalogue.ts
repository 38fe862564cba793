import type { Plan, PlanService } from '@/domain/api/plans';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { Refusal } from '../http/refusal';

/** Adds the operator's markup, rounded up to a whole kobo. */
function toPlan(ctx: Context, { cost_kobo, ...plan }: Tables['plans']): Plan {
  const basisPoints = Math.round(ctx.settings.PLAN_MARKUP_PERCENT * 100);
  return { ...plan, price_kobo: cost_kobo + Math.ceil((cost_kobo * basisPoints) / 10_000) };
}

export async function listPlans(ctx: Context, service: PlanService, operator?: string): Promise<Plan[]> {
  let query = ctx.db
    .selectFrom('plans')
    .selectAll()
    .where('service', '=', service)
    .orderBy('cost_kobo')
    .orderBy('code');
  if (operator) query = query.where('network_or_country', '=', operator);
  return (await query.execute()).map((row) => toPlan(ctx, row));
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
export async function unchangedPlan(
  ctx: Context,
  seen: PlanAsSeen,
): Promise<{ plan: Plan; costKobo: number }> {
  const row = await ctx.db
    .selectFrom('plans')
    .selectAll()
    .where('service', '=', seen.service)
    .where('network_or_country', '=', seen.operator)
    .where('code', '=', seen.code)
    .executeTakeFirst();
  if (!row)
    throw new Refusal('plan_changed', 'This plan is no longer sold. Nothing was taken.', { plan: null });

  const plan = toPlan(ctx, row);
  const differs = (['price_kobo', 'data_mb', 'validity_days'] as const).some(
    (field) => seen[field] !== undefined && seen[field] !== plan[field],
  );
  if (differs) throw new Refusal('plan_changed', 'This plan has changed. Nothing was taken.', { plan });
  return { plan, costKobo: row.cost_kobo };
}
