import type {Color, Matrix3, Matrix4, Texture, Vector3, WebGLRenderTarget} from 'three';

/** A rectangle in view units. `x` and `y` are its centre, and y points up. */
export interface ViewRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Rectangles that do not overlap. A pass that is limited to a region costs nothing outside it. */
export type Region = readonly ViewRect[];

/** A texture that covers `area`, top row first. */
export interface Layer {
  area: ViewRect;
  target: WebGLRenderTarget;
}

/** A rectangle that a fragment shader fills. */
export interface Sprite extends ViewRect {
  /** Radians, counter-clockwise. */
  angle?: number;
  /** `vDepth`: view units towards the camera. */
  depth?: number;
  /** `vColor.rgb`. */
  color?: Color;
  /** `vColor.a`. */
  opacity?: number;
  /** `vParameters`: up to four numbers that the shader defines. */
  parameters?: readonly number[];
}

export type Uniforms = Record<`u${string}`, number | readonly number[] | Vector3 | Matrix3 | Matrix4 | Color | Color[] | Texture | Layer>;

export function toAreaUniform({x, y, width, height}: ViewRect): number[] {
  return [x, y, width, height];
}
