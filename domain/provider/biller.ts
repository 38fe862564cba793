import { z } from 'zod';
import { PLAN_SERVICES } from '../api/plans';
import type { Contract } from './operation';
import { orderOperations } from './orders';

/** A plan as its vendor lists it. Size and validity are read from the name unless they are given. */
export const ListedPlan = z.object({
  code: z.string().trim().min(1).max(200),
  name: z.string().trim().min(1).max(300),
  /** Naira, as text. */
  price: z.string(),
  data_mb: z.int().positive().optional(),
  validity_days: z.int().positive().optional(),
});
export type ListedPlan = z.infer<typeof ListedPlan>;

export const biller = {
  ...orderOperations,
  list_plans: {
    summary:
      "Lists a service's plans by operator. Each row is {code, name, price, data_mb?, validity_days?}.",
    input: z.object({ service: z.enum(PLAN_SERVICES) }),
    // Rows are checked one by one, so that a bad row costs only itself.
    output: z.object({ listings: z.array(z.object({ operator: z.string(), plans: z.array(z.unknown()) })) }),
  },
} satisfies Contract;
