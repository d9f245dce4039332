import type { PushMessage, PushSender } from '@harupum/server/senders/PushSender';

export class FakePushSender implements PushSender {
  readonly messages: PushMessage[] = [];

  async send(message: PushMessage): Promise<void> {
    this.messages.push(message);
  }
}
