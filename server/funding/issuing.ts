import { randomUUID } from 'node:crypto';
import type { NoAccountReason } from '@/domain/api/funding';
import type { IssuedAccount } from '@/domain/provider/bank';
import type { Context } from '../context';
import { LEASE_SECONDS, workOnDue } from '../db/claim';
import { announceChange, withWallet } from '../ledger/wallets';

/** Notes that the user needs a static account. The request's id is the reference of every try. */
export async function requestStaticAccount(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .insertInto('account_requests')
    .values({
      id: randomUUID(),
      user_id: userId,
      state: 'issuing',
      created_at: ctx.clock.now(),
      next_check_at: ctx.clock.after(LEASE_SECONDS),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function keepAccount(
  ctx: Context,
  request: { id: string; user_id: string },
  issued: IssuedAccount,
): Promise<void> {
  return withWallet(ctx, request.user_id, async (commit) => {
    const open = await commit.db
      .deleteFrom('account_requests')
      .where('id', '=', request.id)
      .executeTakeFirst();
    if (open.numDeletedRows === 0n) return;
    const { account_id, ...account } = issued;
    await commit.db
      .insertInto('funding_accounts')
      .values({
        ...account,
        id: request.id,
        user_id: request.user_id,
        provider_id: account_id,
        kind: 'static',
        status: 'active',
        created_at: commit.clock.now(),
      })
      .execute();
    await announceChange(commit, request.user_id);
  });
}

export async function askBankForAccount(ctx: Context, userId: string): Promise<void> {
  const request = await ctx.db
    .selectFrom('account_requests')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['account_requests.id', 'user_id', 'state', 'full_name', 'phone', 'email'])
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (!request) return;

  const { id, full_name, phone, email } = request;
  const answer = await ctx.providers.bank
    .issue_account({ reference: id, full_name, phone, email })
    .catch((err) => {
      ctx.log.warn({ err, request: id }, 'the bank gave no account');
      return { status: 'unavailable' as const };
    });
  if (answer.status === 'issued') return keepAccount(ctx, request, answer.account);

  const state: NoAccountReason = answer.status;
  if (state === request.state) return;
  await ctx.db.updateTable('account_requests').set({ state }).where('id', '=', id).execute();
  await announceChange(ctx, userId);
}

export const retryDueRequests = (ctx: Context): Promise<boolean> =>
  workOnDue(ctx, 'account_requests', (request) => askBankForAccount(ctx, request.user_id));
