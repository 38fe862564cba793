import { z } from 'zod';
import { Id } from './fields';

export const Beneficiary = z.object({
  id: Id,
  label: z.string(),
  kind: z.enum(['phone', 'meter', 'smartcard', 'bank']),
  value: z.string(),
  /** The network, distribution company, cable provider or bank code. */
  network: z.string().nullable(),
});
export type Beneficiary = z.infer<typeof Beneficiary>;
export type NewBeneficiary = Omit<Beneficiary, 'id'>;
