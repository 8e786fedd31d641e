import {
  type Builder,
  type Color,
  createCircle,
  createRoundedRectangle,
  getCosine,
  getSine,
  interpolate,
  listPoints,
  mixColors,
  type Point2,
  type Pose,
  sampleRange,
  scaleColor,
  scalePolygon,
} from '@veduta/painter/models/kit';
import {addFoldedPiece, addPiece, createBand, createHalfLeaf, createRadialOutline, type CutoutOptions, getScallop} from '@veduta/painter/models/paper/pieces';

/** A stem that starts at the origin, and bends towards +x. Angles are in degrees, clockwise from upright. */
interface Stem {
  length: number;
  startAngle: number;
  endAngle: number;
}

type AddSprig = (builder: Builder, stem: Stem, color: Color) => void;

const STEM_POINT_COUNT = 15;
const LEAF_GREEN: Color = 0x2c9868;
const FIR_GREEN: Color = 0x28786c;
const BLOSSOM_HEART: Color = 0xffc840;
const CREAM: Color = 0xfff6e4;

function traceStem({length, startAngle, endAngle}: Stem): Point2[] {
  const step = length / (STEM_POINT_COUNT - 1);
  const points: Point2[] = [[0, 0]];
  for (let index = 1; index < STEM_POINT_COUNT; index++) {
    const angle = interpolate(startAngle, endAngle, index / STEM_POINT_COUNT);
    points.push([points[index - 1][0] + step * getSine(angle), points[index - 1][1] + step * getCosine(angle)]);
  }
  return points;
}

/** Runs `addNode` at every `interval`th point of a stem's upper part, in a frame whose +y follows the stem. */
function forEachNode(builder: Builder, stem: Stem, interval: number, addNode: (along: number) => void): void {
  traceStem(stem).forEach(([x, y], index) => {
    const along = index / (STEM_POINT_COUNT - 1);
    if (index > 2 && (STEM_POINT_COUNT - 1 - index) % interval === 0) builder.addAtPose({x, y, roll: -interpolate(stem.startAngle, stem.endAngle, along)}, () => addNode(along));
  });
}

function addStem(builder: Builder, stem: Stem, color: Color): void {
  const outline = createBand(traceStem(stem), along => interpolate(0.9, 0.35, along));
  addPiece(builder, scaleColor(color, 0.8), outline);
}

/** Blossoms are fabric, which keeps its color in the darkest rows. */
function addRosette(builder: Builder, color: Color, radius: number, {level, ...pose}: Pose & {level: number}): void {
  const petals = createRadialOutline(36, angle => radius * (0.55 + 0.45 * getScallop(angle / 60)));
  addPiece(builder, {color, material: 'fabric'}, petals, {...pose, level});
  addPiece(builder, {color: mixColors(color, CREAM, 0.35), material: 'fabric'}, scalePolygon(petals, 0.6), {...pose, roll: 30, level: level + 0.6});
  addPiece(builder, {color: BLOSSOM_HEART, material: 'fabric'}, createCircle(radius * 0.22, 10), {...pose, level: level + 1.1});
}

const addLeafySprig: AddSprig = (builder, stem, color) => {
  addStem(builder, stem, color);
  forEachNode(builder, stem, 3, along => {
    const length = (4 + stem.length * 0.16) * interpolate(1.15, 0.8, along);
    for (const roll of along === 1 ? [-52, 52, 0] : [-56, 56]) addFoldedPiece(builder, color, createHalfLeaf(length, length * 0.5), {roll, level: 0.4 + along * 0.5});
  });
};

/** A palm's or a fern's frond, or with a small `span` a fir's branch. */
function addFeatheredSprig(builder: Builder, stem: Stem, color: Color, span: number): void {
  addStem(builder, stem, color);
  forEachNode(builder, stem, 1, along => {
    const length = (2 + stem.length * span) * interpolate(1.1, 0.4, along ** 2);
    const half = createHalfLeaf(length, 0.7 + stem.length * 0.035);
    const leaflet = [...half, ...scalePolygon(half, -1, 1).reverse().slice(1, -1)];
    for (const side of [-1, 1]) addPiece(builder, scaleColor(color, side < 0 ? 0.86 : 1.08), leaflet, {roll: side * interpolate(62, 22, along), level: 0.3});
  });
}

const addBlade: AddSprig = (builder, stem, color) => {
  for (const [lengthFactor, bend] of listPoints([1, 0], [0.78, 34], [0.62, -26])) {
    const path = traceStem({...stem, length: stem.length * lengthFactor, endAngle: stem.endAngle + bend});
    const outline = createBand(path, along => 2.4 * (1 - along ** 2.2));
    addPiece(builder, scaleColor(color, 1 + bend / 220), outline, {level: (1 - lengthFactor) * 2});
  }
};

