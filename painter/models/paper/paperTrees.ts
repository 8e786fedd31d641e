import {
  type Builder,
  type Color,
  createArc,
  createCircle,
  FULL_TURN_DEGREES,
  getCosine,
  getSine,
  interpolate,
  listPoints,
  type Point2,
  type Pose,
  type Range,
  sampleRange,
  scaleColor,
  scalePolygon,
  smoothCurve,
} from '@veduta/painter/models/kit';
import {DECIDUOUS_SPECIES} from '@veduta/painter/models/nature/deciduousTrees';
import type {FoliageState} from '@veduta/painter/models/nature/foliage';
import type {TreeSpecies} from '@veduta/painter/models/nature/trees';
import {addFoldedPiece, addPiece, createBand, createHalfLeaf, createRadialOutline, getScallop} from '@veduta/painter/models/paper/pieces';

const TRUNK_BROWN: Color = 0x6d4c48;
const NEEDLE_GREENS = [0x2c7460, 0x38846a, 0x246454];
const PALM_GREENS = [0x3c9c5c, 0x58b060, 0x2c8458];

/** A crown radius of 1 is about 4 view units, so levels are scaled down to keep the gaps between pieces. */
const LEVEL_SCALE = 0.3;

/** `[x, y, size]` of the clumps of leaves that are glued onto a crown, as fractions of its radii. */
const CROWN_CLUMPS = listPoints([-0.08, 0.46, 0.58], [0.52, -0.08, 0.52], [-0.5, -0.24, 0.54]);

interface RoundTree {
  bark: Color;
  color: Color;
  /** The crown's horizontal and vertical radii. */
  crown: Point2;
  crownHeight: number;
}

function addStem(builder: Builder, color: Color, path: readonly Point2[], [baseWidth, tipWidth]: Range, level = 1): void {
  const outline = createBand(smoothCurve(path), along => interpolate(baseWidth, tipWidth, along));
  addPiece(builder, color, outline, {level});
}

function addScallopedCrown(builder: Builder, color: Color, [radiusX, radiusY]: Point2, pose: Pose & {level?: number}): void {
  const lobeCount = builder.random.pickItem([8, 10, 12]);
  const outline = createRadialOutline(lobeCount * 8, angle => 0.88 + 0.12 * getScallop((angle * lobeCount) / FULL_TURN_DEGREES + 0.5));
  addFoldedPiece(builder, color, scalePolygon(outline.slice(0, outline.length / 2 + 1), radiusX, radiusY), pose);
}

function addRoundTree(builder: Builder, {bark, color, crown, crownHeight}: RoundTree): void {
  addScallopedCrown(builder, scaleColor(color, 0.8), crown, {y: crownHeight});
  addStem(builder, bark, listPoints([0, -0.4], [0, crownHeight + crown[1] * 0.2]), [0.2, 0.06], 0.5);
  const side = builder.random.pickItem([-1, 1]);
  CROWN_CLUMPS.forEach(([x, y, size], index) => {
    addScallopedCrown(builder, scaleColor(color, 1 + 0.22 * y - 0.1 * side * x), [crown[0] * size, crown[1] * size * 0.85], {
      x: side * x * crown[0],
      y: crownHeight + y * crown[1],
      level: 1.2 + index * 0.9,
    });
  });
}

function addBranch(builder: Builder, bark: Color, forkCount: number): void {
  addStem(builder, bark, listPoints([0, -0.1], [0, 1]), [0.2, 0.15]);
  if (forkCount === 0) return;
  for (const roll of [-28, 28]) {
    builder.addAtPose({y: 0.97, roll: roll + builder.random.nextBetween(-10, 10), scale: [0.7, 0.7, 1]}, () => addBranch(builder, bark, forkCount - 1));
  }
}

function addDeciduous(builder: Builder, species: keyof typeof DECIDUOUS_SPECIES, foliage: FoliageState): void {
  const {bark, crown, crownHeight, colors} = DECIDUOUS_SPECIES[species];
  if (foliage === 'bare') addBranch(builder, bark.color, 4);
  else addRoundTree(builder, {bark: bark.color, color: builder.random.pickItem(colors[foliage]), crown, crownHeight});
}

function addTieredConifer(builder: Builder): void {
  const color = builder.random.pickItem(NEEDLE_GREENS);
  addStem(builder, TRUNK_BROWN, listPoints([0, -0.4], [0, 0.6]), [0.2, 0.2], -1);
  for (let tier = 0; tier < 4; tier++) {
    const radius = 1 - tier * 0.19;
    const half = listPoints([0, -0.08], [radius * 0.6, -0.06], [radius, 0.04], [radius * 0.45, 0.5], [0, 1.1]);
    addFoldedPiece(builder, scaleColor(color, 1 + tier * 0.07), half, {y: 0.4 + tier * 0.57, level: tier * 1.4});
  }
}

