import type { Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import type { AllNamespaces } from '@/i18n/resources';
import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';
import { scrollToText } from '../steps';
import { EMPTY_TEAM_LEADER, EMPTY_TEAM_PROJECT_NAME, openProjectTab } from '../teamSteps';

type Step = (page: Page, t: Translate) => Promise<unknown>;
type TranslationKey = ParseKeys<AllNamespaces> & `${'tasks' | 'tbm'}:${string}`;

function createClickStep(role: Parameters<Page['getByRole']>[0], key: TranslationKey): Step {
  return (page, t) => page.getByRole(role, { name: t(key), exact: true }).click();
}

function createTextClickStep(text: string): Step {
  return (page) => page.getByText(text, { exact: true }).last().click();
}

function createTabScene(
  name: string,
  login: Scene['login'],
  tabKey: TranslationKey,
  steps: Step[] = [],
): Scene {
  return {
    name,
    login,
    path: '/projects',
    runSteps: async (page, t) => {
      await openProjectTab(page, t(tabKey));
      for (const runStep of steps) await runStep(page, t);
    },
  };
}

function createEmptyTabScene(name: string, tabKey: TranslationKey): Scene {
  return {
    name,
    login: EMPTY_TEAM_LEADER,
    path: '/projects',
    runSteps: (page, t) => openProjectTab(page, t(tabKey), EMPTY_TEAM_PROJECT_NAME),
  };
}

const openDraft = createTextClickStep('3층 벽체 거푸집 설치, 유로폼 양중');
const openNewReport = createClickStep('button', 'tbm:add');
const openTaskForm = createClickStep('button', 'tasks:add');
const loadOlderTasks = [
  createClickStep('radio', 'tasks:timeframes.earlier'),
  createClickStep('button', 'tasks:showOlder'),
];
const scrollToAttendees: Step = (page, t) => scrollToText(page, t('tbm:attendees'), 'start');

export const scenes: Scene[] = [
  {
    name: 'tasks-home',
    login: 'worker',
    path: '/',
    runSteps: (page) => page.getByText('3층 벽체 거푸집 설치').scrollIntoViewIfNeeded(),
  },
  createTabScene('tasks-leader', 'leader', 'tasks:tab'),
  createTabScene('tasks-member', 'worker', 'tasks:tab'),
  createTabScene('tasks-earlier', 'worker', 'tasks:tab', [
    ...loadOlderTasks,
    (page, t) => page.getByText(t('tasks:noOlder')).waitFor(),
  ]),
  createTabScene('tasks-form', 'leader', 'tasks:tab', [openTaskForm]),
  createTabScene('tasks-company', 'leader', 'tasks:companyTab'),
  createTabScene('tbm-list', 'leader', 'tbm:tab'),
  createTabScene('tbm-form-new', 'leader', 'tbm:tab', [openNewReport]),
  createTabScene('tbm-form-hazards', 'leader', 'tbm:tab', [
    openDraft,
    (page, t) => page.getByLabel(t('tbm:measures')).scrollIntoViewIfNeeded(),
  ]),
  createTabScene('tbm-form-attendees', 'leader', 'tbm:tab', [
    openDraft,
    (page, t) => page.getByText(t('tbm:delete.action')).scrollIntoViewIfNeeded(),
  ]),
  createTabScene('tbm-submit', 'leader', 'tbm:tab', [
    openDraft,
    createClickStep('button', 'tbm:submit.action'),
  ]),
  createTabScene('tbm-confirm', 'worker', 'tbm:tab', [openDraft]),
  createTabScene('tbm-submitted', 'leader', 'tbm:tab', [createTextClickStep('3층 벽체 철근 배근')]),
  { name: 'tbm-not-found', login: 'worker', path: `/tbm/${crypto.randomUUID()}` },
  createEmptyTabScene('tasks-empty', 'tasks:tab'),
  createEmptyTabScene('tbm-empty', 'tbm:tab'),
  {
    ...createTabScene('tasks-offline', 'worker', 'tasks:tab', [
      createTextClickStep('3층 벽체 거푸집 설치'),
    ]),
    isOffline: true,
  },
  {
    ...createTabScene('tbm-offline', 'leader', 'tbm:tab', [
      openDraft,
      createClickStep('button', 'tbm:submit.action'),
      createClickStep('button', 'tbm:submit.confirm'),
    ]),
    isOffline: true,
  },
  {
    ...createTabScene('tasks-error', 'worker', 'tasks:tab', [
      ...loadOlderTasks,
      (page, t) => scrollToText(page, t('errors:internal_error')),
    ]),
    failingApiPath: '/tasks?projectId',
  },
  { ...createTabScene('tasks-company-long', 'leader', 'tasks:companyTab'), hasLongValues: true },
  { ...createTabScene('tasks-long', 'leader', 'tasks:tab'), hasLongValues: true },
  {
    ...createTabScene('tasks-form-long', 'leader', 'tasks:tab', [openTaskForm]),
    hasLongValues: true,
  },
  {
    ...createTabScene('tbm-form-long', 'leader', 'tbm:tab', [openDraft, scrollToAttendees]),
    hasLongValues: true,
  },
  {
    ...createTabScene('tbm-confirm-long', 'worker', 'tbm:tab', [openDraft, scrollToAttendees]),
    hasLongValues: true,
  },
];
