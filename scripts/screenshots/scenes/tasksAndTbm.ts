import type { Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import type { AllNamespaces } from '@/i18n/resources';
import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';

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
      await page
        .getByRole('button', { name: /한빛아파트 2공구/ })
        .first()
        .click();
      for (const runStep of [createClickStep('tab', tabKey), ...steps]) await runStep(page, t);
    },
  };
}

const openDraft = createTextClickStep('3층 벽체 거푸집 설치, 유로폼 양중');
const openNewReport = createClickStep('button', 'tbm:add');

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
    createClickStep('radio', 'tasks:timeframes.earlier'),
    createClickStep('button', 'tasks:showOlder'),
    (page, t) => page.getByText(t('tasks:noOlder')).waitFor(),
  ]),
  createTabScene('tasks-form', 'leader', 'tasks:tab', [createClickStep('button', 'tasks:add')]),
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
];
