import { z } from 'zod';

import { createIssue } from './validation.ts';

/** Omits 0, O, 1 and I, which are easily confused. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_VALID_DAYS = 7;

const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const LINK_PATTERN = /\/join\/([\w-]+)/i;
const LABELLED_CODE_PATTERN = /:\s*(\w{4}-\w{4})(?![\w-])/;
// White space, invisible formatting marks, and the hyphens and dashes that keyboards substitute.
const SEPARATOR_PATTERN = /[\s\u200B-\u200F\u202A-\u202E\u2060-\u2069\u2010-\u2015\u2212-]/g;

function normalizeInviteCode(text: string): string {
  const typedCode = (LINK_PATTERN.exec(text) ?? LABELLED_CODE_PATTERN.exec(text))?.[1] ?? text;
  return typedCode.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Accepts any letter case, spaces and hyphens, and a message with a link or a labelled code. */
export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .refine((code) => CODE_PATTERN.test(code), createIssue('invalidInviteCode'));

export const inviteParamsSchema = z.object({ code: inviteCodeSchema });
export const joinInputSchema = z.object({ inviteCode: inviteCodeSchema });

/** The server stores only a hash of `code`, so it returns `code` and `url` once, on creation. */
export const inviteSchema = z.object({
  code: z.string(),
  url: z.string(),
  projectId: z.string(),
  createdBy: z.string(),
  expiresAt: z.string(),
  usedCount: z.number(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteSummarySchema = inviteSchema.omit({ code: true, url: true });
export type InviteSummary = z.infer<typeof inviteSummarySchema>;

/** What the holder of a code sees before joining. */
export const invitePreviewSchema = z.object({
  projectId: z.string(),
  projectName: z.string(),
  leaderName: z.string(),
  memberCount: z.number(),
  /** Null unless the project is linked to a verified company. */
  companyName: z.string().nullable(),
  expiresAt: z.string(),
  isMember: z.boolean(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

/** Splits `code` into two groups, as in `ABCD-2345`. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}
