import { projectFieldsSchema } from '@harupum/domain/project';
import { expect } from '@playwright/test';

import { buildProject } from '@/test/factories/project';
import { createApiUser, DEFAULT_LOGIN } from '@/test/testBackend';

import { test } from './fixtures';

test('an offline clock-in survives a reload and reaches a second device', async ({
  server,
  openDevice,
}) => {
  const { identifier } = DEFAULT_LOGIN;
  const project = buildProject();
  const apiUser = await createApiUser(server);
  await apiUser.put(`/projects/${project.id}`, projectFieldsSchema.parse(project));
  const device = await openDevice({ identifier });
  const { page } = device;
  await expect(page.getByText('All sent')).toBeVisible();

  await device.setOnline(false);
  await page.getByRole('button', { name: 'Clock In' }).click();
  await expect(page.getByText(/Clocked in at/).last()).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Clock Out' })).toBeVisible();
  await expect(page.getByText('1 pending')).toBeVisible();
  expect((await apiUser.get('/attendances')).body.items).toEqual([]);

  await device.setOnline(true);
  await expect(page.getByText('All sent')).toBeVisible();
  const secondDevice = await openDevice({ identifier });

  await expect(secondDevice.page.getByRole('button', { name: 'Clock Out' })).toBeVisible();
});
