import type {CivicScheme} from '@veduta/painter/models/houses/civic/scheme';
import {
  type ArchOptions,
  type Builder,
  createArch,
  insetPolygon,
  listPoints,
  movePolygon,
  type Polygon,
  type Pose,
  sampleRange,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addArcade, addBand, addColumn, addCornice, addWindow, LAMP_GLASS} from '@veduta/painter/models/parts';

const REVEAL_DEPTH = 0.4;
const CORNER_PIER_WIDTH = 0.7;
const FRAME_WIDTH = 0.15;
const COURSE_HEIGHT = 0.7;
export const ENTABLATURE_HEIGHT = 1.2;

export interface StoreyOptions extends Pose {
  plan: Polygon;
  height: number;
  /** The approximate width of a bay. The default is 2.4. */
  spacing?: number;
  /** `rusticated` is a ground floor, and `louvered` has no glass. The default is `pilastered`. */
  finish?: 'rusticated' | 'pilastered' | 'louvered';
}

/** A flat frame around the sides and the head of an opening. */
function addArchivolt(builder: Builder, surface: Surface, opening: ArchOptions): void {
  const outerEdge = createArch({...opening, width: opening.width + 2 * FRAME_WIDTH, height: opening.height + FRAME_WIDTH});
  builder.addShape(surface, {outline: [...outerEdge, ...createArch(opening).toReversed()]});
}

function addGlazing(builder: Builder, {arch, trim}: CivicScheme, width: number, height: number): void {
  addWindow(builder, {width: width * 0.8, height: height * 0.88, shape: arch});
  builder.addTrim(() => {
    builder.addPanel(trim, {width: 0.09, height: height * 0.88, layer: 3});
    builder.addPanel(trim, {width, height: 0.09, y: height * 0.6, layer: 3});
  });
}

function addPiercedWall(builder: Builder, scheme: CivicScheme, wall: Surface, length: number, {height, spacing = 2.4, finish = 'pilastered'}: StoreyOptions): void {
  const {trim, arch} = scheme;
  const bays = {length: length - CORNER_PIER_WIDTH, count: builder.countBays(length - CORNER_PIER_WIDTH, spacing)};
  const bayWidth = bays.length / bays.count;
  const opening = {width: Math.min(bayWidth * 0.52, height * 0.42), height: height * 0.68, shape: arch};
  const sill = height * 0.17;
  const outline = createArch(opening);
  const holes = sampleRange(bays.count, (_fraction, index) => movePolygon(outline, (index + 0.5) * bayWidth - bays.length / 2, sill));
  const half = length / 2 - 0.01;

  builder.addExtrusion(wall, {outline: listPoints([-half, 0], [half, 0], [half, height], [-half, height]), holes, depth: REVEAL_DEPTH, z: -REVEAL_DEPTH / 2});
  builder.repeatAlong({...bays, y: sill}, () => {
    if (finish !== 'louvered') builder.addAtPose({z: -REVEAL_DEPTH}, () => addGlazing(builder, scheme, opening.width, opening.height));
    builder.addTrim(() => {
      addArchivolt(builder, trim, opening);
      builder.addBox(trim, {width: opening.width + 0.45, height: 0.18, depth: 0.45, y: -0.18});
    });
  });
  builder.repeatAlong({...bays, includesEnds: true}, () => {
    if (finish === 'rusticated') {
      const joint = {width: Math.min(CORNER_PIER_WIDTH, bayWidth - opening.width), height: 0.1};
      for (let y = COURSE_HEIGHT; y < height - 0.2; y += COURSE_HEIGHT) builder.addTrim(() => builder.addPanel(shadeSurface(wall, 0.72), {...joint, y}));
      return;
    }
    const width = Math.min(0.42, bayWidth * 0.2);
    builder.addBox(trim, {width, height, depth: 0.36});
    builder.addTrim(() => builder.addBox(trim, {width: width + 0.2, height: 0.28, depth: 0.54, y: height - 0.42}));
  });
}

