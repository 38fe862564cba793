import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import type { Plan } from '@/domain/api/plans';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

/** Made once for each list, and dropped with it. */
const prepared = new WeakMap<readonly Plan[], { tag: string; json: Buffer; gzipped: Buffer }>();

function prepare(plans: readonly Plan[]) {
  const json = Buffer.from(JSON.stringify(plans));
  const tag = `"${createHash('sha256').update(json).digest('base64url').slice(0, 22)}"`;
  const ready = { tag, json, gzipped: gzipSync(json) };
  prepared.set(plans, ready);
  return ready;
}

/** Answers with the list, or with 304 if the caller has it. The tag is weak, since it covers both encodings. */
export function sendPlans(reply: FastifyReply, plans: readonly Plan[]): FastifyReply {
  const { tag, json, gzipped } = prepared.get(plans) ?? prepare(plans);
  const { 'if-none-match': known = '', 'accept-encoding': encodings = '' } = reply.request.headers;
  reply.headers({ etag: `W/${tag}`, 'cache-control': 'private, no-cache', vary: 'accept-encoding' });
  if (known === '*' || known.includes(tag)) return reply.status(304).send();

  reply.type('application/json; charset=utf-8');
  return ACCEPTS_GZIP.test(String(encodings))
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(json);
}
