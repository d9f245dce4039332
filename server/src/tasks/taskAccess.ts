import { DomainError } from '@harupum/domain/errors';
import type { Project } from '@harupum/domain/project';
import { canChangeTaskStatus, type Task } from '@harupum/domain/task';

import { lockProjectAccess, requireAction } from '../access/projectAccess.ts';
import type { Transaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { findTask } from './queries.ts';

/** Locks the task's project, and returns it when the user may edit or delete the task. */
export async function lockTaskForEdit(
  transaction: Transaction,
  userId: string,
  { projectId, source }: Pick<Task, 'projectId' | 'source'>,
): Promise<Project> {
  const project = await lockProjectAccess(transaction, { userId, projectId }, 'writeAsLeader');
  if (source === 'company') {
    throw new DomainError('company_task_read_only', 'Only the status of a company task can change');
  }
  return project;
}

/** Locks the task's project, and returns the task when the user may change its status. */
export async function lockTaskForStatus(
  transaction: Transaction,
  userId: string,
  id: string,
): Promise<Task> {
  const projectId = (await findTask(transaction, id))?.projectId;
  if (!projectId) throw createNotFoundError('Task', id);
  const project = await lockProjectAccess(transaction, { userId, projectId }, 'writeAsMember');
  // The task may have been reassigned or deleted while this transaction waited for the lock.
  const task = await findTask(transaction, id);
  if (task?.projectId !== projectId) throw createNotFoundError('Task', id);

  if (task.source === 'company') requireAction(project, 'readCompanyContent');
  if (!canChangeTaskStatus(task, { userId, role: project.role })) {
    throw new DomainError('forbidden', "The caller must be the task's assignee or the leader");
  }
  return task;
}
