import { randomUUID } from 'node:crypto';
import { sql, type Selectable } from 'kysely';
import { lagosDay, roomKobo, TIER_LIMITS, type Tier } from '@/domain/limits';
import { inOneCommit, type Context } from '../context';
import type { Tables } from '../db/tables';
import { post } from './postings';

export type WalletRow = Selectable<Tables['wallets']>;
export type LockedWallet = WalletRow & { tier: Tier };

export async function openWallet(ctx: Context, userId: string): Promise<void> {
  await ctx.db.insertInto('wallets').values({ user_id: userId }).execute();
}

const walletOf = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('wallets')
    .innerJoin('users', 'users.id', 'wallets.user_id')
    .selectAll('wallets')
    .select('users.tier')
    .where('user_id', '=', userId);

export const readWallet = (ctx: Context, userId: string): Promise<LockedWallet> =>
  walletOf(ctx, userId).executeTakeFirstOrThrow();

/** Runs `work` in one commit with the wallet locked. Every change of money locks it first, so none can deadlock. */
export function withWallet<T>(
  ctx: Context,
  userId: string,
  work: (ctx: Context, wallet: LockedWallet) => Promise<T>,
): Promise<T> {
  return inOneCommit(ctx, async (commit) =>
    work(commit, await walletOf(commit, userId).forUpdate('wallets').executeTakeFirstOrThrow()),
  );
}

/** Wakes the user's app for a change that moved no money, such as a new account number or a reply. */
export async function announceChange(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .updateTable('wallets')
    .set({ version: sql`version + 1` })
    .where('user_id', '=', userId)
    .execute();
}

export async function setWalletState(
  ctx: Context,
  userId: string,
  state: { frozen: boolean } | { closed: true },
): Promise<void> {
  await ctx.db
    .updateTable('wallets')
    .set({ ...state, version: sql`version + 1` })
    .where('user_id', '=', userId)
    .execute();
}

export function spentToday(ctx: Context, wallet: Pick<WalletRow, 'spend_day' | 'spent_kobo'>): number {
  return wallet.spend_day !== null && wallet.spend_day >= lagosDay(ctx.clock.now()) ? wallet.spent_kobo : 0;
}

/** Moves as much waiting money into the balance as the tier has room for. */
export function admitWaiting(ctx: Context, userId: string): Promise<void> {
  return withWallet(ctx, userId, async (commit, wallet) => {
    const amountKobo = Math.min(wallet.waiting_kobo, roomKobo(wallet.tier, wallet));
    if (amountKobo === 0) return;
    await post(commit, {
      transactionId: randomUUID(),
      step: 'admit',
      userId,
      from: 'waiting',
      to: 'balance',
      amountKobo,
    });
  });
}

/** Catches wallets where room appeared and the server stopped before it could fill it. */
export async function admitAllWaiting(ctx: Context): Promise<void> {
  const wallets = await ctx.db
    .selectFrom('wallets')
    .innerJoin('users', 'users.id', 'wallets.user_id')
    .select('user_id')
    .where(
      sql<boolean>`waiting_kobo > 0 and (tier > 1 or balance_kobo + hold_kobo < ${TIER_LIMITS[1].walletCapKobo})`,
    )
    .execute();
  for (const { user_id } of wallets) await admitWaiting(ctx, user_id);
}
