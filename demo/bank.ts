import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { Amount } from '@/domain/api/fields';
import type { Providers } from '@/domain/provider';
import type { Deposit, IssuedAccount } from '@/domain/provider/bank';
import { Misbehaviour, randomDigits, type Part, type World } from './world';

const Transfer = z.object({
  account_number: z.string().regex(/^\d{10}$/, 'An account number has 10 digits'),
  amount_kobo: Amount.default(500_000),
  reference: z.string().min(1).max(100).optional(),
  notices: z.int().min(0).max(50).default(1),
});

/** Funding accounts and the transfers that arrive in them. */
export function createBank(world: World): Part<Providers['bank']> & { receivedKobo(): number } {
  const byReference = world.memory.shelf<IssuedAccount>('accounts');
  const latestHolders = world.memory.shelf<string>('account holders');
  const deposits = world.memory.shelf<Deposit>('deposits');

  const issue = (reference: string, fullName: string) => {
    const account = {
      account_id: `acct_${randomUUID()}`,
      bank_name: 'Sandbox Bank',
      account_number: `81${randomDigits(8)}`,
      account_name: `AIRTIME WALLET / ${fullName.toUpperCase()}`,
    };
    latestHolders.set(account.account_number, account.account_id);
    return byReference.set(reference, account);
  };

  return {
    serves: {
      issue_account: async ({ reference, full_name }) => {
        if (world.switches.get('accounts') === 'down') throw new Misbehaviour('error_page');
        return { status: 'issued', account: byReference.get(reference) ?? issue(reference, full_name) };
      },
    },
    receivedKobo: () => deposits.values().reduce((sum, deposit) => sum + deposit.amount_kobo, 0),
    routes: (app) => {
      app.post('/transfers', { schema: { body: Transfer } }, async ({ body }) => {
        const { account_number, amount_kobo, reference = `trf_${randomUUID()}` } = body;
        const deposit =
          deposits.get(reference) ??
          deposits.set(reference, {
            reference,
            account_id: latestHolders.get(account_number) ?? null,
            account_number,
            amount_kobo,
            sender_name: 'TEST SENDER',
            sender_bank: 'Sandbox Bank',
            session_id: randomDigits(30),
          });
        await world.notices.send('deposit.received', deposit, body.notices);
        return deposit;
      });
    },
    controls: [
      {
        title: 'Send a bank transfer',
        hint: 'With 0 notices, the wallet finds it in its next sweep.',
        path: '/transfers',
        fields: { account_number: '', amount_kobo: 500_000, notices: 1 },
      },
    ],
  };
}
