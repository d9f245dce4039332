// The caller of each function has locked the task's project and authorized the write.
import { DomainError } from '@harupum/domain/errors';
import { getDoneAt, mergeTask, type Task, type TaskInput } from '@harupum/domain/task';

import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { isCurrentMember } from '../memberships/queries.ts';
import { queuePush } from '../push/queuePush.ts';
import { publishEvent } from '../realtime/publishEvent.ts';
import { deleteTaskRow, findTask, upsertTask } from './queries.ts';

function publishTaskUpdate(transaction: Transaction, { id, projectId }: Task): void {
  publishEvent(transaction, { projectId }, { type: 'task.updated', projectId, id });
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
    if (!(await isCurrentMember(transaction, { projectId, userId: assigneeId }))) {
      throw new DomainError('member_required', `assigneeId ${assigneeId} must be a current member`);
    }
    if (assigneeId !== authorId) {
      queuePush(context, transaction, [assigneeId], {
        type: 'taskAssigned',
        projectId,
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
  status: Task['status'],
  now: Date,
): Promise<Task> {
  const task = { ...stored, status, doneAt: getDoneAt(stored, status, now.toISOString()) };
  await upsertTask(transaction, task);
  publishTaskUpdate(transaction, task);
  return task;
}

export async function deleteTask(transaction: Transaction, task: Task): Promise<void> {
  await deleteTaskRow(transaction, task.id);
  publishTaskUpdate(transaction, task);
}
