import type { Page } from '@playwright/test';

import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';

const PROJECT_FORM = { login: 'worker', path: '/project/new' } as const;

async function openPicker(
  page: Page,
  t: Translate,
  coordinates = '',
  zoomOutCount = 0,
): Promise<void> {
  await page.getByLabel(t('projects:site.latitude')).fill(coordinates);
  await page.getByRole('button', { name: t('map:open') }).click();
  await page.getByRole('img', { name: t('map:mapLabel') }).hover();
  for (let count = 0; count < zoomOutCount; count += 1) {
    await page.getByRole('button', { name: t('map:zoomOut') }).click();
  }
}

async function tapAndPanMap(page: Page, t: Translate): Promise<void> {
  await openPicker(page, t, '37.5006, 126.9', 3);
  const map = page.getByRole('img', { name: t('map:mapLabel') });
  await map.click({ position: { x: 240, y: 140 } });
  await map.dragTo(map, {
    sourcePosition: { x: 200, y: 200 },
    targetPosition: { x: 100, y: 200 },
    steps: 10,
  });
}

export const scenes: Scene[] = [
  {
    ...PROJECT_FORM,
    name: 'map-form',
    runSteps: (page, t) => page.getByText(t('projects:site.radiusHint')).scrollIntoViewIfNeeded(),
  },
  {
    ...PROJECT_FORM,
    name: 'map-country',
    isOffline: true,
    runSteps: (page, t) => openPicker(page, t),
  },
  {
    ...PROJECT_FORM,
    name: 'map-province',
    runSteps: (page, t) => openPicker(page, t, '37.3, 126.8', 5),
  },
  { ...PROJECT_FORM, name: 'map-districts', runSteps: tapAndPanMap },
  {
    ...PROJECT_FORM,
    name: 'map-site',
    runSteps: (page, t) => openPicker(page, t, '35.1631, 129.1365'),
  },
];
