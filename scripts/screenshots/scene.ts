import type { Page } from '@playwright/test';

import type { TestLoginKey } from '@/dev/seed/testLogins';
import type { BrowserDeviceOptions, Translate } from '@/test/browser/BrowserDevice';
import type { RealServer } from '@/test/RealServer';

/** One state of one screen. Each file in scenes/ exports a `scenes` array. */
export interface Scene extends Pick<BrowserDeviceOptions, 'geolocation'> {
  /** Unique and in kebab case; the screenshot's file name starts with it. */
  name: string;
  /** Null for a signed-out device. */
  login: TestLoginKey | null;
  path: string;
  /** Goes offline after the first sync, before `runSteps`. */
  isOffline?: boolean;
  /** API requests whose path starts with this value get status 500. */
  failingApiPath?: string;
  runSteps?: (page: Page, t: Translate, server: RealServer) => Promise<unknown>;
}
