import { IdParams } from '@/domain/api/fields';
import { RefundRequest, Transaction } from '@/domain/api/transactions';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { findTransaction, toListed } from '../ledger/records';
import { admitAllWaiting } from '../ledger/wallets';
import type { Subject } from '../subject';
import { askAvailability, loadAvailability } from './availability';
import { refundByAgent } from './refund';
import { checkDueOrders, followOrderNotice } from './requery';

export const orders: Subject = {
  staffRoutes: (app, ctx) => {
    const options = route('Refunds a purchase, after asking the provider', Transaction, {
      params: IdParams,
      body: RefundRequest,
    });
    app.post('/transactions/:id/refund', options, async ({ caller, params, body }) => {
      const seen = await findTransaction(ctx, params.id);
      if (!seen) throw new Refusal('not_found', 'We have no such transaction.');
      return toListed(await refundByAgent(ctx, seen, { agentId: caller.id, reason: body.reason }));
    });
  },
  notices: { 'order.updated': followOrderNotice, 'availability.changed': askAvailability },
  jobs: (ctx) => {
    ctx.jobs.every(0.5, 'check orders', () => checkDueOrders(ctx));
    ctx.jobs.every(60, 'ask availability', () => askAvailability(ctx));
    ctx.jobs.every(1, 'load availability', () => loadAvailability(ctx));
    ctx.jobs.every(60, 'admit waiting money', () => admitAllWaiting(ctx));
  },
};
