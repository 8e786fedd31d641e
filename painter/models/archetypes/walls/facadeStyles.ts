import {type AddToWall, addTracery, type Opening, type WallArea} from '@veduta/painter/models/archetypes/walls/openings';
import {type ArchShape, createTriangle, listPoints, type Point2, sampleRange, scalePolygon} from '@veduta/painter/models/kit';
import {addColumn, addStatuette} from '@veduta/painter/models/parts';

export interface FacadeStyle {
  /** The approximate width of a bay. */
  spacing: number;
  /** The approximate height of a row. Without it a stage has one row. */
  rowHeight?: number;
  /** A modern facade has no cornice or string courses. */
  isModern?: boolean;
  /** The openings in one bay of one row. */
  listOpenings: (cell: WallArea, arch: ArchShape) => Opening[];
  decorateCell?: AddToWall;
  /** Stands between the bays, over the whole height. */
  addDivider?: AddToWall;
}

function createSash({width, height}: WallArea): Opening {
  return {x: 0, y: height * 0.24, width: Math.min(1.2, width * 0.44), height: Math.min(2.3, height * 0.52), hasBars: true};
}

function createArched({width, height}: WallArea, shape: ArchShape, widthFraction: number, fill?: Opening['fill']): Opening {
  return {x: 0, y: height * 0.16, width: Math.min(width * widthFraction, height * 0.46), height: height * 0.68, shape, fill, hasBars: !fill};
}

function createPane({width, height}: WallArea, [widthFraction, heightFraction]: Point2): Opening {
  return {x: 0, y: (height * (1 - heightFraction)) / 2, width: width * widthFraction, height: height * heightFraction, fill: 'tintedGlass', hasFrame: false};
}

function repeatOpening(opening: Opening, count: number, gap: number): Opening[] {
  return sampleRange(count, (_fraction, index) => ({...opening, x: (index - (count - 1) / 2) * (opening.width + gap)}));
}

const addWindowPediment: AddToWall = (builder, {trim}, cell) => {
  const {y, width, height} = createSash(cell);
  builder.addExtrusion(trim, {outline: createTriangle(width * 1.7, width * 0.45), depth: 0.5, y: y + height + 0.16});
};

const addShutters: AddToWall = (builder, {accent}, cell) => {
  const {y, width, height} = createSash(cell);
  builder.mirrorX(() => builder.addPanel(accent, {width: width * 0.42, height, x: width * 0.78, y, layer: 4}));
};

const addBalconyFront: AddToWall = (builder, {trim}, {width, height}) => builder.addBox(trim, {width: width * 0.86, height: height * 0.3, depth: 0.7, z: 0.35});

const addHalfTimbering: AddToWall = (builder, {accent}, {width, height}) => {
  for (const y of [0, height * 0.15]) builder.addPanel(accent, {width, height: 0.16, y});
  builder.mirrorX(() => {
    builder.addPanel(accent, {width: 0.2, height, x: width / 2});
    builder.addShape(accent, {outline: scalePolygon(listPoints([0.24, 0], [0.32, 0], [0.52, 1], [0.44, 1]), width, height)});
  });
};

const addNicheStatue: AddToWall = (builder, {trim}, {width, height}) => addStatuette(builder, trim, {height: Math.min(width * 1.3, height * 0.56), y: height * 0.16, z: 0.1});

/** A painted figure under a small shrine roof. */
const addShrine: AddToWall = (builder, {wall, trim, accent, roof}, {width, height}) => {
  const surfaces = [wall, trim, accent, roof];
  addStatuette(builder, builder.random.pickItem(surfaces), {height: height * 0.78, z: 0.3});
  builder.addCylinder(builder.random.pickItem(surfaces), {radius: width * 0.55, topRadius: width * 0.2, height: height * 0.36, sides: 4, y: height * 0.86, z: 0.1});
};

const addButtress: AddToWall = (builder, {trim}, {height}) =>
  builder.addExtrusion(trim, {outline: listPoints([0, 0], [0.7, 0], [0.6, height * 0.55], [0.3, height], [0, height]), depth: 0.45, yaw: -90});

const addPilaster: AddToWall = (builder, {trim}, bay) => {
  const width = Math.min(0.7, bay.width * 0.22);
  builder.addBox(trim, {width, height: bay.height, depth: 0.5});
  builder.addFineDetail(() => [0, bay.height - 0.3].forEach(y => builder.addBox(trim, {width: width + 0.2, height: 0.3, depth: 0.7, y})));
};

const addLoggiaShaft: AddToWall = (builder, {trim}, {width, height}) =>
  builder.addMolding(() => builder.addCylinder(trim, {radius: Math.min(0.3, width * 0.07), height, sides: 6, z: 0.08}));

const addColumnPair: AddToWall = (builder, {trim}, {width, height}) =>
  builder.mirrorX(() => addColumn(builder, trim, {height, columnRadius: Math.min(width * 0.09, height / 16), x: Math.min(width * 0.12, height / 11), z: 0.2}));

