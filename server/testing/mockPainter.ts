import {vi} from 'vitest';

import {DEFAULT_CROPS} from '@veduta/domain/framing';
import type {Painter} from '@veduta/painter/host/painter';

const INK = {color: 'white', scrimOpacity: 0} as const;

/** The `original` file holds `content` as text, so that a test can download what the painter was given. */
export function buildPaintedScene(content: string) {
  return {
    files: {original: Buffer.from(content), preview: Buffer.from('preview'), thumbnail: Buffer.from('thumbnail')},
    inks: {weather: INK, story: INK, onThisDay: INK, smallWidget: INK},
    crops: DEFAULT_CROPS,
  };
}

/** A painter implementation for a job that never finishes by itself. */
export function waitForAbort(_input: unknown, signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Finishes every job at once. Script it through Vitest, such as `paintImage.mockRejectedValueOnce(error)`. */
export function createMockPainter() {
  return {
    paintImage: vi.fn<Painter['paintImage']>(async brief => ({...buildPaintedScene(`image ${brief.seed}`), layout: {seed: brief.seed}})),
    paintVideo: vi.fn<Painter['paintVideo']>(async ({brief}) => ({...buildPaintedScene(`video ${brief.seed}`), durationSeconds: 6})),
    paintRecap: vi.fn<Painter['paintRecap']>(async ({title, frames}) => {
      const lines = await Promise.all(frames.map(async frame => `${frame.caption}: ${await frame.loadImage()}`));
      return {...buildPaintedScene([title, ...lines].join('\n')), durationSeconds: frames.length};
    }),
    version: '1',
    paintPreview: vi.fn<Painter['paintPreview']>(async subject => Buffer.from(JSON.stringify(subject))),
    canEncodeVideo: vi.fn(async () => true),
    close: vi.fn(async () => {}),
  };
}
