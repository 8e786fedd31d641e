import sharp from 'sharp';

import type {AppDriver} from '@veduta/test/harness/AppDriver';

/** In the browser preview, Photos and the share sheet are downloads. */
export async function exportImage(app: AppDriver, buttonName: string) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.page.getByRole('button', {name: buttonName, exact: true}).click();
  const download = await downloadPromise;
  return sharp(await download.path());
}
