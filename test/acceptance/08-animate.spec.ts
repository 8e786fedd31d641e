import {expect, test} from '@veduta/test/harness/fixtures';
import {expectPlaybackToAdvance} from '@veduta/test/harness/video';

test('8. Animate makes a 5-credit video that is linked to its scene and plays', async ({app, page}) => {
  await app.completeOnboarding();
  await app.addPackCredits(7);
  await app.generateScene();

  await app.getButton('Animate, 5 credits').click();
  await expect(app.screen.getByRole('heading', {name: 'Animating Paris'})).toBeVisible();
  await app.waitForScene();

  await app.getButton(/^Play\./).click();
  await expectPlaybackToAdvance(page);
  const {scenes} = await app.sendRequest('GET', '/scenes');
  expect(scenes[0]).toMatchObject({kind: 'video', status: 'done', costCredits: 5, parentSceneId: scenes[1].id});
  await app.getButton('View the still scene').click();
  await expect(app.getButton('Watch the video')).toBeVisible();
  await app.expectBalance(1);
});
