import type {HouseKitId} from '@veduta/atlas/listedCity';
import {toModelReference} from '@veduta/painter/compose/life/props';
import {chooseLivestock} from '@veduta/painter/compose/plots/farmland';
import {listSuitable} from '@veduta/painter/compose/rows/options';
import {getCropPaper, getWallPaper, type LandPapers} from '@veduta/painter/compose/rows/paperColors';
import {hasSite, type RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import type {Crest, RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {addRunwayRows} from '@veduta/painter/compose/rows/runway';
import {type StagedLandmark, standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import {addTrafficLane} from '@veduta/painter/compose/rows/streetLife';
import {addForecourt, type Forecourt, FORECOURTS} from '@veduta/painter/compose/rows/views/forecourts';
import {addCalmWater, addOpenWater, addQuayWall, addWaves, hasWater, listWaveLevels} from '@veduta/painter/compose/rows/water';
import type {Town} from '@veduta/painter/compose/town/town';
import {type Color, FULL_TURN_DEGREES, getSine, interpolate, sampleRange, scaleColor} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {getDeckDrop} from '@veduta/painter/models/paper/paperBridges';
import {VIEW} from '@veduta/painter/models/scene/camera';

interface Foreground {
  /** The view y of the promenade, below which the foreground starts. */
  level: number;
  landmarks: readonly StagedLandmark[];
}

type AddForeground = (builder: RowsBuilder, foreground: Foreground) => void;

const BRIDGE_HEIGHT = 13;
const LAND_SHEET_SPACING = 9.5;
const TRESTLE_COLORS: Partial<Record<HouseKitId, Color>> = {
  japanese: 0xd8442c,
  chinese: 0xd8442c,
  british: 0x2c7868,
  northAmerican: 0xb84834,
  brownstone: 0x487898,
  victorian: 0x2c7868,
};

/** Adds sheets of land from `top` to the bottom of the picture. `populateSheet` adds what stands behind each crest. */
function addLandSheets(builder: RowsBuilder, top: number, getPaper: LandPapers, populateSheet: (getHeight: Crest, index: number) => void): void {
  const amplitude = builder.town.terrain.relief === 'flat' && builder.town.biome !== 'desert' ? 1 : 3;
  const offset = builder.random.nextBetween(0, FULL_TURN_DEGREES);
  for (let index = 0, y = top; y > VIEW.bottom + 2; index++, y -= LAND_SHEET_SPACING) {
    const level = y;
    const getHeight: Crest = x => level + Math.min(index + 0.15, 1) * amplitude * getSine(x * 2.8 + offset + index * 160);
    populateSheet(getHeight, index);
    builder.addSheet({...getPaper(index), getHeight, bottom: level - LAND_SHEET_SPACING - amplitude - 3});
  }
}

function addHerd(builder: RowsBuilder, getHeight: Crest, scale: number): void {
  const {town, random} = builder;
  const model = toModelReference(town.activity.isSnowing ? 'snowman' : chooseLivestock(builder));
  const z = builder.claimDepth();
  const centerX = random.pickItem([-1, 1]) * random.nextBetween(18, 40);
  for (const offset of sampleRange(town.activity.isSnowing ? 1 : Math.round(2.6 * town.propDensity), (_fraction, index) => index * scale * 3.8 - 12)) {
    const x = centerX + offset + random.nextBetween(-1, 1);
    builder.addRockingMover(model, {x, y: getHeight(x) - 0.5, z, yaw: town.activity.isSnowing ? 0 : random.pickItem([0, 180]), scale}, {swing: 3, cycleCount: 2});
  }
}

function addShrubs(builder: RowsBuilder, getHeight: Crest): void {
  const {town, random} = builder;
  const z = builder.claimDepth();
  for (const x of sampleRange(Math.round(5 * town.propDensity), fraction => interpolate(-60, 60, fraction) + random.nextBetween(-9, 9))) {
    builder.addObject({type: 'paperTree', species: 'scrub', foliage: 'summer', radius: random.nextBetween(3, 5.5)}, {x, y: getHeight(x) - 0.6, z: z + random.nextBetween(-2, 2)});
  }
}

function createTieredForeground(forecourt: Forecourt): AddForeground {
  return (builder, {level, landmarks}) => {
    builder.addMirror(level);
    addForecourt(builder, forecourt, level + 0.4, landmarks[0].x);
  };
}

const [addGarden, addFountainGarden, addMarket] = [FORECOURTS.garden, FORECOURTS.fountain, FORECOURTS.market].map(createTieredForeground);

const addFields: AddForeground = (builder, {level}) => {
  const crops = builder.town.biome === 'desert' ? [] : builder.random.shuffleItems(builder.town.vegetation.crops);
  const getPaper: LandPapers = index => (index % 3 === 0 || crops.length === 0 ? builder.getLandPaper(index + 2) : getCropPaper(crops[index % crops.length]));
  addLandSheets(builder, level + 0.4, getPaper, (getHeight, index) => index % 3 === 1 && addHerd(builder, getHeight, 3 + index * 0.4));
};

const addHarbor: AddForeground = (builder, {level, landmarks}) => {
  const top = level - (level > 0 ? 3 : 5);
  addQuayWall(builder, level);
  if (!builder.town.activity.isDark) {
    addOpenWater(builder, top, landmarks);
    return;
  }
  // After dark the water is calm, so that the town's lights show in it.
  builder.addMirror(top);
  addCalmWater(builder, {top, bottom: VIEW.bottom, landmarks});
};

const addWildShore: AddForeground = (builder, {level, landmarks}) => {
  builder.addSheet({...builder.getLandPaper(2), getHeight: () => level + 0.4, bottom: level - 14});
  addHerd(builder, () => level - 5, 3);
  addOpenWater(builder, level - 9, landmarks);
};

const addBeach: AddForeground = (builder, {level, landmarks}) => {
  const {town, random} = builder;
  const {sand} = town.palette;
  addQuayWall(builder, level);
  builder.addSheet({color: sand, material: 'sand', pattern: 'ripples', accent: scaleColor(sand, 0.92), getHeight: x => level - 2.4 + 0.7 * getSine(x * 5), bottom: level - 16});
  const z = builder.claimDepth(6);
  const side = random.pickItem([-1, 1]);
  for (let index = 0; index < 4 * town.propDensity; index++) {
    builder.addObject({type: 'fixture', id: 'beachHut'}, {x: side * (62 - index * 6.4), y: level - 6.5, z, scale: 2.4});
    if (town.activity.isBeachWeather) builder.addObject({type: 'prop', id: 'parasol'}, {x: -side * (56 - index * 11), y: level - 7 - (index % 2) * 2, z, scale: 2.9});
  }
  addOpenWater(builder, level - 12, landmarks);
};

/** Adds a bridge with traffic across the whole picture, standing on `waterLevel`. */
export function addTownBridge(builder: RowsBuilder, waterLevel: number): void {
  const {town, random} = builder;
  const trestleColor = TRESTLE_COLORS[town.houseKits[0]];
  addTrafficLane(builder, {getHeight: x => waterLevel + BRIDGE_HEIGHT + 0.5 + getDeckDrop(x), direction: random.pickItem([-1, 1]), scale: 2.5});
  const bridge = {width: SHEET_HALF_WIDTH * 2, height: BRIDGE_HEIGHT, color: trestleColor ?? scaleColor(getWallPaper(town).color, 1.04)};
  builder.addObject({type: 'cutout', id: trestleColor ? 'trestleBridge' : 'archBridge', ...bridge}, {x: 0, y: waterLevel, z: builder.claimDepth(3)});
}

const addRiverBridge: AddForeground = (builder, {level, landmarks}) => {
  const waterLevel = level - 5 - BRIDGE_HEIGHT;
  addQuayWall(builder, level);
  listWaveLevels(level - 4, waterLevel).forEach((y, index) => addWaves(builder, y, {index, isMoving: false}));
  addTownBridge(builder, waterLevel);
  addOpenWater(builder, waterLevel + 1, landmarks);
};

const addSkatingPond: AddForeground = (builder, {level}) => {
  builder.addSheet({...builder.getLandPaper(2), getHeight: () => level + 0.4, bottom: level - 8});
  builder.addSheet({color: 0x84c0f8, material: 'ice', pattern: 'ripples', accent: 0xffffff, getHeight: x => level - 2 - (x / 40) ** 2, bottom: level - 26});
  const z = builder.claimDepth();
  for (const [index, x] of sampleRange(Math.round(4 * builder.town.propDensity), across => interpolate(-44, 44, across)).entries()) {
    const pose = {x, y: level - 9 - (index % 2) * 6.5, z: z + (index % 2) * 4, yaw: (index % 2) * 180, scale: 5.6};
    builder.addRockingMover({type: 'prop', id: 'skater'}, pose, {swing: 5, drift: [9, 0.8]});
  }
  addLandSheets(builder, level - 19, builder.getLandPaper, (getHeight, index) => index > 0 && addShrubs(builder, getHeight));
};

function listForegrounds(town: Town): AddForeground[] {
  const {terrain, size, hasCanals, character, transport} = town;
  if (town.kind === 'airport') return [(builder, {level}): void => addRunwayRows(builder, level)];
  if (town.kind === 'park') return hasWater(town) ? [addFields, addWildShore] : [addFields];
  if (town.kind === 'island' || (town.kind === 'resort' && terrain.coast)) return [addBeach];
  if (town.landmarks.some(standsInWater) || hasSite(town, 'waterfront')) return [addHarbor];
  if (town.activity.event === 'skating' && !hasWater(town)) return [addSkatingPond];
  const allowsLand = !hasWater(town) || (character !== 'waterfront' && !transport.isCarFree && !terrain.coast);
  const conditions: [AddForeground, boolean][] = [
    [addRiverBridge, terrain.river || hasCanals],
    [addHarbor, hasWater(town)],
    [addBeach, terrain.coast && !hasCanals && town.beachProbability > 0 && town.activity.isPleasant],
    [addGarden, allowsLand],
    [size === 'city' ? addFountainGarden : addMarket, allowsLand && size !== 'village'],
    [addFields, allowsLand && size !== 'city' && !town.activity.isDark],
  ];
  return listSuitable(conditions);
}

export function chooseForeground({town, random}: RowsBuilder): AddForeground {
  return random.pickItem(listForegrounds(town));
}

/** Whether a path crosses the foreground, which a lane should lead on to the landmark. */
export function hasPath(foreground: AddForeground): boolean {
  return [addGarden, addFountainGarden, addMarket].includes(foreground);
}

/** Adds everything from the promenade's ground to the bottom of the picture. */
export function addForeground(builder: RowsBuilder, foreground: AddForeground, {rows, promenadeLevel, hasBay}: RowPlan, landmarks: readonly StagedLandmark[]): void {
  if (hasBay) {
    addQuayWall(builder, promenadeLevel, rows[rows.length - 1].getHeight);
    addOpenWater(builder, promenadeLevel - 5, landmarks);
    return;
  }
  foreground(builder, {level: promenadeLevel, landmarks});
}
