import type { PushTokenInput } from '@harupum/domain/pushToken';

export interface PushMessage extends PushTokenInput {
  title: string;
  body: string;
  /** The link that the app opens when the notification is tapped. */
  url: string;
}

export interface PushSender {
  send(message: PushMessage): Promise<void>;
}
