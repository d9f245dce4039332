import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Outbox } from './Outbox.ts';

/** Starts an SMTP server on a free loopback port that delivers every mail to `outbox`. */
export async function startSmtpServer(
  outbox: Outbox,
): Promise<{ url: string; close(): Promise<void> }> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          outbox.add({ to: address, subject, text });
        }
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
