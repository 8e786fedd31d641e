import {createProjection, SAFE_VIEW} from '@veduta/painter/compose/geometry/projection';
import {DETAIL_LEVELS, getDotProduct, type Mesh, type Point3} from '@veduta/painter/models/kit';
import {buildScene} from '@veduta/painter/models/scene/buildScene';
import {getCameraAxes, VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';

export interface SightView {
  id: string;
  /** In square view units. */
  area: number;
  visibleFraction: number;
  isInSafeRegion: boolean;
}

/** The piers of a bridge reach this far below the water, where they do not show. */
const SUBMERGED_DEPTH = 2;
const PIXEL_COUNT = VIEW.width * Math.ceil(VIEW.height);

/** Returns the pixel column, pixel row and depth of each vertex, at one pixel per view unit. */
function projectVertices({positions}: Mesh, {camera}: Layout): Point3[] {
  const {getViewX, getViewY} = createProjection(camera);
  const {towardsCamera} = getCameraAxes(camera);
  return Array.from({length: positions.length / 3}, (_value, vertex) => {
    const [x, y, z] = [positions[vertex * 3], positions[vertex * 3 + 1], positions[vertex * 3 + 2]];
    return [getViewX(x, z) - VIEW.left, getViewY(x, y, z) - VIEW.bottom, getDotProduct([x, y, z], towardsCamera)];
  });
}

function getSignedArea(first: Point3, second: Point3, x: number, y: number): number {
  return (first[0] - x) * (second[1] - y) - (first[1] - y) * (second[0] - x);
}

function rasterizeTriangle([first, second, third]: Point3[], plot: (pixel: number, depth: number) => void): void {
  const area = getSignedArea(first, second, third[0], third[1]);
  for (let y = Math.ceil(Math.min(first[1], second[1], third[1])); y <= Math.max(first[1], second[1], third[1]); y++) {
    for (let x = Math.ceil(Math.min(first[0], second[0], third[0])); x <= Math.max(first[0], second[0], third[0]); x++) {
      const firstWeight = getSignedArea(second, third, x, y) / area;
      const secondWeight = getSignedArea(third, first, x, y) / area;
      const thirdWeight = 1 - firstWeight - secondWeight;
      if (area > 0 && Math.min(firstWeight, secondWeight, thirdWeight) >= 0) plot(y * VIEW.width + x, firstWeight * first[2] + secondWeight * second[2] + thirdWeight * third[2]);
    }
  }
}

/** Builds a layout and draws it into a depth buffer, to see each landmark or centrepiece as the camera does. */
export function viewSights(layout: Layout): SightView[] {
  const mesh = buildScene({...layout, movers: []}, DETAIL_LEVELS.silhouette).staticMesh;
  const vertices = projectVertices(mesh, layout);
  const depths = new Float32Array(PIXEL_COUNT).fill(-Infinity);
  const owners = new Int32Array(PIXEL_COUNT);
  const drawn = mesh.objects.map(({firstIndex, indexCount}, objectIndex) => {
    const corners = Array.from(mesh.indices.subarray(firstIndex, firstIndex + indexCount), vertex => vertices[vertex]);
    const pixels = new Set<number>();
    for (let corner = 0; corner < corners.length; corner += 3) {
      rasterizeTriangle(corners.slice(corner, corner + 3), (pixel, depth) => {
        pixels.add(pixel);
        if (depth > depths[pixel]) [depths[pixel], owners[pixel]] = [depth, objectIndex];
      });
    }
    return {objectIndex, corners, pixels: [...pixels]};
  });
  const isSafe = ([column, row]: Point3): boolean =>
    column + VIEW.left >= SAFE_VIEW.left && column + VIEW.left <= SAFE_VIEW.right && row + VIEW.bottom >= SAFE_VIEW.bottom - SUBMERGED_DEPTH && row + VIEW.bottom <= SAFE_VIEW.top;

  // The layout's objects are the last in the mesh.
  return drawn.slice(-layout.objects.length).flatMap(({objectIndex, corners, pixels}, index) => {
    const {model} = layout.objects[index];
    if (model.type !== 'landmark' && model.type !== 'centrepiece') return [];
    return [
      {id: model.id, area: pixels.length, visibleFraction: pixels.filter(pixel => owners[pixel] === objectIndex).length / pixels.length, isInSafeRegion: corners.every(isSafe)},
    ];
  });
}
