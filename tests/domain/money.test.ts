import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { formatNaira, MAX_AMOUNT_KOBO, parseNaira } from '../../domain/money';

const SEEDED = { seed: 2027, numRuns: 2000 };

test('amounts are read as people type them', () => {
  const cases = {
    '19.99': 1999,
    '1,024.10': 102_410,
    '₦500': 50_000,
    'N 1,000': 100_000,
    ' 500. ': 50_000,
    '.5': 50,
    '１２': 1200,
    '1 000': 100_000,
    '#200': 20_000,
    'NGN2,500.00': 250_000,
  };
  for (const [text, value] of Object.entries(cases))
    assert.deepEqual(parseNaira(text), { ok: true, value }, text);
});

test('an unclear amount is refused with its cause', () => {
  const cases = {
    '1.005': /two decimals/,
    '1e3': /digits/,
    '-50': /negative/,
    '1,5': /comma/,
    '0,500': /comma/,
    '': /required/,
    '0': /more than/,
    '1.2.3': /digits/,
    ['9'.repeat(30)]: /at most/,
  };
  for (const [text, cause] of Object.entries(cases)) assert.match(parseNaira(text).message, cause, text);
});

test('naira is written the same in any locale', () => {
  assert.deepEqual([125_000, 5, 0, 500_000_000, -45_000].map(formatNaira), [
    '₦1,250.00',
    '₦0.05',
    '₦0.00',
    '₦5,000,000.00',
    '−₦450.00',
  ]);
});

test('every amount survives being written and read', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT_KOBO }),
      (kobo) => parseNaira(formatNaira(kobo)).value === kobo,
    ),
    SEEDED,
  );
});

test('any text gives whole kobo or a message', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789,. ₦N-e') });
  fc.assert(
    fc.property(text, (typed) => {
      const amount = parseNaira(typed);
      return amount.ok ? Number.isSafeInteger(amount.value) && amount.value > 0 : amount.message.length > 0;
    }),
    SEEDED,
  );
});
