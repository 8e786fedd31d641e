import {type Builder, type Color, createCircle, createParabola, createRectangle, type Landmark, liftOutline, listPoints, type Point3} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBlock,
  addDome,
  addDrum,
  addFigure,
  addHipRoof,
  addPodium,
  DARK_IRON,
  LAMP_GLASS,
  type Limb,
  LIMESTONE,
  LIT_GLASS,
  PALE_STONE,
  TERRACOTTA,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const CABIN_COLORS: readonly Color[] = [0xe5483c, 0x2f8fd8, 0x58b848];

const TERRACE_RADIUS = 5;
const PEDESTAL_HEIGHT = 5;
const STATUE_HEIGHT = 15;
const OPEN_ARM: Limb = {joint: [1.7, 1.4, 0.3], end: [2.8, 0.5, 1]};
const LOWER_STATION: Point3 = [-11, -15, 12];
const UPPER_STATION: Point3 = [4.6, 1.6, 5];

function addVirgin(builder: Builder): void {
  const addHalo = (): void => builder.addWire(LAMP_GLASS, {path: liftOutline(createCircle(1.1, 12), -0.4), thickness: 0.12, isClosed: true, y: 0.2});
  addDrum(builder, PALE_STONE, {radius: 2.9, height: PEDESTAL_HEIGHT, sides: 8, glass: LIT_GLASS});
  addDome(builder, WHITE_PAINT, {radius: 2.4, height: 1.4, y: PEDESTAL_HEIGHT});
  addFigure(builder, WHITE_PAINT, {
    height: STATUE_HEIGHT,
    isRobed: true,
    hasCloak: true,
    leftArm: OPEN_ARM,
    rightArm: OPEN_ARM,
    addToHead: addHalo,
    y: PEDESTAL_HEIGHT + 0.8,
    yaw: 20,
  });
  builder.addLight({radius: 18, color: 0xe8f0ff, intensity: 2.6, y: 8, z: 7});
}

function addStation(builder: Builder, [x, y, z]: Point3): void {
  addBlock(builder, LIMESTONE, {plan: createRectangle(3, 3), height: 5.4, windows: {glass: LIT_GLASS}, x, y: y - 5, z});
  addHipRoof(builder, TERRACOTTA, {width: 3, depth: 3, height: 1.2, x, y: y + 0.4, z});
}

function addCableway(builder: Builder): void {
  for (const station of [LOWER_STATION, UPPER_STATION]) addStation(builder, station);
  const path = createParabola({from: LOWER_STATION, to: UPPER_STATION, rise: 3.4, pointCount: CABIN_COLORS.length + 2});
  builder.addWire(DARK_IRON, {path, thickness: 0.12, z: 1.4});
  CABIN_COLORS.forEach((color, index) => {
    const [x, y, z] = path[index + 1];
    const profile = listPoints([0.6, -2.2], [1, -1.6], [1, -1], [0.6, -0.5], [0.05, -0.4], [0.05, 0]);
    builder.addLathe(row => (row === 1 ? LIT_GLASS : {color, material: 'gloss'}), {profile, sides: 8, x, y, z: z + 1.4});
  });
}

export const sanCristobal: Landmark = {
  site: 'hilltop',
  hill: {height: 20, radius: 19, summitRadius: TERRACE_RADIUS, cover: 'forest'},
  floodlight: 0xe8f0ff,
  maxHiddenFraction: 0.3,
  yaws: [0],
  build(builder) {
    const terrace = createCircle(TERRACE_RADIUS, 12);
    addPodium(builder, LIMESTONE, {plan: terrace, height: 2, stepCount: 3, y: -1.6});
    addBalustrade(builder, PALE_STONE, {plan: terrace, y: 0.4});
    addVirgin(builder);
    addCableway(builder);
  },
};
