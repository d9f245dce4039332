export interface SmsMessage {
  /** An E.164 phone number. */
  to: string;
  text: string;
}

export interface SmsSender {
  send(message: SmsMessage): Promise<void>;
}
