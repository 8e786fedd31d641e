import {listSuitable, pickMirroredVariant} from '@veduta/painter/compose/rows/options';
import type {Crest} from '@veduta/painter/compose/rows/rowsBuilder';
import {standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import type {Town} from '@veduta/painter/compose/town/town';
import {FULL_TURN_DEGREES, getSine, interpolate, type Random, type Range, type Site, smoothStep} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** One band of the town: a sheet of ground and what stands behind its crest. */
export interface Row {
  getHeight: Crest;
  /** The part that is land. */
  extent: Range;
  /** Of its houses and trees. */
  scale: number;
  /** The fraction of it that a city fills with houses. */
  density: number;
}

export interface RowPlan {
  /** From the back. The last is the promenade, which is level. */
  rows: Row[];
  promenadeLevel: number;
  /** Where the leading landmark should stand. */
  lead: {rowIndex: number; x: number};
  /** A path winds from the leading landmark to the foreground. */
  hasLane?: boolean;
  /** Open water reaches the horizon beside the town. */
  hasBay?: boolean;
  /** Houses also stand behind the landmarks. */
  hasDenseBackground?: boolean;
  /** Scales the hills, peaks and trees of the distance. The default is 1. */
  distanceScale?: number;
  /** The view heights between which the landmarks stand, and a factor on their size. The default is the safe region. */
  landmarkFrame?: {bottom: number; top: number; sizeFactor: number};
}

interface PlanInput {
  /** -1 or 1, which mirrors the plan. */
  side: number;
  /** Returns a new random undulation that suits the town's relief. */
  createUndulation: () => Crest;
  isFlat: boolean;
}

/** Returns a plan whose heights are measured from its promenade. */
type CreatePlan = (input: PlanInput) => RowPlan;

const FULL_EXTENT: Range = [-SHEET_HALF_WIDTH, SHEET_HALF_WIDTH];
/** Behind a landmark bridge, the town stands on the far shore, flatter and smaller. */
const FAR_SHORE = {level: 9, heightFactor: 0.5, scaleFactor: 0.75};
/** Landmarks leave little room for houses, so they are small and fill it. */
const LISTED_CITY_HOUSES = {maxScale: 1.75, minDensity: 0.85};
/** Multiplies the scale of every plan's houses. */
const HOUSE_ZOOM = 1.22;
/** The lowest promenade on which a waterfront landmark is inside the safe region. */
const WATERFRONT_LEVEL = -26;
/** The lowest promenade that leaves room for the sea in the thumbnail. */
const COAST_LEVEL = -30;

export function createRow(getHeight: Crest, scale: number, density: number): Row {
  return {getHeight, extent: FULL_EXTENT, scale, density};
}

function createLevelRow({createUndulation}: PlanInput, level: number, scale: number, density: number): Row {
  const getUndulation = createUndulation();
  return createRow(x => level + getUndulation(x), scale, density);
}

function createPromenade(scale: number, density: number): Row {
  return createRow(() => 0, scale, density);
}

const createStreet: CreatePlan = input => ({
  rows: [createLevelRow(input, 27, 1.15, 0.8), createLevelRow(input, 17, 1.3, 0.15), createPromenade(1.55, 0.95)],
  promenadeLevel: -34,
  lead: {rowIndex: 0, x: input.side * 4},
});

/** A close view: the landmarks stand on the promenade, among large houses. */
const createSquare: CreatePlan = input => ({
  rows: [createLevelRow(input, 17, 1.6, 0.8), createPromenade(2.3, 1.2)],
  promenadeLevel: WATERFRONT_LEVEL,
  lead: {rowIndex: 1, x: input.side * 14},
});

/** A far view over a deep foreground. */
const createVista: CreatePlan = input => ({
  rows: [createLevelRow(input, 19, 0.95, 0.7), createLevelRow(input, 12, 1.05, 0.2), createPromenade(1.2, 0.9)],
  promenadeLevel: -17,
  lead: {rowIndex: 0, x: input.side * 20},
});

const createAvenue: CreatePlan = input => ({
  rows: [createLevelRow(input, 38, 0.9, 0.7), createLevelRow(input, 27, 1.2, 0.7), createLevelRow(input, 14, 1.55, 0.7), createPromenade(2, 0.8)],
  promenadeLevel: -38,
  lead: {rowIndex: 0, x: 0},
  hasLane: true,
});

/** The leading landmark stands near and to one side, with open parkland beside it. */
const createGreen: CreatePlan = input => ({
  rows: [createLevelRow(input, 31, 0.9, 1), createLevelRow(input, 20, 1.2, 0.5), createLevelRow(input, 8, 1.6, 0.1), createPromenade(1.6, 0.4)],
  promenadeLevel: -31,
  lead: {rowIndex: 2, x: input.side * 28},
});

const createHillTown: CreatePlan = ({side}) => {
  const x = side * 10;
  const createTier = (summit: number, foot: number, scale: number): Row => createRow(viewX => interpolate(foot, summit, smoothStep(84, 8, Math.abs(viewX - x))), scale, 1);
  return {
    rows: [createTier(52, 22, 1), createTier(39, 16, 1.1), createTier(26, 10, 1.2), createTier(13, 5, 1.3), createPromenade(1.4, 0.4)],
    promenadeLevel: -35,
    lead: {rowIndex: 0, x},
  };
};

const createSlope: CreatePlan = ({side}) => {
  const createTier = (high: number, low: number, scale: number): Row => createRow(x => interpolate(low, high, smoothStep(-70, 45, x * side)), scale, 0.8);
  return {rows: [createTier(50, 18, 1.05), createTier(33, 11, 1.2), createTier(9, 17, 1.4), createPromenade(1.55, 0.6)], promenadeLevel: -35, lead: {rowIndex: 0, x: side * 28}};
};

const createValley: CreatePlan = ({side}) => {
  const createTier = (floor: number, rim: number, scale: number): Row => createRow(x => interpolate(floor, rim, smoothStep(10, 85, Math.abs(x))), scale, 0.8);
  return {
    rows: [createTier(24, 54, 1.05), createTier(15, 36, 1.25), createTier(6, 19, 1.45), createPromenade(1.5, 0.3)],
    promenadeLevel: -36,
    lead: {rowIndex: 1, x: side * 3},
    hasLane: true,
  };
};

/** The land ends on one side, and falls into the water. */
const createHeadland: CreatePlan = ({side, isFlat}) => {
  const rise = isFlat ? 6 : 15;
  function createTier(level: number, end: number, scale: number): Row {
    const getHeight: Crest = x => level - (isFlat ? 0.035 : 0.06) * Math.max(0, -x * side - end) ** 2;
    return {getHeight, extent: side > 0 ? [-end - 4, SHEET_HALF_WIDTH] : [-SHEET_HALF_WIDTH, end + 4], scale, density: 0.9};
  }
  return {rows: [createTier(2 * rise, 0, 1.1), createTier(rise, 10, 1.25), createTier(0, 24, 1.4)], promenadeLevel: -26, lead: {rowIndex: 0, x: side * 26}, hasBay: true};
};

export function hasSite({landmarks}: Town, site: Site): boolean {
  return landmarks.some(instance => instance.landmark.site === site);
}

function listSuitablePlans(town: Town): CreatePlan[] {
  const {terrain, isListed, landmarks} = town;
  // A backdrop needs a low town in front of it.
  const hasSlopes = terrain.relief !== 'flat' && !hasSite(town, 'backdrop');
  const conditions: [CreatePlan, boolean][] = [
    [createStreet, true],
    [createHillTown, hasSlopes && !isListed],
    [createSquare, !isListed],
    [createVista, true],
    [createSlope, hasSlopes],
    [createGreen, !town.landmarks.some(standsInWater) && (town.size !== 'city' || isListed || town.character === 'leafy')],
    [createHeadland, (terrain.coast || terrain.lake) && !isListed && landmarks.length === 1],
    [createAvenue, true],
    [createValley, hasSlopes],
  ];
  return listSuitable(conditions);
}

/** Consecutive seeds take the town's plans in turn, and mirror them on the next round. */
export function chooseRowPlan(town: Town, variantIndex: number, random: Random): RowPlan {
  const isFlat = town.terrain.relief === 'flat';
  function createUndulation(): Crest {
    const offset = random.nextBetween(0, FULL_TURN_DEGREES);
    return x => (isFlat ? 0.7 : 2.6) * getSine(x * 3.6 + offset);
  }
  const {option: createPlan, side} = pickMirroredVariant(listSuitablePlans(town), variantIndex);
  const plan = createPlan({side, createUndulation, isFlat});

  const minLevel = town.terrain.coast ? COAST_LEVEL : VIEW.bottom;
  const nearLevel = Math.max(plan.promenadeLevel, hasSite(town, 'waterfront') ? WATERFRONT_LEVEL : minLevel);
  const {level, heightFactor, scaleFactor} = town.landmarks.some(standsInWater) ? FAR_SHORE : {level: nearLevel, heightFactor: 1, scaleFactor: 1};
  const {maxScale, minDensity} = town.isListed ? LISTED_CITY_HOUSES : {maxScale: Infinity, minDensity: 0};
  const rows = plan.rows.map((row): Row => ({
    ...row,
    getHeight: x => level + row.getHeight(x) * heightFactor,
    scale: Math.min(maxScale, row.scale * scaleFactor * HOUSE_ZOOM),
    density: Math.max(minDensity, row.density),
  }));
  return {...plan, rows, promenadeLevel: level};
}
