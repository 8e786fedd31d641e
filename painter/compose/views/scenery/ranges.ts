import type {Terrain} from '@veduta/domain/brief';
import type {Town} from '@veduta/painter/compose/town/town';
import {TERRAIN_DISTANCE} from '@veduta/painter/compose/views/world/ground';
import {createSlopeCover, isArid} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {getViewHeight} from '@veduta/painter/models/scene/camera';
import type {DistantRange} from '@veduta/painter/models/world/worldSchema';

/** How far each row of a relief rises above the horizon, in view units, from the nearest row back. */
const ROW_RISES: Record<Terrain['relief'], readonly number[]> = {flat: [], hills: [3, 8], mountains: [8, 30]};
/** The weather text begins just above this view y. */
const MAX_SUMMIT_Y = getViewHeight(0.7);
const MAX_RISE = 78;
/** Each row lies this many times as far away as the one before it. */
const ROW_DISTANCE_RATIO = 1.45;

function getForm(town: Town, isLastRow: boolean): Pick<DistantRange, 'form' | 'treeLine' | 'snowLine'> {
  if (town.terrain.relief !== 'mountains') return {form: isArid(town) ? 'mesas' : 'hills'};
  if (isArid(town)) return {form: 'peaks', treeLine: 0.15};
  const snowLine = town.mountainSnowLine;
  return isLastRow && snowLine ? {form: 'peaks', treeLine: 0.42, snowLine} : {form: 'peaks'};
}

/** Returns the hills or mountains that begin at `distance`. `exaggeration` multiplies their rise above the horizon. They leave the open sea free. */
export function listRanges({town, shot, water, random, placements}: WorldBuilder, distance: number, exaggeration: number): DistantRange[] {
  const {lens} = shot.camera;
  // The drawn styles, whose land ends early, paint their own ridges.
  if (!lens || -shot.area.farZ < 2 * TERRAIN_DISTANCE) return [];
  const backdrops = placements.filter(({landmark}) => landmark.site === 'backdrop');
  const firstDistance = Math.max(distance, ...backdrops.map(({footprint}) => footprint.depth / 2 - footprint.z)) * 1.15;
  // Nameless peaks stay well below a famous one.
  const rises = ROW_RISES[town.terrain.relief].map(rise => (backdrops.length > 0 ? Math.min(rise, 11) : rise));

  return rises.flatMap((rise, rowIndex) => {
    const rowDistance = firstDistance * ROW_DISTANCE_RATIO ** rowIndex;
    const unitsPerViewUnit = rowDistance / lens.focalLength;
    const maxRise = Math.min(MAX_RISE, MAX_SUMMIT_Y - lens.shift);
    return random.shuffleItems([1, 0.8, 0.62]).flatMap((factor, index) => {
      const x = ((index - 1) * 52 + random.nextBetween(-12, 12)) * unitsPerViewUnit;
      if (town.terrain.coast && water.sample(x, -rowDistance) < 0) return [];
      const height = (lens.eye[1] + Math.min(maxRise, rise * exaggeration) * unitsPerViewUnit) * factor * 0.96;
      const size = {width: random.nextBetween(110, 140) * unitsPerViewUnit + height, depth: rowDistance * 0.55, height};
      return {
        ...getForm(town, rowIndex === rises.length - 1),
        ...size,
        x,
        z: -rowDistance,
        seed: random.nextInteger(0, 999),
        cover: createSlopeCover(town),
      };
    });
  });
}
