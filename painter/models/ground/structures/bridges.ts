import {ROAD, WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import type {StructureOptions} from '@veduta/painter/models/ground/structures/structure';
import {type Builder, getCosine, getSine, liftOutline, listPoints, mixColors, type Point2, sampleRange, type Surface} from '@veduta/painter/models/kit';

const DECK_RISE = 1.45;
const CROWN_THICKNESS = 0.4;
const FOOTING = WATER_LEVEL - 0.3;
/** A shorter bridge has one arch, and a longer one three. */
const MIN_THREE_ARCH_LENGTH = 15;

/** The height above the water of a boat that passes under the middle of a bridge. */
export const BRIDGE_CLEARANCE = ROAD.top + DECK_RISE - CROWN_THICKNESS - WATER_LEVEL - 0.3;

const ASPHALT: Surface = {color: 0x7c8190, material: 'road'};
const PALE_STONE: Surface = {color: 0xe9d8b8, material: 'stone'};
const GILDING: Surface = {color: 0xf0bd45, material: 'gold'};
const LAMP_IRON: Surface = {color: 0x343c4c, material: 'metal'};
const LAMP_GLASS: Surface = {color: 0xffe9bd, material: 'lamp', emission: 1};

/** Returns the height of the road at `x` from the middle of a bridge. */
export function getBridgeDeckHeight(length: number, x: number): number {
  return ROAD.top + DECK_RISE * Math.max(0, 1 - ((2 * x) / length) ** 2);
}

/** The deck's curve from right to left, raised by `offset`. */
function createDeckLine(length: number, offset: number): Point2[] {
  return sampleRange(13, (fraction): Point2 => [(0.5 - fraction) * length, getBridgeDeckHeight(length, (0.5 - fraction) * length) + offset]);
}

function createDeckBand(length: number, bottomOffset: number, topOffset: number): Point2[] {
  return [...createDeckLine(length, topOffset), ...createDeckLine(length, bottomOffset).reverse()];
}

function createArches(length: number): Point2[][] {
  const openings = length < MIN_THREE_ARCH_LENGTH ? listPoints([0, 0.38]) : listPoints([-0.345, 0.095], [0, 0.205], [0.345, 0.095]);
  return openings.map(([center, halfWidth]) => {
    const rise = getBridgeDeckHeight(length, center * length * 1.1) - CROWN_THICKNESS - FOOTING;
    return sampleRange(13, (fraction): Point2 => [(center - halfWidth * getCosine(fraction * 180)) * length, FOOTING + rise * Math.max(0, getSine(fraction * 180)) ** 0.8]);
  });
}

function addRoadway(builder: Builder, length: number): void {
  builder.addExtrusion(ASPHALT, {outline: createDeckBand(length, -0.1, 0.01), depth: ROAD.width});
}

function addBridgeLamp(builder: Builder, x: number, y: number, z: number): void {
  builder.addCylinder(LAMP_IRON, {x, y, z, radius: 0.1, topRadius: 0.06, height: 2});
  builder.addSphere(LAMP_GLASS, {x, y: y + 2.2, z, radius: 0.28});
  builder.addLight({x, y: y + 2.2, z, radius: 6, intensity: 1.8});
}

export function buildStoneBridge(builder: Builder, {width, depth, color}: StructureOptions): void {
  const stone: Surface = {color, material: 'stone'};
  const dressing: Surface = {color: mixColors(color, 0xfff6e4, 0.55), material: 'stone'};
  const arches = createArches(width);
  const side = depth / 2;
  const pierX = width * (arches.length > 1 ? 0.228 : 0.42);
  const pierTop = getBridgeDeckHeight(width, pierX) + 0.8;
  builder.addExtrusion(stone, {outline: [[-width / 2, FOOTING], ...arches.flat(), [width / 2, FOOTING], ...createDeckLine(width, -0.03)], depth});
  addRoadway(builder, width);
  builder.mirrorZ(() => {
    builder.addExtrusion(dressing, {outline: createDeckBand(width, -0.15, 0.6), depth: 0.4, z: side});
    builder.addFeature(() => arches.forEach(arch => builder.addWire(dressing, {path: liftOutline(arch, side), thickness: 0.28})));
    builder.addLight({y: WATER_LEVEL + 0.8, z: side + 0.9, radius: 6, intensity: 1.6});
    builder.mirrorX(() => {
      builder.addCylinder(dressing, {x: pierX, y: FOOTING, z: side, radius: 0.62, topRadius: 0.5, height: pierTop - FOOTING, sides: 8});
      addBridgeLamp(builder, pierX, pierTop, side);
    });
  });
}

/** A stone bridge with a gilded pylon at each corner. */
export function buildOrnateBridge(builder: Builder, options: StructureOptions): void {
  buildStoneBridge(builder, options);
  const finial = listPoints([0.5, 0], [0.22, 0.4], [0.46, 0.9], [0.14, 1.4], [0.24, 1.6], [0, 1.9]);
  builder.mirrorX(() =>
    builder.mirrorZ(() =>
      builder.addAtPose({x: options.width / 2 - 0.5, z: options.depth / 2 + 0.1}, () => {
        builder.addBox(PALE_STONE, {y: FOOTING, width: 1.2, height: 3.6 - FOOTING, depth: 1.2});
        builder.addBox(PALE_STONE, {y: 3.6, width: 1.55, height: 0.3, depth: 1.55});
        builder.addLathe(GILDING, {y: 3.9, profile: finial});
      }),
    ),
  );
}

/** A painted bowstring bridge on stone abutments. */
export function buildIronBridge(builder: Builder, {width, depth, color}: StructureOptions): void {
  const iron: Surface = {color, material: 'metal'};
  const side = depth / 2 - 0.2;
  const bow = sampleRange(11, (fraction): Point2 => [(fraction - 0.5) * (width - 1), 0.2 + (DECK_RISE + width * 0.17) * (1 - (2 * fraction - 1) ** 2)]);
  builder.addExtrusion(PALE_STONE, {outline: createDeckBand(width, -0.3, -0.03), depth: depth - 0.4});
  addRoadway(builder, width);
  builder.mirrorX(() => builder.addBox(PALE_STONE, {x: width / 2 - 0.9, y: FOOTING, width: 1.8, height: -FOOTING, depth: depth + 0.5}));
  builder.mirrorZ(() => {
    builder.addExtrusion(iron, {outline: createDeckBand(width, -CROWN_THICKNESS, 0.25), depth: 0.4, z: side});
    builder.addWire(iron, {path: liftOutline(bow, side), thickness: 0.42});
    builder.addFeature(() => bow.slice(1, -1).forEach(([x, y]) => builder.addBeam(iron, {from: [x, getBridgeDeckHeight(width, x), side], to: [x, y, side], thickness: 0.14})));
    builder.addSphere(LAMP_GLASS, {y: bow[5][1] + 0.45, z: side, radius: 0.26});
    builder.addLight({y: 3, z: side + 0.8, radius: 8, intensity: 1.8});
  });
}

/** A humped bridge with painted railings, on piles. */
export function buildTimberBridge(builder: Builder, {width, depth, color}: StructureOptions): void {
  const paint: Surface = {color, material: 'wood'};
  const planks: Surface = {color: 0xbb9468, material: 'wood'};
  const side = depth / 2 - 0.3;
  builder.addExtrusion(planks, {outline: createDeckBand(width, -0.3, 0.01), depth: side * 2});
  builder.mirrorZ(() => {
    builder.addExtrusion(paint, {outline: createDeckBand(width, -CROWN_THICKNESS, 0.08), depth: 0.3, z: side});
    for (const height of [0.55, 1.05]) builder.addWire(paint, {path: liftOutline(createDeckLine(width, height), side), thickness: 0.18});
    builder.repeatAlong({length: width, spacing: 2.2, includesEnds: true, z: side}, ({x}) =>
      builder.addBox(paint, {y: getBridgeDeckHeight(width, x), width: 0.3, height: 1.4, depth: 0.3}),
    );
    builder.mirrorX(() => {
      const x = width * 0.25;
      builder.addBox(paint, {x, y: FOOTING, z: side - 0.2, width: 0.55, height: getBridgeDeckHeight(width, x) - FOOTING - 0.2, depth: 0.55});
      addBridgeLamp(builder, width / 2, 0.8, side);
    });
  });
}
