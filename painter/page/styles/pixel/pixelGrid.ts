import {addVectors, getDotProduct, MATERIAL_IDS, type Mesh, type Point3, sampleRange, scaleVector} from '@veduta/painter/models/kit';
import type {SceneGeometry} from '@veduta/painter/models/scene/buildScene';
import {type CameraAxes, getCameraAxes, VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';
import type {MoverPose} from '@veduta/painter/models/scene/moverPoses';
import {createViewProjection, type ViewProjection} from '@veduta/painter/models/scene/viewProjection';

/** A larger face is a glass wall, and not a window. In pixels. */
const MAX_WINDOW_SIZE = 12;

/** A flat polygon of a mesh, as a range of consecutive vertices. */
interface Face {
  firstVertex: number;
  lastVertex: number;
}

export interface PixelGrid {
  /** The side of one pixel, in view units. */
  cellSize: number;
  /** Returns the nearest corner of the grid to a view position. */
  snapPoint: (x: number, y: number) => {x: number; y: number};
}

export function createPixelGrid({profile}: Pick<Layout, 'profile'>): PixelGrid {
  const cellSize = VIEW.width / profile.pixelColumnCount;
  const snap = (value: number, origin: number): number => origin + Math.round((value - origin) / cellSize) * cellSize;
  return {cellSize, snapPoint: (x, y) => ({x: snap(x, VIEW.left), y: snap(y, VIEW.bottom)})};
}

/** Returns the grid in the coordinates of the camera's axes, before its viewport pans and zooms them. */
function createSceneGrid(layout: Layout): PixelGrid {
  const {cellSize, snapPoint} = createPixelGrid(layout);
  const {x: panX, y: panY, zoom} = layout.camera.viewport ?? {x: 0, y: 0, zoom: 1};
  function snapScenePoint(x: number, y: number): {x: number; y: number} {
    const snapped = snapPoint((x - panX) * zoom, (y - panY) * zoom);
    return {x: snapped.x / zoom + panX, y: snapped.y / zoom + panY};
  }
  return {cellSize: cellSize / zoom, snapPoint: snapScenePoint};
}

/** Triangles that share a vertex with the one before belong to the same face. */
function listWindowFaces({indices, tags}: Mesh): Face[] {
  const faces: Face[] = [];
  for (let offset = 0; offset < indices.length; offset += 3) {
    if (tags[indices[offset] * 4] !== MATERIAL_IDS.window) continue;
    const firstVertex = Math.min(indices[offset], indices[offset + 1], indices[offset + 2]);
    const lastVertex = Math.max(indices[offset], indices[offset + 1], indices[offset + 2]);
    const face = {firstVertex, lastVertex};
    while (faces.length > 0 && faces[faces.length - 1].lastVertex >= face.firstVertex) {
      const previous = faces.pop()!;
      Object.assign(face, {firstVertex: Math.min(face.firstVertex, previous.firstVertex), lastVertex: Math.max(face.lastVertex, previous.lastVertex)});
    }
    faces.push(face);
  }
  return faces;
}

/** Resizes and moves an upright window within its wall, so that it covers a whole number of pixels. */
function snapWindow({positions, normals}: Mesh, {firstVertex, lastVertex}: Face, {right, up, towardsCamera}: CameraAxes, {cellSize, snapPoint}: PixelGrid): void {
  const normal: Point3 = [normals[firstVertex * 4] / 127, normals[firstVertex * 4 + 1] / 127, normals[firstVertex * 4 + 2] / 127];
  const along: Point3 = [normal[2], 0, -normal[0]];
  const foreshortening = getDotProduct(along, right);
  if (Math.abs(normal[1]) > 0.05 || foreshortening < 0.3) return;

  const points = sampleRange(lastVertex - firstVertex + 1, (_fraction, index): Point3 => {
    const offset = (firstVertex + index) * 3;
    return [positions[offset], positions[offset + 1], positions[offset + 2]];
  });
  const viewXs = points.map(point => getDotProduct(point, right));
  const heights = points.map(point => point[1]);
  const [left, bottom] = [Math.min(...viewXs), Math.min(...heights)];
  const width = (Math.max(...viewXs) - left) / cellSize;
  const height = ((Math.max(...heights) - bottom) * up[1]) / cellSize;
  if (Math.max(width, height) > MAX_WINDOW_SIZE) return;

  const widthGrowth = Math.max(1, Math.round(width)) / width - 1;
  const heightGrowth = Math.max(1, Math.round(height)) / height - 1;
  const [cornerX, , cornerZ] = points[viewXs.indexOf(left)];
  const cornerViewY = getDotProduct([cornerX, bottom, cornerZ], up);
  const corner = snapPoint(left, cornerViewY);
  points.forEach((point, index) => {
    const slide = scaleVector(along, (corner.x - left + (viewXs[index] - left) * widthGrowth) / foreshortening);
    const rise: Point3 = [0, (corner.y - cornerViewY) / up[1] + (point[1] - bottom) * heightGrowth, 0];
    // Moving towards the camera does not show, but puts the glass in front of its shutters.
    positions.set([point, slide, rise, scaleVector(towardsCamera, 0.1)].reduce(addVectors), (firstVertex + index) * 3);
  });
}

function snapPose(pose: MoverPose, {right, up}: CameraAxes, {projectPoint}: ViewProjection, {snapPoint}: PixelGrid): MoverPose {
  const position: Point3 = [pose.x, pose.y, pose.z];
  const view = projectPoint(position);
  const snapped = snapPoint(view.x, view.y);
  const [x, y, z] = [position, scaleVector(right, (snapped.x - view.x) / view.scale), scaleVector(up, (snapped.y - view.y) / view.scale)].reduce(addVectors);
  return {...pose, x, y, z, pitch: 0};
}

/** Moves movers by whole pixels, so that they keep their shape. Without perspective it also aligns windows with the grid, so that equal ones look equal. */
export function snapSceneToGrid({layout, staticMesh, movers}: SceneGeometry): void {
  const axes = getCameraAxes(layout.camera);
  const sceneGrid = createSceneGrid(layout);
  for (const face of layout.camera.lens ? [] : listWindowFaces(staticMesh)) snapWindow(staticMesh, face, axes, sceneGrid);
  const projection = createViewProjection(layout.camera);
  const grid = createPixelGrid(layout);
  for (const mover of movers) {
    const getExactPoses = mover.getPoses;
    mover.getPoses = phase => getExactPoses(phase).map(pose => snapPose(pose, axes, projection, grid));
  }
}
