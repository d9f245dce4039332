import type { PushTokenInput } from '@harupum/domain/pushToken';
import { MS_PER_SECOND } from '@harupum/domain/time';
import { withTimeout } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Permission } from './permission';

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** What `subscribeToTaps` reports for this reminder. */
  url: string;
  /** An ISO 8601 timestamp. */
  triggerAt: string;
}

export interface NotificationService extends Permission {
  /**
   * Shows notifications in the foreground, and creates or renames the Android channel.
   * Call it first: Android 13 prompts for permission only once a channel exists.
   */
  configurePresentation: (channelName: string) => Promise<void>;
  /** Replaces the reminder with the same `id`. Does nothing when `triggerAt` has passed. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  /** Also dismisses the reminder when it has been delivered. */
  cancelReminder: (id: string) => Promise<void>;
  /** Cancels every reminder and dismisses every delivered notification. */
  clearNotifications: () => Promise<void>;
  /** Resolves to null when remote push is unavailable, as on Android without Firebase. */
  getPushToken: () => Promise<PushTokenInput | null>;
  /** Reports each tap once, the one that launched the app included. Returns the unsubscriber. */
  subscribeToTaps: (listener: (url: string) => void) => () => void;
}

// Equals defaultChannel in app.json, the channel of remote messages.
const CHANNEL_ID = 'default';
// Without a connection, iOS never answers a token request.
const PUSH_TOKEN_TIMEOUT_MS = 15 * MS_PER_SECOND;

async function readPushToken(): Promise<PushTokenInput> {
  const { type, data } = await Notifications.getDevicePushTokenAsync();
  return { platform: type === 'ios' ? 'ios' : 'android', pushToken: data };
}

export const nativeNotifications: NotificationService = {
  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 reports `denied` before the first prompt.
    return status === 'denied' && canAskAgain ? 'undetermined' : status;
  },

  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,

  async configurePresentation(channelName) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async scheduleReminder({ id, title, body, url, triggerAt }) {
    const date = Date.parse(triggerAt);
    // iOS rejects a trigger in the past.
    if (date <= Date.now()) return;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { url }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  },

  async cancelReminder(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  getPushToken: () => withTimeout(readPushToken, PUSH_TOKEN_TIMEOUT_MS).catch(() => null),

  subscribeToTaps(listener) {
    let lastTapKey: string | undefined;

    function reportTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      // The tap that launched the app can arrive both as the last response and as an event.
      const tapKey = `${notification.request.identifier}:${notification.date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
      const url = notification.request.content.data?.url;
      if (typeof url === 'string') listener(url);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },
};
