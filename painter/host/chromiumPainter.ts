import {hash} from 'node:crypto';
import {readFile} from 'node:fs/promises';

import type {Brief} from '@veduta/domain/brief';
import {DEFAULT_CROPS, IMAGE_SIZES, SCENE_ASPECT_RATIO, type SceneCrops, type Size, VIDEO_SIZE} from '@veduta/domain/framing';
import {PREVIEW_SIZE} from '@veduta/domain/preview';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {parseStoredLayout} from '@veduta/painter/compose/migration/parseStoredLayout';
import {composeClayLayout, composePreviewLayout} from '@veduta/painter/compose/previewLayouts';
import {launchBrowserSession} from '@veduta/painter/host/browserSession';
import {findChromium} from '@veduta/painter/host/findChromium';
import {paintLandmarkPreview} from '@veduta/painter/host/landmarkPreview';
import type {PaintedVideo, Painter} from '@veduta/painter/host/painter';
import {createSceneFiles, toOriginalJpeg, toPreviewWebp} from '@veduta/painter/host/sceneFiles';
import {encodeLoop, encodeRecap} from '@veduta/painter/host/videoJobs';
import {WarmBrowser} from '@veduta/painter/host/warmBrowser';
import {WARM_UP_JOBS} from '@veduta/painter/host/warmUp';
import type {Layout} from '@veduta/painter/models/scene/layout';
import type {Base64, DrawRequest, EncodedVideo} from '@veduta/painter/protocol/pageApi';

/** The smallest width at which both sides of a 9:16 frame are even, as H.264 requires. */
const WIDTH_STEP = 18;

export interface ChromiumPainterOptions {
  /** The result of `buildPageScript`. */
  pageScript: string;
  /** The CHROMIUM_PATH setting. */
  chromiumPath?: string;
  /** Multiplies the width and height of every original. Contact sheets use less than 1. */
  scale?: number;
  /** Compiles the shaders of every style and view while no job is waiting. */
  shouldWarmUp?: boolean;
}

export interface ChromiumPainter extends Painter {
  /** Returns a JPEG of a video's frame at each phase of the loop, from 0 to 1. `layout` replaces the one that `brief` gives. */
  paintLoopFrames(brief: Brief, phases: number[], layout?: Layout): Promise<Buffer[]>;
  /** Resolves once no job is queued, and the warm-up is over. */
  waitUntilIdle(): Promise<void>;
}

/** Launches Chromium, and resolves once the painter's page is ready. */
export async function createChromiumPainter({pageScript, chromiumPath, scale = 1, shouldWarmUp = false}: ChromiumPainterOptions): Promise<ChromiumPainter> {
  const executablePath = findChromium(chromiumPath);
  const browser = new WarmBrowser(() => launchBrowserSession(executablePath, pageScript), shouldWarmUp ? WARM_UP_JOBS : []);
  const hasVideoEncoder = await browser.runJob(page => page.evaluate(api => api.canEncodeVideo()));

  function createRequest(layout: Layout, size: Size): DrawRequest {
    return {layoutJson: JSON.stringify(layout), size: scaleSize(size, scale)};
  }

  return {
    // In a release, this module's bundle also holds the composer.
    version: hash('sha256', pageScript + (await readFile(import.meta.filename, 'utf8'))),

    async paintPreview(subject, signal) {
      if (subject.type === 'landmark') return paintLandmarkPreview(subject.landmarkId);
      const isClay = subject.type === 'clay';
      const request = createRequest(isClay ? composeClayLayout(subject.brief) : composePreviewLayout(subject.brief), PREVIEW_SIZE);
      return browser.runJob(async page => {
        const data = await page.evaluate((api, input) => (input.isClay ? api.drawClayModel(input.request) : api.drawImage(input.request).data), {isClay, request});
        return toPreviewWebp(decodeBase64(data));
      }, signal);
    },

    async paintImage(brief, signal) {
      // Layouts are made outside the job, because an error inside one replaces the browser.
      const layout = composeLayout(brief);
      const request = createRequest(layout, IMAGE_SIZES[brief.quality]);
      return browser.runJob(async page => {
        const image = await page.evaluate((api, input) => api.drawImage(input), request);
        return {...(await createSceneFiles(await toOriginalJpeg(image), layout.crops)), layout, event: layout.event};
      }, signal);
    },
    async paintVideo({brief, layout: storedLayout}, signal) {
      const layout = parseStoredLayout(storedLayout, brief);
      return browser.runJob(async page => toPaintedVideo(await encodeLoop(page, createRequest(layout, VIDEO_SIZE), signal), layout.crops), signal);
    },
    paintRecap: (recap, signal) =>
      browser.runJob(async page => toPaintedVideo(await encodeRecap(page, {...recap, size: scaleSize(VIDEO_SIZE, scale)}, signal), DEFAULT_CROPS), signal),
    async paintLoopFrames(brief, phases, layout = composeLayout(brief)) {
      const request = createRequest(layout, VIDEO_SIZE);
      const jpegs = await browser.runJob(page => page.evaluate((api, input) => api.drawLoopFrames(input.request, input.phases), {request, phases}));
      return jpegs.map(decodeBase64);
    },
    waitUntilIdle: () => browser.waitUntilIdle(),
    canEncodeVideo: () => Promise.resolve(hasVideoEncoder),
    close: () => browser.close(),
  };
}

function scaleSize(size: Size, scale: number): Size {
  const width = Math.max(1, Math.round((size.width * scale) / WIDTH_STEP)) * WIDTH_STEP;
  return {width, height: width / SCENE_ASPECT_RATIO};
}

async function toPaintedVideo({mp4, posterJpeg, durationSeconds}: EncodedVideo, crops: SceneCrops): Promise<PaintedVideo> {
  return {...(await createSceneFiles(decodeBase64(mp4), crops, decodeBase64(posterJpeg))), durationSeconds};
}

function decodeBase64(text: Base64): Buffer {
  return Buffer.from(text, 'base64');
}
