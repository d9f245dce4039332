// Writes screenshots/<scene>.<language>.<width>.png. Filter by scene and language with
// `npm run screenshots -- --grep 'home ko'`, and by size with SCREENSHOT_WIDTH=360.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { languageSchema } from '@harupum/domain/account';
import { test } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/seed/testLogins';
import { BrowserDevice, PHONE_VIEWPORT } from '@/test/browser/BrowserDevice';
import { RealServer } from '@/test/RealServer';

import { checkAccessibility } from './checkAccessibility';
import { routeLongValues } from './longValues';
import { PageMonitor } from './PageMonitor';
import type { Scene } from './scene';

const { SCREENSHOT_DIRECTORY = 'screenshots', SCREENSHOT_WIDTH } = process.env;
const SMALL_VIEWPORT = { width: 360, height: 640 };
const VIEWPORTS = [SMALL_VIEWPORT, PHONE_VIEWPORT].filter(
  ({ width }) => !SCREENSHOT_WIDTH || width === Number(SCREENSHOT_WIDTH),
);

async function loadScenes(): Promise<Scene[]> {
  const fileNames = readdirSync(join(import.meta.dirname, 'scenes'));
  const modules: { scenes: Scene[] }[] = await Promise.all(
    fileNames.map((fileName) => import(`./scenes/${fileName}`)),
  );
  return modules.flatMap(({ scenes }) => scenes);
}

function getIdentifier({ login }: Scene): string | undefined {
  return typeof login === 'string' ? TEST_LOGINS[login].identifier : login?.identifier;
}

async function openScene(
  scene: Scene,
  device: BrowserDevice,
  server: RealServer,
  monitor: PageMonitor,
): Promise<void> {
  const { page, t } = device;
  if (scene.hasLongValues) await routeLongValues(page, server.url);
  if (scene.failingApiPath) {
    await page.route(
      (url) => url.href.startsWith(server.url + scene.failingApiPath),
      (route) =>
        route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Scripted error' } }),
    );
  }
  // What the steps scroll into view at this size is also in view at the larger size.
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.goto(scene.path);
  await page.waitForFunction(() => document.body.innerText.trim() !== '');
  await monitor.waitUntilIdle();
  if (scene.isOffline) {
    // A route handler would answer even while the device is offline.
    await page.unrouteAll();
    await device.setOnline(false);
  }
  await scene.runSteps?.(page, t, server);
}

let sharedServer: RealServer | undefined;

async function closeSharedServer(): Promise<void> {
  await sharedServer?.close();
  sharedServer = undefined;
}

test.afterAll(closeSharedServer);

for (const scene of await loadScenes()) {
  for (const language of languageSchema.options) {
    test(`${scene.name} ${language}`, async ({ browser }) => {
      sharedServer ??= await RealServer.start({ hasDemoData: true });
      const device = await BrowserDevice.open(browser, sharedServer, {
        identifier: getIdentifier(scene),
        language,
        geolocation: scene.geolocation,
      });
      const monitor = new PageMonitor(device.page);
      try {
        await openScene(scene, device, sharedServer, monitor);
        await monitor.waitUntilIdle();
        await checkAccessibility(device.page);
      } finally {
        // After a failed step, the screenshots show where the scene stopped.
        for (const viewport of VIEWPORTS) {
          await device.page.setViewportSize(viewport);
          await monitor.waitUntilIdle();
          const fileName = `${scene.name}.${language}.${viewport.width}.png`;
          await device.page.screenshot({ path: join(SCREENSHOT_DIRECTORY, fileName) });
        }
        await device.close();
        // Every scene starts from the unchanged demo data.
        if (monitor.hasSentWrite) await closeSharedServer();
      }
    });
  }
}
