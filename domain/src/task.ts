import { z } from 'zod';

import { dateSchema, idSchema, shortTextSchema, timestampSchema } from './fields.ts';
import type { Membership } from './membership.ts';
import { teamContentQuerySchema } from './teamContent.ts';
import { getWorkDate } from './time.ts';

export const taskSourceSchema = z.enum(['team', 'company']);
export const taskStatusSchema = z.enum(['open', 'done']);

export const taskSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  title: z.string(),
  assigneeId: z.string().nullable(),
  dueDate: z.string(),
  source: taskSourceSchema,
  status: taskStatusSchema,
  doneAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Task = z.infer<typeof taskSchema>;

export const taskFieldsSchema = z.object({
  projectId: idSchema,
  title: shortTextSchema.min(1),
  assigneeId: idSchema.nullable(),
  dueDate: dateSchema,
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

export const taskInputSchema = taskFieldsSchema.partial();
export type TaskInput = z.infer<typeof taskInputSchema>;

export const taskStatusInputSchema = z.object({
  status: taskStatusSchema,
  doneAt: timestampSchema.nullish().describe('The time of the tap; by default, now'),
});
export type TaskStatusInput = z.infer<typeof taskStatusInputSchema>;

/** `from` and `to` apply to `dueDate`. */
export const taskQuerySchema = teamContentQuerySchema.extend({
  source: taskSourceSchema.optional(),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;

/** Returns `stored`, or a new task from `origin`, with `input` applied. Throws a ZodError. */
export function mergeTask(
  stored: Task | undefined,
  input: TaskInput,
  origin: Pick<Task, 'id' | 'source' | 'createdAt'>,
): Task {
  const fields = taskFieldsSchema.parse({ assigneeId: null, ...stored, ...input });
  return { ...origin, status: 'open', doneAt: null, ...stored, ...fields };
}

/** Returns `doneAt` after a write that sets `status` at `timestamp`. */
export function getDoneAt(
  task: Pick<Task, 'doneAt'>,
  status: Task['status'],
  timestamp: string,
): string | null {
  return status === 'done' ? (task.doneAt ?? timestamp) : null;
}

export function canChangeTaskStatus(
  { assigneeId }: Pick<Task, 'assigneeId'>,
  { userId, role }: Pick<Membership, 'userId' | 'role'>,
): boolean {
  return role === 'leader' || assigneeId === null || assigneeId === userId;
}

export const TASK_TIMEFRAMES = ['today', 'upcoming', 'earlier'] as const;
export type TaskTimeframe = (typeof TASK_TIMEFRAMES)[number];

/** A task belongs to `today` when it is due today, overdue and open, or completed today. */
export function getTaskTimeframe(
  { dueDate, doneAt }: Pick<Task, 'dueDate' | 'doneAt'>,
  today: string,
): TaskTimeframe {
  if (doneAt === null) return dueDate > today ? 'upcoming' : 'today';
  return dueDate === today || getWorkDate(doneAt) >= today ? 'today' : 'earlier';
}
