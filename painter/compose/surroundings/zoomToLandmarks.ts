import {TOWN_NAME_REGIONS} from '@veduta/domain/framing';
import type {Style} from '@veduta/domain/sceneOptions';
import {createCrops, type ViewBounds} from '@veduta/painter/compose/crops';
import type {Placement} from '@veduta/painter/compose/sites/placement';
import type {Skyline} from '@veduta/painter/compose/sky/skyline';
import {SURROUNDINGS_EXTENT} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import {clamp} from '@veduta/painter/models/kit';
import {type Camera, VIEW, type Viewport} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';

/** The landmarks fit in this box, in view units: above the town's name and below the app's text. */
const TARGET = {width: 123, bottom: -16, top: 104};
const MAX_ZOOM = 1.9;
/** This share of the height of the mountains within this distance of the landmarks fits in the box too, so that their summits stay below the text. */
const SUMMIT_SHARE = 0.86;
const SUMMIT_REACH = 40;
/** Where there is room, the lowest landmark stands at this view y, behind some foreground. */
const PREFERRED_BASE = -4;
/** Without zoom, the land reaches at least this far below the view's origin. */
const LAND_REACH = 37;
const CROP_FOREGROUND_HEIGHT = 45;

/** Returns the bounds of `placements` in view coordinates, without zoom. */
export function measureBounds(placements: readonly Placement[]): ViewBounds {
  return {
    left: Math.min(...placements.map(({viewX, silhouette, scale}) => viewX + silhouette.left * scale)),
    right: Math.max(...placements.map(({viewX, silhouette, scale}) => viewX + silhouette.right * scale)),
    bottom: Math.min(...placements.flatMap(({viewY, silhouette, scale}) => silhouette.columns.map(({bottom}) => viewY + bottom * scale))),
    top: Math.max(...placements.map(({viewY, silhouette, scale}) => viewY + silhouette.top * scale)),
  };
}

function fitViewport({left, right, bottom, top}: ViewBounds): Viewport {
  const zoom = clamp(Math.min(TARGET.width / (right - left), (TARGET.top - TARGET.bottom) / (top - bottom)), 1, MAX_ZOOM);
  const maxPanX = SURROUNDINGS_EXTENT.halfWidth - 1 - VIEW.width / 2 / zoom;
  // Panning down any further would show the near edge of the land.
  const minPanY = -LAND_REACH * (1 - 1 / zoom);
  return {x: clamp((left + right) / 2, -maxPanX, maxPanX), y: Math.max(Math.min(0, bottom - PREFERRED_BASE / zoom), top - TARGET.top / zoom, minPanY), zoom};
}

/** Returns a camera that has moved in on the landmarks of a town in a landscape, which has no plinth to keep whole, and its crops. */
export function zoomToLandmarks(camera: Camera, placements: readonly Placement[], style: Style, getSkyline: Skyline): Pick<Layout, 'camera' | 'crops'> {
  const bounds = measureBounds(placements);
  const summit = getSkyline((bounds.left + bounds.right) / 2, SUMMIT_REACH);
  const viewport = fitViewport({...bounds, top: Math.max(bounds.top, summit * SUMMIT_SHARE)});
  const [left, right] = [bounds.left, bounds.right].map(x => (x - viewport.x) * viewport.zoom);
  const [bottom, top] = [bounds.bottom, bounds.top].map(y => (y - viewport.y) * viewport.zoom);
  return {camera: {...camera, viewport}, crops: createCrops({left, right, bottom: bottom - CROP_FOREGROUND_HEIGHT, top}, TOWN_NAME_REGIONS[style])};
}
