import { z } from 'zod';

import { idSchema } from './fields.ts';
import { listingSchema } from './listing.ts';
import { listQuerySchema } from './lists.ts';

export const applicationStatusSchema = z.enum(['sent', 'accepted', 'declined']);
export type ApplicationStatus = z.infer<typeof applicationStatusSchema>;

export const applicationSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  applicantId: z.string(),
  status: applicationStatusSchema,
  createdAt: z.string(),
  applicantName: z.string(),
  applicantTrade: z.string(),
  /** A phone number in E.164 or an e-mail address. Null once the leader has decided. */
  applicantContact: z.string().nullable(),
  listing: listingSchema,
});
export type Application = z.infer<typeof applicationSchema>;

export const applicationInputSchema = z.object({ listingId: idSchema });

export const decisionInputSchema = z.object({ status: applicationStatusSchema.exclude(['sent']) });
export type Decision = z.infer<typeof decisionInputSchema>['status'];

export const applicationQuerySchema = listQuerySchema.extend({
  scope: z
    .enum(['own'])
    .optional()
    .describe('own: omits the applications that the caller received'),
  status: applicationStatusSchema.optional(),
});
export type ApplicationQuery = z.infer<typeof applicationQuerySchema>;
