import { hash, randomBytes, randomInt } from 'node:crypto';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@harupum/domain/invite';

const TOKEN_BYTES = 32;

/** Generates a bearer token or an API key. */
export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** Generates a code that a person types: an invite code or a company link code. */
export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/** Returns the form in which a token, a code or an API key is stored. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
