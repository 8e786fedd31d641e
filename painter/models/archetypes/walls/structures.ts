import {isMasonry, type Palette} from '@veduta/painter/models/archetypes/palette';
import {addCliff, addWoodedMound} from '@veduta/painter/models/archetypes/volumes/landforms';
import {getPlanAt, listWallSections, type Walls} from '@veduta/painter/models/archetypes/volumes/resolveStages';
import {createSection, getMinSpan, measurePolygon, subdivideLoop} from '@veduta/painter/models/archetypes/volumes/sections';
import {FACADE_STYLES, type FacadeStyle, type FacadeType, isFacadeType} from '@veduta/painter/models/archetypes/walls/facadeStyles';
import {addMasonry, countWallBays} from '@veduta/painter/models/archetypes/walls/masonry';
import type {WallArea} from '@veduta/painter/models/archetypes/walls/openings';
import {addWallPattern} from '@veduta/painter/models/archetypes/walls/wallPatterns';
import {addWaterfall} from '@veduta/painter/models/archetypes/walls/waterfall';
import {
  type ArchShape,
  type Builder,
  clamp,
  createArch,
  getLength,
  insetPolygon,
  interpolatePoints,
  liftOutline,
  liftPlan,
  listPoints,
  movePolygon,
  type Point2,
  type Polygon,
  type Pose,
  sampleRange,
  shadeSurface,
  subtractVectors,
  type SurfacePattern,
} from '@veduta/painter/models/kit';
import {addBasin, addDiagrid, addGlassTower, addLattice, addPeristyle, addTimberStorey, type GlassTowerOptions} from '@veduta/painter/models/parts';

type AddStructure = (builder: Builder, palette: Palette, walls: Walls) => void;

const DEFAULT_COLUMN_SPACING = 1.9;
/** The size of a gate's side arches, as a fraction of its middle arch. */
const SIDE_ARCH_FRACTION = 0.62;
const MIN_PANELED_PIER_WIDTH = 2.4;

function getTowerOptions(walls: Walls): GlassTowerOptions {
  const {height, slope = 0} = walls.stage;
  return {plan: fraction => getPlanAt(walls, fraction), height, roofSlope: slope / walls.base.width, storeyHeight: 2.2};
}

const addCurtainWall: AddStructure = (builder, palette, walls) => {
  const {color, twist, bulge, pattern} = walls.stage;
  const glass = color === undefined ? palette.glass : {...palette.glass, color: palette.wall.color};
  // A curved mullion needs a beam for every storey, which the triangle budget cannot afford.
  const mullions = twist || bulge ? undefined : shadeSurface(glass, 1.4);
  addGlassTower(builder, glass, {...getTowerOptions(walls), mullions, spandrels: pattern === 'bands' ? palette.trim : undefined});
};

const addBracedCurtainWall: AddStructure = (builder, palette, walls) => {
  const {height, rows = Math.max(1, Math.round(height / walls.base.width))} = walls.stage;
  addCurtainWall(builder, palette, walls);
  addDiagrid(builder, palette.trim, {...getTowerOptions(walls), tierCount: rows, thickness: 0.42});
};

function measureColumns({stage: {height, bays}, base}: Walls): {spacing: number; columnRadius: number} {
  const spacing = bays && base.form !== 'radial' ? base.width / bays : Math.max(DEFAULT_COLUMN_SPACING, height / 4.5);
  return {spacing, columnRadius: Math.min(height / 16, spacing * 0.22, getMinSpan(base) * 0.12)};
}

const addOpenColumns: AddStructure = (builder, {trim}, walls) => {
  const {spacing, columnRadius} = measureColumns(walls);
  addPeristyle(builder, trim, {plan: insetPolygon(walls.base.plan, columnRadius * 1.2), height: walls.stage.height, columnRadius, spacing});
};

const addColonnadedCore: AddStructure = (builder, palette, walls) => {
  const {width, depth, spec} = walls.base;
  const recess = Math.min(measureColumns(walls).columnRadius * 7, getMinSpan(walls.base) * 0.36);
  const core = createSection([width - recess, depth - recess], {...spec, thickness: spec.thickness && spec.thickness - recess});
  addMasonry(builder, {...palette, wall: shadeSurface(palette.wall, 0.84)}, {stage: {height: walls.stage.height * 0.86}, base: core, top: core}, 'arches');
  addOpenColumns(builder, palette, walls);
};

const addStilts: AddStructure = (builder, {wall}, walls) => {
  const {height} = walls.stage;
  const [feet, heads] = [0, 1].map(fraction => liftPlan(insetPolygon(getPlanAt(walls, fraction), 0.5), fraction * height));
  const thickness = clamp(height * 0.09, 0.5, 1.3);
  feet.forEach((foot, index) => {
    const next = (index + 1) % feet.length;
    const count = countWallBays(builder, walls, {index, width: getLength(subtractVectors(feet[next], foot))}, 4);
    for (let post = 0; post < count; post++) {
      builder.addBeam(wall, {from: interpolatePoints(foot, feet[next], post / count), to: interpolatePoints(heads[index], heads[next], post / count), thickness});
    }
  });
};

