import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';
import { clickButtons, scrollToText } from '../steps';

function openProject(page: Page): Promise<void> {
  return clickButtons(page, /성수동 상가 리모델링/);
}

async function openEditForm(page: Page, t: Translate): Promise<void> {
  await openProject(page);
  await clickButtons(page, t('projects:edit'));
}

async function archiveProject(page: Page, t: Translate): Promise<void> {
  await openEditForm(page, t);
  await clickButtons(page, t('projects:archive.action'));
  await clickButtons(page, t('projects:archive.confirm'));
  await clickButtons(page, t('common:back'));
}

async function scrollToSitePoint(page: Page, t: Translate): Promise<void> {
  await openEditForm(page, t);
  await page.getByText(t('projects:site.pasteHint')).scrollIntoViewIfNeeded();
}

async function openDeleteSheet(page: Page, t: Translate): Promise<void> {
  await openEditForm(page, t);
  await clickButtons(page, t('projects:delete.action'));
}

async function saveEntry(page: Page, t: Translate): Promise<void> {
  await clickButtons(page, t('journal:entry.addTimes'));
  await page.getByLabel(t('journal:entry.notes')).fill('2층 벽체 유로폼 설치');
  await clickButtons(page, t('common:save'));
  await page.getByRole('tab', { name: t('projects:tabs.journal') }).waitFor();
}

async function openSavedEntry(page: Page, t: Translate): Promise<void> {
  await saveEntry(page, t);
  await clickButtons(page, /07:00/);
}

async function chooseLoggedDay(page: Page, t: Translate): Promise<void> {
  await saveEntry(page, t);
  await page.goto('/entry');
  await page.getByText(t('journal:existingEntry.title')).waitFor();
}

async function openEmptyMonth(page: Page, t: Translate): Promise<void> {
  await openProject(page);
  // The demo project started 45 days ago.
  await clickButtons(page, ...Array<string>(3).fill(t('common:previousMonth')));
  await scrollToText(page, t('journal:empty.message'));
}

async function scrollToEntries(page: Page, t: Translate): Promise<void> {
  await clickButtons(page, /한빛아파트/, t('common:previousMonth'));
  await scrollToText(page, t('pay:settings.title'));
}

const PROJECT_LIST = { login: 'worker', path: '/projects' } as const;

export const scenes: Scene[] = [
  { ...PROJECT_LIST, name: 'project-list' },
  { name: 'project-list-empty', login: 'newUser', path: '/projects' },
  { name: 'project-new', login: 'newUser', path: '/project/new' },
  { ...PROJECT_LIST, name: 'project-site', runSteps: scrollToSitePoint },
  { ...PROJECT_LIST, name: 'project-delete', runSteps: openDeleteSheet },
  {
    ...PROJECT_LIST,
    name: 'project-archived',
    isOffline: true,
    runSteps: archiveProject,
  },
  { name: 'journal', login: 'worker', path: '/entry', isOffline: true, runSteps: saveEntry },
  { name: 'entry-new', login: 'worker', path: '/entry' },
  {
    name: 'entry-saved',
    login: 'worker',
    path: '/entry',
    isOffline: true,
    runSteps: openSavedEntry,
  },
  { name: 'entry-existing-day', login: 'worker', path: '/entry', runSteps: chooseLoggedDay },
  { ...PROJECT_LIST, name: 'project-list-error', failingApiPath: '/sync' },
  { ...PROJECT_LIST, name: 'project-list-long', hasLongValues: true },
  { ...PROJECT_LIST, name: 'project-edit-long', hasLongValues: true, runSteps: openEditForm },
  {
    name: 'project-new-invalid',
    login: 'newUser',
    path: '/project/new',
    runSteps: (page, t) => clickButtons(page, t('common:save')),
  },
  { name: 'project-not-found', login: 'worker', path: '/project/unknown' },
  { ...PROJECT_LIST, name: 'journal-empty', runSteps: openEmptyMonth },
  { ...PROJECT_LIST, name: 'journal-long', hasLongValues: true, runSteps: scrollToEntries },
];
