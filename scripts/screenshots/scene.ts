import type { Page } from '@playwright/test';

import type { TestLoginKey } from '@/dev/seed/testLogins';
import type { BrowserDeviceOptions, Translate } from '@/test/browser/BrowserDevice';
import type { RealServer } from '@/test/RealServer';

/** One state of one screen. Each file in scenes/ exports a `scenes` array. */
export interface Scene extends Pick<BrowserDeviceOptions, 'geolocation'> {
  /** Unique and in kebab case; the screenshot's file name starts with it. */
  name: string;
  /** A test login, another user of the demo data, or null for a signed-out device. */
  login: TestLoginKey | { identifier: string } | null;
  path: string;
  /** Goes offline after the first sync, before `runSteps`. */
  isOffline?: boolean;
  /** API requests whose path starts with this value get status 500. */
  failingApiPath?: string;
  /** Displays 60-character project names, long user and company names, and the maximum wage. */
  hasLongValues?: boolean;
  runSteps?: (page: Page, t: Translate, server: RealServer) => Promise<unknown>;
}
