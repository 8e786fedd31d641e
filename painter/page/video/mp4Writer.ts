import {BufferTarget, EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output} from 'mediabunny';

import {type Size, VIDEO_SIZE} from '@veduta/domain/framing';
import type {EncodedVideo} from '@veduta/painter/protocol/pageApi';

export const FRAMES_PER_SECOND = 30;

/** H.264 High profile, level 4.0. */
const CODEC = 'avc1.640028';
const MICROSECONDS_PER_FRAME = 1e6 / FRAMES_PER_SECOND;
const MAX_QUEUED_FRAME_COUNT = 3;
/** Chromium keeps the range of its input. Some players show full-range video with crushed shadows and highlights. */
const LIMITED_RANGE_COLOR_SPACE: VideoColorSpaceInit = {primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false};

/** Writes H.264 in an MP4 whose index comes first, so that playback can start before the download ends. */
export interface Mp4Writer {
  /** Copies `image` at once, to show for `length` frames, and resolves when the encoder can take another. */
  addFrame(image: ImageData, options?: {length?: number; isKeyFrame?: boolean}): Promise<void>;
  finishVideo(): Promise<Omit<EncodedVideo, 'posterJpeg'>>;
}

export async function canEncodeVideo(): Promise<boolean> {
  const {supported = false} = await VideoEncoder.isConfigSupported({codec: CODEC, ...VIDEO_SIZE});
  return supported;
}

export function createMp4Writer({width, height}: Size, {bitsPerPixel}: {bitsPerPixel: number}): Mp4Writer {
  const packets: EncodedPacket[] = [];
  let decoderConfig: VideoDecoderConfig | undefined;
  let encoderError: DOMException | undefined;
  let frameCount = 0;

  const encoder = new VideoEncoder({
    output(chunk, metadata) {
      decoderConfig = metadata?.decoderConfig ?? decoderConfig;
      if (chunk.timestamp >= 0) packets.push(EncodedPacket.fromEncodedChunk(chunk));
    },
    error: error => (encoderError = error),
  });
  encoder.configure({codec: CODEC, width, height, framerate: FRAMES_PER_SECOND, bitrate: Math.round(width * height * FRAMES_PER_SECOND * bitsPerPixel)});

  function encodeImage(image: ImageData, index: number, length: number, options: VideoEncoderEncodeOptions): void {
    if (encoderError) throw encoderError;
    const timing = {timestamp: Math.round(index * MICROSECONDS_PER_FRAME), duration: Math.round(length * MICROSECONDS_PER_FRAME)};
    const frame = new VideoFrame(image.data, {format: 'RGBX', codedWidth: width, codedHeight: height, colorSpace: LIMITED_RANGE_COLOR_SPACE, ...timing});
    encoder.encode(frame, options);
    frame.close();
  }

  return {
    async addFrame(image, {length = 1, isKeyFrame = false} = {}) {
      // The encoder's first key frame is coarse at any bitrate, which would show each time a loop restarts. This one is discarded.
      if (frameCount === 0) encodeImage(image, -1, 1, {keyFrame: true});
      encodeImage(image, frameCount, length, {keyFrame: isKeyFrame || frameCount === 0});
      frameCount += length;
      // The encoder takes queued frames only between tasks of the event loop, so it would otherwise work in bursts.
      await scheduler.postTask(() => undefined);
      if (encoder.encodeQueueSize > MAX_QUEUED_FRAME_COUNT) await new Promise(resolve => encoder.addEventListener('dequeue', resolve, {once: true}));
    },
    async finishVideo() {
      await encoder.flush();
      encoder.close();
      return {mp4: (await muxPackets(packets, decoderConfig)).toBase64(), durationSeconds: frameCount / FRAMES_PER_SECOND};
    },
  };
}

async function muxPackets(packets: EncodedPacket[], decoderConfig: VideoDecoderConfig | undefined): Promise<Uint8Array> {
  const output = new Output({format: new Mp4OutputFormat({fastStart: 'in-memory'}), target: new BufferTarget()});
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, {frameRate: FRAMES_PER_SECOND});
  await output.start();
  for (const packet of packets) await source.add(packet, {decoderConfig});
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}
