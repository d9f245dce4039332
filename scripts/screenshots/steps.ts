import type { Page } from '@playwright/test';

/** Clicks the first button with each of `names`, in order. A string must match exactly. */
export async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
}

/** Scrolls the last element whose text is `text` to the `block` position of its scroll view. */
export async function scrollToText(
  page: Page,
  text: string,
  block: 'start' | 'center' = 'center',
): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element, options) => element.scrollIntoView(options), { block });
}
