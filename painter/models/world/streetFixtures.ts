import type {StructureOptions} from '@veduta/painter/models/ground/structures/structure';
import {type Builder, createParabola, createStar, listPoints, type Point3, type Surface} from '@veduta/painter/models/kit';
import {addFlowerBed} from '@veduta/painter/models/nature/planting';
import {addNeonBlade} from '@veduta/painter/models/parts/shopfronts/signs';

const IRON: Surface = {color: 0x30343c, material: 'metal'};
const TERRACOTTA: Surface = {color: 0xb8683f, material: 'plaster'};
const PENNANT_COLORS = [0xe5483c, 0xf6c23e, 0x3f86cf, 0xf7f3ea, 0x35a596];
const VENUE_NAMES = ['BAR', 'JAZZ', 'CLUB', 'HOTEL', 'DISCO', 'LIVE'];
const GARLAND_SAG_PER_WIDTH = 0.075;

/** One piece of a stone railing along x, with a pier at its start. */
export function buildBalustrade(builder: Builder, {width, height, color}: StructureOptions): void {
  const stone: Surface = {color, material: 'stone'};
  const baluster = listPoints([0.06, 0.14], [0.11, 0.32], [0.05, 0.62], [0.07, height - 0.12]);
  builder.addBox(stone, {width, height: 0.16, depth: 0.36});
  builder.addBox(stone, {width, height: 0.12, depth: 0.34, y: height - 0.12});
  builder.addBox(stone, {width: 0.44, height: height + 0.12, depth: 0.44, x: -width / 2});
  builder.repeatAlong({length: width - 0.4, spacing: 0.36}, () => builder.addLathe(stone, {profile: baluster, sides: 6}));
}

/** A pot of flowers. */
export function buildPlanter(builder: Builder): void {
  builder.addLathe(TERRACOTTA, {profile: listPoints([0.26, 0], [0.38, 0.44], [0.43, 0.44], [0.43, 0.54])});
  addFlowerBed(builder, {length: 0.8, y: 0.58, scale: 0.72});
}

/** Adds a cord between two thin poles, and returns points along it that are about `spacing` apart. */
function addGarlandCord(builder: Builder, {width, height}: StructureOptions, spacing: number): Point3[] {
  const path = createParabola({from: [-width / 2, height, 0], to: [width / 2, height, 0], rise: -width * GARLAND_SAG_PER_WIDTH, pointCount: Math.round(width / spacing)});
  builder.addWire(IRON, {path, thickness: 0.025});
  builder.mirrorX(() => builder.addCylinder(IRON, {x: width / 2, radius: 0.05, height, sides: 6}));
  return path.slice(1, -1);
}

export function buildPennantGarland(builder: Builder, options: StructureOptions): void {
  const firstIndex = builder.random.nextInteger(0, PENNANT_COLORS.length);
  addGarlandCord(builder, options, 0.62).forEach(([x, y], index) => {
    const cloth: Surface = {color: PENNANT_COLORS[(firstIndex + index) % PENNANT_COLORS.length], material: 'fabric'};
    builder.addFace(cloth, listPoints([x - 0.22, y, 0], [x + 0.22, y, 0], [x, y - 0.55, builder.random.nextBetween(-0.15, 0.15)]));
  });
}

export function buildBulbGarland(builder: Builder, options: StructureOptions): void {
  const {width, height, color} = options;
  for (const [x, y] of addGarlandCord(builder, options, 0.66)) builder.addSphere({color, material: 'lamp', emission: 0.8}, {x, y: y - 0.16, radius: 0.125, subdivision: 0});
  builder.addLight({y: height - 1, radius: width * 0.8, color, intensity: 1});
}

/** An upright neon sign that projects from a wall at z = 0. */
export function buildBladeSign(builder: Builder): void {
  addNeonBlade(builder, {text: builder.random.pickItem(VENUE_NAMES), emblem: createStar(1, 0.45, 5)});
}
