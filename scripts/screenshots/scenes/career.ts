import { addMonths, getPeriod, getWorkDate } from '@harupum/domain/time';
import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';
import { clickButtons, scrollToText } from '../steps';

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
  await page.getByText(t('calendar:fill.undo', { count: 2 })).waitFor();
}

const LAST_MONTH_PATH = `/career?period=${addMonths(getPeriod(getWorkDate(new Date())), -1)}`;
const LONG_VALUES = { login: 'worker', hasLongValues: true } as const;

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
    runSteps: (page, t) => scrollToText(page, t('career:byProject'), 'start'),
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
  { name: 'career-calendar-empty', login: 'newUser', path: '/career' },
  { name: 'career-error', login: 'worker', path: '/career', failingApiPath: '/sync' },
  { ...LONG_VALUES, name: 'career-calendar-long', path: LAST_MONTH_PATH },
  {
    ...LONG_VALUES,
    name: 'career-day-long',
    path: LAST_MONTH_PATH,
    runSteps: (page) => clickButtons(page, /한빛아파트/),
  },
  { ...LONG_VALUES, name: 'career-summary-long', path: '/career?tab=summary' },
  {
    ...LONG_VALUES,
    name: 'career-summary-projects-long',
    path: '/career?tab=summary',
    runSteps: (page, t) => scrollToText(page, t('career:byProject')),
  },
];
