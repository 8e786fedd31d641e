import {z} from 'zod';

import {LANDMARK_SAFE_REGION, SCENE_ASPECT_RATIO} from '@veduta/domain/framing';
import {getCosine, getSine, type Point3} from '@veduta/painter/models/kit';

const lensSchema = z.object({
  /** The camera's position in the scene. */
  eye: z.tuple([z.number(), z.number(), z.number()]).readonly(),
  /** In view units: an object at this distance appears at its size in scene units. */
  focalLength: z.number().positive(),
  /** The view y of the lens axis. A level camera has its horizon there, and its verticals stay upright. */
  shift: z.number(),
  /** The distance of the subject along the lens axis, in scene units. */
  focusDistance: z.number().positive(),
});
export type Lens = z.infer<typeof lensSchema>;

/** The point of the picture plane that appears at the view's origin, in scene units, and the view units per scene unit. */
const viewportSchema = z.object({x: z.number(), y: z.number(), zoom: z.number().positive()});
export type Viewport = z.infer<typeof viewportSchema>;

export const DEFAULT_VIEWPORT: Viewport = {x: 0, y: 0, zoom: 1};

/** Angles are in degrees. At azimuth 0 the camera looks along -z, and a positive elevation pitches it down. */
export const cameraSchema = z.object({
  elevation: z.number(),
  azimuth: z.number(),
  /** Makes the camera a perspective one. Without it, the camera is orthographic and looks at the origin. */
  lens: lensSchema.optional(),
  /** Pans and zooms an orthographic camera. */
  viewport: viewportSchema.optional(),
});
export type Camera = z.infer<typeof cameraSchema>;

export const CAMERAS = {
  diorama: {elevation: 32, azimuth: 37},
  /** Lower and more frontal, so that landmarks rise against the sky and the plinth's name stays wide. */
  tabletop: {elevation: 30, azimuth: 33},
  /** Gives the 2:1 lines of pixel art. */
  isometric: {elevation: 30, azimuth: 45},
  /** Low enough to show a horizon. */
  poster: {elevation: 22, azimuth: 41},
  sketch: {elevation: 24, azimuth: 32},
  frontal: {elevation: 0, azimuth: 0},
} as const satisfies Record<string, Camera>;

const VIEW_WIDTH = 138;

/** The picture in view coordinates, which are the same for every camera. `createViewProjection` maps the scene into them. */
export const VIEW = {left: -VIEW_WIDTH / 2, bottom: -68, width: VIEW_WIDTH, height: VIEW_WIDTH / SCENE_ASPECT_RATIO} as const;

/** `LANDMARK_SAFE_REGION` in view coordinates. */
export const SAFE_VIEW = {
  left: VIEW.left + LANDMARK_SAFE_REGION.left * VIEW.width,
  right: VIEW.left + (LANDMARK_SAFE_REGION.left + LANDMARK_SAFE_REGION.width) * VIEW.width,
  top: VIEW.bottom + (1 - LANDMARK_SAFE_REGION.top) * VIEW.height,
  bottom: VIEW.bottom + (1 - LANDMARK_SAFE_REGION.top - LANDMARK_SAFE_REGION.height) * VIEW.height,
} as const;

/** In view units above the land's center. */
const TABLETOP_HORIZON_RISE = 12;

/** Returns the view y of the horizon behind a plinth. */
export function getTabletopHorizon({y, zoom}: Viewport = DEFAULT_VIEWPORT): number {
  return TABLETOP_HORIZON_RISE - y * zoom;
}

/** Returns the view y at `fraction` of the picture's height, counted from its bottom. */
export function getViewHeight(fraction: number): number {
  return VIEW.bottom + VIEW.height * fraction;
}

/** Unit vectors in scene coordinates. */
export interface CameraAxes {
  right: Point3;
  up: Point3;
  towardsCamera: Point3;
}

export function getCameraAxes({elevation, azimuth}: Camera): CameraAxes {
  const [sinElevation, cosElevation] = [getSine(elevation), getCosine(elevation)];
  const [sinAzimuth, cosAzimuth] = [getSine(azimuth), getCosine(azimuth)];
  return {
    right: [cosAzimuth, 0, -sinAzimuth],
    up: [-sinAzimuth * sinElevation, cosElevation, -cosAzimuth * sinElevation],
    towardsCamera: [sinAzimuth * cosElevation, sinElevation, cosAzimuth * cosElevation],
  };
}
