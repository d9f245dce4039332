import { createTimesheet, type Timesheet } from '@harupum/domain/timesheet';

import { fetchTimesheetRecords, type TimesheetKey } from '@/services/timesheetService';
import { onlineApi, REFETCH_AFTER_SYNC } from '@/store/onlineApi';

const timesheetApi = onlineApi.injectEndpoints({
  endpoints: (builder) => ({
    getTimesheet: builder.query<Timesheet, TimesheetKey>({
      query: (key) => async (apiClient) =>
        createTimesheet(key.period, await fetchTimesheetRecords(apiClient, key)),
      providesTags: REFETCH_AFTER_SYNC,
    }),
  }),
});

export const { useGetTimesheetQuery } = timesheetApi;
