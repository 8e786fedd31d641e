import {getCosine, getSine} from '@veduta/painter/models/kit';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {Stage} from '@veduta/painter/page/stage/stage';

/** In view units. */
const BEAM = {length: 150, spread: 22};
const HALO_SIZE = 11;

/** Returns the halos and beams of beacons. Two opposite beams repeat after half a turn, which takes one loop. */
export function listBeaconSprites({meshes: [{beacons}], toView}: Stage, phase: number): {halos: Sprite[]; beams: Sprite[]} {
  const halos = beacons.map(({position, color}, index) => {
    const {x, y} = toView(position);
    return {x, y, width: HALO_SIZE, height: HALO_SIZE, color: toDisplayColor(color), opacity: 0.7 + 0.3 * getCosine(3 * 360 * phase + index * 100)};
  });
  const bearing = 22 + 180 * phase;
  const [alongX, alongY] = [getCosine(bearing), getSine(bearing) * 0.3];
  const beams = halos
    .filter((_halo, index) => beacons[index].hasBeam)
    .map(halo => ({...halo, width: BEAM.length * Math.hypot(alongX, alongY), height: BEAM.spread, angle: Math.atan2(alongY, alongX), opacity: 0.75}));
  return {halos, beams};
}
