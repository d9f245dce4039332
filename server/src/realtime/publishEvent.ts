import { type RealtimeEvent, realtimeEventSchema } from '@harupum/domain/realtime';
import { memoize } from 'es-toolkit';
import { z } from 'zod';

import type { Database } from '../database/database.ts';
import type { Transaction } from '../database/transaction.ts';
import { NotifyBatcher } from './NotifyBatcher.ts';

export const REALTIME_CHANNEL = 'harupum_realtime';

/** The current members of a project, or the devices of one user. */
const audienceSchema = z.union([
  z.object({ projectId: z.string() }),
  z.object({ userId: z.string() }),
]);
export type Audience = z.infer<typeof audienceSchema>;

/** The JSON payload of a NOTIFY on `REALTIME_CHANNEL`. */
export const channelMessageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('event'), audience: audienceSchema, event: realtimeEventSchema }),
  z.object({ kind: z.literal('signOut'), userId: z.string(), tokenId: z.string() }),
]);
export type ChannelMessage = z.infer<typeof channelMessageSchema>;

const getBatcher = memoize(
  (database: Database) => new NotifyBatcher(database.$client, REALTIME_CHANNEL),
);

// NOTIFY inside the transaction would hold a cluster-wide lock while the commit is flushed.
function notifyAfterCommit(transaction: Transaction, message: ChannelMessage): void {
  transaction.afterCommit((database) => getBatcher(database).sendPayload(JSON.stringify(message)));
}

/** Sends `event` to every server process once `transaction` has committed. */
export function publishEvent(
  transaction: Transaction,
  audience: Audience,
  event: RealtimeEvent,
): void {
  notifyAfterCommit(transaction, { kind: 'event', audience, event });
}

export function publishProjectUpdate(
  transaction: Transaction,
  projectId: string,
  audience: Audience = { projectId },
): void {
  publishEvent(transaction, audience, { type: 'project.updated', projectId, id: projectId });
}

/** Tells every server process to close the sockets that authenticated with `tokenId`. */
export function publishSignOut(transaction: Transaction, userId: string, tokenId: string): void {
  notifyAfterCommit(transaction, { kind: 'signOut', userId, tokenId });
}
