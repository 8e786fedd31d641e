import {expectBuckets, expectCreditsRow, makeFirstPurchase, openCredits, pressPanelButton} from '@veduta/test/harness/credits';
import {test} from '@veduta/test/harness/fixtures';

test.use({painterMode: 'quick'});

test('6. A Pro scene takes 2 subscription credits before 1 of 10 pack credits', async ({app, page}) => {
  await app.completeOnboarding();
  await openCredits(app);
  // The refund empties the bucket but leaves the period running, so that it can be set to 2.
  await makeFirstPurchase(app, 'subscription');
  await pressPanelButton(app, 'Refund last purchase');
  await expectBuckets(app, {subscription: 0, pack: 0});
  await app.sendRequest('POST', '/dev/credits', {subscription: 2, pack: 10});
  await page.goto('/create');
  await app.expectBalance(12);

  await app.screen.getByRole('radio', {name: /^Pro, 3 credits/}).click();
  await app.generateScene();

  await openCredits(app);
  await expectBuckets(app, {subscription: 0, pack: 9});
  await expectCreditsRow(app, 'Pro scene, Paris', '−3');
});
