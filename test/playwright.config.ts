import {defineConfig} from '@playwright/test';

import {findChromium} from '@veduta/painter/host/findChromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  tsconfig: './tsconfig.json',
  globalSetup: './harness/servePreview.ts',
  outputDir: '../test-results',
  // Each worker runs its own server and painter, and one painter already keeps two cores busy.
  workers: 1,
  timeout: 300_000,
  expect: {timeout: 30_000},
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: {executablePath: findChromium(process.env.CHROMIUM_PATH)},
    actionTimeout: 30_000,
    viewport: {width: 1440, height: 960},
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    geolocation: {latitude: 48.858, longitude: 2.3},
    permissions: ['geolocation'],
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
});
