import type { JournalEntry } from '@harupum/domain/journalEntry';
import type { Page } from '@harupum/domain/lists';
import { getPeriodRange } from '@harupum/domain/time';

import { requireSuccess, type ApiClient } from '../api/ApiClient.ts';

export async function fetchMonthEntries(
  client: ApiClient,
  projectId: string,
  period: string,
): Promise<JournalEntry[]> {
  const query = new URLSearchParams({ projectId, ...getPeriodRange(period) });
  const { items } = await requireSuccess<Page<JournalEntry>>(
    client.get(`/journal-entries?${query}`),
  );
  return items;
}
