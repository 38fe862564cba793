import type { Goods, ProviderOrder } from '@/domain/provider/orders';
import { randomDigits } from './world';

/** What a delivered order hands over. */
export function goodsFor(order: ProviderOrder): Goods | undefined {
  if (order.service === 'electricity' && order.product === 'prepaid')
    return { token: `Token : ${randomDigits(20)}` };
  return undefined;
}
