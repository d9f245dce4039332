import { buffer } from 'node:stream/consumers';

import { PDF_MIME_TYPE } from '@harupum/domain/document';
import type { Page } from '@playwright/test';
import PDFDocument from 'pdfkit';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';
import { clickButtons, scrollToText } from '../steps';
import { EMPTY_TEAM_LEADER, EMPTY_TEAM_PROJECT_NAME, openProjectTab } from '../teamSteps';

const WORKER_HOME = { login: 'worker', path: '/' } as const;
const WORKER_PROJECTS = { login: 'worker', path: '/projects' } as const;
const UNLINKED_PROJECTS = { login: EMPTY_TEAM_LEADER, path: '/projects' } as const;

function openDocumentsTab(page: Page, t: Translate): Promise<void> {
  return openProjectTab(page, t('documents:tab'));
}

async function openContract(page: Page, t: Translate): Promise<void> {
  await openDocumentsTab(page, t);
  await clickButtons(page, new RegExp(t('documents:types.contract')));
  await page.getByRole('button', { name: t('common:share') }).waitFor();
}

async function acknowledgeContract(page: Page, t: Translate): Promise<void> {
  await openContract(page, t);
  await clickButtons(
    page,
    t('documents:acknowledgement.action'),
    t('documents:acknowledgement.confirm'),
  );
  await page.getByText(t('documents:acknowledgement.title')).waitFor({ state: 'detached' });
}

function openPayslip(page: Page, t: Translate): Promise<void> {
  return clickButtons(page, new RegExp(t('documents:types.payslip')));
}

async function readPayslip(page: Page, t: Translate): Promise<void> {
  await openPayslip(page, t);
  await page.getByRole('button', { name: t('common:share') }).waitFor();
}

async function openEncryptedPayslip(page: Page, t: Translate): Promise<void> {
  const pdf = new PDFDocument({ userPassword: '730415' });
  pdf.end();
  const body = await buffer(pdf);
  await page.route('**/documents/*/file', (route) =>
    route.fulfill({ contentType: PDF_MIME_TYPE, body }),
  );
  await openPayslip(page, t);
  await page.getByText(t('documents:password.required')).waitFor();
}

async function submitIncorrectPassword(page: Page, t: Translate): Promise<void> {
  await openEncryptedPayslip(page, t);
  await page.getByLabel(t('documents:password.label'), { exact: true }).fill('000000');
  await clickButtons(page, t('documents:password.submit'));
  await page.getByText(t('documents:password.incorrect')).waitFor();
}

async function openLinkSheet(page: Page, t: Translate): Promise<void> {
  await openProjectTab(page, t('team:tab'), EMPTY_TEAM_PROJECT_NAME);
  await clickButtons(page, new RegExp(t('company:link.title')));
}

async function createLinkCode(page: Page, t: Translate): Promise<void> {
  await openLinkSheet(page, t);
  await clickButtons(page, t('company:link.create'));
  await page.getByRole('button', { name: t('company:code.share') }).waitFor();
}

async function scrollToCompany(page: Page, t: Translate): Promise<void> {
  await openProjectTab(page, t('team:tab'));
  await scrollToText(page, t('team:company'), 'start');
}

export const scenes: Scene[] = [
  { ...WORKER_HOME, name: 'documents-badge' },
  { ...WORKER_PROJECTS, name: 'documents-list', runSteps: openDocumentsTab },
  { name: 'documents-empty', login: 'helper', path: '/projects', runSteps: openDocumentsTab },
  { ...WORKER_PROJECTS, name: 'document-contract', runSteps: openContract },
  { ...WORKER_HOME, name: 'document-offline', isOffline: true, runSteps: openPayslip },
  { name: 'document-withdrawn', login: 'worker', path: '/document/withdrawn' },
  { ...WORKER_HOME, name: 'document-password', runSteps: openEncryptedPayslip },
  { ...WORKER_HOME, name: 'document-password-error', runSteps: submitIncorrectPassword },
  { ...WORKER_HOME, name: 'document-payslip', runSteps: readPayslip },
  { ...WORKER_PROJECTS, name: 'document-acknowledged', runSteps: acknowledgeContract },
  { ...UNLINKED_PROJECTS, name: 'company-link', runSteps: openLinkSheet },
  { ...WORKER_PROJECTS, name: 'company-card', runSteps: scrollToCompany },
  { ...WORKER_PROJECTS, name: 'company-card-long', hasLongValues: true, runSteps: scrollToCompany },
  { ...UNLINKED_PROJECTS, name: 'company-code', runSteps: createLinkCode },
];
