import { SIGN_IN_CODE_LENGTH } from '@harupum/domain/auth';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface OutboxMessage {
  to: string;
  subject?: string;
  text: string;
}

/** Records the mail and SMS messages that the server has sent. */
export class Outbox {
  readonly #lastMessages = new Map<string, OutboxMessage>();
  readonly #log?: (line: string) => void;

  /** `log` receives one line for each sign-in code. */
  constructor(log?: (line: string) => void) {
    this.#log = log;
  }

  add(message: OutboxMessage): void {
    this.#lastMessages.set(message.to, message);
    this.#log?.(`Sign-in code for ${message.to}: ${this.findLastCode(message.to)}`);
  }

  findLastMessage(identifier: string): OutboxMessage | undefined {
    return this.#lastMessages.get(identifier);
  }

  findLastCode(identifier: string): string | undefined {
    return this.findLastMessage(identifier)?.text.match(CODE_PATTERN)?.[0];
  }
}
