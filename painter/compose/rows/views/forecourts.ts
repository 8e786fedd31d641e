import {toModelReference} from '@veduta/painter/compose/life/props';
import {fillRow, FOOTING_DEPTH, getLowRiseKit} from '@veduta/painter/compose/rows/fillRow';
import {addBush} from '@veduta/painter/compose/rows/framing';
import {createRow} from '@veduta/painter/compose/rows/rowPlans';
import type {Crest, RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {addGroup} from '@veduta/painter/compose/rows/streetLife';
import {FULL_TURN_DEGREES, getSine, interpolate, mixColors, type Range, sampleRange, smoothStep} from '@veduta/painter/models/kit';
import {getTreeHeight} from '@veduta/painter/models/nature/trees';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {SAFE_VIEW, VIEW} from '@veduta/painter/models/scene/camera';

/** One of the curved sheets between a landmark and the viewer. What stands on it rises from behind its crest. */
interface Tier {
  getHeight: Crest;
  /** The left and right edges of the path, where it crosses the crest. */
  path: Range;
  scale: number;
  /** Returns the view y that something at `x` may reach. */
  getCeiling: Crest;
}

export interface Forecourt {
  /** The path is a broad, cobbled way. */
  isPaved?: boolean;
  /** Of people, relative to the tier. The default suits stalls and trees. */
  personScale?: number;
  furnishTier: (builder: RowsBuilder, tier: Tier, index: number) => void;
}

/** In view units. */
const TIER_SPACING = 13;
const TIER_RISES = {flat: 2.5, usual: 11};
const PATH = {halfWidths: [5, 19], pavedFactor: 1.35, swing: 11} as const;
const SCALES: Range = [2, 4.4];
/** Things may rise by `slope` for each view unit beyond `clearance` from the landmark's middle. */
const CEILING = {rise: 3, clearance: 20, slope: 0.6};
const PATH_COLORS = [0xfff0c8, 0xf0c488] as const;

/** Runs `addItem` at about every `spacing` from the path out to both sides of the picture. */
function forEachBesidePath({random}: RowsBuilder, {path}: Tier, spacing: number, addItem: (x: number, index: number) => void): void {
  [-1, 1].forEach((side, sideIndex) => {
    for (let x = path[sideIndex] + side * spacing * 0.55, index = 0; Math.abs(x) < SHEET_HALF_WIDTH; x += side * spacing * random.nextBetween(0.9, 1.2)) addItem(x, index++);
  });
}

function addLamps(builder: RowsBuilder, {getHeight, path, scale}: Tier): void {
  const z = builder.claimDepth();
  for (const x of [path[0] - scale, path[1] + scale]) builder.addObject({type: 'prop', id: 'streetLamp'}, {x, y: getHeight(x) - FOOTING_DEPTH, z, scale: scale * 1.5});
}

/** Adds bushes beside the path, and trees where they may rise higher. */
function addPlants(builder: RowsBuilder, tier: Tier, index: number): void {
  const {town, random} = builder;
  const {getHeight, getCeiling, scale} = tier;
  const treeZ = builder.claimDepth(8);
  const bushZ = builder.claimDepth(6);
  forEachBesidePath(builder, tier, (scale * 4.6) / Math.sqrt(town.propDensity), (x, itemIndex) => {
    const y = getHeight(x) - 1;
    const species = random.pickItem(town.vegetation.trees);
    const radius = Math.min(scale * random.nextBetween(2.4, 3.2), (getCeiling(x) - y) / getTreeHeight(species, 1));
    if (itemIndex > 0 && radius > scale * 1.7) builder.addTree(species, radius, {x, y, z: treeZ + (itemIndex % 2) * 5 - 2});
    if (itemIndex === 1 && town.wildlife.length > 0)
      builder.addObject(toModelReference(random.pickItem(town.wildlife)), {x, y: y + 0.7, z: bushZ, yaw: x > 0 ? 180 : 0, scale: scale * 1.4});
    else if (itemIndex === 0 || random.nextBoolean(0.55))
      addBush(builder, scale * random.nextBetween(1.7, 2.3), {x: x + scale * Math.sign(x) * 0.3, y, z: bushZ + (itemIndex % 2) * 3 - 3});
  });
  if (index === 1 || town.activity.isDark) addLamps(builder, tier);
}

function addHouses(builder: RowsBuilder, tier: Tier): void {
  const {getHeight, getCeiling, path, scale} = tier;
  const isBesidePath = ([left, right]: Range): boolean => right < path[0] - 1 || left > path[1] + 1;
  fillRow(builder, {
    ...createRow(getHeight, scale * 0.72, 3),
    extent: [-SHEET_HALF_WIDTH - 4, SHEET_HALF_WIDTH + 8 * scale],
    kit: getLowRiseKit(builder.town),
    getCeiling: ([left, right]) => getCeiling((left + right) / 2),
    canHoldHouse: isBesidePath,
    canHoldTree: isBesidePath,
    isPromenade: true,
  });
  addLamps(builder, tier);
}

function addStalls(builder: RowsBuilder, tier: Tier, index: number): void {
  const {town, random} = builder;
  const {getHeight, scale} = tier;
  const decorations = town.decorations.ground.map(({model}) => model);
  const z = builder.claimDepth(3 * scale);
  forEachBesidePath(builder, tier, scale * 5, (x, itemIndex) => {
    const pose = {x, y: getHeight(x) - 0.8, z: z + (itemIndex % 2) * 3};
    const stand = toModelReference(town.activity.isPleasant && random.nextBoolean(0.35) ? 'parasol' : 'marketStall');
    const decoration = index === 0 && itemIndex === 2 ? decorations.shift() : undefined;
    if (itemIndex % 2 === 1) addBush(builder, scale * 2.2, pose);
    else builder.addObject(decoration ?? stand, {...pose, scale: scale * 1.85});
  });
  addLamps(builder, tier);
}

function addFountain(builder: RowsBuilder, tier: Tier, index: number): void {
  const {path, getHeight, scale} = tier;
  const x = (path[0] + path[1]) / 2;
  addPlants(builder, tier, index);
  if (index === 0) builder.addObject(toModelReference('fountain'), {x, y: getHeight(x) - FOOTING_DEPTH, z: builder.claimDepth(7 * scale), scale: scale * 1.9});
}

export const FORECOURTS = {
  fountain: {isPaved: true, furnishTier: addFountain},
  garden: {furnishTier: addPlants},
  rooftops: {personScale: 1.3, furnishTier: (builder, tier, index) => (index === 0 ? addPlants(builder, tier, index) : addHouses(builder, tier))},
  market: {isPaved: true, furnishTier: (builder, tier, index) => (index === 0 ? addPlants(builder, tier, index) : addStalls(builder, tier, index - 1))},
  square: {
    isPaved: true,
    furnishTier: (builder, tier, index) => (index === 0 ? addHouses(builder, tier) : (index === 1 ? addStalls : addPlants)(builder, tier, index)),
  },
} satisfies Record<string, Forecourt>;

/** Adds tiers from `level` down, which rise at the sides, with a path that winds up to `landmarkX`. */
export function addForecourt(builder: RowsBuilder, {isPaved, personScale = 1.9, furnishTier}: Forecourt, level: number, landmarkX: number): void {
  const {town, random} = builder;
  const bend = random.pickItem([-1, 1]);
  const getProximity = (y: number): number => Math.min(1, (level - y) / (level - VIEW.bottom));
  function getPath(y: number): Range {
    const proximity = getProximity(y);
    const center = landmarkX * (1 - proximity) + bend * PATH.swing * getSine(FULL_TURN_DEGREES * proximity) * Math.sqrt(proximity);
    const halfWidth = interpolate(...PATH.halfWidths, proximity) * (isPaved ? PATH.pavedFactor : 1);
    return [center - halfWidth, center + halfWidth];
  }
  const tierCount = Math.max(2, Math.round((level - VIEW.bottom) / TIER_SPACING));
  const levels = sampleRange(tierCount + 1, fraction => interpolate(level, VIEW.bottom, fraction ** 1.2));
  const getCeiling: Crest = x => level + CEILING.rise + CEILING.slope * Math.max(0, Math.abs(x - landmarkX) - CEILING.clearance);

  levels.slice(0, -1).forEach((y, index) => {
    const path = getPath(y);
    const proximity = getProximity(y);
    // In flat country only the foreground rolls.
    const maxRise = town.terrain.relief === 'flat' && y > SAFE_VIEW.bottom ? TIER_RISES.flat : TIER_RISES.usual;
    const rises = sampleRange(2, () => maxRise * random.nextBetween(0.4, 1) * Math.min(1, index));
    const getHeight: Crest = x => y + rises[0] * smoothStep(0, 60, path[0] - x) + rises[1] * smoothStep(0, 60, x - path[1]);
    const scale = interpolate(...SCALES, proximity);
    if (index > 0) furnishTier(builder, {getHeight, path, scale, getCeiling}, index - 1);
    if (index > (furnishTier === addFountain ? 1 : 0) && y > VIEW.bottom + 13)
      addGroup(builder, {x: interpolate(...path, index % 2 === 0 ? 0.25 : 0.8), y: y + 0.6, scale: scale * personScale});

    const bottom = levels[index + 1] - 2;
    const z = builder.addSheet({...builder.getLandPaper(index), getHeight, bottom});
    const sections = sampleRange(12, fraction => interpolate(y, bottom, fraction)).map(pathY => [pathY, ...getPath(pathY)] as const);
    const pattern = isPaved && town.isSettled ? 'cobbles' : 'plain';
    builder.addStrip({color: mixColors(...PATH_COLORS, proximity), material: 'paving', pattern, accent: PATH_COLORS[0], sections, patternScale: scale}, z);
  });
}
