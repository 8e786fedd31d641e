import {type Footprint, getRectangleGap, sampleFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import type {Ground} from '@veduta/painter/models/ground/groundSchema';
import {sampleLandGrid} from '@veduta/painter/models/ground/landGrid';
import {getShoreHeight} from '@veduta/painter/models/ground/shore';
import {isBridge, isOffshore, type Material, measureModel, type Point2, type Polygon, sampleRange} from '@veduta/painter/models/kit';
import {getLandmark} from '@veduta/painter/models/landmarks/registry';
import type {Layout, LayoutObject, Mover} from '@veduta/painter/models/scene/layout';
import {createPoseSampler} from '@veduta/painter/models/scene/moverPoses';
import {resolveModel} from '@veduta/painter/models/scene/resolveModel';

/** These are built over water or roads, or into slopes and walls. */
const EMBEDDED_MODELS = /Bridge|pier|tunnel|stairs|bunting|Lights|Lanterns|railway/;
const HEIGHT_TOLERANCE = 0.65;

export function getModelName({model}: Pick<LayoutObject, 'model'>): string {
  return 'id' in model ? model.id : model.type;
}

function standsInWater({model}: LayoutObject): boolean {
  return model.type === 'landmark' && (isBridge(getLandmark(model.id)) || isOffshore(getLandmark(model.id)));
}

function isInsideRing(ring: Polygon, [x, z]: Point2): boolean {
  let isInside = false;
  let start = ring[ring.length - 1];
  for (const end of ring) {
    if (start[1] > z !== end[1] > z && x < start[0] + ((z - start[1]) / (end[1] - start[1])) * (end[0] - start[0])) isInside = !isInside;
    start = end;
  }
  return isInside;
}

export function listSlabsAt(slabs: Ground['slabs'], point: Point2): Ground['slabs'] {
  return slabs.filter(({polygons}) => polygons.some(rings => rings.filter(ring => isInsideRing(ring, point)).length % 2 === 1));
}

/** Finds the uppermost surface at a point from a stored layout alone, without any of the composer's fields. */
export function findSurface({slabs, shore, shoreDistances, relief}: Ground, point: Point2): {y: number; material: Material | 'nothing'} {
  const surfaces = listSlabsAt(slabs, point).map(({top, surface}) => ({y: top, material: surface.material}));
  if (shore && shoreDistances) surfaces.push({y: getShoreHeight(shore.width, sampleLandGrid(shoreDistances, ...point)), material: 'sand'});
  if (relief && sampleLandGrid(relief.heights, ...point) > 0) surfaces.push({y: sampleLandGrid(relief.heights, ...point), material: 'rock'});
  if (surfaces.length === 0 || getEdgeDistance(...point) < 0) return {y: -Infinity, material: 'nothing'};
  return surfaces.reduce((highest, surface) => (surface.y > highest.y ? surface : highest));
}

function getFootprint({model, x, z, yaw, scale}: LayoutObject): Footprint {
  const isSized = model.type === 'house' || model.type === 'field';
  return {x, z, yaw, width: isSized ? model.width * Number(scale) : 0.3, depth: isSized ? model.depth * Number(scale) : 0.3};
}

/** Names each object that floats, is buried, or stands in water or on a road. */
export function listUngroundedObjects({objects, ground}: Layout): string[] {
  return objects
    .filter(object => !EMBEDDED_MODELS.test(getModelName(object)) && !standsInWater(object))
    .flatMap(object => {
      const surfaces = sampleFootprint(getFootprint(object), 4).map(point => findSurface(ground, point));
      const fault = surfaces.find(({y, material}) => Math.abs(y - object.y) > HEIGHT_TOLERANCE || material === 'water' || material === 'road');
      return fault ? [`${getModelName(object)} at ${object.x}, ${object.y}, ${object.z} over ${fault.material} at ${fault.y}`] : [];
    });
}

function listOverlaps(items: {name: string; footprint: Footprint}[]): string[] {
  return items.flatMap(({name, footprint}, index) =>
    items
      .slice(0, index)
      .filter(other => Math.abs(other.footprint.x - footprint.x) < footprint.width + footprint.depth + other.footprint.width + other.footprint.depth)
      .filter(other => getRectangleGap(footprint, other.footprint) < -0.05)
      .map(other => `${name} and ${other.name} at ${footprint.x.toFixed(1)}, ${footprint.z.toFixed(1)}`),
  );
}

export function listOverlappingObjects({objects}: Layout): string[] {
  const solid = objects.filter(object => object.model.type !== 'structure');
  return listOverlaps(solid.map(object => ({name: getModelName(object), footprint: getFootprint(object)})));
}

function isSurfaceMover(mover: Mover): boolean {
  return (mover.model.type === 'prop' || mover.model.type === 'structure') && !['bird', 'balloon'].includes(getModelName(mover));
}

/** Returns where each copy of a mover is at each of `phaseCount` phases. */
function traceMover(mover: Mover, phaseCount: number): (Footprint & {y: number})[][] {
  const {width, depth, minX, maxX} = measureModel(resolveModel(mover.model).model, mover.seed);
  const getPoses = createPoseSampler(mover);
  return sampleRange(phaseCount, phase =>
    getPoses(phase).map(pose => {
      const [x, z] = toPlanPoint(pose, ((minX + maxX) / 2) * pose.scale[0], 0);
      // Hulls and bodies are rounded, so the corners of their bounds are empty.
      return {x, y: pose.y, z, yaw: pose.yaw, width: width * pose.scale[0] * 0.85, depth: depth * pose.scale[0] * 0.8};
    }),
  );
}

function isBoat({motion}: Mover): boolean {
  return motion.type !== 'path' || motion.gait === 'sail';
}

function listCollisions(movers: readonly Mover[]): string[] {
  const phaseCount = 14;
  const traces = movers.map(mover => ({name: getModelName(mover), footprints: traceMover(mover, phaseCount)}));
  return sampleRange(phaseCount, (_phase, index) => listOverlaps(traces.flatMap(({name, footprints}) => footprints[index].map(footprint => ({name, footprint}))))).flat();
}

/** Boats pass under bridges, so they are checked apart from what travels on land. */
export function listCollidingMovers({movers}: Layout): string[] {
  return [true, false].flatMap(isAfloat => listCollisions(movers.filter(mover => isSurfaceMover(mover) && isBoat(mover) === isAfloat)));
}

/** Names each boat that leaves the water, and each walker or vehicle that enters it or the ground. */
export function listStrayMovers({movers, ground}: Layout): string[] {
  return movers.filter(isSurfaceMover).flatMap(mover => {
    const stray = traceMover(mover, 5)
      .flat()
      .find(({x, y, z}) => {
        const surface = findSurface(ground, [x, z]);
        return isBoat(mover) ? surface.material !== 'water' : surface.material === 'nothing' || (surface.material === 'water' && y < 0.1);
      });
    return stray && stray.width > 0.1 ? [`${getModelName(mover)} at ${stray.x.toFixed(1)}, ${stray.z.toFixed(1)}`] : [];
  });
}
