import type {Draft} from '@veduta/painter/compose/draft';
import {traceLines} from '@veduta/painter/compose/geometry/contours';
import {getDistance, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {getHeading, getTangent} from '@veduta/painter/compose/geometry/polylines';
import {scatterIn, WHOLE_LAND} from '@veduta/painter/compose/geometry/scatter';
import {type FurnishingId, tryAddFurnishing} from '@veduta/painter/compose/life/props';
import {tryPlantTree} from '@veduta/painter/compose/life/trees';
import {measureHiddenGround} from '@veduta/painter/compose/sites/hiddenGround';
import {isBehindSight} from '@veduta/painter/compose/sites/sightLines';
import {HALF_ROAD_WIDTH} from '@veduta/painter/compose/streets/clipStreet';
import {ROAD} from '@veduta/painter/models/ground/dimensions';
import {type Point2, sampleNoise} from '@veduta/painter/models/kit';

/** Lamps and trees alternate at this spacing. */
const KERB_SPACING = 4.6;
const GARLAND = {width: ROAD.width + 1.2, depth: 0, height: 5};
const GARLAND_SPACING = 8;
const LANTERN_COLORS = [0xffd27a, 0xff6a5a, 0xff7ac0, 0x6ad8ff];

/** Lines streets and quays with lamps and trees. */
function populateKerbs(draft: Draft): void {
  const {streets, topography, site, town, random} = draft;
  const hasPromenade = site.plan.waterType !== 'none' && site.plan.shore !== 'bank';
  const lines = [...(hasPromenade ? traceLines(topography.water, 1.8, KERB_SPACING) : []), ...traceLines(streets.getDistance, HALF_ROAD_WIDTH + 0.8, KERB_SPACING)];
  const treeProbability = town.character === 'leafy' ? 1 : 0.6 * Math.sqrt(town.richness);
  const lamps: Point2[] = [];
  const lampSpacing = town.size === 'village' ? 14 : 8;
  for (const line of lines) {
    line.forEach((point, index) => {
      if (index % 2 === 0) {
        if (lamps.every(lamp => getDistance(lamp, point) > lampSpacing) && tryAddFurnishing(draft, 'streetLamp', point, 0)) lamps.push(point);
        return;
      }
      const hidesStreet = measureHiddenGround(draft, ...point, 4, 0).street > 3;
      if (draft.plots.sample(...point) > 0 && random.nextBoolean(treeProbability * (hidesStreet ? 0.5 : 1))) {
        tryPlantTree(draft, point, {species: town.vegetation.streetTree, radius: random.nextBetween(1.9, 2.4)});
      }
    });
  }
}

/** Strings bunting or lights across the streets. */
function addGarlands(draft: Draft, id: 'bunting' | 'stringLights'): void {
  for (const {points} of draft.streets.segments) {
    for (let index = GARLAND_SPACING - 2; index < points.length - 4; index += GARLAND_SPACING) {
      const garland = {...GARLAND, x: points[index][0], z: points[index][1], yaw: getHeading(getTangent(points, index)) + 90};
      const poles = [-0.5, 0.5].map(side => toPlanPoint(garland, side * garland.width, 0));
      if (poles.every(pole => draft.getFreeRadius(...pole) > 0.2)) draft.addStructure(id, garland, {height: GARLAND.height, color: draft.random.pickItem(LANTERN_COLORS)});
    }
  }
}

function scatterInView(draft: Draft, id: FurnishingId, count: number, isSuitable: (point: Point2) => boolean, yaw?: number): void {
  const {random, site, projection, topography} = draft;
  const isInView = ([x, z]: Point2): boolean => projection.getNearness(x, z) > -15 && !isBehindSight(site.placements, projection, x, topography.getLevel(x, z), z);
  scatterIn(random, WHOLE_LAND, count * draft.town.richness, point => isInView(point) && isSuitable(point) && tryAddFurnishing(draft, id, point, yaw));
}

/** Adds the things by which a viewer tells the weather: flags, snowmen, parasols and kites. */
function addWeatherSigns(draft: Draft, windYaw: number): void {
  const {activity} = draft.town;
  const isAnywhere = (): boolean => true;
  scatterInView(draft, 'flagpole', activity.isStormy || draft.town.isPro ? 5 : 2, point => draft.getClearance(...point) < 2.5);
  if (activity.isSnowing) scatterInView(draft, 'snowman', 5, isAnywhere, 30);
  if (activity.isBeachWeather) scatterInView(draft, 'parasol', 5, point => draft.pavements.sample(...point) < 1.5);
  if (activity.event === 'kites') scatterInView(draft, 'kite', 4, isAnywhere, windYaw);
}

export function populateStreets(draft: Draft, windYaw: number): void {
  const {town, streets} = draft;
  if (town.character === 'nightlife') {
    addGarlands(draft, 'stringLights');
    scatterInView(draft, 'neonSign', 10, point => streets.getDistance(...point) < 5, 35);
  } else if (town.activity.event === 'festival' || town.character === 'oldTown' || town.isPro) {
    addGarlands(draft, town.activity.isDark ? 'stringLights' : 'bunting');
  }
  if (town.isPro || town.character === 'oldTown') scatterInView(draft, 'marketStall', 4, point => draft.plots.sample(...point) > 1 && streets.getDistance(...point) < 8, 0);
  addWeatherSigns(draft, windYaw);
  populateKerbs(draft);
}

/** Plants the odd corners that no plot could take: copses in the country, single trees in a city. */
export function plantRemainingGround(draft: Draft): void {
  const {random, town} = draft;
  const noiseOffset = random.nextBetween(0, 100);
  const isUnused = (point: Point2): boolean => draft.plots.sample(...point) > 0.5 && draft.getFreeRadius(...point) > (draft.isRural ? 1.5 : 2.4);
  scatterIn(
    random,
    WHOLE_LAND,
    (draft.isRural ? 22 : 10) * town.richness,
    ([x, z]) => isUnused([x, z]) && sampleNoise(x / 12 + noiseOffset, z / 12) > 0.3 && tryPlantTree(draft, [x, z]),
  );
  if (!draft.isRural) return;
  const isBarren = town.biome === 'tundra' || town.biome === 'desert';
  const isUnpaved = (point: Point2): boolean => isUnused(point) && draft.pavements.sample(...point) > 1;
  scatterIn(
    random,
    WHOLE_LAND,
    8 * town.richness,
    point => isUnpaved(point) && (isBarren ? tryAddFurnishing(draft, 'boulders', point) : tryPlantTree(draft, point, {species: 'scrub'})),
  );
}
