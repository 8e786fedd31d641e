import {type LevelOfDetail, PART_CLASSES, type PartClass} from '@veduta/painter/models/kit/detail';
import {FULL_TURN_DEGREES, getCosine, getSine, toDegrees} from '@veduta/painter/models/kit/math';
import {MeshWriter} from '@veduta/painter/models/kit/meshWriter';
import {getEdgeNormal, orientPlan, type Polygon} from '@veduta/painter/models/kit/polygons';
import {Random} from '@veduta/painter/models/kit/random';
import {applyPose, type Pose} from '@veduta/painter/models/kit/transform';
import type {Point3} from '@veduta/painter/models/kit/vector';

/** Allows for a taper, and for a perspective camera that sees one model from slightly different sides. */
const TURNED_AWAY_COSINE = -0.2;

export interface RingLayout extends Pose {
  count: number;
  /** Each frame stands this far from the axis. */
  radius?: number;
  /** Spreads the frames over this many degrees, centred on the front and including both ends. */
  sweep?: number;
}

/** Gives the bays' `count`, or their approximate `spacing`, which coarse styles widen. */
export type BayDivision = {count: number} | {spacing: number};

export type RowLayout = Pose &
  BayDivision & {
    length: number;
    /** Puts the frames on the bays' boundaries, like posts, and not at their centres. */
    includesEnds?: boolean;
  };

export interface Bay {
  index: number;
  count: number;
  /** The frame's position along the row. */
  x: number;
  width: number;
}

export interface Facade {
  index: number;
  width: number;
}

/** The half of `Builder` that decides where parts go and whether they are built. */
export class FrameBuilder {
  /** Seeded per object. Dropped parts and hidden facades do not shift its sequence. */
  readonly random = new Random(0);
  protected writer: MeshWriter;

  constructor(detail: LevelOfDetail, viewDirection: Point3 | null) {
    this.writer = new MeshWriter(detail, viewDirection);
  }

  /** View units per unit of the current frame, for a model that chooses how many leaves or facets to build. */
  get viewScale(): number {
    return this.writer.viewScale;
  }

  get isMirrored(): boolean {
    return this.writer.transform.isMirrored;
  }

  protected get detail(): LevelOfDetail {
    return this.writer.detail;
  }

  /** Runs `build` in the frame that `pose` describes. */
  addAtPose(pose: Pose, build: () => void): void {
    const outerTransform = this.writer.transform;
    this.writer.transform = applyPose(outerTransform, pose);
    build();
    this.writer.transform = outerTransform;
  }

  /** Runs `build` as written, then mirrored from right to left. */
  mirrorX(build: () => void): void {
    build();
    this.addAtPose({scale: [-1, 1, 1]}, build);
  }

  /** Runs `build` as written, then mirrored from front to back. */
  mirrorZ(build: () => void): void {
    build();
    this.addAtPose({scale: [1, 1, -1]}, build);
  }

  /** Runs `build` at each point of a plan, such as the corners of a tower. */
  repeatAt(points: Polygon, build: (index: number) => void): void {
    points.forEach(([x, z], index) => this.addAtPose({x, z}, () => build(index)));
  }

  /** Runs `build` in frames around the y axis, each with +z pointing outwards. The first faces the front. */
  repeatAround(layout: RingLayout, build: (index: number) => void): void {
    const {count, radius = 0, sweep} = layout;
    this.addAtPose(layout, () => {
      for (let index = 0; index < count; index++) {
        const yaw = sweep === undefined || count === 1 ? (index * FULL_TURN_DEGREES) / count : sweep * (index / (count - 1) - 0.5);
        this.addAtPose({x: radius * getSine(yaw), z: radius * getCosine(yaw), yaw}, () => build(index));
      }
    });
  }

