import { defineConfig } from '@playwright/test';

import browserTestConfig from '../../test/browser/playwright.config.ts';

export default defineConfig(browserTestConfig, {
  testMatch: 'captureScenes.ts',
  fullyParallel: true,
  workers: '75%',
  // Metro builds the PDF renderer when the first scene opens a document.
  use: { actionTimeout: 30_000 },
});
