import {
  type Builder,
  createArc,
  createRectangle,
  insetPolygon,
  liftPlan,
  listPoints,
  movePolygon,
  type Point2,
  type Polygon,
  type Pose,
  type Range,
  sampleRange,
  type Surface,
} from '@veduta/painter/models/kit';
import {addLattice} from '@veduta/painter/models/parts/lattices';
import type {WindowGridStyle} from '@veduta/painter/models/parts/openings';
import {CONCRETE, PALE_STONE, WHITE_PAINT} from '@veduta/painter/models/parts/surfaces';

export const RED_SEATS: Surface = {color: 0xd8363a, material: 'plaster'};
export const CONCOURSE_ARCHES: WindowGridStyle = {shape: 'round', spacing: 2.4, storeyHeight: 4, fill: [0.55, 0.7], frame: PALE_STONE, hasBars: true};

const INFIELD_CLAY: Surface = {color: 0xd89058, material: 'soil'};
const OUTFIELD_GRASS: Surface = {color: 0x6cb44c, material: 'grass', floodlight: 0xffffff};
const STADIUM_LAMP: Surface = {color: 0xf4f8ff, material: 'lamp', emission: 1};

const FIELD_HEIGHT = 0.3;
const BASE_PATH_LENGTH = 6;
const SEAT_ROW_DEPTH = 0.75;

/** The distances from home plate along the left foul line, which runs towards -z, and the right one, which runs towards +x. */
export type FoulLineLengths = readonly [left: number, right: number];

/** A floodlit field on `plan`, with home plate at the origin. */
export function addBaseballField(builder: Builder, {plan, lengths}: {plan: Polygon; lengths: FoulLineLengths}): void {
  const center = BASE_PATH_LENGTH / 2;
  const diamond = movePolygon(createRectangle(BASE_PATH_LENGTH, BASE_PATH_LENGTH), center, -center);
  const outfield = insetPolygon(plan, 0.7);
  const infieldGrass = insetPolygon(diamond, 0.6);
  const infield = listPoints([-0.8, 0.8], ...createArc({radius: 6, startAngle: 39, endAngle: -129, center: [center, -center]}));
  builder.addPrism(INFIELD_CLAY, {plan, holes: [outfield], height: FIELD_HEIGHT});
  builder.addPrism(OUTFIELD_GRASS, {plan: outfield, holes: [infield], height: FIELD_HEIGHT});
  builder.addPrism(INFIELD_CLAY, {plan: infield, holes: [infieldGrass], height: FIELD_HEIGHT});
  builder.addPrism(OUTFIELD_GRASS, {plan: infieldGrass, height: FIELD_HEIGHT});
  builder.addLight({radius: 24, color: STADIUM_LAMP.color, intensity: 3, x: lengths[1] * 0.4, y: 9, z: -lengths[0] * 0.4});
  builder.addAtPose({y: FIELD_HEIGHT}, () => {
    builder.addCylinder(INFIELD_CLAY, {radius: 0.85, topRadius: 0.4, height: 0.3, x: center, z: -center});
    builder.addFeature(() => {
      builder.repeatAt(diamond, () => builder.addBox(WHITE_PAINT, {width: 0.55, height: 0.2, depth: 0.55}));
      builder.addWire(WHITE_PAINT, {path: liftPlan(listPoints([0, -lengths[0]], [0, 0], [lengths[1], 0]), 0.06), thickness: 0.16});
    });
  });
}

/** A line that stays `offset` outside both foul lines and curves behind home plate. */
function createStandEdge(offset: number, [left, right]: FoulLineLengths): Point2[] {
  return [[-offset, -left], ...createArc({radius: offset, startAngle: 180, endAngle: 90, pointCount: 4}), [right, offset]];
}

/** The strip between two stand edges, for a concourse or a canopy. */
export function createStandPlan(offsets: Range, lengths: FoulLineLengths): Point2[] {
  return [...createStandEdge(offsets[0], lengths), ...createStandEdge(offsets[1], lengths).reverse()];
}

/** Rows of `seats` along both foul lines, rising by `height` from the inner offset to the outer one. */
export function addBallparkStand(builder: Builder, seats: Surface, options: Pose & {offsets: Range; lengths: FoulLineLengths; height: number}): void {
  const {offsets, lengths, height} = options;
  const depth = offsets[1] - offsets[0];
  const rowCount = Math.round(depth / SEAT_ROW_DEPTH);
  const rowHeight = height / rowCount;
  const addAisle = (): void => builder.addBeam(CONCRETE, {from: [0, height, -SEAT_ROW_DEPTH], to: [0, rowHeight, -depth], thickness: 0.26});
  builder.addAtPose(options, () => {
    for (let row = 0; row < rowCount; row++) {
      builder.addPrism(seats, {plan: createStandPlan([offsets[0] + (depth * row) / rowCount, offsets[1]], lengths), height: rowHeight, y: row * rowHeight});
    }
    builder.addTrim(() => {
      builder.repeatAlong({length: lengths[0], spacing: 3.2, x: -offsets[1], z: -lengths[0] / 2, yaw: -90}, addAisle);
      builder.repeatAround({count: 3, radius: offsets[1], sweep: 60, yaw: -45}, addAisle);
      builder.repeatAlong({length: lengths[1], spacing: 3.2, x: lengths[1] / 2, z: offsets[1]}, addAisle);
    });
  });
}

/** A braced mast with a bank of lamps that faces +z. */
export function addLightTower(builder: Builder, surface: Surface, options: Pose & {height: number}): void {
  const {height} = options;
  builder.addAtPose(options, () => {
    addLattice(builder, surface, {sections: sampleRange(4, fraction => listPoints([-0.8, fraction * height, 0], [0.8, fraction * height, 0])), thickness: 0.3});
    builder.addBox(surface, {width: 4, height: 2.2, depth: 0.3, y: height});
    for (const y of [0.2, 0.85, 1.5]) builder.repeatAlong({length: 3.7, count: 5, y: height + y}, () => builder.addBox(STADIUM_LAMP, {width: 0.55, height: 0.48, depth: 0.45}));
  });
}
