import { addDays, createTimestamp, getWorkDate } from '@harupum/domain/time';
import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';

const OFF_SITE_GEOLOCATION = { latitude: 35.1796, longitude: 129.0756, accuracy: 10 };
const OFFLINE_HOME = { login: 'worker', path: '/', isOffline: true } as const;

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function setDeviceTime(page: Page, time: string, dayOffset = 0): Promise<void> {
  return page.clock.setSystemTime(
    createTimestamp(addDays(getWorkDate(new Date()), dayOffset), time),
  );
}

async function clockIn(page: Page, t: Translate): Promise<void> {
  await setDeviceTime(page, '07:00');
  await clickButton(page, t('home:clock.clockIn'));
  await page.getByText(t('home:status.clockedIn'), { exact: true }).waitFor();
}

async function openNextMorning(page: Page, t: Translate): Promise<void> {
  await clockIn(page, t);
  await setDeviceTime(page, '06:50', 1);
  await page.reload();
  await page.getByRole('button', { name: t('home:review.action') }).waitFor();
}

async function sendRejectedClockIn(page: Page, t: Translate): Promise<void> {
  await page.route('**/attendances/*', (route) =>
    route.fulfill({ status: 422, json: { code: 'project_archived', message: 'Scripted error' } }),
  );
  await clickButton(page, t('home:clock.clockIn'));
}

export const scenes: Scene[] = [
  { name: 'home', login: 'worker', path: '/' },
  { name: 'home-empty', login: 'newUser', path: '/' },
  { name: 'home-first-pull-failed', login: 'worker', path: '/', failingApiPath: '/sync' },
  {
    ...OFFLINE_HOME,
    name: 'home-location-explanation',
    runSteps: async (page, t) => {
      // Headless Chromium reports a permission that it was not granted as denied.
      await page.evaluate("navigator.permissions.query = async () => ({ state: 'prompt' })");
      await clockIn(page, t);
      await page.getByText(t('home:location.message')).waitFor();
    },
  },
  {
    ...OFFLINE_HOME,
    name: 'home-clocked-in',
    geolocation: OFF_SITE_GEOLOCATION,
    runSteps: async (page, t) => {
      await clockIn(page, t);
      await page.getByText(t('home:position.outside')).waitFor();
      await setDeviceTime(page, '10:25');
      await page.reload();
      await page.getByText(t('home:position.outside')).waitFor();
    },
  },
  {
    ...OFFLINE_HOME,
    name: 'home-clock-out-summary',
    geolocation: OFF_SITE_GEOLOCATION,
    runSteps: async (page, t) => {
      await clockIn(page, t);
      await setDeviceTime(page, '17:10');
      await clickButton(page, t('home:clock.clockOut'));
    },
  },
  {
    name: 'home-project-switcher',
    login: 'worker',
    path: '/',
    runSteps: (page, t) => page.getByText(t('home:switcher.change'), { exact: true }).click(),
  },
  { ...OFFLINE_HOME, name: 'home-auto-closed', runSteps: openNextMorning },
  {
    ...OFFLINE_HOME,
    name: 'home-auto-close-review',
    runSteps: async (page, t) => {
      await openNextMorning(page, t);
      await clickButton(page, t('home:review.action'));
    },
  },
  { name: 'home-failed-item', login: 'worker', path: '/', runSteps: sendRejectedClockIn },
  {
    name: 'failed-items',
    login: 'worker',
    path: '/',
    runSteps: async (page, t) => {
      await sendRejectedClockIn(page, t);
      await page.getByRole('button', { name: t('sync:banner.action'), exact: true }).waitFor();
      await page.goto('/failed-items');
      await page.getByText(t('sync:list.explanation')).waitFor();
    },
  },
  { name: 'failed-items-empty', login: 'worker', path: '/failed-items' },
];
