import type {Color} from '@veduta/painter/models/kit/color';
import type {Polygon} from '@veduta/painter/models/kit/polygons';
import type {Transform} from '@veduta/painter/models/kit/transform';
import type {Point3} from '@veduta/painter/models/kit/vector';

export const OBJECT_KINDS = ['ground', 'landmark', 'backdrop', 'house', 'plant', 'prop', 'sky'] as const;
export type ObjectKind = (typeof OBJECT_KINDS)[number];

export const OBJECT_KIND_IDS = Object.fromEntries(OBJECT_KINDS.map((kind, index) => [kind, index])) as Record<ObjectKind, number>;

/** One model in a mesh. Its object id is its index in `Mesh.objects` plus 1. */
export interface MeshObject {
  kind: ObjectKind;
  firstIndex: number;
  indexCount: number;
}

/** A light that is on after dark. */
export interface PointLight {
  position: Point3;
  radius: number;
  color: Color;
  intensity: number;
}

/** Rows of equal cells from the top, each row from the hoist. */
export type FlagField = readonly (readonly Color[])[];

/** A shape on a flag. Its `outline` is in fractions of the flag's width from the hoist, and of its height from the top. */
export interface FlagCharge {
  color: Color;
  outline: Polygon;
}

/** A flag's design: stripes, and any charges over them. A later charge covers an earlier one. */
export type FlagPattern = FlagField | {field: FlagField; charges: readonly FlagCharge[]};

export interface FlagAnchor {
  /** The top of the hoist. */
  position: Point3;
  width: number;
  height: number;
  pattern: FlagPattern;
}

export interface SmokeSource {
  position: Point3;
  /** 1 for a house's chimney. */
  size: number;
}

export interface Beacon {
  position: Point3;
  color: Color;
  /** A searchlight or lighthouse casts a beam; a warning light does not. */
  hasBeam: boolean;
}

/** A rigid part that moves within its model: a wheel, a cabin, a leg. */
export interface MovingPart {
  /** Its vertices carry the object id of its model, and it lists no objects of its own. */
  mesh: Mesh;
  /** Maps `mesh` to its model's mesh, once for each copy, at a `phase` of the loop from 0 to 1. */
  getTransforms: (phase: number) => Transform[];
}

/** Indexed triangles with counter-clockwise front faces, and what the models anchored to them, all in scene coordinates. */
export interface Mesh {
  /** x, y, z. */
  positions: Float32Array;
  /** x, y, z and padding, normalised. */
  normals: Int8Array;
  /** sRGB red, green, blue and emission. */
  colors: Uint8Array;
  /** sRGB red, green, blue and padding. Black where nothing is floodlit. */
  floodlights: Uint8Array;
  /** Material id, object kind id, and the object id's low and high bytes. */
  tags: Uint8Array;
  indices: Uint32Array;
  objects: MeshObject[];
  lights: PointLight[];
  flags: FlagAnchor[];
  smokeSources: SmokeSource[];
  beacons: Beacon[];
  movingParts: MovingPart[];
}

export type MeshArrays = Pick<Mesh, 'positions' | 'normals' | 'colors' | 'floodlights' | 'tags' | 'indices'>;

/** Returns the lists of a mesh that has no objects and no anchors. */
export function createEmptyLists(): Omit<Mesh, keyof MeshArrays> {
  return {objects: [], lights: [], flags: [], smokeSources: [], beacons: [], movingParts: []};
}
