import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;

/** Generates a bearer token or an API key. */
export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** Returns the form in which a token, a code or an API key is stored. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
