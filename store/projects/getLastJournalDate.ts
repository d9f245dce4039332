import type { Project } from '@harupum/domain/project';
import { getWorkDate } from '@harupum/domain/time';
import { compact } from 'es-toolkit';

/** Returns the latest date that the app offers for an entry of the project. */
export function getLastJournalDate({ archivedAt, leftAt }: Project, today: string): string {
  return compact([archivedAt, leftAt])
    .map(getWorkDate)
    .reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate), today);
}
