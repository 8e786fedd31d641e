import {toModelReference} from '@veduta/painter/compose/life/props';
import {getWallPaper, type SheetPaper, type StripPaper} from '@veduta/painter/compose/rows/paperColors';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {addRunwayRows} from '@veduta/painter/compose/rows/runway';
import {standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import {addTrafficLane} from '@veduta/painter/compose/rows/streetLife';
import {addBoulevard, addGarden, addWalkers} from '@veduta/painter/compose/rows/views/forecourts';
import {listBuiltSides, type Street, type Wing} from '@veduta/painter/compose/rows/views/street';
import type {StreetFloor, StreetPlan} from '@veduta/painter/compose/rows/views/streetPlans';
import {addBoat, addCalmWater, addQuayWall, getChannelPaper, hasWater} from '@veduta/painter/compose/rows/water';
import {type Color, getSine, interpolate, mixColors, type Range, sampleRange, scaleColor} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

const ASPHALT: Color = 0x7c8498;
const TERRACOTTA: Color = 0xd8885c;
const MARKING: Color = 0xf5f1e6;
const FLOOR_FADE = 0.32;
const STAND_SCALE = 1.25;
const PERSON_SCALE = 1.45;
/** Nothing stands below this view y, where the town's name is. */
const MIN_FURNISHING_LEVEL = -56;

function interpolateWings(back: Wing, front: Wing, fraction: number): Wing {
  const mix = (key: keyof Wing): number => interpolate(back[key], front[key], fraction);
  return {scale: mix('scale'), x: mix('x'), y: mix('y'), halfWidth: mix('halfWidth')};
}

function getFloorPaper({town}: RowsBuilder, {plan, dressing: {pavement = 0xe4d0ac}}: Street): StripPaper {
  const papers: Record<StreetFloor, StripPaper> = {
    road: {color: mixColors(ASPHALT, scaleColor(pavement, 0.5), 0.35), material: 'road', pattern: 'road', accent: MARKING},
    cobbles: {color: mixColors(scaleColor(pavement, 0.86), TERRACOTTA, 0.35), material: 'paving', pattern: 'cobbles', accent: MARKING},
    tiles: {color: mixColors(pavement, TERRACOTTA, 0.35), material: 'paving', pattern: 'tiles', accent: MARKING},
    steps: {color: scaleColor(pavement, 0.8), material: 'paving', pattern: 'steps', accent: mixColors(pavement, MARKING, 0.6)},
    path: {color: 0xf4e0b4, material: 'paving', pattern: 'plain', accent: MARKING},
    canal: getChannelPaper(town),
  };
  return papers[plan.floor];
}

function getGroundPaper(builder: RowsBuilder, {dressing: {pavement}}: Street, index: number): SheetPaper {
  return pavement === undefined ? builder.getLandPaper(index) : {color: pavement, material: 'paving', pattern: 'plain', accent: pavement};
}

/** Returns the left and right edges of the floor. */
function getFloorExtent({plan, openSide}: Street, {x, y, scale, halfWidth}: Wing): Range {
  const reach = halfWidth * plan.floorFraction;
  if (openSide !== 0) return openSide < 0 ? [-SHEET_HALF_WIDTH, x + reach] : [x - reach, SHEET_HALF_WIDTH];
  const center = x + (plan.floor === 'path' ? 1.6 * scale * getSine(y * 7) : 0);
  return [center - reach, center + reach];
}

function addPedestrians(builder: RowsBuilder, street: Street, getWing: (fraction: number) => Wing): void {
  const {town, random} = builder;
  const {floor, floorFraction} = street.plan;
  const reach: Range = floor === 'road' || floor === 'canal' ? [floorFraction + 0.12, 1] : [0.1, floorFraction * 0.85];
  const z = builder.claimDepth(4);
  const count = Math.ceil(2.6 * town.activity.crowd * town.propDensity);
  const sides = random.shuffleItems(listBuiltSides(street));
  for (let index = 0; index < count; index++) {
    const fraction = (index + random.nextFloat()) / count;
    const {x, y, scale, halfWidth} = getWing(0.15 + 0.75 * fraction);
    if (y < MIN_FURNISHING_LEVEL) continue;
    const pose = {
      x: x + sides[index % sides.length] * halfWidth * random.nextBetween(...reach),
      y,
      z: z + 6 * (fraction - 0.5),
      yaw: random.pickItem([0, 180]),
      scale: scale * PERSON_SCALE,
    };
    builder.addRockingMover({type: 'prop', id: town.activity.pedestrian}, pose, {swing: 3, drift: [scale * 0.6, 0]});
  }
}

/** Returns what stands on both pavements of a stretch. The season's decorations take the nearer stretches. */
function listStands({town, random}: RowsBuilder, {stands = []}: StreetPlan, index: number): ModelReference[] {
  const decorations = town.decorations.ground.map(({model}) => model);
  if (index === 1 && decorations.length > 0) return decorations.slice(0, 2);
  if (index === 2 && decorations.length > 2) return decorations.slice(2, 4);
  const suitable = stands.map(id => (id === 'parasol' && !town.activity.isPleasant ? 'bench' : id));
  const ids = suitable.length > 0 ? [random.pickItem(suitable), random.pickItem(suitable)] : [];
  return (town.environment.snowDepth > 0 && index === 2 ? ['snowman' as const, ...ids] : ids).map(toModelReference);
}

function addStands(builder: RowsBuilder, street: Street, {x, y, scale, halfWidth}: Wing, index: number): void {
  if (y < MIN_FURNISHING_LEVEL) return;
  const {centerpiece} = street.plan;
  const sides = builder.random.shuffleItems(listBuiltSides(street));
  const z = builder.claimDepth(3 * scale);
  const stands = listStands(builder, street.plan, index).slice(0, sides.length);
  stands.forEach((model, sideIndex) => builder.addObject(model, {x: x + sides[sideIndex] * (halfWidth - (1.2 + 1.6 * sideIndex) * scale), y, z, scale: scale * STAND_SCALE}));
  if (centerpiece && index === 2) builder.addObject(toModelReference(centerpiece), {x, y, z: builder.claimDepth(5 * scale), scale});
}

/** Adds the ground between wing `index` and the next, and what stands or passes on it. */
export function addStreetStretch(builder: RowsBuilder, street: Street, index: number): void {
  const {wings, plan, openSide} = street;
  const [back, front] = wings.slice(index);
  const getWing = (fraction: number): Wing => interpolateWings(back, front, fraction);
  const z = builder.addSheet({...getGroundPaper(builder, street, index), getHeight: () => back.y, bottom: front.y - 3});
  const sections = sampleRange(7, fraction => getWing(fraction * 1.05)).map(wing => [wing.y, ...getFloorExtent(street, wing)] as const);
  const paper = getFloorPaper(builder, street);
  // Each further stretch is a paler sheet, which makes the floor recede.
  const color = mixColors(paper.color, MARKING, FLOOR_FADE * (1 - index / (wings.length - 2)));
  builder.addStrip({...paper, color, sections, patternScale: getWing(0.5).scale * 0.8}, z);

  const middle = getWing(0.55);
  if (plan.floor === 'canal' && openSide === 0 && index === 1) {
    const bridge = {width: 2 * middle.halfWidth * plan.floorFraction, height: 3.6 * middle.scale, color: getWallPaper(builder.town).color};
    builder.addObject({type: 'cutout', id: 'footbridge', ...bridge}, {x: middle.x, y: middle.y, z: builder.claimDepth()});
  } else if (plan.floor === 'canal' && index > 0 && middle.y > MIN_FURNISHING_LEVEL) {
    const x = interpolate(...getFloorExtent(street, middle), index % 2 === 0 ? 0.36 : 0.62);
    addBoat(builder, {x, y: front.y - 1.5, index, ceiling: front.y + 6 * middle.scale});
  }
  if (plan.floor === 'road' && builder.town.isSettled && index % 2 === 0 && index < wings.length - 2) {
    addTrafficLane(builder, {getHeight: () => middle.y, direction: index === 0 ? 1 : -1, scale: middle.scale * 1.4});
  }
  addStands(builder, street, getWing(0.3), index);
  addPedestrians(builder, street, getWing);
}

/** Adds what runs across the front of a side view: water, a lawn or a road. */
export function addCrossStreet(builder: RowsBuilder, {wings, plan, instance}: Street): void {
  const {x, y: level, scale} = wings[wings.length - 1];
  addWalkers(builder, level + 0.6, scale * PERSON_SCALE);
  builder.addMirror(level - 2);
  if (plan.floor === 'canal' || (builder.town.transport.isCarFree && hasWater(builder.town))) {
    addQuayWall(builder, level);
    addCalmWater(builder, {top: level - 4, bottom: VIEW.bottom, landmarks: standsInWater(instance) ? [] : [instance]});
  } else if (builder.town.kind === 'airport') {
    addRunwayRows(builder, level);
  } else if (plan.floor === 'path') {
    addGarden(builder, level, x);
  } else {
    addBoulevard(builder, level, scale);
  }
}
