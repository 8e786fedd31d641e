import type {Garland} from '@veduta/painter/compose/decorations/decorations';
import {traceLines} from '@veduta/painter/compose/geometry/contours';
import {getDistance, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {getHeading, getTangent} from '@veduta/painter/compose/geometry/polylines';
import {scatterIn, WHOLE_LAND} from '@veduta/painter/compose/geometry/scatter';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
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
function populateKerbs(builder: LayoutBuilder): void {
  const {streets, topography, site, town, random} = builder;
  const hasPromenade = site.plan.waterType !== 'none' && site.plan.shore !== 'bank';
  const lines = [...(hasPromenade ? traceLines(topography.water, 1.8, KERB_SPACING) : []), ...traceLines(streets.getDistance, HALF_ROAD_WIDTH + 0.8, KERB_SPACING)];
  const treeProbability = town.character === 'leafy' ? 1 : 0.6 * Math.sqrt(town.propDensity);
  const lamps: Point2[] = [];
  const lampSpacing = town.size === 'village' ? 14 : 8;
  for (const line of lines) {
    line.forEach((point, index) => {
      if (index % 2 === 0) {
        if (lamps.every(lamp => getDistance(lamp, point) > lampSpacing) && tryAddFurnishing(builder, 'streetLamp', point, 0)) lamps.push(point);
        return;
      }
      const hidesStreet = measureHiddenGround(builder, ...point, 4, 0).street > 3;
      if (builder.plots.sample(...point) > 0 && random.nextBoolean(treeProbability * (hidesStreet ? 0.5 : 1))) {
        tryPlantTree(builder, point, {species: town.vegetation.streetTree, radius: random.nextBetween(1.9, 2.4)});
      }
    });
  }
}

function chooseGarland({town: {decorations, character, activity}, random}: LayoutBuilder): Garland | null {
  if (decorations.garland) return decorations.garland;
  if (character !== 'nightlife' && character !== 'oldTown' && activity.event !== 'festival') return null;
  return {id: character === 'nightlife' || activity.isDark ? 'stringLights' : 'bunting', color: random.pickItem(LANTERN_COLORS)};
}

/** Strings bunting or lights across the streets. */
function addGarlands(builder: LayoutBuilder, {id, color}: Garland): void {
  for (const {points} of builder.streets.segments) {
    for (let index = GARLAND_SPACING - 2; index < points.length - 4; index += GARLAND_SPACING) {
      const garland = {...GARLAND, x: points[index][0], z: points[index][1], yaw: getHeading(getTangent(points, index)) + 90};
      const poles = [-0.5, 0.5].map(side => toPlanPoint(garland, side * garland.width, 0));
      if (poles.every(pole => builder.getFreeRadius(...pole) > 0.2)) builder.addStructure(id, garland, {height: GARLAND.height, color});
    }
  }
}

function scatterInView(builder: LayoutBuilder, id: FurnishingId, count: number, isSuitable: (point: Point2) => boolean, yaw?: number): void {
  const {random, site, projection, topography} = builder;
  const isInView = ([x, z]: Point2): boolean => projection.getGroundDepth(x, z) > -15 && !isBehindSight(site.placements, projection, x, topography.getLevel(x, z), z);
  scatterIn(random, WHOLE_LAND, count * builder.town.propDensity, point => isInView(point) && isSuitable(point) && tryAddFurnishing(builder, id, point, yaw));
}

/** Adds the things by which a viewer tells the weather: flags, snowmen, parasols and kites. */
function addWeatherSigns(builder: LayoutBuilder, windYaw: number): void {
  const {activity} = builder.town;
  const isAnywhere = (): boolean => true;
  scatterInView(builder, 'flagpole', activity.isStormy || builder.town.profile.hasExtraDecorations ? 5 : 2, point => builder.getClearance(...point) < 2.5);
  if (builder.town.environment.snowDepth > 0) scatterInView(builder, 'snowman', 5, isAnywhere, 30);
  if (activity.isBeachWeather) scatterInView(builder, 'parasol', 5, isAnywhere);
  if (activity.event === 'kites') scatterInView(builder, 'kite', 4, isAnywhere, windYaw);
}

export function populateStreets(builder: LayoutBuilder, windYaw: number): void {
  const {town, streets} = builder;
  const garland = chooseGarland(builder);
  if (garland) addGarlands(builder, garland);
  if (town.character === 'nightlife') scatterInView(builder, 'neonSign', 10, point => streets.getDistance(...point) < 5, 35);
  if (town.profile.hasExtraDecorations || town.character === 'oldTown')
    scatterInView(builder, 'marketStall', 4, point => builder.plots.sample(...point) > 1 && streets.getDistance(...point) < 8, 0);
  addWeatherSigns(builder, windYaw);
  populateKerbs(builder);
}

/** Plants the odd corners that no plot could take: copses in the country, single trees in a city. */
export function plantRemainingGround(builder: LayoutBuilder): void {
  const {random, town} = builder;
  const noiseOffset = random.nextBetween(0, 100);
  const isUnused = (point: Point2): boolean => builder.plots.sample(...point) > 0.5 && builder.getFreeRadius(...point) > (builder.isRural ? 1.5 : 2.4);
  scatterIn(
    random,
    WHOLE_LAND,
    (builder.isRural ? 22 : 10) * town.propDensity,
    ([x, z]) => isUnused([x, z]) && sampleNoise(x / 12 + noiseOffset, z / 12) > 0.3 && tryPlantTree(builder, [x, z]),
  );
  if (!builder.isRural) return;
  const isBarren = town.biome === 'tundra' || town.biome === 'desert';
  const isUnpaved = (point: Point2): boolean => isUnused(point) && builder.pavements.sample(...point) > 1;
  scatterIn(
    random,
    WHOLE_LAND,
    8 * town.propDensity,
    point => isUnpaved(point) && (isBarren ? tryAddFurnishing(builder, 'boulders', point) : tryPlantTree(builder, point, {species: 'scrub'})),
  );
}
