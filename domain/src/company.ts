// What the operator's command and the company API accept and return.
import { z } from 'zod';

import { attendanceSchema } from './attendance.ts';
import { shortTextSchema } from './fields.ts';
import { dateRangeQuerySchema } from './lists.ts';
import { membershipSchema } from './membership.ts';
import { projectSchema } from './project.ts';

const CHECKSUM_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

function hasValidCheckDigit(digits: string): boolean {
  const getDigit = (index: number): number => Number(digits[index]);
  const checksum = CHECKSUM_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * getDigit(index),
    Math.floor((getDigit(8) * 5) / 10),
  );
  return getDigit(9) === (10 - (checksum % 10)) % 10;
}

/** Parses a Korean business registration number, such as `123-45-67891`, to its ten digits. */
export const registrationNumberSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{10}$/, { error: 'must have 10 digits', abort: true })
  .refine((digits) => Number(digits) !== 0, 'must not be all zeros')
  .refine(hasValidCheckDigit, 'has an incorrect check digit');

export const companyInputSchema = z.object({
  name: shortTextSchema.min(1),
  registrationNumber: registrationNumberSchema,
});
export type CompanyInput = z.infer<typeof companyInputSchema>;

/** The query of a company's list, whose path names the project. */
export const companyListQuerySchema = dateRangeQuerySchema.omit({ projectId: true });
export type CompanyListQuery = z.infer<typeof companyListQuerySchema>;

// These schemas pick their fields, so that a field added to a record stays hidden from companies.

export const companyProjectSchema = projectSchema.pick({
  id: true,
  name: true,
  siteAddress: true,
  startDate: true,
  endDate: true,
  status: true,
  companyId: true,
  linkedAt: true,
});
export type CompanyProject = z.infer<typeof companyProjectSchema>;

export const companyMemberSchema = membershipSchema
  .pick({
    projectId: true,
    userId: true,
    name: true,
    trade: true,
    role: true,
    joinedAt: true,
    leftAt: true,
  })
  .extend({
    phone: z.string().nullable().describe('Masked, such as 010-****-5678'),
    email: z.string().nullable().describe('Masked, such as k***@example.com'),
  });
export type CompanyMember = z.infer<typeof companyMemberSchema>;

export const companyAttendanceSchema = attendanceSchema
  .pick({
    id: true,
    projectId: true,
    userId: true,
    clockInAt: true,
    clockOutAt: true,
    insideFence: true,
    source: true,
    autoClosed: true,
  })
  .extend({
    workDate: z.string().describe('The Asia/Seoul date of clockInAt'),
    workUnits: z.number().nullable().describe("The worker's units for the whole work date"),
    receivedAt: z.string().describe('When the server first received the attendance'),
  });
export type CompanyAttendance = z.infer<typeof companyAttendanceSchema>;

/** Keeps the last four digits of an E.164 number, and the prefix of a Korean one. */
export function maskPhoneNumber(phoneNumber: string): string {
  const prefix = phoneNumber.startsWith('+82') ? `0${phoneNumber.slice(3, 5)}` : '***';
  return `${prefix}-****-${phoneNumber.slice(-4)}`;
}

/** Keeps the domain, and the first character unless it is the whole local part. */
export function maskEmailAddress(emailAddress: string): string {
  return emailAddress.replace(/^(.?).+@/, '$1***@');
}
