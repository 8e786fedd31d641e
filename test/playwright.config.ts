import {defineConfig} from '@playwright/test';

import {findChromium} from '@veduta/painter/host/findChromium';

/** These need no dev panel, so they run in a window of a phone's size. Every other file runs beside the panel. */
const PHONE_WINDOW_FILES = ['acceptance/0[1-47-9]-*.spec.ts', 'features/{gallery,jobs,largeGallery,lostDatabase,twoPhones}.spec.ts'];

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
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  projects: [
    {name: 'phone', testMatch: PHONE_WINDOW_FILES, use: {viewport: {width: 390, height: 844}, hasTouch: true}},
    {name: 'panel', testIgnore: PHONE_WINDOW_FILES, use: {viewport: {width: 1440, height: 960}}},
  ],
  use: {
    launchOptions: {executablePath: findChromium(process.env.CHROMIUM_PATH)},
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    geolocation: {latitude: 48.858, longitude: 2.3},
    permissions: ['geolocation'],
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
});
