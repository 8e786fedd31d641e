import {expect, test} from '@veduta/test/harness/fixtures';

test('4. With a balance of 5, a Standard Miniature appears in the Gallery and leaves 4', async ({app, page}) => {
  await app.completeOnboarding();
  await app.addPackCredits(5);

  await app.generateScene();

  await expect(app.screen.getByText('Miniature · Standard')).toBeVisible();
  await app.expectBalance(4);
  await page.goto('/gallery');
  const thumbnail = app.getButton(/^Miniature scene of Paris/).locator('img');
  await expect.poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
});
