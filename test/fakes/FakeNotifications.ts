import type { PushTokenInput } from '@harupum/domain/pushToken';

import type { NotificationService, Reminder } from '@/services/device/notifications';

import { FakePermission } from './FakePermission';

export class FakeNotifications extends FakePermission implements NotificationService {
  readonly remindersById = new Map<string, Reminder>();
  channelName: string | null = null;
  pushToken: PushTokenInput | null = null;
  private readonly tapListeners = new Set<(url: string) => void>();
  private launchUrl: string | null = null;

  /** Before the app has subscribed, this is the tap that launches it. */
  tapNotification(url: string): void {
    if (this.tapListeners.size === 0) this.launchUrl = url;
    this.tapListeners.forEach((listener) => listener(url));
  }

  async configurePresentation(channelName: string): Promise<void> {
    this.channelName = channelName;
  }

  async scheduleReminder(reminder: Reminder): Promise<void> {
    this.remindersById.set(reminder.id, reminder);
  }

  async cancelReminder(id: string): Promise<void> {
    this.remindersById.delete(id);
  }

  async clearNotifications(): Promise<void> {
    this.remindersById.clear();
  }

  async getPushToken(): Promise<PushTokenInput | null> {
    return this.pushToken;
  }

  subscribeToTaps(listener: (url: string) => void): () => void {
    this.tapListeners.add(listener);
    if (this.launchUrl !== null) listener(this.launchUrl);
    this.launchUrl = null;
    return () => void this.tapListeners.delete(listener);
  }
}
