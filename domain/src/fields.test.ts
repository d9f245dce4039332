import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dateSchema, shortTextSchema, timestampSchema } from './fields.ts';

test('shortTextSchema trims surrounding white space', () => {
  assert.equal(shortTextSchema.parse('  한빛아파트\n'), '한빛아파트');
});

test('shortTextSchema normalizes to NFC before it checks the length', () => {
  const name = '한'.repeat(60);

  assert.equal(shortTextSchema.parse(name.normalize('NFD')), name);
});

test('shortTextSchema accepts an emoji', () => {
  assert.equal(shortTextSchema.parse('👷'), '👷');
});

test('shortTextSchema rejects a NUL character', () => {
  assert.equal(shortTextSchema.safeParse('a\0b').success, false);
});

test('shortTextSchema rejects an unpaired surrogate', () => {
  assert.equal(shortTextSchema.safeParse('a\uD83D').success, false);
});

for (const date of ['2026-02-30', '1899-12-31', '2026-2-1']) {
  test(`dateSchema rejects ${date}`, () => {
    assert.equal(dateSchema.safeParse(date).success, false);
  });
}

test('timestampSchema converts an offset to UTC', () => {
  assert.equal(timestampSchema.parse('2026-02-01T06:50:00+09:00'), '2026-01-31T21:50:00.000Z');
});

test('timestampSchema rejects an impossible date', () => {
  assert.equal(timestampSchema.safeParse('2026-13-40T00:00:00Z').success, false);
});
