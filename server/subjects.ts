import { accounts } from './accounts';
import { beneficiaries } from './beneficiaries';
import { funding } from './funding';
import { home } from './home';
import { mail } from './mail/outbox';
import { orders } from './orders';
import { plans } from './plans';
import { purchases } from './purchases';
import type { Subject } from './subject';
import { transactions } from './transactions';

/** Keys are the tags of the OpenAPI page. Jobs fall due in this order, so mail comes last. */
export const subjects: Record<string, Subject> = {
  accounts,
  funding,
  plans,
  beneficiaries,
  purchases,
  orders,
  transactions,
  home,
  mail,
};
