import { timesheetRecordsSchema, type TimesheetRecords } from '@harupum/domain/timesheet';

import type { ApiClient } from '@/services/apiClient';

export interface TimesheetKey {
  projectId: string;
  period: string;
}

export function fetchTimesheetRecords(
  apiClient: ApiClient,
  { projectId, period }: TimesheetKey,
): Promise<TimesheetRecords> {
  return apiClient.request(timesheetRecordsSchema, {
    method: 'GET',
    url: `/projects/${projectId}/timesheet`,
    params: { period },
  });
}
