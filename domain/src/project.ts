import { z } from 'zod';

import { DomainError } from './errors.ts';
import {
  dateSchema,
  latitudeSchema,
  longitudeSchema,
  mediumTextSchema,
  moneySchema,
  shortTextSchema,
} from './fields.ts';
import { roleSchema } from './membership.ts';
import { addDays, getWorkDate } from './time.ts';
import { createIssue } from './validation.ts';

export const MIN_GEOFENCE_M = 100;
export const MAX_GEOFENCE_M = 1000;

const projectTypeSchema = z.enum(['personal', 'team']);
const projectStatusSchema = z.enum(['active', 'archived']);

/** A project as one user sees it: `role` and `leftAt` come from that user's membership. */
export const projectSchema = z.object({
  id: z.string(),
  /** Null after the owner's account is deleted. */
  ownerId: z.string().nullable(),
  type: projectTypeSchema,
  name: z.string(),
  siteAddress: z.string(),
  siteLat: z.number().nullable(),
  siteLng: z.number().nullable(),
  geofenceM: z.number(),
  defaultWageKrw: z.number(),
  startDate: z.string(),
  endDate: z.string().nullable(),
  status: projectStatusSchema,
  archivedAt: z.string().nullable(),
  companyId: z.string().nullable(),
  companyName: z.string().nullable(),
  companyVerified: z.boolean(),
  linkedAt: z.string().nullable(),
  role: roleSchema,
  joinedAt: z.string(),
  leftAt: z.string().nullable(),
});
export type Project = z.infer<typeof projectSchema>;

export const projectFieldsSchema = z.object({
  type: projectTypeSchema,
  name: shortTextSchema.min(1),
  siteAddress: mediumTextSchema,
  siteLat: latitudeSchema.nullable(),
  siteLng: longitudeSchema.nullable(),
  geofenceM: z.int().min(MIN_GEOFENCE_M).max(MAX_GEOFENCE_M),
  defaultWageKrw: moneySchema,
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
  status: projectStatusSchema,
});
export type ProjectFields = z.infer<typeof projectFieldsSchema>;

export const projectInputSchema = projectFieldsSchema.partial();
export type ProjectInput = z.infer<typeof projectInputSchema>;

export const PROJECT_DEFAULTS = {
  type: 'personal',
  siteAddress: '',
  siteLat: null,
  siteLng: null,
  geofenceM: 300,
  endDate: null,
  status: 'active',
} as const satisfies ProjectInput;

export function hasOrderedDates(fields: Pick<ProjectFields, 'startDate' | 'endDate'>): boolean {
  return fields.endDate === null || fields.endDate >= fields.startDate;
}

const consistentFieldsSchema = projectFieldsSchema
  .refine(hasOrderedDates, createIssue('endDateBeforeStartDate', 'endDate'))
  .refine(
    ({ siteLat, siteLng }) => (siteLat === null) === (siteLng === null),
    createIssue('incompleteCoordinates', 'siteLat'),
  );

/** Merges `input` into the stored fields, or into the defaults, and validates the result. */
export function mergeProjectFields(
  stored: ProjectFields | undefined,
  input: ProjectInput,
): z.ZodSafeParseResult<ProjectFields> {
  return consistentFieldsSchema.safeParse({ ...PROJECT_DEFAULTS, ...stored, ...input });
}

/** Returns `archivedAt` after a write that sets `status` at `timestamp`. */
export function getArchivedAt(
  status: Project['status'],
  storedArchivedAt: string | null,
  timestamp: string,
): string | null {
  return status === 'archived' ? (storedArchivedAt ?? timestamp) : null;
}

/** Company features are available only while the linked company is verified. */
export function isLinkedProject(project: Pick<Project, 'companyId' | 'companyVerified'>): boolean {
  return project.companyId !== null && project.companyVerified;
}

export function isCurrentMember(project: Pick<Project, 'leftAt'>): boolean {
  return project.leftAt === null;
}

/** Returns true when the project is not archived and the user is a current member. */
export function isActiveProject(project: Pick<Project, 'status' | 'leftAt'>): boolean {
  return project.status === 'active' && isCurrentMember(project);
}

export function isProjectLeader(project: Pick<Project, 'role' | 'leftAt'>): boolean {
  return project.role === 'leader' && isCurrentMember(project);
}

/** Returns the rule that forbids a journal record dated `date`, or null when it is allowed. */
export function findJournalDateViolation(
  { leftAt, archivedAt }: Pick<Project, 'leftAt' | 'archivedAt'>,
  date: string,
  now: Date,
): DomainError | null {
  // Tomorrow is accepted because a phone's clock can run ahead of the server's.
  const maxDate = addDays(getWorkDate(now), 1);
  if (date > maxDate) {
    return new DomainError('date_in_future', `date must be ${maxDate} or earlier, got ${date}`);
  }
  if (leftAt !== null && date > getWorkDate(leftAt)) {
    const message = `The membership ended on ${getWorkDate(leftAt)}, before date ${date}`;
    return new DomainError('membership_ended', message);
  }
  if (archivedAt !== null && date > getWorkDate(archivedAt)) {
    const message = `The project was archived on ${getWorkDate(archivedAt)}, before date ${date}`;
    return new DomainError('project_archived', message);
  }
  return null;
}
