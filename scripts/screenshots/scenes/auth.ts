import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';

const NEW_USER_PHONE = '+821098765432';
const SIGNED_OUT = { login: null, path: '/' };

async function requestCode(page: Page, t: Translate, identifier: string): Promise<void> {
  await page.getByLabel(t('auth:identifierLabels.phone')).fill(identifier);
  await page.getByRole('button', { name: t('auth:requestCode') }).click();
}

async function typeCode(page: Page, t: Translate, code: string): Promise<void> {
  await page
    .getByRole('textbox', { name: t('auth:code.label') })
    .first()
    .pressSequentially(code);
}

export const scenes: Scene[] = [
  { ...SIGNED_OUT, name: 'auth-sign-in' },
  {
    ...SIGNED_OUT,
    name: 'auth-offline',
    isOffline: true,
    runSteps: (page, t) => requestCode(page, t, '010-9876-5432'),
  },
  {
    ...SIGNED_OUT,
    name: 'auth-wrong-code',
    runSteps: async (page, t) => {
      await requestCode(page, t, NEW_USER_PHONE);
      await typeCode(page, t, '204816');
      await page.getByText(t('errors:code_invalid')).waitFor();
    },
  },
  {
    ...SIGNED_OUT,
    name: 'auth-profile',
    runSteps: async (page, t, server) => {
      await requestCode(page, t, NEW_USER_PHONE);
      await page.getByText(t('auth:code.title')).waitFor();
      await typeCode(page, t, await server.readSignInCode(NEW_USER_PHONE));
      await page.getByText(t('auth:profile.title')).waitFor();
    },
  },
];
