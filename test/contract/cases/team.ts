import { type CreateUser, createUserWithProject } from '../contractUser';

const NOW = '2026-03-08T22:00:00.000Z';
const EXPIRES_AT = '2026-03-15T22:00:00.000Z';

export function defineCases(createUser: CreateUser) {
  async function createInvite() {
    const { client: leader, projectId } = await createUserWithProject(createUser, { type: 'team' });
    const { body } = await leader.post('/invites', { projectId });
    return { leader, projectId, code: body.code, invitesUrl: `/invites?projectId=${projectId}` };
  }

  test('GET /invites lists an invite without its code', async () => {
    const { leader, projectId, invitesUrl } = await createInvite();

    const { body } = await leader.get(invitesUrl);

    expect(body.items).toEqual([
      { projectId, createdBy: leader.user.id, expiresAt: EXPIRES_AT, usedCount: 0 },
    ]);
  });

  test('GET /invites/:code returns the preview to another user', async () => {
    const { leader, projectId, code } = await createInvite();
    const worker = await createUser();

    const { body } = await worker.get(`/invites/${code}`);

    expect(body).toEqual({
      projectId,
      projectName: '한빛아파트',
      leaderName: leader.user.name,
      memberCount: 1,
      companyName: null,
      expiresAt: EXPIRES_AT,
      isMember: false,
    });
  });

  test.each([
    ['/invites/:code', ({ code }) => `/invites/${code}`],
    ['/invites', ({ invitesUrl }) => invitesUrl],
  ])('DELETE %s makes the invite unknown', async (_path, getUrl) => {
    const invite = await createInvite();

    await invite.leader.delete(getUrl(invite));

    const response = await invite.leader.get(`/invites/${invite.code}`);
    expect(response).toMatchObject({ status: 404, body: { code: 'invite_not_found' } });
  });

  test("POST /memberships adds the invite's project to the caller's projects", async () => {
    const { projectId, code } = await createInvite();
    const worker = await createUser();

    await worker.post('/memberships', { inviteCode: code });

    const { body } = await worker.get('/projects');
    expect(body.items).toMatchObject([{ id: projectId, role: 'member', leftAt: null }]);
  });

  test("DELETE /memberships/:projectId/:userId sets leftAt on the caller's project", async () => {
    const { projectId, code } = await createInvite();
    const worker = await createUser();
    await worker.post('/memberships', { inviteCode: code });

    await worker.delete(`/memberships/${projectId}/${worker.user.id}`);

    const { body } = await worker.get('/projects');
    expect(body.items).toMatchObject([{ id: projectId, leftAt: NOW }]);
  });
}
