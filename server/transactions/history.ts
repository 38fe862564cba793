import { sql } from 'kysely';
import type { TransactionPage, TransactionQuery } from '@/domain/api/transactions';
import { TRANSACTION_STATUSES, TRANSACTION_TYPES } from '@/domain/transactions';
import type { Context } from '../context';
import { findTransaction, idOfKey, toListed, type TransactionRow } from '../ledger/records';

const PAGE_SIZE = 20;

async function newestFirst(
  ctx: Context,
  userId: string,
  query: TransactionQuery,
  most: number,
): Promise<TransactionRow[]> {
  const { type, status } = query;
  if (query.idempotency_key) {
    const row = await findTransaction(ctx, idOfKey(userId, query.idempotency_key));
    return row && row.type === (type ?? row.type) && row.status === (status ?? row.status) ? [row] : [];
  }
  const before = Number(query.cursor ?? Number.MAX_SAFE_INTEGER);
  const page = sql`user_id = ${userId} and seq < ${before} order by seq desc limit ${sql.lit(most)}`;
  if (!type && !status)
    return (await sql<TransactionRow>`select * from transactions where ${page}`.execute(ctx.db)).rows;

  // One short index walk for each type and status that the filter allows, so a rare match costs no more than a common one.
  const { rows } = await sql<TransactionRow>`
    select found.* from unnest(${type ? [type] : TRANSACTION_TYPES}::text[]) types (name),
      unnest(${status ? [status] : TRANSACTION_STATUSES}::text[]) statuses (name),
      lateral (select * from transactions where type = types.name and status = statuses.name and ${page}) found
    order by seq desc limit ${sql.lit(most)}`.execute(ctx.db);
  return rows;
}

export async function historyPage(
  ctx: Context,
  userId: string,
  query: TransactionQuery,
  size = PAGE_SIZE,
): Promise<TransactionPage> {
  const rows = await newestFirst(ctx, userId, query, size + 1);
  return {
    items: rows.slice(0, size).map(toListed),
    next_cursor: rows.length > size ? String(rows[size - 1]?.seq) : null,
  };
}
