import {
  addConfirmation,
  mergeTbmFields,
  reviseTbmReport,
  type TbmInput,
  type TbmReport,
} from '@harupum/domain/tbmReport';
import { intersection } from 'es-toolkit';

import type { ApiClient } from '@/services/apiClient';
import { ApiError } from '@/services/apiErrors';
import { fetchMemberships } from '@/services/membershipService';
import { putTbmConfirmation, putTbmReport } from '@/services/tbmReportService';
import type { MutationHandlers } from '@/store/sync/mutationHandlers';
import type { Records } from '@/store/sync/records';

export interface TbmPayloads {
  saveTbmReport: { id: string; input: TbmInput };
  /** `projectId` and `date` describe the item to the user if it fails. */
  confirmTbmReport: Pick<TbmReport, 'id' | 'revision' | 'projectId' | 'date'> & {
    confirmedAt: string;
  };
}

function findReport(records: Records, id: string): TbmReport | undefined {
  return records.tbmReports.find((report) => report.id === id);
}

/** Omits an attendee who has deleted their account, with whom every retry would be rejected. */
async function sendReport(
  apiClient: ApiClient,
  { id, input }: TbmPayloads['saveTbmReport'],
): Promise<TbmReport> {
  try {
    return await putTbmReport(apiClient, id, input);
  } catch (error) {
    const hasUnknownAttendee = error instanceof ApiError && error.body.code === 'member_required';
    if (!hasUnknownAttendee || !input.attendeeIds) throw error;

    const memberIds = (await fetchMemberships(apiClient)).map(({ userId }) => userId);
    const attendeeIds = intersection(input.attendeeIds, memberIds);
    return putTbmReport(apiClient, id, { ...input, attendeeIds });
  }
}

export const tbmMutations: MutationHandlers<TbmPayloads> = {
  saveTbmReport: {
    applyChange(records, { id, input }, { userId, createdAt }) {
      const stored = findReport(records, id);
      const fields = mergeTbmFields(stored, input).data;
      // Another phone may have submitted or deleted the report; the server then rejects the edit.
      if (!fields || stored?.status === 'submitted') return;

      // A project that is not sent yet has no membership record for the user.
      const { account, memberships } = records;
      const members = account ? [{ ...account, userId }, ...memberships] : memberships;
      const report = reviseTbmReport(stored, fields, { id, timestamp: createdAt, members });
      if (stored) Object.assign(stored, report);
      else records.tbmReports.push(report);
    },
    sendRequest: sendReport,
  },
  confirmTbmReport: {
    applyChange(records, { id, revision, confirmedAt }, { userId }) {
      const stored = findReport(records, id);
      if (stored?.revision !== revision) return;
      Object.assign(stored, addConfirmation(stored, userId, confirmedAt));
    },
    sendRequest: (apiClient, { id, revision, confirmedAt }) =>
      putTbmConfirmation(apiClient, id, { revision, confirmedAt }),
  },
};
