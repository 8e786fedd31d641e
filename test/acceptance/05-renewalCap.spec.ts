import {expectBuckets, expectCreditsRow, makeFirstPurchase, openCredits, pressPanelButton} from '@veduta/test/harness/credits';
import {test} from '@veduta/test/harness/fixtures';

test('5. A renewal at 200 subscription credits leaves 300 and logs 50 as expired', async ({app}) => {
  await app.completeOnboarding();
  await openCredits(app);
  await makeFirstPurchase(app, 'subscription');
  await pressPanelButton(app, 'Add 50 to subscription');
  await expectBuckets(app, {subscription: 200, pack: 0});

  await pressPanelButton(app, 'Renew');

  await expectBuckets(app, {subscription: 300, pack: 0});
  await expectCreditsRow(app, 'Expired above the 300 cap', '−50');
});
