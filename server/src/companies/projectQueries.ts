// What a company reads about its linked projects.
import {
  type CompanyAttendance,
  type CompanyListQuery,
  type CompanyMember,
  type CompanyProject,
  maskEmailAddress,
  maskPhoneNumber,
} from '@harupum/domain/company';
import { idSchema } from '@harupum/domain/fields';
import type { Page } from '@harupum/domain/lists';
import { getWorkDate } from '@harupum/domain/time';
import { and, eq, getTableColumns, gt, gte, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { LinkedProject } from '../access/companyAccess.ts';
import { users } from '../account/table.ts';
import { attendances } from '../attendances/table.ts';
import type { Queryable } from '../database/database.ts';
import { matchDateRange } from '../database/dateRange.ts';
import { createPage, dateSortKeySchema, decodeCursor } from '../database/paging.ts';
import { journalEntries } from '../journalEntries/table.ts';
import { memberships } from '../memberships/table.ts';
import { projects } from '../projects/table.ts';

export const COMPANY_PAGE_SIZE = 200;

const idSortKeySchema = z.tuple([idSchema]);

export async function listCompanyProjects(
  database: Queryable,
  companyId: string,
  cursor: string | undefined,
): Promise<Page<CompanyProject>> {
  const after = decodeCursor(idSortKeySchema, cursor);
  const rows = await database
    .select()
    .from(projects)
    .where(and(eq(projects.companyId, companyId), after && gt(projects.id, after[0])))
    .orderBy(projects.id)
    .limit(COMPANY_PAGE_SIZE + 1);
  return createPage(rows, COMPANY_PAGE_SIZE, ({ id }) => [id]);
}

/** Includes former members, to whom the company can still issue documents. */
export async function listCompanyMembers(
  database: Queryable,
  project: LinkedProject,
  cursor: string | undefined,
): Promise<Page<CompanyMember>> {
  const after = decodeCursor(idSortKeySchema, cursor);
  const rows = await database
    .select({
      ...getTableColumns(memberships),
      name: users.name,
      trade: users.trade,
      phone: users.phone,
      email: users.email,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.projectId, project.id), after && gt(memberships.userId, after[0])))
    .orderBy(memberships.userId)
    .limit(COMPANY_PAGE_SIZE + 1);

  const members = rows.map(({ phone, email, ...member }) => ({
    ...member,
    phone: phone && maskPhoneNumber(phone),
    email: email && maskEmailAddress(email),
  }));
  return createPage(members, COMPANY_PAGE_SIZE, ({ userId }) => [userId]);
}

/** Work dates before the date of `linkedAt` are never returned. */
export async function listCompanyAttendances(
  database: Queryable,
  project: LinkedProject,
  { from, to, cursor }: CompanyListQuery,
): Promise<Page<CompanyAttendance>> {
  const after = decodeCursor(dateSortKeySchema, cursor);
  const rows = await database
    .select({ ...getTableColumns(attendances), workUnits: journalEntries.workUnits })
    .from(attendances)
    .leftJoin(
      journalEntries,
      and(
        eq(journalEntries.userId, attendances.userId),
        eq(journalEntries.date, attendances.workDate),
        eq(journalEntries.projectId, attendances.projectId),
      ),
    )
    .where(
      and(
        eq(attendances.projectId, project.id),
        gte(attendances.workDate, getWorkDate(project.linkedAt)),
        matchDateRange(attendances.workDate, { from, to }),
        after && sql`(${attendances.workDate}, ${attendances.id}) > ${after}`,
      ),
    )
    .orderBy(attendances.workDate, attendances.id)
    .limit(COMPANY_PAGE_SIZE + 1);
  return createPage(rows, COMPANY_PAGE_SIZE, ({ workDate, id }) => [workDate, id]);
}
