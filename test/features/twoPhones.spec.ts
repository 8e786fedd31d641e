import type {AppDriver} from '@veduta/test/harness/AppDriver';
import {openCredits, pressDialogButton} from '@veduta/test/harness/credits';
import {expect, test} from '@veduta/test/harness/fixtures';

test.use({painterMode: 'quick'});

/** Restarts the app on its Gallery, and counts the tiles once it has synced. */
async function expectSceneCount(app: AppDriver, expectedCount: number) {
  await Promise.all([app.page.waitForResponse('**/scenes/changes*'), app.page.goto('/gallery')]);
  await expect(app.getButton(/^Miniature scene of Paris/)).toHaveCount(expectedCount);
}

async function openDeletionChoices(app: AppDriver) {
  await app.page.goto('/settings');
  await app.getButton('Delete all my data').click();
  await expect(app.screen.getByText('Another phone also uses your credits and scenes.')).toBeVisible();
}

// Both phones start with the same scene and 4 credits.
test.beforeEach(async ({app, otherApp}) => {
  await app.completeOnboarding();
  await app.addPackCredits(5);
  await app.generateScene();
  await otherApp.completeOnboarding();
  await otherApp.sendRequest('POST', '/purchases/restore', await app.sendRequest('POST', '/credits/recovery-code', {}));
  await expectSceneCount(otherApp, 1);
});

test('a phone that is passed on leaves the wallet to the other', async ({app, otherApp}) => {
  await openDeletionChoices(app);
  await app.getButton('Remove from this phone').click();
  await expect(app.getButton('Copy code')).toBeVisible();

  await app.getButton('Remove from this phone').click();
  await pressDialogButton(app.page, 'Remove');

  await expect.poll(() => app.sendRequest('GET', '/credits')).toMatchObject({balance: {pack: 0}});
  expect((await otherApp.sendRequest('GET', '/scenes')).scenes).toHaveLength(1);
});

test('an offline deletion removes only the scenes made before it', async ({app, otherApp}) => {
  await openDeletionChoices(app);
  await app.page.context().setOffline(true);
  await app.getButton('Delete everywhere').click();
  await pressDialogButton(app.page, 'Delete');
  await expect(app.screen.getByText(/not yet from our server/)).toBeVisible();
  await otherApp.generateScene();

  await app.page.context().setOffline(false);

  await expect(app.screen.getByText(/not yet from our server/)).toBeHidden();
  await expectSceneCount(otherApp, 1);
});

test('a phone that is signed out is told so', async ({app, otherApp}) => {
  await openCredits(app);
  await app.getButton('Show my recovery code').click();
  await app.getButton('Replace code').click();
  await pressDialogButton(app.page, 'Replace');
  await expect(app.getButton('Code replaced. Save the new one.')).toBeVisible();

  await otherApp.page.reload();

  await expect(otherApp.page.getByRole('dialog')).toContainText('This phone was signed out');
});
