import {test as base, expect} from '@playwright/test';

import {API_URL_KEY} from '@veduta/dev/browser/storageKeys';
import type {PainterMode} from '@veduta/dev/painterMode';
import {startTemporaryServer} from '@veduta/dev/server/temporaryServer';
import {AppDriver} from '@veduta/test/harness/AppDriver';

/** Pictures and videos are painted at this fraction of their width, to keep the tests quick. */
const PAINTER_SCALE = 0.25;

export const test = base.extend<{app: AppDriver; painterMode: PainterMode}, {apiUrl: string}>({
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
  app: [
    async ({page, context, apiUrl, painterMode}, use) => {
      const pageErrors: Error[] = [];
      page.on('pageerror', error => pageErrors.push(error));
      await context.addInitScript(([key, url]) => localStorage.setItem(key, url), [API_URL_KEY, apiUrl]);
      const app = new AppDriver(page, apiUrl);
      await app.setPainterMode(painterMode);
      await use(app);
      expect(pageErrors).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
