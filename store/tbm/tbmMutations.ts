import {
  addConfirmation,
  mergeTbmFields,
  reviseTbmReport,
  type TbmInput,
  type TbmReport,
} from '@harupum/domain/tbmReport';

import { putTbmConfirmation, putTbmReport } from '@/services/tbmReportService';
import type { MutationHandlers } from '@/store/sync/mutationHandlers';
import type { Records } from '@/store/sync/records';

export interface TbmPayloads {
  saveTbmReport: { id: string; input: TbmInput };
  /** `projectId` and `date` describe the item to the user if it fails. */
  confirmTbmReport: Pick<TbmReport, 'id' | 'revision' | 'projectId' | 'date'>;
}

function findReport(records: Records, id: string): TbmReport | undefined {
  return records.tbmReports.find((report) => report.id === id);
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
    sendRequest: (apiClient, { id, input }) => putTbmReport(apiClient, id, input),
  },
  confirmTbmReport: {
    applyChange(records, { id, revision }, { userId, createdAt }) {
      const stored = findReport(records, id);
      if (stored?.revision !== revision) return;
      Object.assign(stored, addConfirmation(stored, userId, createdAt));
    },
    sendRequest: (apiClient, { id, revision }) => putTbmConfirmation(apiClient, id, revision),
  },
};
