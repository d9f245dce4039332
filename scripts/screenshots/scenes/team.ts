import type { Page } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/seed/testLogins';
import type { Translate } from '@/test/browser/BrowserDevice';
import type { RealServer } from '@/test/RealServer';
import { createHttpClient } from '@/test/testBackend';

import type { Scene } from '../scene';
import { clickButtons, scrollToText } from '../steps';
import {
  EMPTY_TEAM_LEADER,
  EMPTY_TEAM_PROJECT_NAME,
  openProjectTab,
  PERSONAL_PROJECT_NAME,
} from '../teamSteps';

const LEADER_PROJECTS = { login: 'leader', path: '/projects' } as const;
const WORKER_PROJECTS = { login: 'worker', path: '/projects' } as const;
const JOIN_TEAM = { login: 'newUser', path: '/join' } as const;

function openTeamTab(page: Page, t: Translate): Promise<void> {
  return openProjectTab(page, t('team:tab'));
}

async function openMemberSheet(page: Page, t: Translate): Promise<void> {
  await openTeamTab(page, t);
  await clickButtons(page, new RegExp(TEST_LOGINS.worker.name));
  await page.getByText(t('team:remove.action')).waitFor();
}

async function createInviteCode(server: RealServer): Promise<string> {
  const { identifier } = TEST_LOGINS.leader;
  const { body: session } = await createHttpClient(server).post('/dev/sessions', { identifier });
  const leader = createHttpClient(server, session.token);
  const { body: projects } = await leader.get('/projects');
  const { body: invite } = await leader.post('/invites', { projectId: projects.items[0].id });
  return invite.code;
}

async function submitInviteCode(page: Page, t: Translate, code: string): Promise<void> {
  await page.getByRole('textbox').fill(code);
  await clickButtons(page, t('team:join.findTeam'));
}

async function openInvitePreview(page: Page, t: Translate, server: RealServer): Promise<void> {
  await submitInviteCode(page, t, await createInviteCode(server));
  await page.getByText(t('team:join.question')).waitFor();
}

export const scenes: Scene[] = [
  { ...LEADER_PROJECTS, name: 'team-leader', runSteps: openTeamTab },
  { ...LEADER_PROJECTS, name: 'team-leader-long', hasLongValues: true, runSteps: openTeamTab },
  { ...WORKER_PROJECTS, name: 'team-members-long', hasLongValues: true, runSteps: openTeamTab },
  {
    ...LEADER_PROJECTS,
    name: 'team-leader-tools',
    runSteps: async (page, t) => {
      await openTeamTab(page, t);
      await scrollToText(page, t('team:leaderTools'), 'start');
    },
  },
  {
    name: 'team-empty',
    login: EMPTY_TEAM_LEADER,
    path: '/projects',
    runSteps: (page, t) => openProjectTab(page, t('team:tab'), EMPTY_TEAM_PROJECT_NAME),
  },
  {
    ...LEADER_PROJECTS,
    name: 'team-offline',
    isOffline: true,
    runSteps: async (page, t) => {
      await openTeamTab(page, t);
      await clickButtons(page, t('team:invite.action'));
    },
  },
  {
    ...LEADER_PROJECTS,
    name: 'team-invite',
    runSteps: async (page, t) => {
      await openTeamTab(page, t);
      await clickButtons(page, t('team:invite.action'));
      await page.getByText(t('team:invite.share')).waitFor();
    },
  },
  { ...LEADER_PROJECTS, name: 'team-member-actions', runSteps: openMemberSheet },
  {
    ...LEADER_PROJECTS,
    name: 'team-remove-long',
    hasLongValues: true,
    runSteps: async (page, t) => {
      await openMemberSheet(page, t);
      await clickButtons(page, t('team:remove.action'));
    },
  },
  {
    ...WORKER_PROJECTS,
    name: 'team-visibility',
    runSteps: async (page, t) => {
      await openTeamTab(page, t);
      await page.getByText(t('team:leave.action')).scrollIntoViewIfNeeded();
    },
  },
  {
    ...WORKER_PROJECTS,
    name: 'team-personal',
    runSteps: (page, t) => openProjectTab(page, t('team:tab'), PERSONAL_PROJECT_NAME),
  },
  {
    name: 'join-unknown-code',
    login: 'newUser',
    path: '/join/ABCD2345',
    runSteps: (page, t) => page.getByText(t('errors:invite_not_found')).waitFor(),
  },
  {
    ...JOIN_TEAM,
    name: 'join-offline',
    isOffline: true,
    runSteps: (page, t) => submitInviteCode(page, t, 'ABCD2345'),
  },
  { ...JOIN_TEAM, name: 'join-preview', runSteps: openInvitePreview },
  { ...JOIN_TEAM, name: 'join-preview-long', hasLongValues: true, runSteps: openInvitePreview },
  {
    name: 'join-web-page',
    login: null,
    path: '/',
    runSteps: (page, _t, server) => page.goto(`${server.url}/join/ABCD2345`),
  },
];
