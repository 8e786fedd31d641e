import type {LevelOfDetail} from '@veduta/painter/models/kit';
import type {SceneGeometry} from '@veduta/painter/models/scene/buildScene';
import type {Layout} from '@veduta/painter/models/scene/layout';
import type {Stage} from '@veduta/painter/page/stage/stage';

/** Fills `stage.frame` with opaque display colours for a `phase` of the loop, from 0 to 1. Phases 0 and 1 must match. */
export type FrameDrawer = (phase: number) => void;

/** A style's level of detail and passes. Its staging, camera and base are part of the layout. */
export interface StyleDefinition {
  detail: LevelOfDetail;
  /** Replaces `detail` where the layout's profile has fine lines. */
  fineDetail?: LevelOfDetail;
  /** G-buffer texels per frame pixel, along each axis. */
  supersampling: 1 | 2;
  /** Lowers `supersampling` in a large picture, whose pixels are finer than a phone shows. */
  getMaxSupersampling?(frameWidth: number, layout: Layout): number;
  /** Returns the width of a pixel grid, which is enlarged to the output size without smoothing. */
  getGridWidth?(layout: Layout): number;
  /** How many frames of a video show each drawn frame. The default is 1. */
  frameRepeatCount?: number;
  /** Whether its shaders include shadow.glsl. */
  hasShadowMap: boolean;
  /** False when the style draws chimney smoke itself. */
  hasSmokeMesh: boolean;
  /** Changes the built scene in place, before anything is drawn. */
  adjustScene?(scene: SceneGeometry): void;
  /** Draws the static layers, once per job. */
  prepareFrames(stage: Stage): FrameDrawer;
}
