import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';

const FIND_TEAMS = { login: 'newUser', path: '/find-teams' } as const;
const LEADER_PROJECTS = { login: 'leader', path: '/projects' } as const;

async function openListing(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: /박정식/ }).click();
  await page.getByText(t('listings:detail.teamSize')).waitFor();
}

async function openApplicants(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: /한빛아파트/ }).click();
  await page.getByRole('tab', { name: t('team:tab') }).click();
  await page.getByText(/서민호/).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'listings-search',
    ...FIND_TEAMS,
    runSteps: (page) => page.getByText(/박정식/).waitFor(),
  },
  {
    name: 'listings-trade-filter',
    ...FIND_TEAMS,
    runSteps: (page, t) =>
      page.getByRole('button', { name: t('listings:search.allTrades') }).click(),
  },
  {
    name: 'listings-no-matches',
    ...FIND_TEAMS,
    runSteps: async (page, t) => {
      await page.getByRole('textbox').fill('뺑끼');
      await page.getByText(t('listings:search.noMatches')).waitFor();
    },
  },
  {
    name: 'listings-error',
    ...FIND_TEAMS,
    failingApiPath: '/listings',
    runSteps: (page, t) => page.getByText(t('common:loadFailed')).waitFor(),
  },
  { name: 'listings-detail', ...FIND_TEAMS, runSteps: openListing },
  {
    name: 'listings-apply',
    ...FIND_TEAMS,
    runSteps: async (page, t) => {
      await openListing(page, t);
      await page.getByRole('button', { name: t('listings:apply.action'), exact: true }).click();
    },
  },
  {
    name: 'listings-own-applications',
    login: 'worker',
    path: '/applications',
    runSteps: (page) => page.getByText(/강동철/).waitFor(),
  },
  { name: 'listings-applicants', ...LEADER_PROJECTS, runSteps: openApplicants },
  {
    name: 'listings-form',
    ...LEADER_PROJECTS,
    runSteps: async (page, t) => {
      await openApplicants(page, t);
      await page.getByRole('button', { name: t('listings:recruiting.title') }).click();
      await page.getByText(t('listings:form.openHint')).waitFor();
    },
  },
];
