import {
  type ChannelMessage,
  channelMessageSchema,
  REALTIME_CHANNEL,
} from '@harupum/server/realtime/publishEvent';

import { database } from './fixtures.ts';

/** Returns the realtime messages that the server publishes while `action` runs. */
export async function collectChannelMessages(
  action: () => Promise<unknown>,
): Promise<ChannelMessage[]> {
  const messages: ChannelMessage[] = [];
  const client = await database.$client.connect();
  client.on('notification', ({ payload = '' }) => {
    messages.push(channelMessageSchema.parse(JSON.parse(payload)));
  });
  try {
    await client.query(`listen ${REALTIME_CHANNEL}`);
    await action();
    // PostgreSQL delivers pending notifications before it completes the next query.
    await client.query('select 1');
    return messages;
  } finally {
    client.release(true);
  }
}
