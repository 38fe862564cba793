import { IdParams } from '@/domain/api/fields';
import { Transaction, TransactionPage, TransactionQuery } from '@/domain/api/transactions';
import { route } from '../http/route';
import { ownTransaction, toReceipt } from '../ledger/records';
import type { Subject } from '../subject';
import { historyPage } from './history';

export const transactions: Subject = {
  userRoutes: (app, ctx) => {
    app.get(
      '/transactions',
      route('Lists transactions, newest first', TransactionPage, { querystring: TransactionQuery }),
      ({ caller, query }) => historyPage(ctx, caller.id, query),
    );
    app.get(
      '/transactions/:id',
      route('Gives a receipt', Transaction, { params: IdParams }),
      async ({ caller, params }) => toReceipt(await ownTransaction(ctx, caller.id, params.id)),
    );
  },
};
