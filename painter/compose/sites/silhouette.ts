import {type Footprint, sampleFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {createProjection} from '@veduta/painter/compose/geometry/projection';
import {WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import type {Mesh, Point2} from '@veduta/painter/models/kit';
import type {Camera} from '@veduta/painter/models/scene/camera';

/** What a model covers in a strip of the picture that is one unit wide. */
export interface SilhouetteColumn {
  bottom: number;
  top: number;
  /** Of its part nearest to the camera. */
  groundDepth: number;
}

/** A model at the origin, at scale 1 and one yaw, as the ground and the camera see it. */
export interface Silhouette {
  yaw: number;
  /** Its own yaw is 0 after any number of quarter turns. */
  footprint: Required<Footprint>;
  footprintPoints: Point2[];
  height: number;
  /** The bounds in view coordinates. The first column starts at `left`. */
  left: number;
  right: number;
  bottom: number;
  top: number;
  /** A column that the model leaves empty has `bottom` above `top`. */
  columns: SilhouetteColumn[];
  area: number;
}

const FOOTPRINT_POINT_SPACING = 5;

/** Returns the tightest rounded rectangle around a mesh, and its height. */
function measureExtent({positions}: Mesh): Required<Footprint> & {height: number} {
  let [minX, maxX, minZ, maxZ, height] = [Infinity, -Infinity, Infinity, -Infinity, 0];
  for (let offset = 0; offset < positions.length; offset += 3) {
    minX = Math.min(minX, positions[offset]);
    maxX = Math.max(maxX, positions[offset]);
    height = Math.max(height, positions[offset + 1]);
    minZ = Math.min(minZ, positions[offset + 2]);
    maxZ = Math.max(maxZ, positions[offset + 2]);
  }
  let cornerRadius = Math.min(maxX - minX, maxZ - minZ) / 2;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const insetX = Math.min(positions[offset] - minX, maxX - positions[offset]);
    const insetZ = Math.min(positions[offset + 2] - minZ, maxZ - positions[offset + 2]);
    // The radius of the corner arc that passes through this vertex.
    cornerRadius = Math.min(cornerRadius, insetX + insetZ + Math.sqrt(2 * insetX * insetZ));
  }
  return {x: (minX + maxX) / 2, z: (minZ + maxZ) / 2, width: maxX - minX, depth: maxZ - minZ, yaw: 0, cornerRadius, height};
}

function measureColumns({positions, indices}: Mesh, camera: Camera): {left: number; columns: SilhouetteColumn[]} {
  const {getViewX, getViewY, getGroundDepth} = createProjection(camera);
  const view = new Float32Array(positions.length);
  let [left, right] = [Infinity, -Infinity];
  for (let offset = 0; offset < positions.length; offset += 3) {
    view[offset] = getViewX(positions[offset], positions[offset + 2]);
    view[offset + 1] = getViewY(positions[offset], Math.max(WATER_LEVEL, positions[offset + 1]), positions[offset + 2]);
    view[offset + 2] = getGroundDepth(positions[offset], positions[offset + 2]);
    left = Math.min(left, Math.floor(view[offset]));
    right = Math.max(right, Math.floor(view[offset]) + 1);
  }
  const columns = Array.from({length: right - left}, () => ({bottom: Infinity, top: -Infinity, groundDepth: -Infinity}));

  function addPoint(columnX: number, viewY: number, groundDepth: number): void {
    const column = columns[columnX - left];
    column.bottom = Math.min(column.bottom, viewY);
    column.top = Math.max(column.top, viewY);
    column.groundDepth = Math.max(column.groundDepth, groundDepth);
  }

  for (let offset = 0; offset < view.length; offset += 3) addPoint(Math.floor(view[offset]), view[offset + 1], view[offset + 2]);
  for (let corner = 0; corner < indices.length; corner++) {
    const start = indices[corner] * 3;
    const end = indices[corner % 3 === 2 ? corner - 2 : corner + 1] * 3;
    // A long edge has no vertex in the columns that it crosses.
    for (let columnX = Math.floor(Math.min(view[start], view[end])) + 1; columnX < Math.max(view[start], view[end]); columnX++) {
      const fraction = (columnX - view[start]) / (view[end] - view[start]);
      addPoint(columnX, view[start + 1] + (view[end + 1] - view[start + 1]) * fraction, view[start + 2] + (view[end + 2] - view[start + 2]) * fraction);
    }
  }
  return {left, columns};
}

/** Measures `mesh` as it appears when turned by `yaw`. */
export function measureSilhouette(mesh: Mesh, yaw: number, camera: Camera): Silhouette {
  const {height, ...unturned} = measureExtent(mesh);
  const [x, z] = toPlanPoint({x: 0, z: 0, yaw}, unturned.x, unturned.z);
  const footprint = Math.abs(yaw % 180) === 90 ? {...unturned, x, z, width: unturned.depth, depth: unturned.width} : {...unturned, x, z, yaw: yaw % 180};
  const {left, columns} = measureColumns(mesh, {...camera, azimuth: camera.azimuth - yaw});
  return {
    yaw,
    footprint,
    footprintPoints: sampleFootprint(footprint, FOOTPRINT_POINT_SPACING),
    height,
    left,
    right: left + columns.length,
    bottom: Math.min(...columns.map(column => column.bottom)),
    top: Math.max(...columns.map(column => column.top)),
    columns,
    area: columns.reduce((area, {bottom, top}) => area + Math.max(0, top - bottom), 0),
  };
}
