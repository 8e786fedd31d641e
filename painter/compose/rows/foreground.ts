import type {HouseKitId} from '@veduta/atlas/listedCity';
import {toModelReference} from '@veduta/painter/compose/life/props';
import {chooseLivestock} from '@veduta/painter/compose/plots/farmland';
import {getCropPaper, getWallPaper, type LandPapers} from '@veduta/painter/compose/rows/paperColors';
import {hasSite, type RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import type {Crest, RowsDraft} from '@veduta/painter/compose/rows/rowsDraft';
import type {StagedSight} from '@veduta/painter/compose/rows/stagedSight';
import {addTrafficLane} from '@veduta/painter/compose/rows/streetLife';
import {addOpenWater, addWaves, hasWater, listWaveLevels} from '@veduta/painter/compose/rows/water';
import type {Town} from '@veduta/painter/compose/town/town';
import {type Color, FULL_TURN_DEGREES, getSine, interpolate, sampleRange, scaleColor} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {getDeckDrop} from '@veduta/painter/models/paper/paperBridges';
import {VIEW} from '@veduta/painter/models/scene/camera';

interface Foreground {
  /** The view y of the promenade, below which the foreground starts. */
  level: number;
  sights: readonly StagedSight[];
  getLandPaper: LandPapers;
}

type AddForeground = (draft: RowsDraft, foreground: Foreground) => void;

const ROAD_HEIGHT = 10;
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

function addQuayWall(draft: RowsDraft, level: number, getHeight: Crest = () => level): void {
  draft.addSheet({...getWallPaper(draft.town), getHeight, bottom: level - 12});
}

/** Adds sheets of land from `top` to the bottom of the picture. `populateSheet` adds what stands behind each crest. */
function addLandSheets(draft: RowsDraft, top: number, getPaper: LandPapers, populateSheet: (getHeight: Crest, index: number) => void): void {
  const amplitude = draft.town.terrain.relief === 'flat' && draft.town.biome !== 'desert' ? 1 : 3;
  const offset = draft.random.nextBetween(0, FULL_TURN_DEGREES);
  for (let index = 0, y = top; y > VIEW.bottom + 2; index++, y -= LAND_SHEET_SPACING) {
    const level = y;
    const getHeight: Crest = x => level + Math.min(index + 0.15, 1) * amplitude * getSine(x * 2.8 + offset + index * 160);
    populateSheet(getHeight, index);
    draft.addSheet({...getPaper(index), getHeight, bottom: level - LAND_SHEET_SPACING - amplitude - 3});
  }
}

function addHerd(draft: RowsDraft, getHeight: Crest, scale: number): void {
  const {town, random} = draft;
  const model = toModelReference(town.activity.isSnowing ? 'snowman' : chooseLivestock(draft));
  const z = draft.claimDepth();
  const centerX = random.pickItem([-1, 1]) * random.nextBetween(18, 40);
  for (const offset of sampleRange(town.activity.isSnowing ? 1 : Math.round(2.6 * town.propDensity), (_fraction, index) => index * scale * 3.8 - 12)) {
    const x = centerX + offset + random.nextBetween(-1, 1);
    draft.addRockingMover(model, {x, y: getHeight(x) - 0.5, z, yaw: town.activity.isSnowing ? 0 : random.pickItem([0, 180]), scale}, {swing: 3, cycleCount: 2});
  }
}

function addShrubs(draft: RowsDraft, getHeight: Crest): void {
  const {town, random} = draft;
  const z = draft.claimDepth();
  for (const x of sampleRange(Math.round(5 * town.propDensity), fraction => interpolate(-60, 60, fraction) + random.nextBetween(-9, 9))) {
    draft.addObject({type: 'paperTree', species: 'scrub', foliage: 'summer', radius: random.nextBetween(3, 5.5)}, {x, y: getHeight(x) - 0.6, z: z + random.nextBetween(-2, 2)});
  }
}

const addRoad: AddForeground = (draft, {level, getLandPaper}) => {
  const {town, phrase, random} = draft;
  const top = level - 1.6;
  addQuayWall(draft, level);
  const z = draft.addSheet({color: 0x7c8498, material: 'road', pattern: 'road', accent: 0xf5f1e6, getHeight: () => top, bottom: top - ROAD_HEIGHT - 3});
  if (phrase.precipitation !== 'none' && phrase.precipitation !== 'snow') {
    for (const x of [-50, -22, 8, 42]) {
      draft.addObject({type: 'cutout', id: 'puddle', width: random.nextBetween(10, 17), height: 2.2, color: 0xa8d0ec}, {x, y: top - random.pickItem([2, 6.4]), z: z + 1});
    }
  }
  const nearDirection = town.transport.drivesOnLeft ? -1 : 1;
  addTrafficLane(draft, {getHeight: () => top - 3, direction: -nearDirection, scale: 3});
  addTrafficLane(draft, {getHeight: () => top - 7.8, direction: nearDirection, scale: 3.6});
  addLandSheets(draft, top - ROAD_HEIGHT + 1, getLandPaper, (getHeight, index) => index > 0 && addShrubs(draft, getHeight));
};

const addFields: AddForeground = (draft, {level, getLandPaper}) => {
  const crops = draft.town.biome === 'desert' ? [] : draft.random.shuffleItems(draft.town.vegetation.crops);
  const getPaper: LandPapers = index => (index % 3 === 0 || crops.length === 0 ? getLandPaper(index + 2) : getCropPaper(crops[index % crops.length]));
  addLandSheets(draft, level + 0.4, getPaper, (getHeight, index) => index % 3 === 1 && addHerd(draft, getHeight, 3 + index * 0.4));
};

const addHarbour: AddForeground = (draft, {level, sights, getLandPaper}) => {
  addQuayWall(draft, level);
  addOpenWater(draft, level - (level > 0 ? 3 : 5), sights, getLandPaper);
};

const addBeach: AddForeground = (draft, {level, sights, getLandPaper}) => {
  const {town, random} = draft;
  const {sand} = town.palette;
  addQuayWall(draft, level);
  draft.addSheet({color: sand, material: 'sand', pattern: 'ripples', accent: scaleColor(sand, 0.92), getHeight: x => level - 2.4 + 0.7 * getSine(x * 5), bottom: level - 16});
  const z = draft.claimDepth(6);
  const side = random.pickItem([-1, 1]);
  for (let index = 0; index < 4 * town.propDensity; index++) {
    draft.addObject({type: 'fixture', id: 'beachHut'}, {x: side * (62 - index * 6.4), y: level - 6.5, z, scale: 2.4});
    if (town.activity.isBeachWeather) draft.addObject({type: 'prop', id: 'parasol'}, {x: -side * (56 - index * 11), y: level - 7 - (index % 2) * 2, z, scale: 2.9});
  }
  addOpenWater(draft, level - 12, sights, getLandPaper);
};

const addRiverBridge: AddForeground = (draft, {level, sights, getLandPaper}) => {
  const {town, random} = draft;
  const deckLevel = level - 5;
  const waterLevel = deckLevel - BRIDGE_HEIGHT;
  const trestleColor = TRESTLE_COLORS[town.houseKits[0]];
  addQuayWall(draft, level);
  listWaveLevels(level - 4, waterLevel).forEach((y, index) => addWaves(draft, y, {index, isMoving: false}));
  addTrafficLane(draft, {getHeight: x => deckLevel + 0.5 + getDeckDrop(x), direction: random.pickItem([-1, 1]), scale: 2.5});
  const bridge = {width: SHEET_HALF_WIDTH * 2, height: BRIDGE_HEIGHT, color: trestleColor ?? scaleColor(getWallPaper(town).color, 1.04)};
  draft.addObject({type: 'cutout', id: trestleColor ? 'trestleBridge' : 'archBridge', ...bridge}, {x: 0, y: waterLevel, z: draft.claimDepth(3)});
  addOpenWater(draft, waterLevel + 1, sights, getLandPaper);
};

const addSkatingPond: AddForeground = (draft, {level, getLandPaper}) => {
  draft.addSheet({...getLandPaper(2), getHeight: () => level + 0.4, bottom: level - 8});
  draft.addSheet({color: 0xb4dcf0, material: 'ice', pattern: 'ripples', accent: 0xffffff, getHeight: x => level - 2 - (x / 40) ** 2, bottom: level - 22});
  const z = draft.claimDepth();
  for (const [index, x] of sampleRange(Math.round(4 * draft.town.propDensity), across => interpolate(-44, 44, across)).entries()) {
    const pose = {x, y: level - 7 - (index % 2) * 4.5, z: z + (index % 2) * 4, yaw: (index % 2) * 180, scale: 4.2};
    draft.addRockingMover({type: 'prop', id: 'skater'}, pose, {swing: 5, drift: [9, 0.8]});
  }
  addLandSheets(draft, level - 15, getLandPaper, (getHeight, index) => index > 0 && addShrubs(draft, getHeight));
};

function listForegrounds(town: Town): AddForeground[] {
  const {terrain, size, hasCanals, character, transport} = town;
  if (hasSite(town, 'span') || hasSite(town, 'waterfront')) return [addHarbour];
  if (town.activity.event === 'skating' && !hasWater(town)) return [addSkatingPond];
  const allowsLand = !hasWater(town) || (character !== 'waterfront' && !transport.isCarFree && !terrain.coast);
  const conditions: [AddForeground, boolean][] = [
    [addRiverBridge, terrain.river || hasCanals],
    [addHarbour, hasWater(town)],
    [addBeach, terrain.coast && !hasCanals && town.beachProbability > 0 && town.activity.isPleasant],
    [addRoad, allowsLand],
    [addFields, allowsLand && size !== 'city'],
  ];
  return conditions.filter(([, isSuitable]) => isSuitable).map(([addRows]) => addRows);
}

/** Adds everything from the promenade's ground to the bottom of the picture. */
export function addForeground(draft: RowsDraft, {rows, promenadeLevel, hasBay}: RowPlan, sights: readonly StagedSight[], getLandPaper: LandPapers): void {
  if (hasBay) {
    addQuayWall(draft, promenadeLevel, rows[rows.length - 1].getHeight);
    addOpenWater(draft, promenadeLevel - 5, sights, getLandPaper);
    return;
  }
  draft.random.pickItem(listForegrounds(draft.town))(draft, {level: promenadeLevel, sights, getLandPaper});
}
