import {FrameBuilder} from '@veduta/painter/models/kit/frameBuilder';
import {writeFace, writeTwoSidedFace} from '@veduta/painter/models/kit/geometry/face';
import {countRoundSides, writeLathe} from '@veduta/painter/models/kit/geometry/lathe';
import {type LeafMass, writeLeaves} from '@veduta/painter/models/kit/geometry/leaves';
import {writeBox, writeLoft, writePanel, writePrism} from '@veduta/painter/models/kit/geometry/loft';
import {type SkinShape, type SurfacePattern, writeSkin} from '@veduta/painter/models/kit/geometry/skin';
import {type SphereShape, writeSphere} from '@veduta/painter/models/kit/geometry/sphere';
import {writeBeam, writeTube} from '@veduta/painter/models/kit/geometry/sweep';
import {type TriangleList, writeTriangles} from '@veduta/painter/models/kit/geometry/triangles';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {interpolateTable, sampleRange} from '@veduta/painter/models/kit/math';
import {createCircle, liftOutline, liftPlan, listPoints, orientPlan, type Polygon} from '@veduta/painter/models/kit/polygons';
import {Random} from '@veduta/painter/models/kit/random';
import type {Pose} from '@veduta/painter/models/kit/transform';
import type {Point2, Point3} from '@veduta/painter/models/kit/vector';

/** The gap between flat shapes that are stacked on a wall. */
const LAYER_DEPTH = 0.025;

interface Layered {
  /** Stacks flat shapes on the plane z = 0: a higher layer covers a lower one. The default is 1. */
  layer?: number;
}

interface Revolved {
  /** Gives the solid this many flat sides, the first facing the front, with its corners at the radius. Without it the solid is round. */
  sides?: number;
}

interface BeamSection {
  thickness: number;
  /** The section's size along z, or along x for a member that runs along z. The default is `thickness`. */
  depth?: number;
}

/** The primitive shapes of `Builder`. Each takes a surface, then its dimensions together with its pose. */
export class ShapeBuilder extends FrameBuilder {
  /** A box that stands on its pose, centred in x and z. */
  addBox(surface: Surface, options: Pose & {width: number; height: number; depth: number}): void {
    this.writeShape(surface, options, () => writeBox(this.writer, options.width, options.height, options.depth));
  }

  /** A plan raised straight up. */
  addPrism(surface: Surface, options: Pose & {plan: Polygon; height: number; holes?: readonly Polygon[]}): void {
    this.writeShape(surface, options, () => writePrism(this.writer, options.plan, 0, options.height, options.holes));
  }

  /** A plan swept upwards through `[y, inset]` rings: battered walls, cornices, mansards, hulls. A negative inset projects. */
  addLoft(surface: Surface, options: Pose & {plan: Polygon; rings: readonly Point2[]}): void {
    this.writeShape(surface, options, () => writeLoft(this.writer, options.plan, options.rings));
  }

  /** An upright outline given a depth, centred on z: gables, arches, pierced walls. */
  addExtrusion(surface: Surface, options: Pose & {outline: Polygon; depth: number; holes?: readonly Polygon[]}): void {
    const {outline, depth, holes} = options;
    this.writeShape(surface, options, () => this.addAtPose({pitch: -90}, () => writePrism(this.writer, outline, -depth / 2, depth / 2, holes)));
  }

  /** A flat rectangle on a wall. It stands on its pose, centred in x, and faces +z. */
  addPanel(surface: Surface, options: Pose & Layered & {width: number; height: number}): void {
    const {width, height, layer = 1} = options;
    this.writeShape(surface, options, () => writePanel(this.writer, width, height, layer * LAYER_DEPTH));
  }

  /** A flat outline on a wall, facing +z. */
  addShape(surface: Surface, options: Pose & Layered & {outline: Polygon}): void {
    const {outline, layer = 1} = options;
    this.writeShape(surface, options, () => writeFace(this.writer, liftOutline(orientPlan(outline), layer * LAYER_DEPTH).reverse()));
  }

  /** A flat polygon anywhere in space that shows on both sides: sails, canopies, facets. */
  addFace(surface: Surface, points: readonly Point3[]): void {
    this.writer.setSurface(surface);
    writeTwoSidedFace(this.writer, points);
  }

