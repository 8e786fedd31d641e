import {Builder, type Model} from '@veduta/painter/models/kit/builder';
import {DETAIL_LEVELS} from '@veduta/painter/models/kit/detail';
import {clamp, interpolate, sampleRange} from '@veduta/painter/models/kit/math';
import type {Mesh} from '@veduta/painter/models/kit/mesh';

const PROFILE_SLICE_COUNT = 12;

export interface PlanBounds {
  minX: number;
  maxX: number;
  minZ: number;
  maxZ: number;
}

/** The bounds of the part of a model between two heights. */
export interface ProfileSlice extends PlanBounds {
  bottom: number;
  top: number;
}

export interface ModelMeasurements extends PlanBounds {
  width: number;
  depth: number;
  /** Above y = 0. */
  height: number;
  /** Slices of equal height, from the ground up. What lies below the ground counts towards the first. */
  profile: ProfileSlice[];
}

function extendBounds(bounds: PlanBounds, x: number, z: number): void {
  bounds.minX = Math.min(bounds.minX, x);
  bounds.maxX = Math.max(bounds.maxX, x);
  bounds.minZ = Math.min(bounds.minZ, z);
  bounds.maxZ = Math.max(bounds.maxZ, z);
}

function measureProfile({positions, indices}: Mesh, height: number): ProfileSlice[] {
  const sliceHeight = height / PROFILE_SLICE_COUNT;
  const getSliceIndex = (y: number): number => (y > 0 ? clamp(Math.floor(y / sliceHeight), 0, PROFILE_SLICE_COUNT - 1) : 0);
  const slices = sampleRange(PROFILE_SLICE_COUNT, (_fraction, index) => {
    return {bottom: index * sliceHeight, top: (index + 1) * sliceHeight, minX: Infinity, maxX: -Infinity, minZ: Infinity, maxZ: -Infinity};
  });
  for (let corner = 0; corner < indices.length; corner++) {
    const start = indices[corner] * 3;
    const end = indices[corner % 3 === 2 ? corner - 2 : corner + 1] * 3;
    const startSlice = getSliceIndex(positions[start + 1]);
    const endSlice = getSliceIndex(positions[end + 1]);
    extendBounds(slices[startSlice], positions[start], positions[start + 2]);
    // A tall wall has no vertex in its middle slices, so its edges are cut at each boundary that they cross.
    for (let index = Math.min(startSlice, endSlice); index < Math.max(startSlice, endSlice); index++) {
      const fraction = (slices[index].top - positions[start + 1]) / (positions[end + 1] - positions[start + 1]);
      const x = interpolate(positions[start], positions[end], fraction);
      const z = interpolate(positions[start + 2], positions[end + 2], fraction);
      extendBounds(slices[index], x, z);
      extendBounds(slices[index + 1], x, z);
    }
  }
  return slices.map(slice => (slice.minX === Infinity ? {...slice, minX: 0, maxX: 0, minZ: 0, maxZ: 0} : slice));
}

export function measureMesh(mesh: Mesh): ModelMeasurements {
  let height = 0;
  for (let offset = 1; offset < mesh.positions.length; offset += 3) height = Math.max(height, mesh.positions[offset]);
  const profile = measureProfile(mesh, height);
  const minX = Math.min(...profile.map(slice => slice.minX));
  const maxX = Math.max(...profile.map(slice => slice.maxX));
  const minZ = Math.min(...profile.map(slice => slice.minZ));
  const maxZ = Math.max(...profile.map(slice => slice.maxZ));
  return {minX, maxX, minZ, maxZ, width: maxX - minX, depth: maxZ - minZ, height, profile};
}

/** Measures the silhouette parts of `model` as `seed` builds them. */
export function measureModel(model: Model, seed = 0): ModelMeasurements {
  const builder = new Builder({detail: DETAIL_LEVELS.silhouette});
  builder.addModel(model, {kind: 'landmark', seed});
  return measureMesh(builder.toMesh());
}
