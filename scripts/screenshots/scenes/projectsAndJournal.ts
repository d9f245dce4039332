import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

function openProject(page: Page): Promise<void> {
  return clickButton(page, /성수동 상가 리모델링/);
}

async function openEditForm(page: Page, t: Translate): Promise<void> {
  await openProject(page);
  await clickButton(page, t('projects:edit'));
}

async function archiveProject(page: Page, t: Translate): Promise<void> {
  await openEditForm(page, t);
  await clickButton(page, t('projects:archive.action'));
  await clickButton(page, t('projects:archive.confirm'));
  await clickButton(page, t('common:back'));
}

async function scrollToSitePoint(page: Page, t: Translate): Promise<void> {
  await openEditForm(page, t);
  await page.getByText(t('projects:site.pasteHint')).scrollIntoViewIfNeeded();
}

async function openDeleteSheet(page: Page, t: Translate): Promise<void> {
  await openEditForm(page, t);
  await clickButton(page, t('projects:delete.action'));
}

async function saveEntry(page: Page, t: Translate): Promise<void> {
  await clickButton(page, t('journal:entry.addTimes'));
  await page.getByLabel(t('journal:entry.notes')).fill('2층 벽체 유로폼 설치');
  await clickButton(page, t('common:save'));
  await page.getByRole('tab', { name: t('projects:tabs.journal') }).waitFor();
}

async function openSavedEntry(page: Page, t: Translate): Promise<void> {
  await saveEntry(page, t);
  await clickButton(page, /07:00/);
}

async function chooseLoggedDay(page: Page, t: Translate): Promise<void> {
  await saveEntry(page, t);
  await page.goto('/entry');
  await page.getByText(t('journal:existingEntry.title')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'project-list', login: 'worker', path: '/projects' },
  { name: 'project-list-empty', login: 'newUser', path: '/projects' },
  { name: 'project-new', login: 'newUser', path: '/project/new' },
  { name: 'project-site', login: 'worker', path: '/projects', runSteps: scrollToSitePoint },
  { name: 'project-delete', login: 'worker', path: '/projects', runSteps: openDeleteSheet },
  {
    name: 'project-archived',
    login: 'worker',
    path: '/projects',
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
];
