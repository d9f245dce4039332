import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  send(message: MailMessage): Promise<void>;
}

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(message: MailMessage): Promise<void> {
      await transport
        .sendMail({ from, ...message })
        .catch(({ code, responseCode }: { code?: string; responseCode?: number }) => {
          // The original message can quote the recipient's address, which must not be logged.
          throw new Error(`SMTP delivery failed: code ${code}, reply ${responseCode ?? 'none'}`);
        });
    },
  };
}
