import {expect, test} from '@veduta/test/harness/fixtures';

test('1. A fresh install with location allowed shows the current city’s weather and an empty Gallery', async ({app}) => {
  await app.completeOnboarding();

  await expect(app.getButton('Paris, change city')).toBeVisible();
  await expect(app.screen.getByText(/^Feels like −?\d+°$/)).toBeVisible();
  await expect(app.screen.getByRole('list', {name: '24 hours'}).getByRole('listitem')).toHaveCount(24);
  await expect(app.screen.getByRole('list', {name: '10 days'}).getByRole('listitem')).toHaveCount(10);
  await expect(app.screen.getByText(/^Sunrise\d\d:\d\d$/)).toBeVisible();
  await expect(app.screen.getByText(/^Sunset\d\d:\d\d$/)).toBeVisible();

  await app.openTab('Gallery');
  await expect(app.screen.getByRole('heading', {name: 'No scenes yet'})).toBeVisible();
});
