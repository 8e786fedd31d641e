import {expect, test} from '@veduta/test/harness/fixtures';

test('10. In airplane mode, the app opens with the cached weather and its update time, and Generate is disabled', async ({app, page}) => {
  const weatherResponse = page.waitForResponse(response => response.url().includes('/weather?lat=') && response.request().method() === 'GET');
  await app.completeOnboarding();
  const {fetchedAt} = await (await weatherResponse).json();
  const [updateTime] = /\d\d:\d\d/.exec(fetchedAt);
  const feelsLike = await app.screen.getByText(/^Feels like/).textContent();

  await app.panel.getByRole('switch', {name: 'Offline'}).click();
  await page.reload();

  await expect(app.screen.getByText(feelsLike, {exact: true})).toBeVisible();
  await expect(app.screen.getByText(/^Offline · Updated/).first()).toContainText(updateTime);
  await app.openTab('Create');
  await expect(app.getButton('Connect to generate')).toBeDisabled();
});
