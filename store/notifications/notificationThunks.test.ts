import { createTestPhone } from '@/test/createTestPhone';

import { sendPushToken, requestNotificationPermissionOnce } from './notificationThunks';

test('sendPushToken sends nothing when remote push is unavailable', async () => {
  const phone = await createTestPhone();

  await phone.dispatch(sendPushToken());

  expect(phone.network.findRequests('PUT', '/account/push-token')).toEqual([]);
});

test('a dismissed permission prompt does not return after a restart', async () => {
  const phone = await createTestPhone();
  const { notifications } = phone.deviceServices;
  Object.assign(notifications, { permission: 'undetermined', promptResult: 'undetermined' });
  await phone.dispatch(requestNotificationPermissionOnce());
  await phone.restart();

  await phone.dispatch(requestNotificationPermissionOnce());

  expect(notifications.promptCount).toBe(1);
});
