import type {Brief} from '@veduta/domain/brief';
import type {Region, SceneCrops, SceneTextOverlays, TextOverlayStyle} from '@veduta/domain/framing';
import type {PreviewSubject} from '@veduta/domain/preview';
import type {SceneFileName} from '@veduta/domain/scene';
import type {SceneEvent} from '@veduta/domain/sceneOptions';

export interface PaintedScene {
  /** `original` is a JPEG for an image and an MP4 for a video; the others are JPEGs. */
  files: Record<SceneFileName, Buffer>;
  inks: SceneTextOverlays;
  crops: SceneCrops;
}

export interface PaintedImage extends PaintedScene {
  /** Versioned JSON. Store it, and pass it to `paintVideo` to animate the same composition. */
  layout: unknown;
  event?: SceneEvent | null;
}

export interface PaintedVideo extends PaintedScene {
  durationSeconds: number;
}

export interface RecapFrame {
  caption: string;
  /** The scene's `inks.story`, if it is known. */
  textOverlay?: TextOverlayStyle;
  thumbnailCrop?: Region;
  /** Called when the frame is needed, so that memory stays flat in the number of frames. */
  loadImage(): Promise<Buffer>;
}

/** One warm renderer that runs one job at a time. Aborting `signal` rejects its promise at once, and stops the job. */
export interface Painter {
  /** Changes whenever the same input may give another picture. */
  readonly version: string;
  paintImage(brief: Brief, signal: AbortSignal): Promise<PaintedImage>;
  paintVideo(source: {brief: Brief; layout: unknown}, signal: AbortSignal): Promise<PaintedVideo>;
  paintRecap(recap: {title: string; frames: RecapFrame[]}, signal: AbortSignal): Promise<PaintedVideo>;
  /** Returns a WebP at most 540 pixels wide. A clay model or a landmark has a transparent background. */
  paintPreview(subject: PreviewSubject, signal: AbortSignal): Promise<Buffer>;
  /** False when the Chromium build has no H.264 encoder. */
  canEncodeVideo(): Promise<boolean>;
  close(): Promise<void>;
}
