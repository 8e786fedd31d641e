import type {StructureOptions} from '@veduta/painter/models/ground/structures/structure';
import {
  type Builder,
  createCircle,
  createEllipse,
  createRectangle,
  createRoundedRectangle,
  insetPolygon,
  liftPlan,
  listPoints,
  type Point2,
  type Polygon,
  sampleNoise,
  sampleRange,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addWaterPlume, SPRAY} from '@veduta/painter/models/parts';

/** Of pitches, courts and rinks, above the ground that they lie on. */
export const PLAYING_SURFACE_HEIGHT = 0.16;

const WHITE_PAINT: Surface = {color: 0xfaf7ee, material: 'plaster'};
const POOL_WATER: Surface = {color: 0x4fbccb, material: 'pool'};

function addLine(builder: Builder, plan: Polygon, x = 0): void {
  builder.addWire(WHITE_PAINT, {path: liftPlan(plan, PLAYING_SURFACE_HEIGHT - 0.04), thickness: 0.15, isClosed: plan.length > 2, x});
}

export function buildFootballPitch(builder: Builder, {width, depth, color}: StructureOptions): void {
  const turf: Surface = {color, material: 'grass'};
  const halfLength = width / 2 - 1;
  builder.repeatAlong({length: width, count: 8}, bay => builder.addBox(shadeSurface(turf, bay.index % 2 ? 0.9 : 1.02), {width: bay.width, height: PLAYING_SURFACE_HEIGHT, depth}));
  addLine(builder, createCircle(depth * 0.14, 14));
  builder.mirrorX(() => {
    addLine(builder, createRectangle(halfLength, depth - 1.4), halfLength / 2);
    addLine(builder, createRectangle(width * 0.13, depth * 0.45), halfLength - width * 0.065);
    builder.addWire(WHITE_PAINT, {path: listPoints([0, 0, -1.3], [0, 1.6, -1.3], [0, 1.6, 1.3], [0, 0, 1.3]), thickness: 0.16, x: halfLength});
  });
}

export function buildTennisCourt(builder: Builder, {width, depth, color}: StructureOptions): void {
  builder.addBox({color, material: 'soil'}, {width, height: PLAYING_SURFACE_HEIGHT, depth});
  addLine(builder, createRectangle(width - 2, depth - 1.6));
  addLine(builder, createRectangle(width * 0.45, depth - 2.8));
  addLine(builder, listPoints([-width * 0.225, 0], [width * 0.225, 0]));
  builder.addBox(WHITE_PAINT, {y: PLAYING_SURFACE_HEIGHT, width: 0.08, height: 0.75, depth: depth - 1});
}

/** Ice within low boards. */
export function buildIceRink(builder: Builder, {width, depth, color}: StructureOptions): void {
  const plan = createRoundedRectangle(width, depth, Math.min(width, depth) * 0.4, 7);
  const ice = insetPolygon(plan, 0.3);
  builder.addPrism({color: 0xbfe4f4, material: 'ice'}, {plan: ice, height: PLAYING_SURFACE_HEIGHT});
  builder.addPrism({color, material: 'wood'}, {plan, holes: [ice], height: 0.75});
  builder.addLight({y: 4, radius: Math.max(width, depth) * 0.8, color: 0xdff0ff, intensity: 1.6});
}

/** A formal pool with a stone rim and a row of jets. */
export function buildBasin(builder: Builder, {width, depth, color}: StructureOptions): void {
  const plan = createRoundedRectangle(width, depth, Math.min(width, depth) * 0.3);
  const water = insetPolygon(plan, 0.45);
  builder.addPrism(POOL_WATER, {plan: water, height: 0.3});
  builder.addPrism({color, material: 'stone'}, {plan, holes: [water], height: 0.5});
  builder.repeatAlong({length: width - 2, spacing: 3.6}, ({index}) => {
    addWaterPlume(builder, SPRAY, {height: 2.2, radius: 0.4, cycleOffset: index / 2, y: 0.3});
    builder.addLight({y: 1, radius: 3.5, color: 0xbfeaff, intensity: 1.2});
  });
}

/** A natural pond with lily pads. */
export function buildPond(builder: Builder, {width, depth, color}: StructureOptions): void {
  const {random} = builder;
  const noiseOffset = random.nextBetween(0, 100);
  const plan = createEllipse(1, 1, 30).map(([x, z]): Point2 => {
    const reach = 0.72 + 0.28 * sampleNoise(x * 2.4 + noiseOffset, z * 2.4);
    return [x * reach * width, z * reach * depth];
  });
  builder.addPrism({color, material: 'sand'}, {plan, height: 0.08});
  builder.addPrism(POOL_WATER, {plan: insetPolygon(plan, 0.5), height: 0.12});
  builder.addFeature(() =>
    builder.repeatAt(
      sampleRange(5, (): Point2 => [random.nextBetween(-0.22, 0.22) * width, random.nextBetween(-0.22, 0.22) * depth]),
      index => builder.addCylinder({color: 0x62a04e, material: 'foliage'}, {radius: 0.38, height: 0.15 + index * 0.005, sides: 7}),
    ),
  );
}
