import { expect } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from './fixtures';

test.use({ hasDemoData: true });

// Uses touch events, because a mouse drag also clicks the day on which it started.
async function swipeRight(page) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x: 60, y: 330 }]);
  for (const x of [100, 160, 220, 280]) await sendTouch('touchMove', [{ x, y: 330 }]);
  await sendTouch('touchEnd', []);
}

test('each swipe on the calendar goes back one month', async ({ openDevice }) => {
  const { identifier } = TEST_LOGINS.worker;
  const { page } = await openDevice({ identifier, path: '/career?period=2026-03', language: 'en' });
  await page.getByText('March 2026').waitFor();

  await swipeRight(page);
  await page.getByText('February 2026').waitFor();
  await swipeRight(page);

  await expect(page.getByText('January 2026')).toBeVisible();
});
