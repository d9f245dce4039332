import { expect } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from './fixtures';

test.use({ hasDemoData: true });

test('a user who signed in is still signed in after an offline reload', async ({ openDevice }) => {
  const device = await openDevice();
  await device.signIn(TEST_LOGINS.worker.identifier);
  await device.page.getByRole('button', { name: 'Clock In' }).waitFor();
  await device.setOnline(false);

  await device.page.reload();

  await expect(device.page.getByText(TEST_LOGINS.worker.name)).toBeVisible();
});
