import { LISTING_TERMS } from '@/test/listingTerms';

import { type CreateUser, createUserWithProject } from '../contractUser';

export function defineCases(createUser: CreateUser) {
  async function createListing(fields = {}) {
    const { client: leader, projectId } = await createUserWithProject(createUser, { type: 'team' });
    const input = { ...LISTING_TERMS, projectId, ...fields };
    const { body: listing } = await leader.put(`/listings/${crypto.randomUUID()}`, input);
    return { leader, listing, worker: await createUser() };
  }

  async function createApplication() {
    const { leader, listing, worker } = await createListing();
    const { body } = await worker.post('/applications', { listingId: listing.id });
    return { leader, listing, worker, applicationUrl: `/applications/${body.id}` };
  }

  test('GET /listings finds a listing by synonym and region', async () => {
    const { listing, worker } = await createListing({ trade: 'scaffolding', region: 'jeju' });

    const { body } = await worker.get('/listings?trade=아시바&region=jeju');

    expect(body).toEqual({ items: [listing], nextCursor: null });
  });

  test('GET /listings/:id returns the defaults and the team', async () => {
    const { leader, listing, worker } = await createListing();

    const { body } = await worker.get(`/listings/${listing.id}`);

    expect(body).toMatchObject({
      description: '',
      open: true,
      leaderName: leader.user.name,
      memberCount: 1,
      companyName: null,
    });
  });

  test('GET /applications returns a sent application with its listing', async () => {
    const { listing, worker } = await createApplication();

    const { body } = await worker.get('/applications?scope=own');

    expect(body.items).toMatchObject([
      { status: 'sent', applicantContact: worker.user.email, listing },
    ]);
  });

  test('PATCH /applications/:id stores the decision', async () => {
    const { leader, applicationUrl } = await createApplication();

    const { body } = await leader.patch(applicationUrl, { status: 'declined' });

    expect(body).toMatchObject({ status: 'declined', applicantContact: null });
  });

  test('DELETE /applications/:id removes the application', async () => {
    const { worker, applicationUrl } = await createApplication();

    await worker.delete(applicationUrl);

    expect((await worker.get('/applications')).body.items).toEqual([]);
  });
}
