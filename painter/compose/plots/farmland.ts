import {type Footprint, growFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {divideArea, scatterIn, WHOLE_LAND} from '@veduta/painter/compose/geometry/scatter';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {type FurnishingId, tryAddFurnishing} from '@veduta/painter/compose/life/props';
import {tryAddRotor} from '@veduta/painter/compose/life/rotors';
import {tryPlantTree} from '@veduta/painter/compose/life/trees';
import type {Plot} from '@veduta/painter/compose/plots/findPlot';
import type {Biome} from '@veduta/painter/compose/town/climate';
import {findByCountry, includesCode} from '@veduta/painter/compose/town/countries';
import type {Town} from '@veduta/painter/compose/town/town';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import type {Point2} from '@veduta/painter/models/kit';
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
export function populateFields(builder: LayoutBuilder, area: Footprint): void {
  const {random, town} = builder;
  const crops = random.shuffleItems(town.vegetation.crops);
  divideArea(area, 11, 8).forEach((cell, index) => {
    const {x, z, width, depth, yaw = 0} = growFootprint(cell, -FIELD_GAP);
    const crop = crops[index % crops.length];
    if (random.nextBoolean()) builder.addObject({type: 'field', crop, width, depth}, {x, z, yaw});
    else builder.addObject({type: 'field', crop, width: depth, depth: width}, {x, z, yaw: yaw + 90});
  });
  builder.obstacles.addShape(area);
}

/** A barn or a windmill at the end of its fields that is further from the camera. */
export function populateFarm(builder: LayoutBuilder, plot: Plot): void {
  const building = findFarmBuilding(builder.town) ?? 'barn';
  const yardWidth = FARMYARD_WIDTHS[building];
  const farSide = plot.yaw === 0 ? -1 : 1;
  const [yardX, yardZ] = toPlanPoint(plot, (farSide * (plot.width - yardWidth)) / 2, 0);
  const isBuilt = building === 'barn' ? tryAddFurnishing(builder, building, [yardX, yardZ], plot.yaw) : tryAddRotor(builder, building, [yardX, yardZ], plot.yaw);
  if (!isBuilt) {
    populateFields(builder, plot);
    return;
  }
  const yard = {...plot, x: yardX, z: yardZ, width: yardWidth};
  const [x, z] = toPlanPoint(plot, (-farSide * yardWidth) / 2, 0);
  if (plot.width - yardWidth > 4) populateFields(builder, {...plot, x, z, width: plot.width - yardWidth});
  scatterIn(builder.random, growFootprint(yard, 1), 1, point => tryAddFurnishing(builder, 'tractor', point));
  scatterIn(builder.random, yard, 3, point => tryAddFurnishing(builder, 'hayBale', point));
}

export function chooseLivestock({town, random}: Pick<LayoutBuilder, 'town' | 'random'>): FurnishingId {
  if (town.wildlife.length > 0) return random.pickItem(town.wildlife);
  if (town.biome === 'desert') return town.houseKits[0] === 'medina' ? 'camel' : 'horse';
  return town.biome === 'tundra' ? 'sheep' : random.pickItem<FurnishingId>(['cow', 'cow', 'sheep', 'sheep', 'horse']);
}

export function populatePasture(builder: LayoutBuilder, plot: Plot): void {
  const livestock = chooseLivestock(builder);
  builder.addStructure('fence', plot, {height: 1.1, color: builder.random.pickItem([0xf6f0e2, 0x8c6844])});
  const herdSize = Math.min(9, (plot.width * plot.depth) / (livestock === 'sheep' ? 22 : 40));
  scatterIn(builder.random, growFootprint(plot, -2.2), herdSize, point => tryAddFurnishing(builder, livestock, point));
  builder.obstacles.addShape(plot);
}

export function populateOrchard(builder: LayoutBuilder, plot: Plot): void {
  const {biome} = builder.town;
  if (biome === 'desert') builder.lawns.addShape(plot.extent);
  for (const {x, z} of divideArea(plot, 4.6, 4.6)) tryPlantTree(builder, [x, z], {species: ORCHARD_TREES[biome] ?? 'cherry', radius: builder.random.nextBetween(1.8, 2.1)});
}

export function populateWaterTower(builder: LayoutBuilder, plot: Plot): void {
  tryAddFurnishing(builder, 'waterTower', [plot.x, plot.z], 0);
  scatterIn(builder.random, plot, (plot.width * plot.depth) / 60, point => tryPlantTree(builder, point));
}

/** Stands wind turbines on the skyline of some flat towns. */
export function addWindFarm(builder: LayoutBuilder): void {
  const {town, random, projection} = builder;
  if (town.size === 'city' || town.terrain.relief !== 'flat' || !includesCode(WIND_FARM_COUNTRIES, town.country) || !random.nextBoolean(0.3)) return;
  const side = random.pickItem([-1, 1]);
  const isOnSkyline = (point: Point2): boolean => projection.getGroundDepth(...point) < 0 && side * projection.getViewX(...point) > 0 && getEdgeDistance(...point) < 7;
  scatterIn(
    random,
    WHOLE_LAND,
    3,
    point => isOnSkyline(point) && builder.plots.sample(...point) > 1 && builder.obstacles.sample(...point) > 5 && tryAddRotor(builder, 'windTurbine', point, 25),
    120,
  );
}
