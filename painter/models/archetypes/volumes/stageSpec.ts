import type {ColorReference, Palette} from '@veduta/painter/models/archetypes/palette';
import type {FlagReference} from '@veduta/painter/models/archetypes/roofs/flags';
import type {CornerType, FinialType, ParapetType} from '@veduta/painter/models/archetypes/roofs/ornaments';
import type {Roof} from '@veduta/painter/models/archetypes/roofs/roofs';
import type {PartStage} from '@veduta/painter/models/archetypes/volumes/partStages';
import type {PlanSpec, Size} from '@veduta/painter/models/archetypes/volumes/sections';
import type {StatueStage} from '@veduta/painter/models/archetypes/volumes/statues';
import type {FacadeType} from '@veduta/painter/models/archetypes/walls/facadeStyles';
import type {StripePatternType} from '@veduta/painter/models/archetypes/walls/stripes';
import type {StructureType} from '@veduta/painter/models/archetypes/walls/structures';
import type {WallPatternType} from '@veduta/painter/models/archetypes/walls/wallPatterns';
import type {Builder, Point2, Point3, Polygon, Pose} from '@veduta/painter/models/kit';

/** Walls on a plan. A stage inherits its size and plan from the top of the one below, and a roof ends where the next stage begins. */
export interface WallStage extends PlanSpec {
  height: number;
  size?: Size;
  /** The size of its top, as a fraction of its base. */
  taper?: Size;
  /** Swells its middle by this fraction of its base. A negative value narrows it. */
  bulge?: number;
  /** Degrees of yaw from its base to its top. */
  twist?: number;
  /** The `[x, z]` of its top, relative to its base. */
  shift?: Point2;
  /** How much higher the right edge of its top is than the left. */
  slope?: number;
  /** Stacks this many copies, each `shrink` times the size of the one below. */
  tiers?: number;
  shrink?: number;
  color?: ColorReference;
  facade?: FacadeType | StructureType;
  /** Across the front, or all around a regular polygon. */
  bays?: number;
  rows?: number;
  /** The fractions of a bay's width and of the height that an open arch takes. */
  opening?: Point2;
  pattern?: WallPatternType | StripePatternType;
  /** The number of stripes in a stripe pattern. */
  stripeCount?: number;
  /** The default depends on the facade and the material. */
  hasCornice?: boolean;
  parapet?: ParapetType;
  corners?: CornerType;
  roof?: Roof;
  finial?: FinialType;
  flag?: FlagReference;
}

/** An elevation that is extruded along z. */
export interface OutlineStage {
  /** `[x, y]` points. An outline without a negative x is the right half of a symmetric one. */
  outline: Polygon;
  depth: number;
  holes?: readonly Polygon[];
  isSmooth?: boolean;
  color?: ColorReference;
  /** `steps` cuts its slopes into a stairway, and `woods` makes it a hillside with wooded flanks. */
  facade?: 'windows' | 'curtainWall' | 'steps' | 'woods';
  /** Divides each half into this many vertical strips, as on a stepped gable. */
  steps?: number;
}

/** A solid of revolution. */
export interface ProfileStage {
  /** `[radius, y]` points from the bottom up. */
  profile: readonly Point2[];
  isSmooth?: boolean;
  sides?: number;
  color?: ColorReference;
  pattern?: StripePatternType;
  stripeCount?: number;
  finial?: FinialType;
}

/** A member along a line in space: a leg, an arch, a cable or a sculpture. */
export interface PathStage {
  path: readonly Point3[];
  /** A list is spread evenly along the path. */
  thickness: number | readonly number[];
  /** A round, curved member. Otherwise it is square and straight between its points. */
  isSmooth?: boolean;
  /** Makes it a natural arch of rock, which must lie in the plane z = 0. */
  facade?: 'cliff';
  color?: ColorReference;
}

/** Code, for whatever the other stages cannot describe. */
export interface CustomStage {
  build: (builder: Builder, palette: Palette) => void;
  /** Where the next stage begins. */
  height?: number;
}

/** Its offset and yaw are relative to the stage below, and carry over to the stages above. */
export type Stage = (WallStage | OutlineStage | ProfileStage | PathStage | StatueStage | PartStage | CustomStage) & Pick<Pose, 'x' | 'y' | 'z' | 'yaw'>;

export type Side = 'front' | 'right' | 'back' | 'left';

export interface Placement<Name extends string> extends Pick<Pose, 'pitch' | 'roll' | 'scale'> {
  /** Measures from the top of the highest walls of this volume. */
  on?: Name;
  /** Measures from where it would touch this volume's `side`, by default the front. */
  against?: Name;
  side?: Side;
  /** Mirrors the volume, or repeats it this many times around the origin. */
  repeat?: 'x' | 'z' | 'xz' | number;
  /** Makes `count` copies, each `step` from the one before. */
  row?: {count: number; step: Point3};
}

/** Stages from the bottom up. The first also places the volume. */
export type Volume<Name extends string = string> = readonly [Stage & Placement<Name>, ...Stage[]];

export type Volumes<Name extends string = string> = Record<Name, Volume<NoInfer<Name>>>;
