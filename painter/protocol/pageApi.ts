import type {TextOverlayStyle, Size} from '@veduta/domain/framing';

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
  ink: TextOverlayStyle;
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
  /** Returns a JPEG. */
  drawImage(request: DrawRequest): Base64;
  /** Returns a JPEG of the loop's frame at each phase, from 0 to 1. */
  drawLoopFrames(request: DrawRequest, phases: number[]): Base64[];
  drawLoop(request: DrawRequest): Promise<EncodedVideo>;
  startRecap(outline: RecapOutline): RecapWriter;
}

export interface RecapWriter {
  addScene(scene: RecapScene): Promise<void>;
  finishRecap(): Promise<EncodedVideo>;
}
