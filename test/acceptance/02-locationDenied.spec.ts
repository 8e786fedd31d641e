import {expect, test} from '@veduta/test/harness/fixtures';

test('2. With location denied, a searched city’s forecast loads and no prompt repeats', async ({app, context, page}) => {
  await context.clearPermissions();
  // Headless Chromium has no permission prompt, so this replaces the call that would show it with a user who refuses.
  let promptCount = 0;
  await page.exposeFunction('refuseLocationPrompt', async () => {
    promptCount += 1;
    await context.grantPermissions([]);
  });
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = (_onSuccess, onError) =>
      window.refuseLocationPrompt().then(() => onError({code: GeolocationPositionError.PERMISSION_DENIED, PERMISSION_DENIED: 1}));
  });
  await page.goto('/');
  await app.getButton('Continue').click();

  await app.screen.getByRole('searchbox').fill('lisbon');
  await app.getButton('Lisbon, Portugal').click();

  await expect(app.getButton('Lisbon, change city')).toBeVisible();
  await expect(app.screen.getByRole('list', {name: '10 days'}).getByRole('listitem')).toHaveCount(10);

  await page.reload();
  await app.getButton('Lisbon, change city').click();
  await expect(app.screen.getByText('Location is off for Veduta.')).toBeVisible();
  expect(promptCount).toBe(1);
});
