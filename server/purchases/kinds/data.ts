import type { z } from 'zod';
import type { DataOrder } from '@/domain/api/purchases';
import type { Context } from '../../context';
import type { Quote } from '../../orders/place';
import { unchangedPlan } from '../../plans/catalogue';

export async function quoteData(ctx: Context, order: z.output<typeof DataOrder>): Promise<Quote> {
  const { network, phone, plan_code } = order;
  const seen = {
    ...order,
    service: 'data',
    operator: network,
    code: plan_code,
    price_kobo: order.amount_kobo,
  } as const;
  const { plan, costKobo } = await unchangedPlan(ctx, seen);
  const { data_mb, validity_days, family, restriction } = plan;
  return {
    details: { title: plan.name, phone, network, plan_code, data_mb, validity_days, family, restriction },
    providerOrder: {
      service: 'data',
      operator: network,
      recipient: phone,
      product: plan_code,
      amount_kobo: costKobo,
    },
  };
}
