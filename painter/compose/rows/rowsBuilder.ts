import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {chooseLandPapers, type LandPapers} from '@veduta/painter/compose/rows/paperColors';
import {allowsModel} from '@veduta/painter/compose/town/destinations';
import type {Town} from '@veduta/painter/compose/town/town';
import {getCosine, interpolate, type Point3, type Random, type Range, sampleRange} from '@veduta/painter/models/kit';
import type {TreeSpecies} from '@veduta/painter/models/nature/trees';
import {PIECE_GAP, ROW_DEPTHS, ROW_GAP, SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import type {Mirror} from '@veduta/painter/models/paper/rowsSchema';
import type {Sheet} from '@veduta/painter/models/paper/sheets';
import type {Strip} from '@veduta/painter/models/paper/strips';
import type {Layout, LayoutObject, Mover, PathMotion, RockMotion} from '@veduta/painter/models/scene/layout';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

/** The height of a sheet's upper edge at each x. */
export type Crest = (x: number) => number;

export interface RowPose {
  x: number;
  y: number;
  z: number;
  yaw?: number;
  scale?: number;
  /** Presses the model flat, which leaves its outline and no relief. */
  isFlat?: boolean;
}

export interface SheetOptions extends Pick<Sheet, 'color' | 'material'>, Partial<Pick<Sheet, 'pattern' | 'accent'>> {
  getHeight: Crest;
  bottom: number;
}

export interface MoverRow extends Pick<PathMotion, 'copyCount' | 'offset' | 'gait'> {
  getHeight: Crest;
  z: number;
  scale: number;
  /** 1 heads to the right and -1 to the left. */
  direction: number;
}

const CREST_SAMPLE_COUNT = 77;
const FLAT_DEPTH_SCALE = 0.1;
/** The sway of a smaller tree would not show. */
const MIN_SWAYING_RADIUS = 3.6;
/** A mover row starts and ends this far from the centre, out of the picture. */
const MOVER_ROW_HALF_LENGTH = 82;

/** Returns the heights of `getHeight` at even steps across an interval. */
export function sampleCrest(getHeight: Crest, [left, right]: Range = [-SHEET_HALF_WIDTH, SHEET_HALF_WIDTH], count = 9): number[] {
  return sampleRange(count, fraction => getHeight(interpolate(left, right, fraction)));
}

/** Collects the rows of a picture from the back to the front. The camera is frontal, so x and y are view coordinates. */
export class RowsBuilder {
  readonly objects: LayoutObject[] = [];
  readonly movers: Mover[] = [];
  readonly mirrors: Mirror[] = [];
  readonly getLandPaper: LandPapers;
  frontDepth: number = ROW_DEPTHS.back;
  promenadeDepth: number = ROW_DEPTHS.town;
  maxMirrorDepth: number | undefined;
  frameDepth: number | undefined;

  constructor(
    readonly town: Town,
    readonly phrase: WeatherPhrase,
    readonly wind: Layout['wind'],
    readonly random: Random,
  ) {
    this.getLandPaper = chooseLandPapers(town, random);
  }

  /** Reserves a slab of depth in front of all earlier ones, and returns the z of its middle. */
  claimDepth(thickness = 0): number {
    this.frontDepth += thickness + ROW_GAP;
    return this.frontDepth - thickness / 2;
  }

  endDistance(): void {
    this.frontDepth = Math.max(this.frontDepth, ROW_DEPTHS.town);
  }

  /** Marks the houses so far as the ones that fade with distance. */
  endTown(): void {
    this.promenadeDepth = this.frontDepth;
  }

  /** Marks all later rows as the frame, which is cut from the darkest papers. */
  startFrame(): void {
    this.frameDepth = this.frontDepth;
  }

  /** Makes water and wet streets mirror the rows since the previous mirror about the view y `level`. */
  addMirror(level: number): void {
    this.mirrors.push({level, depth: this.frontDepth + ROW_GAP / 2});
  }

  /** Keeps reflections off all later rows. */
  endMirrors(): void {
    this.maxMirrorDepth = this.frontDepth;
  }

  addObject(model: ModelReference, {x, y, z, yaw = 0, scale = 1, isFlat}: RowPose): void {
    if (allowsModel(this.town, model)) this.objects.push({model, seed: this.random.nextSeed(), x, y, z, yaw, scale: isFlat ? [scale, scale, FLAT_DEPTH_SCALE] : scale});
  }

  /** Adds a sheet in a row of its own, and returns its z. */
  addSheet({getHeight, bottom, color, material, pattern = 'plain', accent = color}: SheetOptions): number {
    const crest = sampleCrest(x => Math.max(bottom + 1, getHeight(x)), undefined, CREST_SAMPLE_COUNT);
    const z = this.claimDepth();
    this.addObject({type: 'sheet', crest, bottom, color, material, pattern, accent}, {x: 0, y: 0, z});
    return z;
  }

  /** Glues a strip onto the sheet at `sheetZ`. */
  addStrip(strip: Strip, sheetZ: number): void {
    this.addObject({type: 'strip', ...strip}, {x: 0, y: 0, z: sheetZ + 1.5 * PIECE_GAP});
  }

  addTree(species: TreeSpecies, radius: number, pose: RowPose): void {
    const tree = {species, foliage: this.town.vegetation.foliage, radius};
    if (radius < MIN_SWAYING_RADIUS) this.addObject({type: 'paperTree', ...tree}, pose);
    else this.addSwayingPlant({type: 'paperTree', ...tree}, pose, Math.max(1, radius / (1.5 * MIN_SWAYING_RADIUS)));
  }

  addMover(model: ModelReference, motion: Mover['motion'], scale: number): void {
    this.movers.push({model, seed: this.random.nextSeed(), scale, motion});
  }

  addRockingMover(model: ModelReference, {x, y, z, yaw = 0, scale = 1}: RowPose, motion: Partial<RockMotion>): void {
    this.addMover(model, {type: 'rock', position: [x, y, z], yaw, lean: 0, swing: 0, drift: [0, 0], cycleCount: 1, offset: this.random.nextFloat(), ...motion}, scale);
  }

  /** Adds a plant that leans and sways with the wind. `stiffness` divides both. */
  addSwayingPlant(model: ModelReference, pose: RowPose, stiffness = 1): void {
    const {yaw, strength} = this.wind;
    const lean = (-15 * strength ** 2 * getCosine(yaw)) / stiffness;
    this.addRockingMover(model, pose, {lean, swing: interpolate(1.8, 5, strength) / stiffness, cycleCount: Math.round(1 + 3 * strength)});
  }

  /** Adds copies of a model that cross the whole picture. */
  addMoverRow(model: ModelReference, {getHeight, z, scale, direction, ...motion}: MoverRow): void {
    const points = sampleRange(11, (fraction): Point3 => {
      const x = direction * MOVER_ROW_HALF_LENGTH * (2 * fraction - 1);
      return [x, getHeight(x), z];
    });
    this.addMover(model, {type: 'path', points, isClosed: false, ...motion}, scale);
  }
}
