import {expect, test} from '@veduta/test/harness/fixtures';

test.use({painterMode: 'fail'});

test('7. A painter failure refunds, and offers Pro for 1 credit only once', async ({app, page}) => {
  const refundNote = app.screen.getByText('1 credit refunded');
  const offerTitle = app.screen.getByText('Pro for 1 credit');
  await app.completeOnboarding();
  await app.addPackCredits(5);

  await test.step('the first failure refunds and shows the offer', async () => {
    await app.openTab('Create');
    await app.getButton('Generate, 1 credit').click();
    await expect(refundNote).toBeVisible();
    await expect(offerTitle).toBeVisible();
    await app.expectBalance(5);
  });

  await test.step('the next Pro scene costs 1 credit', async () => {
    await app.setPainterMode('quick');
    await app.getButton('Try again in Pro, 1 credit').click();
    await app.waitForScene();
    await expect(app.screen.getByText('Miniature · Pro')).toBeVisible();
    await app.expectBalance(4);
  });

  await test.step('a second failure refunds without the offer', async () => {
    await app.setPainterMode('fail');
    await page.goto('/create');
    await app.getButton('Generate, 1 credit').click();
    await expect(refundNote).toBeVisible();
    await app.expectBalance(4);
    await expect(offerTitle).toBeHidden();
    expect(await app.sendRequest('GET', '/credits')).toMatchObject({pendingProOffer: false});
  });
});
