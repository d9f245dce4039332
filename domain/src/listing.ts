import { z } from 'zod';

import { idSchema, longTextSchema, moneySchema, shortTextSchema } from './fields.ts';
import { cursorSchema } from './lists.ts';
import type { Project } from './project.ts';
import { regionIdSchema } from './regions.ts';
import { canEditTeamContent } from './teamContent.ts';
import { tradeIdSchema } from './trades.ts';
import { createIssue } from './validation.ts';

/** Any signed-in user can read this, so it has no contact, member, project name or site. */
export const listingSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  leaderId: z.string(),
  trade: tradeIdSchema,
  region: regionIdSchema,
  payMinKrw: z.number(),
  payMaxKrw: z.number(),
  /** In ascending order; 0 is Sunday. */
  workDays: z.array(z.number()),
  description: z.string(),
  /** False also while the project is archived. */
  open: z.boolean(),
  /** The time of creation, or of the latest reopening. */
  publishedAt: z.string(),
  leaderName: z.string(),
  memberCount: z.number(),
  /** Null unless the project is linked to a verified company. */
  companyName: z.string().nullable(),
});
export type Listing = z.infer<typeof listingSchema>;

export const listingFieldsSchema = z.object({
  projectId: idSchema,
  trade: tradeIdSchema,
  region: regionIdSchema,
  payMinKrw: moneySchema,
  payMaxKrw: moneySchema,
  workDays: z
    .array(z.int().min(0).max(6))
    .overwrite((weekdays) => [...new Set(weekdays)].sort())
    .refine((weekdays) => weekdays.length > 0, createIssue('workDayRequired')),
  description: longTextSchema,
  open: z.boolean(),
});
export type ListingFields = z.infer<typeof listingFieldsSchema>;

export const listingInputSchema = listingFieldsSchema.partial();
export type ListingInput = z.infer<typeof listingInputSchema>;

export const LISTING_DEFAULTS = { description: '', open: true };

const payRangeSchema = listingFieldsSchema.pick({ payMinKrw: true, payMaxKrw: true });

/** Runs whenever both amounts are valid, so that a form reports it with its other errors. */
export const payRangeCheck = z.refine<z.infer<typeof payRangeSchema>>(
  ({ payMinKrw, payMaxKrw }) => payMinKrw <= payMaxKrw,
  {
    ...createIssue('payMinAbovePayMax', 'payMinKrw'),
    when: ({ value }) => payRangeSchema.safeParse(value).success,
  },
);

const consistentFieldsSchema = listingFieldsSchema.check(payRangeCheck);

/** Merges `input` into the stored fields, or into the defaults. Throws a ZodError when invalid. */
export function mergeListingFields(
  stored: ListingFields | undefined,
  input: ListingInput,
): ListingFields {
  return consistentFieldsSchema.parse({ ...LISTING_DEFAULTS, ...stored, ...input });
}

export const listingQuerySchema = z.object({
  trade: shortTextSchema.optional().describe("A trade's id, label or synonym"),
  region: regionIdSchema.or(z.literal('')).optional(),
  projectId: idSchema
    .optional()
    .describe("Selects this project's listing, open or closed, instead of searching"),
  cursor: cursorSchema.optional(),
});
export type ListingQuery = z.infer<typeof listingQuerySchema>;

/** An empty value does not filter. */
export type ListingFilter = Required<Pick<ListingQuery, 'trade' | 'region'>>;

export function canRecruit(project: Project): boolean {
  return project.type === 'team' && canEditTeamContent(project);
}
