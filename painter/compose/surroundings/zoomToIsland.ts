import {TOWN_NAME_REGIONS} from '@veduta/domain/framing';
import {createCrops} from '@veduta/painter/compose/crops';
import type {Placement} from '@veduta/painter/compose/sites/placement';
import {measureBounds} from '@veduta/painter/compose/surroundings/zoomToLandmarks';
import {clamp} from '@veduta/painter/models/kit';
import type {Camera} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';

const ZOOM_RANGE = [1.2, 1.45] as const;
/** In view units. The landmarks fit in this width, and end between these heights where the island allows. */
const TARGET = {width: 126, minTop: 82, maxTop: 108};
/** The view y of the land's nearest corner without zoom, and the view heights between which it lies with zoom, above the crags. */
const NEAR_CORNER = {y: -33, min: -38, max: -26};
/** In view units. */
const CROP_FOREGROUND_HEIGHT = 50;

/** Returns a camera so close to a floating island that its side corners leave the frame, and its crops. */
export function zoomToIsland(camera: Camera, placements: readonly Placement[]): Pick<Layout, 'camera' | 'crops'> {
  const bounds = measureBounds(placements);
  const x = (bounds.left + bounds.right) / 4;
  const height = bounds.top - NEAR_CORNER.y;
  const zoom = clamp(Math.min(TARGET.width / 2 / Math.max(bounds.right - x, x - bounds.left), (TARGET.maxTop - NEAR_CORNER.min) / height), ...ZOOM_RANGE);
  const y = NEAR_CORNER.y - clamp(TARGET.minTop - height * zoom, NEAR_CORNER.min, NEAR_CORNER.max) / zoom;
  const [left, right] = [bounds.left, bounds.right].map(viewX => (viewX - x) * zoom);
  const [bottom, top] = [bounds.bottom, bounds.top].map(viewY => (viewY - y) * zoom);
  return {camera: {...camera, viewport: {x, y, zoom}}, crops: createCrops({left, right, bottom: bottom - CROP_FOREGROUND_HEIGHT, top}, TOWN_NAME_REGIONS.pixel)};
}
