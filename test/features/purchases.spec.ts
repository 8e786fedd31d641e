import {expectNoSeriousViolations} from '@veduta/test/harness/accessibility';
import {BUY_LABELS, expectBuckets, expectCreditsRow, makeFirstPurchase, openCredits, pressDialogButton, pressPanelButton} from '@veduta/test/harness/credits';
import {expect, test} from '@veduta/test/harness/fixtures';

test.use({painterMode: 'quick'});

test.beforeEach(async ({app}) => {
  await app.completeOnboarding();
  await openCredits(app);
});

async function buyPack(app, checkoutResult) {
  await app.panel.getByRole('radio', {name: checkoutResult, exact: true}).click();
  await app.getButton(BUY_LABELS.pack).click();
}

/** Spends 1 credit on a scene, and then opens Credits in an install with a new wallet. */
async function generateAndReinstall(app, page) {
  await page.goto('/');
  await app.generateScene();
  await Promise.all([page.waitForEvent('load'), pressPanelButton(app, 'Fresh install')]);
  await app.completeOnboarding();
  await app.expectBalance(0);
  await openCredits(app);
}

async function expectRestoredWallet(app) {
  await expectBuckets(app, {subscription: 0, pack: 49});
  await app.getButton('Close').click();
  await app.openTab('Gallery');
  await expect(app.getButton(/^Miniature scene of Paris/)).toBeVisible();
}

test('a refused or cancelled purchase says so and changes nothing', async ({app}) => {
  await buyPack(app, 'Refused');
  await expect(app.screen.getByText('Purchase failed. You weren’t charged.')).toBeVisible();
  await buyPack(app, 'Cancelled');
  await expect(app.screen.getByText('Purchase cancelled. You weren’t charged.')).toBeVisible();

  expect(await app.sendRequest('GET', '/credits/ledger')).toMatchObject({events: []});
});

test('a pending purchase is granted only once it is approved', async ({app}) => {
  await buyPack(app, 'Pending');
  await expect(app.screen.getByText(/^Purchase pending/)).toBeVisible();
  await expectBuckets(app, {subscription: 0, pack: 0});

  await pressPanelButton(app, 'Approve pending');

  await expectBuckets(app, {subscription: 0, pack: 50});
});

test('a purchase paid just before the app stopped is granted at the next launch', async ({app, page}) => {
  await buyPack(app, 'Paid, stuck until reload');
  await expect(app.panel.getByText('Unfinished transactions: 1')).toBeVisible();
  await expectBuckets(app, {subscription: 0, pack: 0});

  await page.goto('/');

  await app.expectBalance(50);
});

test('subscription credits last through grace and expire with it', async ({app, page}) => {
  await makeFirstPurchase(app, 'subscription');
  await pressPanelButton(app, 'Start grace');
  await expect(app.screen.getByText('Payment due')).toBeVisible();
  await expectBuckets(app, {subscription: 150, pack: 0});
  await expectNoSeriousViolations(page);

  await pressPanelButton(app, 'Expire');

  await expectBuckets(app, {subscription: 0, pack: 0});
  await expectCreditsRow(app, 'Expired with the subscription', '−150');
});

test('Restore purchases brings credits and scenes to a new install', async ({app, page}) => {
  await makeFirstPurchase(app, 'pack');
  await generateAndReinstall(app, page);

  await app.getButton('Restore purchases').click();
  await pressDialogButton(page, 'Restore');

  await expectRestoredWallet(app);
});

test('a recovery code brings credits and scenes to a new install', async ({app, page}) => {
  await buyPack(app, 'Paid');
  await pressDialogButton(page, 'Show my recovery code');
  const code = await app.screen.getByText(/^(\w{4}-){4}\w{4}$/).innerText();
  await generateAndReinstall(app, page);

  await app.getButton('Enter a recovery code').click();
  await app.screen.getByRole('textbox', {name: 'Recovery code'}).fill(code.toLowerCase().replaceAll('-', ' '));
  await app.getButton('Restore').click();

  await expectRestoredWallet(app);
});

test('without a Billing, Create and Credits say that buying is unavailable, and credits can still be spent', async ({app, page}) => {
  const notice = app.screen.getByText('Buying credits is unavailable').filter({visible: true});
  await app.sendRequest('POST', '/dev/credits', {pack: 5});
  await page.goto('/create?billing=none');
  await expect(notice).toBeVisible();

  await app.generateScene();
  await openCredits(app);

  await expectBuckets(app, {subscription: 0, pack: 4});
  await expect(notice).toBeVisible();
  await expect(app.getButton(/^(Buy|Subscribe|Restore purchases)/)).toHaveCount(0);
  await expect(app.getButton('Enter a recovery code')).toBeVisible();
});
