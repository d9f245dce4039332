export interface PushMessage {
  platform: 'ios' | 'android';
  pushToken: string;
  title: string;
  body: string;
  /** The link that the app opens when the notification is tapped. */
  url: string;
}

export interface PushSender {
  send(message: PushMessage): Promise<void>;
}
