import {startTemporaryServer} from '@veduta/dev/server/temporaryServer';
import {exportImage} from '@veduta/test/harness/exports';
import {expect, test} from '@veduta/test/harness/fixtures';

test.use({painterMode: 'quick'});

let emptyServer;
test.beforeAll(async () => {
  emptyServer = await startTemporaryServer({painterMode: 'quick', environment: {LOG_LEVEL: 'silent'}});
});
test.afterAll(() => emptyServer.stop());

test('a scene can still be saved after a sync with an empty database', async ({app, page, apiUrl}) => {
  await app.completeOnboarding();
  await app.addPackCredits(1);
  await app.generateScene();

  await page.route(`${apiUrl}/**`, route => route.continue({url: route.request().url().replace(apiUrl, emptyServer.url)}));
  await page.reload();

  await expect(app.screen.getByText(/^Our server can’t find this scene/)).toBeVisible();
  await app.getButton('More actions').click();
  const picture = await exportImage(app, 'Save full-size picture');
  expect(await picture.metadata()).toMatchObject({format: 'jpeg'});
});
