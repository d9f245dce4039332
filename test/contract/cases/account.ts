import { userSchema } from '@harupum/domain/account';

import type { CreateUser } from '../contractUser';

export function defineCases(createUser: CreateUser) {
  test('PATCH /account keeps omitted fields', async () => {
    const client = await createUser();

    const { body } = await client.patch('/account', { notificationSettings: { tasks: false } });

    expect(userSchema.parse(body)).toMatchObject({
      name: client.user.name,
      notificationSettings: { tasks: false, documents: true },
    });
  });

  test('a token gets 401 after DELETE /auth/token', async () => {
    const client = await createUser();

    await client.delete('/auth/token');

    expect(await client.get('/account')).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });
}
