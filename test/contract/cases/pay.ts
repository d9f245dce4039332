import { buildPayment, buildPaySettings } from '@/test/factories/pay';

import { type CreateUser, createUserWithProject } from '../contractUser';

export function defineCases(createUser: CreateUser) {
  async function createPayment() {
    const { client, projectId } = await createUserWithProject(createUser);
    const payment = buildPayment({ projectId, memo: '가불' });
    await client.put(`/payments/${payment.id}`, payment);
    return { client, payment };
  }

  test('PUT /pay-settings/:projectId merges fields into the defaults', async () => {
    const { client, projectId } = await createUserWithProject(createUser);
    await client.put(`/pay-settings/${projectId}`, { wageKrw: 250_000 });

    await client.put(`/pay-settings/${projectId}`, { payCycle: 'daily' });

    expect((await client.get('/pay-settings')).body.items).toEqual([
      buildPaySettings({ projectId, wageKrw: 250_000, payCycle: 'daily' }),
    ]);
  });

  test('PUT /payments/:id keeps omitted fields', async () => {
    const { client, payment } = await createPayment();

    const { body } = await client.put(`/payments/${payment.id}`, { amountKrw: 50_000 });

    expect(body).toEqual({ ...payment, amountKrw: 50_000 });
  });

  test('DELETE /payments/:id is final', async () => {
    const { client, payment } = await createPayment();

    await client.delete(`/payments/${payment.id}`);
    await client.put(`/payments/${payment.id}`, payment);

    expect((await client.get('/sync')).body.payments).toEqual([]);
  });
}
