import {
  attendanceSchema,
  type Attendance,
  type AttendanceInput,
} from '@harupum/domain/attendance';

import { noContentSchema, type ApiClient } from '@/services/apiClient';

/** Resolves to null when the attendance was deleted. */
export function putAttendance(
  apiClient: ApiClient,
  id: string,
  input: AttendanceInput,
): Promise<Attendance | null> {
  return apiClient.request(attendanceSchema.nullable(), {
    method: 'PUT',
    url: `/attendances/${id}`,
    data: input,
  });
}

export function deleteAttendance(apiClient: ApiClient, id: string): Promise<null> {
  return apiClient.request(noContentSchema, { method: 'DELETE', url: `/attendances/${id}` });
}
