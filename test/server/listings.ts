// Creates listings and applications in route tests.
import { randomUUID } from 'node:crypto';

import type { Application } from '@harupum/domain/application';
import type { Listing, ListingInput } from '@harupum/domain/listing';

import { requireSuccess } from '../../dev/api/ApiClient.ts';
import { LISTING_TERMS } from '../listingTerms.ts';
import { createTestTeam, createTestUser, type TestTeam } from './fixtures.ts';

export function putNewListing(
  { leader, project }: Pick<TestTeam, 'leader' | 'project'>,
  fields: ListingInput = {},
) {
  return leader.put(`/listings/${randomUUID()}`, {
    ...LISTING_TERMS,
    projectId: project.id,
    ...fields,
  });
}

export async function createRecruitingTeam(fields: ListingInput = {}) {
  const team = await createTestTeam({ siteAddress: '하남시 교산동', siteLat: 37.5, siteLng: 127 });
  const listing = await requireSuccess<Listing>(putNewListing(team, fields));
  return { ...team, listing, listingUrl: `/listings/${listing.id}` };
}

export async function createTeamWithApplicant() {
  const team = await createRecruitingTeam();
  const applicant = await createTestUser({ name: '서민호', trade: '비계' });
  const application = await requireSuccess<Application>(
    applicant.post('/applications', { listingId: team.listing.id }),
  );
  return { ...team, applicant, application, applicationUrl: `/applications/${application.id}` };
}
