// Compares a phone's records with those of a server that was restored from a backup.
import { getAttendanceState, mergeAttendance } from '@harupum/domain/attendance';
import type { ErrorBody } from '@harupum/domain/errors';
import { projectFieldsSchema } from '@harupum/domain/project';
import { isEqual, omit, pick, sortBy } from 'es-toolkit';

import { createDeleteAttendanceMutation } from '@/store/attendance/attendanceMutations';
import { getManualWorkUnits } from '@/store/journal/dayEdit';
import { createDeleteExpenseMutation } from '@/store/journal/expenseMutations';
import { createDeleteEntryMutation } from '@/store/journal/journalMutations';
import type { QueueItemContent } from '@/store/sync/appendQueueItems';
import type { Mutation } from '@/store/sync/mutations';
import type { Records, ReplicatedRecords, ReplicatedResource } from '@/store/sync/records';

export interface RecoveryInput {
  userId: string;
  localRecords: Records;
  serverRecords: Records;
  /** The records that the server has written after the phone's cursor. */
  updatedIds: Set<string>;
  /** The records that the server has deleted after the phone's cursor. */
  deletedIds: Set<string>;
}

const REVIEW_FAILURE: ErrorBody = {
  code: 'server_restored',
  message: "The server was restored from a backup, and its record differs from this phone's",
};

interface RecordWriter<Item> {
  /** Returns no mutation when `stored` already contains `local`. */
  createSaves(local: Item, stored: Item | undefined): Mutation[];
  createDeletion(stored: Item): Mutation;
}

const WRITERS: { [Resource in ReplicatedResource]: RecordWriter<ReplicatedRecords[Resource]> } = {
  attendances: {
    createSaves(local, stored) {
      if (stored && isEqual(mergeAttendance(stored, local), getAttendanceState(stored))) return [];
      return [
        { type: 'saveAttendance', payload: { id: local.id, input: getAttendanceState(local) } },
      ];
    },
    createDeletion: createDeleteAttendanceMutation,
  },
  expenses: {
    createSaves(local, stored) {
      if (isEqual(local, stored)) return [];
      const dayKey = pick(local, ['projectId', 'date']);
      const input = omit(local, ['id', 'entryId']);
      return [{ type: 'saveExpense', payload: { id: local.id, dayKey, input } }];
    },
    createDeletion: createDeleteExpenseMutation,
  },
  journalEntries: {
    createSaves(local, stored) {
      const { id, projectId, date, wageKrw, notes } = local;
      const workUnits = getManualWorkUnits(local);
      const hasSameUnits = workUnits === getManualWorkUnits(stored);
      if (hasSameUnits && stored?.wageKrw === wageKrw && stored.notes === notes) return [];

      const input = { projectId, date, wageKrw, notes, workUnits: workUnits ?? undefined };
      const save: Mutation = { type: 'saveEntry', payload: { id, input } };
      // Only a deletion returns manual units to suggested ones.
      const needsReset = workUnits === null && !hasSameUnits;
      return needsReset ? [this.createDeletion(local), save] : [save];
    },
    createDeletion: createDeleteEntryMutation,
  },
  payments: {
    createSaves(payment, stored) {
      if (isEqual(payment, stored)) return [];
      return [{ type: 'savePayment', payload: { payment, input: omit(payment, ['id']) } }];
    },
    createDeletion: (payment) => ({ type: 'deletePayment', payload: { payment } }),
  },
};

function indexRecords<Resource extends ReplicatedResource>(
  records: Records,
  resource: Resource,
): Map<string, ReplicatedRecords[Resource]> {
  return new Map(
    Object.values(records.months).flatMap((month) =>
      Object.entries<ReplicatedRecords[Resource]>(month[resource]),
    ),
  );
}

/** An item that deletes a record or may overwrite a later write waits for the user's decision. */
function createItem(mutations: Mutation[], needsReview: boolean): QueueItemContent {
  return needsReview ? { mutations, failure: REVIEW_FAILURE } : { mutations };
}

function planResource<Resource extends ReplicatedResource>(
  resource: Resource,
  { localRecords, serverRecords, updatedIds, deletedIds }: RecoveryInput,
): QueueItemContent[] {
  const writer = WRITERS[resource];
  const localById = indexRecords(localRecords, resource);
  const storedById = indexRecords(serverRecords, resource);
  const saves = [...localById]
    .filter(([id]) => !deletedIds.has(id))
    .map(([id, local]) =>
      createItem(writer.createSaves(local, storedById.get(id)), updatedIds.has(id)),
    )
    .filter(({ mutations }) => mutations.length > 0);
  const deletions = [...storedById]
    .filter(([id]) => !localById.has(id) && !updatedIds.has(id))
    .map(([, stored]) => createItem([writer.createDeletion(stored)], true));
  return [...saves, ...deletions];
}

/** A project has no version, so either side of a difference can be the later write. */
function planProjects({ userId, localRecords, serverRecords }: RecoveryInput): QueueItemContent[] {
  const ownProjects = localRecords.projects.filter(({ ownerId }) => ownerId === userId);
  return ownProjects.flatMap((local) => {
    const stored = serverRecords.projects.find(({ id }) => id === local.id);
    const input = projectFieldsSchema.parse(local);
    if (stored && isEqual(projectFieldsSchema.parse(stored), input)) return [];
    const save: Mutation = { type: 'saveProject', payload: { id: local.id, input } };
    return createItem([save], stored !== undefined);
  });
}

function opensAttendance({ mutations }: QueueItemContent): boolean {
  return mutations.some(
    ({ type, payload }) => type === 'saveAttendance' && payload.input.clockOutAt === null,
  );
}

/** Returns the writes that the server has lost, in the order in which to send them. */
export function planRecovery(input: RecoveryInput): QueueItemContent[] {
  const items = [
    ...planProjects(input),
    ...planResource('attendances', input),
    ...planResource('expenses', input),
    // Attendance and expense writes create entries with default fields, which these correct.
    ...planResource('journalEntries', input),
    ...planResource('payments', input),
  ];
  // The server accepts an open attendance only after the one in the backup is closed.
  return sortBy(items, [(item) => Number(opensAttendance(item))]);
}
