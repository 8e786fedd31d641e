import {createCrops, toRegion, type ViewBounds} from '@veduta/painter/compose/crops';
import type {Placement} from '@veduta/painter/compose/sites/placement';
import {measureBounds} from '@veduta/painter/compose/surroundings/zoomToLandmarks';
import {LAND, PLINTH} from '@veduta/painter/models/ground/dimensions';
import {getNameSpan, PLINTH_FACE_Z} from '@veduta/painter/models/ground/plinthFace';
import {clamp, getCosine, getSine} from '@veduta/painter/models/kit';
import type {Camera, Viewport} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';

const ZOOM_RANGE = [1.18, 1.6] as const;
/** In view units. The landmarks fit in this width, and end between these heights where the plinth allows. */
const TARGET = {width: 126, minTop: 84, maxTop: 108};
/** The view heights between which the plinth's nearest corner lies, so that some of the table shows before it. */
const PLINTH_FOOT = {min: -60, max: -51};
/** In scene units. A longer pan would leave too little of the face that carries the name. */
const PAN_RANGE = [-10, 4] as const;

/** Returns the view y of the plinth's lowest point, without zoom. */
function getPlinthFoot({azimuth, elevation}: Camera): number {
  const reach = (LAND.size / 2 - LAND.cornerRadius) * (getSine(azimuth) + getCosine(azimuth)) + LAND.cornerRadius + PLINTH.overhang;
  return PLINTH.bottom * getCosine(elevation) - reach * getSine(elevation);
}

function fitViewport({left, right, top}: ViewBounds, foot: number): Viewport {
  const x = clamp((left + right) / 4, ...PAN_RANGE);
  const zoom = clamp(Math.min(TARGET.width / 2 / Math.max(right - x, x - left), (TARGET.maxTop - PLINTH_FOOT.min) / (top - foot)), ...ZOOM_RANGE);
  const footY = clamp(TARGET.minTop - (top - foot) * zoom, PLINTH_FOOT.min, PLINTH_FOOT.max);
  return {x, y: foot - footY / zoom, zoom};
}

function measureNameBounds(camera: Camera): ViewBounds {
  const {projectPoint} = createViewProjection(camera);
  const {left, right} = getNameSpan(camera);
  const [start, end] = [projectPoint([left, PLINTH.faceTop, PLINTH_FACE_Z]), projectPoint([right, PLINTH.faceBottom, PLINTH_FACE_Z])];
  return {left: start.x, right: end.x, bottom: end.y, top: start.y};
}

/** Returns a camera so close to a town on a plinth that its side corners leave the frame, and its crops. */
export function zoomToPlinth(camera: Camera, placements: readonly Placement[]): Pick<Layout, 'camera' | 'crops'> {
  const bounds = measureBounds(placements);
  const viewport = fitViewport(bounds, getPlinthFoot(camera));
  const zoomedCamera = {...camera, viewport};
  const [left, right] = [bounds.left, bounds.right].map(x => (x - viewport.x) * viewport.zoom);
  const top = (bounds.top - viewport.y) * viewport.zoom;
  const name = measureNameBounds(zoomedCamera);
  return {camera: zoomedCamera, crops: createCrops({left, right, bottom: name.bottom, top}, toRegion(name))};
}
