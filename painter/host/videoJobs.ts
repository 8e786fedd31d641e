import type {JSHandle} from 'playwright-core';

import {DEFAULT_CROPS, type Size, type TextOverlayStyle} from '@veduta/domain/framing';
import type {BrowserSession} from '@veduta/painter/host/browserSession';
import type {RecapFrame} from '@veduta/painter/host/painter';
import {JobInputError} from '@veduta/painter/host/warmBrowser';
import type {DrawRequest, EncodedVideo, RecapScene, VideoWriter} from '@veduta/painter/protocol/pageApi';

/** Readable over any picture. */
const DEFAULT_TEXT_OVERLAY: TextOverlayStyle = {color: 'white', scrimOpacity: 0.65};

/** Runs `addContent`, finishes the video, and disposes of `writer` whatever happens. */
async function writeVideo(writer: JSHandle<VideoWriter>, addContent: () => Promise<void>): Promise<EncodedVideo> {
  try {
    await addContent();
    return await writer.evaluate(video => video.finishVideo());
  } finally {
    await writer.evaluate(video => video.dispose());
    await writer.dispose();
  }
}

export async function encodeLoop(page: BrowserSession['page'], request: DrawRequest, signal: AbortSignal): Promise<EncodedVideo> {
  const writer = await page.evaluateHandle((api, input) => api.startLoop(input), request);
  return writeVideo(writer, async () => {
    while (await writer.evaluate(loop => loop.addFrames())) signal.throwIfAborted();
  });
}

async function loadRecapScene(frame: RecapFrame): Promise<RecapScene> {
  const {caption, textOverlay = DEFAULT_TEXT_OVERLAY, thumbnailCrop = DEFAULT_CROPS.thumbnail} = frame;
  try {
    return {jpeg: (await frame.loadImage()).toString('base64'), caption, textOverlay, thumbnailCrop};
  } catch (cause) {
    throw new JobInputError(`Cannot load a frame of the recap. ${String(cause)}`, {cause});
  }
}

export async function encodeRecap(
  page: BrowserSession['page'],
  {title, frames, size}: {title: string; frames: RecapFrame[]; size: Size},
  signal: AbortSignal,
): Promise<EncodedVideo> {
  const writer = await page.evaluateHandle((api, outline) => api.startRecap(outline), {title, sceneCount: frames.length, size});
  return writeVideo(writer, async () => {
    for (const frame of frames) {
      signal.throwIfAborted();
      // The page's encoders work through their queues while the next scene loads.
      await writer.evaluate((recap, scene) => recap.addScene(scene), await loadRecapScene(frame));
    }
  });
}
