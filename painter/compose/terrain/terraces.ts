import {createBoxField, type Field, growFootprint, intersectRounded} from '@veduta/painter/compose/geometry/fields';
import {cacheField} from '@veduta/painter/compose/geometry/grid';
import type {Placement} from '@veduta/painter/compose/sites/placement';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import {isBridge} from '@veduta/painter/models/kit';

export const TERRACE_HEIGHT = 4.6;

/** Returns how many terraces come nearest to `height`. */
export function countTerraces(height: number): number {
  return Math.round(height / TERRACE_HEIGHT);
}

export function getTerraceLevel(terraces: readonly Field[], x: number, z: number): number {
  let level = 0;
  for (const terrace of terraces) level += terrace(x, z) < 0 ? TERRACE_HEIGHT : 0;
  return level;
}

/** Gives each subject a level pad: the terraces below it grow to carry it, and those above it are cut back. */
export function fitTerraces(terraces: readonly Field[], placements: readonly Placement[], water: Field): Field[] {
  const pads = placements
    .filter(({subject}) => !isBridge(subject.landmark))
    .map(({footprint, y}) => ({getDistance: createBoxField(growFootprint(footprint, 2)), terraceCount: Math.round(y / TERRACE_HEIGHT)}));
  return terraces.map((terrace, index) =>
    cacheField((x, z) => {
      let distance = terrace(x, z);
      for (const {getDistance, terraceCount} of pads) {
        if (index < terraceCount) distance = Math.min(distance, getDistance(x, z) - 1.5 * (terraceCount - 1 - index));
      }
      for (const {getDistance, terraceCount} of pads) {
        if (index >= terraceCount) distance = intersectRounded(distance, 0.5 * (index - terraceCount) - getDistance(x, z) - 1, 2);
      }
      return Math.max(distance, 0.5 + 0.5 * index - getEdgeDistance(x, z), 0.2 * index - water(x, z));
    }),
  );
}
