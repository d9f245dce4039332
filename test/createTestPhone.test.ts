import { selectRecords } from '@/store/sync/syncSelectors';

import { createTestPhone } from './createTestPhone';
import { buildProject } from './factories/project';
import { startFakeApi } from './fakeApi/FakeApi';

test('a phone restarted offline still has the records that it pulled', async () => {
  const project = buildProject();
  const phone = await createTestPhone({ backend: await startFakeApi({ projects: [project] }) });
  phone.setOnline(false);

  await phone.restart();

  expect(selectRecords(phone.getState()).projects).toEqual([project]);
});
