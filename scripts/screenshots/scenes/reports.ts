import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';

const LEADER_PROJECTS = { login: 'leader', path: '/projects' } as const;

async function openTimesheet(page: Page, t: Translate, monthsAgo: number): Promise<void> {
  await page.getByRole('button', { name: '한빛아파트' }).click();
  await page.getByRole('tab', { name: t('team:tab') }).click();
  await page.getByRole('button', { name: t('reports:timesheet.hint') }).click();
  for (let index = 0; index < monthsAgo; index += 1) {
    await page.getByRole('button', { name: t('common:previousMonth'), exact: true }).click();
  }
}

export const scenes: Scene[] = [
  {
    ...LEADER_PROJECTS,
    name: 'timesheet',
    runSteps: async (page, t) => {
      await openTimesheet(page, t, 1);
      await page.getByText(t('reports:sharePdf')).waitFor();
    },
  },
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
    name: 'work-statement',
    runSteps: async (page, t) => {
      await page.getByRole('button', { name: '한빛아파트' }).click();
      await page.getByRole('button', { name: t('pay:settlement') }).click();
      await page.getByText(t('reports:statement.action')).hover();
    },
  },
];
