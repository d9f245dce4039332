import assert from 'node:assert/strict';
import { test } from 'node:test';

import { extractTypedRegion } from './regionSearch.ts';

for (const [searchText, trade, region] of [
  ['광주 목수', '목수', 'jeonnam-gwangju'],
  ['형틀 목수, 서울시', '형틀 목수', 'seoul'],
  ['경기도 광주 철근', '철근', 'gyeonggi'],
  ['충청남도 ', '', 'chungnam'],
  ['부산도배', '도배', 'busan'],
  ['rebar BUSAN', 'rebar', 'busan'],
  ['조경기사', '조경기사', ''],
]) {
  test(`extractTypedRegion splits "${searchText}" into "${trade}" and "${region}"`, () => {
    assert.deepEqual(extractTypedRegion({ trade: searchText, region: '' }), { trade, region });
  });
}

test('a typed region replaces the chosen region', () => {
  assert.equal(extractTypedRegion({ trade: '부산 목수', region: 'seoul' }).region, 'busan');
});
