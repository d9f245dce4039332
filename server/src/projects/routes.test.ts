import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MS_PER_DAY } from '@harupum/domain/time';

import {
  assertError,
  assertFieldError,
  countConcurrentStatuses,
} from '../../../test/server/assertions.ts';
import {
  createTestCompany,
  createTestTeam,
  createTestUser,
  createTestWorker,
  NOW,
  timeSource,
  TODAY,
} from '../../../test/server/fixtures.ts';
import { listItems } from '../../../test/server/journal.ts';

const REQUIRED_FIELDS = { name: '한빛아파트', defaultWageKrw: 180_000, startDate: '2026-01-01' };

test('PUT /projects/:id creates a personal project with the defaults and the caller as leader', async () => {
  const user = await createTestUser();

  const response = await user.put(`/projects/${randomUUID()}`, REQUIRED_FIELDS);

  assert.partialDeepStrictEqual(response.json(), {
    ...REQUIRED_FIELDS,
    type: 'personal',
    geofenceM: 300,
    status: 'active',
    companyId: null,
    ownerId: user.id,
    role: 'leader',
  });
});

test('PUT /projects/:id keeps omitted fields and clears null ones', async () => {
  const { user, project } = await createTestWorker({ geofenceM: 500, endDate: '2026-12-31' });

  const response = await user.put(`/projects/${project.id}`, { endDate: null });

  assert.deepEqual(response.json(), { ...project, endDate: null });
});

test('PUT /projects/:id ignores companyId', async () => {
  const { user, project } = await createTestWorker();
  const company = await createTestCompany();

  const response = await user.put(`/projects/${project.id}`, { companyId: company.id });

  assert.equal(response.json().companyId, null);
});

test('PUT /projects/:id accepts concurrent repeats of a creation', async () => {
  const user = await createTestUser();
  const url = `/projects/${randomUUID()}`;

  assert.deepEqual(await countConcurrentStatuses(8, () => user.put(url, REQUIRED_FIELDS)), {
    200: 8,
  });
});

test('PUT /projects/:id gives an id to one of several users who send it at once', async () => {
  const users = await Promise.all(Array.from({ length: 5 }, () => createTestUser()));
  const url = `/projects/${randomUUID()}`;

  const statuses = await countConcurrentStatuses(5, (index) =>
    users[index].put(url, REQUIRED_FIELDS),
  );

  assert.deepEqual(statuses, { 200: 1, 404: 4 });
});

for (const [description, fieldName, value] of [
  ['a missing name', 'name', undefined],
  ['an address of 201 characters', 'siteAddress', '가'.repeat(201)],
  ['a wage of 10,000,001', 'defaultWageKrw', 10_000_001],
  ['a radius of 99 m', 'geofenceM', 99],
  ['February 30', 'startDate', '2026-02-30'],
  ['an end before the start', 'endDate', '2025-12-31'],
  ['a latitude without a longitude', 'siteLat', 37.5],
] as const) {
  test(`PUT /projects/:id returns 422 for ${description}`, async () => {
    const user = await createTestUser();

    const response = await user.put(`/projects/${randomUUID()}`, {
      ...REQUIRED_FIELDS,
      [fieldName]: value,
    });

    assertFieldError(response, fieldName);
  });
}

test('PUT /projects/:id converts a personal project to a team project', async () => {
  const { user, project } = await createTestWorker();

  const response = await user.put(`/projects/${project.id}`, { type: 'team' });

  assert.equal(response.json().type, 'team');
});

test('PUT /projects/:id returns 422 for converting a team project to a personal one', async () => {
  const { user, project } = await createTestWorker({ type: 'team' });

  const response = await user.put(`/projects/${project.id}`, { type: 'personal' });

  assertError(response, 422, 'project_type_irreversible');
});

test('PUT /projects/:id keeps archivedAt when the archiving request is repeated', async () => {
  const { user, project } = await createTestWorker();
  await user.put(`/projects/${project.id}`, { status: 'archived' });
  timeSource.advance(MS_PER_DAY);

  const response = await user.put(`/projects/${project.id}`, { status: 'archived' });

  assert.equal(response.json().archivedAt, NOW);
});

test('PUT /projects/:id returns 422 for an edit of an archived project', async () => {
  const { user, project } = await createTestWorker({ status: 'archived' });

  assertError(
    await user.put(`/projects/${project.id}`, { name: '새 이름' }),
    422,
    'project_archived',
  );
});

test('PUT /projects/:id restores an archived project', async () => {
  const { user, project } = await createTestWorker({ status: 'archived' });

  const response = await user.put(`/projects/${project.id}`, { status: 'active' });

  assert.deepEqual(response.json(), { ...project, status: 'active', archivedAt: null });
});

for (const method of ['put', 'delete'] as const) {
  for (const [role, statusCode, code] of [
    ['member', 403, 'leader_required'],
    ['formerMember', 403, 'membership_ended'],
    ['outsider', 404, 'not_found'],
  ] as const) {
    test(`${method.toUpperCase()} /projects/:id returns ${statusCode} for ${role}`, async () => {
      const team = await createTestTeam();

      assertError(await team[role][method](`/projects/${team.project.id}`, {}), statusCode, code);
    });
  }
}

for (const [role, expectedProjects] of [
  ['leader', [{ role: 'leader', leftAt: null }]],
  ['member', [{ role: 'member', leftAt: null }]],
  [
    'formerMember',
    [{ role: 'member', leftAt: NOW, ownerId: null, startDate: TODAY, endDate: TODAY }],
  ],
  ['outsider', []],
] as const) {
  test(`GET /projects reflects the membership of ${role}`, async () => {
    const team = await createTestTeam();

    const projects = await listItems(team[role], '/projects');

    assert.deepEqual(
      projects,
      expectedProjects.map((membership) => ({ ...team.project, ...membership })),
    );
  });
}

test("GET /projects includes the linked company's name and verification", async () => {
  const { member, project } = await createTestTeam();
  await createTestCompany({ project });

  const projects = await listItems(member, '/projects');

  assert.partialDeepStrictEqual(projects, [{ companyName: '한빛건설', companyVerified: true }]);
});
