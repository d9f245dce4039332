import { createAttendeeFields, type TbmAttendee, type TbmReport } from '@harupum/domain/tbmReport';

import { buildUser } from './user';

const CREATED_AT = '2026-03-08T22:00:00.000Z';

export function buildTbmAttendee(fields: Partial<TbmAttendee> = {}): TbmAttendee {
  const { id: userId, name, trade } = buildUser();
  return { userId, name, trade, confirmedAt: null, ...fields };
}

export function buildTbmReport(
  fields: Pick<TbmReport, 'projectId'> & Partial<TbmReport>,
): TbmReport {
  return {
    id: crypto.randomUUID(),
    date: '2026-03-09',
    summary: 'Wall forms on level 3',
    hazards: ['Open lift shaft'],
    measures: 'Cover the shaft',
    ...createAttendeeFields(fields.attendees ?? [buildTbmAttendee()]),
    status: 'draft',
    revision: 1,
    submittedAt: fields.status === 'submitted' ? CREATED_AT : null,
    createdAt: CREATED_AT,
    ...fields,
  };
}
