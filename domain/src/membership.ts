import { z } from 'zod';

export const roleSchema = z.enum(['leader', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const membershipSchema = z.object({
  projectId: z.string(),
  userId: z.string(),
  name: z.string(),
  trade: z.string(),
  role: roleSchema,
  joinedAt: z.string(),
  leftAt: z.string().nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;
