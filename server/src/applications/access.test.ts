import assert from 'node:assert/strict';
import { test } from 'node:test';

import { zip } from 'es-toolkit';

import { createTestCompany } from '../../../test/server/fixtures.ts';
import { createTeamWithApplicant } from '../../../test/server/listings.ts';

const CALLERS = [
  'leader',
  'member',
  'formerMember',
  'applicant',
  'outsider',
  'company',
  'signedOut',
];

/** `expectedStatuses` is in the order of `CALLERS`. */
const ROUTES = [
  {
    name: 'GET /listings',
    expectedStatuses: [200, 200, 200, 200, 200, 401, 401],
    sendRequest: (client) => client.get('/listings'),
  },
  {
    name: 'GET /listings?projectId',
    expectedStatuses: [200, 200, 403, 404, 404, 401, 401],
    sendRequest: (client, { project }) => client.get(`/listings?projectId=${project.id}`),
  },
  {
    name: 'GET of an open listing',
    expectedStatuses: [200, 200, 200, 200, 200, 401, 401],
    sendRequest: (client, { listingUrl }) => client.get(listingUrl),
  },
  {
    name: 'GET of a closed listing',
    expectedStatuses: [200, 200, 404, 200, 404, 401, 401],
    sendRequest: async (client, { leader, listingUrl }) => {
      await leader.put(listingUrl, { open: false });
      return client.get(listingUrl);
    },
  },
  {
    name: 'PUT /listings/:id',
    expectedStatuses: [200, 403, 403, 404, 404, 401, 401],
    sendRequest: (client, { listingUrl }) => client.put(listingUrl, { open: false }),
  },
  {
    name: 'GET /applications?projectId',
    expectedStatuses: [200, 403, 403, 404, 404, 401, 401],
    sendRequest: (client, { project }) => client.get(`/applications?projectId=${project.id}`),
  },
  {
    name: 'POST /applications',
    expectedStatuses: [422, 422, 200, 200, 200, 401, 401],
    sendRequest: (client, { listing }) => client.post('/applications', { listingId: listing.id }),
  },
  {
    name: 'PATCH /applications/:id',
    expectedStatuses: [200, 403, 403, 404, 404, 401, 401],
    sendRequest: (client, { applicationUrl }) =>
      client.patch(applicationUrl, { status: 'accepted' }),
  },
  {
    name: 'DELETE /applications/:id',
    expectedStatuses: [403, 403, 403, 204, 404, 401, 401],
    sendRequest: (client, { applicationUrl }) => client.delete(applicationUrl),
  },
];

for (const { name, expectedStatuses, sendRequest } of ROUTES) {
  for (const [caller, expectedStatus] of zip(CALLERS, expectedStatuses)) {
    test(`${name} returns ${expectedStatus} for ${caller}`, async () => {
      const team = await createTeamWithApplicant();
      const clients = { ...team, company: await createTestCompany({ project: team.project }) };

      const response = await sendRequest(clients[caller], team);

      assert.equal(response.statusCode, expectedStatus);
    });
  }
}
