import { z } from 'zod';
import { Instant, Kobo } from './fields';
import { FundingSummary } from './funding';
import { PlanTrouble } from './plans';
import { Profile } from './profile';
import { Transaction } from './transactions';

export const Wallet = z.object({ balance_kobo: Kobo, hold_kobo: Kobo, waiting_kobo: Kobo });
export type Wallet = z.infer<typeof Wallet>;

/** All that the app shows on opening, in one request. */
export const Home = z.object({
  /** Grows with every change to this user's money or records. */
  version: z.int(),
  server_time: Instant,
  test_money: z.boolean(),
  profile: Profile,
  wallet: Wallet,
  funding: FundingSummary,
  recent: z.array(Transaction),
  troubles: z.array(PlanTrouble),
});
export type Home = z.infer<typeof Home>;

export const HomeQuery = z.object({ after: z.coerce.number().int().min(0).optional() });

export const Health = z.object({ ok: z.literal(true), test_money: z.boolean(), server_time: Instant });
export type Health = z.infer<typeof Health>;
