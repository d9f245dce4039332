// The caller of each function has locked the task's project and authorized the write.
import { DomainError } from '@harupum/domain/errors';
import {
  getDoneAt,
  mergeTask,
  type Task,
  type TaskInput,
  type TaskStatusInput,
} from '@harupum/domain/task';
import { clampTimestamp } from '@harupum/domain/time';

import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { hasCurrentMembership } from '../memberships/queries.ts';
import { queuePush } from '../push/queuePush.ts';
import { publishEvent } from '../realtime/publishEvent.ts';
import { deleteTaskRow, findTask, upsertTask } from './queries.ts';

function publishTaskUpdate(transaction: Transaction, { id, projectId }: Task): void {
  publishEvent(transaction, { projectId }, { type: 'task.updated', projectId, id });
}

async function hasValidAssignee(
  transaction: Transaction,
  { projectId, assigneeId }: Task,
): Promise<boolean> {
  return (
    assigneeId === null || hasCurrentMembership(transaction, { projectId, userId: assigneeId })
  );
}

interface TaskWrite extends Pick<Task, 'id' | 'source'> {
  project: { id: string };
  /** The user who writes the task, or null for a company. */
  authorId: string | null;
}

export async function saveTask(
  transaction: Transaction,
  context: ServerContext,
  { id, source, project, authorId }: TaskWrite,
  input: TaskInput,
): Promise<Task> {
  const projectId = project.id;
  const stored = await findTask(transaction, id);
  if (stored && (stored.projectId !== projectId || stored.source !== source)) {
    throw createNotFoundError('Task', id);
  }
  const createdAt = context.timeSource.now().toISOString();
  const task = mergeTask(stored, { ...input, projectId }, { id, source, createdAt });

  const { assigneeId, title } = task;
  if (assigneeId !== null && assigneeId !== stored?.assigneeId) {
    if (!(await hasValidAssignee(transaction, task))) {
      throw new DomainError('member_required', `assigneeId ${assigneeId} must be a current member`);
    }
    if (assigneeId !== authorId) {
      queuePush(context, transaction, [assigneeId], {
        type: 'taskAssigned',
        projectId,
        taskId: id,
        source,
        title,
      });
    }
  }
  await upsertTask(transaction, task);
  publishTaskUpdate(transaction, task);
  return task;
}

export async function saveTaskStatus(
  transaction: Transaction,
  stored: Task,
  { status, doneAt }: TaskStatusInput,
  now: Date,
): Promise<Task> {
  const receivedAt = now.toISOString();
  const timestamp = doneAt ? clampTimestamp(doneAt, stored.createdAt, receivedAt) : receivedAt;
  const task = { ...stored, status, doneAt: getDoneAt(stored, status, timestamp) };
  // A done task keeps an assignee who has left, until it is reopened.
  if (status === 'open' && !(await hasValidAssignee(transaction, task))) task.assigneeId = null;
  await upsertTask(transaction, task);
  publishTaskUpdate(transaction, task);
  return task;
}

export async function deleteTask(transaction: Transaction, task: Task): Promise<void> {
  await deleteTaskRow(transaction, task.id);
  publishTaskUpdate(transaction, task);
}
