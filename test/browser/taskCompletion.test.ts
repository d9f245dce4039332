import { getWorkDate } from '@harupum/domain/time';
import { expect } from '@playwright/test';

import { createApiTeam, MEMBER_LOGIN } from '@/test/createApiTeam';
import { buildTask } from '@/test/factories/task';
import { DEFAULT_LOGIN } from '@/test/testBackend';

import { test } from './fixtures';

test("Done reaches the leader's open screen without a reload", async ({ server, openDevice }) => {
  const { projectId, leader, member } = await createApiTeam(server);
  const dueDate = getWorkDate(server.timeSource.now());
  const task = buildTask({ projectId, assigneeId: member.user.id, dueDate });
  await leader.put(`/tasks/${task.id}`, task);
  const leaderDevice = await openDevice({
    identifier: DEFAULT_LOGIN.identifier,
    path: `/project/${projectId}?tab=tasks`,
  });
  await expect(leaderDevice.page.getByText('0 of 1 done')).toBeVisible();
  const memberDevice = await openDevice({ identifier: MEMBER_LOGIN.identifier });

  await memberDevice.page.getByRole('checkbox', { name: task.title }).click();

  await expect(leaderDevice.page.getByRole('checkbox', { name: task.title })).toBeChecked();
  await expect(leaderDevice.page.getByText('1 of 1 done')).toBeVisible();
});
