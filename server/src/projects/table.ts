import { MAX_GEOFENCE_M, MIN_GEOFENCE_M, projectSchema } from '@harupum/domain/project';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../account/table.ts';
import { companies } from '../companies/table.ts';
import { checkMoney, checkRange, isoTimestamp } from '../database/columns.ts';

export const projectTypeEnum = pgEnum('project_type', projectSchema.shape.type.enum);
export const projectStatusEnum = pgEnum('project_status', projectSchema.shape.status.enum);

export const projects = pgTable(
  'projects',
  {
    id: uuid().primaryKey(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    type: projectTypeEnum().notNull(),
    name: text().notNull(),
    siteAddress: text().notNull(),
    siteLat: doublePrecision(),
    siteLng: doublePrecision(),
    geofenceM: integer().notNull(),
    defaultWageKrw: integer().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    status: projectStatusEnum().notNull(),
    archivedAt: isoTimestamp(),
    companyId: uuid().references(() => companies.id),
    linkedAt: isoTimestamp(),
  },
  (table) => [
    index('projects_owner_index').on(table.ownerId),
    index('projects_company_index').on(table.companyId, table.id),
    checkMoney('projects_wage_check', table.defaultWageKrw),
    checkRange('projects_geofence_check', table.geofenceM, MIN_GEOFENCE_M, MAX_GEOFENCE_M),
    check('projects_dates_check', sql`${table.endDate} >= ${table.startDate}`),
    check('projects_site_check', sql`(${table.siteLat} is null) = (${table.siteLng} is null)`),
    check('projects_link_check', sql`(${table.companyId} is null) = (${table.linkedAt} is null)`),
    check(
      'projects_archive_check',
      sql`(${table.status} = 'active') = (${table.archivedAt} is null)`,
    ),
  ],
);

/** The columns of every table whose rows are deleted with their project. */
export const projectContentColumns = {
  projectId: uuid()
    .notNull()
    .references(() => projects.id, { onDelete: 'cascade' }),
};
