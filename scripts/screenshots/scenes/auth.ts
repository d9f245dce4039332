import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';
import type { RealServer } from '@/test/RealServer';

import type { Scene } from '../scene';
import { clickButtons } from '../steps';

const NEW_USER_PHONE = '+821098765432';
const SIGNED_OUT = { login: null, path: '/' };

async function requestCode(page: Page, t: Translate): Promise<void> {
  await page.getByLabel(t('auth:identifierLabels.phone')).fill('010-9876-5432');
  await page.getByRole('button', { name: t('auth:requestCode') }).click();
}

async function typeCode(page: Page, t: Translate, code: string): Promise<void> {
  await page
    .getByRole('textbox', { name: t('auth:code.label') })
    .first()
    .pressSequentially(code);
}

async function enterWrongCode(page: Page, t: Translate): Promise<void> {
  await requestCode(page, t);
  await typeCode(page, t, '204816');
  await page.getByText(t('errors:code_invalid')).waitFor();
}

async function signInAsNewUser(page: Page, t: Translate, server: RealServer): Promise<void> {
  await requestCode(page, t);
  await page.getByText(t('auth:code.title')).waitFor();
  await typeCode(page, t, await server.readSignInCode(NEW_USER_PHONE));
  await page.getByText(t('auth:profile.title')).waitFor();
}

async function expireSession(page: Page, t: Translate, server: RealServer): Promise<void> {
  await page.route(`${server.url}/account`, (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'Scripted error' } }),
  );
  await page.reload();
  await page.getByText(t('auth:sessionExpired.title')).waitFor();
}

export const scenes: Scene[] = [
  { ...SIGNED_OUT, name: 'auth-sign-in' },
  { ...SIGNED_OUT, name: 'auth-offline', isOffline: true, runSteps: requestCode },
  { ...SIGNED_OUT, name: 'auth-wrong-code', runSteps: enterWrongCode },
  { ...SIGNED_OUT, name: 'auth-profile', runSteps: signInAsNewUser },
  { name: 'auth-session-expired', login: 'worker', path: '/', runSteps: expireSession },
  {
    ...SIGNED_OUT,
    name: 'auth-invalid',
    runSteps: (page, t) => clickButtons(page, t('auth:requestCode')),
  },
];
