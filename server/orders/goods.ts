import type { Goods, ProviderOrder } from '@/domain/provider/orders';

/** Vendors send tokens bare, hyphenated, spaced or after "Token : ". */
function bareToken(text: string): string | undefined {
  const groups = text.match(/\d(?:[\d -]*\d)?/g) ?? [];
  return groups.map((group) => group.replace(/\D/g, '')).find((digits) => digits.length === 20);
}

/** The goods of a delivery in our own form, or null while any that the user paid for is missing. */
export function completeGoods(order: ProviderOrder, goods: Goods = {}): Goods | undefined | null {
  if (order.service === 'electricity' && order.product === 'prepaid') {
    const token = bareToken(goods.token ?? '');
    const keyChanges = (goods.key_change_tokens ?? []).map((text) => bareToken(text) ?? text);
    return token ? { token, key_change_tokens: keyChanges, units: goods.units } : null;
  }
  if (order.service === 'exam')
    return (goods.pins?.length ?? 0) >= (order.quantity ?? 1) ? { pins: goods.pins } : null;
  if (order.service === 'esim') {
    return goods.activation_code ? { activation_code: goods.activation_code, iccid: goods.iccid } : null;
  }
  return undefined;
}
