import { admitAllWaiting } from '../ledger/wallets';
import type { Subject } from '../subject';
import { askAvailability, loadAvailability } from './availability';
import { checkDueOrders, followOrderNotice } from './requery';

export const orders: Subject = {
  notices: { 'order.updated': followOrderNotice, 'availability.changed': askAvailability },
  jobs: (ctx) => {
    ctx.jobs.every(0.5, 'check orders', () => checkDueOrders(ctx));
    ctx.jobs.every(60, 'ask availability', () => askAvailability(ctx));
    ctx.jobs.every(1, 'load availability', () => loadAvailability(ctx));
    ctx.jobs.every(60, 'admit waiting money', () => admitAllWaiting(ctx));
  },
};
