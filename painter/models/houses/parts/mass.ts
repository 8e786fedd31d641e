import type {HousePlot} from '@veduta/painter/models/houses/houseKit';
import type {Finishes} from '@veduta/painter/models/houses/parts/finishes';
import {type Builder, createRectangle, type Polygon, type Pose} from '@veduta/painter/models/kit';

export const STOREY_HEIGHT = 2.1;
/** The wall between the top storey and the roof, which keeps the eaves clear of the windows. */
const FRIEZE_HEIGHT = 0.45;

export interface Dimensions {
  width: number;
  depth: number;
  /** Of the walls. */
  height: number;
}

/** A centred, rectangular volume with its finishes. Walls and roofs take their size and surfaces from it. */
export interface Mass extends Finishes, Dimensions {
  plan: Polygon;
}

export type House = Mass & HousePlot;

/** Returns `source` with new dimensions. */
export function createMass<Source extends Finishes>(source: Source, {width, depth, height}: Dimensions): Source & Mass {
  return {...source, width, depth, height, plan: createRectangle(width, depth)};
}

export function createHouse(source: Finishes & HousePlot): House {
  return createMass(source, {...source, height: source.storeys * STOREY_HEIGHT + FRIEZE_HEIGHT});
}

/** Runs `build` at a pose, on a copy of `house` that has the other `options` changed. */
export function addWing(builder: Builder, house: House, options: Omit<Pose, 'pitch' | 'roll' | 'scale'> & Partial<Finishes & HousePlot>, build: (wing: House) => void): void {
  const {x, y, z, yaw, ...changes} = options;
  builder.addAtPose({x, y, z, yaw}, () => build(createHouse({...house, ...changes})));
}

/** Runs `build` on the part of `house` that lies `distance` behind the street, leaving room for a porch or a bay. */
export function addRecessedBody(builder: Builder, house: House, distance: number, build: (body: House) => void): void {
  addWing(builder, house, {depth: house.depth - distance, z: -distance / 2}, build);
}
