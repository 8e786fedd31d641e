import type {Draft} from '@veduta/painter/compose/draft';
import {type Footprint, growFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {divideArea, scatterIn} from '@veduta/painter/compose/geometry/scatter';
import {type FurnishingId, tryAddFurnishing} from '@veduta/painter/compose/life/props';
import {tryPlantTree} from '@veduta/painter/compose/life/trees';
import type {Plot} from '@veduta/painter/compose/plots/findPlot';
import type {Biome} from '@veduta/painter/compose/town/climate';
import {findByCountry} from '@veduta/painter/compose/town/countries';
import type {Town} from '@veduta/painter/compose/town/town';
import {WINDMILL_HUB} from '@veduta/painter/models/ground/fixtures/farm';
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
const FIELD_GAP = 0.35;

export function findFarmBuilding({country, terrain, biome}: Town): FarmBuilding | undefined {
  const building = findByCountry(COUNTRIES_BY_FARM_BUILDING, country);
  return biome === 'desert' || (building === 'windmill' && terrain.relief !== 'flat') ? undefined : building;
}

/** A patchwork of crops. */
export function furnishFields(draft: Draft, area: Footprint): void {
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

function addWindmillSails(draft: Draft, mill: Footprint): void {
  const [hubX, hubZ] = toPlanPoint(mill, 0, WINDMILL_HUB[2]);
  const position = [hubX, draft.topography.getLevel(mill.x, mill.z) + WINDMILL_HUB[1], hubZ] as const;
  draft.addMover({type: 'fixture', id: 'windmillSails'}, {type: 'spin', position, yaw: mill.yaw ?? 0, angle: draft.town.activity.isStormy ? 360 : 180});
  draft.obstacles.addShape({x: hubX, z: hubZ, width: 14, depth: 1, yaw: mill.yaw});
}

/** A barn or a windmill at the end of its fields that is further from the camera. */
export function furnishFarm(draft: Draft, plot: Plot): void {
  const building = findFarmBuilding(draft.town) ?? 'barn';
  const yardWidth = FARMYARD_WIDTHS[building];
  const farSide = plot.yaw === 0 ? -1 : 1;
  const [yardX, yardZ] = toPlanPoint(plot, (farSide * (plot.width - yardWidth)) / 2, 0);
  if (!tryAddFurnishing(draft, building, [yardX, yardZ], plot.yaw)) {
    furnishFields(draft, plot);
    return;
  }
  const yard = {...plot, x: yardX, z: yardZ, width: yardWidth};
  const [x, z] = toPlanPoint(plot, (-farSide * yardWidth) / 2, 0);
  if (building === 'windmill') addWindmillSails(draft, yard);
  if (plot.width - yardWidth > 4) furnishFields(draft, {...plot, x, z, width: plot.width - yardWidth});
  scatterIn(draft.random, growFootprint(yard, 1), 1, point => tryAddFurnishing(draft, 'tractor', point));
  scatterIn(draft.random, yard, 3, point => tryAddFurnishing(draft, 'hayBale', point));
}

function chooseLivestock({town, random}: Draft): FurnishingId {
  if (town.biome === 'desert') return town.houseKits[0] === 'medina' ? 'camel' : 'horse';
  return town.biome === 'tundra' ? 'sheep' : random.pickItem<FurnishingId>(['cow', 'cow', 'sheep', 'sheep', 'horse']);
}

export function furnishPasture(draft: Draft, plot: Plot): void {
  const livestock = chooseLivestock(draft);
  draft.addStructure('fence', plot, {height: 1.1, color: draft.random.pickItem([0xf6f0e2, 0x8c6844])});
  const herdSize = Math.min(9, (plot.width * plot.depth) / (livestock === 'sheep' ? 22 : 40));
  scatterIn(draft.random, growFootprint(plot, -2.2), herdSize, point => tryAddFurnishing(draft, livestock, point));
  draft.obstacles.addShape(plot);
}

export function furnishOrchard(draft: Draft, plot: Plot): void {
  const {biome} = draft.town;
  if (biome === 'desert') draft.lawns.addShape(plot.extent);
  for (const {x, z} of divideArea(plot, 4.6, 4.6)) tryPlantTree(draft, [x, z], {species: ORCHARD_TREES[biome] ?? 'cherry', radius: draft.random.nextBetween(1.8, 2.1)});
}

export function furnishWaterTower(draft: Draft, plot: Plot): void {
  tryAddFurnishing(draft, 'waterTower', [plot.x, plot.z], 0);
  scatterIn(draft.random, plot, (plot.width * plot.depth) / 60, point => tryPlantTree(draft, point));
}
