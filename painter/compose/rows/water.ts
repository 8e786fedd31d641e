import {FOOTING_DEPTH} from '@veduta/painter/compose/rows/fillRow';
import type {LandPapers, SheetPaper} from '@veduta/painter/compose/rows/paperColors';
import type {RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import type {Crest, RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {addStagedLandmark, getLandmarkCeiling, getLandmarkExtent, type StagedLandmark} from '@veduta/painter/compose/rows/stagedLandmark';
import type {Town} from '@veduta/painter/compose/town/town';
import {clamp, getSine, interpolate, measureModel, mixColors, type Range, scaleColor, smoothStep} from '@veduta/painter/models/kit';
import {getProp, type PropId} from '@veduta/painter/models/life/registry';
import {ROW_GAP, SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {WAVE_DEPTH} from '@veduta/painter/models/paper/scenery';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

/** From the promenade up to the horizon of a bay. */
export const BAY_HEIGHT = 30;

/** Boats stay above the ribbon that carries the town's name. */
const MIN_BOAT_LEVEL = -55;
const ICE_COLORS = [0xd4ecf8, 0xb4dcf0];
const WAVE_SPACINGS: Range = [3.4, 6.2];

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

function listBoats({terrain, size, transport, activity}: Town): PropId[] {
  if (activity.event === 'regatta') return ['sailboat'];
  if (!terrain.coast && !terrain.lake) return [...transport.typicalBoats, size === 'village' ? 'rowingBoat' : 'tourBoat', 'fishingBoat'];
  return [...transport.typicalBoats, activity.isStormy ? 'fishingBoat' : 'sailboat', size === 'city' ? 'ferry' : 'fishingBoat'];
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
  const nearness = getProximity(y);
  if (isFrozen(town)) {
    const getHeight: Crest = x => y + 0.8 + 0.6 * getSine(x * 4 + index * 130);
    builder.addSheet({color: ICE_COLORS[index % 2], material: 'ice', pattern: 'ripples', accent: 0xffffff, getHeight, bottom: y - WAVE_DEPTH});
    return;
  }
  const shallow = mixColors(town.palette.water, 0xd8f8f8, 0.5);
  const color = scaleColor(mixColors(shallow, mixColors(town.palette.water, 0x1858a8, 0.6), nearness ** 1.6), index % 2 === 0 ? 1.04 : 0.96);
  const width = interpolate(6, 12, nearness);
  const model: ModelReference = {type: 'cutout', id: 'waves', width, height: width * interpolate(0.13, 0.3, wind.strength), color};
  const pose = {x: 0, y, z: builder.claimDepth()};
  if (isMoving) builder.addRockingMover(model, pose, {drift: [interpolate(1, 2.6, nearness), 0.45], cycleCount: wind.strength > 0.5 ? 2 : 1, offset: index * 0.43});
  else builder.addObject(model, pose);
}

/** Adds a boat, or a skater on ice, that reaches no higher than `ceiling`. The next sheet of water hides its keel. */
function addBoat(builder: RowsBuilder, {x, y, index, ceiling}: {x: number; y: number; index: number; ceiling: number}): void {
  const {town, random, wind} = builder;
  const boats = listBoats(town);
  const id = isFrozen(town) ? 'skater' : boats[index % boats.length];
  const {width, height, depth} = measureModel(getProp(id));
  const scale = Math.min(interpolate(1.8, 3.6, getProximity(y)) * (id === 'skater' ? 1.8 : 1), 27 / width, (ceiling - y) / height);
  if (scale < 1) return;
  const pose = {x, y: y + 1.3, z: builder.claimDepth(depth * scale - ROW_GAP / 2), yaw: random.pickItem([0, 180]), scale};
  builder.addRockingMover({type: 'prop', id}, pose, {swing: interpolate(2, 8, wind.strength), drift: [id === 'skater' ? 10 : 4, 0.3]});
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

/** Adds the shores that a landmark bridge lands on. */
function addAbutments(builder: RowsBuilder, span: StagedLandmark, paper: SheetPaper): void {
  if (span.landmark.site !== 'span') return;
  const {town, random} = builder;
  const deckHeight = span.landmark.deck.height * span.scaleY;
  const landing = getLandmarkExtent(span)[1] - 4;
  const getHeight: Crest = x => span.y - 12 + (deckHeight + 12.5) * smoothStep(landing - 15, landing + 1, Math.abs(x)) + 0.12 * Math.max(0, Math.abs(x) - landing);
  const z = builder.claimDepth();
  for (let distance = landing + 7; distance < SHEET_HALF_WIDTH; distance += 6) {
    for (const x of [-distance, distance]) {
      const tree: ModelReference = {type: 'paperTree', species: random.pickItem(town.vegetation.trees), foliage: town.vegetation.foliage, radius: random.nextBetween(3, 4.4)};
      builder.addSwayingPlant(tree, {x, y: getHeight(x) - FOOTING_DEPTH, z: z + random.nextBetween(-3, 1)});
    }
  }
  builder.addSheet({...paper, getHeight, bottom: span.y - 13});
}

/** Fills the picture with water from `top` down, with its boats and any landmark bridges. */
export function addOpenWater(builder: RowsBuilder, top: number, landmarks: readonly StagedLandmark[], getLandPaper: LandPapers): void {
  const {town, random} = builder;
  const spans = landmarks.filter(instance => instance.landmark.site === 'span');
  const levels = listWaveLevels(top, VIEW.bottom + 1);
  const getWaterline = (span: StagedLandmark): number => span.y - span.scaleY;
  const boatInterval = town.propDensity > 1 || town.activity.event === 'regatta' ? 1 : 2;
  let side = random.pickItem([-1, 1]);
  let boatIndex = 0;
  levels.forEach((level, index) => {
    const arrivingSpans = spans.filter(span => levels.findIndex(other => other <= getWaterline(span) + 2) === index);
    for (const span of arrivingSpans) {
      addStagedLandmark(builder, span);
      addAbutments(builder, span, getLandPaper(1));
    }
    const y = arrivingSpans.length > 0 ? getWaterline(arrivingSpans[0]) : level;
    const isInFrontOfSpans = spans.every(span => y <= getWaterline(span));
    if (isInFrontOfSpans && arrivingSpans.length === 0 && index > 0 && (index - 1) % boatInterval === 0 && y > MIN_BOAT_LEVEL) {
      const x = side * random.nextBetween(14, 44);
      addBoat(builder, {x, y, index: boatIndex++, ceiling: Math.min(getLandmarkCeiling(landmarks, Infinity, [x - 14, x + 14]), y + 17)});
      side = -side;
    }
    addWaves(builder, y, {index, isMoving: isInFrontOfSpans});
  });
}
