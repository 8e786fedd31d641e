import {BufferTarget, EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output} from 'mediabunny';

import {type Size, VIDEO_SIZE} from '@veduta/domain/framing';
import type {EncodedVideo} from '@veduta/painter/protocol/pageApi';

export const FRAMES_PER_SECOND = 30;

/** H.264 High profile, level 4.0. */
const CODEC = 'avc1.640028';
const MICROSECONDS_PER_FRAME = 1e6 / FRAMES_PER_SECOND;
/** Encoders work at the same time only if one can queue most of the frames between two key frames. */
const MAX_QUEUE_SIZES = {oneEncoder: 3, severalEncoders: 16};
/** Chromium keeps the range of its input. Some players show full-range video with crushed shadows and highlights. */
const LIMITED_RANGE_COLOR_SPACE: VideoColorSpaceInit = {primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false};

/** An opaque image of the video's size. */
export type FrameImage = ImageData | CanvasRenderingContext2D;

export interface FrameOptions {
  /** How long the image shows, in frames. */
  length?: number;
  /** The image is encoded again after this many frames. Above 1, the video has a variable frame rate. */
  repeatInterval?: number;
  isKeyFrame?: boolean;
}

/** Writes H.264 in an MP4 whose index comes first, so that playback can start before the download ends. */
export interface Mp4Writer {
  /** Copies `image` at once, and resolves when the encoder can take another. */
  addFrame(image: FrameImage, options?: FrameOptions): Promise<void>;
  /** Changes the bitrate from the next frame on. */
  setBitsPerPixel(bitsPerPixel: number): void;
  finishVideo(): Promise<Omit<EncodedVideo, 'posterJpeg'>>;
  dispose(): void;
}

export async function canEncodeVideo(): Promise<boolean> {
  const {supported = false} = await VideoEncoder.isConfigSupported({codec: CODEC, ...VIDEO_SIZE});
  return supported;
}

/** A software encoder uses one core. With several, each key frame starts a run of frames in the next one. */
export function createMp4Writer({width, height}: Size, {bitsPerPixel, encoderCount = 1}: {bitsPerPixel: number; encoderCount?: number}): Mp4Writer {
  const maxQueueSize = encoderCount === 1 ? MAX_QUEUE_SIZES.oneEncoder : MAX_QUEUE_SIZES.severalEncoders;
  /** Each run starts with a key frame, and is in decoding order. */
  const packetRuns: EncodedPacket[][] = [];
  const encoders: VideoEncoder[] = [];
  const canvasPixels = new Uint32Array(width * height);
  let decoderConfig: VideoDecoderConfig | undefined;
  let encoderError: DOMException | undefined;
  let frameCount = 0;
  let runIndex = -1;

  /** Only a frame that is made from a buffer takes a color space. A canvas keeps its own channel order, which saves a conversion. */
  async function createLimitedRangeFrame(image: FrameImage): Promise<VideoFrame> {
    const options = {codedWidth: width, codedHeight: height, colorSpace: LIMITED_RANGE_COLOR_SPACE, timestamp: 0};
    if (image instanceof ImageData) return new VideoFrame(image.data, {...options, format: 'RGBX'});
    const snapshot = new VideoFrame(image.canvas, {timestamp: 0, alpha: 'discard'});
    await snapshot.copyTo(canvasPixels);
    const frame = new VideoFrame(canvasPixels, {...options, format: snapshot.format!});
    snapshot.close();
    return frame;
  }

  function encodeFrame(encoder: VideoEncoder, source: VideoFrame, index: number, length: number, keyFrame: boolean): void {
    if (encoderError) throw encoderError;
    const frame = new VideoFrame(source, {timestamp: Math.round(index * MICROSECONDS_PER_FRAME), duration: Math.round(length * MICROSECONDS_PER_FRAME)});
    encoder.encode(frame, {keyFrame});
    frame.close();
  }

  function getConfig(frameBitsPerPixel: number): VideoEncoderConfig {
    return {codec: CODEC, width, height, framerate: FRAMES_PER_SECOND, bitrate: Math.round(width * height * FRAMES_PER_SECOND * frameBitsPerPixel)};
  }

  function createEncoder(firstFrame: VideoFrame): VideoEncoder {
    let run: EncodedPacket[] = [];
    const encoder = new VideoEncoder({
      output(chunk, metadata) {
        decoderConfig = metadata?.decoderConfig ?? decoderConfig;
        if (chunk.timestamp < 0) return;
        if (chunk.type === 'key') {
          run = [];
          packetRuns.push(run);
        }
        run.push(EncodedPacket.fromEncodedChunk(chunk));
      },
      error: error => (encoderError = error),
    });
    encoder.configure(getConfig(bitsPerPixel));
    // An encoder's first key frame is coarse at any bitrate, which would show each time a loop restarts. This one is discarded.
    encodeFrame(encoder, firstFrame, -1, 1, true);
    return encoder;
  }

  return {
    async addFrame(image, {length = 1, repeatInterval = 1, isKeyFrame = false} = {}) {
      const source = await createLimitedRangeFrame(image);
      const startsRun = isKeyFrame || frameCount === 0;
      if (startsRun) runIndex += 1;
      const encoder = (encoders[runIndex % encoderCount] ??= createEncoder(source));
      for (let offset = 0; offset < length; offset += repeatInterval) {
        encodeFrame(encoder, source, frameCount + offset, Math.min(repeatInterval, length - offset), startsRun && offset === 0);
      }
      source.close();
      frameCount += length;
      // The encoder takes queued frames only between tasks of the event loop, so it would otherwise work in bursts.
      await scheduler.postTask(() => undefined);
      while (encoder.encodeQueueSize > maxQueueSize) await new Promise(resolve => encoder.addEventListener('dequeue', resolve, {once: true}));
    },
    setBitsPerPixel: value => encoders.forEach(encoder => encoder.configure(getConfig(value))),
    async finishVideo() {
      await Promise.all(encoders.map(encoder => encoder.flush()));
      const packets = packetRuns.sort(([first], [second]) => first.timestamp - second.timestamp).flat();
      return {mp4: (await muxPackets(packets, decoderConfig)).toBase64(), durationSeconds: frameCount / FRAMES_PER_SECOND};
    },
    dispose: () => encoders.filter(encoder => encoder.state !== 'closed').forEach(encoder => encoder.close()),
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
