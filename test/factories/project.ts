import { type Project, PROJECT_DEFAULTS } from '@harupum/domain/project';

import { TEST_USER_ID } from './user';

export function buildProject(fields: Partial<Project> = {}): Project {
  return {
    ...PROJECT_DEFAULTS,
    id: crypto.randomUUID(),
    ownerId: TEST_USER_ID,
    name: '한빛아파트',
    defaultWageKrw: 180_000,
    startDate: '2026-01-01',
    archivedAt: null,
    companyId: null,
    companyName: null,
    companyVerified: false,
    linkedAt: null,
    role: 'leader',
    joinedAt: '2026-01-01T00:00:00.000Z',
    leftAt: null,
    ...fields,
  };
}
