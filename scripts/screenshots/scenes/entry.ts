import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';
import { clickButtons, scrollToText } from '../steps';

async function addExpense(page: Page, t: Translate, amount: string, memo: string): Promise<void> {
  await clickButtons(page, t('expenses:add'));
  await page.getByLabel(t('expenses:amount'), { exact: true }).last().fill(amount);
  await page.getByLabel(t('expenses:memo'), { exact: true }).last().fill(memo);
}

async function addExpenses(page: Page, t: Translate): Promise<void> {
  await addExpense(page, t, '12000', '함바 점심');
  await addExpense(page, t, '4500', '오후 새참');
}

async function reopenEntry(page: Page, t: Translate): Promise<void> {
  await clickButtons(page, t('common:save'));
  await page
    .getByRole('button', { name: t('common:pending') })
    .last()
    .click();
  await page.getByText(t('common:saved'), { exact: true }).waitFor({ state: 'hidden' });
}

async function scrollToEnd(page: Page, t: Translate): Promise<void> {
  await reopenEntry(page, t);
  await page.getByRole('button', { name: t('journal:delete.action') }).scrollIntoViewIfNeeded();
}

async function openDeleteSheet(page: Page, t: Translate): Promise<void> {
  await reopenEntry(page, t);
  await clickButtons(page, t('journal:delete.action'));
  await page.getByText(t('journal:delete.title')).waitFor();
}

async function changeDate(page: Page, t: Translate): Promise<void> {
  await reopenEntry(page, t);
  await page.getByRole('button', { name: t('journal:entry.date') }).click();
  await page.locator('input[type=date]').fill('2020-03-02');
  await clickButtons(page, t('common:confirm'));
  await page.getByText(t('journal:move.notice')).waitFor();
}

async function restoreDraft(page: Page, t: Translate): Promise<void> {
  await addExpense(page, t, '12000', '함바 점심');
  await page.goto('/');
  await page.getByText(t('expenses:hint')).scrollIntoViewIfNeeded();
}

async function saveInvalidWage(page: Page, t: Translate): Promise<void> {
  await page.getByLabel(t('journal:entry.wage'), { exact: true }).fill('10000001');
  await clickButtons(page, t('common:save'));
  await scrollToText(page, t('journal:entry.wage'));
}

const NEW_ENTRY = { login: 'worker', path: '/entry' } as const;

export const scenes: Scene[] = [
  { ...NEW_ENTRY, name: 'entry-expenses', runSteps: addExpenses },
  { ...NEW_ENTRY, name: 'entry-end', isOffline: true, runSteps: scrollToEnd },
  { ...NEW_ENTRY, name: 'entry-date-change', isOffline: true, runSteps: changeDate },
  { ...NEW_ENTRY, name: 'entry-delete', isOffline: true, runSteps: openDeleteSheet },
  { ...NEW_ENTRY, name: 'entry-draft', runSteps: restoreDraft },
  { ...NEW_ENTRY, name: 'entry-invalid', runSteps: saveInvalidWage },
  { ...NEW_ENTRY, name: 'entry-long', hasLongValues: true },
  { ...NEW_ENTRY, name: 'entry-no-projects', login: 'newUser' },
];
