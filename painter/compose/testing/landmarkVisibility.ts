import {getModelName} from '@veduta/painter/compose/testing/groundFaults';
import {WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import {Builder, DETAIL_LEVELS, getDotProduct, type Point3} from '@veduta/painter/models/kit';
import {getCameraAxes, SAFE_VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout, LayoutObject} from '@veduta/painter/models/scene/layout';
import {createPoseSampler} from '@veduta/painter/models/scene/moverPoses';
import {resolveModel} from '@veduta/painter/models/scene/resolveModel';

export interface LandmarkVisibility {
  id: string;
  /** In square view units. */
  area: number;
  visibleFraction: number;
  isInSafeRegion: boolean;
}

/** The nearest depth in each pixel that an object covers, at one pixel per view unit. */
export type DepthImage = Map<number, number>;

export const PIXELS_PER_ROW = 1000;

function getSignedArea(first: Point3, second: Point3, x: number, y: number): number {
  return (first[0] - x) * (second[1] - y) - (first[1] - y) * (second[0] - x);
}

export function drawTriangle(image: DepthImage, first: Point3, second: Point3, third: Point3): void {
  const area = getSignedArea(first, second, third[0], third[1]);
  if (area <= 0) return;
  for (let y = Math.ceil(Math.min(first[1], second[1], third[1])); y <= Math.max(first[1], second[1], third[1]); y++) {
    for (let x = Math.ceil(Math.min(first[0], second[0], third[0])); x <= Math.max(first[0], second[0], third[0]); x++) {
      const firstWeight = getSignedArea(second, third, x, y) / area;
      const secondWeight = getSignedArea(third, first, x, y) / area;
      const thirdWeight = 1 - firstWeight - secondWeight;
      if (Math.min(firstWeight, secondWeight, thirdWeight) < 0) continue;
      const pixel = y * PIXELS_PER_ROW + x;
      image.set(pixel, Math.max(image.get(pixel) ?? -Infinity, firstWeight * first[2] + secondWeight * second[2] + thirdWeight * third[2]));
    }
  }
}

function drawObject(object: LayoutObject, {camera, staging}: Layout): {vertices: Point3[]; image: DepthImage} {
  const {right, up, towardsCamera} = getCameraAxes(camera);
  const builder = new Builder({detail: DETAIL_LEVELS.silhouette, viewDirection: towardsCamera});
  builder.addModel(resolveModel(object.model).model, {...object, kind: 'prop'});
  const {positions, indices} = builder.toMesh();
  const waterLevel = staging === 'diorama' ? WATER_LEVEL : -Infinity;
  const vertices: Point3[] = [];
  for (let offset = 0; offset < positions.length; offset += 3) {
    const point: Point3 = [positions[offset], Math.max(waterLevel, positions[offset + 1]), positions[offset + 2]];
    vertices.push([getDotProduct(point, right), getDotProduct(point, up), getDotProduct(point, towardsCamera)]);
  }
  const image: DepthImage = new Map();
  for (let corner = 0; corner < indices.length; corner += 3) drawTriangle(image, vertices[indices[corner]], vertices[indices[corner + 1]], vertices[indices[corner + 2]]);
  return {vertices, image};
}

function isSafe([x, y]: Point3): boolean {
  return x >= SAFE_VIEW.left && x <= SAFE_VIEW.right && y >= SAFE_VIEW.bottom && y <= SAFE_VIEW.top;
}

/** Lists a layout's objects, and each copy of its movers where a still shows it. */
function listPosedObjects({objects, movers}: Layout): LayoutObject[] {
  return [
    ...objects,
    ...movers.flatMap(mover =>
      createPoseSampler(mover)(0)
        .filter(pose => pose.scale[0] > 0)
        .map(pose => ({...pose, model: mover.model, seed: mover.seed})),
    ),
  ];
}

/** Draws a layout's buildings and trees, to see as the camera does each landmark or centrepiece, and each prop in `propIds`. */
export function measureLandmarkVisibility(layout: Layout, {propIds = []}: {propIds?: readonly string[]} = {}): LandmarkVisibility[] {
  // In rows, the ground is made of objects too.
  const solids = layout.objects.filter(({model}) => layout.staging === 'rows' || ['landmark', 'centrepiece', 'house', 'tree'].includes(model.type));
  const props = listPosedObjects(layout).filter(({model}) => model.type === 'prop' && propIds.includes(model.id));
  const drawn = [...solids, ...props].map(object => ({...drawObject(object, layout), object}));
  return drawn.flatMap(({object, vertices, image}) => {
    if (object.model.type !== 'landmark' && object.model.type !== 'centrepiece' && !props.includes(object)) return [];
    const visible = [...image].filter(([pixel, depth]) => drawn.every(other => (other.image.get(pixel) ?? -Infinity) <= depth));
    return [{id: getModelName(object), area: image.size, visibleFraction: visible.length / image.size, isInSafeRegion: vertices.every(isSafe)}];
  });
}
