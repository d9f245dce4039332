import { deliverPushJob } from '../../server/src/push/deliverPushJob.ts';
import { server } from './fixtures.ts';
import { runQueuedJobs } from './jobs.ts';

function getTestPushToken(user) {
  return `push-token-${user.id}`;
}

export function registerTestPushToken(user, pushToken = getTestPushToken(user)) {
  return user.put('/account/push-token', { platform: 'android', pushToken });
}

/** Runs the queued deliveries and returns every message sent so far to the user's push token. */
export async function deliverPushMessages(user, pushToken = getTestPushToken(user)) {
  await runQueuedJobs(deliverPushJob);
  return server.pushSender.messages.filter((message) => message.pushToken === pushToken);
}
