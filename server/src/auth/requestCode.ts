import { randomInt } from 'node:crypto';

import type { Language } from '@harupum/domain/account';
import { getSignInMethod, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MS } from '@harupum/domain/auth';
import { DomainError } from '@harupum/domain/errors';
import {
  MAX_CODES_PER_IDENTIFIER_PER_HOUR,
  MAX_CODES_PER_IP_ADDRESS_PER_HOUR,
} from '@harupum/domain/limits';
import { addMilliseconds } from '@harupum/domain/time';

import type { ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { consumeAttempt, type RateLimit, releaseAttempt } from '../rateLimits/rateLimits.ts';
import { type CodeMessages, formatCodeMessages } from './codeMessages.ts';
import { replaceCode } from './queries.ts';

const IP_ADDRESS_LIMIT: RateLimit = {
  name: 'sign-in codes per IP address',
  maxPerHour: MAX_CODES_PER_IP_ADDRESS_PER_HOUR,
  errorCode: 'code_request_limit_reached',
};

const IDENTIFIER_LIMIT: RateLimit = {
  name: 'sign-in codes per identifier',
  maxPerHour: MAX_CODES_PER_IDENTIFIER_PER_HOUR,
  errorCode: 'code_request_limit_reached',
};

interface CodeRequest {
  identifier: string;
  ipAddress: string;
  language: Language;
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function selectSender(
  { mailSender, smsSender }: ServerContext,
  to: string,
): (messages: CodeMessages) => Promise<void> {
  if (getSignInMethod(to) === 'email') {
    return ({ mailSubject, mailText }) =>
      mailSender.send({ to, subject: mailSubject, text: mailText });
  }
  if (smsSender) return ({ smsText }) => smsSender.send({ to, text: smsText });
  throw new DomainError(
    'phone_sign_in_unavailable',
    'This server sends no SMS; identifier must be an e-mail address',
  );
}

/**
 * Sends a new sign-in code. A failed delivery keeps the previous code valid and does not count
 * towards the identifier's limit, so retrying during an outage does not lock the user out.
 */
export async function requestCode(
  context: ServerContext,
  { identifier, ipAddress, language }: CodeRequest,
): Promise<void> {
  const { database, logger, timeSource } = context;
  const sendCode = selectSender(context, identifier);
  const now = timeSource.now();
  const attemptId = await runTransaction(context, async (transaction) => {
    await consumeAttempt(transaction, IP_ADDRESS_LIMIT, ipAddress, now);
    return consumeAttempt(transaction, IDENTIFIER_LIMIT, identifier, now);
  });

  const code = generateCode();
  try {
    await sendCode(formatCodeMessages(code, language));
  } catch (error) {
    logger.error({ err: error }, 'Sign-in code delivery failed');
    await releaseAttempt(database, attemptId);
    throw new DomainError('code_delivery_failed', 'The sign-in code could not be delivered');
  }
  await replaceCode(database, { identifier, code }, addMilliseconds(now, SIGN_IN_CODE_TTL_MS));
}
