// Field schemas for input. Record schemas use plain types instead, so that a stored record
// stays readable when a limit changes.
import { z } from 'zod';

import {
  MAX_AMOUNT_KRW,
  MAX_LONG_TEXT_LENGTH,
  MAX_MEDIUM_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from './limits.ts';
import { createIssue } from './validation.ts';

const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

/** PostgreSQL rejects NUL, and UTF-8 cannot encode an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !UNPAIRED_SURROGATE_PATTERN.test(text);
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .max(maxLength)
    .refine(isStorableText, createIssue('invalidCharacter'));
}

export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
export const mediumTextSchema = createTextSchema(MAX_MEDIUM_TEXT_LENGTH);
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '3000';
}

export const dateSchema = z.iso
  .date({ abort: true })
  .refine(hasSupportedYear, createIssue('dateOutOfRange'));

export const periodSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, { abort: true })
  .refine(hasSupportedYear, createIssue('dateOutOfRange'));

/** Normalizes to UTC with milliseconds, so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((timestamp) => new Date(timestamp).toISOString())
  .refine(hasSupportedYear, createIssue('dateOutOfRange'));

export const idSchema = z.uuid().toLowerCase();
export const moneySchema = z.int().min(0).max(MAX_AMOUNT_KRW);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const idParamsSchema = z.object({ id: idSchema });
export const projectKeySchema = z.object({ projectId: idSchema });
