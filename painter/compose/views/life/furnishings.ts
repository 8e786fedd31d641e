import {toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import type {Polyline} from '@veduta/painter/compose/geometry/polylines';
import {measureProp} from '@veduta/painter/compose/life/vehicles';
import type {Foreground} from '@veduta/painter/compose/views/life/foreground';
import {addProp} from '@veduta/painter/compose/views/life/props';
import {addTree, getShadeTree} from '@veduta/painter/compose/views/scenery/trees';
import {listStations} from '@veduta/painter/compose/views/world/lines';
import {isArid, LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {FixtureId} from '@veduta/painter/models/ground/fixtures/registry';
import type {Point2} from '@veduta/painter/models/kit';

/** Suits the doors of the houses, and the guests of a café. */
const FIGURE_SCALE = 0.92;
const CHILD_SCALE = 0.62;
const FIXTURE_VARIANT_COUNT = 5;
const FLOWER_SPACING = 2.4;
const JITTER = 0.3;

/** Where a furnishing stands. `y` is the level of its ground. */
interface Spot {
  point: Point2;
  y: number;
}

interface FurnishingType {
  /** Of the ground that it takes. */
  radius: number;
  add: (builder: WorldBuilder, spot: Spot) => void;
}

function addFixture(builder: WorldBuilder, id: FixtureId, {point, y}: Spot, {scale = 1, height = 1, yaw = 0}): void {
  builder.addInstance({type: 'fixture', id}, point, {variant: builder.random.nextInteger(1, FIXTURE_VARIANT_COUNT), y, yaw, scale, radius: scale, height: height * scale});
}

/** Turns a model's front halfway between the camera and the middle of the picture. */
function getInwardYaw({point}: Spot): number {
  return -Math.sign(point[0]) * 38;
}

/** Adds people side by side. `scales` are relative to an adult. */
function addPeople(builder: WorldBuilder, {point: [x, z], y}: Spot, scales: readonly number[]): void {
  const {random, town} = builder;
  const {pedestrian} = town.activity;
  // A yaw of 90 faces the landmark, and -90 the camera.
  const yaw = random.pickItem([90, 90, -90]) + random.nextBetween(-35, 35);
  const spacing = (measureProp(pedestrian).breadth * 0.8 + 0.2) * FIGURE_SCALE;
  scales.forEach((scale, index) => {
    const point = toPlanPoint({x, z, yaw}, random.nextBetween(-0.2, 0.2), (index - (scales.length - 1) / 2) * spacing);
    addProp(builder, pedestrian, point, {y, yaw: yaw + random.nextBetween(-25, 25), scale: scale * FIGURE_SCALE});
  });
}

/** A café's table, or a lit stall in the cold. */
function addCafe(builder: WorldBuilder, spot: Spot): void {
  const {point, y} = spot;
  if (builder.town.environment.outfit !== 'winter') addProp(builder, 'parasol', point, {y, yaw: builder.random.nextBetween(0, 180), scale: 1});
  else addProp(builder, 'marketStall', point, {y, yaw: getInwardYaw(spot), scale: 0.9});
}

function addFlowers(builder: WorldBuilder, spot: Spot): void {
  if (isArid(builder.town)) addFixture(builder, 'planter', spot, {scale: 1.1});
  else addFixture(builder, 'flowerClump', spot, {scale: builder.random.nextBetween(0.8, 1.1), yaw: builder.random.nextInteger(0, 3) * 90});
}

function addPigeons(builder: WorldBuilder, spot: Spot): void {
  const {activity, environment} = builder.town;
  if (environment.snowDepth > 0) addProp(builder, 'snowman', spot.point, {y: spot.y, scale: 0.55});
  else if (activity.isFlyingWeather) addFixture(builder, 'pigeons', spot, {height: 0.3});
}

/** The things that are large enough to carry a foreground. Each adapts to the weather and the climate. */
const FURNISHINGS = {
  person: {radius: 0.4, add: (builder, spot) => addPeople(builder, spot, [1])},
  couple: {radius: 0.7, add: (builder, spot) => addPeople(builder, spot, [1.03, 0.95])},
  family: {radius: 1, add: (builder, spot) => addPeople(builder, spot, [1.03, CHILD_SCALE, 0.96])},
  cafe: {radius: 1.1, add: addCafe},
  stall: {radius: 1.3, add: (builder, spot) => addProp(builder, 'marketStall', spot.point, {y: spot.y, yaw: getInwardYaw(spot)})},
  cart: {radius: 1, add: (builder, spot) => addFixture(builder, 'flowerCart', spot, {height: 2.3, yaw: getInwardYaw(spot)})},
  bench: {radius: 0.8, add: (builder, spot) => addProp(builder, 'bench', spot.point, {y: spot.y, yaw: getInwardYaw(spot)})},
  lamp: {radius: 0.3, add: (builder, {point, y}) => addProp(builder, 'streetLamp', point, {y, scale: 1.3})},
  candelabra: {radius: 0.3, add: (builder, spot) => addFixture(builder, 'candelabra', spot, {height: 5, scale: 1.1})},
  planter: {radius: 0.5, add: (builder, spot) => addFixture(builder, 'planter', spot, {})},
  flowers: {radius: 0.6, add: addFlowers},
  pigeons: {radius: 0.3, add: addPigeons},
  fountain: {radius: 3, add: (builder, {point, y}) => addProp(builder, 'fountain', point, {y, scale: 1.2})},
  tree: {radius: 0.4, add: (builder, {point, y}) => addTree(builder, point, {species: getShadeTree(builder.town), radius: builder.random.nextBetween(3, 3.5), y})},
} satisfies Record<string, FurnishingType>;

export type FurnishingKind = keyof typeof FURNISHINGS;
/** A kind, followed by its position across the picture and its distance from the camera. */
export type Furnishing = readonly [kind: FurnishingKind, across: number, distance: number];

/** Adds a furnishing on a platform at `level`, where nothing else stands. */
export function addRaisedFurnishing(builder: WorldBuilder, kind: FurnishingKind, point: Point2, level: number): void {
  FURNISHINGS[kind].add(builder, {point, y: level});
}

/** Adds a furnishing on the ground if it shows and has room. Returns whether it did. */
export function tryAddFurnishing(builder: WorldBuilder, kind: FurnishingKind, point: Point2): boolean {
  const {radius, add} = FURNISHINGS[kind];
  if (!builder.isInFrame(point, radius + 3, 4) || !builder.isFree(point, radius)) return false;
  builder.obstacles.addDisc(point, radius);
  add(builder, {point, y: builder.getHeight(...point) + LIFTS.road});
  return true;
}

/** Adds `furnishings`, and in a Pro picture `extras` too. */
export function addFurnishings({builder, side}: Foreground, furnishings: readonly Furnishing[], extras: readonly Furnishing[] = []): void {
  const {random, town} = builder;
  for (const [kind, across, distance] of [...furnishings, ...(town.profile.hasExtraDecorations ? extras : [])]) {
    tryAddFurnishing(builder, kind, [across * side + random.nextBetween(-JITTER, JITTER), random.nextBetween(-JITTER, JITTER) - distance]);
  }
}

/** Plants clumps of flowers loosely along `line`. */
export function addFlowerBorder(builder: WorldBuilder, line: Polyline): void {
  const {random, town} = builder;
  for (const {point} of listStations(line, FLOWER_SPACING / Math.sqrt(town.propDensity))) {
    if (random.nextBoolean(isArid(town) ? 0.4 : 0.85)) tryAddFurnishing(builder, 'flowers', [point[0] + random.nextBetween(-0.45, 0.45), point[1]]);
  }
}
