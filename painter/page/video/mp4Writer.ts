import {BufferTarget, canEncodeVideo as canEncodeCodec, Mp4OutputFormat, Output, VideoSample, VideoSampleSource} from 'mediabunny';

import {type Size, VIDEO_SIZE} from '@veduta/domain/framing';
import type {EncodedVideo} from '@veduta/painter/protocol/pageApi';

export const FRAMES_PER_SECOND = 30;

/** Chromium keeps the range of its input. Some players show full-range video with crushed shadows and highlights. */
const LIMITED_RANGE_COLOR_SPACE: VideoColorSpaceInit = {primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false};

/** Writes H.264 in an MP4 whose index comes first, so that playback can start before the download ends. */
export interface Mp4Writer {
  /** Copies `image` at once, to show for `length` frames, and resolves when the encoder can take another. */
  addFrame(image: ImageData, length?: number): Promise<void>;
  finishVideo(): Promise<Omit<EncodedVideo, 'posterJpeg'>>;
}

export function canEncodeVideo(): Promise<boolean> {
  return canEncodeCodec('avc', VIDEO_SIZE);
}

export async function createMp4Writer({width, height}: Size, {bitsPerPixel, keyFrameSeconds}: {bitsPerPixel: number; keyFrameSeconds: number}): Promise<Mp4Writer> {
  const output = new Output({format: new Mp4OutputFormat({fastStart: 'in-memory'}), target: new BufferTarget()});
  const source = new VideoSampleSource({codec: 'avc', bitrate: Math.round(width * height * FRAMES_PER_SECOND * bitsPerPixel), keyFrameInterval: keyFrameSeconds});
  output.addVideoTrack(source, {frameRate: FRAMES_PER_SECOND});
  await output.start();
  let frameCount = 0;

  return {
    async addFrame(image, length = 1) {
      const timing = {timestamp: frameCount / FRAMES_PER_SECOND, duration: length / FRAMES_PER_SECOND};
      const frame = new VideoFrame(image.data, {format: 'RGBX', codedWidth: width, codedHeight: height, colorSpace: LIMITED_RANGE_COLOR_SPACE, timestamp: 0});
      const sample = new VideoSample(frame, timing);
      frameCount += length;
      await source.add(sample);
      sample.close();
    },
    async finishVideo() {
      await output.finalize();
      return {mp4: new Uint8Array(output.target.buffer!).toBase64(), durationSeconds: frameCount / FRAMES_PER_SECOND};
    },
  };
}
