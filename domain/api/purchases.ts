import { z } from 'zod';
import { Amount, NetworkName, Phone, Pin } from './fields';

export const DataOrder = z.object({
  type: z.literal('data'),
  amount_kobo: Amount,
  network: NetworkName,
  phone: Phone,
  plan_code: z.string('Choose a plan').min(1).max(200),
  data_mb: z.int().nullish(),
  validity_days: z.int().nullish(),
});

export const PurchaseOrder = z.discriminatedUnion('type', [DataOrder], 'Choose what to buy');
export type PurchaseOrder = z.output<typeof PurchaseOrder>;

export const PurchaseRequest = PurchaseOrder.and(z.object({ pin: Pin }));
