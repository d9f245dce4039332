import { z } from 'zod';

import { attendanceSchema } from './attendance.ts';
import { idSchema } from './fields.ts';

export const roleSchema = z.enum(['leader', 'member']);
export type Role = z.infer<typeof roleSchema>;

/** The part of a member's attendance that the leader may see. */
const memberAttendanceSchema = attendanceSchema.pick({
  clockInAt: true,
  clockOutAt: true,
  insideFence: true,
  autoClosed: true,
});
export type MemberAttendance = z.infer<typeof memberAttendanceSchema>;

export const membershipSchema = z.object({
  projectId: z.string(),
  userId: z.string(),
  name: z.string(),
  trade: z.string(),
  role: roleSchema,
  joinedAt: z.string(),
  leftAt: z.string().nullable(),
  /** The open attendance, else today's latest. Always null unless the caller is the leader. */
  latestAttendance: memberAttendanceSchema.nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipParamsSchema = z.object({ projectId: idSchema, userId: idSchema });
export type MembershipParams = z.infer<typeof membershipParamsSchema>;

export const roleInputSchema = z.object({ role: roleSchema });