function addSunkenPanel(builder: Builder, {wall, trim}: Pick<Palette, 'wall' | 'trim'>, options: Pose & WallArea): void {
  const outline = createArch({width: options.width, height: options.height, shape: 'flat'});
  builder.addShape(shadeSurface(wall, 0.88), {...options, outline});
  builder.addWire(trim, {...options, path: liftOutline(outline), thickness: 0.16, isClosed: true});
}

/** The plinth and the impost of each pier between `arches`, and the keystone of each arch. */
function addArchMoldings(builder: Builder, {wall, trim}: Palette, {width, height, depth}: WallArea & {depth: number}, arches: readonly Polygon[]): void {
  const jambs = [-width / 2, ...arches.flatMap(arch => [arch[0][0], arch[arch.length - 1][0]]), width / 2];
  const springings = arches.map(arch => arch[1][1]);
  for (let pier = 0; pier <= arches.length; pier++) {
    const [left, right] = jambs.slice(pier * 2);
    const band = {width: right - left + 0.2, depth: depth + 0.3, x: (left + right) / 2};
    const springing = Math.min(...springings.slice(Math.max(0, pier - 1), pier + 1));
    builder.addBox(shadeSurface(wall, 0.88), {...band, height: Math.min(1, height * 0.09)});
    builder.addBox(trim, {...band, height: Math.min(0.36, height * 0.05), y: springing - 0.2});
    if (right - left < MIN_PANELED_PIER_WIDTH) continue;
    const panel = {width: (right - left) * 0.5, height: springing * 0.56, x: band.x, y: springing * 0.26, z: depth / 2};
    builder.mirrorZ(() => addSunkenPanel(builder, {wall, trim}, panel));
  }
  for (const arch of arches) {
    const [x, y] = arch[Math.floor(arch.length / 2)];
    const size = Math.min((arch[arch.length - 1][0] - arch[0][0]) * 0.2, height - y, 1.2);
    if (arch.length > 4) builder.addBox(trim, {width: size * 0.7, height: size, depth: depth + 0.44, x, y: y - size * 0.15});
  }
}

/** Ashlar on the piers and above the arches. */
function addPierBlocks(builder: Builder, palette: Palette, area: WallArea, arches: readonly Polygon[]): void {
  const holes = arches.map(arch => ({x: (arch[0][0] + arch[arch.length - 1][0]) / 2, y: 0, width: arch[arch.length - 1][0] - arch[0][0], height: measurePolygon(arch)[1]}));
  if (palette.wall.material !== 'plaster') addWallPattern(builder, palette, 'ashlar', area, holes);
}

/** A wall along x, centered on z, that is pierced by `arches`. */
function addPiercedWall(builder: Builder, palette: Palette, {width, height, depth}: WallArea & {depth: number}, arches: readonly Polygon[]): void {
  const {wall, trim} = palette;
  if (isMasonry(wall)) {
    builder.addMolding(() => {
      addArchMoldings(builder, palette, {width, height, depth}, arches);
      builder.mirrorZ(() => builder.addAtPose({z: depth / 2}, () => builder.addIfFacingCamera([0, 0, 1], () => addPierBlocks(builder, palette, {width, height}, arches))));
    });
  }
  builder.addExtrusion(wall, {outline: listPoints([-width / 2, 0], ...arches.flat(), [width / 2, 0], [width / 2, height], [-width / 2, height]), depth});
  const thickness = Math.min(0.6, 0.1 + (width / arches.length) * 0.035);
  builder.addTrim(() => builder.mirrorZ(() => arches.forEach(arch => builder.addWire(trim, {path: liftOutline(arch, depth / 2), thickness, depth: 0.25}))));
}

function listEqualArches({width, height}: WallArea, count: number, opening: Point2, shape: ArchShape): Polygon[] {
  const arch = createArch({width: (width / count) * opening[0], height: height * opening[1], shape});
  return sampleRange(count, (_fraction, index) => movePolygon(arch, ((index + 0.5) / count - 0.5) * width, 0));
}

const addOpenArcade: AddStructure = (builder, palette, walls) => {
  const {height, opening = [0.58, 0.84]} = walls.stage;
  const depth = clamp(getMinSpan(walls.base) * 0.14, 0.4, 2);
  builder.forEachEdge(walls.base.plan, edge => {
    const area = {width: edge.width - 0.02, height, depth};
    const arches = listEqualArches(area, Math.max(1, countWallBays(builder, walls, edge, 3)), opening, palette.arch);
    builder.addAtPose({z: -depth / 2}, () => addPiercedWall(builder, palette, area, arches));
  });
};

