import {
  type Builder,
  createRectangle,
  createRoundedRectangle,
  getCosine,
  interpolateTable,
  liftPlan,
  listPoints,
  mirrorPolygon,
  type Point2,
  type Point3,
  type Pose,
  sampleRange,
  scalePolygon,
  type Surface,
} from '@veduta/painter/models/kit';
import {addVehicleLights, HEADLAMP, TAIL_LAMP, TIRE, type VehicleSize} from '@veduta/painter/models/life/vehicleParts';

export const CHROME: Surface = {color: 0xdce2e8, material: 'metal'};
export const BLACK_TRIM: Surface = {color: 0x20232c, material: 'plaster'};
const NUMBER_PLATE: Surface = {color: 0xf4f0dc, material: 'plaster'};
const INDICATOR: Surface = {color: 0xf8a030, material: 'gloss'};

const SILL_HEIGHT = 0.17;
const ARCH_CLEARANCE = 0.05;
const ARCH_STATION_COUNT = 7;
/** The body's ends are rounded over this length. */
const CORNER_LENGTH = 0.24;
/** By how much the body narrows on each side, by the distance from its end. */
const CORNER_INSETS = listPoints([0, 0.16], [0.04, 0.09], [0.12, 0.03], [CORNER_LENGTH, 0]);

export interface BodyShell extends VehicleSize {
  paint: Surface;
  /** `[fraction of the length from the tail, height]` rows. */
  topLine: readonly Point2[];
  /** From the center to each axle. */
  axleOffset: number;
  wheelRadius: number;
  /** The radius of the edge between the sides and the top. */
  shoulderRadius: number;
}

/** A wheel about the z axis, centered on its pose, with a hubcap on both sides. */
export function addRoadWheel(builder: Builder, options: Pose & {radius: number; width: number}): void {
  const {radius, width} = options;
  const createProfile = (half: Point2[]): Point2[] => scalePolygon([...half.map(([distance, y]): Point2 => [distance, -y]), ...half.toReversed()], radius, width / 2);
  builder.addAtPose(options, () => {
    builder.addLathe(TIRE, {profile: createProfile(listPoints([0.86, 1], [1, 0.6])), pitch: 90});
    builder.addLathe(CHROME, {profile: createProfile(listPoints([0.25, 1.3], [0.58, 1.05])), pitch: 90});
  });
}

function listStations({length, topLine, axleOffset, wheelRadius}: BodyShell): number[] {
  const arch = sampleRange(ARCH_STATION_COUNT, fraction => axleOffset + (wheelRadius + ARCH_CLEARANCE) * getCosine(fraction * 180));
  const front = [...CORNER_INSETS.map(([distance]) => length / 2 - distance), ...arch];
  const creases = topLine.slice(1, -1).map(([fraction]) => (fraction - 0.5) * length);
  return [...front, ...front.map(x => -x), ...creases].sort((first, second) => first - second);
}

function createSection({length, width, topLine, axleOffset, wheelRadius, shoulderRadius}: BodyShell, x: number): Point3[] {
  const archSquare = (wheelRadius + ARCH_CLEARANCE) ** 2 - (Math.abs(x) - axleOffset) ** 2;
  const bottom = archSquare > 1e-6 ? wheelRadius + Math.sqrt(archSquare) : SILL_HEIGHT;
  const top = interpolateTable(topLine, x / length + 0.5);
  const side = width / 2 - interpolateTable(CORNER_INSETS, length / 2 - Math.abs(x));
  const half = listPoints(
    [side, bottom],
    [side, Math.max(bottom + 0.01, top - shoulderRadius)],
    [side - shoulderRadius * 0.3, top - shoulderRadius * 0.3],
    [side - shoulderRadius, top],
  );
  return mirrorPolygon(half).map(([z, y]) => [x, y, z]);
}

/** A rounded lower body with wheel arches, on four wheels. */
export function addBodyShell(builder: Builder, shell: BodyShell): void {
  const {paint, length, width, axleOffset, wheelRadius} = shell;
  builder.addSkin(paint, {sections: listStations(shell).map(x => createSection(shell, x)), creaseAngle: 50});
  builder.addBox(BLACK_TRIM, {width: length - 2 * CORNER_LENGTH, height: wheelRadius * 1.7, depth: width - 0.3, y: SILL_HEIGHT - 0.04});
  builder.repeatAt(createRectangle(2 * axleOffset, width - 0.2), () => addRoadWheel(builder, {radius: wheelRadius, width: 0.2, y: wheelRadius}));
  addVehicleLights(builder, length);
}

function addBumper(builder: Builder, surface: Surface, width: number): void {
  const half = listPoints([width / 2, -0.2], [width / 2 - 0.04, -0.06], [width / 2 - 0.18, 0.02]);
  builder.addTube(surface, {path: liftPlan(mirrorPolygon(half), 0.25), radius: 0.05});
  builder.addBox(NUMBER_PLATE, {width: 0.34, height: 0.1, depth: 0.03, y: 0.21, z: 0.07});
  builder.repeatAlong({length: 0.28, count: 5, y: 0.235, z: 0.07}, () => builder.addPanel(BLACK_TRIM, {width: 0.032, height: 0.05}));
}

/** Bumpers, number plates, a grille and lamps at both ends. */
export function addVehicleEnds(builder: Builder, {length, width, lampHeight, bumper}: VehicleSize & {lampHeight: number; bumper: Surface}): void {
  const lampX = width / 2 - 0.26;
  builder.addAtPose({x: length / 2, yaw: 90}, () => {
    addBumper(builder, bumper, width);
    builder.addShape(BLACK_TRIM, {outline: createRoundedRectangle(width * 0.36, 0.16, 0.05, 3), y: lampHeight - 0.03, layer: 0.4});
    for (const offset of [-0.07, -0.02]) builder.addPanel(CHROME, {width: width * 0.34, height: 0.02, y: lampHeight + offset});
    builder.mirrorX(() => {
      builder.addCylinder(CHROME, {radius: 0.11, height: 0.14, x: lampX, y: lampHeight, z: -0.12, pitch: 90});
      builder.addSphere(HEADLAMP, {radius: 0.088, x: lampX, y: lampHeight, z: 0.015, scale: [1, 1, 0.45]});
    });
  });
  builder.addAtPose({x: -length / 2, yaw: -90}, () => {
    addBumper(builder, bumper, width);
    builder.mirrorX(() => {
      builder.addExtrusion(TAIL_LAMP, {outline: createRoundedRectangle(0.2, 0.1, 0.035, 3), depth: 0.06, x: lampX, y: lampHeight + 0.04});
      builder.addBox(INDICATOR, {width: 0.16, height: 0.04, depth: 0.05, x: lampX, y: lampHeight - 0.06});
    });
  });
}
