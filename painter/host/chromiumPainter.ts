import type {Brief} from '@veduta/domain/brief';
import {DEFAULT_CROPS, IMAGE_SIZES, SCENE_ASPECT_RATIO, type SceneCrops, type Size, VIDEO_SIZE} from '@veduta/domain/framing';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {parseStoredLayout} from '@veduta/painter/compose/migration/parseStoredLayout';
import {type BrowserSession, launchBrowserSession} from '@veduta/painter/host/browserSession';
import {findChromium} from '@veduta/painter/host/findChromium';
import {measureTextOverlay, STORY_TEXT_REGION} from '@veduta/painter/host/textOverlays';
import type {PaintedVideo, Painter, RecapFrame} from '@veduta/painter/host/painter';
import {createSceneFiles, decodePreview} from '@veduta/painter/host/sceneFiles';
import {WarmBrowser} from '@veduta/painter/host/warmBrowser';
import {WARM_UP_BRIEFS} from '@veduta/painter/host/warmUpBriefs';
import type {Layout} from '@veduta/painter/models/scene/layout';
import type {Base64, DrawRequest, EncodedVideo, RecapScene} from '@veduta/painter/protocol/pageApi';

/** The smallest width at which both sides of a 9:16 frame are even, as H.264 requires. */
const WIDTH_STEP = 18;
const WARM_UP_SIZE: Size = {width: 144, height: 256};

export interface ChromiumPainterOptions {
  /** The result of `buildPageScript`. */
  pageScript: string;
  /** The CHROMIUM_PATH setting. */
  chromiumPath?: string;
  /** Multiplies the width and height of every original. Contact sheets use less than 1. */
  scale?: number;
  /** Compiles the shaders of every style in the background, until the first job arrives. */
  shouldWarmUp?: boolean;
}

export interface ChromiumPainter extends Painter {
  /** Returns a JPEG of a video's frame at each phase of the loop, from 0 to 1. */
  paintLoopFrames(brief: Brief, phases: number[], layout?: Layout): Promise<Buffer[]>;
}

/** Launches Chromium, and resolves once the painter's page is ready. */
export async function createChromiumPainter({pageScript, chromiumPath, scale = 1, shouldWarmUp = false}: ChromiumPainterOptions): Promise<ChromiumPainter> {
  const executablePath = findChromium(chromiumPath);
  const browser = new WarmBrowser(() => launchBrowserSession(executablePath, pageScript));
  const hasVideoEncoder = await browser.runJob(page => page.evaluate(api => api.canEncodeVideo()));
  if (shouldWarmUp) void browser.runBackgroundJobs(WARM_UP_BRIEFS.map(brief => page => drawWarmUpImage(page, brief)));

  function createRequest(layout: Layout, size: Size): DrawRequest {
    return {layoutJson: JSON.stringify(layout), size: scaleSize(size, scale)};
  }

  return {
    paintImage: (brief, signal) =>
      browser.runJob(async page => {
        const layout = composeLayout(brief);
        const jpeg = await page.evaluate((api, request) => api.drawImage(request), createRequest(layout, IMAGE_SIZES[brief.quality]));
        return {...(await createSceneFiles(decodeBase64(jpeg), layout.crops)), layout};
      }, signal),
    async paintVideo({brief, layout: storedLayout}, signal) {
      const layout = parseStoredLayout(storedLayout, brief);
      return browser.runJob(async page => toPaintedVideo(await page.evaluate((api, request) => api.drawLoop(request), createRequest(layout, VIDEO_SIZE)), layout.crops), signal);
    },
    paintRecap: ({title, frames}, signal) =>
      browser.runJob(async page => toPaintedVideo(await encodeRecap(page, title, frames, scaleSize(VIDEO_SIZE, scale)), DEFAULT_CROPS), signal),
    paintLoopFrames: (brief, phases, layout = composeLayout(brief)) =>
      browser.runJob(async page => {
        const request = createRequest(layout, VIDEO_SIZE);
        const jpegs = await page.evaluate((api, input) => api.drawLoopFrames(input.request, input.phases), {request, phases});
        return jpegs.map(decodeBase64);
      }),
    canEncodeVideo: () => Promise.resolve(hasVideoEncoder),
    close: () => browser.close(),
  };
}

function scaleSize(size: Size, scale: number): Size {
  const width = Math.max(1, Math.round((size.width * scale) / WIDTH_STEP)) * WIDTH_STEP;
  return {width, height: width / SCENE_ASPECT_RATIO};
}

function drawWarmUpImage(page: BrowserSession['page'], brief: Brief): Promise<Base64> {
  return page.evaluate((api, request) => api.drawImage(request), {layoutJson: JSON.stringify(composeLayout(brief)), size: WARM_UP_SIZE});
}

async function loadRecapScene(frame: RecapFrame): Promise<RecapScene> {
  const jpeg = await frame.loadImage();
  return {jpeg: jpeg.toString('base64'), caption: frame.caption, ink: measureTextOverlay(await decodePreview(jpeg), [STORY_TEXT_REGION])};
}

async function encodeRecap(page: BrowserSession['page'], title: string, frames: RecapFrame[], size: Size): Promise<EncodedVideo> {
  const writer = await page.evaluateHandle((api, outline) => api.startRecap(outline), {title, sceneCount: frames.length, size});
  const addScene = (scene: RecapScene): Promise<void> => writer.evaluate((recap, input) => recap.addScene(input), scene);
  let nextScene = await loadRecapScene(frames[0]);
  for (const frame of frames.slice(1)) {
    // The host loads each scene while the page encodes the one before it.
    [, nextScene] = await Promise.all([addScene(nextScene), loadRecapScene(frame)]);
  }
  await addScene(nextScene);
  const video = await writer.evaluate(recap => recap.finishRecap());
  await writer.dispose();
  return video;
}

async function toPaintedVideo({mp4, posterJpeg, durationSeconds}: EncodedVideo, crops: SceneCrops): Promise<PaintedVideo> {
  return {...(await createSceneFiles(decodeBase64(mp4), crops, decodeBase64(posterJpeg))), durationSeconds};
}

function decodeBase64(text: Base64): Buffer {
  return Buffer.from(text, 'base64');
}
