import type { Membership } from '@harupum/domain/membership';

import { buildUser } from './user';

export function buildMembership(
  fields: Pick<Membership, 'projectId'> & Partial<Membership>,
): Membership {
  const { id: userId, name, trade, createdAt } = buildUser();
  return {
    userId,
    name,
    trade,
    role: 'leader',
    joinedAt: createdAt,
    leftAt: null,
    latestAttendance: null,
    ...fields,
  };
}
