import { and, eq, isNull, sql } from 'drizzle-orm';

import { signInTokens } from '../auth/table.ts';
import type { Queryable } from '../database/database.ts';
import { matchAny, prepareQuery } from '../database/prepareQuery.ts';
import { memberships } from '../memberships/table.ts';
import type { Audience } from './publishEvent.ts';

/** One signed-in device. */
export interface Device {
  userId: string;
  tokenId: string;
}

const deviceColumns = { userId: signInTokens.userId, tokenId: signInTokens.id };

const listUserDevicesQuery = prepareQuery('list_user_devices', (database) =>
  database.select(deviceColumns).from(signInTokens).where(matchAny(signInTokens.userId, 'userIds')),
);

const listMemberDevicesQuery = prepareQuery('list_member_devices', (database) =>
  database
    .select(deviceColumns)
    .from(memberships)
    .innerJoin(signInTokens, eq(signInTokens.userId, memberships.userId))
    .where(
      and(eq(memberships.projectId, sql.placeholder('projectId')), isNull(memberships.leftAt)),
    ),
);

export function listUserDevices(database: Queryable, userIds: string[]): Promise<Device[]> {
  return listUserDevicesQuery(database).execute({ userIds });
}

export function listAudienceDevices(database: Queryable, audience: Audience): Promise<Device[]> {
  return 'userId' in audience
    ? listUserDevices(database, [audience.userId])
    : listMemberDevicesQuery(database).execute(audience);
}
