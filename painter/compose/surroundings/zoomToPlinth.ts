import {createCrops, toRegion, type ViewBounds} from '@veduta/painter/compose/crops';
import type {Placement} from '@veduta/painter/compose/sites/placement';
import {measureBounds} from '@veduta/painter/compose/surroundings/zoomToLandmarks';
import {LAND, PLINTH} from '@veduta/painter/models/ground/dimensions';
import {clamp, getCosine, getSine} from '@veduta/painter/models/kit';
import type {Camera} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';

/** In view units: half the plinth's width, and the height that the landmarks should reach. */
const TARGET = {halfWidth: 65, top: 76};
/** The view heights between which the plinth's nearest corner lies. A low town is raised. */
const FOOT_RANGE = [-41, -30] as const;
const STRAIGHT_HALF_LENGTH = LAND.size / 2 - LAND.cornerRadius;

function measureNameBounds(camera: Camera): ViewBounds {
  const {projectPoint} = createViewProjection(camera);
  const faceZ = LAND.size / 2 + PLINTH.overhang;
  const [start, end] = [projectPoint([-STRAIGHT_HALF_LENGTH, PLINTH.faceTop, faceZ]), projectPoint([STRAIGHT_HALF_LENGTH, PLINTH.faceBottom, faceZ])];
  return {left: start.x, right: end.x, bottom: end.y, top: start.y};
}

/** Returns a camera at which the whole plinth just fills the picture's width, and its crops. */
export function zoomToPlinth({azimuth, elevation}: Camera, placements: readonly Placement[]): Pick<Layout, 'camera' | 'crops'> {
  // The plinth reaches as far sideways as towards the camera.
  const reach = STRAIGHT_HALF_LENGTH * (getSine(azimuth) + getCosine(azimuth)) + LAND.cornerRadius + PLINTH.overhang;
  const foot = PLINTH.bottom * getCosine(elevation) - reach * getSine(elevation);
  const zoom = TARGET.halfWidth / reach;
  const {left, right, top} = measureBounds(placements);
  const footY = clamp(TARGET.top - (top - foot) * zoom, ...FOOT_RANGE);
  const viewport = {x: 0, y: foot - footY / zoom, zoom};
  const camera = {azimuth, elevation, viewport};
  const subject = {left: left * zoom, right: right * zoom, bottom: footY, top: (top - viewport.y) * zoom};
  return {camera, crops: createCrops(subject, toRegion(measureNameBounds(camera)))};
}
