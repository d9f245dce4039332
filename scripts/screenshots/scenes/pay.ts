import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';
import { scrollToText } from '../steps';

const TEAM_PROJECT_NAME = '한빛아파트';

async function clickLastButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

async function openLastMonth(page: Page, t: Translate, projectName: string): Promise<void> {
  await clickLastButton(page, projectName);
  await clickLastButton(page, t('common:previousMonth'));
  await scrollToText(page, t('pay:settings.title'));
}

async function openSettlement(page: Page, t: Translate, projectName: string): Promise<void> {
  await openLastMonth(page, t, projectName);
  await clickLastButton(page, t('pay:settlement'));
  await page.getByText(t('pay:breakdown')).waitFor();
}

async function openSettings(page: Page, t: Translate): Promise<void> {
  await clickLastButton(page, TEAM_PROJECT_NAME);
  await clickLastButton(page, t('pay:settings.title'));
  await page.getByText(t('pay:settings.privacy')).waitFor();
}

const PROJECT_LIST = { login: 'worker', path: '/projects' } as const;

export const scenes: Scene[] = [
  {
    ...PROJECT_LIST,
    name: 'pay-journal-links',
    runSteps: (page, t) => openLastMonth(page, t, TEAM_PROJECT_NAME),
  },
  {
    ...PROJECT_LIST,
    name: 'pay-settlement',
    runSteps: (page, t) => openSettlement(page, t, TEAM_PROJECT_NAME),
  },
  {
    ...PROJECT_LIST,
    name: 'pay-no-deductions',
    runSteps: (page, t) => openSettlement(page, t, '성수동'),
  },
  {
    ...PROJECT_LIST,
    name: 'pay-paid-offline',
    isOffline: true,
    runSteps: async (page, t) => {
      await openSettlement(page, t, TEAM_PROJECT_NAME);
      await clickLastButton(page, t('pay:paidInFull.action'));
      await scrollToText(page, t('common:pending'));
    },
  },
  {
    ...PROJECT_LIST,
    name: 'pay-payment-form',
    runSteps: async (page, t) => {
      await openSettlement(page, t, TEAM_PROJECT_NAME);
      await clickLastButton(page, '가불');
      await page.getByText(t('pay:payments.edit')).waitFor();
    },
  },
  { ...PROJECT_LIST, name: 'pay-settings', runSteps: openSettings },
  {
    ...PROJECT_LIST,
    name: 'pay-settings-deductions',
    runSteps: async (page, t) => {
      await openSettings(page, t);
      await scrollToText(page, t('pay:settings.trackPayments'));
    },
  },
  {
    name: 'pay-outstanding',
    login: 'worker',
    path: '/career?tab=summary',
    runSteps: (page, t) => scrollToText(page, t('pay:outstanding.title'), 'start'),
  },
  {
    ...PROJECT_LIST,
    name: 'pay-settlement-long',
    hasLongValues: true,
    runSteps: (page, t) => openSettlement(page, t, TEAM_PROJECT_NAME),
  },
  {
    ...PROJECT_LIST,
    name: 'pay-settlement-empty',
    runSteps: async (page, t) => {
      await openSettlement(page, t, '성수동');
      await clickLastButton(page, t('common:previousMonth'));
      await clickLastButton(page, t('common:previousMonth'));
    },
  },
];
