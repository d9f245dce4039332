import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

function openProject(page: Page): Promise<void> {
  return pressButton(page, /성수동 상가 리모델링/);
}

async function openEditForm(page: Page, t: Translate): Promise<void> {
  await openProject(page);
  await pressButton(page, t('projects:edit'));
}

async function archiveProject(page: Page, t: Translate): Promise<void> {
  await openEditForm(page, t);
  await pressButton(page, t('projects:archive.action'));
  await pressButton(page, t('projects:archive.confirm'));
  await pressButton(page, t('common:back'));
}

// A date before the demo data, so that the day has no entry.
const NEW_ENTRY_PATH = '/entry?date=2024-05-02';

export const scenes: Scene[] = [
  { name: 'project-list', login: 'worker', path: '/projects' },
  { name: 'project-list-empty', login: 'newUser', path: '/projects' },
  { name: 'project-new', login: 'newUser', path: '/project/new' },
  {
    name: 'project-site',
    login: 'worker',
    path: '/projects',
    async runSteps(page, t) {
      await openEditForm(page, t);
      await page.getByText(t('projects:site.pasteHint')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'project-delete',
    login: 'worker',
    path: '/projects',
    async runSteps(page, t) {
      await openEditForm(page, t);
      await pressButton(page, t('projects:delete.action'));
    },
  },
  { name: 'project-archived', login: 'worker', path: '/projects', runSteps: archiveProject },
  { name: 'journal', login: 'worker', path: '/projects', runSteps: openProject },
  { name: 'entry-new', login: 'worker', path: NEW_ENTRY_PATH },
  {
    name: 'entry-saved',
    login: 'worker',
    path: '/projects',
    async runSteps(page) {
      await openProject(page);
      await pressButton(page, /\d\d:\d\d/);
    },
  },
  {
    name: 'entry-existing-day',
    login: 'worker',
    path: '/entry',
    async runSteps(page, t) {
      await pressButton(page, t('common:save'));
      await page.getByRole('tab', { name: t('projects:tabs.journal') }).waitFor();
      await page.goto('/entry');
    },
  },
];
