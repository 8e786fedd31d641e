import {test as base, expect, type Page} from '@playwright/test';

import {API_URL_KEY} from '@veduta/dev/browser/storageKeys';
import type {PainterMode} from '@veduta/dev/painterMode';
import {startTemporaryServer} from '@veduta/dev/server/temporaryServer';
import {AppDriver} from '@veduta/test/harness/AppDriver';

/** Pictures and videos are painted at this fraction of their width, to keep the tests quick. */
const PAINTER_SCALE = 0.25;

/** Fails the test if the app throws an uncaught error. */
async function runApp(page: Page, {apiUrl, painterMode}: {apiUrl: string; painterMode: PainterMode}, runTest: (app: AppDriver) => Promise<void>) {
  const pageErrors: Error[] = [];
  page.on('pageerror', error => pageErrors.push(error));
  await page.context().addInitScript(([key, url]) => localStorage.setItem(key, url), [API_URL_KEY, apiUrl]);
  const app = new AppDriver(page, apiUrl);
  await app.setPainterMode(painterMode);
  await runTest(app);
  expect(pageErrors).toEqual([]);
}

export const test = base.extend<{app: AppDriver; otherApp: AppDriver; painterMode: PainterMode}, {apiUrl: string}>({
  apiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const server = await startTemporaryServer({painterMode: 'quick', painterScale: PAINTER_SCALE, environment: {LOG_LEVEL: 'silent'}});
      await use(server.url);
      await server.stop();
    },
    {scope: 'worker'},
  ],
  // eslint-disable-next-line no-empty-pattern
  baseURL: ({}, use) => use(process.env.APP_URL),
  painterMode: ['real', {option: true}],
  app: [({page, apiUrl, painterMode}, use) => runApp(page, {apiUrl, painterMode}, use), {auto: true}],
  /** A second phone, with storage of its own. */
  async otherApp({browser, apiUrl, painterMode}, use) {
    const page = await browser.newPage();
    await runApp(page, {apiUrl, painterMode}, use);
    await page.close();
  },
});

export {expect};
