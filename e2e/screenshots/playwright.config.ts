import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  globalSetup: ['../support/globalSetup', '../support/seedSetup'],
  timeout: 300_000,
  projects: [
    { name: 'pictures', use: { deviceScaleFactor: 2 } },
    { name: 'accessibility' },
  ],
});
