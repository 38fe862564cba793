import type { FundingSummary } from '@/domain/api/funding';
import type { Context } from '../context';

export async function fundingSummary(ctx: Context, userId: string): Promise<FundingSummary> {
  const account = await ctx.db
    .selectFrom('funding_accounts')
    .select(['bank_name', 'account_number', 'account_name'])
    .where('user_id', '=', userId)
    .where('kind', '=', 'static')
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (account) return { account: { kind: 'static', ...account }, no_account_reason: null };
  const request = await ctx.db
    .selectFrom('account_requests')
    .select('state')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return { account: null, no_account_reason: request?.state ?? 'issuing' };
}
