import { roleSchema } from '@harupum/domain/membership';
import { sql } from 'drizzle-orm';
import {
  foreignKey,
  type ForeignKeyBuilder,
  index,
  integer,
  type PgColumn,
  pgEnum,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../account/table.ts';
import { isoTimestamp } from '../database/columns.ts';
import { projects } from '../projects/table.ts';

export const roleEnum = pgEnum('membership_role', roleSchema.enum);

/** The owner of a personal project has a row too, and a former member keeps theirs. */
export const memberships = pgTable(
  'memberships',
  {
    // No cascade: deleting a project must fail while it holds anyone's journal.
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: roleEnum().notNull(),
    joinedAt: isoTimestamp().notNull(),
    leftAt: isoTimestamp(),
    /** When the leader last removed this member. Earlier invites do not admit them. */
    removedAt: isoTimestamp(),
    /** The project's default wage at `leftAt`. A former member does not see later changes. */
    lastDefaultWageKrw: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.projectId, table.userId] }),
    index('memberships_user_index').on(table.userId),
    uniqueIndex('memberships_one_leader_index')
      .on(table.projectId)
      .where(sql`${table.role} = 'leader' and ${table.leftAt} is null`),
  ],
);

/** The foreign key of a member's own record, which is deleted with the membership row. */
export function referenceMembership(
  name: string,
  { projectId, userId }: Record<'projectId' | 'userId', PgColumn>,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [projectId, userId],
    foreignColumns: [memberships.projectId, memberships.userId],
  }).onDelete('cascade');
}
