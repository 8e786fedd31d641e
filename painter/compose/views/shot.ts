import type {Brief} from '@veduta/domain/brief';
import type {Style} from '@veduta/domain/sceneOptions';
import type {Town} from '@veduta/painter/compose/town/town';
import type {Random} from '@veduta/painter/models/kit';
import {type Camera, getViewHeight, type Lens, VIEW} from '@veduta/painter/models/scene/camera';
import {createViewProjection, type ViewProjection} from '@veduta/painter/models/scene/viewProjection';
import type {GroundArea} from '@veduta/painter/models/world/groundArea';

/** Fractions of the picture's height, from its bottom. The app writes above the first. */
export const MAX_LANDMARK_TOP = 0.735;
const TITLE_BAND_LIFT = 0.14;
/** Without a title band, the foreground leaves room for the town's name at its foot. */
const EYE_FACTORS = {withTitleBand: 1.08, withoutTitleBand: 0.96};

/** The ground reaches this far beyond the sides of the frame, so that what stands there still casts its shadow into the picture. */
const SIDE_MARGIN = 50;
const HORIZON_EXTENT = 16_000;
/** The drawn styles end the land in a hard line. */
const DRAWN_EXTENT = 1100;

export interface ViewInput {
  brief: Brief;
  town: Town;
  random: Random;
}

/** A camera with the ground that it sees. */
export interface Shot {
  camera: Camera;
  projection: ViewProjection;
  area: GroundArea;
}

export function hasTitleBand(style: Style): boolean {
  return style === 'illustration' || style === 'watercolor';
}

/** Returns the view y at `fraction` of the picture's height. Styles with a title at the bottom raise whatever lies below the landmarks' tops. */
export function getFramedHeight(style: Style, fraction: number): number {
  const lift = hasTitleBand(style) ? TITLE_BAND_LIFT : 0;
  return getViewHeight(fraction + lift * (1 - fraction / MAX_LANDMARK_TOP));
}

/** Returns the height from which a level camera shows the ground at `footerDistance` at the foot of the picture, or just behind its title. `horizon` is a view y. */
export function getEyeHeight(style: Style, {horizon, focalLength, footerDistance}: {horizon: number; focalLength: number; footerDistance: number}): number {
  return ((horizon - getFramedHeight(style, 0)) * footerDistance * (hasTitleBand(style) ? EYE_FACTORS.withTitleBand : EYE_FACTORS.withoutTitleBand)) / focalLength;
}

/** A level camera above the origin that looks along -z. Shifting its lens puts the horizon at `shift`, and keeps verticals upright. */
export function createLevelShot(style: Style, {eyeHeight, ...lens}: Omit<Lens, 'eye'> & {eyeHeight: number}): Shot {
  const camera: Camera = {elevation: 0, azimuth: 0, lens: {...lens, eye: [0, eyeHeight, 0]}};
  const getHalfWidth = (distance: number): number => SIDE_MARGIN + (distance * VIEW.width) / 2 / lens.focalLength;
  const nearDistance = (eyeHeight * lens.focalLength) / (lens.shift - VIEW.bottom) - SIDE_MARGIN;
  const farDistance = style === 'miniature' ? HORIZON_EXTENT : DRAWN_EXTENT;
  const area = {nearZ: -nearDistance, farZ: -farDistance, nearHalfWidth: getHalfWidth(nearDistance), farHalfWidth: getHalfWidth(farDistance) * 1.06};
  return {camera, projection: createViewProjection(camera), area};
}
