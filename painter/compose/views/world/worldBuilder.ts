import type {Brief} from '@veduta/domain/brief';
import {createBoxField, type Field, type Footprint, uniteFields} from '@veduta/painter/compose/geometry/fields';
import {offsetPolyline, type Polyline} from '@veduta/painter/compose/geometry/polylines';
import {allowsModel} from '@veduta/painter/compose/town/destinations';
import type {Town} from '@veduta/painter/compose/town/town';
import {getSightLimit, type LandmarkPlacement} from '@veduta/painter/compose/views/landmarks/placement';
import type {Shot, ViewInput} from '@veduta/painter/compose/views/shot';
import {DiscIndex} from '@veduta/painter/compose/views/world/discIndex';
import {createWaterField, type Geography} from '@veduta/painter/compose/views/world/geography';
import {createTerrain, fitWaterToLandmarks} from '@veduta/painter/compose/views/world/ground';
import {SampledField} from '@veduta/painter/compose/views/world/sampledField';
import {createGroundSurfaces, createSlopeCover, type GroundSurfaces, LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import {WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import type {Slab} from '@veduta/painter/models/ground/groundSchema';
import {createRectangle, createRoundedRectangle, isOffshore, movePolygon, type Point2, type Random, rotatePlan, type Surface} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {LayoutObject, Mover} from '@veduta/painter/models/scene/layout';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';
import {GroundGrid} from '@veduta/painter/models/world/groundArea';
import {createHeightSampler, type HeightSampler} from '@veduta/painter/models/world/terrain';
import type {StripSet, WorldTerrain} from '@veduta/painter/models/world/worldSchema';

const FIELD_GRID_SIZE = 170;
/** Ground covers end this far from the water. */
const SHORE_MARGIN = 1.5;

/** One of many copies of a model, with the extents by which it is culled. */
export interface Instance {
  model: ModelReference;
  /** Copies with equal models and variants share a mesh. */
  variant: number;
  point: Point2;
  y: number;
  yaw: number;
  scale: number;
  radius: number;
  height: number;
  /** It hides everything behind it up to this height. */
  opaqueHeight: number;
}

type InstanceOptions = Pick<Instance, 'radius' | 'height'> & Partial<Omit<Instance, 'model' | 'point'>>;

/** Collects the contents of a view, and knows which ground is visible, dry and free. */
export class WorldBuilder {
  readonly brief: Brief;
  readonly town: Town;
  readonly random: Random;
  readonly surfaces: GroundSurfaces;
  readonly grid: GroundGrid;
  /** The distance to the waterline, negative in the water. */
  readonly water: SampledField;
  readonly terrain: WorldTerrain | null;
  readonly getHeight: HeightSampler;

  readonly instances: Instance[] = [];
  readonly objects: LayoutObject[];
  readonly movers: Mover[] = [];
  readonly slabs: Slab[] = [];
  readonly stripSets = new Map<string, StripSet>();

  readonly obstacles = new DiscIndex();
  readonly roadways = new DiscIndex();
  /** Ground that stays free of houses and side streets. */
  readonly clearings: Field[] = [];
  readonly getLandmarkDistance: Field;

  constructor(
    {brief, town, random}: ViewInput,
    readonly shot: Shot,
    readonly geography: Geography,
    readonly placements: readonly LandmarkPlacement[],
  ) {
    this.brief = brief;
    this.town = town;
    this.random = random;
    this.surfaces = createGroundSurfaces(town);
    this.grid = new GroundGrid(shot.area, FIELD_GRID_SIZE);
    this.water = new SampledField(this.grid, fitWaterToLandmarks(createWaterField(geography), placements));
    const getElevation = geography.getElevation ?? (placements.some(({groundLevel}) => groundLevel > 0) ? (): number => 0 : undefined);
    this.terrain = getElevation ? createTerrain(shot, getElevation, this.water.sample, placements, createSlopeCover(town)) : null;
    const {gorge} = geography;
    this.getHeight = gorge ? (x, z): number => (gorge.getRimDistance(x, z) < 0 ? gorge.level : 0) : createHeightSampler(this.terrain);
    this.objects = placements.map(({landmark, object}) => ({...object, y: isOffshore(landmark) ? WATER_LEVEL : object.y + LIFTS.plaza}));
    this.getLandmarkDistance = uniteFields(placements.map(({footprint}) => createBoxField(footprint)));
  }

  /** View units per scene unit. */
  getMagnification([x, z]: Point2): number {
    return this.shot.projection.projectPoint([x, 0, z]).scale;
  }

  /** Tells whether an upright cylinder on the ground reaches into the frame. */
  isInFrame([x, z]: Point2, radius: number, height = radius): boolean {
    const {projection, area} = this.shot;
    if (z > area.nearZ || z < area.farZ) return false;
    const view = projection.projectPoint([x, this.getHeight(x, z), z]);
    return Math.abs(view.x) - radius * view.scale < VIEW.width / 2 && view.y + height * view.scale > VIEW.bottom;
  }

  /** Tells whether a disc lies on dry land, clear of the landmarks. */
  isOnLand(point: Point2, radius: number): boolean {
    const isInBounds = (this.geography.boundary?.(...point) ?? -Infinity) < -radius;
    return isInBounds && this.water.sample(...point) > radius && this.getLandmarkDistance(...point) > radius && !this.overlapsCliff(point, radius);
  }

  private overlapsCliff(point: Point2, radius: number): boolean {
    const {gorge} = this.geography;
    if (!gorge) return false;
    const rimDistance = gorge.getRimDistance(...point);
    return rimDistance > -radius && rimDistance < gorge.cliffReach + radius;
  }

  isFree(point: Point2, radius: number): boolean {
    return this.isOnLand(point, radius) && !this.obstacles.overlapsDisc(point, radius) && !this.roadways.overlapsDisc(point, radius);
  }

  isInClearing(point: Point2, radius: number): boolean {
    return this.clearings.some(field => field(...point) < radius);
  }

  isInTown(point: Point2): boolean {
    return this.town.isSettled && (this.geography.townOutline?.(...point) ?? -1) < 0;
  }

  /** Returns the level at which something of `radius` stands on a slope without a gap beneath it. */
  getLowestHeight(point: Point2, radius: number): number {
    return Math.min(...movePolygon(createRectangle(2 * radius, 2 * radius), ...point).map(corner => this.getHeight(...corner)));
  }

  /** Returns how high an object may rise above the ground without hiding a landmark. */
  getHeightLimit(point: Point2, radius: number, maxHiddenFraction = 1): number {
    return getSightLimit(this.shot.projection, this.placements, point, radius, maxHiddenFraction) - this.getHeight(...point);
  }

  addInstance(model: ModelReference, point: Point2, {variant = 0, y = this.getHeight(...point), yaw = 0, scale = 1, radius, height, opaqueHeight = 0}: InstanceOptions): void {
    if (allowsModel(this.town, model)) this.instances.push({model, variant, point, y, yaw, scale, radius, height, opaqueHeight});
  }

  addObject(model: ModelReference, [x, z]: Point2, pose: Partial<LayoutObject> = {}): void {
    if (allowsModel(this.town, model)) this.objects.push({model, seed: this.random.nextSeed(), x, y: this.getHeight(x, z), z, yaw: 0, scale: 1, ...pose});
  }

  addMover(model: ModelReference, motion: Mover['motion'], scale = 1): void {
    this.movers.push({model, seed: this.random.nextSeed(), scale, motion});
  }

  addStrip(path: Polyline, style: Omit<StripSet, 'paths'>): void {
    const key = JSON.stringify(style);
    const stripSet = this.stripSets.get(key) ?? {...style, paths: []};
    stripSet.paths.push([...path]);
    this.stripSets.set(key, stripSet);
  }

  /** Lays a flat cover on level ground. */
  addPatch(surface: Surface, {x, z, width, depth, yaw = 0, cornerRadius = 0}: Footprint, lift: number): void {
    const plan = cornerRadius > 0 ? createRoundedRectangle(width, depth, Math.min(cornerRadius, 0.499 * Math.min(width, depth)), 10) : createRectangle(width, depth);
    const level = this.getHeight(x, z);
    this.slabs.push({surface, bottom: level - 1, top: level + lift, polygons: [[movePolygon(rotatePlan(plan, yaw), x, z)]]});
  }

  /** Like `addPatch` on the ground at y = 0, but leaves out any water. */
  coverLand(surface: Surface, area: Footprint, lift: number): void {
    const outline = createBoxField(area);
    const polygons = new SampledField(this.grid, (x, z) => Math.max(outline(x, z), SHORE_MARGIN - this.water.sample(x, z))).tracePolygons();
    this.slabs.push({surface, bottom: 0, top: lift, polygons});
  }

  /** Adds a curb or a parapet on the ground at y = 0. */
  addLowWall(line: Polyline, width: number, height: number): void {
    const outline = [...offsetPolyline(line, width / 2), ...offsetPolyline(line, -width / 2).reverse()];
    this.slabs.push({surface: this.surfaces.trim, bottom: 0, top: height, polygons: [[outline]]});
  }
}
