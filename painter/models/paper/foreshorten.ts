import {z} from 'zod';

import type {Mesh, Point3} from '@veduta/painter/models/kit';

/** A one-point perspective for a single object in rows. It keeps its size at its own z, and has half of it `distance` further back. */
export const foreshorteningSchema = z.object({x: z.number(), y: z.number(), distance: z.number().positive()});
export type Foreshortening = z.infer<typeof foreshorteningSchema>;

/** A foreshortened object keeps this fraction of its depth, so that it lies almost as flat as paper. */
export const FORESHORTENED_DEPTH_FACTOR = 0.12;

/** Returns `mesh` shrunk towards the vanishing point by its depth behind `originZ`. Flags are dropped, since their cloth would keep its size. */
export function foreshortenMesh(mesh: Mesh, originZ: number, vanishingPoint: Foreshortening): Mesh {
  function project(x: number, y: number, depth: number): Point3 {
    const scale = vanishingPoint.distance / (vanishingPoint.distance + originZ - depth);
    return [vanishingPoint.x + (x - vanishingPoint.x) * scale, vanishingPoint.y + (y - vanishingPoint.y) * scale, originZ + (depth - originZ) * scale * FORESHORTENED_DEPTH_FACTOR];
  }

  const positions = mesh.positions.slice();
  for (let offset = 0; offset < positions.length; offset += 3) positions.set(project(positions[offset], positions[offset + 1], positions[offset + 2]), offset);
  return {...mesh, positions, flags: [], smokeSources: mesh.smokeSources.map(smoke => ({...smoke, position: project(...smoke.position)}))};
}
