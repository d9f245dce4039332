import { type CreateUser, createUserWithProject } from '../contractUser';

export function defineCases(createUser: CreateUser) {
  test('POST /link-codes returns a code that expires in 7 days', async () => {
    const { client, projectId } = await createUserWithProject(createUser, { type: 'team' });

    const { body } = await client.post('/link-codes', { projectId });

    expect(body).toEqual({
      code: expect.stringMatching(/^[2-9A-HJ-NP-Z]{8}$/),
      expiresAt: '2026-03-15T22:00:00.000Z',
    });
  });

  test.each([
    ['get', 'file'],
    ['put', 'read'],
    ['put', 'acknowledgement'],
  ] as const)('%s /documents/:id/%s returns 404 for a missing document', async (method, path) => {
    const client = await createUser();

    const response = await client[method](`/documents/${crypto.randomUUID()}/${path}`);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
}