const addViaduct: AddStructure = (builder, palette, {stage, base: {width, depth}}) => {
  const {height, opening = [0.72, 0.88], bays = Math.max(1, Math.round(width / 4))} = stage;
  addPiercedWall(builder, palette, {width, height, depth}, listEqualArches({width, height}, bays, opening, palette.arch));
};

const addGate: AddStructure = (builder, palette, {stage, base: {width, depth}}) => {
  const {height, bays = 1, opening = [bays === 1 ? 0.46 : 0.8, 0.8]} = stage;
  const listArches = (scale: number): Polygon[] => listEqualArches({width, height}, bays, [opening[0] * scale, opening[1] * scale], palette.arch);
  const middleIndex = Math.floor(bays / 2);
  const arches = bays % 2 === 0 ? listArches(1) : listArches(SIDE_ARCH_FRACTION).with(middleIndex, listArches(1)[middleIndex]);
  addPiercedWall(builder, palette, {width, height, depth}, arches);
  builder.addLight({radius: width, y: height / 2});
};

const addLatticeWalls: AddStructure = (builder, {wall, accent}, walls) => {
  const {height, pattern, rows = clamp(Math.round((2 * height) / (walls.base.width + walls.top.width)), 1, 10)} = walls.stage;
  const getRowSurface: SurfacePattern = row => (pattern === 'bands' && row % 2 === 1 ? accent : wall);
  addLattice(builder, getRowSurface, {sections: listWallSections(walls, rows + 1), thickness: clamp(getMinSpan(walls.base) * 0.12, 0.3, 0.7)});
};

const addSteps: AddStructure = (builder, {wall}, walls) => {
  const {height, rows = Math.max(2, Math.round(height / 0.4))} = walls.stage;
  sampleRange(rows, (fraction, step) => builder.addPrism(wall, {plan: getPlanAt(walls, fraction), height: height / rows, y: (step * height) / rows}));
};

/** Courses of large blocks that curve outwards towards the ground. */
const addRampart: AddStructure = (builder, {wall}, walls) => {
  const {height} = walls.stage;
  const blocksPerUnit = builder.includesPart('molding') ? 1.6 : 1;
  const blockCount = walls.base.width * 2.4 * blocksPerUnit;
  const sections = sampleRange(Math.ceil(height * blocksPerUnit) + 1, fraction =>
    subdivideLoop(liftPlan(getPlanAt(walls, 1 - (1 - fraction) ** 1.7), fraction * height), blockCount),
  );
  builder.addSkin(() => shadeSurface(wall, builder.random.nextBetween(0.84, 1.08)), {sections});
};

interface Structure {
  add: AddStructure;
  hasCornice?: boolean;
  /** Its top is a flat roof, unless the stage has another. */
  hasRoofDeck?: boolean;
}

/** The facades that replace solid walls. */
export type StructureType =
  | 'curtainWall'
  | 'diagrid'
  | 'colonnade'
  | 'columns'
  | 'stilts'
  | 'arcade'
  | 'viaduct'
  | 'gate'
  | 'timber'
  | 'lattice'
  | 'steps'
  | 'rampart'
  | 'basin'
  | 'cliff'
  | 'woods'
  | 'waterfall';

const STRUCTURES: Record<StructureType, Structure> = {
  curtainWall: {add: addCurtainWall, hasRoofDeck: true},
  diagrid: {add: addBracedCurtainWall, hasRoofDeck: true},
  colonnade: {add: addColonnadedCore, hasCornice: true, hasRoofDeck: true},
  columns: {add: addOpenColumns},
  stilts: {add: addStilts},
  arcade: {add: addOpenArcade, hasCornice: true, hasRoofDeck: true},
  viaduct: {add: addViaduct, hasCornice: true},
  gate: {add: addGate, hasCornice: true, hasRoofDeck: true},
  timber: {add: (builder, {wall, trim}, {stage, base}) => addTimberStorey(builder, trim, {plan: base.plan, height: stage.height, wall})},
  lattice: {add: addLatticeWalls},
  steps: {add: addSteps},
  rampart: {add: addRampart},
  cliff: {add: addCliff},
  woods: {add: addWoodedMound},
  waterfall: {add: addWaterfall},
  basin: {add: (builder, {trim}, {stage, base}) => addBasin(builder, trim, {plan: base.plan, height: stage.height})},
};

/** Returns how walls with `facade` are built and finished. */
export function getStructure(facade: FacadeType | StructureType | undefined): Structure {
  if (facade === undefined) return {add: addMasonry, hasCornice: true};
  if (!isFacadeType(facade)) return STRUCTURES[facade];
  const {isModern = false}: FacadeStyle = FACADE_STYLES[facade];
  return {add: (builder, palette, walls) => addMasonry(builder, palette, walls, facade), hasCornice: !isModern, hasRoofDeck: true};
}
