import { formatNaira } from '@/domain/money';
import type { Deposit } from '@/domain/provider/bank';
import { inOneCommit, type Context } from '../context';
import { credit } from '../ledger/credits';
import { post } from '../ledger/postings';
import { openQueueItem } from '../queue/items';
import { derivedId } from '../secrets';

/** Books a transfer once per bank reference: to its owner, or to suspense if it matches nobody. */
export async function takeDeposit(ctx: Context, deposit: Deposit): Promise<void> {
  const { account_id, ...facts } = deposit;
  const id = derivedId('deposit', deposit.reference);
  const amountKobo = deposit.amount_kobo;
  // By the bank's id, never the number: temporary numbers get reused.
  const account = await ctx.db
    .selectFrom('funding_accounts')
    .selectAll()
    .where('provider_id', '=', account_id)
    .executeTakeFirst();

  await inOneCommit(ctx, async (commit) => {
    const isNew = await commit.db
      .insertInto('deposits')
      .values({
        ...facts,
        id,
        user_id: account?.user_id,
        funding_account_id: account?.id,
        created_at: commit.clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!isNew) return;

    if (!account) {
      await post(commit, {
        transactionId: id,
        step: 'suspend',
        userId: null,
        from: 'bank',
        to: 'suspense',
        amountKobo,
      });
      const summary = `${formatNaira(amountKobo)} from ${deposit.sender_name} to ${deposit.account_number} matches nobody.`;
      return openQueueItem(commit, { kind: 'unmatched_deposit', subject_id: id, user_id: null, summary });
    }
    const { sender_name, sender_bank, session_id } = deposit;
    await credit(commit, {
      id,
      userId: account.user_id,
      type: 'fund_transfer',
      from: 'bank',
      amountKobo,
      providerRef: deposit.reference,
      details: { title: 'Bank transfer', sender_name, sender_bank, session_id },
    });
  });
}
