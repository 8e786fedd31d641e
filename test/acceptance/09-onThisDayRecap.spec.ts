import {JOB_TIMEOUT_MS} from '@veduta/test/harness/AppDriver';
import {expect, test} from '@veduta/test/harness/fixtures';
import {expectPlaybackToAdvance} from '@veduta/test/harness/video';

const TODAY = '2027-04-14';

test('9. "On this day" lists scenes from earlier years, and a recap of three appears', async ({app, page}) => {
  await app.completeOnboarding();
  await app.addPackCredits(8);
  await app.sendRequest('POST', '/dev/gallery', {count: 3, today: TODAY});
  await page.clock.setSystemTime(`${TODAY}T12:00:00Z`);
  await page.goto('/gallery');
  await expect(app.getButton(/^\d years? ago/)).toHaveText([/^2026 · /, /^2025 · /, /^2024 · /], {timeout: JOB_TIMEOUT_MS});

  await app.getButton('Make recap').click();
  await expect(app.screen.getByText('3 scenes in this range')).toBeVisible();
  await app.getButton('Make recap, 8 credits').click();
  await app.waitForScene();

  await app.getButton(/^Play\./).click();
  await expectPlaybackToAdvance(page);
  await app.getButton('Back').click();
  await expect(app.getButton(/^Recap of 3 scenes/)).toBeVisible();
});
