import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTimesheet } from './timesheet.ts';

const PERIOD = '2026-02';
// Asia/Seoul's February runs from the first timestamp until just before the second.
const PERIOD_START = '2026-01-31T15:00:00.000Z';
const NEXT_PERIOD_START = '2026-02-28T15:00:00.000Z';

function buildMember(name, fields = {}) {
  const joinedAt = '2026-01-01T00:00:00.000Z';
  return { userId: name, name, trade: '', role: 'member', joinedAt, leftAt: null, ...fields };
}

function listNames(members, items = []) {
  return createTimesheet(PERIOD, { members, items }).rows.map(({ member }) => member.name);
}

const RECORDS = {
  members: [buildMember('김성호'), buildMember('이만수')],
  items: [
    { userId: '김성호', date: '2026-02-01', workUnits: 1.5 },
    { userId: '김성호', date: '2026-02-03', workUnits: 0 },
    { userId: '김성호', date: '2026-02-28', workUnits: 1 },
    { userId: '이만수', date: '2026-02-01', workUnits: 0.5 },
  ],
};

test('a row distinguishes a day off from a date without an entry', () => {
  const [row] = createTimesheet(PERIOD, RECORDS).rows;

  assert.deepEqual(row.dailyUnits.slice(0, 3), [1.5, null, 0]);
});

test("a row's totals cover the whole month and exclude days off", () => {
  const [row] = createTimesheet(PERIOD, RECORDS).rows;

  assert.deepEqual([row.workUnits, row.daysWorked], [2.5, 2]);
});

test('the totals sum all members for each date and for the month', () => {
  const { totals } = createTimesheet(PERIOD, RECORDS);

  assert.deepEqual(totals, {
    workUnits: 3,
    daysWorked: 3,
    dailyUnits: [2, null, 0, ...Array(24).fill(null), 1],
  });
});

test('orders the leader first, then members by name, then former members', () => {
  const members = [
    buildMember('강대호', { leftAt: PERIOD_START }),
    buildMember('이만수'),
    buildMember('김성호'),
    buildMember('홍길동', { role: 'leader' }),
  ];

  assert.deepEqual(listNames(members), ['홍길동', '김성호', '이만수', '강대호']);
});

test('omits a member who left before the month', () => {
  assert.deepEqual(listNames([buildMember('김성호', { leftAt: '2026-01-31T14:59:00.000Z' })]), []);
});

test('omits a member who joined after the month', () => {
  assert.deepEqual(listNames([buildMember('김성호', { joinedAt: NEXT_PERIOD_START })]), []);
});

test('lists a member who joined after the month and logged a day in it', () => {
  const members = [buildMember('김성호', { joinedAt: NEXT_PERIOD_START })];

  assert.deepEqual(listNames(members, RECORDS.items), ['김성호']);
});
