import {exportImage} from '@veduta/test/harness/exports';
import {expect, test} from '@veduta/test/harness/fixtures';

test.use({painterMode: 'quick'});

test.beforeEach(async ({app}) => {
  await app.completeOnboarding();
  await app.addPackCredits(10);
});

test('a double tap on a toast spends nothing', async ({app}) => {
  await app.generateScene();
  await exportImage(app, 'Save as wallpaper');
  const toast = app.getButton('Wallpaper saved to Photos');

  await toast.dblclick();

  await expect(toast).toBeHidden({timeout: 1000});
  expect((await app.sendRequest('GET', '/scenes')).scenes).toHaveLength(1);
});

test('Cancel refunds while a poll is stalled', async ({app, page}) => {
  await app.setPainterMode('hang');
  await app.openTab('Create');
  await page.route('**/scenes/changes*', () => undefined);
  await Promise.all([page.waitForRequest('**/scenes/changes*'), app.getButton('Generate, 1 credit').click()]);

  await app.getButton('Cancel').click();

  await expect(app.getButton('Cancelled. 1 credit refunded.')).toBeVisible({timeout: 10_000});
});

test('a Story card is shared after a restart', async ({app, page}) => {
  await app.generateScene();
  await page.reload();

  const card = await exportImage(app, 'Share Story card');

  expect(await card.metadata()).toMatchObject({width: 1080, height: 1920});
});
