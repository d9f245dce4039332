import type { Project } from '@harupum/domain/project';
import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { companies } from '../companies/table.ts';
import type { Queryable } from '../database/database.ts';
import { prepareQuery } from '../database/prepareQuery.ts';
import type { Transaction } from '../database/transaction.ts';
import { memberships } from '../memberships/table.ts';
import { projects } from './table.ts';

export interface MembershipKey {
  projectId: string;
  userId: string;
}

type ProjectRow = typeof projects.$inferInsert;
type ProjectStatement = { execute(values: Partial<MembershipKey>): Promise<Project[]> };

/** The project's default wage; for a former member, its value when they left. */
export const visibleDefaultWageKrw = sql<number>`coalesce(${memberships.lastDefaultWageKrw}, ${projects.defaultWageKrw})`;

function prepareProjectQuery(
  name: string,
  filter?: SQL,
): (database: Queryable) => ProjectStatement {
  return prepareQuery(name, (database) =>
    database
      .select({
        ...getTableColumns(projects),
        defaultWageKrw: visibleDefaultWageKrw,
        companyName: companies.name,
        companyVerified: sql<boolean>`coalesce(${companies.verified}, false)`,
        role: memberships.role,
        joinedAt: memberships.joinedAt,
        leftAt: memberships.leftAt,
      })
      .from(memberships)
      .innerJoin(projects, eq(projects.id, memberships.projectId))
      .leftJoin(companies, eq(companies.id, projects.companyId))
      .where(and(eq(memberships.userId, sql.placeholder('userId')), filter))
      .orderBy(desc(memberships.joinedAt), projects.id),
  );
}

const listProjectsQuery = prepareProjectQuery('list_projects');

/** Returns the projects of which the user is a current or former member, last joined first. */
export function listProjects(database: Queryable, userId: string): Promise<Project[]> {
  return listProjectsQuery(database).execute({ userId });
}

const findProjectQuery = prepareProjectQuery(
  'find_project',
  eq(memberships.projectId, sql.placeholder('projectId')),
);

export async function findProject(
  database: Queryable,
  { projectId, userId }: MembershipKey,
): Promise<Project | undefined> {
  const [project] = await findProjectQuery(database).execute({ projectId, userId });
  return project;
}

/**
 * Serializes changes to a project, its memberships and its team content, and returns whether the
 * project exists. A transaction that also locks the user's row must lock that first.
 */
export async function lockProject(transaction: Transaction, projectId: string): Promise<boolean> {
  const rows = await transaction
    .select({ id: projects.id })
    .from(projects)
    .where(eq(projects.id, projectId))
    .for('no key update');
  return rows.length > 0;
}

/** Inserts the project with its owner as the leader. Does nothing when the id is taken. */
export async function insertProject(
  transaction: Transaction,
  project: ProjectRow & { ownerId: string },
  joinedAt: string,
): Promise<void> {
  const { rowCount } = await transaction.insert(projects).values(project).onConflictDoNothing();
  if (rowCount === 0) return;
  await transaction
    .insert(memberships)
    .values({ projectId: project.id, userId: project.ownerId, role: 'leader', joinedAt });
}

export async function updateProject(
  transaction: Transaction,
  projectId: string,
  changes: Partial<ProjectRow>,
): Promise<void> {
  await transaction.update(projects).set(changes).where(eq(projects.id, projectId));
}