/** Adds a mound in the corner at the origin, and sprigs that are tallest there and lean towards +x. */
function addThicket(builder: Builder, {width, height}: CutoutOptions, color: Color, addSprig: AddSprig): void {
  const {random} = builder;
  const mound = sampleRange(25, (along): Point2 => [width * along, height * 0.36 * (1 - along ** 1.6) * (0.85 + 0.15 * getScallop(along * 5))]);
  addPiece(builder, scaleColor(color, 0.7), [[0, -2], ...mound, [width, -2]], {level: -1});
  sampleRange(Math.round(width / 9), (along, index) => {
    const startAngle = interpolate(-6, 26, along) + random.nextBetween(-7, 7);
    const stem = {length: height * interpolate(0.9, 0.3, along ** 0.7) * random.nextBetween(0.85, 1.05), startAngle, endAngle: startAngle + random.nextBetween(20, 50)};
    builder.addAtPose({x: width * 0.78 * along, z: (index % 3) * 2.4}, () => addSprig(builder, stem, scaleColor(color, random.nextBetween(0.82, 1.25))));
  });
}

/** Runs `addOrnament` at `count` spread points of a thicket's face. */
function scatterOrnaments(builder: Builder, {width, height}: CutoutOptions, count: number, addOrnament: (size: number) => void): void {
  const {random} = builder;
  sampleRange(count, (along, index) => {
    const y = height * interpolate(0.72, 0.26, along) * (index % 2 === 0 ? 1 : 0.55) * random.nextBetween(0.85, 1.1);
    builder.addAtPose({x: width * interpolate(0.16, 0.72, along), y, z: 6.5, roll: random.nextBetween(-25, 25)}, () => addOrnament(random.nextBetween(0.75, 1.15)));
  });
}

export function buildLeafThicket(builder: Builder, options: CutoutOptions): void {
  addThicket(builder, options, options.color, addLeafySprig);
}

export function buildPalmThicket(builder: Builder, options: CutoutOptions): void {
  addThicket(builder, options, options.color, (_builder, stem, color) =>
    addFeatheredSprig(builder, {...stem, length: stem.length * 1.15, endAngle: stem.endAngle + 25}, color, 0.24),
  );
}

export function buildGrassThicket(builder: Builder, options: CutoutOptions): void {
  addThicket(builder, options, options.color, addBlade);
}

/** Reeds of `color`, some of which carry a bulrush's head. */
export function buildReedThicket(builder: Builder, options: CutoutOptions): void {
  addThicket(builder, options, options.color, (_builder, stem, color) => {
    addBlade(builder, stem, color);
    const stalk = {length: stem.length * 1.05, startAngle: stem.startAngle - 4, endAngle: stem.startAngle + 8};
    addStem(builder, stalk, color);
    forEachNode(builder, stalk, STEM_POINT_COUNT, () => addPiece(builder, {color: 0xb06038, material: 'fabric'}, createRoundedRectangle(1.7, 6, 0.8), {level: 0.8}));
  });
}

/** Leaves with blossoms of `color`. */
export function buildFlowerThicket(builder: Builder, options: CutoutOptions): void {
  addThicket(builder, options, LEAF_GREEN, addLeafySprig);
  scatterOrnaments(builder, options, builder.random.nextInteger(3, 5), size =>
    addRosette(builder, mixColors(options.color, CREAM, (1.15 - size) / 2), 3.4 * size ** 1.6, {level: 0}),
  );
}

/** Fir branches with berries of `color`. */
export function buildFirThicket(builder: Builder, options: CutoutOptions): void {
  addThicket(builder, options, FIR_GREEN, (_builder, stem, color) => addFeatheredSprig(builder, stem, color, 0.12));
  scatterOrnaments(builder, options, 4, size => {
    for (const [x, y] of listPoints([-1, 0], [1, 0.2], [0, 1.6])) addPiece(builder, {color: options.color, material: 'fabric'}, createCircle(0.95 * size, 12), {x, y});
  });
}

/** A round bush of three sheets, with blossoms of `color`. */
export function buildFlowerHedge(builder: Builder, {width, height, color}: CutoutOptions): void {
  const {random} = builder;
  listPoints([0, 1], [-0.24, 0.68], [0.26, 0.56]).forEach(([offset, size], index) => {
    const outline = createRadialOutline(84, angle => size * (0.88 + 0.12 * getScallop(angle / 26))).map(([x, y]): Point2 => [
      width * (offset + x * 0.42),
      height * Math.max(-0.1, y),
    ]);
    addPiece(builder, {color: scaleColor(LEAF_GREEN, 0.8 + index * 0.2), material: 'foliage'}, outline, {level: index * 1.2});
  });
  sampleRange(7, (along, index) => {
    const y = height * (0.2 + (index % 2) * 0.5 * getSine(180 * along)) * random.nextBetween(0.8, 1.2);
    addRosette(builder, mixColors(color, CREAM, random.nextBetween(0, 0.35)), height * random.nextBetween(0.15, 0.22), {x: width * (along - 0.5) * 0.72, y, level: 3});
  });
}
