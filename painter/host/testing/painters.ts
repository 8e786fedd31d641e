import {buildPageScript} from '@veduta/painter/host/buildPageScript';
import {createChromiumPainter} from '@veduta/painter/host/chromiumPainter';

export const NEVER_ABORTED = new AbortController().signal;

const pageScript = await buildPageScript();

/** Launches a painter, by default at a tenth of the size. `scriptPrefix` runs in the page first, to inject a fault. */
export async function createSmallPainter({scriptPrefix = '', scale = 0.1} = {}) {
  return createChromiumPainter({pageScript: `${scriptPrefix};${pageScript}`, chromiumPath: process.env.CHROMIUM_PATH, scale});
}
