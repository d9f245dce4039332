import type { Page } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/seed/testLogins';
import type { Translate } from '@/test/browser/BrowserDevice';
import type { RealServer } from '@/test/RealServer';
import { createHttpClient, createSession } from '@/test/testBackend';

import type { Scene } from '../scene';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openTeamTab(page: Page, t: Translate, projectName = /한빛아파트/): Promise<void> {
  await clickButton(page, projectName);
  await page.getByRole('tab', { name: t('team:tab') }).click();
}

async function createInviteCode(server: RealServer): Promise<string> {
  const { token } = await createSession(server, TEST_LOGINS.leader.identifier);
  const leader = createHttpClient(server, token);
  const { body: projects } = await leader.get('/projects');
  const { body: invite } = await leader.post('/invites', { projectId: projects.items[0].id });
  return invite.code;
}

async function submitInviteCode(page: Page, t: Translate, code: string): Promise<void> {
  await page.getByRole('textbox').fill(code);
  await clickButton(page, t('team:join.findTeam'));
}

export const scenes: Scene[] = [
  {
    name: 'team-leader',
    login: 'leader',
    path: '/projects',
    runSteps: (page, t) => openTeamTab(page, t),
  },
  {
    name: 'team-leader-tools',
    login: 'leader',
    path: '/projects',
    runSteps: async (page, t) => {
      await openTeamTab(page, t);
      await page.getByText(t('team:visibility.title')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'team-invite',
    login: 'leader',
    path: '/projects',
    runSteps: async (page, t) => {
      await openTeamTab(page, t);
      await clickButton(page, t('team:invite.action'));
      await page.getByText(t('team:invite.share')).waitFor();
    },
  },
  {
    name: 'team-member-actions',
    login: 'leader',
    path: '/projects',
    runSteps: async (page, t) => {
      await openTeamTab(page, t);
      await clickButton(page, new RegExp(TEST_LOGINS.worker.name));
      await page.getByText(t('team:remove.action')).waitFor();
    },
  },
  {
    name: 'team-visibility',
    login: 'worker',
    path: '/projects',
    runSteps: async (page, t) => {
      await openTeamTab(page, t);
      await page.getByText(t('team:leave.action')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'team-personal',
    login: 'worker',
    path: '/projects',
    runSteps: (page, t) => openTeamTab(page, t, /성수동 상가/),
  },
  {
    name: 'join-unknown-code',
    login: 'newUser',
    path: '/join/ABCD2345',
    runSteps: (page, t) => page.getByText(t('errors:invite_not_found')).waitFor(),
  },
  {
    name: 'join-preview',
    login: 'newUser',
    path: '/join',
    runSteps: async (page, t, server) => {
      await submitInviteCode(page, t, await createInviteCode(server));
      await page.getByText(t('team:join.question')).waitFor();
    },
  },
  {
    name: 'join-web-page',
    login: null,
    path: '/',
    runSteps: (page, _t, server) => page.goto(`${server.url}/join/ABCD2345`),
  },
];
