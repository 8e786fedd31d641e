import type {Color} from '@veduta/painter/models/kit/color';
import type {LevelOfDetail} from '@veduta/painter/models/kit/detail';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {
  type Beacon,
  type FlagAnchor,
  type FlagPattern,
  type Mesh,
  type MeshObject,
  OBJECT_KIND_IDS,
  type ObjectKind,
  type PointLight,
  type SmokeSource,
} from '@veduta/painter/models/kit/mesh';
import {createCircle} from '@veduta/painter/models/kit/polygons';
import {ShapeBuilder} from '@veduta/painter/models/kit/shapeBuilder';
import {type Pose, transformPoint} from '@veduta/painter/models/kit/transform';
import type {Point3} from '@veduta/painter/models/kit/vector';

const WARM_LIGHT: Color = 0xffc27a;

const CLOCK_DIAL: Surface = {color: 0xfff6dc, material: 'neon', emission: 0.5};
const CLOCK_IRON: Surface = {color: 0x2c3240, material: 'plaster', floodlight: 0};
const WARNING_LIGHT: Color = 0xff4030;

/** Anything that can be built. It stands on y = 0, centred, with its front towards +z, and never reads style, weather or camera. */
export interface Model {
  build: (builder: Builder) => void;
  /** The colour that it is lit in after dark. A darker colour is a dimmer light. */
  floodlight?: Color;
}

export interface ModelPlacement extends Pose {
  kind: ObjectKind;
  seed: number;
}

export interface BuilderOptions {
  detail: LevelOfDetail;
  /** A unit vector towards the camera. Without one, every side is built, as a model that turns needs. */
  viewDirection?: Point3 | null;
  /** The scene's local time in hours, such as 14.5. */
  clockHour?: number;
}

type Position = Pick<Pose, 'x' | 'y' | 'z'>;

/** Collects models into one mesh. To frames and shapes it adds anchors, by which a model declares what depends on the scene. */
export class Builder extends ShapeBuilder {
  private readonly clockHour: number;
  private readonly objects: MeshObject[] = [];
  private readonly lights: PointLight[] = [];
  private readonly flags: FlagAnchor[] = [];
  private readonly smokeSources: SmokeSource[] = [];
  private readonly beacons: Beacon[] = [];

  constructor({detail, viewDirection = null, clockHour = 0}: BuilderOptions) {
    super(detail, viewDirection);
    this.clockHour = clockHour;
  }

  /** Builds `model` as an object with its own id and random sequence. */
  addModel(model: Model, placement: ModelPlacement): void {
    const outerObject = this.writer.object;
    const object: MeshObject = {kind: placement.kind, firstIndex: this.writer.indexCount, indexCount: 0};
    this.objects.push(object);
    this.writer.object = {id: this.objects.length, kindId: OBJECT_KIND_IDS[placement.kind], floodlight: model.floodlight ?? 0};
    this.random.runWithSeed(placement.seed, () => this.addAtPose(placement, () => model.build(this)));
    this.writer.object = outerObject;
    object.indexCount = this.writer.indexCount - object.firstIndex;
  }

  /** A point light that is on after dark. A street lamp has a radius of 7.5 and an intensity of 2.4. */
  addLight(options: Position & {radius: number; color?: Color; intensity?: number}): void {
    const {radius, color = WARM_LIGHT, intensity = 2} = options;
    this.lights.push({position: this.toScenePoint(options), radius: radius * this.writer.transform.scale, color, intensity});
  }

  /** Anchors the top of a flag's hoist. The scene adds the cloth, which follows the wind. */
  addFlag(options: Position & {width: number; height: number; pattern: FlagPattern}): void {
    const {scale} = this.writer.transform;
    this.flags.push({position: this.toScenePoint(options), width: options.width * scale, height: options.height * scale, pattern: options.pattern});
  }

  /** Anchors the mouth of a chimney. The scene decides whether it smokes. */
  addSmoke(options: Position & {size?: number}): void {
    this.smokeSources.push({position: this.toScenePoint(options), size: (options.size ?? 1) * this.writer.transform.scale});
  }

  /** A lamp on a summit: by default a red warning light. */
  addBeacon(options: Position & {color?: Color; radius?: number; hasBeam?: boolean}): void {
    const {color = WARNING_LIGHT, radius = 0.28, hasBeam = false} = options;
    this.addSphere({color, material: 'lamp', emission: 1}, {...options, radius});
    this.beacons.push({position: this.toScenePoint(options), color, hasBeam});
  }

  /** A clock on a wall, centred on its pose, whose hands show the scene's time. */
  addClock(options: Pose & {radius: number; dial?: Surface; rim?: Surface; hands?: Surface}): void {
    const {radius, dial = CLOCK_DIAL, rim = CLOCK_IRON, hands = CLOCK_IRON} = options;
    const addHand = (turns: number, start: number, end: number, thickness: number): void =>
      this.addBeam(hands, {from: [0, radius * start, 0], to: [0, radius * end, 0], thickness: radius * thickness, depth: 0.06, z: 0.2, roll: -360 * turns});
    this.addFeature(() =>
      this.addAtPose(options, () => {
        this.addExtrusion(rim, {outline: createCircle(radius * 1.15), depth: 0.24});
        this.addShape(dial, {outline: createCircle(radius), z: 0.12});
        addHand(this.clockHour / 12, -0.1, 0.55, 0.15);
        addHand(this.clockHour % 1, -0.15, 0.85, 0.1);
        this.addTrim(() => {
          for (let hour = 0; hour < 12; hour++) addHand(hour / 12, 0.76, 0.92, 0.05);
        });
      }),
    );
  }

  toMesh(): Mesh {
    return {...this.writer.toArrays(), objects: this.objects, lights: this.lights, flags: this.flags, smokeSources: this.smokeSources, beacons: this.beacons};
  }

  private toScenePoint({x = 0, y = 0, z = 0}: Position): Point3 {
    return transformPoint(this.writer.transform, x, y, z);
  }
}
