import { getTaskTimeframe, type Task, type TaskTimeframe } from '@harupum/domain/task';

/** Expects `tasks` by ascending due date, and returns earlier tasks with the latest first. */
export function filterByTimeframe(tasks: Task[], timeframe: TaskTimeframe, today: string): Task[] {
  const matchingTasks = tasks.filter((task) => getTaskTimeframe(task, today) === timeframe);
  return timeframe === 'earlier' ? matchingTasks.reverse() : matchingTasks;
}
