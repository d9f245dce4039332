import { randomUUID } from 'node:crypto';

import type { TbmContent, TbmReport } from '@harupum/domain/tbmReport';
import { addDays, addMilliseconds, createTimestamp, MS_PER_MINUTE } from '@harupum/domain/time';

import { requireSuccess } from '../api/ApiClient.ts';
import type { FeatureSeedContext } from './seedContext.ts';

const DEMO_REPORTS: (TbmContent & { dayOffset: number })[] = [
  {
    dayOffset: -20,
    summary: '2층 슬래브 거푸집 해체와 자재 인양',
    hazards: ['떨어지는 자재에 맞음', '튀어나온 못에 찔림'],
    measures: '인양물 아래 출입 금지, 안전모 턱끈 조이기\n해체한 자재는 바로 못 제거',
  },
  {
    dayOffset: -2,
    summary: '3층 벽체 철근 배근',
    hazards: ['장비·기계에 끼임', '철근 끝에 찔림'],
    measures: '신호수 배치, 정비 전 전원 차단\n노출된 철근에 보호캡 씌우기',
  },
  {
    dayOffset: -1,
    summary: '동측 비계 보강, 3층 기둥 거푸집 설치',
    hazards: ['단부·개구부에서 떨어짐', '전동공구·전선에 감전'],
    measures: '안전난간과 덮개 확인, 안전대 고리 체결\n누전차단기 작동 확인, 손상된 전선 교체',
  },
  {
    dayOffset: 0,
    summary: '3층 벽체 거푸집 설치, 유로폼 양중',
    hazards: ['단부·개구부에서 떨어짐', '떨어지는 자재에 맞음'],
    measures: '안전난간과 덮개 확인, 안전대 고리 체결\n인양물 아래 출입 금지, 안전모 턱끈 조이기',
  },
];

/** Today's report stays a draft that the worker has not confirmed, so that Home shows its card. */
export async function seedTbmReports({
  users,
  teamProject,
  teamMembers,
  today,
  timeSource,
}: FeatureSeedContext): Promise<void> {
  const attendees = [users.leader, ...teamMembers];

  for (const { dayOffset, ...content } of DEMO_REPORTS) {
    const url = `/tbm-reports/${randomUUID()}`;
    const date = addDays(today, dayOffset);
    const isDraft = date === today;
    const startedAt = createTimestamp(date, '06:50');
    timeSource.fixedTime = startedAt;
    const { revision } = await requireSuccess<TbmReport>(
      users.leader.put(url, {
        ...content,
        projectId: teamProject.id,
        date,
        attendeeIds: attendees.map(({ id }) => id),
        status: isDraft ? 'draft' : 'submitted',
      }),
    );

    const confirmers = isDraft
      ? teamMembers.filter((member) => member !== users.worker)
      : attendees;
    for (const [index, attendee] of confirmers.entries()) {
      timeSource.fixedTime = addMilliseconds(startedAt, (index + 1) * MS_PER_MINUTE);
      await requireSuccess(attendee.put(`${url}/confirmation`, { revision }));
    }
  }
}
