import {
  addMountain,
  addPeak,
  type Builder,
  type Color,
  createCircle,
  createRectangle,
  GROUND_COVERS,
  type GroundCover,
  type Landmark,
  liftOutline,
  listPoints,
  type Point3,
} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBlock,
  addCableway,
  addDome,
  addDrum,
  addFigure,
  addHipRoof,
  addPodium,
  LAMP_GLASS,
  type Limb,
  LIMESTONE,
  LIT_GLASS,
  PALE_STONE,
  TERRACOTTA,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const CABIN_COLORS: readonly Color[] = [0xe5483c, 0x2f8fd8, 0x58b848];

const PARK_COVER: GroundCover = {...GROUND_COVERS.forest, cliffAngle: 84};
const ANDES_COVER: GroundCover = {vegetation: [0x8c9868, 0xa8a078], rock: 0x9890a4, cliffAngle: 60, treeDensity: 0, treeLine: 8, snowLine: 18.5, floodlight: 0x303858};

/** `[x, height]` of the Andes. They dip behind the statue, so that it never stands against snow. */
const ANDES_SKYLINE = listPoints([-42, 0], [-33, 20], [-27, 30], [-21, 26], [-12, 37], [-5, 31], [-1, 32], [6, 18], [14, 15], [22, 17], [28, 27], [34, 16], [42, 0]);
const SUMMIT = {x: 17, y: 17, z: 5};
const HILL_PROFILE = listPoints([0, SUMMIT.y], [5.6, SUMMIT.y], [9, 13.4], [14, 5.4], [19, 0]);
const TERRACE_RADIUS = 4.2;
const PEDESTAL_HEIGHT = 5;
const STATUE_HEIGHT = 15;
const OPEN_ARM: Limb = {joint: [1.7, 1.4, 0.3], end: [2.8, 0.5, 1]};
const LOWER_STATION: Point3 = [-17, -11.6, 5];
const UPPER_STATION: Point3 = [-5.4, 1.6, 2];

function addVeil(builder: Builder): void {
  builder.addLathe(WHITE_PAINT, {profile: listPoints([1.7, -5], [1.35, -1.4], [0.8, 0], [0.55, 0.65], [0, 0.85]), z: -0.45, scale: [1, 1, 0.6]});
  builder.addWire(LAMP_GLASS, {path: liftOutline(createCircle(1.1, 12), -0.4), thickness: 0.12, isClosed: true, y: 0.3});
}

function addVirgin(builder: Builder): void {
  addDrum(builder, PALE_STONE, {radius: 2.9, height: PEDESTAL_HEIGHT, sides: 8, glass: LIT_GLASS});
  addDome(builder, WHITE_PAINT, {radius: 2.4, height: 1.4, y: PEDESTAL_HEIGHT});
  addFigure(builder, WHITE_PAINT, {
    height: STATUE_HEIGHT,
    isRobed: true,
    hasCloak: true,
    leftArm: OPEN_ARM,
    rightArm: OPEN_ARM,
    addToHead: () => addVeil(builder),
    y: PEDESTAL_HEIGHT + 0.8,
    yaw: 20,
  });
  builder.addLight({radius: 18, color: 0xe8f0ff, intensity: 2.6, y: 8, z: 7});
}

function addStation(builder: Builder, [x, y, z]: Point3): void {
  addBlock(builder, LIMESTONE, {plan: createRectangle(3, 3), height: 5.4, windows: {glass: LIT_GLASS}, x, y: y - 5, z});
  addHipRoof(builder, TERRACOTTA, {width: 3, depth: 3, height: 1.2, x, y: y + 0.4, z});
}

function addSanctuary(builder: Builder): void {
  const terrace = createCircle(TERRACE_RADIUS, 12);
  addPodium(builder, LIMESTONE, {plan: terrace, height: 2, stepCount: 3, y: -1.6});
  addBalustrade(builder, PALE_STONE, {plan: terrace, y: 0.4});
  addVirgin(builder);
  for (const station of [LOWER_STATION, UPPER_STATION]) addStation(builder, station);
  addCableway(builder, {from: LOWER_STATION, to: UPPER_STATION, cabinColors: CABIN_COLORS, y: 0.6, z: 1.4});
}

export const sanCristobal: Landmark = {
  site: 'backdrop',
  floodlight: 0xe8f0ff,
  maxHiddenFraction: 0.3,
  build(builder) {
    addMountain(builder, {skyline: ANDES_SKYLINE, depth: 26, cover: ANDES_COVER, roughness: 1.8, z: -6});
    addPeak(builder, {profile: HILL_PROFILE, depth: 28, cover: PARK_COVER, roughness: 0.5, x: SUMMIT.x, z: SUMMIT.z});
    builder.addAtPose(SUMMIT, () => addSanctuary(builder));
  },
};
