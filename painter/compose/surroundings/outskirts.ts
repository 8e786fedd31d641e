import type {StagedScene, StagingInput} from '@veduta/painter/compose/composeDiorama';
import {getDistance} from '@veduta/painter/compose/geometry/fields';
import {createProjection} from '@veduta/painter/compose/geometry/projection';
import {divideArea} from '@veduta/painter/compose/geometry/scatter';
import {getEdgeDistance, ROAD} from '@veduta/painter/models/ground/dimensions';
import {getOuterHeight} from '@veduta/painter/models/ground/surroundings/outerTerrain';
import {type Surroundings, SURROUNDINGS_EXTENT} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import type {TownSize} from '@veduta/painter/models/houses/houseKit';
import {createCircle, createRectangle, movePolygon, type Point2, rotatePlan} from '@veduta/painter/models/kit';
import type {LayoutObject} from '@veduta/painter/models/scene/layout';

const LOT_SIZE = 9;
const OUTSKIRTS_SIZE = 200;
/** Lots nearer to the camera are outside the picture. */
const MAX_GROUND_DEPTH = 66;
/** Houses stand only behind this groundDepth, where they hide nothing of the town. */
const MAX_HOUSE_GROUND_DEPTH = -4;
const HOUSE_PROBABILITIES: Record<TownSize, number> = {village: 0.06, town: 0.25, city: 0.6};
const COPSE_PROBABILITIES = {arid: 0.12, farmland: 0.42, parkland: 0.75};
/** Smaller objects look more distant, which an orthographic camera does not show by itself. */
const DISTANT_SCALE = 0.7;

function listFreeLots({camera}: StagingInput, {ground}: StagedScene, surroundings: Surroundings): Point2[] {
  const {getViewX, getGroundDepth} = createProjection(camera);
  const roadPoints = surroundings.roads.flat();
  const isInPicture = (lot: Point2): boolean =>
    Math.abs(getViewX(...lot)) < SURROUNDINGS_EXTENT.halfWidth && getGroundDepth(...lot) > SURROUNDINGS_EXTENT.horizon + LOT_SIZE / 2 && getGroundDepth(...lot) < MAX_GROUND_DEPTH;
  const isOpenGround = (point: Point2): boolean => getEdgeDistance(...point) < 0 && getOuterHeight(ground, surroundings, point) === 0;
  return divideArea({x: 0, z: 0, width: OUTSKIRTS_SIZE, depth: OUTSKIRTS_SIZE}, LOT_SIZE + 1, LOT_SIZE + 1)
    .map(({x, z}): Point2 => [x, z])
    .filter(lot => isInPicture(lot) && [lot, ...movePolygon(createRectangle(LOT_SIZE, LOT_SIZE), ...lot)].every(isOpenGround))
    .filter(lot => roadPoints.every(point => getDistance(point, lot) > (LOT_SIZE + ROAD.width) / 2));
}

/** Returns the town's houses, each scaled down to fit a lot. */
function listHouseCopies({objects}: StagedScene): LayoutObject[] {
  return objects.flatMap(object => {
    const {model, scale} = object;
    return model.type === 'house' ? [{...object, scale: Math.min(Number(scale) * DISTANT_SCALE, LOT_SIZE / Math.max(model.width, model.depth))}] : [];
  });
}

function listCopseTrees({town: {vegetation}, random}: StagingInput, lot: Point2): LayoutObject[] {
  const species = random.pickItem(vegetation.trees);
  const positions = movePolygon(rotatePlan(createCircle(LOT_SIZE * 0.27, 3), random.nextBetween(0, 360)), ...lot);
  return positions.slice(random.nextInteger(0, 1)).map(([x, z]) => {
    const model = {type: 'tree', species, foliage: vegetation.foliage, radius: random.nextBetween(1.6, 2.6)} as const;
    return {model, seed: random.nextInteger(0, 9999), x, y: 0, z, yaw: 0, scale: 1};
  });
}

/** Returns the houses and trees that stand around the land. */
export function listOutskirts(input: StagingInput, scene: StagedScene, surroundings: Surroundings): LayoutObject[] {
  const {town, camera, random} = input;
  const {getGroundDepth} = createProjection(camera);
  const houses = listHouseCopies(scene);
  const landUse = surroundings.isFarmed ? 'farmland' : 'parkland';
  const copseProbability = COPSE_PROBABILITIES[town.biome === 'desert' ? 'arid' : landUse] * town.propDensity;
  return listFreeLots(input, scene, surroundings).flatMap(([x, z]) => {
    const hasHouse = houses.length > 0 && getGroundDepth(x, z) < MAX_HOUSE_GROUND_DEPTH && random.nextBoolean(HOUSE_PROBABILITIES[town.size]);
    if (hasHouse) return [{...random.pickItem(houses), x, y: 0, z, yaw: random.pickItem([0, 90])}];
    return random.nextBoolean(copseProbability) ? listCopseTrees(input, [x, z]) : [];
  });
}
