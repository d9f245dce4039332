import type { Membership } from '@harupum/domain/membership';
import { isProjectLeader, type Project } from '@harupum/domain/project';
import { addDays, getWorkDate } from '@harupum/domain/time';
import { and, desc, eq, gte, isNull, or, type SQL, sql } from 'drizzle-orm';

import { users } from '../account/table.ts';
import { attendances } from '../attendances/table.ts';
import type { Queryable } from '../database/database.ts';
import { matchAny, prepareQuery } from '../database/prepareQuery.ts';
import { createNotFoundError } from '../http/errors.ts';
import type { MembershipKey } from '../projects/queries.ts';
import { memberships } from './table.ts';

const membershipColumns = {
  projectId: memberships.projectId,
  userId: memberships.userId,
  name: users.name,
  trade: users.trade,
  role: memberships.role,
  joinedAt: memberships.joinedAt,
  leftAt: memberships.leftAt,
};

export function matchMembership({ projectId, userId }: MembershipKey): SQL | undefined {
  return and(eq(memberships.projectId, projectId), eq(memberships.userId, userId));
}

export function matchCurrentMembers(projectId: string): SQL | undefined {
  return and(eq(memberships.projectId, projectId), isNull(memberships.leftAt));
}

export async function hasCurrentMembership(
  database: Queryable,
  key: MembershipKey,
): Promise<boolean> {
  const filter = and(matchMembership(key), isNull(memberships.leftAt));
  return (await database.$count(memberships, filter)) > 0;
}

export async function getMembership(database: Queryable, key: MembershipKey): Promise<Membership> {
  const [membership] = await database
    .select(membershipColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(matchMembership(key));
  if (!membership) throw createNotFoundError('Member', key.userId);
  return { ...membership, latestAttendance: null };
}

const listMembershipsQuery = prepareQuery('list_memberships', (database) => {
  const { clockInAt, clockOutAt, insideFence, autoClosed, workDate } = attendances;

  const latestAttendance = database
    .select({ clockInAt, clockOutAt, insideFence, autoClosed })
    .from(attendances)
    .where(
      and(
        matchAny(memberships.projectId, 'ledProjectIds'),
        eq(attendances.userId, memberships.userId),
        eq(attendances.projectId, memberships.projectId),
        // A night shift that is still open has yesterday's work date.
        gte(workDate, sql.placeholder('yesterday')),
        or(eq(workDate, sql.placeholder('today')), isNull(clockOutAt)),
      ),
    )
    // A descending order puts null, and so the open attendance, first.
    .orderBy(desc(clockOutAt))
    .limit(1)
    .as('latest_attendance');

  return database
    .select({
      ...membershipColumns,
      latestAttendance: {
        clockInAt: latestAttendance.clockInAt,
        clockOutAt: latestAttendance.clockOutAt,
        insideFence: latestAttendance.insideFence,
        autoClosed: latestAttendance.autoClosed,
      },
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoinLateral(latestAttendance, isNull(memberships.leftAt))
    .where(matchAny(memberships.projectId, 'projectIds'))
    .orderBy(memberships.projectId, memberships.joinedAt, memberships.userId);
});

/**
 * Returns the current and former members of `projects`, in joining order. `latestAttendance` is
 * set only on the projects that the user for whom `projects` was loaded leads.
 */
export function listMemberships(
  database: Queryable,
  projects: Project[],
  now: Date,
): Promise<Membership[]> {
  const projectIds = projects.map(({ id }) => id);
  const ledProjectIds = projects.filter(isProjectLeader).map(({ id }) => id);
  const today = getWorkDate(now);
  const yesterday = addDays(today, -1);
  return listMembershipsQuery(database).execute({ projectIds, ledProjectIds, today, yesterday });
}
