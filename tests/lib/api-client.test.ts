import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '../../lib/api/client';
import { Refused, Unanswered } from '../../lib/api/errors';
import { walletForFile } from '../support/wallet';

const line = { refreshes: 0, loseRefreshReplies: false };
const wallet = walletForFile(
  {},
  {
    prepare: async (app) => {
      app.get('/proxy-page', (_request, reply) =>
        reply.status(403).type('text/html').send('<h1>Blocked</h1>'),
      );
      app.addHook('onSend', (request, _reply, _payload, done) => {
        if (request.url === '/auth/refresh') line.refreshes += 1;
        if (request.url === '/auth/refresh' && line.loseRefreshReplies) request.raw.socket.destroy();
        done();
      });
    },
  },
);

async function signedInClient() {
  const user = await wallet.newUser();
  const sessionOf = (tokens) => ({ ...tokens, expires_at_ms: Infinity });
  const phone = { session: sessionOf(user.tokens), reachable: undefined };
  const api = createApiClient({
    baseUrl: wallet.url,
    session: () => phone.session,
    onRefreshed: async (tokens) => void (phone.session = sessionOf(tokens)),
    onSessionEnded: async () => void (phone.session = null),
    onReachable: (reachable) => (phone.reachable = reachable),
  });
  line.refreshes = 0;
  return { user, phone, api };
}

test('four requests with a lapsed token share one refresh, and a lost reply signs nobody out', async () => {
  const { phone, api } = await signedInClient();
  const fourReads = () => Promise.allSettled([1, 2, 3, 4].map(() => api.get('/wallet')));
  await wallet.advance(901);

  line.loseRefreshReplies = true;
  for (const read of await fourReads()) assert.ok(read.reason instanceof Unanswered);
  assert.ok(phone.session);

  Object.assign(line, { loseRefreshReplies: false, refreshes: 0 });
  await wallet.advance(120);
  assert.deepEqual(
    (await fourReads()).map((read) => read.value.balance_kobo),
    [0, 0, 0, 0],
  );
  assert.deepEqual([line.refreshes, phone.reachable], [1, true]);
});

test('a session that the server has ended is forgotten', async () => {
  const { user, phone, api } = await signedInClient();
  await user.post('/auth/signout');
  await assert.rejects(api.get('/wallet'), Refused);
  assert.equal(phone.session, null);
});

test("a proxy's 4xx is no refusal: the outcome is unknown", async () => {
  const { phone, api } = await signedInClient();
  await assert.rejects(api.get('/proxy-page'), Unanswered);
  assert.equal(phone.reachable, false);
  await assert.rejects(
    api.post('/pin', { pin: '0000' }),
    (error) => error instanceof Refused && error.body.field === 'pin',
  );
  assert.equal(phone.reachable, true);
});
