import { and, eq, isNull } from 'drizzle-orm';

import { users } from '../account/table.ts';
import { signInTokens } from '../auth/table.ts';
import type { ServerContext } from '../context.ts';
import type { Job } from '../jobs/Job.ts';
import { memberships } from '../memberships/table.ts';
import { pushTokens } from '../pushTokens/table.ts';
import { getPushContent, type PushNotification } from './pushNotification.ts';

const SECONDS_PER_HOUR = 3600;

/** One notification for one signed-in device, so a retry repeats no other device's message. */
export interface PushDelivery {
  tokenId: string;
  notification: PushNotification;
}

/** Reads the recipient at each attempt: they may have signed out or left the team since. */
async function deliverPush(
  { database, pushSender }: ServerContext,
  { tokenId, notification }: PushDelivery,
): Promise<void> {
  const [recipient] = await database
    .select({
      platform: pushTokens.platform,
      pushToken: pushTokens.pushToken,
      language: users.language,
      notificationSettings: users.notificationSettings,
      currentRole: memberships.role,
    })
    .from(pushTokens)
    .innerJoin(signInTokens, eq(signInTokens.id, pushTokens.tokenId))
    .innerJoin(users, eq(users.id, signInTokens.userId))
    .leftJoin(
      memberships,
      and(
        eq(memberships.projectId, notification.projectId),
        eq(memberships.userId, users.id),
        isNull(memberships.leftAt),
      ),
    )
    .where(eq(pushTokens.tokenId, tokenId));

  const { setting, isTeamContent, url, texts } = getPushContent(notification);
  if (!recipient?.notificationSettings[setting]) return;
  if (isTeamContent && recipient.currentRole === null) return;

  const { platform, pushToken, language } = recipient;
  await pushSender?.send({ platform, pushToken, ...texts[language], url });
}

export const deliverPushJob: Job<PushDelivery> = {
  name: 'deliver-push',
  concurrency: 50,
  queueOptions: {
    retryLimit: 10,
    retryDelay: 1,
    retryBackoff: true,
    // Retries the messages of a process that was killed while it sent them.
    expireInSeconds: 60,
    // A job holds a task title or a caption, which must not outlive a deleted record for long.
    deleteAfterSeconds: SECONDS_PER_HOUR,
    retentionSeconds: 12 * SECONDS_PER_HOUR,
  },
  run: deliverPush,
};
