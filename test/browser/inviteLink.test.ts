import { expect } from '@playwright/test';

import { test } from './fixtures';

test('an invite link reaches Join team after sign-in and the profile step', async ({
  openDevice,
}) => {
  const device = await openDevice({ path: '/join/ABCD2345' });
  const { page, t } = device;

  await device.signIn('new@harupum.test');
  await page.getByLabel('Name', { exact: true }).fill('김성호');
  await page.getByRole('button', { name: t('auth:profile.submit') }).click();

  await expect(page.getByText(t('errors:invite_not_found'))).toBeVisible();
});
