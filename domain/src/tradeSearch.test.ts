import assert from 'node:assert/strict';
import { test } from 'node:test';

import { tradeIdSchema, TRADES } from './trades.ts';
import { findTradeIds } from './tradeSearch.ts';

const CASES = [
  ['목수', ['formwork', 'carpentry']],
  [' 목수 '.normalize('NFD'), ['formwork', 'carpentry']],
  ['아시바', ['scaffolding']],
  ['내장목수', ['carpentry']],
  ['형틀 목공', ['formwork']],
  ['형틀 목수', ['formwork']],
  ['형틀', ['formwork']],
  ['해체', ['demolition']],
  ['타일공', ['tiling']],
  ['REBAR', ['rebar']],
  ['요리사', []],
  ['%', []],
];

for (const [searchText, expectedIds] of CASES) {
  test(`findTradeIds returns [${expectedIds}] for "${searchText}"`, () => {
    assert.deepEqual(findTradeIds(searchText), expectedIds);
  });
}

test("a trade's id and labels match only that trade", () => {
  for (const id of tradeIdSchema.options) {
    for (const term of [id, ...Object.values(TRADES[id].labels)]) {
      assert.deepEqual(findTradeIds(term), [id]);
    }
  }
});
