import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';
import { clickButtons } from '../steps';
import { openProjectTab, routeEmptyList } from '../teamSteps';

const FIND_TEAMS = { login: 'newUser', path: '/find-teams' } as const;
const LEADER_PROJECTS = { login: 'leader', path: '/projects' } as const;

async function openListing(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: /박정식/ }).click();
  await page.getByText(t('listings:detail.teamSize')).waitFor();
}

async function openListingForm(page: Page, t: Translate): Promise<void> {
  await openProjectTab(page, t('team:tab'));
  await clickButtons(page, new RegExp(t('listings:recruiting.title')));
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
  {
    name: 'listings-accept',
    ...LEADER_PROJECTS,
    runSteps: async (page, t) => {
      await openProjectTab(page, t('team:tab'));
      await clickButtons(page, t('listings:applicants.accepted.action'));
    },
  },
  { name: 'listings-form', ...LEADER_PROJECTS, runSteps: openListingForm },
  { name: 'listings-form-offline', ...LEADER_PROJECTS, isOffline: true, runSteps: openListingForm },
  {
    name: 'listings-form-long',
    ...LEADER_PROJECTS,
    hasLongValues: true,
    runSteps: openListingForm,
  },
  { name: 'listings-search-long', ...FIND_TEAMS, hasLongValues: true },
  { name: 'listings-detail-long', ...FIND_TEAMS, hasLongValues: true, runSteps: openListing },
  {
    name: 'listings-empty',
    login: 'newUser',
    path: '/',
    runSteps: async (page, t) => {
      await routeEmptyList(page, /\/listings/);
      await page.getByRole('tab', { name: t('listings:title') }).click();
      await page.getByText(t('listings:search.empty')).waitFor();
    },
  },
  {
    name: 'listings-offline',
    ...FIND_TEAMS,
    isOffline: true,
    runSteps: async (page, t) => {
      await clickButtons(page, /박정식/, t('common:back'));
      await page.getByText(t('common:outdated')).waitFor();
    },
  },
  { name: 'listings-not-found', login: 'newUser', path: `/listing/${crypto.randomUUID()}` },
  { name: 'listings-own-applications-empty', login: 'newUser', path: '/applications' },
  {
    name: 'listings-own-applications-error',
    login: 'worker',
    path: '/applications',
    failingApiPath: '/applications',
    runSteps: (page, t) => page.getByText(t('common:loadFailed')).waitFor(),
  },
];
