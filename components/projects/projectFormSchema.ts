import type { Coordinates } from '@harupum/domain/geofence';
import { coordinatesTextSchema, moneyTextSchema } from '@harupum/domain/input';
import {
  hasOrderedDates,
  PROJECT_DEFAULTS,
  projectFieldsSchema,
  type Project,
} from '@harupum/domain/project';
import { createIssue } from '@harupum/domain/validation';
import { round } from 'es-toolkit';
import { z } from 'zod';

import { formatNumber } from '@/utils/format';

/** Six decimals locate a point to about 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

export const projectFormSchema = projectFieldsSchema
  .pick({ type: true, name: true, siteAddress: true, geofenceM: true, startDate: true })
  .extend({
    defaultWageKrw: moneyTextSchema,
    endDate: z
      .string()
      .transform((date) => date || null)
      .pipe(projectFieldsSchema.shape.endDate),
    sitePoint: coordinatesTextSchema,
  })
  .refine(hasOrderedDates, createIssue('endDateBeforeStartDate', 'endDate'))
  .transform(({ sitePoint, ...fields }) => ({
    ...fields,
    siteLat: sitePoint?.latitude ?? null,
    siteLng: sitePoint?.longitude ?? null,
  }));

export type ProjectFormValues = z.input<typeof projectFormSchema>;

export function formatSitePoint({
  latitude,
  longitude,
}: Coordinates): ProjectFormValues['sitePoint'] {
  return {
    latitude: String(round(latitude, COORDINATE_DECIMAL_COUNT)),
    longitude: String(round(longitude, COORDINATE_DECIMAL_COUNT)),
  };
}

/** Without `project`, returns the values of a new project that starts `today`. */
export function createProjectFormValues(
  project: Project | undefined,
  today: string,
): ProjectFormValues {
  const { type, siteAddress, siteLat, siteLng, geofenceM, endDate } = project ?? PROJECT_DEFAULTS;
  return {
    type,
    name: project?.name ?? '',
    defaultWageKrw: project ? formatNumber(project.defaultWageKrw) : '',
    startDate: project?.startDate ?? today,
    endDate: endDate ?? '',
    siteAddress,
    sitePoint: { latitude: String(siteLat ?? ''), longitude: String(siteLng ?? '') },
    geofenceM,
  };
}
