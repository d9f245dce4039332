import type { SmsMessage, SmsSender } from '@harupum/server/senders/SmsSender';

import type { Outbox } from './Outbox.ts';

export class FakeSmsSender implements SmsSender {
  readonly #outbox: Outbox;

  constructor(outbox: Outbox) {
    this.#outbox = outbox;
  }

  async send(message: SmsMessage): Promise<void> {
    this.#outbox.add(message);
  }
}
