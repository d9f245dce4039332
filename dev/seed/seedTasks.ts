import { randomUUID } from 'node:crypto';

import { addDays, createTimestamp } from '@harupum/domain/time';

import { requireSuccess } from '../api/ApiClient.ts';
import type { FeatureSeedContext } from './seedContext.ts';
import type { TestLoginKey } from './testLogins.ts';

interface DemoTask {
  title: string;
  assignee?: TestLoginKey;
  /** The due date, in days from today. */
  dayOffset: number;
  isDone?: boolean;
}

const DEMO_TASKS: DemoTask[] = [
  { title: '2층 슬래브 거푸집 해체', assignee: 'worker', dayOffset: -20, isDone: true },
  { title: '3층 기둥 먹매김', assignee: 'carpenter', dayOffset: -3, isDone: true },
  { title: '3층 벽체 철근 배근', assignee: 'rebarWorker', dayOffset: -2, isDone: true },
  { title: '동측 비계 발판 보강', assignee: 'scaffolder', dayOffset: -1 },
  { title: '유로폼 반입 수량 확인', assignee: 'worker', dayOffset: 0, isDone: true },
  { title: '3층 벽체 거푸집 설치', assignee: 'worker', dayOffset: 0 },
  { title: '통로 자재 정리', dayOffset: 0 },
  { title: '3층 슬래브 동바리 설치', assignee: 'carpenter', dayOffset: 1 },
  { title: '타설 전 거푸집 점검', assignee: 'leader', dayOffset: 4 },
];

export async function seedTasks({
  users,
  teamProject,
  today,
  timeSource,
}: FeatureSeedContext): Promise<void> {
  for (const { title, assignee, dayOffset, isDone } of DEMO_TASKS) {
    const url = `/tasks/${randomUUID()}`;
    const dueDate = addDays(today, dayOffset);
    const assigneeId = assignee ? users[assignee].id : null;
    timeSource.fixedTime = dayOffset < 0 ? createTimestamp(dueDate, '15:40') : null;
    await requireSuccess(
      users.leader.put(url, { projectId: teamProject.id, title, assigneeId, dueDate }),
    );
    if (isDone) await requireSuccess(users.leader.put(`${url}/status`, { status: 'done' }));
  }
}
