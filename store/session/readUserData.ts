import { addMonths, getPeriod, getWorkDate } from '@harupum/domain/time';
import { sortBy } from 'es-toolkit';

import type { PhotoUpload } from '@/store/photos/uploadsSlice';
import type { Preferences } from '@/store/preferences/preferencesSlice';
import type { UserStorage } from '@/store/storage/userStorage';
import type { QueueItem } from '@/store/sync/queueSlice';
import { EMPTY_LISTS, LIST_NAMES, type Lists, type Records } from '@/store/sync/records';

export interface UserData {
  confirmedRecords: Records;
  cursor: string | null;
  queueItems: QueueItem[];
  sentSequence: number;
  photoUploads: PhotoUpload[];
  preferences: Preferences | null;
}

/** Reads what Home needs. Earlier months are left to `loadHistory`, so start-up time is constant. */
export async function readUserData(storage: UserStorage, now: Date): Promise<UserData> {
  const period = getPeriod(getWorkDate(now));
  const [months, storedLists, cursor, queueItems, sentSequence, preferences, photoUploads] =
    await Promise.all([
      storage.months.readValues([addMonths(period, -1), period]),
      storage.lists.readValues(LIST_NAMES),
      storage.cursor.readValue(),
      storage.queueItems.readAllValues(),
      storage.sentSequence.readValue(),
      storage.preferences.readValue(),
      storage.photoUploads.readAllValues(),
    ]);
  const lists: Lists = { ...EMPTY_LISTS };
  Object.assign(lists, ...Object.values(storedLists));
  return {
    confirmedRecords: { ...lists, months },
    cursor,
    queueItems: sortBy(queueItems, ['sequence']),
    sentSequence: sentSequence ?? 0,
    photoUploads,
    preferences,
  };
}
