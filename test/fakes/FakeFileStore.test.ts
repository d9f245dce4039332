import { once } from 'node:events';
import { createServer } from 'node:http';

import { createFakeDeviceServices } from './createFakeDeviceServices';

const echoServer = createServer((request, response) => request.pipe(response));

beforeAll(() => once(echoServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(echoServer.close(), 'close'));

test('uploadFile sends the fields and then the file as multipart', async () => {
  const { disk, fileStore } = createFakeDeviceServices();
  const file = { userId: 'user-1', name: '1.jpg' };
  await fileStore.importFile(file, disk.createCacheFile(Buffer.from('photo content')));

  const { body } = await fileStore.uploadFile(file, {
    url: `http://127.0.0.1:${echoServer.address().port}`,
    token: 'token-1',
    fields: { caption: '3층' },
    mimeType: 'image/jpeg',
  });

  expect(body).toMatch(/name="caption"\s+3층.+name="file".+image\/jpeg\s+photo content/s);
});
