import type { PushMessage, PushSender } from './PushSender.ts';
import type { SmsMessage, SmsSender } from './SmsSender.ts';

const WEBHOOK_TIMEOUT_MS = 10_000;

/** Posts each message as JSON to the operator's SMS or push gateway. */
export class WebhookSender implements SmsSender, PushSender {
  readonly #webhookUrl: string;

  constructor(webhookUrl: string) {
    this.#webhookUrl = webhookUrl;
  }

  async send(message: SmsMessage | PushMessage): Promise<void> {
    const response = await fetch(this.#webhookUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(message),
      // Following a 301 or 302 would drop the body and report success.
      redirect: 'error',
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`Webhook responded with status ${response.status}`);
  }
}
