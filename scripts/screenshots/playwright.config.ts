import { defineConfig } from '@playwright/test';

import browserTestConfig from '../../test/browser/playwright.config.ts';

export default defineConfig(browserTestConfig, { testMatch: 'captureScenes.ts' });
