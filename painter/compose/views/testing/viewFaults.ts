import {toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {getModelName, listSlabsAt} from '@veduta/painter/compose/testing/groundFaults';
import {type DepthImage, drawTriangle, PIXELS_PER_ROW} from '@veduta/painter/compose/testing/landmarkVisibility';
import {getSpanLength} from '@veduta/painter/compose/views/landmarks/siteChannel';
import {SIDES} from '@veduta/painter/compose/views/variation';
import {createCircle, createLandmarkModel, DETAIL_LEVELS, isBridge, measureModel, type MeshObject, type Point2, type Point3} from '@veduta/painter/models/kit';
import {getLandmark} from '@veduta/painter/models/landmarks/registry';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout, LayoutObject} from '@veduta/painter/models/scene/layout';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';
import {buildWorldMesh} from '@veduta/painter/models/world/buildWorld';
import type {World} from '@veduta/painter/models/world/worldSchema';

/** Flat ground hides nothing, and may reach behind the camera. */
const MAX_FLAT_GROUND_HEIGHT = 0.3;
/** These stand in the water or on a beach below the quay. */
const MAX_OFFSHORE_LEVEL = -0.5;
/** At the coarsest detail, their cords would be as thick as beams. */
const GARLAND_IDS = /Garland|Lights|Lanterns|bunting/;
const SHORE_SEARCH_DISTANCES = [6, 12, 18, 26];

export interface VisibleLandmark {
  id: string;
  /** In square view units. */
  visibleArea: number;
  /** Of its outline, including any part outside the frame. */
  visibleFraction: number;
  /** A view y. */
  top: number;
}

function getWorld({world}: Layout): World {
  if (!world) throw new Error('The layout has no world.');
  return world;
}

/** Draws the whole scene at one pixel per view unit, to see each landmark as the camera does. */
export function measureViewLandmarks(layout: Layout): VisibleLandmark[] {
  const solids = layout.objects.filter(object => object.model.type !== 'structure' || !GARLAND_IDS.test(object.model.id));
  const {positions, indices, objects} = buildWorldMesh({...layout, objects: solids}, {...getWorld(layout), detailFactor: 0.01}, {detail: DETAIL_LEVELS.silhouette});
  const projection = createViewProjection(layout.camera);

  function drawObjects(drawnObjects: readonly MeshObject[]): DepthImage {
    const image: DepthImage = new Map();
    for (const {firstIndex, indexCount} of drawnObjects) {
      for (let offset = firstIndex; offset < firstIndex + indexCount; offset += 3) {
        const corners = [0, 1, 2].map(corner => indices[offset + corner] * 3).map((start): Point3 => [positions[start], positions[start + 1], positions[start + 2]]);
        if (corners.every(([, y]) => y < MAX_FLAT_GROUND_HEIGHT)) continue;
        const [first, second, third] = corners.map(projection.projectPoint).map(({x, y, z}): Point3 => [x, y, z]);
        if ([first, second, third].every(([x]) => Math.abs(x) < VIEW.width)) drawTriangle(image, first, second, third);
      }
    }
    return image;
  }

  const scene = drawObjects(objects);
  return solids.flatMap(({model}, index) => {
    if (model.type !== 'landmark' && model.type !== 'centrepiece') return [];
    const pixels = [...drawObjects([objects[index]])].map(([pixel, depth]) => {
      const y = Math.round(pixel / PIXELS_PER_ROW);
      return {y, isVisible: Math.abs(pixel - y * PIXELS_PER_ROW) < VIEW.width / 2 && y > VIEW.bottom && scene.get(pixel) === depth};
    });
    const visibleArea = pixels.filter(({isVisible}) => isVisible).length;
    return {id: model.id, visibleArea, visibleFraction: visibleArea / pixels.length, top: Math.max(...pixels.map(({y}) => y))};
  });
}

function isInWater({ground}: Layout, point: Point2): boolean {
  const slabs = listSlabsAt(ground.slabs, point);
  return slabs.length > 0 && slabs.every(({surface}) => surface.material === 'water');
}

/** Names each house, tree, person or prop that stands at the level of the land where there is water. */
export function listModelsInWater(layout: Layout): string[] {
  return getWorld(layout).batches.flatMap(batch => batch.poses.filter(([x, y, z]) => y > MAX_OFFSHORE_LEVEL && isInWater(layout, [x, z])).map(() => getModelName(batch)));
}

function getBridgeLength({model, scale}: LayoutObject): number {
  const lengthScale = typeof scale === 'number' ? scale : scale[0];
  if (model.type === 'structure' && model.id.endsWith('Bridge')) return model.width * lengthScale;
  const landmark = model.type === 'landmark' ? getLandmark(model.id) : undefined;
  return landmark && isBridge(landmark) ? getSpanLength(landmark) * lengthScale : 0;
}

/** Names each bridge that lacks water under its middle or land at an end. */
export function listStrandedBridges(layout: Layout): string[] {
  return layout.objects
    .filter(object => {
      const reach = getBridgeLength(object) / 2;
      return reach > 0 && (!isInWater(layout, [object.x, object.z]) || SIDES.some(side => isInWater(layout, toPlanPoint(object, side * (reach + 3), 0))));
    })
    .map(getModelName);
}

/** Names each waterfront landmark that has no water nearby, and each island landmark that water does not surround. */
export function listLandlockedLandmarks(layout: Layout): string[] {
  return layout.objects
    .filter(object => {
      const landmark = object.model.type === 'landmark' ? getLandmark(object.model.id) : undefined;
      if (landmark?.site !== 'waterfront' && landmark?.site !== 'island') return false;
      const {width, depth} = measureModel(createLandmarkModel(landmark));
      const radius = (Math.max(width, depth) * Number(object.scale)) / 2;
      const reachesWater = ([x, z]: Point2): boolean =>
        [0, ...SHORE_SEARCH_DISTANCES].some(distance => isInWater(layout, [object.x + x * (radius + distance), object.z + z * (radius + distance)]));
      return landmark.site === 'island' ? !createCircle(1, 8).every(reachesWater) : !createCircle(1, 16).some(reachesWater);
    })
    .map(getModelName);
}
