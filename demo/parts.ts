import type { Providers } from '@/domain/provider';
import type { ProviderBooks } from '@/domain/provider/books';
import { createBankAccounts } from './bank-accounts';
import { createBankTransfers } from './bank-transfers';
import { createInbox } from './inbox';
import { createListings } from './listings';
import { createOrders } from './orders';
import type { Part, World } from './world';

/** Every area of the outside world, and the providers that they make up together. */
export function createParts(world: World) {
  const inbox = createInbox();
  const bank = createBankAccounts(world);
  const transfers = createBankTransfers(world, bank.latestHolderOf);
  const orders = createOrders(world);
  const listings = createListings(world);

  const parts: Part<unknown>[] = [inbox, transfers, bank, orders, listings];
  const providers: Providers = {
    biller: { ...orders.serves, ...listings.serves },
    bank: bank.serves,
    payouts: orders.serves,
    sms: inbox.serves,
    events: { list: world.notices.list },
  };
  const books = (): ProviderBooks => ({
    deliveries: orders.deliveries(),
    received_kobo: transfers.receivedKobo(),
  });
  return { parts, providers, books, mailer: inbox.mailer };
}
