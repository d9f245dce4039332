import type { Page } from '@playwright/test';

import { drawSitePicture } from '@/dev/seed/sitePictures';
import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function waitForImages(page: Page): Promise<void> {
  await page.locator('img[src^="blob:"]').first().waitFor();
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
}

async function openPhotosTab(page: Page, t: Translate, projectName: RegExp): Promise<void> {
  await clickButton(page, projectName);
  await page.getByRole('tab', { name: t('photos:tab') }).click();
}

async function openFeed(page: Page, t: Translate): Promise<void> {
  await openPhotosTab(page, t, /한빛아파트 2공구/);
  await waitForImages(page);
}

async function openJournalPhotos(page: Page, t: Translate): Promise<void> {
  await openPhotosTab(page, t, /성수동 상가 리모델링/);
  await waitForImages(page);
}

async function openEntryPhotos(page: Page, t: Translate): Promise<void> {
  await openJournalPhotos(page, t);
  await clickButton(page, t('photos:journal.openEntry'));
  await page.getByText(t('photos:field.hint')).scrollIntoViewIfNeeded();
}

async function openViewer(page: Page, t: Translate): Promise<void> {
  await openFeed(page, t);
  await clickButton(page, t('photos:viewer.open'));
  await page.getByRole('dialog').locator('img').waitFor();
}

async function openCamera(page: Page, t: Translate): Promise<void> {
  await openFeed(page, t);
  await clickButton(page, t('photos:takePhoto'));
  await page.getByRole('button', { name: t('photos:camera.shutter'), disabled: false }).waitFor();
}

async function pickFeedPhoto(page: Page, t: Translate): Promise<void> {
  await openPhotosTab(page, t, /한빛아파트 2공구/);
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, t('photos:openGallery'));
  await (
    await fileChooser
  ).setFiles({ name: 'site.jpg', mimeType: 'image/jpeg', buffer: await drawSitePicture('tower') });
  await page.getByRole('textbox', { name: t('photos:form.caption') }).fill('철근 양중 시작합니다.');
}

async function postFeedPhoto(page: Page, t: Translate): Promise<void> {
  await pickFeedPhoto(page, t);
  await clickButton(page, t('photos:form.submit'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function openFailedPhotos(page: Page, t: Translate): Promise<void> {
  await page.route('**/photos', (route) =>
    route.fulfill({ status: 413, headers: { 'access-control-allow-origin': '*' } }),
  );
  await postFeedPhoto(page, t);
  await page.getByText(t('errors:photo_too_large')).waitFor();
  await clickButton(page, t('common:back'));
  await page.getByRole('tab', { name: t('common:tabs.home') }).click();
  await clickButton(page, t('photos:failed.review'));
  await waitForImages(page);
}

const start = { login: 'worker', path: '/projects' } as const;

export const scenes: Scene[] = [
  { ...start, name: 'photos-feed', runSteps: openFeed },
  { ...start, name: 'photos-journal', runSteps: openJournalPhotos },
  { ...start, name: 'photos-entry', runSteps: openEntryPhotos },
  { ...start, name: 'photos-viewer', runSteps: openViewer },
  { ...start, name: 'photos-camera', runSteps: openCamera },
  { ...start, name: 'photos-post', runSteps: pickFeedPhoto },
  { ...start, name: 'photos-offline', isOffline: true, runSteps: postFeedPhoto },
  { ...start, name: 'photos-failed', runSteps: openFailedPhotos },
];
