import {
  type Builder,
  type Color,
  createCircle,
  createRoundedRectangle,
  interpolate,
  listPoints,
  mixColors,
  type Point2,
  type Pose,
  scaleColor,
  scalePolygon,
  smoothCurve,
} from '@veduta/painter/models/kit';
import {createFrond} from '@veduta/painter/models/paper/paperTrees';
import {addFoldedPiece, addPiece, createBand, createHalfLeaf, createRadialOutline, type CutoutOptions, getScallop} from '@veduta/painter/models/paper/pieces';

const STEM_GREEN: Color = 0x2f8060;
const BOUGH_BROWN: Color = 0x5e4038;

function addBlossom(builder: Builder, color: Color, radius: number, pose: Pose & {level: number}): void {
  const petals = createRadialOutline(40, angle => radius * (0.5 + 0.5 * getScallop(angle / 72)));
  addPiece(builder, color, petals, pose);
  addPiece(builder, 0xe89828, createCircle(radius * 0.3, 10), {...pose, level: pose.level + 1});
}

/** Adds stalks that fan out from the origin, and runs `addHead` at the tip of each. */
function addStalks(builder: Builder, {width, height}: CutoutOptions, stemColor: Color, addHead: () => void): void {
  for (const roll of [-48, -22, 20, 46]) addFoldedPiece(builder, scaleColor(stemColor, 1.15), createHalfLeaf(height * 0.62, height * 0.13), {roll, level: 1});
  for (const [spread, reach] of listPoints([-0.5, 0.72], [0.05, 1], [0.5, 0.82])) {
    const tip: Point2 = [spread * width, reach * height * builder.random.nextBetween(0.8, 0.9)];
    const stem = createBand(smoothCurve(listPoints([0, -1], [tip[0] * 0.35, tip[1] * 0.55], tip)), () => height * 0.028);
    addPiece(builder, stemColor, stem);
    builder.addAtPose({x: tip[0], y: tip[1], roll: -spread * 50}, addHead);
  }
}

export function buildFlowers(builder: Builder, options: CutoutOptions): void {
  addStalks(builder, options, STEM_GREEN, () => addBlossom(builder, options.color, options.height * 0.16, {level: 2}));
}

export function buildBulrushes(builder: Builder, options: CutoutOptions): void {
  const {height, color} = options;
  addStalks(builder, options, color, () => addPiece(builder, 0x7a4c34, createRoundedRectangle(height * 0.075, height * 0.24, height * 0.036), {level: 1}));
}

export function buildGrain(builder: Builder, options: CutoutOptions): void {
  const {height, color} = options;
  const kernel = createHalfLeaf(height * 0.11, height * 0.05);
  addStalks(builder, options, scaleColor(color, 0.78), () => {
    for (let row = 0; row < 5; row++) builder.mirrorX(() => addFoldedPiece(builder, color, kernel, {y: (row - 2) * height * 0.055, roll: 32, level: 1}));
  });
}

/** A rosette of broad leaves, such as an agave's. */
export function buildLeafFan(builder: Builder, {width, height, color}: CutoutOptions): void {
  [-66, 64, -44, 42, -21, 20, 0].forEach((roll, index) => {
    addFoldedPiece(builder, scaleColor(color, 0.85 + index * 0.055), createHalfLeaf(height * (1 - Math.abs(roll) / 220), width * 0.3), {roll, level: index * 0.6});
  });
}

/** Adds a branch that reaches `width` along +x, and runs `addSprig` at points along its twigs. */
function addBough(builder: Builder, {width, height}: CutoutOptions, addSprig: (index: number) => void): void {
  const limb = smoothCurve(listPoints([0, 0], [width * 0.35, height * 0.16], [width * 0.7, height * 0.08], [width, height * 0.2]));
  const twigs = [2, 3, 5, 6, 8, 9].map((limbIndex, index) => {
    const [x, y] = limb[limbIndex];
    const rise = (index % 2 === 0 ? -0.62 : 0.34) * height * (1 - limbIndex / 17);
    return smoothCurve(listPoints([x, y], [x + width * 0.07, y + rise * 0.6], [x + width * 0.2, y + rise]), 3);
  });
  for (const path of [limb, ...twigs]) {
    const outline = createBand(path, along => interpolate(path === limb ? 2.2 : 0.9, 0.25, along));
    addPiece(builder, BOUGH_BROWN, outline);
    path.slice(-5).forEach(([x, y], index) => builder.addAtPose({x, y, roll: (index % 2 === 0 ? -140 : -35) + builder.random.nextBetween(-20, 20)}, () => addSprig(index)));
  }
}

export function buildLeafyBough(builder: Builder, options: CutoutOptions): void {
  addBough(builder, options, index => addFoldedPiece(builder, scaleColor(options.color, builder.random.nextBetween(0.8, 1.2)), createHalfLeaf(5.4, 2.7), {level: 1 + index * 0.7}));
}

export function buildBlossomBough(builder: Builder, options: CutoutOptions): void {
  const {random} = builder;
  addBough(builder, options, index =>
    addBlossom(builder, mixColors(options.color, 0xffffff, random.nextBetween(0, 0.5)), random.nextBetween(1.4, 2.2), {y: 1.6, level: 1 + index}),
  );
}

export function buildBerryBough(builder: Builder, options: CutoutOptions): void {
  addBough(builder, options, () => addPiece(builder, options.color, createCircle(0.72, 12), {y: 0.9, level: 1}));
}

export function buildPalmBough(builder: Builder, {width, color}: CutoutOptions): void {
  [-42, 32, -16, 10].forEach((angle, index) => addPiece(builder, scaleColor(color, 0.8 + index * 0.12), scalePolygon(createFrond(angle), width * 0.85), {level: index * 1.5}));
}
