import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import appConfig from '@/app.json';

import { nativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const Notifications = jest.mocked(ExpoNotifications);
const reminder = {
  id: 'clock-out',
  title: 'Title',
  body: 'Body',
  url: '/',
  triggerAt: '2026-03-09T09:00:00Z',
};

function createResponse(data) {
  return { notification: { date: 1, request: { identifier: 'id-1', content: { data } } } };
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

function collectTappedUrls() {
  const urls = [];
  nativeNotifications.subscribeToTaps((url) => urls.push(url));
  return urls;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date('2026-03-09T00:00:00Z') });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each([
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
])('getPermission converts %j to %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await nativeNotifications.getPermission()).toBe(expected);
});

test("configurePresentation creates app.json's default channel on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const [, options] = appConfig.expo.plugins.find(([name]) => name === 'expo-notifications');

  await nativeNotifications.configurePresentation('알림');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    options.defaultChannel,
    expect.objectContaining({ name: '알림' }),
  );
});

test('configurePresentation shows notifications in the foreground', async () => {
  await nativeNotifications.configurePresentation('알림');

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('scheduleReminder schedules a notification under the id of the reminder', async () => {
  await nativeNotifications.scheduleReminder(reminder);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'clock-out',
    content: { title: 'Title', body: 'Body', data: { url: '/' } },
    trigger: { type: 'date', date: Date.parse('2026-03-09T09:00:00Z') },
  });
});

test('scheduleReminder ignores a past triggerAt', async () => {
  await nativeNotifications.scheduleReminder({ ...reminder, triggerAt: '2026-03-08T00:00:00Z' });

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('cancelReminder removes the reminder, scheduled or delivered', async () => {
  await nativeNotifications.cancelReminder('clock-out');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('clock-out');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('clock-out');
});

test('clearNotifications removes scheduled and delivered notifications', async () => {
  await nativeNotifications.clearNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

describe('getPushToken', () => {
  test('returns the device token', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc' });

    expect(await nativeNotifications.getPushToken()).toEqual({ platform: 'ios', pushToken: 'abc' });
  });

  test('returns null without Firebase', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No FirebaseApp'));

    expect(await nativeNotifications.getPushToken()).toBeNull();
  });

  test('returns null when the request never settles', async () => {
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));

    const pushToken = nativeNotifications.getPushToken();
    await jest.runAllTimersAsync();

    expect(await pushToken).toBeNull();
  });
});

describe('subscribeToTaps', () => {
  const response = createResponse({ url: '/tasks' });

  test('reports the url of a tapped notification', () => {
    const urls = collectTappedUrls();

    emitResponse(response);

    expect(urls).toEqual(['/tasks']);
  });

  test('ignores a notification without data', () => {
    const urls = collectTappedUrls();

    emitResponse(createResponse(null));

    expect(urls).toEqual([]);
  });

  test('reports the launch tap to the first subscriber only', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );

    expect([collectTappedUrls(), collectTappedUrls()]).toEqual([['/tasks'], []]);
  });

  test('reports the launch tap once when it also arrives as an event', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    const urls = collectTappedUrls();

    emitResponse(response);

    expect(urls).toEqual(['/tasks']);
  });
});
