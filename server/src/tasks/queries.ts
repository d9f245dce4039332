import type { Page } from '@harupum/domain/lists';
import type { Task, TaskQuery } from '@harupum/domain/task';
import { getRecentStartDate } from '@harupum/domain/teamContent';
import { createTimestamp } from '@harupum/domain/time';
import { and, desc, eq, gte, inArray, isNull, lt, or } from 'drizzle-orm';

import type { ServerContext } from '../context.ts';
import type { Queryable } from '../database/database.ts';
import { matchDateRange } from '../database/dateRange.ts';
import { createPage, dateSortKeySchema, decodeCursor, matchOlderRows } from '../database/paging.ts';
import type { Transaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { tasks } from './table.ts';

export const TASK_PAGE_SIZE = 200;

/** The projects whose tasks of each source the caller may read. */
type ProjectIdsBySource = Record<Task['source'], string[]>;

/** Returns tasks, latest due date first. */
export async function listTasks(
  { database, timeSource }: ServerContext,
  projectIds: ProjectIdsBySource,
  query: TaskQuery,
): Promise<Page<Task>> {
  const recentStart = createTimestamp(getRecentStartDate(timeSource.now()), '00:00');
  const scopeFilters = {
    recent: or(isNull(tasks.doneAt), gte(tasks.doneAt, recentStart)),
    history: lt(tasks.doneAt, recentStart),
  };
  const rows = await database
    .select()
    .from(tasks)
    .where(
      and(
        inArray(tasks.projectId, [...projectIds.team, ...projectIds.company]),
        or(
          and(eq(tasks.source, 'team'), inArray(tasks.projectId, projectIds.team)),
          and(eq(tasks.source, 'company'), inArray(tasks.projectId, projectIds.company)),
        ),
        query.source && eq(tasks.source, query.source),
        query.scope && scopeFilters[query.scope],
        matchDateRange(tasks.dueDate, query),
        matchOlderRows(tasks.dueDate, tasks.id, decodeCursor(dateSortKeySchema, query.cursor)),
      ),
    )
    .orderBy(desc(tasks.dueDate), desc(tasks.id))
    .limit(TASK_PAGE_SIZE + 1);
  return createPage(rows, TASK_PAGE_SIZE, ({ dueDate, id }) => [dueDate, id]);
}

export async function findTask(database: Queryable, id: string): Promise<Task | undefined> {
  const [task] = await database.select().from(tasks).where(eq(tasks.id, id));
  return task;
}

export async function upsertTask(transaction: Transaction, task: Task): Promise<void> {
  const { rowCount } = await transaction
    .insert(tasks)
    .values(task)
    // The project lock does not stop another project from inserting the same id.
    .onConflictDoUpdate({
      target: tasks.id,
      set: task,
      setWhere: eq(tasks.projectId, task.projectId),
    });
  if (rowCount === 0) throw createNotFoundError('Task', task.id);
}

export async function deleteTaskRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.delete(tasks).where(eq(tasks.id, id));
}
