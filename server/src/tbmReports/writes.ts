import { DomainError } from '@harupum/domain/errors';
import { projectKeySchema } from '@harupum/domain/fields';
import type { Project } from '@harupum/domain/project';
import {
  addConfirmation,
  mergeTbmFields,
  requireIdenticalSubmission,
  reviseTbmReport,
  shouldRequestConfirmation,
  type TbmConfirmation,
  type TbmInput,
  type TbmReport,
} from '@harupum/domain/tbmReport';
import { clampTimestamp } from '@harupum/domain/time';

import { lockProjectAccess, type ProjectAction } from '../access/projectAccess.ts';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { listMemberships } from '../memberships/queries.ts';
import { queuePush } from '../push/queuePush.ts';
import { publishEvent } from '../realtime/publishEvent.ts';
import {
  deleteTbmReportRow,
  findTbmProjectId,
  findTbmReport,
  openConfirmationRequests,
  storeConfirmation,
  upsertTbmReport,
} from './queries.ts';

interface ReportWrite {
  transaction: Transaction;
  context: ServerContext;
  userId: string;
  id: string;
}

/** Reads the report under the project's lock, so that no concurrent write can change it. */
async function lockReport(
  { transaction, userId, id }: ReportWrite,
  projectId: string,
  action: ProjectAction,
): Promise<{ project: Project; stored: TbmReport | undefined }> {
  const project = await lockProjectAccess(transaction, { userId, projectId }, action);
  const stored = await findTbmReport(transaction, id);
  if (stored && stored.projectId !== projectId) throw createNotFoundError('TBM report', id);
  return { project, stored };
}

function publishReportUpdate({ transaction, id }: ReportWrite, projectId: string): void {
  publishEvent(transaction, { projectId }, { type: 'tbm.updated', projectId, id });
}

export async function saveTbmReport(write: ReportWrite, input: TbmInput): Promise<TbmReport> {
  const { transaction, context, id } = write;
  const { projectId } = projectKeySchema.parse({
    projectId: input.projectId ?? (await findTbmProjectId(transaction, id)),
  });
  const { project, stored } = await lockReport(write, projectId, 'writeAsTeamLeader');
  const { data: fields, error } = mergeTbmFields(stored, input);
  if (error) throw error;
  if (stored?.status === 'submitted') {
    requireIdenticalSubmission(stored, fields);
    return stored;
  }

  // A former member is a valid attendee: they may have left after the talk.
  const now = context.timeSource.now();
  const members = await listMemberships(transaction, [project], now);
  const outsiderId = fields.attendeeIds.find(
    (attendeeId) => !members.some(({ userId }) => userId === attendeeId),
  );
  if (outsiderId) {
    throw new DomainError('member_required', `attendeeIds must be members, got ${outsiderId}`);
  }
  const report = reviseTbmReport(stored, fields, { id, timestamp: now.toISOString(), members });
  await upsertTbmReport(transaction, report);
  publishReportUpdate(write, projectId);

  const unconfirmedIds = members
    .filter(({ userId, leftAt }) => leftAt === null && userId !== write.userId)
    .map(({ userId }) => userId)
    .filter((userId) => shouldRequestConfirmation(report, userId));
  const recipientIds = await openConfirmationRequests(transaction, id, unconfirmedIds);
  queuePush(context, transaction, recipientIds, { type: 'tbmToConfirm', projectId, reportId: id });
  return report;
}

export async function confirmTbmReport(
  write: ReportWrite,
  { revision, confirmedAt }: TbmConfirmation,
): Promise<TbmReport> {
  const { transaction, context, userId, id } = write;
  const projectId = await findTbmProjectId(transaction, id);
  const stored = projectId && (await lockReport(write, projectId, 'writeAsMember')).stored;
  if (!stored) throw createNotFoundError('TBM report', id);
  if (!stored.attendeeIds.includes(userId)) {
    throw new DomainError('forbidden', 'The caller must be an attendee of the report');
  }
  if (revision !== stored.revision) {
    const message = `revision must be ${stored.revision}, got ${revision}`;
    throw new DomainError('report_revision_outdated', message);
  }
  if (stored.confirmedIds.includes(userId)) return stored;

  const now = context.timeSource.now().toISOString();
  const timestamp = confirmedAt ? clampTimestamp(confirmedAt, stored.createdAt, now) : now;
  await storeConfirmation(transaction, { reportId: id, userId }, timestamp);
  publishReportUpdate(write, stored.projectId);
  return addConfirmation(stored, userId, timestamp);
}

export async function deleteTbmDraft(write: ReportWrite): Promise<void> {
  const projectId = await findTbmProjectId(write.transaction, write.id);
  if (!projectId) return;
  const { stored } = await lockReport(write, projectId, 'writeAsTeamLeader');
  if (stored?.status === 'submitted') {
    throw new DomainError('report_submitted', 'A submitted report cannot be deleted');
  }
  await deleteTbmReportRow(write.transaction, write.id);
  publishReportUpdate(write, projectId);
}
