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

/** Returns the part of `region` that lies in `area`. */
export function clipRegion(region: Region, area: ViewRect): Region {
  return region.flatMap(rect => {
    const left = Math.max(rect.x - rect.width / 2, area.x - area.width / 2);
    const right = Math.min(rect.x + rect.width / 2, area.x + area.width / 2);
    const bottom = Math.max(rect.y - rect.height / 2, area.y - area.height / 2);
    const top = Math.min(rect.y + rect.height / 2, area.y + area.height / 2);
    return right > left && top > bottom ? [{x: (left + right) / 2, y: (bottom + top) / 2, width: right - left, height: top - bottom}] : [];
  });
}
