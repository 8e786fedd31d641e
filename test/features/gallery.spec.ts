import {expect, test} from '@veduta/test/harness/fixtures';

test.use({painterMode: 'quick'});

/** Newest first, the sample scenes are: Paris at golden hour, Lisbon under clouds, Paris in fog, Tokyo and New York. */
test.beforeEach(async ({app, page}) => {
  await app.completeOnboarding();
  await app.sendRequest('POST', '/dev/gallery', {count: 5, today: '2026-06-28'});
  await page.goto('/gallery');
  await expect(app.screen.getByText('5 scenes in all')).toBeVisible();
});

test('a swipe reaches the next scene of the Gallery’s filter', async ({app, page}) => {
  await app.getButton('Filter by city, All cities').click();
  await page.getByRole('radio', {name: 'Paris'}).click();
  await app.getButton(/^Miniature scene of Paris/).click();
  await expect(app.screen.getByRole('radio', {name: /^Golden hour/})).toBeChecked();

  await page.mouse.move(340, 300);
  await page.mouse.down();
  await page.mouse.move(40, 300, {steps: 8});
  await page.mouse.up();

  await expect(app.screen.getByRole('heading', {name: 'Morning fog'})).toBeVisible();
});

test('the filmstrip opens another scene', async ({app}) => {
  await app.getButton(/^Miniature scene of Paris/).click();

  await app.screen.getByRole('radio', {name: /^Passing clouds, Lisbon/}).click();

  await expect(app.screen.getByRole('heading', {name: 'Passing clouds'})).toBeVisible();
});

test('a phone that restores the wallet shows its favorite', async ({app, otherApp}) => {
  await app.getButton(/^Miniature scene of Paris/).click({delay: 800});
  await app.getButton('Favorite').click();
  await otherApp.completeOnboarding();

  await otherApp.sendRequest('POST', '/purchases/restore', await app.sendRequest('POST', '/credits/recovery-code', {}));
  await otherApp.page.goto('/gallery');

  await expect(otherApp.getButton(/^Miniature scene of Paris.*Favorite$/)).toBeVisible();
});
