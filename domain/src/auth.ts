import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

import { userSchema } from './account.ts';
import { numericTextSchema } from './input.ts';
import { MS_PER_MINUTE } from './time.ts';
import { createIssue } from './validation.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 10 * MS_PER_MINUTE;
const MAX_IDENTIFIER_LENGTH = 254;
// libphonenumber accepts a 010 number of 10 digits, although every such number has 11.
const SHORT_010_NUMBER_PATTERN = /^\+8210\d{7}$/;

const signInMethodSchema = z.enum(['email', 'phone']);
export type SignInMethod = z.infer<typeof signInMethodSchema>;

export function getSignInMethod(identifier: string): SignInMethod {
  return identifier.includes('@') ? 'email' : 'phone';
}

const emailSchema = z.email().toLowerCase();

function normalizeIdentifier(text: string): string | undefined {
  if (getSignInMethod(text) === 'email') return emailSchema.safeParse(text).data;
  const phoneNumber = parsePhoneNumberFromString(text, 'KR');
  if (!phoneNumber?.isValid() || SHORT_010_NUMBER_PATTERN.test(phoneNumber.number)) {
    return undefined;
  }
  return phoneNumber.number;
}

/** Normalizes to a lower-case e-mail address or an E.164 mobile number. */
export const identifierSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .min(1)
  .max(MAX_IDENTIFIER_LENGTH)
  .transform((text, context) => {
    const identifier = normalizeIdentifier(text);
    if (identifier === undefined) {
      context.addIssue(createIssue('invalidIdentifier'));
      return z.NEVER;
    }
    return identifier;
  });

export const signInCodeSchema = numericTextSchema
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .refine(
    (code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code),
    createIssue('invalidSignInCode'),
  );

export const signInMethodsSchema = z.object({ methods: z.array(signInMethodSchema) });
export const codeRequestSchema = z.object({ identifier: identifierSchema });
export const codeVerificationSchema = codeRequestSchema.extend({ code: signInCodeSchema });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
