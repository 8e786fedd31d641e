import {expect, it} from 'vitest';

import {launchBrowserSession} from '@veduta/painter/host/browserSession';
import {findChromium} from '@veduta/painter/host/findChromium';
import {PAGE_GLOBAL_NAME} from '@veduta/painter/protocol/pageApi';

it('rejects when the page does not load within the timeout', async () => {
  const hangingScript = `var ${PAGE_GLOBAL_NAME} = {createPageApi: () => new Promise(resolve => setTimeout(resolve, 1e9))}`;

  await expect(launchBrowserSession(findChromium(process.env.CHROMIUM_PATH), hangingScript, 2000)).rejects.toMatchObject({name: 'TimeoutError'});
});
