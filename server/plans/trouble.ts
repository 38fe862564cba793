import { sql } from 'kysely';
import { Plan, type PlanTrouble } from '@/domain/api/plans';
import { NETWORKS } from '@/domain/phone';
import { perServer, type Context } from '../context';

const WINDOW_SECONDS = 15 * 60;
const SLOW_SECONDS = 30;
const ORDERS_WEIGHED = 5;
const BAD_TO_WARN = 3;
const GOOD_TO_CLEAR = 2;
const CACHE_SECONDS = 2;

const FAMILIES = [...Plan.shape.family.unwrap().options, ''];

type Verdict = 'good' | PlanTrouble['trouble'];

/** Newest first. An order that has only just been placed says nothing yet. */
async function recentVerdicts(ctx: Context) {
  const { rows } = await sql<Omit<PlanTrouble, 'trouble'> & { verdicts: Verdict[] }>`
    select network, nullif(family, '') as family, array(
      select case
        when status in ('failed', 'refunded') then 'failing'
        when status = 'pending' or updated_at - created_at > make_interval(secs => ${SLOW_SECONDS}) then 'slow'
        else 'good' end
      from transactions
      where type = 'data' and details->>'network' = network and coalesce(details->>'family', '') = family
        and created_at > ${ctx.clock.after(-WINDOW_SECONDS)}
        and (status <> 'pending' or created_at < ${ctx.clock.after(-SLOW_SECONDS)})
      order by created_at desc limit ${sql.lit(ORDERS_WEIGHED)}
    ) as verdicts
    from unnest(${NETWORKS}::text[]) as network, unnest(${FAMILIES}::text[]) as family`.execute(ctx.db);
  return rows;
}

function troubleOf(verdicts: Verdict[]): PlanTrouble['trouble'] | undefined {
  const bad = verdicts.filter((verdict) => verdict !== 'good');
  const hasRecovered = verdicts.slice(0, GOOD_TO_CLEAR).every((verdict) => verdict === 'good');
  if (bad.length < BAD_TO_WARN || hasRecovered) return undefined;
  return bad.filter((verdict) => verdict === 'failing').length * 2 >= bad.length ? 'failing' : 'slow';
}

async function findTroubles(ctx: Context): Promise<PlanTrouble[]> {
  return (await recentVerdicts(ctx)).flatMap(({ verdicts, ...pair }) => {
    const trouble = troubleOf(verdicts);
    return trouble ? [{ ...pair, trouble }] : [];
  });
}

const lastLook = perServer(() => ({ at: new Date(0), troubles: Promise.resolve<PlanTrouble[]>([]) }));

/** The network and family pairs whose recent orders, from all our users, are going badly. */
export function planTroubles(ctx: Context): Promise<PlanTrouble[]> {
  const look = lastLook(ctx);
  if (ctx.clock.secondsSince(look.at) >= CACHE_SECONDS) {
    look.at = ctx.clock.now();
    look.troubles = findTroubles(ctx).catch((err: unknown) => {
      // Home matters more than its warning.
      ctx.log.warn({ err }, 'could not weigh recent data orders');
      return [];
    });
  }
  return look.troubles;
}
