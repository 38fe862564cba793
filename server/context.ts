import type { Logger } from 'pino';
import type { Providers } from '@/domain/provider';
import type { Clock } from './clock';
import type { Settings } from './config';
import type { Database } from './db/database';
import type { Jobs } from './jobs';
import type { Mailer } from './providers/mailer';
import type { Secrets } from './secrets';

/** What every subject works with. Each function takes it as its first argument. */
export interface Context {
  settings: Settings;
  db: Database;
  clock: Clock;
  log: Logger;
  secrets: Secrets;
  providers: Providers;
  mailer: Mailer;
  jobs: Jobs;
}

/**
 * Runs `work` with a context whose queries commit together, or joins the commit that is already open.
 * Never call a provider or hash a password inside it: it holds a connection.
 */
export function inOneCommit<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  return ctx.db.isTransaction ? work(ctx) : ctx.db.transaction().execute((db) => work({ ...ctx, db }));
}

/** Memory of a subject's own, such as a cache, kept apart for each server in the process. */
export function perServer<T>(create: (ctx: Context) => T): (ctx: Context) => T {
  const made = new WeakMap<Jobs, T>();
  return (ctx) => {
    if (!made.has(ctx.jobs)) made.set(ctx.jobs, create(ctx));
    return made.get(ctx.jobs) as T;
  };
}
