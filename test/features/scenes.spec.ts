import type {Page} from '@playwright/test';

import type {AppDriver} from '@veduta/test/harness/AppDriver';
import {exportImage} from '@veduta/test/harness/exports';
import {expect, test} from '@veduta/test/harness/fixtures';

test.use({painterMode: 'quick'});

test.beforeEach(async ({app}) => {
  await app.completeOnboarding();
  await app.addPackCredits(5);
  await app.generateScene();
});

async function restartOffline(app: AppDriver, page: Page) {
  await app.panel.getByRole('switch', {name: 'Offline', exact: true}).click();
  await page.reload();
}

test('saves a wallpaper with the proportions of the screen while offline', async ({app, page}) => {
  await restartOffline(app, page);

  const wallpaper = await exportImage(app, 'Save as wallpaper');

  const {width, height} = await wallpaper.metadata();
  expect(width / height).toBeCloseTo(390 / 844, 2);
});

test('shares a 1080 × 1920 Story card while offline', async ({app, page}) => {
  await restartOffline(app, page);

  const card = await exportImage(app, 'Share Story card');

  expect(await card.metadata()).toMatchObject({format: 'jpeg', width: 1080, height: 1920});
});

test('deletes on the server, after reconnecting, a scene that was deleted offline', async ({app, page}) => {
  await restartOffline(app, page);
  await app.getButton('Delete').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete scene'}).click();
  await app.openTab('Gallery');
  await expect(app.screen.getByText('No scenes yet')).toBeVisible();

  await app.panel.getByRole('switch', {name: 'Offline', exact: true}).click();

  await expect.poll(() => app.sendRequest('GET', '/scenes')).toMatchObject({scenes: []});
});
