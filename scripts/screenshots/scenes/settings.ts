import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';

const SETTINGS = { login: 'worker', path: '/settings' } as const;

async function signOutWithUnsentRecord(page: Page, t: Translate): Promise<void> {
  await page.getByRole('switch', { name: t('settings:notifications.labels.documents') }).click();
  await page.getByRole('button', { name: t('settings:signOut.action') }).click();
  await page.getByText(t('settings:signOut.unsentMessage')).waitFor();
}

async function openDeletionConfirmation(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('settings:deleteAccount.action') }).click();
  await page.getByRole('button', { name: t('settings:deleteAccount.continue') }).click();
}

export const scenes: Scene[] = [
  { ...SETTINGS, name: 'settings-main' },
  { ...SETTINGS, name: 'settings-profile', path: '/settings/profile' },
  {
    ...SETTINGS,
    name: 'settings-account',
    runSteps: (page, t) =>
      page.getByText(t('settings:deleteAccount.action')).scrollIntoViewIfNeeded(),
  },
  {
    ...SETTINGS,
    name: 'settings-credits',
    runSteps: (page, t) => page.getByRole('button', { name: t('settings:about.credits') }).click(),
  },
  { ...SETTINGS, name: 'settings-sign-out', isOffline: true, runSteps: signOutWithUnsentRecord },
  {
    ...SETTINGS,
    name: 'settings-delete-account',
    runSteps: (page, t) =>
      page.getByRole('button', { name: t('settings:deleteAccount.action') }).click(),
  },
  { ...SETTINGS, name: 'settings-delete-confirmation', runSteps: openDeletionConfirmation },
  {
    name: 'privacy-notice',
    login: null,
    path: '/',
    runSteps: (page, t) => page.getByRole('button', { name: t('privacy:title') }).click(),
  },
];
