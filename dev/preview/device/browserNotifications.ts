import { asyncNoop, noop } from 'es-toolkit';

import type { NotificationService } from '@/services/device/notifications';

/** The preview delivers no notifications. Screens render as on a phone that permits them. */
export const browserNotifications: NotificationService = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  configurePresentation: asyncNoop,
  scheduleReminder: asyncNoop,
  cancelReminder: asyncNoop,
  clearNotifications: asyncNoop,
  getPushToken: async () => null,
  subscribeToTaps: () => noop,
};