  /** Divides a centred `length` along x into equal bays, and runs `build` in each. */
  repeatAlong(layout: RowLayout, build: (bay: Bay) => void): void {
    const {length, includesEnds = false} = layout;
    const bayCount = 'count' in layout ? layout.count : this.countBays(length, layout.spacing);
    const width = length / bayCount;
    const count = includesEnds ? bayCount + 1 : bayCount;
    this.runIsolated(true, () =>
      this.addAtPose(layout, () => {
        for (let index = 0; index < count; index++) {
          const x = (index - (count - 1) / 2) * width;
          this.addAtPose({x}, () => build({index, count, x, width}));
        }
      }),
    );
  }

  /** Returns how many bays of about `spacing` fit in `length` at this level of detail: at least one. */
  countBays(length: number, spacing: number): number {
    return Math.max(1, Math.round(length / Math.max(spacing, this.detail.minSpacing / this.writer.transform.scale)));
  }

  /** Runs `build` on every edge of `plan`, with the origin at the edge's middle, x along it and z out of it. */
  forEachEdge(plan: Polygon, build: (edge: Facade) => void): void {
    const corners = orientPlan(plan);
    corners.forEach((start, index) => {
      const end = corners[(index + 1) % corners.length];
      const pose = {x: (start[0] + end[0]) / 2, z: (start[1] + end[1]) / 2, yaw: toDegrees(Math.atan2(...getEdgeNormal(start, end)))};
      this.addAtPose(pose, () => build({index, width: Math.hypot(end[0] - start[0], end[1] - start[1])}));
    });
  }

  /** Like `forEachEdge`, but skips the walls that face away from the camera. */
  forEachFacade(plan: Polygon, build: (facade: Facade) => void): void {
    this.forEachEdge(plan, facade => this.addIfFacingCamera([0, 0, 1], () => build(facade)));
  }

  /** Tells whether a surface that faces along `normal` is turned well away from the camera. */
  isTurnedAway(normal: Point3): boolean {
    return !this.writer.isFacingCamera(normal, TURNED_AWAY_COSINE);
  }

  /** Runs `build` only if the camera sees a surface that faces along `normal`. */
  addIfFacingCamera(normal: Point3, build: () => void): void {
    this.runIsolated(this.writer.isFacingCamera(normal), build);
  }

  /** Tags parts that identify the model without shaping its outline: windows, portals, bracing. */
  addFeature(build: () => void): void {
    this.runIsolated(this.includesPart('feature'), build);
  }

  /** Tags fine ornament that only the most detailed styles show: frames, railings, ribs, leaves. */
  addTrim(build: () => void): void {
    this.runWithoutBackFaces(this.includesPart('trim'), build);
  }

  /** Tags the relief of a landmark that is the subject of a view: plinths, friezes, keystones, crockets. */
  addMolding(build: () => void): void {
    this.runWithoutBackFaces(this.includesPart('molding'), build);
  }

  /** Tags what shows only from the pavement: door handles, goods in a window, spokes. */
  addFineDetail(build: () => void): void {
    this.runIsolated(this.includesPart('fine'), build);
  }

  /** Builds one of two versions of a part: `detailed` where `partClass` is shown, and `simple` elsewhere. */
  addByDetail(partClass: PartClass, {detailed, simple}: {detailed: () => void; simple: () => void}): void {
    this.runIsolated(true, this.includesPart(partClass) ? detailed : simple);
  }

  /** Tags the solid core of a lattice, which only coarse styles show. */
  addLatticeCore(build: () => void): void {
    this.runIsolated(this.detail.hasSolidLattices, build);
  }

  includesPart(partClass: PartClass): boolean {
    return PART_CLASSES.indexOf(partClass) <= PART_CLASSES.indexOf(this.detail.finestPart);
  }

  private runWithoutBackFaces(isIncluded: boolean, build: () => void): void {
    const droppedBackFaces = this.writer.dropsBackFaces;
    this.writer.dropsBackFaces = true;
    this.runIsolated(isIncluded, build);
    this.writer.dropsBackFaces = droppedBackFaces;
  }

  /** Takes one number from the random sequence, whether or not `build` runs and however many it draws. */
  private runIsolated(isIncluded: boolean, build: () => void): void {
    const seed = this.random.nextSeed();
    if (isIncluded) this.random.runWithSeed(seed, build);
  }
}
