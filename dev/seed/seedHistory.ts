import { randomUUID } from 'node:crypto';

import type { Project } from '@harupum/domain/project';
import {
  addDays,
  addMonths,
  createTimestamp,
  getPeriod,
  getPeriodRange,
} from '@harupum/domain/time';
import { difference } from 'es-toolkit';

import { requireSuccess } from '../api/ApiClient.ts';
import { insertWorkDays } from './insertWorkDays.ts';
import type { FeatureSeedContext, SeedContext } from './seedContext.ts';
import { seedProject } from './seedProjects.ts';
import type { TestLoginKey } from './testLogins.ts';
import {
  addNotesAndExpense,
  createWorkDay,
  getSeededIndex,
  listWorkDates,
  MONDAY_TO_FRIDAY,
} from './workDays.ts';

const SATURDAY = 6;
const DAYS_PER_ABSENCE = 12;

const PAST_PROJECTS = [
  {
    name: '동탄 물류센터 신축',
    siteAddress: '경기 화성시 신동',
    siteLat: 37.1762,
    siteLng: 127.1361,
    defaultWageKrw: 210_000,
    startDaysAgo: 365,
    endDaysAgo: 262,
  },
  {
    name: '위례 초등학교 증축',
    siteAddress: '서울 송파구 거여동',
    siteLat: 37.4812,
    siteLng: 127.1437,
    defaultWageKrw: 215_000,
    startDaysAgo: 254,
    endDaysAgo: 205,
  },
  {
    name: '마곡 오피스텔 골조',
    siteAddress: '서울 강서구 마곡동',
    siteLat: 37.5602,
    siteLng: 126.8254,
    defaultWageKrw: 220_000,
    startDaysAgo: 193,
    endDaysAgo: 126,
  },
];

const TEAMMATES: { login: TestLoginKey; clockInTimeToday?: string }[] = [
  { login: 'leader' },
  { login: 'carpenter', clockInTimeToday: '06:42' },
  { login: 'rebarWorker', clockInTimeToday: '06:51' },
  { login: 'scaffolder' },
  { login: 'signaller', clockInTimeToday: '06:56' },
  { login: 'helper' },
];

function seedWorkerDays(context: SeedContext, project: Project, dates: string[]): Promise<void> {
  return insertWorkDays(
    context,
    'worker',
    project,
    dates.map(createWorkDay).map(addNotesAndExpense),
  );
}

async function seedPastProjects(context: SeedContext): Promise<void> {
  const { users, today, timeSource } = context;
  for (const { startDaysAgo, endDaysAgo, ...fields } of PAST_PROJECTS) {
    const startDate = addDays(today, -startDaysAgo);
    const endDate = addDays(today, -endDaysAgo);
    const project = await seedProject(context, users.worker, { ...fields, startDate, endDate });
    await seedWorkerDays(context, project, listWorkDates(startDate, endDate, MONDAY_TO_FRIDAY));

    timeSource.fixedTime = createTimestamp(endDate, '23:00');
    await requireSuccess(users.worker.put(`/projects/${project.id}`, { status: 'archived' }));
    timeSource.fixedTime = null;
  }
}

/** The worker is with the team on weekdays and at the side job on Saturdays, until yesterday. */
async function seedCurrentProjects(context: FeatureSeedContext): Promise<void> {
  const { teamProject, personalProject, today } = context;
  const yesterday = addDays(today, -1);
  const teamDates = listWorkDates(teamProject.startDate, yesterday, MONDAY_TO_FRIDAY);
  const sideJobDates = listWorkDates(personalProject.startDate, yesterday, [SATURDAY]);
  await seedWorkerDays(context, teamProject, teamDates);
  await seedWorkerDays(context, personalProject, sideJobDates);
}

async function seedTeammate(
  context: FeatureSeedContext,
  { login, clockInTimeToday }: (typeof TEAMMATES)[number],
): Promise<void> {
  const { users, teamProject, today, timeSource } = context;
  const firstDate = getPeriodRange(addMonths(getPeriod(today), -1)).from;
  const dates = listWorkDates(firstDate, addDays(today, -1), MONDAY_TO_FRIDAY);
  const absentDates = dates.filter((date) => getSeededIndex(login + date, DAYS_PER_ABSENCE) === 0);
  await insertWorkDays(
    context,
    login,
    teamProject,
    difference(dates, absentDates).map(createWorkDay),
  );

  if (!clockInTimeToday) return;
  // A seed that runs before the shift starts must not store a future clock-in.
  const [clockInAt] = [
    createTimestamp(today, clockInTimeToday),
    timeSource.now().toISOString(),
  ].sort();
  const { id: projectId, siteLat: inLat, siteLng: inLng } = teamProject;
  await requireSuccess(
    users[login].put(`/attendances/${randomUUID()}`, { projectId, clockInAt, inLat, inLng }),
  );
}

/** Adds a year of the worker's journal, and the teammates' attendance since last month. */
export async function seedHistory(context: FeatureSeedContext): Promise<void> {
  await seedPastProjects(context);
  await Promise.all([
    seedCurrentProjects(context),
    ...TEAMMATES.map((teammate) => seedTeammate(context, teammate)),
  ]);
}
