import {buildPageScript} from '@veduta/painter/host/buildPageScript';
import {createChromiumPainter} from '@veduta/painter/host/chromiumPainter';

await createChromiumPainter({pageScript: await buildPageScript(), chromiumPath: process.env.CHROMIUM_PATH});
process.send?.('ready');
