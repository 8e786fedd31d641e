import type {Footprint} from '@veduta/painter/compose/geometry/fields';
import {addGroundDecorations} from '@veduta/painter/compose/views/life/decorations';
import {tryAddFurnishing} from '@veduta/painter/compose/views/life/furnishings';
import {addWalkers, getCrowdDensity, scatterPeople} from '@veduta/painter/compose/views/life/people';
import {tryAddProp} from '@veduta/painter/compose/views/life/props';
import {getShadeTree, scatterTrees, tryAddTree} from '@veduta/painter/compose/views/scenery/trees';
import {NEAR_END, type Street} from '@veduta/painter/compose/views/street/street';
import {getStreetscape} from '@veduta/painter/compose/views/street/streetscapes';
import {type Side, SIDES} from '@veduta/painter/compose/views/variation';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {clamp, type Point2, type Range, smoothStep} from '@veduta/painter/models/kit';

const LAMP_SPACING = 13;
const PLANTER_SPACING = 9;
const MAX_PLANTER_DISTANCE = 40;
/** Beyond it people stand, which keeps a video's frames cheap. */
const MAX_WALKER_DISTANCE = 66;
const FIRST_TREE_DISTANCE = 19;
/** People per unit of the street's length. */
const STANDING_DENSITY = 0.17;
/** Walkers in the middle of a street swerve out of the frame between these distances, so that they never pass close to the camera. */
const SWERVE_RANGE: Range = [11, 25];
const SWERVE_OFFSET = 5.5;
/** The nearest people, who show in any weather. Each is a kind and a distance. */
const LEADING_GROUPS = [
  ['couple', 15],
  ['family', 17.5],
  ['person', 21],
  ['couple', 19.5],
  ['family', 24],
] as const;
const LEADING_GROUP_COUNT = 3;
/** Sideways, per unit of distance, in order of preference. */
const GROUP_BEARINGS = [0.13, 0.19, 0.25, 0.31, 0.07, 0];
const MIN_BEARING_GAP = 0.11;

function addCurbside(builder: WorldBuilder, street: Street, side: Side): void {
  const {random, town} = builder;
  const {treeSpacing, treeRadii} = getStreetscape(town);
  const offset = side * (street.plan.curb + 0.9);
  const isPro = town.profile.hasExtraDecorations;
  const species = town.character === 'leafy' ? getShadeTree(town) : town.vegetation.streetTree;
  for (const distance of street.listDistances(18 + 2.5 * side * street.side, LAMP_SPACING))
    [0, 1.5].some(shift => tryAddFurnishing(builder, isPro && distance < MAX_PLANTER_DISTANCE ? 'candelabra' : 'lamp', street.getPoint(distance + shift, offset)));
  for (const distance of street.listDistances(FIRST_TREE_DISTANCE + random.nextBetween(0.3, 0.8) * treeSpacing, treeSpacing)) {
    const radius = random.nextBetween(...treeRadii);
    // Towards the landmark, only a smaller tree leaves it in view.
    [1, 0.75, 0.55].some(factor => tryAddTree(builder, street.getPoint(distance, offset), {radius: radius * factor, species, clearance: 0.3}));
  }
  for (const distance of street.listDistances(13 - 0.5 * side * street.side, PLANTER_SPACING / town.propDensity ** 2))
    if (distance < MAX_PLANTER_DISTANCE && random.nextBoolean(0.7))
      tryAddFurnishing(builder, isPro && random.nextBoolean() ? 'flowers' : 'planter', street.getPoint(distance, offset));
}

/** Pro lines a street with banners and with barrows of flowers. */
function addFestiveDress(builder: WorldBuilder, street: Street, side: Side): void {
  const offset = side * (street.plan.curb + 1.3);
  [15.5, 22, 28].some(distance => tryAddFurnishing(builder, 'cart', street.getPoint(distance + side, offset + side * 0.6)));
  for (const distance of [24, 33, 42]) tryAddProp(builder, 'flagpole', street.getPoint(distance + side, offset), {scale: 1.15, yaw: side > 0 ? 180 : 0});
}

