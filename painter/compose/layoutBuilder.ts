import {createDisc, type Field, type Footprint, intersectRounded} from '@veduta/painter/compose/geometry/fields';
import {cacheField, DistanceGrid} from '@veduta/painter/compose/geometry/grid';
import type {Projection} from '@veduta/painter/compose/geometry/projection';
import {getPropScale} from '@veduta/painter/compose/houses/townScale';
import type {Site} from '@veduta/painter/compose/sites/chooseSite';
import {getHeightLimit} from '@veduta/painter/compose/sites/sightLines';
import {HALF_ROAD_WIDTH} from '@veduta/painter/compose/streets/clipStreet';
import type {StreetNetwork} from '@veduta/painter/compose/streets/streetNetwork';
import type {Topography} from '@veduta/painter/compose/terrain/topography';
import {allowsModel} from '@veduta/painter/compose/town/destinations';
import type {Town} from '@veduta/painter/compose/town/town';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import type {StructureId} from '@veduta/painter/models/ground/structures/registry';
import type {Color, Point2, Random} from '@veduta/painter/models/kit';
import type {LayoutObject, Mover} from '@veduta/painter/models/scene/layout';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

export type ObjectPose = Pick<LayoutObject, 'x' | 'z'> & Partial<Omit<LayoutObject, 'model'>>;

/** The room that a small object takes up. */
export interface BoundingCylinder {
  radius: number;
  height: number;
}

/** Small seeds keep the JSON short. */
const MAX_OBJECT_SEED = 9999;
/** Anything up to this height may stand behind any landmark, and more in a city of towers. */
const BACKGROUND_HEIGHT = 12;
const PARAPET_WIDTH = 0.8;
/** The pavement between a lawn and a street, wall or edge. */
const LAWN_SETBACK = 1.1;

/** A diorama while it is being populated: what stands where, and which ground is still free. */
export class LayoutBuilder {
  readonly objects: LayoutObject[] = [];
  readonly movers: Mover[] = [];
  /** Buildings, trees and anything else that is solid. */
  readonly obstacles = new DistanceGrid();
  /** Ground that has been given a use, such as a garden or a field. */
  readonly plots = new DistanceGrid();
  readonly lawns = new DistanceGrid();
  /** Paved ground in a town that is otherwise green. */
  readonly pavements = new DistanceGrid();
  /** Squares and garden paths, which cut through lawns. */
  readonly plazas = new DistanceGrid();
  /** Ground on which a tree would hide one of the town's typical vehicles. */
  readonly sightLines = new DistanceGrid();
  /** The distance from the nearest edge, water, road, wall or slope. */
  readonly getClearance: Field;
  /** The ground between buildings is grass or sand, and not paving. */
  readonly isRural: boolean;
  /** Of people, trees and street furniture, which shrink with the houses. */
  readonly propScale: number;

  constructor(
    readonly town: Town,
    readonly site: Site,
    readonly topography: Topography,
    readonly streets: StreetNetwork,
    readonly projection: Projection,
    readonly random: Random,
  ) {
    const {water, slopes, terraces} = topography;
    this.isRural = town.setting !== 'urban' || site.plan.wall.length > 0;
    this.propScale = getPropScale(town);
    this.getClearance = cacheField((x, z) => {
      let clearance = Math.min(getEdgeDistance(x, z) - 0.2, water(x, z) - PARAPET_WIDTH, streets.getDistance(x, z) - HALF_ROAD_WIDTH, slopes(x, z));
      for (const terrace of terraces) clearance = Math.min(clearance, Math.abs(terrace(x, z) + PARAPET_WIDTH / 2) - PARAPET_WIDTH);
      return clearance;
    });
  }

  /** Negative on a lawn, as it is once streets and paths have cut it. */
  readonly getLawnDistance: Field = (x, z) => {
    const distance = this.lawns.sample(x, z);
    return distance > 2 ? distance : Math.max(intersectRounded(distance, LAWN_SETBACK - this.getClearance(x, z), 1.2), -this.plazas.sample(x, z));
  };

  getFreeRadius(x: number, z: number): number {
    return Math.min(this.getClearance(x, z), this.obstacles.sample(x, z));
  }

  getHeightLimit(points: readonly Point2[]): number {
    const {character, houseKits} = this.town;
    const minBackgroundHeight = BACKGROUND_HEIGHT * (houseKits.includes('highRise') ? 1.5 : 1) * (character === 'towers' ? 1.5 : 1);
    return getHeightLimit(this.site.placements, this.projection, points, this.topography.getLevel(...points[0]), minBackgroundHeight);
  }

  nextObjectSeed(): number {
    return this.random.nextInteger(0, MAX_OBJECT_SEED);
  }

  /** Adds an object without checking or claiming its ground. */
  addObject(model: ModelReference, {x, z, y = this.topography.getLevel(x, z), yaw = 0, scale = 1, seed = this.nextObjectSeed()}: ObjectPose): void {
    if (allowsModel(this.town, model)) this.objects.push({model, seed, x, y, z, yaw, scale});
  }

  addStructure(id: StructureId, footprint: Footprint, {height = 0, color = this.town.palette.trim, y}: {height?: number; color?: Color; y?: number} = {}): void {
    this.addObject({type: 'structure', id, width: footprint.width, height, depth: footprint.depth, color}, {...footprint, y});
  }

  /** Adds a small object if its ground is free and it hides no landmark. Returns whether it did. */
  tryAddObject(model: ModelReference, pose: ObjectPose, {radius, height}: BoundingCylinder): boolean {
    const {x, z} = pose;
    if (this.getFreeRadius(x, z) < radius || this.getHeightLimit([[x, z]]) < height) return false;
    this.addObject(model, pose);
    this.obstacles.addShape(createDisc(x, z, radius));
    return true;
  }

  addMover(model: ModelReference, motion: Mover['motion'], scale = 1): void {
    this.movers.push({model, seed: this.nextObjectSeed(), scale, motion});
  }
}
