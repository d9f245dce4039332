import { addDays, createTimestamp, getWorkDate } from '@harupum/domain/time';
import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';
import { clickButtons } from '../steps';

const OFF_SITE_GEOLOCATION = { latitude: 35.1796, longitude: 129.0756, accuracy: 10 };
const OFFLINE_HOME = { login: 'worker', path: '/', isOffline: true } as const;
const LONG_VALUES_HOME = { ...OFFLINE_HOME, hasLongValues: true };

function setDeviceTime(page: Page, time: string, dayOffset = 0): Promise<void> {
  return page.clock.setSystemTime(
    createTimestamp(addDays(getWorkDate(new Date()), dayOffset), time),
  );
}

async function clockIn(page: Page, t: Translate): Promise<void> {
  await setDeviceTime(page, '07:00');
  await clickButtons(page, t('home:clock.clockIn'));
  await page.getByText(t('home:status.clockedIn'), { exact: true }).waitFor();
}

async function clockOut(page: Page, t: Translate): Promise<void> {
  await clockIn(page, t);
  await setDeviceTime(page, '17:10');
  await clickButtons(page, t('home:clock.clockOut'));
}

function openProjectSwitcher(page: Page, t: Translate): Promise<void> {
  return page.getByText(t('home:switcher.change'), { exact: true }).click();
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
  await clickButtons(page, t('home:clock.clockIn'));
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
    runSteps: clockOut,
  },
  {
    name: 'home-project-switcher',
    login: 'worker',
    path: '/',
    runSteps: openProjectSwitcher,
  },
  { ...OFFLINE_HOME, name: 'home-auto-closed', runSteps: openNextMorning },
  {
    ...OFFLINE_HOME,
    name: 'home-auto-close-review',
    runSteps: async (page, t) => {
      await openNextMorning(page, t);
      await clickButtons(page, t('home:review.action'));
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
  { ...LONG_VALUES_HOME, name: 'home-long' },
  { ...LONG_VALUES_HOME, name: 'home-project-switcher-long', runSteps: openProjectSwitcher },
  {
    ...LONG_VALUES_HOME,
    name: 'home-clock-out-summary-long',
    geolocation: OFF_SITE_GEOLOCATION,
    runSteps: clockOut,
  },
];
