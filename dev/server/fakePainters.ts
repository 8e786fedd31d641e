import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';

import sharp from 'sharp';

import {DEFAULT_CROPS, IMAGE_SIZES, type Size, VIDEO_SIZE} from '@veduta/domain/framing';
import {PREVIEW_SIZE, type PreviewSubject} from '@veduta/domain/preview';
import type {PaintedScene, PaintedVideo, Painter} from '@veduta/painter/host/painter';

const QUICK_DELAY_MS = 600;
const SAMPLE_VIDEO_PATH = path.join(import.meta.dirname, 'sampleVideo.mp4');
const SAMPLE_VIDEO_SECONDS = 6;
const THUMBNAIL_SIZE = {width: 360, height: 360};
const HUE_STEP_DEGREES = 47;
const TEXT_OVERLAY = {color: 'navy', scrimOpacity: 0} as const;

export type PaintMethods = Pick<Painter, 'paintImage' | 'paintVideo' | 'paintRecap' | 'paintPreview'>;

async function paintSolidColor(seed: number, originalSize: Size, signal: AbortSignal): Promise<PaintedScene> {
  await setTimeout(QUICK_DELAY_MS, undefined, {signal});
  const background = `hsl(${(seed * HUE_STEP_DEGREES) % 360}, 60%, 80%)`;
  const createJpeg = (size: Size): Promise<Buffer> =>
    sharp({create: {...size, channels: 3, background}})
      .jpeg()
      .toBuffer();
  return {
    files: {original: await createJpeg(originalSize), preview: await createJpeg(PREVIEW_SIZE), thumbnail: await createJpeg(THUMBNAIL_SIZE)},
    inks: {weather: TEXT_OVERLAY, story: TEXT_OVERLAY, onThisDay: TEXT_OVERLAY, smallWidget: TEXT_OVERLAY},
    crops: DEFAULT_CROPS,
  };
}

async function loadSampleVideo(_input: unknown, signal: AbortSignal): Promise<PaintedVideo> {
  const {files, inks, crops} = await paintSolidColor(0, VIDEO_SIZE, signal);
  return {files: {...files, original: await readFile(SAMPLE_VIDEO_PATH)}, inks, crops, durationSeconds: SAMPLE_VIDEO_SECONDS};
}

function paintPlainPreview({type}: PreviewSubject): Promise<Buffer> {
  return sharp({create: {...PREVIEW_SIZE, channels: 4, background: type === 'scene' ? 'lightblue' : 'transparent'}})
    .webp()
    .toBuffer();
}

function rejectJob(): Promise<never> {
  return Promise.reject(new Error('The painter mode is "fail".'));
}

async function waitForAbort(_input: unknown, signal: AbortSignal): Promise<never> {
  signal.throwIfAborted();
  await once(signal, 'abort');
  throw signal.reason;
}

export const quickPainter: PaintMethods = {
  paintImage: async (brief, signal) => ({...(await paintSolidColor(brief.seed, IMAGE_SIZES[brief.quality], signal)), layout: null}),
  paintVideo: loadSampleVideo,
  paintRecap: loadSampleVideo,
  paintPreview: paintPlainPreview,
};

export const failingPainter: PaintMethods = {paintImage: rejectJob, paintVideo: rejectJob, paintRecap: rejectJob, paintPreview: rejectJob};

export const hangingPainter: PaintMethods = {paintImage: waitForAbort, paintVideo: waitForAbort, paintRecap: waitForAbort, paintPreview: rejectJob};
