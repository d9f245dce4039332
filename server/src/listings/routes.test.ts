import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { MS_PER_MINUTE } from '@harupum/domain/time';
import { range } from 'es-toolkit';

import { requireSuccess } from '../../../dev/api/ApiClient.ts';
import { LISTING_TERMS } from '../../../test/listingTerms.ts';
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
  database,
  NOW,
  timeSource,
} from '../../../test/server/fixtures.ts';
import { listItems } from '../../../test/server/journal.ts';
import { createRecruitingTeam, putNewListing } from '../../../test/server/listings.ts';
import { LISTING_PAGE_SIZE } from './queries.ts';
import { listings } from './table.ts';

// A search covers every team, including those of earlier tests.
beforeEach(async () => {
  await database.delete(listings);
});

async function publishListing(fields) {
  const { user, project } = await createTestWorker({ type: 'team' });
  return requireSuccess(putNewListing({ leader: user, project }, fields));
}

async function searchListings(query = {}) {
  const worker = await createTestUser();
  return requireSuccess(worker.get(`/listings?${new URLSearchParams(query)}`));
}

test('a listing has the leader, team size and company, and no contact, member or site', async () => {
  const { leader, outsider, project, listing, listingUrl } = await createRecruitingTeam();
  await createTestCompany({ project });

  const response = await outsider.get(listingUrl);

  assert.deepEqual(response.json(), {
    ...LISTING_TERMS,
    id: listing.id,
    projectId: project.id,
    leaderId: leader.id,
    description: '',
    open: true,
    publishedAt: NOW,
    leaderName: '박정식',
    memberCount: 2,
    companyName: '한빛건설',
  });
});

test('a listing does not name an unverified company', async () => {
  const { outsider, project, listingUrl } = await createRecruitingTeam();
  await createTestCompany({ project, verified: false });

  assert.equal((await outsider.get(listingUrl)).json().companyName, null);
});

const SEARCH_CASES = [
  [{ trade: '', region: '', cursor: '' }, ['scaffolding', 'carpentry', 'formwork']],
  [{ trade: '목수' }, ['carpentry', 'formwork']],
  [{ trade: '아시바' }, ['scaffolding']],
  [{ region: 'seoul' }, ['scaffolding', 'formwork']],
  [{ trade: '목수', region: 'busan' }, ['carpentry']],
  [{ trade: '요리사' }, []],
];

for (const [query, expectedTrades] of SEARCH_CASES) {
  test(`a search for ${JSON.stringify(query)} returns [${expectedTrades}]`, async () => {
    for (const fields of [
      { trade: 'formwork' },
      { trade: 'carpentry', region: 'busan' },
      { trade: 'scaffolding' },
    ]) {
      timeSource.advance(MS_PER_MINUTE);
      await publishListing(fields);
    }

    const { items } = await searchListings(query);

    assert.deepEqual(
      items.map(({ trade }) => trade),
      expectedTrades,
    );
  });
}

test('a search omits a closed listing', async () => {
  await publishListing({ open: false });

  assert.deepEqual((await searchListings()).items, []);
});

test("a search omits an archived project's listing", async () => {
  const { leader, project } = await createRecruitingTeam();

  await leader.put(`/projects/${project.id}`, { status: 'archived' });

  assert.deepEqual((await searchListings()).items, []);
});

test('paging returns each listing of one instant once while listings are added', async () => {
  const published = await Promise.all(range(LISTING_PAGE_SIZE + 2).map(() => publishListing()));
  const firstPage = await searchListings();
  timeSource.advance(MS_PER_MINUTE);
  await publishListing();

  const secondPage = await searchListings({ cursor: firstPage.nextCursor });

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  assert.deepEqual(ids.sort(), published.map(({ id }) => id).sort());
  assert.equal(secondPage.nextCursor, null);
});

for (const query of ['region=tokyo', 'cursor=abc']) {
  test(`GET /listings?${query} returns 422`, async () => {
    const worker = await createTestUser();

    assertError(await worker.get(`/listings?${query}`), 422, 'validation_failed');
  });
}

test("GET /listings?projectId returns the project's closed listing", async () => {
  const { leader, project, listing } = await createRecruitingTeam({ open: false });

  assert.deepEqual(await listItems(leader, `/listings?projectId=${project.id}`), [listing]);
});

const INVALID_FIELDS = [
  ['payMinKrw', 250_001],
  ['payMinKrw', -1],
  ['payMaxKrw', 10_000_001],
  ['workDays', []],
  ['trade', '목수'],
  ['region', 'tokyo'],
  ['region', undefined],
  ['projectId', undefined],
];

for (const [fieldName, value] of INVALID_FIELDS) {
  test(`PUT /listings/:id refuses ${fieldName} ${JSON.stringify(value)}`, async () => {
    const response = await putNewListing(await createTestTeam(), { [fieldName]: value });

    assertFieldError(response, fieldName);
  });
}

test('PUT /listings/:id refuses a payMaxKrw below the stored payMinKrw', async () => {
  const { leader, listingUrl } = await createRecruitingTeam();

  assertFieldError(await leader.put(listingUrl, { payMaxKrw: 199_999 }), 'payMinKrw');
});

test('PUT /listings/:id keeps omitted fields and publishedAt', async () => {
  const { leader, listing, listingUrl } = await createRecruitingTeam({ open: false });
  timeSource.advance(MS_PER_MINUTE);

  const response = await leader.put(listingUrl, { description: '숙식 제공' });

  assert.deepEqual(response.json(), { ...listing, description: '숙식 제공' });
});

for (const [wasOpen, expectedIndex] of [
  [false, 0],
  [true, 1],
]) {
  test(`opening the older of two listings, with open ${wasOpen}, gives it index ${expectedIndex}`, async () => {
    const { leader, listing, listingUrl } = await createRecruitingTeam({ open: wasOpen });
    timeSource.advance(MS_PER_MINUTE);
    await publishListing();
    timeSource.advance(MS_PER_MINUTE);

    await leader.put(listingUrl, { open: true });

    assert.equal((await searchListings()).items[expectedIndex].id, listing.id);
  });
}

test('PUT /listings/:id sorts workDays and removes duplicates', async () => {
  assert.deepEqual((await publishListing({ workDays: [6, 0, 6, 2] })).workDays, [0, 2, 6]);
});

test('only one of several concurrent listings of a project is created', async () => {
  const team = await createTestTeam();

  assert.deepEqual(await countConcurrentStatuses(4, () => putNewListing(team)), { 200: 1, 422: 3 });
});

test('PUT /listings/:id refuses a personal project', async () => {
  const { user, project } = await createTestWorker();

  assertError(await putNewListing({ leader: user, project }), 422, 'team_project_required');
});

test("PUT /listings/:id does not move another team's listing to the caller's project", async () => {
  const { listing, listingUrl } = await createRecruitingTeam();
  const { leader, project } = await createTestTeam();

  const response = await leader.put(listingUrl, { ...LISTING_TERMS, projectId: project.id });

  assertError(response, 404, 'not_found');
  assert.deepEqual((await searchListings()).items, [listing]);
});
