// Generates plausible work days. The same arguments give the same days, so screenshots are stable.
import { hash } from 'node:crypto';

import type { Attendance } from '@harupum/domain/attendance';
import type { Expense } from '@harupum/domain/expense';
import { isPublicHoliday } from '@harupum/domain/holidays';
import type { EntryChanges } from '@harupum/domain/journalEntry';
import { addDays, getWeekday, MS_PER_DAY } from '@harupum/domain/time';
import { range } from 'es-toolkit';

/** Asia/Seoul times (HH:mm). */
export interface Shift {
  startTime: string;
  endTime: string;
  source: Attendance['source'];
}

export interface WorkDay {
  date: string;
  /** Unset for a day that has only typed units. */
  shift?: Shift;
  entry?: EntryChanges;
  expense?: Pick<Expense, 'category' | 'amountKrw' | 'memo'>;
}

export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const REGULAR_SHIFT = { startTime: '07:00', endTime: '17:00', source: 'tap' } as const;

/** Each kind occurs about once in `DAY_KIND_COUNT` days. The remaining days are regular. */
const DAY_KIND_COUNT = 24;
const IRREGULAR_DAYS: Omit<WorkDay, 'date'>[] = [
  { entry: { workUnits: 0, notes: '비가 와서 작업 중지' } },
  { entry: { workUnits: 1 } },
  { entry: { workUnits: 1, notes: '휴대폰 배터리 없어서 나중에 적음' } },
  { shift: { ...REGULAR_SHIFT, source: 'manual' } },
  {
    shift: { ...REGULAR_SHIFT, endTime: '11:30' },
    entry: { workUnits: 0.5, notes: '오전만 작업' },
  },
  { shift: { ...REGULAR_SHIFT, endTime: '19:00' } },
  { shift: { ...REGULAR_SHIFT, endTime: '19:30' }, entry: { notes: '타설 전 보강 작업으로 연장' } },
  { shift: { ...REGULAR_SHIFT, endTime: '22:00' }, entry: { notes: '야간 타설 입회' } },
];

const NOTES = [
  '벽체 유로폼 설치',
  '슬래브 합판 깔기',
  '계단실 거푸집 조립',
  '기둥 먹매김, 수평 확인',
  '보 거푸집 해체 후 자재 정리',
];

const EXPENSES: NonNullable<WorkDay['expense']>[] = [
  { category: 'meals', amountKrw: 9_000, memo: '함바 점심' },
  { category: 'meals', amountKrw: 12_000, memo: '순댓국' },
  { category: 'meals', amountKrw: 4_500, memo: '새참' },
  { category: 'transport', amountKrw: 60_000, memo: '주유' },
  { category: 'transport', amountKrw: 3_800, memo: '통행료' },
  { category: 'tools', amountKrw: 28_000, memo: '망치, 줄자' },
  { category: 'materials', amountKrw: 15_500, memo: '못, 반생' },
  { category: 'other', amountKrw: 7_000, memo: '코팅 장갑' },
];

/** Returns a pseudorandom integer from 0 to `count` - 1 that depends only on `seed`. */
export function getSeededIndex(seed: string, count: number): number {
  return hash('sha256', seed, 'buffer').readUInt32BE() % count;
}

/** Returns the dates from `from` to `to`, inclusive, on `weekdays` that are not holidays. */
export function listWorkDates(from: string, to: string, weekdays: number[]): string[] {
  const dayCount = (Date.parse(to) - Date.parse(from)) / MS_PER_DAY + 1;
  return range(dayCount)
    .map((index) => addDays(from, index))
    .filter((date) => weekdays.includes(getWeekday(date)) && !isPublicHoliday(date));
}

/** The kind of day depends only on `date`, so a team has its rain days and overtime together. */
export function createWorkDay(date: string): WorkDay {
  const irregularDay = IRREGULAR_DAYS[getSeededIndex(`kind:${date}`, DAY_KIND_COUNT)];
  return { date, ...(irregularDay ?? { shift: REGULAR_SHIFT }) };
}

/** Adds notes to about one worked day in six, and an expense to about one in five. */
export function addNotesAndExpense(day: WorkDay): WorkDay {
  if (day.entry?.workUnits === 0) return day;
  const notes = NOTES[getSeededIndex(`notes:${day.date}`, NOTES.length * 6)];
  return {
    ...day,
    entry: day.entry ?? (notes ? { notes } : undefined),
    expense: EXPENSES[getSeededIndex(`expense:${day.date}`, EXPENSES.length * 5)],
  };
}
