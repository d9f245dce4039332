import { z } from 'zod';

import { inviteCodeSchema } from './invite.ts';
import { MS_PER_DAY } from './time.ts';

export const LINK_CODE_TTL_MS = 7 * MS_PER_DAY;

/** The server stores only a hash of `code`, so it returns `code` once, on creation. */
export const linkCodeSchema = z.object({ code: z.string(), expiresAt: z.string() });
export type LinkCode = z.infer<typeof linkCodeSchema>;

/** A link code has the format of an invite code. */
export const linkRedemptionSchema = z.object({ linkCode: inviteCodeSchema });
