import {SCENE_ASPECT_RATIO} from '@veduta/domain/framing';
import {getCosine, getSine, type Point3} from '@veduta/painter/models/kit';

/** An orthographic camera that looks at the origin. Angles are in degrees; at azimuth 0 it stands on the +z axis. */
export interface Camera {
  elevation: number;
  azimuth: number;
}

export const CAMERAS = {
  diorama: {elevation: 32, azimuth: 37},
  /** Gives the 2:1 lines of pixel art. */
  isometric: {elevation: 30, azimuth: 45},
  /** Low enough to show a horizon. */
  poster: {elevation: 22, azimuth: 41},
  sketch: {elevation: 24, azimuth: 32},
  frontal: {elevation: 0, azimuth: 0},
} as const satisfies Record<string, Camera>;

const VIEW_WIDTH = 138;

/** The picture in view coordinates: scene units along the camera's `right` and `up` axes, from the origin. */
export const VIEW = {left: -VIEW_WIDTH / 2, bottom: -68, width: VIEW_WIDTH, height: VIEW_WIDTH / SCENE_ASPECT_RATIO} as const;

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
