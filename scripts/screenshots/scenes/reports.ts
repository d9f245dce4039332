import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';
import { openProjectTab } from '../teamSteps';

const LEADER_PROJECTS = { login: 'leader', path: '/projects' } as const;

async function openTimesheet(page: Page, t: Translate, monthsAgo: number): Promise<void> {
  await openProjectTab(page, t('team:tab'));
  await page.getByRole('button', { name: t('reports:timesheet.hint') }).click();
  for (let index = 0; index < monthsAgo; index += 1) {
    await page.getByRole('button', { name: t('common:previousMonth'), exact: true }).click();
  }
}

async function openLastMonth(page: Page, t: Translate): Promise<void> {
  await openTimesheet(page, t, 1);
  await page.getByText(t('reports:sharePdf')).waitFor();
}

export const scenes: Scene[] = [
  { ...LEADER_PROJECTS, name: 'timesheet', runSteps: openLastMonth },
  { ...LEADER_PROJECTS, name: 'timesheet-long', hasLongValues: true, runSteps: openLastMonth },
  {
    ...LEADER_PROJECTS,
    name: 'timesheet-scrolled',
    runSteps: async (page, t) => {
      await openTimesheet(page, t, 1);
      await page
        .getByLabel(`${t('reports:total')}, `)
        .getByText(t('reports:total'))
        .hover();
      await page.mouse.wheel(900, 0);
    },
  },
  {
    ...LEADER_PROJECTS,
    name: 'timesheet-empty',
    runSteps: async (page, t) => {
      await openTimesheet(page, t, 14);
      await page.getByText(t('reports:timesheet.empty.title')).waitFor();
    },
  },
  {
    ...LEADER_PROJECTS,
    name: 'timesheet-offline',
    isOffline: true,
    runSteps: async (page, t) => {
      await openTimesheet(page, t, 0);
      await page.getByText(t('common:loadFailed')).last().waitFor();
    },
  },
  {
    ...LEADER_PROJECTS,
    name: 'timesheet-error',
    runSteps: async (page, t) => {
      await openLastMonth(page, t);
      await page.route('**/projects/*/timesheet*', (route) => route.fulfill({ status: 500 }));
      await page.getByRole('button', { name: t('reports:timesheet.refresh') }).click();
      await page.getByText(t('reports:timesheet.stale')).waitFor();
    },
  },
  {
    ...LEADER_PROJECTS,
    name: 'work-statement',
    runSteps: async (page, t) => {
      await page.getByRole('button', { name: '한빛아파트' }).click();
      await page.getByRole('button', { name: t('pay:settlement') }).click();
      await page.getByText(t('reports:statement.action')).hover();
    },
  },
];
