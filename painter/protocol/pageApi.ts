import type {Region, Size, TextOverlayStyle} from '@veduta/domain/framing';

/** The global variable that holds the exports of the page script. */
export const PAGE_GLOBAL_NAME = 'vedutaPage';

/** Files cross as strings, because Playwright converts typed arrays byte by byte. */
export type Base64 = string;

export interface DrawRequest {
  /** A string, because Playwright serializes large objects much more slowly than JSON does. */
  layoutJson: string;
  size: Size;
}

export interface RecapOutline {
  title: string;
  sceneCount: number;
  size: Size;
}

export interface RecapScene {
  jpeg: Base64;
  caption: string;
  textOverlay: TextOverlayStyle;
  thumbnailCrop: Region;
}

/** Pixel art is a PNG, because the browser's JPEG encoder halves the resolution of color. */
export interface EncodedImage {
  format: 'jpeg' | 'png';
  data: Base64;
}

export interface EncodedVideo {
  mp4: Base64;
  posterJpeg: Base64;
  durationSeconds: number;
}

/** What the host calls in the browser page, one call at a time. */
export interface PageApi {
  /** False once the WebGL context is lost, as after a crash of the GPU process. */
  canDraw(): boolean;
  canEncodeVideo(): Promise<boolean>;
  drawImage(request: DrawRequest): EncodedImage;
  /** Returns a PNG with a transparent background. */
  drawClayModel(request: DrawRequest): Base64;
  /** Returns a JPEG of the loop's frame at each phase, from 0 to 1. */
  drawLoopFrames(request: DrawRequest, phases: number[]): Base64[];
  startLoop(request: DrawRequest): LoopWriter;
  startRecap(outline: RecapOutline): RecapWriter;
}

/** A video in progress. The host adds to it in short steps, so that it can cancel between two of them. */
export interface VideoWriter {
  finishVideo(): Promise<EncodedVideo>;
  /** Frees the encoders and render targets, whether or not the video is finished. */
  dispose(): void;
}

export interface LoopWriter extends VideoWriter {
  /** Encodes the next few frames, and returns whether more remain. */
  addFrames(): Promise<boolean>;
}

export interface RecapWriter extends VideoWriter {
  addScene(scene: RecapScene): Promise<void>;
}