/** One storey with recessed openings, on a string course. */
export function addStorey(builder: Builder, scheme: CivicScheme, options: StoreyOptions): void {
  const {plan, height, finish} = options;
  const isGroundFloor = finish === 'rusticated';
  const wall = isGroundFloor ? scheme.base : scheme.wall;
  builder.addAtPose(options, () => {
    builder.addByDetail('feature', {
      simple: () => builder.addPrism(wall, {plan, height}),
      detailed() {
        builder.addPrism(scheme.recess, {plan: insetPolygon(plan, REVEAL_DEPTH), height});
        builder.forEachFacade(plan, ({width}) => addPiercedWall(builder, scheme, wall, width, options));
      },
    });
    addBand(builder, isGroundFloor ? shadeSurface(wall, 0.8) : scheme.trim, {plan, height: isGroundFloor ? 0.5 : 0.32, projection: 0.24, y: isGroundFloor ? 0 : -0.12});
  });
}

/** A colored frieze under a bracketed cornice, `ENTABLATURE_HEIGHT` high in all. */
export function addEntablature(builder: Builder, {trim, inlay}: CivicScheme, options: Pose & {plan: Polygon}): void {
  const {plan} = options;
  builder.addAtPose(options, () => {
    builder.addPrism(inlay, {plan, height: ENTABLATURE_HEIGHT - 0.1});
    addBand(builder, trim, {plan, height: 0.2, projection: 0.2});
    addCornice(builder, trim, {plan, height: 0.45, projection: 0.55, y: ENTABLATURE_HEIGHT - 0.45});
    builder.addTrim(() =>
      builder.forEachFacade(plan, ({width}) => builder.repeatAlong({length: width, spacing: 0.9}, () => builder.addBox(trim, {width: 0.2, height: 0.5, depth: 0.5, y: 0.42}))),
    );
  });
}

/** Arches on columns, before a shaded wall with glazed doors. */
export function addArcadedStorey(builder: Builder, scheme: CivicScheme, options: Omit<StoreyOptions, 'finish'>): void {
  const {plan, height, spacing = 2.7} = options;
  const {wall, trim, recess, arch} = scheme;
  builder.addAtPose(options, () => {
    builder.addPrism(recess, {plan: insetPolygon(plan, 0.9), height});
    builder.forEachEdge(plan, ({width}) =>
      addArcade(builder, wall, {length: width - 0.02, height, depth: 0.5, count: Math.max(1, Math.round(width / spacing)), shape: arch, z: -0.25}),
    );
    builder.forEachFacade(plan, ({width}) => {
      const count = Math.max(1, Math.round(width / spacing));
      builder.repeatAlong({length: width, count}, bay => {
        builder.addTrim(() => addArchivolt(builder, trim, {width: bay.width * 0.68, height: height * 0.8, shape: arch}));
        addWindow(builder, {width: bay.width * 0.32, height: height * 0.52, shape: arch, z: -0.9});
      });
      builder.addFeature(() => builder.repeatAlong({length: width, count}, bay => addColumn(builder, trim, {height, columnRadius: 0.2, x: -bay.width / 2, z: 0.08})));
    });
  });
}

/** A stage that the sky shows through, around a lamp. */
export function addOpenStage(builder: Builder, {wall, trim, recess, arch}: CivicScheme, options: Pose & {plan: Polygon; height: number; archCount: number}): void {
  const {plan, height, archCount} = options;
  builder.addAtPose(options, () => {
    builder.forEachEdge(plan, ({width}) => addArcade(builder, wall, {length: width - 0.02, height, depth: 0.35, count: archCount, shape: arch, fill: [0.6, 0.82], z: -0.18}));
    builder.addCylinder(recess, {radius: Math.hypot(...plan[0]) * 0.42, height, sides: 8});
    builder.addFeature(() => {
      builder.repeatAt(plan, () => addColumn(builder, trim, {height, columnRadius: 0.19}));
      builder.addCylinder(LAMP_GLASS, {radius: Math.hypot(...plan[0]) * 0.44, height: height * 0.14, sides: 8, y: height * 0.4});
    });
    addCornice(builder, trim, {plan, height: 0.4, projection: 0.4, y: height - 0.2});
  });
}
