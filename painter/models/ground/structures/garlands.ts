import type {StructureOptions} from '@veduta/painter/models/ground/structures/structure';
import {type Builder, type Color, createParabola, createStar, listPoints, mixColors, type Surface} from '@veduta/painter/models/kit';
import {CREAM, createFabric, TOY_COLORS} from '@veduta/painter/models/life/palette';
import {GOLD} from '@veduta/painter/models/parts';

const FESTIVE_COLORS: readonly Color[] = [...TOY_COLORS, CREAM];
const IRON: Surface = {color: 0x4a4450, material: 'metal'};
const SAG_PER_WIDTH = 0.09;
const ORNAMENT_SPACING = 0.75;
/** Ornaments are oversized, so that they show in the whole town. Near the camera they shrink to this scale. */
const NEAR_ORNAMENT_SCALE = 0.45;

function createGlow(color: Color): Surface {
  return {color, material: 'neon', emission: 1};
}

/** A cord between two poles, with an ornament every `spacing` ornament widths. */
function addGarland(builder: Builder, {width, height}: StructureOptions, spacing: number, addOrnament: (index: number) => void): void {
  function addCord(scale: number): void {
    const pointCount = Math.max(4, Math.round(width / (spacing * scale * ORNAMENT_SPACING)));
    const path = createParabola({from: [-width / 2, height, 0], to: [width / 2, height, 0], rise: -width * SAG_PER_WIDTH, pointCount});
    builder.mirrorX(() => builder.addCylinder(IRON, {x: width / 2, radius: 0.09 * scale, height, sides: 5}));
    builder.addTrim(() => builder.addWire(IRON, {path, thickness: 0.05 * scale}));
    path.slice(1, -1).forEach(([x, y], index) => builder.addAtPose({x, y, scale}, () => addOrnament(index)));
  }
  builder.addByDetail('fine', {detailed: () => addCord(NEAR_ORNAMENT_SCALE), simple: () => addCord(1)});
}

function addLitGarland(builder: Builder, options: StructureOptions, spacing: number, addOrnament: (index: number) => void): void {
  addGarland(builder, options, spacing, addOrnament);
  builder.addLight({y: options.height - 1, radius: options.width * 0.8, color: options.color, intensity: 2});
}

function addBulb(builder: Builder, color: Color): void {
  builder.addSphere(createGlow(color), {y: -0.2, radius: 0.2, subdivision: 0});
}

export function buildBunting(builder: Builder, options: StructureOptions): void {
  addGarland(builder, options, 1, index => builder.addFace(createFabric(FESTIVE_COLORS[index % FESTIVE_COLORS.length]), listPoints([-0.33, 0, 0], [0.33, 0, 0], [0, -0.8, 0])));
}

export function buildStringLights(builder: Builder, options: StructureOptions): void {
  addLitGarland(builder, options, 1, () => addBulb(builder, options.color));
}

/** Bulbs, with a star in place of every sixth. */
export function buildStarLights(builder: Builder, options: StructureOptions): void {
  const addStar = (): void => builder.addExtrusion(createGlow(options.color), {outline: createStar(0.9, 0.4, 5), depth: 0.1, y: -0.8});
  addLitGarland(builder, options, 1, index => (index % 6 === 2 ? addStar() : addBulb(builder, options.color)));
}

export function buildPaperLanterns(builder: Builder, options: StructureOptions): void {
  addLitGarland(builder, options, 2, () => {
    builder.addSphere(createGlow(options.color), {radius: 0.55, subdivision: 1, y: -0.6, scale: [1, 0.85, 1]});
    builder.addCylinder(GOLD, {radius: 0.2, height: 1.1, sides: 6, y: -1.15});
  });
}

/** Six-sided lanterns of colored glass under brass caps. */
export function buildGlassLanterns(builder: Builder, options: StructureOptions): void {
  addLitGarland(builder, options, 2, index => {
    builder.addLathe(createGlow(mixColors(options.color, TOY_COLORS[index % TOY_COLORS.length], 0.6)), {profile: listPoints([0.22, -1.4], [0.42, -0.65]), sides: 6});
    builder.addLathe(GOLD, {profile: listPoints([0.46, -0.65], [0.2, -0.35], [0.03, 0]), sides: 6});
  });
}
