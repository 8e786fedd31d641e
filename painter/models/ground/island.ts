import {getEdgeDistance, LAND, WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import type {Ground} from '@veduta/painter/models/ground/groundSchema';
import {sampleLandGrid} from '@veduta/painter/models/ground/landGrid';
import {
  type Builder,
  type Color,
  type FoliageState,
  FULL_TURN_DEGREES,
  getCosine,
  getSine,
  interpolate,
  listPoints,
  type Material,
  type Point2,
  type Polygon,
  type Pose,
  sampleRange,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree, type TreeSpecies} from '@veduta/painter/models/nature/trees';

const TOPSOIL: Surface = {color: 0xa86844, material: 'plinth'};
const BEDROCK: Surface = {color: 0x8c7078, material: 'plinth'};
const VINE: Surface = {color: 0x54984c, material: 'foliage'};
const WATERFALL: Surface = {color: 0x30b4c4, material: 'pool'};

const TOPSOIL_BOTTOM = -10;
/** `[distance from the centre as a fraction of the outline's, radius, length]` of each ring of crags. */
const CRAG_RINGS = listPoints([0.86, 6.6, 11], [0.7, 9, 24], [0.48, 12, 39], [0.22, 13, 53]);
/** A waterfall is this long, although a style may let it end in spray before that. */
const WATERFALL_LENGTH = 34;

/** A rock that hangs from its pose and tapers to a point. */
function addCrag(builder: Builder, {radius, length, ...pose}: Pose & {radius: number; length: number}): void {
  const profile = listPoints([0, -length], [radius * 0.42, -length * 0.86], [radius * 0.85, -length * 0.45], [radius, 0]);
  builder.addLathe(BEDROCK, {...pose, profile, sides: 6, yaw: builder.random.nextBetween(0, 60)});
}

/** Returns the point of the land's outline in a direction from its centre. */
function findOutlinePoint(angle: number): Point2 {
  let distance = LAND.size / 2;
  while (getEdgeDistance(distance * getSine(angle), distance * getCosine(angle)) > 0) distance += 0.1;
  return [distance * getSine(angle), distance * getCosine(angle)];
}

function addCrags(builder: Builder): void {
  for (const [reach, radius, length] of CRAG_RINGS) {
    const count = Math.round((reach * LAND.size * 2.9) / radius);
    for (let index = 0; index < count; index++) {
      const [x, z] = findOutlinePoint(45 + (index * FULL_TURN_DEGREES) / count);
      addCrag(builder, {x: x * reach, y: TOPSOIL_BOTTOM + 1, z: z * reach, radius, length: length + builder.random.nextBetween(-4, 4)});
    }
  }
}

function addVines(builder: Builder, isDry: (point: Point2) => boolean): void {
  const {random} = builder;
  for (const angle of sampleRange(9, fraction => interpolate(-35, 125, fraction) + random.nextBetween(-7, 7))) {
    for (const [x, z] of [-1.3, 0, 1.3, 2.6].map(offset => findOutlinePoint(angle + offset)).filter(isDry)) {
      const height = random.nextBetween(1.5, 9);
      builder.addCylinder(VINE, {x, y: LAND.bottom - height, z, radius: 0.25, topRadius: 0.8, height, sides: 4});
    }
  }
}

/** Water pours over the two edges that the camera sees. A wide shore spills in separate falls. */
function addWaterfalls(builder: Builder, isDry: (point: Point2) => boolean): void {
  const edge = LAND.size / 2;
  const straightHalfSize = edge - LAND.cornerRadius;
  for (const toEdgePoint of [(along: number): Point2 => [edge, along], (along: number): Point2 => [along, edge]]) {
    const wetPoints = sampleRange(2 * straightHalfSize + 1, (_fraction, index) => toEdgePoint(index - straightHalfSize)).filter(point => !isDry(point));
    for (const [x, z] of wetPoints.filter((_point, index) => wetPoints.length < 24 || (index + 18) % 31 < 12)) {
      builder.addBox(WATERFALL, {x, y: WATER_LEVEL - WATERFALL_LENGTH, z, width: 1, height: WATERFALL_LENGTH, depth: 1});
    }
  }
}

/** The underside of a land that floats: topsoil, hanging crags, vines and waterfalls. */
export function addIsland(builder: Builder, outline: Polygon, {shoreDistances, slabs}: Ground): void {
  const hasMaterial = (material: Material): boolean => slabs.some(slab => slab.surface.material === material);
  const isDry = ([x, z]: Point2): boolean => !shoreDistances || sampleLandGrid(shoreDistances, x, z) > -0.5;
  builder.addLoft(TOPSOIL, {plan: outline, rings: listPoints([TOPSOIL_BOTTOM, 1], [LAND.bottom, 0.2])});
  addCrags(builder);
  if (!hasMaterial('sand')) addVines(builder, isDry);
  if (hasMaterial('water')) addWaterfalls(builder, isDry);
}

/** A small floating rock with turf of `color` and a tree. */
export function buildIslet(builder: Builder, {radius, color, ...tree}: {radius: number; color: Color; species: TreeSpecies; foliage: FoliageState}): void {
  builder.addCylinder({color, material: 'grass'}, {y: -0.9, radius, height: 0.9, sides: 8});
  builder.addCylinder(TOPSOIL, {y: -2.4, radius: radius * 0.88, topRadius: radius * 0.95, height: 1.5, sides: 8});
  addCrag(builder, {y: -2.4, radius: radius * 0.85, length: radius * 1.7});
  addTree(builder, {...tree, radius: radius * 0.52, x: -radius * 0.25});
  addTree(builder, {species: 'scrub', radius: radius * 0.3, x: radius * 0.5});
}
