// Schemas that convert the text of a form field to a value.
import { z } from 'zod';

import { latitudeSchema, longitudeSchema, moneySchema } from './fields.ts';
import type { Coordinates } from './geofence.ts';
import { createIssue, type ValidationCode } from './validation.ts';

// Korean keyboards and fonts use the backslash code point for the won sign.
const MONEY_PATTERN = /^[₩\\]?\s*(\d+|\d{1,3}(,\d{3})+)\s*원?$/;
const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?$/;
// Both numbers need a fraction; otherwise the decimal comma in `37,5` would parse as a pair.
const COORDINATE_PAIR_PATTERN = /^\(?([+-]?\d+\.\d+)[,\s]+([+-]?\d+\.\d+)\)?$/;

/** NFKC converts full-width digits and signs to their ASCII forms. */
export const numericTextSchema = z.string().normalize('NFKC').trim();

/** Parses `180000`, `180,000원` or `₩180,000` and validates the amount with `amountSchema`. */
export function createMoneyTextSchema(
  amountSchema: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return numericTextSchema
    .min(1, { abort: true })
    .refine((text) => MONEY_PATTERN.test(text), createIssue('invalidMoney'))
    .transform((text) => Math.min(Number(text.replace(/\D/g, '')), Number.MAX_SAFE_INTEGER))
    .pipe(amountSchema);
}

export const moneyTextSchema = createMoneyTextSchema(moneySchema);

function findCoordinatesViolation(latitude: string, longitude: string): ValidationCode | null {
  if (latitude === '' || longitude === '') return 'incompleteCoordinates';
  if (!DECIMAL_PATTERN.test(latitude) || !DECIMAL_PATTERN.test(longitude)) {
    return 'invalidCoordinate';
  }
  if (areCoordinatesInRange(latitude, longitude)) return null;
  return areCoordinatesInRange(longitude, latitude) ? 'swappedCoordinates' : 'invalidCoordinate';
}

function areCoordinatesInRange(latitude: string, longitude: string): boolean {
  return (
    latitudeSchema.safeParse(Number(latitude)).success &&
    longitudeSchema.safeParse(Number(longitude)).success
  );
}

/**
 * Parses two coordinate fields, or a `latitude, longitude` pair pasted into either one.
 * Two empty fields give null. An issue is reported on `latitude`.
 */
export const coordinatesTextSchema = z
  .object({ latitude: numericTextSchema, longitude: numericTextSchema })
  .transform((fields, context): Coordinates | null => {
    if (fields.latitude === '' && fields.longitude === '') return null;

    const pair =
      COORDINATE_PAIR_PATTERN.exec(fields.latitude) ??
      COORDINATE_PAIR_PATTERN.exec(fields.longitude);
    const latitude = pair?.[1] ?? fields.latitude;
    const longitude = pair?.[2] ?? fields.longitude;

    const violation = findCoordinatesViolation(latitude, longitude);
    if (violation) {
      context.addIssue(createIssue(violation, 'latitude'));
      return z.NEVER;
    }
    return { latitude: Number(latitude), longitude: Number(longitude) };
  });