function addCafes(builder: WorldBuilder, street: Street, side: Side): void {
  const {random, town} = builder;
  const {halfWidth, curb, bed} = street.plan;
  if (bed === 'path') return;
  for (const distance of street.listDistances(17, 3.6)) {
    if (!random.nextBoolean(getStreetscape(town).cafeProbability * town.propDensity)) continue;
    const point = street.getPoint(distance, side * Math.max(curb + 1.2, halfWidth - 3.6));
    if (town.environment.outfit !== 'winter') tryAddProp(builder, 'parasol', point, {scale: 0.88, yaw: random.nextBetween(0, 180)});
    else if (random.nextBoolean(0.3)) tryAddProp(builder, town.activity.isSnowing ? 'snowman' : 'bench', point, {scale: 0.7, yaw: -side * 60});
  }
}

function addStreetWalkers(builder: WorldBuilder, street: Street, side: Side, count: number): void {
  const {bed, curb, halfWidth, openSide} = street.plan;
  const isOpen = openSide && side === street.side;
  // Beside the water the camera stands on the sidewalk, whose walkers would form one column.
  if (bed !== 'path' && !(isOpen && openSide === 'water')) {
    const sidewalk = street.getLine(side * (isOpen || builder.town.character === 'leafy' ? curb + 2 : halfWidth - 1.7), NEAR_END, MAX_WALKER_DISTANCE);
    addWalkers(builder, side > 0 ? sidewalk : sidewalk.reverse(), count);
  }
  if (bed !== 'paving' && bed !== 'path') return;
  const getOffset = (distance: number): number =>
    side * (Math.min(curb * 0.3, 1.3) + 0.5 * Math.sin(distance / 5 + side) + SWERVE_OFFSET * smoothStep(SWERVE_RANGE[1], SWERVE_RANGE[0], distance));
  const line = street
    .listDistances(6, 2)
    .filter(distance => distance < MAX_WALKER_DISTANCE)
    .map(distance => street.getPoint(distance, getOffset(distance)));
  addWalkers(builder, side > 0 ? line.reverse() : line, 1);
}

/** Stands a few groups near the camera, on alternate sides of its axis. No group hides another. */
function addLeadingGroups(builder: WorldBuilder, street: Street): void {
  const {random, town} = builder;
  const firstSideIndex = random.nextInteger(0, 1);
  const takenBearings: number[] = [];
  const isOnPath = (point: Point2): boolean => street.plan.bed !== 'path' || Math.abs(street.getOffset(point)) < street.plan.curb - 0.5;
  LEADING_GROUPS.slice(0, Math.round(LEADING_GROUP_COUNT * town.propDensity)).forEach(([kind, distance], index) => {
    const side = SIDES[(firstSideIndex + index) % 2];
    const bearings = [side, -side].flatMap(direction => GROUP_BEARINGS.map(bearing => bearing * direction));
    const freeBearings = bearings.filter(bearing => takenBearings.every(taken => Math.abs(bearing - taken) > MIN_BEARING_GAP));
    const getPoint = (bearing: number): Point2 => [bearing * distance, -distance];
    const chosen = freeBearings.find(bearing => isOnPath(getPoint(bearing)) && tryAddFurnishing(builder, kind, getPoint(bearing)));
    if (chosen !== undefined) takenBearings.push(chosen);
  });
}

/** Furnishes a street and fills it with people. */
export function addStreetLife(builder: WorldBuilder, street: Street): void {
  const {town} = builder;
  const {halfWidth, bed, openSide} = street.plan;
  const {crowd} = getStreetscape(town);
  addLeadingGroups(builder, street);
  for (const side of SIDES) addStreetWalkers(builder, street, side, clamp(Math.round(crowd * getCrowdDensity(town)), 1, 2));
  addGroundDecorations(builder, {x: street.getPoint(36, 0)[0], z: -36, width: 2 * halfWidth - 3, depth: 34}, 0.8);
  for (const side of SIDES) addCurbside(builder, street, side);
  if (town.profile.hasExtraDecorations) for (const side of SIDES) addFestiveDress(builder, street, side);
  for (const side of street.builtSides) addCafes(builder, street, side);

  const getArea = (offset: number, width: number): Footprint => ({x: street.getPoint(street.length / 2, offset)[0], z: -street.length / 2 - 12, width, depth: street.length - 20});
  if (openSide === 'garden') scatterTrees(builder, getArea(street.side * 24, 26), 22, [2.4, 3.6]);
  if (bed === 'path') for (const side of SIDES) scatterTrees(builder, getArea(side * 7.5, 5), 6, [2.4, 3.6]);
  scatterPeople(builder, getArea(0, 2 * halfWidth - 2), street.length * STANDING_DENSITY * crowd * Math.sqrt(town.propDensity));
}
