import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { collectChannelMessages } from '../../../test/server/channelMessages.ts';
import {
  createTestTeam,
  createTestUser,
  createTestWorker,
  database,
} from '../../../test/server/fixtures.ts';
import { putAttendance } from '../../../test/server/journal.ts';
import { findToken } from '../auth/queries.ts';

test("an attendance write publishes journal.updated to the user's devices only", async () => {
  const { user, project } = await createTestWorker();
  const id = randomUUID();

  const messages = await collectChannelMessages(() => putAttendance({ user, project }, { id }));

  const event = { type: 'journal.updated', projectId: project.id, id };
  assert.deepEqual(messages, [{ kind: 'event', audience: { userId: user.id }, event }]);
});

test("a project edit publishes project.updated to the project's members", async () => {
  const { leader, project } = await createTestTeam();

  const messages = await collectChannelMessages(() =>
    leader.put(`/projects/${project.id}`, { name: '3공구' }),
  );

  assert.partialDeepStrictEqual(messages, [
    { audience: { projectId: project.id }, event: { type: 'project.updated' } },
  ]);
});

test('a project deletion publishes project.updated to each user whose membership it ends', async () => {
  const { leader, member, project } = await createTestTeam();

  const messages = await collectChannelMessages(() => leader.delete(`/projects/${project.id}`));

  const audiences = messages
    .filter(({ event }) => event.type === 'project.updated')
    .map(({ audience }) => audience);
  assert.deepEqual(audiences, [{ userId: leader.id }, { userId: member.id }]);
});

test("signing out publishes the token's id", async () => {
  const user = await createTestUser();
  const storedToken = await findToken(database, user.token);

  const messages = await collectChannelMessages(() => user.delete('/auth/token'));

  assert.deepEqual(messages, [{ kind: 'signOut', ...storedToken }]);
});
