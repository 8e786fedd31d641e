import type {Draft} from '@veduta/painter/compose/draft';
import {type Footprint, growFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {divideArea, scatterIn, WHOLE_LAND} from '@veduta/painter/compose/geometry/scatter';
import {type FurnishingId, tryAddFurnishing} from '@veduta/painter/compose/life/props';
import {tryAddRotor} from '@veduta/painter/compose/life/rotors';
import {tryPlantTree} from '@veduta/painter/compose/life/trees';
import type {Plot} from '@veduta/painter/compose/plots/findPlot';
import type {Biome} from '@veduta/painter/compose/town/climate';
import {findByCountry, includesCode} from '@veduta/painter/compose/town/countries';
import type {Town} from '@veduta/painter/compose/town/town';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import {type Point2} from '@veduta/painter/models/kit';
import type {TreeSpecies} from '@veduta/painter/models/nature/trees';

type FarmBuilding = 'barn' | 'windmill';

const COUNTRIES_BY_FARM_BUILDING: Record<FarmBuilding, string> = {barn: 'US CA', windmill: 'NL BE DK DE PL EE LV LT'};
const FARMYARD_WIDTHS: Record<FarmBuilding, number> = {barn: 14, windmill: 10};
const ORCHARD_TREES: Partial<Record<Biome, TreeSpecies>> = {
  mediterranean: 'olive',
  desert: 'datePalm',
  rainforest: 'coconutPalm',
  savanna: 'tropical',
  boreal: 'birch',
  tundra: 'scrub',
};
const WIND_FARM_COUNTRIES = 'US CA DE DK NL BE FR GB IE ES PT PL SE FI AT RO AU CN';
const FIELD_GAP = 0.35;

export function findFarmBuilding({country, terrain, biome}: Town): FarmBuilding | undefined {
  const building = findByCountry(COUNTRIES_BY_FARM_BUILDING, country);
  return biome === 'desert' || (building === 'windmill' && terrain.relief !== 'flat') ? undefined : building;
}

/** A patchwork of crops. */
export function populateFields(draft: Draft, area: Footprint): void {
  const {random, town} = draft;
  const crops = random.shuffleItems(town.vegetation.crops);
  divideArea(area, 11, 8).forEach((cell, index) => {
    const {x, z, width, depth, yaw = 0} = growFootprint(cell, -FIELD_GAP);
    const crop = crops[index % crops.length];
    if (random.nextBoolean()) draft.addObject({type: 'field', crop, width, depth}, {x, z, yaw});
    else draft.addObject({type: 'field', crop, width: depth, depth: width}, {x, z, yaw: yaw + 90});
  });
  draft.obstacles.addShape(area);
}

/** A barn or a windmill at the end of its fields that is further from the camera. */
export function populateFarm(draft: Draft, plot: Plot): void {
  const building = findFarmBuilding(draft.town) ?? 'barn';
  const yardWidth = FARMYARD_WIDTHS[building];
  const farSide = plot.yaw === 0 ? -1 : 1;
  const [yardX, yardZ] = toPlanPoint(plot, (farSide * (plot.width - yardWidth)) / 2, 0);
  const isBuilt = building === 'barn' ? tryAddFurnishing(draft, building, [yardX, yardZ], plot.yaw) : tryAddRotor(draft, building, [yardX, yardZ], plot.yaw);
  if (!isBuilt) {
    populateFields(draft, plot);
    return;
  }
  const yard = {...plot, x: yardX, z: yardZ, width: yardWidth};
  const [x, z] = toPlanPoint(plot, (-farSide * yardWidth) / 2, 0);
  if (plot.width - yardWidth > 4) populateFields(draft, {...plot, x, z, width: plot.width - yardWidth});
  scatterIn(draft.random, growFootprint(yard, 1), 1, point => tryAddFurnishing(draft, 'tractor', point));
  scatterIn(draft.random, yard, 3, point => tryAddFurnishing(draft, 'hayBale', point));
}

export function chooseLivestock({town, random}: Pick<Draft, 'town' | 'random'>): FurnishingId {
  if (town.biome === 'desert') return town.houseKits[0] === 'medina' ? 'camel' : 'horse';
  return town.biome === 'tundra' ? 'sheep' : random.pickItem<FurnishingId>(['cow', 'cow', 'sheep', 'sheep', 'horse']);
}

export function populatePasture(draft: Draft, plot: Plot): void {
  const livestock = chooseLivestock(draft);
  draft.addStructure('fence', plot, {height: 1.1, color: draft.random.pickItem([0xf6f0e2, 0x8c6844])});
  const herdSize = Math.min(9, (plot.width * plot.depth) / (livestock === 'sheep' ? 22 : 40));
  scatterIn(draft.random, growFootprint(plot, -2.2), herdSize, point => tryAddFurnishing(draft, livestock, point));
  draft.obstacles.addShape(plot);
}

export function populateOrchard(draft: Draft, plot: Plot): void {
  const {biome} = draft.town;
  if (biome === 'desert') draft.lawns.addShape(plot.extent);
  for (const {x, z} of divideArea(plot, 4.6, 4.6)) tryPlantTree(draft, [x, z], {species: ORCHARD_TREES[biome] ?? 'cherry', radius: draft.random.nextBetween(1.8, 2.1)});
}

export function populateWaterTower(draft: Draft, plot: Plot): void {
  tryAddFurnishing(draft, 'waterTower', [plot.x, plot.z], 0);
  scatterIn(draft.random, plot, (plot.width * plot.depth) / 60, point => tryPlantTree(draft, point));
}

/** Stands wind turbines on the skyline of some flat towns. */
export function addWindFarm(draft: Draft): void {
  const {town, random, projection} = draft;
  if (town.size === 'city' || town.terrain.relief !== 'flat' || !includesCode(WIND_FARM_COUNTRIES, town.country) || !random.nextBoolean(0.3)) return;
  const side = random.pickItem([-1, 1]);
  const isOnSkyline = (point: Point2): boolean => projection.getNearness(...point) < 0 && side * projection.getViewX(...point) > 0 && getEdgeDistance(...point) < 7;
  scatterIn(
    random,
    WHOLE_LAND,
    3,
    point => isOnSkyline(point) && draft.plots.sample(...point) > 1 && draft.obstacles.sample(...point) > 5 && tryAddRotor(draft, 'windTurbine', point, 25),
    120,
  );
}