export const FACADE_STYLES = {
  windows: {spacing: 1.7, rowHeight: 2.3, listOpenings: cell => [createSash(cell)]},
  pedimented: {spacing: 2.4, rowHeight: 3.6, listOpenings: cell => [createSash(cell)], decorateCell: addWindowPediment},
  shuttered: {spacing: 2.3, rowHeight: 2.8, listOpenings: cell => [createSash(cell)], decorateCell: addShutters},
  mullioned: {spacing: 2.8, rowHeight: 3.2, listOpenings: cell => repeatOpening({...createSash(cell), width: cell.width * 0.17, hasBars: false}, 3, cell.width * 0.05)},
  halfTimbered: {spacing: 2, rowHeight: 2.5, listOpenings: cell => [createSash(cell)], decorateCell: addHalfTimbering},
  slits: {spacing: 3.8, rowHeight: 4.5, listOpenings: cell => [{...createArched(cell, 'flat', 0.13, 'dark'), y: cell.height * 0.4, height: cell.height * 0.3, hasFrame: false}]},
  arches: {spacing: 2.4, listOpenings: (cell, arch) => [createArched(cell, arch, 0.44)]},
  pairedArches: {
    spacing: 3.6,
    rowHeight: 4.5,
    listOpenings: (cell, arch) => repeatOpening({...createArched(cell, arch, 0.22, 'dark'), height: cell.height * 0.55}, 2, cell.width * 0.07),
  },
  blindArches: {spacing: 2.2, listOpenings: (cell, arch) => [createArched(cell, arch, 0.7, 'blind')]},
  belfry: {spacing: 2, listOpenings: (cell, arch) => [createArched(cell, arch, 0.58, 'dark')]},
  loggia: {
    spacing: 2,
    listOpenings: (cell, arch) => [{...createArched(cell, arch, 1, 'dark'), y: cell.height * 0.04, width: cell.width * 0.72, height: cell.height * 0.82}],
    addDivider: addLoggiaShaft,
  },
  lancets: {
    spacing: 3,
    listOpenings: (cell, arch) => [createArched(cell, arch, 0.5, 'litGlass')],
    decorateCell: (builder, palette, cell) => addTracery(builder, palette, createArched(cell, palette.arch, 0.5)),
    addDivider: addButtress,
  },
  pilasters: {spacing: 2.6, listOpenings: (cell, arch) => [createArched(cell, arch, 0.44)], addDivider: addPilaster},
  pairedColumns: {spacing: 3.4, listOpenings: cell => [createSash(cell)], addDivider: addColumnPair},
  niches: {spacing: 2, rowHeight: 4, listOpenings: (cell, arch) => [createArched(cell, arch, 0.6, 'blind')], decorateCell: addNicheStatue},
  sculpted: {spacing: 1.6, rowHeight: 3, listOpenings: cell => [{...createArched(cell, 'flat', 0.6, 'blind'), hasFrame: false}], decorateCell: addShrine},
  oculi: {
    spacing: 3.6,
    listOpenings: ({width, height}) => {
      const diameter = Math.min(width, height) * 0.54;
      return [{x: 0, y: (height - diameter) / 2, width: diameter, height: diameter, shape: 'circle', fill: 'litGlass'}];
    },
  },
  clocks: {
    spacing: Infinity,
    listOpenings: () => [],
    decorateCell: (builder, _palette, {width, height}) => builder.addClock({radius: Math.min(width, height) * 0.4, y: height / 2, z: 0.1}),
  },
  piers: {
    spacing: 1.5,
    rowHeight: 2,
    isModern: true,
    listOpenings: cell => [{...createPane(cell, [0.54, 0.66]), fill: 'glass'}],
    addDivider: (builder, {trim}, {width, height}) => builder.addBox(trim, {width: width * 0.3, height: height + 0.7, depth: 0.44}),
  },
  grid: {spacing: 1.5, rowHeight: 1.9, isModern: true, listOpenings: cell => [createPane(cell, [0.68, 0.62])]},
  ribbons: {spacing: 2.2, rowHeight: 2, isModern: true, listOpenings: cell => [createPane(cell, [0.97, 0.5])]},
  fins: {
    spacing: 1.2,
    rowHeight: 2.6,
    isModern: true,
    listOpenings: cell => [createPane(cell, [0.8, 0.95])],
    addDivider: (builder, {wall}, {width, height}) => builder.addBox(wall, {width: width * 0.3, height, depth: 0.6}),
  },
  balconies: {spacing: 2.4, rowHeight: 2.2, isModern: true, listOpenings: cell => [createPane(cell, [0.72, 0.7])], decorateCell: addBalconyFront},
} satisfies Record<string, FacadeStyle>;

export type FacadeType = keyof typeof FACADE_STYLES;

export function isFacadeType(facade: string): facade is FacadeType {
  return facade in FACADE_STYLES;
}
