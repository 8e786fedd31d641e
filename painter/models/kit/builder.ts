import type {Color} from '@veduta/painter/models/kit/color';
import type {LevelOfDetail} from '@veduta/painter/models/kit/detail';
import {DEFAULT_ENVIRONMENT, type Environment} from '@veduta/painter/models/kit/environment';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {
  type Beacon,
  createEmptyLists,
  type FlagAnchor,
  type FlagPattern,
  type Mesh,
  type MeshObject,
  type MovingPart,
  OBJECT_KIND_IDS,
  type ObjectKind,
  type PointLight,
  type SmokeSource,
} from '@veduta/painter/models/kit/mesh';
import {MeshWriter} from '@veduta/painter/models/kit/meshWriter';
import {createCircle} from '@veduta/painter/models/kit/polygons';
import {ShapeBuilder} from '@veduta/painter/models/kit/shapeBuilder';
import {writeSnowCover} from '@veduta/painter/models/kit/snowCover';
import {applyPose, type Pose, transformPoint} from '@veduta/painter/models/kit/transform';
import type {Point3} from '@veduta/painter/models/kit/vector';

const WARM_LIGHT: Color = 0xffc27a;

const BUILDING_KINDS: readonly ObjectKind[] = ['landmark', 'backdrop', 'house'];
/** In view units. Thinner snow is left to the shaders, which only recolor. */
const MIN_SNOW_VIEW_DEPTH = 0.25;

const CLOCK_DIAL: Surface = {color: 0xfff6dc, material: 'neon', emission: 0.5};
const CLOCK_IRON: Surface = {color: 0x2c3240, material: 'plaster', floodlight: 0};
const WARNING_LIGHT: Color = 0xff4030;

/** Anything that can be built. It stands on y = 0, centred, with its front towards +z, and never reads the style or the camera. */
export interface Model {
  build: (builder: Builder) => void;
  /** The colour that it is lit in after dark. A darker colour is a dimmer light. */
  floodlight?: Color;
}

export interface ModelPlacement extends Pose {
  kind: ObjectKind;
  seed: number;
  /** Replaces the builder's level of detail for this model. */
  detail?: LevelOfDetail;
  /** Replaces the builder's view direction for this model. */
  viewDirection?: Point3 | null;
}

export interface BuilderOptions {
  detail: LevelOfDetail;
  /** A unit vector towards the camera. Without one, every side is built, as a model that turns needs. */
  viewDirection?: Point3 | null;
  /** The scene's local time in hours, such as 14.5. */
  clockHour?: number;
  environment?: Environment;
  /** Keeps moving parts in `Mesh.movingParts`. Otherwise they are built into the mesh at phase 0. */
  separatesMovingParts?: boolean;
  /** The models travel along a path, so people walk and cyclists pedal. */
  isTraveling?: boolean;
}

type Position = Pick<Pose, 'x' | 'y' | 'z'>;

/** Collects models into one mesh. To frames and shapes it adds anchors, by which a model declares what depends on the scene. */
export class Builder extends ShapeBuilder {
  readonly environment: Environment;
  readonly isTraveling: boolean;
  private readonly separatesMovingParts: boolean;
  private readonly clockHour: number;
  private readonly objects: MeshObject[] = [];
  private readonly lights: PointLight[] = [];
  private readonly flags: FlagAnchor[] = [];
  private readonly smokeSources: SmokeSource[] = [];
  private readonly beacons: Beacon[] = [];
  private readonly movingParts: MovingPart[] = [];

  constructor({detail, viewDirection = null, clockHour = 0, environment = DEFAULT_ENVIRONMENT, separatesMovingParts = false, isTraveling = false}: BuilderOptions) {
    super(detail, viewDirection);
    this.clockHour = clockHour;
    this.environment = environment;
    this.separatesMovingParts = separatesMovingParts;
    this.isTraveling = isTraveling;
  }

  /** Builds `model` as an object with its own id and random sequence. */
  addModel(model: Model, placement: ModelPlacement): void {
    const outerState = {object: this.writer.object, detail: this.writer.detail, viewDirection: this.writer.viewDirection};
    const {detail = outerState.detail, viewDirection = outerState.viewDirection} = placement;
    const object: MeshObject = {kind: placement.kind, firstIndex: this.writer.indexCount, indexCount: 0};
    const environment = BUILDING_KINDS.includes(placement.kind) ? this.environment : undefined;
    this.objects.push(object);
    this.writer.object = {id: this.objects.length, kindId: OBJECT_KIND_IDS[placement.kind], floodlight: model.floodlight ?? 0, environment};
    this.writer.detail = detail;
    this.writer.viewDirection = viewDirection;
    this.random.runWithSeed(placement.seed, () => this.addAtPose(placement, () => model.build(this)));
    const {snowDepth} = this.environment;
    if (snowDepth * detail.magnification >= MIN_SNOW_VIEW_DEPTH) writeSnowCover(this.writer, object, snowDepth);
    Object.assign(this.writer, outerState);
    object.indexCount = this.writer.indexCount - object.firstIndex;
  }

  /** Runs `build` once and shows it at each of `getPoses(phase)`. The poses at phase 1 must look like those at phase 0. Anchors belong outside `build`. */
  addMovingPart(getPoses: (phase: number) => readonly Pose[], build: () => void): void {
    const seed = this.random.nextSeed();
    const buildCopy = (): void => this.random.runWithSeed(seed, build);
    if (!this.separatesMovingParts) {
      for (const pose of getPoses(0)) this.addAtPose(pose, buildCopy);
      return;
    }

    const modelWriter = this.writer;
    const {transform} = modelWriter;
    this.writer = new MeshWriter(modelWriter.detail, null);
    this.writer.object = modelWriter.object;
    // The part is built at its size in the scene, which decides its thickness and tessellation.
    this.addAtPose({scale: transform.scale}, buildCopy);
    this.movingParts.push({
      mesh: {...this.writer.toArrays(), ...createEmptyLists()},
      getTransforms: phase => getPoses(phase).map(pose => applyPose(applyPose(transform, pose), {scale: 1 / transform.scale})),
    });
    this.writer = modelWriter;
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
    return {
      ...this.writer.toArrays(),
      objects: this.objects,
      lights: this.lights,
      flags: this.flags,
      smokeSources: this.smokeSources,
      beacons: this.beacons,
      movingParts: this.movingParts,
    };
  }

  private toScenePoint({x = 0, y = 0, z = 0}: Position): Point3 {
    return transformPoint(this.writer.transform, x, y, z);
  }
}
