import {
  journalEntrySchema,
  type JournalEntry,
  type JournalEntryInput,
} from '@harupum/domain/journalEntry';

import { noContentSchema, type ApiClient } from '@/services/apiClient';

/** Resolves to null when the server has applied the request before. */
export function putJournalEntry(
  apiClient: ApiClient,
  id: string,
  input: JournalEntryInput,
): Promise<JournalEntry | null> {
  return apiClient.request(journalEntrySchema.nullable(), {
    method: 'PUT',
    url: `/journal-entries/${id}`,
    data: input,
  });
}

export function deleteJournalEntry(
  apiClient: ApiClient,
  id: string,
  fillId?: string,
): Promise<null> {
  return apiClient.request(noContentSchema, {
    method: 'DELETE',
    url: `/journal-entries/${id}`,
    params: { fillId },
  });
}

export function postEntryMove(
  apiClient: ApiClient,
  id: string,
  date: string,
): Promise<JournalEntry> {
  return apiClient.request(journalEntrySchema, {
    method: 'POST',
    url: `/journal-entries/${id}/move`,
    data: { date },
  });
}
