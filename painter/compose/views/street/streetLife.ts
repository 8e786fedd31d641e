import type {Footprint} from '@veduta/painter/compose/geometry/fields';
import type {Town} from '@veduta/painter/compose/town/town';
import {addGroundDecorations} from '@veduta/painter/compose/views/life/decorations';
import {addWalkers, getCrowdDensity, scatterPeople} from '@veduta/painter/compose/views/life/people';
import {tryAddFixture, tryAddProp} from '@veduta/painter/compose/views/life/props';
import {scatterTrees, tryAddTree} from '@veduta/painter/compose/views/scenery/trees';
import {NEAR_END, type Street} from '@veduta/painter/compose/views/street/street';
import {getStreetscape} from '@veduta/painter/compose/views/street/streetscapes';
import {type Side, SIDES} from '@veduta/painter/compose/views/variation';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {clamp, type Point2, type Range, smoothStep} from '@veduta/painter/models/kit';
import type {TreeSpecies} from '@veduta/painter/models/nature/trees';

const LAMP_SPACING = 13;
const PLANTER_SPACING = 6.5;
/** Beyond it people stand, which keeps a video's frames cheap. */
const MAX_WALKER_DISTANCE = 66;
const FIRST_TREE_DISTANCE = 17;
/** People per unit of the street's length. */
const STANDING_DENSITY = 0.26;
/** Walkers in the middle of a street swerve out of the frame between these multiples of the eye height, so that they never pass close to the camera. */
const SWERVE_RANGE: Range = [2.6, 5.6];

export function addPlanter(builder: WorldBuilder, point: Point2): void {
  tryAddFixture(builder, 'planter', point, {radius: 0.55, height: 1.1});
}

function addCurbside(builder: WorldBuilder, street: Street, side: Side): void {
  const {random, town} = builder;
  const {treeSpacing, treeRadii} = getStreetscape(town);
  const offset = side * (street.plan.curb + 0.9);
  const species = town.character === 'leafy' ? getShadeTree(town) : town.vegetation.streetTree;
  for (const distance of street.listDistances(19 + 3 * side * street.side, LAMP_SPACING)) tryAddProp(builder, 'streetLamp', street.getPoint(distance, offset), {scale: 1.2});
  for (const distance of street.listDistances(FIRST_TREE_DISTANCE + random.nextBetween(0.3, 0.8) * treeSpacing, treeSpacing)) {
    const radius = random.nextBetween(...treeRadii);
    // Towards the landmark, only a smaller tree leaves it in view.
    [1, 0.75, 0.55].some(factor => tryAddTree(builder, street.getPoint(distance, offset), {radius: radius * factor, species, clearance: 0.3, sightRadius: 0}));
  }
  for (const distance of street.listDistances(14.5 - side * street.side, PLANTER_SPACING / town.propDensity ** 2))
    if (random.nextBoolean(0.6)) addPlanter(builder, street.getPoint(distance, offset));
}

/** A species with a wide crown, where the climate has one. */
function getShadeTree({vegetation}: Town): TreeSpecies {
  const wideSpecies: TreeSpecies[] = ['jacaranda', 'broadleaf', 'tropical', 'stonePine'];
  return wideSpecies.find(species => vegetation.trees.includes(species)) ?? vegetation.streetTree;
}

function addCafes(builder: WorldBuilder, street: Street, side: Side): void {
  const {random, town} = builder;
  const {halfWidth, curb, bed} = street.plan;
  if (bed === 'path') return;
  for (const distance of street.listDistances(19, 3.6)) {
    if (!random.nextBoolean(getStreetscape(town).cafeProbability * town.propDensity)) continue;
    const point = street.getPoint(distance, side * Math.max(curb + 1.2, halfWidth - 3.6));
    if (town.activity.isPleasant) tryAddProp(builder, 'parasol', point, {scale: 0.82, yaw: random.nextBetween(0, 180)});
    else if (random.nextBoolean(0.3)) tryAddProp(builder, town.activity.isSnowing ? 'snowman' : 'bench', point, {scale: 0.7, yaw: -side * 60});
  }
}

function addStreetWalkers(builder: WorldBuilder, street: Street, side: Side, count: number): void {
  const {bed, curb, halfWidth, openSide} = street.plan;
  const eyeHeight = builder.shot.camera.lens?.eye[1] ?? street.plan.eyeHeight;
  const isOpen = openSide && side === street.side;
  if (bed !== 'path') {
    const sidewalk = street.getLine(side * (isOpen || builder.town.character === 'leafy' ? curb + 2 : halfWidth - 1.7), NEAR_END, MAX_WALKER_DISTANCE);
    addWalkers(builder, side > 0 ? sidewalk : sidewalk.reverse(), count);
  }
  if (bed !== 'paving' && bed !== 'path') return;
  const getOffset = (distance: number): number =>
    side * (Math.min(curb * 0.3, 1.3) + 0.5 * Math.sin(distance / 5 + side) + 1.3 * eyeHeight * smoothStep(SWERVE_RANGE[1], SWERVE_RANGE[0], distance / eyeHeight));
  const line = street
    .listDistances(6, 2)
    .filter(distance => distance < MAX_WALKER_DISTANCE)
    .map(distance => street.getPoint(distance, getOffset(distance)));
  addWalkers(builder, side > 0 ? line.reverse() : line, 1);
}

/** Furnishes a street and fills it with people. */
export function addStreetLife(builder: WorldBuilder, street: Street): void {
  const {town} = builder;
  const {halfWidth, bed, openSide} = street.plan;
  const {crowd} = getStreetscape(town);
  for (const side of SIDES) addStreetWalkers(builder, street, side, clamp(Math.round(crowd * getCrowdDensity(town)), 1, 2));
  addGroundDecorations(builder, {x: street.getPoint(36, 0)[0], z: -36, width: 2 * halfWidth - 3, depth: 34}, 0.8);
  for (const side of SIDES) addCurbside(builder, street, side);
  for (const side of street.builtSides) addCafes(builder, street, side);

  const getArea = (offset: number, width: number): Footprint => ({x: street.getPoint(street.length / 2, offset)[0], z: -street.length / 2 - 12, width, depth: street.length - 14});
  if (openSide === 'garden') scatterTrees(builder, getArea(street.side * 24, 26), 22, [2.4, 3.6]);
  if (bed === 'path') for (const side of SIDES) scatterTrees(builder, getArea(side * 13, 11), 12, [2.4, 3.6]);
  scatterPeople(builder, getArea(0, 2 * halfWidth - 2), street.length * STANDING_DENSITY * crowd * Math.sqrt(town.propDensity));
}
