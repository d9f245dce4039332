import { addMonths, getPeriod, getWorkDate } from '@harupum/domain/time';
import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';

async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
}

async function selectDays(page: Page, t: Translate): Promise<void> {
  await page
    .getByRole('button', { name: /한빛아파트/ })
    .first()
    .waitFor();
  await clickButtons(page, t('calendar:fill.start'));
  const emptyDays = page.getByRole('checkbox', { disabled: false });
  await emptyDays.nth(0).click();
  await emptyDays.nth(1).click();
}

async function fillDays(page: Page, t: Translate): Promise<void> {
  await selectDays(page, t);
  await clickButtons(page, t('calendar:fill.next'));
  await page.getByRole('radio', { name: '1.0' }).click();
  await page.getByText(t('calendar:fill.undo')).waitFor();
}

const LAST_MONTH_PATH = `/career?period=${addMonths(getPeriod(getWorkDate(new Date())), -1)}`;

export const scenes: Scene[] = [
  { name: 'career-calendar', login: 'worker', path: LAST_MONTH_PATH },
  { name: 'career-calendar-clocked-in', login: 'carpenter', path: '/career' },
  {
    name: 'career-day',
    login: 'worker',
    path: LAST_MONTH_PATH,
    runSteps: (page) => clickButtons(page, /한빛아파트/),
  },
  { name: 'career-fill', login: 'worker', path: LAST_MONTH_PATH, runSteps: selectDays },
  {
    name: 'career-filled',
    login: 'worker',
    path: LAST_MONTH_PATH,
    isOffline: true,
    runSteps: fillDays,
  },
  { name: 'career-summary', login: 'worker', path: '/career?tab=summary' },
  {
    name: 'career-summary-projects',
    login: 'worker',
    path: '/career?tab=summary',
    runSteps: (page, t) =>
      page.getByText(t('career:byProject')).evaluate((heading) => heading.scrollIntoView()),
  },
  { name: 'career-summary-empty', login: 'newUser', path: '/career?tab=summary' },
  {
    name: 'career-export',
    login: 'worker',
    path: LAST_MONTH_PATH,
    runSteps: (page, t) => clickButtons(page, t('common:share')),
  },
  {
    name: 'journal-calendar',
    login: 'worker',
    path: '/projects',
    runSteps: (page, t) => clickButtons(page, /한빛아파트/, t('common:previousMonth')),
  },
];