  /** A `[radius, y]` profile revolved into a solid. A pattern colours it by profile segment (row) and side (column). */
  addLathe(surface: Surface | SurfacePattern, options: Pose & Revolved & {profile: readonly Point2[]}): void {
    const {profile} = options;
    if (options.sides === undefined && typeof surface !== 'function') {
      this.writeShape(surface, options, () => writeLathe(this.writer, profile));
      return;
    }
    const sides = options.sides ?? countRoundSides(this.writer, Math.max(...profile.map(([radius]) => radius)));
    this.addSkin(surface, {...options, sections: profile.map(([radius, y]) => liftPlan(createCircle(radius, sides), y))});
  }

  /** A cylinder that stands on its pose. A `topRadius` tapers it, and 0 makes a cone. */
  addCylinder(surface: Surface, options: Pose & Revolved & {radius: number; topRadius?: number; height: number}): void {
    const radius = this.thickenMember(options.radius * 2) / 2;
    const topRadius = options.topRadius === 0 ? 0 : this.thickenMember((options.topRadius ?? radius) * 2) / 2;
    this.addAtPose(options, () => this.addLathe(surface, {profile: listPoints([radius, 0], [topRadius, options.height]), sides: options.sides}));
  }

  /** A sphere centred on its pose. A `scale` per axis makes an ellipsoid. */
  addSphere(surface: Surface, options: Pose & SphereShape): void {
    this.writeShape(surface, options, () => writeSphere(this.writer, options));
  }

  /** Loose leaves on a sphere that is centered on its pose. They need a darker core behind them. */
  addLeaves(surface: Surface, options: Pose & LeafMass): void {
    const random = new Random(this.random.nextSeed());
    this.writeShape(surface, options, () => writeLeaves(this.writer, surface.color, options, random));
  }

  /** A straight member of rectangular section. */
  addBeam(surface: Surface, options: Pose & BeamSection & {from: Point3; to: Point3}): void {
    const {from, to, thickness, depth = thickness} = options;
    this.writeShape(surface, options, () => writeBeam(this.writer, from, to, this.thickenMember(thickness), this.thickenMember(depth)));
  }

  /** Beams along a path: ribs, rails, cables, mouldings. */
  addWire(surface: Surface, options: Pose & BeamSection & {path: readonly Point3[]; isClosed?: boolean}): void {
    const {path, thickness, depth = thickness, isClosed = false} = options;
    this.writeShape(surface, options, () => {
      for (let index = isClosed ? 0 : 1; index < path.length; index++) {
        writeBeam(this.writer, path[(index + path.length - 1) % path.length], path[index], this.thickenMember(thickness), this.thickenMember(depth));
      }
    });
  }

  /** A smooth, round member along a path: limbs, branches, pipes. Its `radii` are spread evenly over the path's points. */
  addTube(surface: Surface, options: Pose & {path: readonly Point3[]} & ({radius: number} | {radii: readonly number[]})): void {
    const stops = 'radii' in options ? options.radii : [options.radius];
    const radiusTable = sampleRange(stops.length, (fraction, index): Point2 => [fraction, stops[index]]);
    this.writeShape(surface, options, () => {
      const radii = sampleRange(options.path.length, fraction => this.thickenMember(interpolateTable(radiusTable, fraction) * 2) / 2);
      writeTube(this.writer, options.path, radii);
    });
  }

  /** A surface through cross-sections: twisted and tapered towers, shells, hulls, any free form. */
  addSkin(surface: Surface | SurfacePattern, options: Pose & SkinShape): void {
    if (typeof surface === 'function') this.addAtPose(options, () => writeSkin(this.writer, options, surface));
    else this.writeShape(surface, options, () => writeSkin(this.writer, options));
  }

  /** Ready-made triangles, for terrain. */
  addTriangles(surface: Surface, options: Pose & TriangleList): void {
    this.writeShape(surface, options, () => writeTriangles(this.writer, options));
  }

  private writeShape(surface: Surface, pose: Pose, write: () => void): void {
    this.writer.setSurface(surface);
    this.addAtPose(pose, write);
  }

  private thickenMember(thickness: number): number {
    return Math.max(thickness, this.detail.minThickness / this.writer.transform.scale);
  }
}
