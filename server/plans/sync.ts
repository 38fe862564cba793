import { PLAN_SERVICES, type PlanService } from '@/domain/api/plans';
import { ListedPlan } from '@/domain/provider/biller';
import { inOneCommit, type Context } from '../context';
import { readPlanName } from './names';

async function syncListing(
  ctx: Context,
  service: PlanService,
  operator: string,
  listed: unknown[],
): Promise<void> {
  const rows = listed.flatMap((raw) => {
    const { data: plan } = ListedPlan.safeParse(raw);
    if (!plan) return [];
    const { code, name, price } = plan;
    return [{ service, network_or_country: operator, code, name, cost_kobo: price, ...readPlanName(name) }];
  });
  if (rows.length === 0) return;
  await inOneCommit(ctx, async ({ db }) => {
    await db
      .deleteFrom('plans')
      .where('service', '=', service)
      .where('network_or_country', '=', operator)
      .execute();
    await db
      .insertInto('plans')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function syncPlans(ctx: Context): Promise<void> {
  for (const service of PLAN_SERVICES) {
    const { listings } = await ctx.providers.biller.list_plans({ service });
    for (const { operator, plans } of listings) await syncListing(ctx, service, operator, plans);
  }
}
