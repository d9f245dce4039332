import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { FakeApi } from '@/test/fakeApi/FakeApi';
import { RealServer } from '@/test/RealServer';
import { createApiUser, type TestBackend } from '@/test/testBackend';

const CASES_DIRECTORY = join(__dirname, 'cases');

// The same cases run against both backends, so that the fake cannot drift from the server.
describe.each([
  ['fake API', FakeApi.start],
  ['real server', RealServer.startWithFakeTime],
])('%s', (_name, startBackend) => {
  let backend: TestBackend;

  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());

  for (const fileName of readdirSync(CASES_DIRECTORY)) {
    const { defineCases } = jest.requireActual(join(CASES_DIRECTORY, fileName));
    defineCases(() => createApiUser(backend, { identifier: `${crypto.randomUUID()}@example.com` }));
  }
});
