// Creates records on a server in another process.
import { randomUUID } from 'node:crypto';

import { createPhotoForm } from '../../dev/api/postPhoto.ts';
import { TEST_JPEG } from '../testJpeg.ts';
import { HttpClient } from './HttpClient.ts';

export const START_DATE = '2000-01-01';

/** Signs a new user in with the code that the server mails to `outbox`. */
export async function signUpUser(serverUrl, outbox) {
  const signedOut = new HttpClient(serverUrl);
  const identifier = `${randomUUID()}@harupum.test`;
  await signedOut.sendRequest('POST', '/auth/request', { identifier });
  const code = outbox.findLastCode(identifier);
  const { token, user } = await signedOut.sendRequest('POST', '/auth/verify', { identifier, code });

  const client = new HttpClient(serverUrl, token);
  await client.sendRequest('PATCH', '/account', { name: '김성호', trade: '철근' });
  await client.sendRequest('PUT', '/account/push-token', {
    platform: 'android',
    pushToken: user.id,
  });
  return Object.assign(client, { id: user.id });
}

export async function createTeam(leader, member) {
  const projectId = randomUUID();
  const project = {
    type: 'team',
    name: '한빛아파트',
    defaultWageKrw: 180_000,
    startDate: START_DATE,
  };
  await leader.sendRequest('PUT', `/projects/${projectId}`, project);
  const { code } = await leader.sendRequest('POST', '/invites', { projectId });
  await member.sendRequest('POST', '/memberships', { inviteCode: code });
  return { projectId, leader, member };
}

/** The task's title is its id, which is therefore the body of its push message. */
export function assignTask({ projectId, leader, member }) {
  const id = randomUUID();
  const task = { projectId, title: id, assigneeId: member.id, dueDate: START_DATE };
  return leader.sendRequest('PUT', `/tasks/${id}`, task);
}

export function addFeedPhoto({ projectId, leader }) {
  const form = createPhotoForm({ projectId, takenAt: new Date().toISOString() }, TEST_JPEG);
  return leader.sendRequest('POST', '/photos', form);
}
