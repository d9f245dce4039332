import { isEqual, uniq, xor } from 'es-toolkit';
import { z } from 'zod';

import { DomainError } from './errors.ts';
import {
  dateSchema,
  idSchema,
  longTextSchema,
  mediumTextSchema,
  timestampSchema,
} from './fields.ts';
import { MAX_HAZARDS_PER_REPORT, MAX_MEMBERS_PER_PROJECT } from './limits.ts';

export const tbmStatusSchema = z.enum(['draft', 'submitted']);

const tbmAttendeeSchema = z.object({
  /** Null, with an empty name and trade, after the attendee's account is deleted. */
  userId: z.string().nullable(),
  name: z.string(),
  trade: z.string(),
  confirmedAt: z.string().nullable(),
});
export type TbmAttendee = z.infer<typeof tbmAttendeeSchema>;

export const tbmReportSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  date: z.string(),
  summary: z.string(),
  hazards: z.array(z.string()),
  measures: z.string(),
  attendees: z.array(tbmAttendeeSchema),
  attendeeIds: z.array(z.string()),
  confirmedIds: z.array(z.string()),
  status: tbmStatusSchema,
  revision: z.number(),
  submittedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type TbmReport = z.infer<typeof tbmReportSchema>;

export const tbmFieldsSchema = z.object({
  projectId: idSchema,
  date: dateSchema,
  summary: longTextSchema,
  hazards: z.array(mediumTextSchema.min(1)).max(MAX_HAZARDS_PER_REPORT),
  measures: longTextSchema,
  attendeeIds: z.array(idSchema).max(MAX_MEMBERS_PER_PROJECT).overwrite(uniq),
  status: tbmStatusSchema,
});
export type TbmFields = z.infer<typeof tbmFieldsSchema>;

/** A draft may be empty; a submitted report needs a summary. */
export const tbmSubmissionSchema = tbmFieldsSchema.extend({ summary: longTextSchema.min(1) });

export const tbmInputSchema = tbmFieldsSchema.partial();
export type TbmInput = z.infer<typeof tbmInputSchema>;

export const tbmConfirmationSchema = z.object({
  revision: z.int().min(0),
  confirmedAt: timestampSchema.nullish().describe('The time of the tap; by default, now'),
});
export type TbmConfirmation = z.infer<typeof tbmConfirmationSchema>;

/** The part of a report that an attendee confirms. */
export type TbmContent = Pick<TbmReport, 'summary' | 'hazards' | 'measures'>;

export function getTbmContent({ summary, hazards, measures }: TbmContent): TbmContent {
  return { summary, hazards, measures };
}

export const EMPTY_TBM_CONTENT: TbmContent = { summary: '', hazards: [], measures: '' };

/** Merges `input` into the stored fields, or into an empty draft, and validates the result. */
export function mergeTbmFields(
  stored: TbmFields | undefined,
  input: TbmInput,
): z.ZodSafeParseResult<TbmFields> {
  const fields = { ...EMPTY_TBM_CONTENT, attendeeIds: [], status: 'draft', ...stored, ...input };
  return (fields.status === 'draft' ? tbmFieldsSchema : tbmSubmissionSchema).safeParse(fields);
}

/** Throws unless `fields` repeats the submission of `submitted`. */
export function requireIdenticalSubmission(submitted: TbmFields, fields: TbmFields): void {
  const isIdentical =
    fields.status === 'submitted' &&
    fields.date === submitted.date &&
    isEqual(getTbmContent(fields), getTbmContent(submitted)) &&
    xor(fields.attendeeIds, submitted.attendeeIds).length === 0;
  if (!isIdentical) throw new DomainError('report_submitted', 'A submitted report cannot change');
}

/** Returns `attendees` with the id lists that are derived from it. */
export function createAttendeeFields(
  attendees: TbmAttendee[],
): Pick<TbmReport, 'attendees' | 'attendeeIds' | 'confirmedIds'> {
  return {
    attendees,
    attendeeIds: attendees.flatMap(({ userId }) => userId ?? []),
    confirmedIds: attendees.flatMap(({ userId, confirmedAt }) => (confirmedAt && userId) ?? []),
  };
}

interface TbmWrite {
  id: string;
  timestamp: string;
  /** Supplies the names of new attendees. */
  members: Omit<TbmAttendee, 'confirmedAt'>[];
}

/** Returns the report after a write. Changed content is a new revision, without confirmations. */
export function reviseTbmReport(
  draft: TbmReport | undefined,
  fields: TbmFields,
  { id, timestamp, members }: TbmWrite,
): TbmReport {
  const isRevised = !draft || !isEqual(getTbmContent(draft), getTbmContent(fields));
  const attendees = fields.attendeeIds.map((userId): TbmAttendee => {
    const stored = draft?.attendees.find((attendee) => attendee.userId === userId);
    const profile = stored ?? members.find((member) => member.userId === userId);
    const confirmedAt = stored && !isRevised ? stored.confirmedAt : null;
    return { userId, name: profile?.name ?? '', trade: profile?.trade ?? '', confirmedAt };
  });

  return {
    id,
    ...fields,
    ...createAttendeeFields(attendees),
    revision: (draft?.revision ?? 0) + (isRevised ? 1 : 0),
    submittedAt: fields.status === 'submitted' ? timestamp : null,
    createdAt: draft?.createdAt ?? timestamp,
  };
}

/** Returns the report with the user's confirmation. A repeated one keeps the first time. */
export function addConfirmation(report: TbmReport, userId: string, timestamp: string): TbmReport {
  const attendees = report.attendees.map((attendee) =>
    attendee.userId === userId
      ? { ...attendee, confirmedAt: attendee.confirmedAt ?? timestamp }
      : attendee,
  );
  return { ...report, ...createAttendeeFields(attendees) };
}

export function countConfirmations(attendees: TbmAttendee[]): number {
  return attendees.filter(({ confirmedAt }) => confirmedAt !== null).length;
}

export function isUnconfirmedAttendee(report: TbmReport, userId: string): boolean {
  return report.attendeeIds.includes(userId) && !report.confirmedIds.includes(userId);
}

/** Attendees are not prompted for a draft until it has a hazard to read. */
export function shouldRequestConfirmation(report: TbmReport, userId: string): boolean {
  const isReadable = report.status === 'submitted' || report.hazards.length > 0;
  return isReadable && isUnconfirmedAttendee(report, userId);
}
