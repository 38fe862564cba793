import type { Providers } from '@/domain/provider';
import type { ProviderBooks } from '@/domain/provider/books';
import { createBank } from './bank';
import { createInbox } from './inbox';
import { createListings } from './listings';
import { createOrders } from './orders';
import type { Part, World } from './world';

/** Every area of the outside world, and the providers that they make up together. */
export function createParts(world: World) {
  const inbox = createInbox();
  const bank = createBank(world);
  const orders = createOrders(world);
  const listings = createListings(world);

  const parts: Part<unknown>[] = [inbox, bank, orders, listings];
  const providers: Providers = {
    biller: { ...orders.serves, ...listings.serves },
    bank: bank.serves,
    payouts: orders.serves,
    sms: inbox.serves,
    events: { list: world.notices.list },
  };
  const books = (): ProviderBooks => ({
    deliveries: orders.deliveries(),
    received_kobo: bank.receivedKobo(),
  });
  return { parts, providers, books, mailer: inbox.mailer };
}
