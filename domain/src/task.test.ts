import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getTaskTimeframe } from './task.ts';

const TODAY = '2026-03-09';
const START_OF_TODAY = '2026-03-08T15:00:00.000Z';
const END_OF_YESTERDAY = '2026-03-08T14:59:59.999Z';

for (const [description, dueDate, doneAt, expectedTimeframe] of [
  ['an open task due today', TODAY, null, 'today'],
  ['an open overdue task', '2026-02-01', null, 'today'],
  ['an open task due tomorrow', '2026-03-10', null, 'upcoming'],
  ['an overdue task completed today', '2026-02-01', START_OF_TODAY, 'today'],
  ['a task due tomorrow and completed today', '2026-03-10', START_OF_TODAY, 'today'],
  ['a task due today and completed yesterday', TODAY, END_OF_YESTERDAY, 'today'],
  ['a task due and completed yesterday', '2026-03-08', END_OF_YESTERDAY, 'earlier'],
]) {
  test(`getTaskTimeframe returns ${expectedTimeframe} for ${description}`, () => {
    assert.equal(getTaskTimeframe({ dueDate, doneAt }, TODAY), expectedTimeframe);
  });
}
