import { Kysely, Migrator, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../config';
import { openEmbedded } from './embedded';
import { migrations } from './migrations';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

// Kobo stay far below 2^53, and a date is a Lagos day that must not pick up a time zone.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

const MOST_PREPARED = 1000;

/** Names each statement, so that PostgreSQL plans it once a connection. */
function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameOf = (text: string) => {
    if (!names.has(text) && names.size < MOST_PREPARED) names.set(text, `s${names.size}`);
    return names.get(text);
  };
  return {
    end: () => pool.end(),
    connect: async () => {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        values.length > 0 ? client.query({ name: nameOf(text), text, values }) : client.query(text);
      return { query, release: () => client.release() } as never;
    },
  };
}

export async function openDatabase(
  settings: Settings,
  log: Logger,
): Promise<{ db: Database; close(): Promise<void> }> {
  const embedded = settings.DATABASE_URL ? undefined : await openEmbedded(settings.DATA_DIR);
  const pool = new pg.Pool(
    embedded?.poolConfig ?? {
      connectionString: settings.DATABASE_URL,
      max: settings.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: 10_000,
    },
  );
  // Without listeners, a database restart would end the process. The query in flight fails by itself.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: preparing(pool) }) });
  const close = async () => {
    await db.destroy();
    await embedded?.close();
  };
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) {
    await close();
    throw error;
  }
  return { db, close };
}

/** The name of the unique constraint that an error broke, if that is what it is. */
export function brokenUniqueness(error: unknown): string | undefined {
  const { code, constraint } = error as { code?: string; constraint?: string };
  return code === '23505' ? constraint : undefined;
}
