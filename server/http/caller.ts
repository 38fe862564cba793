import type { Selectable } from 'kysely';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { Refusal } from './refusal';

/** The signed-in user with their wallet, read in one query on every request, so that revoking acts at once. */
export type Caller = Selectable<Tables['users']> &
  Omit<Selectable<Tables['wallets']>, 'user_id'> & { session_id: string; device_id: string };

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

export async function identifyCaller(ctx: Context, authorization: string | undefined): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  const caller =
    token &&
    (await ctx.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.user_id')
      .innerJoin('wallets', 'wallets.user_id', 'sessions.user_id')
      .selectAll(['users', 'wallets'])
      .select(['sessions.id as session_id', 'sessions.device_id'])
      .where('access_hash', '=', ctx.secrets.keyedHash('access', token))
      .where('access_expires_at', '>', ctx.clock.now())
      .executeTakeFirst());
  if (!caller) throw new Refusal('unauthorized', 'Sign in to continue.');
  return caller;
}
