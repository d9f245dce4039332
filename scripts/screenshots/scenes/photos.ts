import type { Page } from '@playwright/test';

import { drawSitePicture } from '@/dev/seed/sitePictures';
import type { Translate } from '@/test/browser/BrowserDevice';

import type { Scene } from '../scene';
import { clickButtons } from '../steps';
import {
  EMPTY_TEAM_LEADER,
  EMPTY_TEAM_PROJECT_NAME,
  openProjectTab,
  PERSONAL_PROJECT_NAME,
} from '../teamSteps';

async function waitForImages(page: Page): Promise<void> {
  await page.locator('img[src^="blob:"]').first().waitFor();
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
}

function openPhotosTab(page: Page, t: Translate): Promise<void> {
  return openProjectTab(page, t('photos:tab'));
}

function createEmptyScene(filter: 'team' | 'issues' | 'journal'): Scene {
  return {
    name: `photos-${filter}-empty`,
    login: EMPTY_TEAM_LEADER,
    path: '/projects',
    runSteps: async (page, t) => {
      await openProjectTab(page, t('photos:tab'), EMPTY_TEAM_PROJECT_NAME);
      await page.getByRole('radio', { name: t(`photos:filters.${filter}`) }).click();
    },
  };
}

async function openFeed(page: Page, t: Translate): Promise<void> {
  await openPhotosTab(page, t);
  await waitForImages(page);
}

async function openJournalPhotos(page: Page, t: Translate): Promise<void> {
  await openProjectTab(page, t('photos:tab'), PERSONAL_PROJECT_NAME);
  await waitForImages(page);
}

async function openEntryPhotos(page: Page, t: Translate): Promise<void> {
  await openJournalPhotos(page, t);
  await clickButtons(page, t('photos:journal.openEntry'));
  await page.getByText(t('photos:field.hint')).scrollIntoViewIfNeeded();
}

async function openViewer(page: Page, t: Translate): Promise<void> {
  await openFeed(page, t);
  await clickButtons(page, t('photos:viewer.open'));
  await page.getByRole('dialog').locator('img').waitFor();
}

async function openCamera(page: Page, t: Translate): Promise<void> {
  await openFeed(page, t);
  await clickButtons(page, t('photos:takePhoto'));
  await page.getByRole('button', { name: t('photos:camera.shutter'), disabled: false }).waitFor();
}

async function pickFeedPhoto(page: Page, t: Translate): Promise<void> {
  await openPhotosTab(page, t);
  const fileChooser = page.waitForEvent('filechooser');
  await clickButtons(page, t('photos:openGallery'));
  await (
    await fileChooser
  ).setFiles({ name: 'site.jpg', mimeType: 'image/jpeg', buffer: await drawSitePicture('tower') });
  await page.getByRole('textbox', { name: t('photos:form.caption') }).fill('철근 양중 시작합니다.');
}

async function postFeedPhoto(page: Page, t: Translate): Promise<void> {
  await pickFeedPhoto(page, t);
  await clickButtons(page, t('photos:form.submit'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function openFailedPhotos(page: Page, t: Translate): Promise<void> {
  await page.route('**/photos', (route) =>
    route.fulfill({ status: 413, headers: { 'access-control-allow-origin': '*' } }),
  );
  await postFeedPhoto(page, t);
  await page.getByText(t('errors:photo_too_large')).waitFor();
  await clickButtons(page, t('common:back'));
  await page.getByRole('tab', { name: t('common:tabs.home') }).click();
  await clickButtons(page, t('photos:failed.review'));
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
  { ...start, name: 'photos-feed-long', hasLongValues: true, runSteps: openFeed },
  {
    ...start,
    name: 'photos-error',
    failingApiPath: '/photos',
    runSteps: async (page, t) => {
      await openPhotosTab(page, t);
      await page.getByText(t('common:loadFailed')).waitFor();
    },
  },
  { name: 'photos-failed-empty', login: 'worker', path: '/failed-photos' },
  createEmptyScene('team'),
  createEmptyScene('issues'),
  createEmptyScene('journal'),
];
