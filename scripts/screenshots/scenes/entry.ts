import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';

async function addExpense(page: Page, t: Translate, amount: string, memo: string): Promise<void> {
  await page.getByRole('button', { name: t('expenses:add') }).click();
  await page.getByLabel(t('expenses:amount'), { exact: true }).last().fill(amount);
  await page.getByLabel(t('expenses:memo'), { exact: true }).last().fill(memo);
}

async function addExpenses(page: Page, t: Translate): Promise<void> {
  await addExpense(page, t, '12000', '함바 점심');
  await addExpense(page, t, '4500', '오후 새참');
}

async function reopenEntry(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('common:save') }).click();
  await page
    .getByRole('button', { name: t('journal:pending') })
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
  await page.getByRole('button', { name: t('journal:delete.action') }).click();
  await page.getByText(t('journal:delete.title')).waitFor();
}

async function changeDate(page: Page, t: Translate): Promise<void> {
  await reopenEntry(page, t);
  await page.getByRole('button', { name: t('journal:entry.date') }).click();
  await page.locator('input[type=date]').fill('2020-03-02');
  await page.getByRole('button', { name: t('common:confirm'), exact: true }).click();
  await page.getByText(t('journal:move.notice')).waitFor();
}

async function restoreDraft(page: Page, t: Translate): Promise<void> {
  await addExpense(page, t, '12000', '함바 점심');
  await page.goto('/');
  await page.getByText(t('expenses:hint')).scrollIntoViewIfNeeded();
}

const newEntry = { login: 'worker', path: '/entry' } as const;

export const scenes: Scene[] = [
  { ...newEntry, name: 'entry-expenses', runSteps: addExpenses },
  { ...newEntry, name: 'entry-end', isOffline: true, runSteps: scrollToEnd },
  { ...newEntry, name: 'entry-date-change', isOffline: true, runSteps: changeDate },
  { ...newEntry, name: 'entry-delete', isOffline: true, runSteps: openDeleteSheet },
  { ...newEntry, name: 'entry-draft', runSteps: restoreDraft },
];
