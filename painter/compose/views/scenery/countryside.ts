import {growFootprint, sampleFootprint} from '@veduta/painter/compose/geometry/fields';
import {scatterIn} from '@veduta/painter/compose/geometry/scatter';
import type {Setting} from '@veduta/painter/compose/town/town';
import {tryAddProp} from '@veduta/painter/compose/views/life/props';
import {getMainKit, tryAddHouse} from '@veduta/painter/compose/views/scenery/houses';
import {tryAddOutdoorProp} from '@veduta/painter/compose/views/scenery/openLand';
import type {GridCell} from '@veduta/painter/compose/views/scenery/streetGrid';
import {addGrove, tryAddTree} from '@veduta/painter/compose/views/scenery/trees';
import {SIDES} from '@veduta/painter/compose/views/variation';
import {listStations} from '@veduta/painter/compose/views/world/lines';
import {createSlopeCover, isArid, LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {type Color, mixColors, type Point2, sampleFractalNoise, sampleRange, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import type {Crop} from '@veduta/painter/models/nature/planting';

/** Below these magnifications, woods are groves, and then mere patches of color. */
const MIN_MAGNIFICATIONS = {tree: 0.55, hedgerow: 0.3, grove: 0.12};
/** The share of the country that is wooded. */
const WOODED_FRACTIONS: Record<Setting, number> = {urban: 0.44, fields: 0.38, pasture: 0.42, orchards: 0.46, woods: 0.6};
const WOODED_FRACTION_PER_HEIGHT = 0.005;
/** In a desert, only the land this near to water or to the town is irrigated. */
const OASIS_WIDTH = 35;

/** A field's color from a distance. */
const CROP_COLORS: Record<Crop, Color> = {
  wheat: 0xdcbc5c,
  maize: 0x8cac48,
  vines: 0x7c9850,
  lavender: 0x9480c4,
  rice: 0x88bc58,
  tulips: 0xe05868,
  sunflowers: 0xdcbc38,
  rapeseed: 0xe8d040,
  pumpkins: 0xb08c48,
  cabbages: 0x6c9868,
  winterWheat: 0x78a854,
  fallow: 0xa4845c,
};

/** Covers a cell and `margin` around it, unless it touches water or a clearing. Returns whether it did. */
export function coverCell(builder: WorldBuilder, cell: GridCell, surface: Surface, lift: number, margin = 0): boolean {
  const {width, depth, toPoint} = cell;
  const isClear = sampleFootprint(growFootprint(cell, margin), 12).every(point => builder.water.sample(...point) > 2 && !builder.isInClearing(point, 0));
  if (isClear) builder.addStrip([toPoint(-width / 2 - margin, 0), toPoint(width / 2 + margin, 0)], {surface, width: depth + 2 * margin, lift});
  return isClear;
}

function addWood(builder: WorldBuilder, cell: GridCell, magnification: number): void {
  const {random, town} = builder;
  const {vegetation, material} = createSlopeCover(town);
  if (!builder.terrain) coverCell(builder, cell, {color: vegetation[0], material}, LIFTS.field, cell.streetWidth / 2);
  if (magnification > MIN_MAGNIFICATIONS.tree) {
    const tryPlant = (point: Point2): boolean => !builder.isInClearing(point, 2) && tryAddTree(builder, point, {radius: random.nextBetween(3, 4.6)});
    scatterIn(random, growFootprint(cell, cell.streetWidth / 2), 22, tryPlant, 2);
  } else if (magnification > MIN_MAGNIFICATIONS.hedgerow) {
    for (const side of SIDES) addGrove(builder, cell.toPoint(side * cell.width * 0.3, random.nextBetween(-0.35, 0.35) * cell.depth), random.nextBetween(13, 16));
  } else if (magnification > MIN_MAGNIFICATIONS.grove) {
    addGrove(builder, cell.toPoint(random.nextBetween(-8, 8), random.nextBetween(-8, 8)), random.nextBetween(17, 22));
  }
}

function addFarmland(builder: WorldBuilder, cell: GridCell, magnification: number): void {
  const {random, town, surfaces} = builder;
  const {crops} = town.vegetation;
  const isPasture = crops.length === 0 || random.nextBoolean(town.setting === 'pasture' ? 0.65 : 0.35);
  const color = isPasture ? surfaces.country.color : mixColors(CROP_COLORS[random.pickItem(crops)], surfaces.country.color, 0.2);
  const surface = shadeSurface({color, material: isArid(town) ? 'soil' : 'grass'}, random.pickItem([0.9, 1, 1.08]));
  const isCovered = coverCell(builder, cell, surface, LIFTS.field, cell.streetWidth / 2 - 0.8);
  if (magnification < MIN_MAGNIFICATIONS.hedgerow || builder.isInClearing([cell.x, cell.z], cell.width / 2)) return;

  if (random.nextBoolean(0.14)) tryAddHouse(builder, cell.toPoint(cell.width / 3, cell.depth / 3), cell.yaw, {storeys: getHouseKit(getMainKit(town)).storeys[0], hasShop: false});
  const hedgerow = [cell.toPoint(-cell.width / 2, (cell.depth + cell.streetWidth) / 2), cell.toPoint(cell.width / 2, (cell.depth + cell.streetWidth) / 2)];
  if (random.nextBoolean(0.6)) for (const {point} of listStations(hedgerow, 6)) if (random.nextBoolean(0.7)) tryAddTree(builder, point);
  if (!isCovered || magnification < MIN_MAGNIFICATIONS.tree) return;

  if (isPasture) {
    const animal = random.pickItem(['cow', 'sheep', 'horse'] as const);
    scatterIn(random, cell, 4, point => tryAddProp(builder, animal, point, {yaw: random.nextBetween(0, 360)}));
    return;
  }
  for (const z of sampleRange(10, fraction => (fraction - 0.5) * cell.depth)) {
    builder.addStrip([cell.toPoint(-cell.width / 2 - 2, z), cell.toPoint(cell.width / 2 + 2, z)], {surface: shadeSurface(surface, 0.84), width: 1.2, lift: LIFTS.plaza});
  }
}

/** Adds a few lone trees and, in a park, its cabins and animals. */
function addOpenCell(builder: WorldBuilder, cell: GridCell, magnification: number): void {
  if (magnification < MIN_MAGNIFICATIONS.hedgerow) return;
  if (builder.town.kind === 'park' && magnification > MIN_MAGNIFICATIONS.tree) scatterIn(builder.random, cell, 2, point => tryAddOutdoorProp(builder, point), 1);
  scatterIn(builder.random, cell, 3, point => !builder.isInClearing(point, 4) && tryAddTree(builder, point), 1);
}

/** Fills a cell outside the town with a wood, a field or open desert. */
export function addCountryCell(builder: WorldBuilder, cell: GridCell): void {
  const {town, water, geography, brief} = builder;
  const {x, z} = cell;
  const magnification = builder.getMagnification([x, z]);
  if (!town.isSettled && (isArid(town) || town.biome === 'savanna')) {
    addOpenCell(builder, cell, magnification);
  } else if (isArid(town) && Math.min(water.sample(x, z), geography.townOutline?.(x, z) ?? 0) > OASIS_WIDTH) {
    if (magnification > MIN_MAGNIFICATIONS.hedgerow) scatterIn(builder.random, cell, 3, point => tryAddTree(builder, point, {species: 'scrub'}), 2);
  } else if (sampleFractalNoise(x / 130 + (brief.seed % 100), z / 170) < WOODED_FRACTIONS[town.setting] + builder.getHeight(x, z) * WOODED_FRACTION_PER_HEIGHT) {
    addWood(builder, cell, magnification);
  } else if (town.isSettled) {
    addFarmland(builder, cell, magnification);
  } else {
    addOpenCell(builder, cell, magnification);
  }
}
