import { DEFAULT_NOTIFICATION_SETTINGS, type User } from '@harupum/domain/account';

import { DEFAULT_LOGIN } from '@/test/testBackend';

/** The id of the fake API's default user, who owns every factory's records by default. */
export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: TEST_USER_ID,
    name: DEFAULT_LOGIN.name,
    trade: DEFAULT_LOGIN.trade,
    phone: null,
    email: DEFAULT_LOGIN.identifier,
    language: 'ko',
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}
