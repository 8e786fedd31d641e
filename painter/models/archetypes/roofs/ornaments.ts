import type {Palette} from '@veduta/painter/models/archetypes/palette';
import {createSection, type Section} from '@veduta/painter/models/archetypes/volumes/sections';
import {type Builder, clamp, createCircle, createTriangle, insetPolygon, listPoints, scalePolygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addChhatri,
  addCrenellations,
  addCupola,
  addFinial,
  addPinnacle,
  addPinnacledButtress,
  addStatuette,
  addTurret,
  type FinialShape,
  GOLD,
  STEEL,
} from '@veduta/painter/models/parts';

function addUrn(builder: Builder, surface: Surface, height: number): void {
  const profile = scalePolygon(listPoints([0.2, 0], [0.2, 0.4], [0.08, 0.48], [0.22, 0.7], [0, 1]), height);
  builder.addFeature(() => builder.addLathe(surface, {profile, sides: 6}));
}

function repeatOnEdges(builder: Builder, {plan}: Section, spacing: number, build: () => void): void {
  builder.forEachEdge(plan, edge => builder.repeatAlong({length: edge.width, spacing}, bay => builder.addAtPose({x: bay.width / 2}, build)));
}

function addStoneBalustrade(builder: Builder, {trim}: Palette, {plan}: Section): void {
  addBalustrade(builder, trim, {plan, thickness: 0.22, height: 0.8});
}

const PARAPETS = {
  balustrade: addStoneBalustrade,
  urns: (builder, palette, section) => {
    addStoneBalustrade(builder, palette, section);
    repeatOnEdges(builder, section, 3.6, () => addUrn(builder, palette.trim, 2));
  },
  statues: (builder, palette, section) => {
    addStoneBalustrade(builder, palette, section);
    repeatOnEdges(builder, section, 3.2, () => addStatuette(builder, palette.trim, {height: 2.2, y: 0.6}));
  },
  battlements: (builder, {wall}, {plan}) => addCrenellations(builder, wall, {plan: insetPolygon(plan, -0.2), height: 0.9, spacing: 1.3}),
  machicolations: (builder, {wall}, {plan}) => {
    builder.addLoft(shadeSurface(wall, 0.92), {plan, rings: listPoints([-2, 0], [-1, -0.7], [0.12, -0.7])});
    addCrenellations(builder, wall, {plan: insetPolygon(plan, -0.7), height: 1.1, spacing: 1.4});
  },
  pinnacles: (builder, {trim}, section) => repeatOnEdges(builder, section, 2.8, () => addPinnacle(builder, trim, {height: 2.8, radius: 0.42})),
  gables: (builder, {trim}, {plan}) =>
    builder.forEachEdge(plan, edge =>
      builder.repeatAlong({length: edge.width, spacing: 4.5}, ({width}) => builder.addExtrusion(trim, {outline: createTriangle(width, width * 0.8), depth: 0.5, z: -0.2})),
    ),
  gallery: (builder, {trim}, {plan, width}) => {
    const reach = Math.min(1, width * 0.24);
    builder.addLoft(trim, {plan, rings: listPoints([-reach * 1.2, 0], [-0.1, -reach], [0.5, -reach], [0.5, 0.18 - reach], [0.1, 0.18 - reach])});
  },
} satisfies Record<string, (builder: Builder, palette: Palette, section: Section) => void>;

export type ParapetType = keyof typeof PARAPETS;

/** Builds with y = 0 at the top of the walls. */
export function addParapet(builder: Builder, palette: Palette, type: ParapetType, section: Section): void {
  PARAPETS[type](builder, palette, section);
}

/** `unit` scales an ornament to its building, and `height` is that of the walls below it. */
const CORNERS = {
  buttresses: (builder, {trim}, unit, height) => addPinnacledButtress(builder, trim, {width: unit * 1.15, height, y: -height}),
  pinnacles: (builder, {trim}, unit) => addPinnacle(builder, trim, {height: unit * 3.8, radius: unit * 0.6}),
  turrets: (builder, {wall, roof}, unit) => addTurret(builder, wall, {radius: unit * 0.75, height: unit * 4, capHeight: unit * 2.8, roof, y: -unit * 3}),
  towers: (builder, {wall, roof}, unit, height) => addTurret(builder, wall, {radius: unit * 1.6, height: height + unit * 2, capHeight: unit * 4, roof, sides: 12, y: -height}),
  bastions: (builder, {wall}, unit, height) => {
    builder.addCylinder(wall, {radius: unit * 1.9, topRadius: unit * 1.7, height: height + unit * 1.5, y: -height});
    addCrenellations(builder, wall, {plan: createCircle(unit * 1.85, 8), y: unit * 1.5, spacing: Infinity});
  },
  cupolas: (builder, {trim, roof}, unit) => addCupola(builder, trim, {radius: unit * 0.85, height: unit * 1.7, sides: 6, roof}),
  chhatris: (builder, {wall, trim}, unit) => addChhatri(builder, wall, {radius: unit, height: unit * 1.5, dome: trim, sides: 6}),
  urns: (builder, {trim}, unit) => addUrn(builder, trim, 1 + unit * 1.2),
  statues: (builder, {trim}, unit) => addStatuette(builder, trim, {height: 1 + unit * 1.4}),
} satisfies Record<string, (builder: Builder, palette: Palette, unit: number, height: number) => void>;

export type CornerType = keyof typeof CORNERS;

/** These stand astride a corner. The others stand on the roof inside it. */
const ENGAGED_CORNERS: readonly CornerType[] = ['buttresses', 'turrets', 'towers', 'bastions'];

/** Builds with y = 0 at the top of walls that are `height` high. */
export function addCorners(builder: Builder, palette: Palette, type: CornerType, {width, depth, spec}: Section, height: number): void {
  const unit = clamp(Math.min(width, depth) * 0.17, 0.4, 1.4);
  const outerWall = createSection([width, depth], {...spec, thickness: 0}).plan;
  builder.repeatAt(insetPolygon(outerWall, ENGAGED_CORNERS.includes(type) ? 0.1 : unit * 0.45), () => CORNERS[type](builder, palette, unit, height));
}

export type FinialType = FinialShape | 'ball' | 'lantern' | 'mast' | 'beacon' | 'smoke';

/** Builds on the summit of a stage that is `width` wide. */
export function addTopFinial(builder: Builder, {trim, roof}: Palette, type: FinialType, width: number): void {
  const height = clamp(1.4 + width * 0.3, 1.6, 2.8);
  switch (type) {
    case 'ball':
      return builder.addSphere(GOLD, {radius: height * 0.26, y: height * 0.2});
    case 'lantern':
      return addCupola(builder, trim, {radius: height * 0.42, height, sides: 8, roof, finial: 'spike', y: -0.6});
    case 'mast':
      builder.addCylinder(STEEL, {radius: 0.24, topRadius: 0.08, height: height * 2.2, y: -0.6});
      return builder.addBeacon({y: height * 2.2 - 0.6});
    case 'beacon':
      return builder.addBeacon({color: 0xfff0c0, radius: 0.4, hasBeam: true});
    case 'smoke':
      return builder.addSmoke({size: 2});
    default:
      return addFinial(builder, GOLD, {shape: type, height: type === 'rings' ? height * 2.4 : height, y: -0.25});
  }
}
