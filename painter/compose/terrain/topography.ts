import {EMPTY_FIELD, type Field, intersectRounded, sampleFootprint, uniteFields} from '@veduta/painter/compose/geometry/fields';
import {cacheField, DistanceGrid} from '@veduta/painter/compose/geometry/grid';
import type {ShoreType} from '@veduta/painter/compose/plans/plan';
import type {Site} from '@veduta/painter/compose/sites/chooseSite';
import type {Placement} from '@veduta/painter/compose/sites/placement';
import {needsWater} from '@veduta/painter/compose/sites/subjects';
import {createOpenStreetField} from '@veduta/painter/compose/terrain/openStreets';
import {fitRelief} from '@veduta/painter/compose/terrain/relief';
import {fitTerraces, getTerraceLevel} from '@veduta/painter/compose/terrain/terraces';
import type {Town} from '@veduta/painter/compose/town/town';
import type {Relief} from '@veduta/painter/models/ground/groundSchema';
import {sampleLandGrid} from '@veduta/painter/models/ground/landGrid';
import {isOffshore} from '@veduta/painter/models/kit';

/** The shape of the land, once it has been fitted around the subjects. */
export interface Topography {
  /** Negative beyond the edge of the level land. */
  water: Field;
  /** Negative in the water itself. */
  waterline: Field;
  /** Of the beach or bank between the two. */
  shoreWidth: number;
  isFrozen: boolean;
  terraces: readonly Field[];
  /** The height of the level ground: 0, or a terrace's. */
  getLevel: Field;
  relief: Relief | null;
  getReliefHeight: Field;
  /** The distance from the foot of the relief. */
  slopes: Field;
}

const SHORE_WIDTHS: Record<ShoreType, number> = {quay: 0, bank: 2, beach: 8};

const PLATFORM_MARGIN = 2.4;

/** Adds a platform under each waterfront or island landmark that stands out in the water. */
function reclaimLand(water: Field, placements: readonly Placement[]): Field {
  const platforms = placements.filter(
    ({subject, footprint}) => needsWater(subject) && !isOffshore(subject.landmark) && sampleFootprint(footprint, 4).some(point => water(...point) < 0.7),
  );
  const getPlatformDistance = uniteFields(platforms.map(({getDistance}) => getDistance));
  return platforms.length === 0 ? water : cacheField((x, z) => intersectRounded(water(x, z), PLATFORM_MARGIN - getPlatformDistance(x, z), 3));
}

export function createTopography({plan, landform, placements}: Site, town: Town): Topography {
  const shoreWidth = SHORE_WIDTHS[plan.shore];
  const water = reclaimLand(plan.water, placements);
  const terraces = fitTerraces(plan.terraces, placements, water);
  const getLevel: Field = (x, z) => getTerraceLevel(terraces, x, z);
  const getSubjectDistance = uniteFields(placements.map(({getDistance}) => getDistance));
  const getStreetDistance = landform ? createOpenStreetField(plan) : EMPTY_FIELD;
  const relief = landform && fitRelief(landform, (x, z) => Math.min(plan.water(x, z) - 0.8, getSubjectDistance(x, z) - 2, getStreetDistance(x, z) - 4.5), getLevel, town);
  const getReliefHeight: Field = (x, z) => (relief ? Math.max(0, sampleLandGrid(relief.heights, x, z)) : 0);
  const isStillWater = plan.waterType === 'pond' || (!town.terrain.coast && (plan.waterType === 'canal' || plan.waterType === 'open'));
  return {
    water,
    waterline: reclaimLand((x, z) => plan.water(x, z) + shoreWidth, placements),
    shoreWidth,
    isFrozen: isStillWater && town.activity.isFreezing && town.vegetation.foliage === 'bare',
    terraces,
    getLevel,
    relief,
    getReliefHeight,
    slopes: relief ? DistanceGrid.fromRegion((x, z) => getReliefHeight(x, z) > 0).sample : EMPTY_FIELD,
  };
}