/** A stone pine or an acacia: flat crowns on a forked trunk. */
function addUmbrellaTree(builder: Builder, color: Color, height: number): void {
  for (const [x, drop] of listPoints([-0.5, 0.62], [0.5, 0.55], [0, 0.36])) {
    addStem(builder, TRUNK_BROWN, listPoints([0, -0.4], [x * 0.12, height * 0.5], [x, height - drop]), [0.17, 0.06], -1);
    addScallopedCrown(builder, scaleColor(color, x === 0 ? 1.12 : 1), [0.66, 0.35], {x, y: height - drop, level: x === 0 ? 1 : 0});
  }
}

/** A feathered palm leaf that arches from the origin towards +x, about one unit long. */
export function createFrond(angle: number): Point2[] {
  const rib = sampleRange(25, (along): Point2 => [along * getCosine(angle), along * getSine(angle) - 0.42 * along ** 2]);
  return createBand(rib, along => 0.27 * getSine(180 * along ** 0.8) * (Math.round(along * 24) % 2 === 0 ? 1 : 0.55));
}

function addPalm(builder: Builder, lean: number): void {
  const x = lean * builder.random.pickItem([-1, 1]);
  const y = 2.35;
  addStem(builder, 0x9a7048, listPoints([0, -0.4], [x * 0.25, 1.1], [x, y]), [0.22, 0.12], -1);
  [-18, 14, 44, 72].forEach((angle, index) => {
    builder.addAtPose({x, y, scale: [1.15, 1.15, 1]}, () =>
      builder.mirrorX(() => addPiece(builder, PALM_GREENS[index % PALM_GREENS.length], createFrond(angle), {level: index * 0.5})),
    );
  });
  for (const offset of [-0.09, 0.09]) addPiece(builder, TRUNK_BROWN, createCircle(0.1, 10), {x: x + offset, y: y - 0.08, level: 2.5});
}

function addSaguaro(builder: Builder): void {
  addFoldedPiece(builder, 0x58a070, [[0, -0.4], [0.2, -0.4], ...createArc({radius: 0.2, startAngle: 0, endAngle: 90, center: [0, 1.8], pointCount: 5})], {level: 1});
  for (const [side, y] of listPoints([-1, 0.6], [1, 0.9])) {
    addStem(builder, 0x4c9468, listPoints([0, y], [side * 0.48, y + 0.12], [side * 0.55, y + 0.7]), [0.26, 0.26], 0);
    addPiece(builder, 0x4c9468, createCircle(0.13, 12), {x: side * 0.55, y: y + 0.7});
  }
}

function addBambooClump(builder: Builder): void {
  for (const roll of [-9, 1, 10]) {
    builder.addAtPose({roll}, () => {
      addStem(builder, 0x9cb858, listPoints([0, -0.4], [0, 2.6]), [0.1, 0.05], 0);
      for (let node = 0; node < 7; node++) addFoldedPiece(builder, PALM_GREENS[node % 3], createHalfLeaf(0.7, 0.18), {y: 1 + node * 0.25, roll: node % 2 ? 55 : -55, level: 1});
    });
  }
}

const PAPER_TREES: Record<TreeSpecies, (builder: Builder, foliage: FoliageState) => void> = {
  broadleaf: (builder, foliage) => addDeciduous(builder, 'broadleaf', foliage),
  cherry: (builder, foliage) => addDeciduous(builder, 'cherry', foliage),
  birch: (builder, foliage) => addDeciduous(builder, 'birch', foliage),
  jacaranda: (builder, foliage) => addDeciduous(builder, 'jacaranda', foliage),
  conifer: addTieredConifer,
  cypress: builder => addFoldedPiece(builder, builder.random.pickItem(NEEDLE_GREENS), createHalfLeaf(3.8, 0.95), {y: -0.3}),
  olive: builder => addRoundTree(builder, {bark: TRUNK_BROWN, color: builder.random.pickItem([0x94ac78, 0x80a070]), crown: [0.95, 0.68], crownHeight: 1.2}),
  tropical: builder => addRoundTree(builder, {bark: TRUNK_BROWN, color: builder.random.pickItem(PALM_GREENS), crown: [1.15, 0.88], crownHeight: 1.7}),
  stonePine: builder => addUmbrellaTree(builder, 0x3c8058, 3),
  acacia: builder => addUmbrellaTree(builder, 0x7c9c48, 2.1),
  coconutPalm: builder => addPalm(builder, 0.35),
  datePalm: builder => addPalm(builder, 0.08),
  cactus: addSaguaro,
  scrub: builder => addScallopedCrown(builder, builder.random.pickItem([0x6c9c5c, 0x88a860, 0x4c8c60]), [0.95, 0.7], {y: 0.05}),
  bamboo: addBambooClump,
};

/** A flat tree of the same size as its solid counterpart. Its trunk continues below y = 0, behind the ground. */
export function addPaperTree(builder: Builder, {species, foliage, radius}: {species: TreeSpecies; foliage: FoliageState; radius: number}): void {
  builder.addAtPose({scale: [radius, radius, Math.max(1, radius * LEVEL_SCALE)]}, () => PAPER_TREES[species](builder, foliage));
}
