import type { Page } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/seed/testLogins';
import type { Translate } from '@/test/browser/BrowserDevice';
import type { RealServer } from '@/test/RealServer';
import { createHttpClient } from '@/test/testBackend';

import type { Scene } from '../scene';

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function openDocumentsTab(page: Page, t: Translate): Promise<void> {
  await clickButton(page, '한빛아파트 2공구');
  await page.getByRole('tab', { name: t('documents:tab') }).click();
}

async function openContract(page: Page, t: Translate): Promise<void> {
  await openDocumentsTab(page, t);
  await clickButton(page, t('documents:types.contract'));
  await page.getByRole('button', { name: t('common:share') }).waitFor();
}

async function acknowledgeContract(page: Page, t: Translate): Promise<void> {
  await openContract(page, t);
  await clickButton(page, t('documents:acknowledgement.action'));
  await clickButton(page, t('documents:acknowledgement.confirm'));
  await page.getByText(t('documents:acknowledgement.title')).waitFor({ state: 'detached' });
}

function openPayslip(page: Page, t: Translate): Promise<void> {
  return clickButton(page, t('documents:types.payslip'));
}

async function readPayslip(page: Page, t: Translate): Promise<void> {
  await openPayslip(page, t);
  await page.getByRole('button', { name: t('common:share') }).waitFor();
}

/** Creates an unlinked project first, because the demo team's project is linked. */
async function openLinkSheet(page: Page, t: Translate, server: RealServer): Promise<void> {
  const { identifier } = TEST_LOGINS.leader;
  const { body: session } = await createHttpClient(server).post('/dev/sessions', { identifier });
  const projectId = crypto.randomUUID();
  await createHttpClient(server, session.token).put(`/projects/${projectId}`, {
    type: 'team',
    name: '미사 지식산업센터',
    defaultWageKrw: 230_000,
    startDate: '2026-01-05',
  });
  await page.goto(`/project/${projectId}?tab=team`);
  await clickButton(page, t('company:link.title'));
}

async function createLinkCode(page: Page, t: Translate, server: RealServer): Promise<void> {
  await openLinkSheet(page, t, server);
  await clickButton(page, t('company:link.create'));
  await page.getByRole('button', { name: t('company:code.share') }).waitFor();
}

async function scrollToCompany(page: Page, t: Translate): Promise<void> {
  await clickButton(page, '한빛아파트 2공구');
  await page.getByRole('tab', { name: t('team:tab'), exact: true }).click();
  await page
    .getByText(t('company:linkedSince', { date: '' }).trim())
    .last()
    .scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  { name: 'documents-badge', login: 'worker', path: '/' },
  { name: 'documents-list', login: 'worker', path: '/projects', runSteps: openDocumentsTab },
  { name: 'documents-empty', login: 'helper', path: '/projects', runSteps: openDocumentsTab },
  { name: 'document-contract', login: 'worker', path: '/projects', runSteps: openContract },
  { name: 'document-offline', login: 'worker', path: '/', isOffline: true, runSteps: openPayslip },
  { name: 'document-withdrawn', login: 'worker', path: '/document/withdrawn' },
  { name: 'document-payslip', login: 'worker', path: '/', runSteps: readPayslip },
  {
    name: 'document-acknowledged',
    login: 'worker',
    path: '/projects',
    runSteps: acknowledgeContract,
  },
  { name: 'company-link', login: 'leader', path: '/', runSteps: openLinkSheet },
  { name: 'company-card', login: 'worker', path: '/projects', runSteps: scrollToCompany },
  { name: 'company-code', login: 'leader', path: '/', runSteps: createLinkCode },
];
