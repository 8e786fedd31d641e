import {expect, type Page} from '@playwright/test';

export async function expectPlaybackToAdvance(page: Page) {
  const video = page.locator('video');
  await expect.poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime), {intervals: [100]}).toBeGreaterThan(0.5);
  expect(await video.evaluate((element: HTMLVideoElement) => element.videoWidth / element.videoHeight)).toBeCloseTo(9 / 16);
}
