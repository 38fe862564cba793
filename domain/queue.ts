/** Everything that can need an agent, with its name in the console. */
export const QUEUE_KINDS = {
  chat: 'Chat',
  stuck_order: 'Pending order',
  late_delivery: 'Delivered after refund',
  provider_disagrees: 'Provider disagrees',
  transfer_trace: 'Transfer trace',
  unmatched_deposit: 'Unmatched deposit',
  suspense: 'Closed wallet',
  chargeback: 'Chargeback',
  conversion: 'Airtime to cash',
  unexpected_airtime: 'Unexpected airtime',
  tier_review: 'Tier review',
} as const;
export type QueueKind = keyof typeof QUEUE_KINDS;
