import type { Page } from '@playwright/test';

import { clickButtons } from './steps';

export const TEAM_PROJECT_NAME = /한빛아파트 2공구/;
export const PERSONAL_PROJECT_NAME = /성수동 상가 리모델링/;

/** The leader of a demo team that has no members, content or company yet. */
export const EMPTY_TEAM_LEADER = { identifier: 'leader2@harupum.test' };
export const EMPTY_TEAM_PROJECT_NAME = /송기태/;

/** Starts on the Projects tab. */
export async function openProjectTab(
  page: Page,
  tabLabel: string,
  projectName = TEAM_PROJECT_NAME,
): Promise<void> {
  await clickButtons(page, projectName);
  // A tab's accessible name includes its badge count.
  await page.getByRole('tab').getByText(tabLabel, { exact: true }).click();
}

/** Answers each later request whose URL matches `urlPattern` with a page of no items. */
export async function routeEmptyList(page: Page, urlPattern: RegExp): Promise<void> {
  await page.route(urlPattern, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
}
