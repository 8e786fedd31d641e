import sharp from 'sharp';

import {buildScene} from '@veduta/domain/testing/buildScene';
import {expect, test} from '@veduta/test/harness/fixtures';

const SCENE_COUNT = 5000;
const SCENE_INTERVAL_MS = 6 * 3600 * 1000;
const MIN_VISIBLE_TILE_COUNT = 6;
const MAX_MOUNTED_TILE_COUNT = 100;

/** Also matches hidden tiles. */
const getTiles = app => app.screen.locator('button[aria-label^="Miniature scene"]');

test.beforeEach(async ({app, page}) => {
  const scenes = Array.from({length: SCENE_COUNT}, (_, index) => buildScene({createdAt: new Date(Date.now() - index * SCENE_INTERVAL_MS).toISOString()}));
  const jpeg = await sharp({create: {width: 9, height: 16, channels: 3, background: 'navy'}})
    .jpeg()
    .toBuffer();
  // The sync ends while the Gallery is on screen, as it does after a Restore.
  await page.route('**/scenes/changes*', async route => {
    await page.waitForURL(/gallery|scenes/);
    await route.fulfill({json: {scenes, deletedIds: [], isReset: true, cursor: 'end', hasMore: false}});
  });
  await page.route('**/files/**', route => route.fulfill({body: jpeg, contentType: 'image/jpeg'}));
  await app.completeOnboarding();
  await app.openTab('Gallery');
  await expect(app.screen.getByText('5,000 scenes')).toBeVisible();
});

test('mounts only nearby tiles of 5,000 scenes', async ({app}) => {
  await expect.poll(() => getTiles(app).count()).toBeGreaterThanOrEqual(MIN_VISIBLE_TILE_COUNT);
  expect(await getTiles(app).count()).toBeLessThan(MAX_MOUNTED_TILE_COUNT);
});

test('mounts no more tiles while another screen covers the Gallery', async ({app}) => {
  await getTiles(app).first().click();
  await app.waitForScene();

  const tileCount = await getTiles(app).count();
  expect(tileCount).toBeGreaterThan(0);
  expect(tileCount).toBeLessThan(MAX_MOUNTED_TILE_COUNT);
});

test('mounts only nearby thumbnails in the filmstrip', async ({app}) => {
  await getTiles(app).first().click();
  await expect(app.screen.getByRole('radio', {checked: true})).toBeVisible();

  expect(await app.screen.getByRole('radio').count()).toBeLessThan(MAX_MOUNTED_TILE_COUNT);
});
