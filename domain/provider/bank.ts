import { z } from 'zod';
import type { Contract } from './operation';

export const IssuedAccount = z.object({
  /** The bank's id for this issue of the number. Numbers get reused; ids never do. */
  account_id: z.string(),
  bank_name: z.string(),
  account_number: z.string().regex(/^\d{10}$/),
  account_name: z.string(),
});
export type IssuedAccount = z.infer<typeof IssuedAccount>;

export const Deposit = z.object({
  reference: z.string(),
  account_id: z.string().nullable(),
  account_number: z.string(),
  amount_kobo: z.int().positive(),
  sender_name: z.string(),
  sender_bank: z.string(),
  session_id: z.string(),
});
export type Deposit = z.infer<typeof Deposit>;

export const bank = {
  issue_account: {
    summary: 'Issues a permanent account. One reference gives one account, however often it is sent.',
    input: z.object({ reference: z.string(), full_name: z.string(), phone: z.string(), email: z.string() }),
    output: z.discriminatedUnion('status', [
      z.object({ status: z.literal('issued'), account: IssuedAccount }),
      z.object({ status: z.enum(['issuing', 'needs_identity']) }),
    ]),
  },
} satisfies Contract;

export const bankNotices = {
  'deposit.received': Deposit,
};
