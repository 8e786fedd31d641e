import type {Page} from '@playwright/test';
import sharp from 'sharp';

import type {AppDriver} from '@veduta/test/harness/AppDriver';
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

/** In the browser preview, Photos and the share sheet are downloads. */
async function exportImage(app: AppDriver, page: Page, buttonName: string) {
  const downloadPromise = page.waitForEvent('download');
  await app.getButton(buttonName).click();
  const download = await downloadPromise;
  return sharp(await download.path()).metadata();
}

test('saves a wallpaper with the proportions of the screen while offline', async ({app, page}) => {
  await restartOffline(app, page);

  const {width, height} = await exportImage(app, page, 'Save as wallpaper');

  expect(width / height).toBeCloseTo(390 / 844, 2);
});

test('shares a 1080 × 1920 Story card while offline', async ({app, page}) => {
  await restartOffline(app, page);

  expect(await exportImage(app, page, 'Share Story card')).toMatchObject({format: 'jpeg', width: 1080, height: 1920});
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
