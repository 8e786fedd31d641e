import {expect, test} from '@veduta/test/harness/fixtures';

test('3. With a balance of 0, Generate opens Credits and creates no scene', async ({app}) => {
  await app.completeOnboarding();
  await app.openTab('Create');

  await app.getButton('Generate, Need 1 more').click();

  await expect(app.screen.getByRole('heading', {name: 'Credits', exact: true})).toBeVisible();
  expect(await app.sendRequest('GET', '/scenes')).toMatchObject({scenes: []});
});
