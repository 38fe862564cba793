import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { readSettings } from '../../server/config';
import { openEmbedded } from '../../server/db/embedded';
import { accepted, assertRefused, newPerson, testWallet } from '../support/wallet';

const scratch = mkdtempSync(join(tmpdir(), 'wallet-'));
after(() => rmSync(scratch, { recursive: true }));

test('the default is test money on loopback', () => {
  const { WALLET_MODE, HOST, PORT, PLAN_MARKUP_PERCENT } = readSettings({ HOST: '' });
  assert.deepEqual([WALLET_MODE, HOST, PORT, PLAN_MARKUP_PERCENT], ['stand-in', '127.0.0.1', 4000, 0]);
});

test('settings fail closed, naming every cause', () => {
  assert.throws(() => readSettings({ NODE_ENV: 'production' }), /NODE_ENV can't be production/);
  assert.throws(() => readSettings({ WALLET_MODE: 'real' }), /WALLET_MODE must be stand-in or live/);
  for (const name of [
    'DATABASE_URL',
    'SERVER_SECRET',
    'PROVIDER_URL',
    'PROVIDER_KEY',
    'PROVIDER_NOTICE_SECRET',
    'SMTP_URL',
  ]) {
    assert.throws(() => readSettings({ WALLET_MODE: 'live' }), new RegExp(`${name} is required`));
  }
  assert.throws(
    () => readSettings({ WALLET_MODE: 'live', PROVIDER_URL: 'http://vendor.example' }),
    /PROVIDER_URL must be https/,
  );
});

test('after a restart everything is still there, and a pending order resolves', async (t) => {
  const wallet = testWallet({ DATA_DIR: join(scratch, 'restarted') });
  await wallet.start();
  t.after(wallet.stop);
  const user = await wallet.newUser({ balance: 500_000 });
  const account = await user.account();
  await wallet.advance(3600);
  await wallet.switches({ purchase: 'timeout' });
  const pending = accepted(await user.buy());

  const watching = user.get(`/home?after=${(await user.read('/home')).version}`);
  await user.read('/home');
  await wallet.restart();
  assert.equal((await watching).status, 204);

  assert.deepEqual(await user.account(), account);
  assert.ok((await user.read('/home')).server_time > pending.created_at);
  await wallet.sandbox(`/orders/${pending.provider_ref}`, { status: 'delivered', notify: false });
  await wallet.advance(31);
  assert.deepEqual(await user.wallet(), { balance_kobo: 455_000, hold_kobo: 0, waiting_kobo: 0 });
  await wallet.assertBooksBalance();
});

test('a second opening of one data directory is refused', async () => {
  const first = await openEmbedded(join(scratch, 'locked'));
  await assert
    .rejects(openEmbedded(join(scratch, 'locked')), /Another process is using/)
    .finally(first.close);
});

test('one address is limited on the routes that need no sign-in', async (t) => {
  const wallet = testWallet({ AUTH_REQUESTS_PER_MINUTE: '2' });
  await wallet.start();
  t.after(wallet.stop);
  const user = await wallet.newUser();
  assertRefused(await wallet.post('/auth/signup', newPerson()), 'rate_limited');
  accepted(await user.get('/wallet'));
  accepted(await wallet.get('/health'));
});
