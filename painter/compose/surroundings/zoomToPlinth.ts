import {createCrops, toRegion, type ViewBounds} from '@veduta/painter/compose/crops';
import type {Placement} from '@veduta/painter/compose/sites/placement';
import {measureBounds} from '@veduta/painter/compose/surroundings/zoomToLandmarks';
import {LAND, PLINTH} from '@veduta/painter/models/ground/dimensions';
import {getCosine, getSine} from '@veduta/painter/models/kit';
import type {Camera} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';

/** In view units: half the plinth's width, and the height of its nearest corner. */
const TARGET = {halfWidth: 66, foot: -41};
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
  const viewport = {x: 0, y: foot - TARGET.foot / zoom, zoom};
  const camera = {azimuth, elevation, viewport};
  const {left, right, top} = measureBounds(placements);
  const subject = {left: left * zoom, right: right * zoom, bottom: TARGET.foot, top: (top - viewport.y) * zoom};
  return {camera, crops: createCrops(subject, toRegion(measureNameBounds(camera)))};
}
