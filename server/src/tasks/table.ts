import { taskSourceSchema, taskStatusSchema } from '@harupum/domain/task';
import { sql } from 'drizzle-orm';
import { check, date, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/table.ts';
import { isoTimestamp } from '../database/columns.ts';
import { projectContentColumns } from '../projects/table.ts';

export const taskSourceEnum = pgEnum('task_source', taskSourceSchema.enum);
export const taskStatusEnum = pgEnum('task_status', taskStatusSchema.enum);

export const tasks = pgTable(
  'tasks',
  {
    id: uuid().primaryKey(),
    ...projectContentColumns,
    title: text().notNull(),
    assigneeId: uuid().references(() => users.id, { onDelete: 'set null' }),
    dueDate: date().notNull(),
    source: taskSourceEnum().notNull(),
    status: taskStatusEnum().notNull().default('open'),
    doneAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    index('tasks_project_due_date_index').on(table.projectId, table.dueDate, table.id),
    index('tasks_project_done_index').on(table.projectId, table.doneAt),
    index('tasks_assignee_index').on(table.assigneeId),
    check('tasks_done_check', sql`(${table.status} = 'open') = (${table.doneAt} is null)`),
  ],
);
