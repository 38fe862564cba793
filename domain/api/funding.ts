import { z } from 'zod';

export const StaticAccount = z.object({
  kind: z.literal('static'),
  bank_name: z.string(),
  account_number: z.string(),
  account_name: z.string(),
});
export type StaticAccount = z.infer<typeof StaticAccount>;

export const NoAccountReason = z.enum(['issuing', 'needs_identity', 'unavailable']);
export type NoAccountReason = z.infer<typeof NoAccountReason>;

/** The ways to pay in that are open now. */
export const FundingSummary = z.object({
  account: StaticAccount.nullable(),
  no_account_reason: NoAccountReason.nullable(),
});
export type FundingSummary = z.infer<typeof FundingSummary>;
