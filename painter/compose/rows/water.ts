import {getWallPaper, type StripPaper} from '@veduta/painter/compose/rows/paperColors';
import type {RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import type {Crest, RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {addShores, ISLET_HEIGHT} from '@veduta/painter/compose/rows/shores';
import {addStagedLandmark, getLandmarkCeiling, type StagedLandmark, standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import type {Town} from '@veduta/painter/compose/town/town';
import {clamp, type Color, getSine, interpolate, isBridge, measureModel, mixColors, type Range, scaleColor} from '@veduta/painter/models/kit';
import {getProp, type PropId} from '@veduta/painter/models/life/registry';
import {ROW_GAP} from '@veduta/painter/models/paper/dimensions';
import {WAVE_DEPTH} from '@veduta/painter/models/paper/scenery';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

/** From the promenade up to the horizon of a bay. */
export const BAY_HEIGHT = 30;

/** Boats stay above the ribbon that carries the town's name. */
export const MIN_BOAT_LEVEL = -48;
/** Calm water moves below this view y. */
const MAX_SWELL_LEVEL = -44;
/** Boats ride on every second sheet. */
const BOAT_INTERVAL = 2;
const MAX_BOAT_LENGTH = 27;
/** Distances from the centre line, which boats take in turn so that they form no columns. */
const BOAT_LANES = [44, 28, 20, 34];
const ICE_COLORS = [0xd0ecfc, 0x70a8ec] as const;
const WAVE_SPACINGS: Range = [4.4, 8.5];

/** Returns 0 for water at the horizon and 1 for water at the bottom of the picture. */
function getProximity(y: number): number {
  return clamp((10 - y) / (10 - VIEW.bottom), 0, 1);
}

export function hasWater({terrain, hasCanals}: Town): boolean {
  return terrain.coast || terrain.lake || terrain.river || hasCanals;
}

function isFrozen({terrain, activity, vegetation}: Town): boolean {
  return !terrain.coast && activity.isFreezing && vegetation.foliage === 'bare';
}

function listBoats({kind, terrain, size, transport, activity}: Town): PropId[] {
  if (kind === 'park') return ['rowingBoat'];
  if (activity.event === 'regatta') return ['sailboat'];
  if (!terrain.coast && !terrain.lake) return [...transport.typicalBoats, size === 'village' ? 'rowingBoat' : 'tourBoat', 'fishingBoat'];
  return [...transport.typicalBoats, activity.isStormy ? 'fishingBoat' : 'sailboat', size === 'city' ? 'ferry' : 'fishingBoat'];
}

function getWaterColor({palette}: Town, proximity: number): Color {
  return mixColors(mixColors(palette.water, 0xc8fcfc, 0.72), mixColors(palette.water, 0x0850b0, 0.72), proximity ** 1.2);
}

/** Returns the paper of a river, a canal or a bay that is seen along its length. */
export function getChannelPaper(town: Town, proximity = 0.7): StripPaper {
  const accent = town.beachProbability > 0 && town.terrain.coast ? town.palette.sand : 0xfff6e4;
  return isFrozen(town) ? {color: ICE_COLORS[1], material: 'ice', pattern: 'water', accent} : {color: getWaterColor(town, proximity), material: 'water', pattern: 'water', accent};
}

export function addQuayWall(builder: RowsBuilder, level: number, getHeight: Crest = () => level): void {
  builder.addSheet({...getWallPaper(builder.town), getHeight, bottom: level - 12});
}

/** Returns the levels of the waves from `top` down to `bottom`. They lie further apart as they come nearer. */
export function listWaveLevels(top: number, bottom: number): number[] {
  const levels: number[] = [];
  for (let y = top; y > bottom; y -= interpolate(...WAVE_SPACINGS, getProximity(y))) levels.push(y);
  return levels;
}

/** Adds one sheet of water or ice. Neighbouring sheets that move slide against each other, as in a stage's wave machine. */
export function addWaves(builder: RowsBuilder, y: number, {index, isMoving}: {index: number; isMoving: boolean}): void {
  const {town, wind} = builder;
  const proximity = getProximity(y);
  if (isFrozen(town)) {
    addCalmSheet(builder, y, index);
    return;
  }
  const color = scaleColor(getWaterColor(town, proximity), index % 2 === 0 ? 1.06 : 0.95);
  const width = interpolate(7, 19, proximity);
  const model: ModelReference = {type: 'cutout', id: 'waves', width, height: width * interpolate(0.11, 0.24, wind.strength), color};
  const pose = {x: 0, y, z: builder.claimDepth()};
  if (isMoving) builder.addRockingMover(model, pose, {drift: [interpolate(1, 2.6, proximity), 0.45], cycleCount: wind.strength > 0.5 ? 2 : 1, offset: index * 0.43});
  else builder.addObject(model, pose);
}

interface Berth {
  x: number;
  y: number;
  /** Without it, the boat gets a row of its own. */
  z?: number;
  /** Selects one of the town's boats. */
  index: number;
  /** The view y that the boat may reach. */
  ceiling: number;
  maxLength?: number;
}

/** Adds a boat, or a skater on ice. The next sheet of water hides its keel. */
export function addBoat(builder: RowsBuilder, {x, y, z, index, ceiling, maxLength = MAX_BOAT_LENGTH}: Berth): void {
  const {town, random, wind} = builder;
  const boats = listBoats(town);
  const id = isFrozen(town) ? 'skater' : boats[index % boats.length];
  const {width, height, depth} = measureModel(getProp(id));
  const scale = Math.min(interpolate(1.8, 3.6, getProximity(y)) * (id === 'skater' ? 2.2 : 1), maxLength / width, (ceiling - y) / height);
  if (scale < Math.min(1, maxLength / MAX_BOAT_LENGTH)) return;
  const pose = {x, y: y + 1.3, z: z ?? builder.claimDepth(depth * scale - ROW_GAP / 2), yaw: random.pickItem([0, 180]), scale};
  builder.addRockingMover({type: 'prop', id}, pose, {swing: interpolate(2, 8, wind.strength), drift: [maxLength * (id === 'skater' ? 0.37 : 0.15), 0.3]});
}

/** Adds open water that reaches the horizon, with a boat and, on a coast, a lighthouse on a rock. */
export function addBay(builder: RowsBuilder, {promenadeLevel, lead}: RowPlan): void {
  const side = -Math.sign(lead.x);
  listWaveLevels(promenadeLevel + BAY_HEIGHT, promenadeLevel - 4).forEach((y, index) => {
    if (index === 2 && builder.town.terrain.coast) {
      builder.addObject({type: 'prop', id: 'lighthouse'}, {x: side * 48, y: y + 3, z: builder.claimDepth(8), scale: 1.35});
      builder.addObject({type: 'cutout', id: 'peak', width: 34, height: 9, color: 0x7c8498}, {x: side * 47, y: y - 2, z: builder.claimDepth()});
    }
    if (index === 5) addBoat(builder, {x: side * 44, y, index: 0, ceiling: y + 12});
    addWaves(builder, y, {index, isMoving: false});
  });
}

/** Adds one gently curved sheet of water, which can carry a reflection. */
function addCalmSheet(builder: RowsBuilder, y: number, index: number): void {
  const {town} = builder;
  const proximity = getProximity(y);
  const color = isFrozen(town) ? mixColors(...ICE_COLORS, proximity) : getWaterColor(town, proximity);
  const amplitude = Math.min(index, 1) * interpolate(0.4, 2, proximity);
  const getHeight: Crest = x => y + 0.6 + amplitude * getSine(x * interpolate(10, 3.6, proximity) + index * 140);
  builder.addSheet({color, material: isFrozen(town) ? 'ice' : 'water', getHeight, bottom: y - 2 * WAVE_DEPTH});
}

interface WaterBody {
  /** The view y of each sheet, from the back. */
  levels: readonly number[];
  landmarks: readonly StagedLandmark[];
  getMaxBoatLength: (y: number) => number;
  /** `isInFront` tells whether the sheet lies in front of every landmark in the water. */
  addSheet: (y: number, index: number, isInFront: boolean) => void;
}

/** Adds sheets of water, with the boats, bridges and islands between them. */
function addWaterBody(builder: RowsBuilder, {levels, landmarks, getMaxBoatLength, addSheet}: WaterBody): void {
  const {town, random} = builder;
  const offshore = landmarks.filter(standsInWater);
  const getWaterline = ({y, scaleY, landmark}: StagedLandmark): number => y - (isBridge(landmark) ? scaleY : ISLET_HEIGHT);
  const findSheetIndex = (instance: StagedLandmark): number => Math.min(levels.length - 1, levels.filter(level => level > getWaterline(instance) + 2).length);
  let side = random.pickItem([-1, 1]);
  let boatIndex = 0;

  levels.forEach((level, index) => {
    const arriving = offshore.filter(instance => findSheetIndex(instance) === index);
    for (const instance of arriving) {
      addStagedLandmark(builder, instance);
      addShores(builder, instance);
    }
    const y = arriving.length > 0 ? getWaterline(arriving[0]) : level;
    if (arriving.length > 0 && builder.mirrors.length > 0) builder.addMirror(y);
    const isInFront = offshore.every(instance => findSheetIndex(instance) <= index);
    if (isInFront && arriving.length === 0 && index > 0 && (index - 1) % BOAT_INTERVAL === 0 && y > MIN_BOAT_LEVEL) {
      const x = side * (BOAT_LANES[boatIndex % BOAT_LANES.length] + random.nextBetween(-7, 7));
      addBoat(builder, {x, y, index: boatIndex++, ceiling: Math.min(getLandmarkCeiling(landmarks, Infinity, [x - 14, x + 14]), y + 17), maxLength: getMaxBoatLength(y)});
      if (town.propDensity > 1 || isFrozen(town) || town.activity.event === 'regatta')
        addBoat(builder, {
          x: -x * random.nextBetween(0.3, 1.3),
          y,
          index: boatIndex,
          ceiling: Math.min(getLandmarkCeiling(landmarks, Infinity, [-x - 14, -x + 14]), y + 12),
          maxLength: getMaxBoatLength(y) * 0.7,
        });
      side = -side;
    }
    addSheet(y, index, isInFront);
  });
}

/** Fills the picture with waves from `top` down. */
export function addOpenWater(builder: RowsBuilder, top: number, landmarks: readonly StagedLandmark[]): void {
  addWaterBody(builder, {
    levels: listWaveLevels(top, VIEW.bottom + 1),
    landmarks,
    getMaxBoatLength: () => MAX_BOAT_LENGTH,
    addSheet: (y, index, isMoving) => addWaves(builder, y, {index, isMoving}),
  });
}

/** Adds still sheets of water between two view heights, and waves nearest to the viewer. */
export function addCalmWater(builder: RowsBuilder, {top, bottom, landmarks}: {top: number; bottom: number; landmarks: readonly StagedLandmark[]}): void {
  addWaterBody(builder, {
    levels: listWaveLevels(top, bottom),
    landmarks,
    getMaxBoatLength: y => MAX_BOAT_LENGTH * interpolate(0.55, 1.2, getProximity(y)),
    addSheet: (y, index, isInFront) => (isInFront && y < MAX_SWELL_LEVEL ? addWaves(builder, y, {index, isMoving: true}) : addCalmSheet(builder, y, index)),
  });
}
