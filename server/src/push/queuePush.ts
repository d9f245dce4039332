import { eq, inArray } from 'drizzle-orm';

import { signInTokens } from '../auth/table.ts';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/transaction.ts';
import { pushTokens } from '../pushTokens/table.ts';
import { deliverPushJob, type PushDelivery } from './deliverPushJob.ts';
import type { PushNotification } from './pushNotification.ts';

/** Queues `notification` for each device of the recipients once `transaction` has committed. */
export function queuePush(
  { jobQueue, pushSender }: ServerContext,
  transaction: Transaction,
  recipientIds: string[],
  notification: PushNotification,
): void {
  if (!pushSender || recipientIds.length === 0) return;

  transaction.afterCommit(async (database) => {
    const devices = await database
      .select({ tokenId: pushTokens.tokenId })
      .from(pushTokens)
      .innerJoin(signInTokens, eq(signInTokens.id, pushTokens.tokenId))
      .where(inArray(signInTokens.userId, recipientIds));
    if (devices.length === 0) return;

    await jobQueue.insert(
      deliverPushJob.name,
      devices.map(({ tokenId }) => ({ data: { tokenId, notification } satisfies PushDelivery })),
    );
  });
}
