import {
  type Builder,
  clamp,
  type Color,
  getSine,
  interpolatePoints,
  interpolateTable,
  liftOutline,
  listPoints,
  type Point2,
  type Point3,
  type Polygon,
  type Pose,
  sampleRange,
  smoothCurve,
  type Surface,
  type SurfacePattern,
} from '@veduta/painter/models/kit';
import {createPaint} from '@veduta/painter/models/life/palette';
import {addParametricSurface, DARK_IRON, LAMP_GLASS, STEEL, TIMBER, WHITE_PAINT} from '@veduta/painter/models/parts';

const DECK_PLANKS: Surface = {color: 0xd2a36c, material: 'wood'};
const STATION_COUNT = 9;
const DRAUGHT = 0.15;
const MIN_RAILED_BEAM = 1.8;
const RAIL_HEIGHT = 0.32;

/** Fractions of the beam, by the fraction of the way from stern to bow. */
const TRANSOM_WATERLINE = smoothCurve(listPoints([0, 0.72], [0.2, 0.96], [0.55, 1], [0.75, 0.82], [0.88, 0.5], [1, 0.03]));
const DOUBLE_ENDED_WATERLINE = smoothCurve(listPoints([0, 0.04], [0.2, 0.7], [0.5, 1], [0.8, 0.7], [1, 0.04]));

export interface HullOptions {
  length: number;
  beam: number;
  /** The deck's height above the water, amidships. */
  freeboard: number;
  color: Color;
  /** Of the top plank. */
  strakeColor?: Color;
  /** How far the stern and the bow curve up. */
  sheer?: Point2;
  isDoubleEnded?: boolean;
}

/** Plank seams and a rubbing strake along one side, and on a decked boat a guard rail. Each section starts at the keel, the sheer and the gunwale. */
function addHullFittings(builder: Builder, sections: readonly Point3[][], hasRail: boolean): void {
  for (const fraction of [0.4, 0.68]) builder.addTube(WHITE_PAINT, {path: sections.map(([keel, sheer]) => interpolatePoints(keel, sheer, fraction)), radius: 0.012});
  builder.addTube(DARK_IRON, {path: sections.map(([, sheer]) => sheer), radius: 0.04});
  if (!hasRail) return;
  const gunwale = sections.map(([, , point]) => point);
  builder.addTube(STEEL, {path: gunwale, radius: 0.02, y: RAIL_HEIGHT});
  for (const [x, y, z] of gunwale.filter((_point, index) => index % 2 === 0)) builder.addCylinder(STEEL, {radius: 0.015, height: RAIL_HEIGHT, x, y, z});
}

/** A hull with its bow towards +x and its waterline at y = 0. */
export function addHull(builder: Builder, {length, beam, freeboard, color, strakeColor = WHITE_PAINT.color, sheer = [0.05, 0.3], isDoubleEnded = false}: HullOptions): void {
  const sections = sampleRange(Math.round(STATION_COUNT * clamp(Math.sqrt(builder.viewScale), 1, 2.5)), along => {
    const offset = 2 * along - 1;
    const x = (offset * length) / 2;
    const halfBeam = (beam / 2) * interpolateTable(isDoubleEnded ? DOUBLE_ENDED_WATERLINE : TRANSOM_WATERLINE, along);
    const deckY = freeboard + sheer[offset < 0 ? 0 : 1] * Math.abs(offset) ** 2.5;
    const side = listPoints(
      [x * 0.88, -DRAUGHT, halfBeam * 0.8],
      [x, deckY - 0.08, halfBeam],
      [x, deckY + 0.14, halfBeam],
      [x, deckY + 0.14, halfBeam * 0.84],
      [x, deckY, halfBeam * 0.82],
    );
    return [...side, ...side.map((point): Point3 => [point[0], point[1], -point[2]]).reverse()];
  });
  const planking = [color, strakeColor, strakeColor, strakeColor].map(createPaint);
  const surfaces = [...planking, DECK_PLANKS, ...planking.toReversed(), planking[0]];
  builder.addSkin((_row, column) => surfaces[column], {sections});
  builder.addFineDetail(() => builder.mirrorZ(() => addHullFittings(builder, sections, beam >= MIN_RAILED_BEAM)));
}

export function addMast(builder: Builder, x: number, height: number): void {
  builder.addCylinder(TIMBER, {radius: 0.09, topRadius: 0.06, height, x});
  builder.addFineDetail(() =>
    builder.mirrorZ(() => builder.addWire(DARK_IRON, {path: listPoints([x - 0.6, 0.6, 0.75], [x, height * 0.85, 0], [x + 0.3, 0.6, 0.7]), thickness: 0.015})),
  );
}

/** A sail between two edges, each given by its lower and upper `[x, y]`. It bellies towards +z. */
export function addSail(builder: Builder, surface: Surface | SurfacePattern, {luff, leech}: {luff: Polygon; leech: Polygon}): void {
  const [luffFoot, luffHead] = liftOutline(luff);
  const [leechFoot, leechHead] = liftOutline(leech);
  function getPoint(up: number, across: number): Point3 {
    const [x, y] = interpolatePoints(interpolatePoints(luffFoot, luffHead, up), interpolatePoints(leechFoot, leechHead, up), across);
    return [x, y, 0.1 + 0.5 * getSine(across * 150) * (1 - up * 0.85)];
  }
  addParametricSurface(builder, surface, {getPoint, rowCount: 6, columnCount: Math.round(2 + Math.min(builder.viewScale, 5))});
}

export function addFunnel(builder: Builder, color: Color, options: Pose & {radius: number; height: number}): void {
  const {radius, height} = options;
  builder.addAtPose(options, () => {
    builder.addCylinder(createPaint(color), {radius, height});
    builder.addCylinder(DARK_IRON, {radius: radius * 1.08, height: 0.25, y: height});
  });
}

export function addBoatLantern(builder: Builder, x: number, y: number): void {
  builder.addFeature(() => builder.addSphere(LAMP_GLASS, {radius: 0.16, x, y}));
  builder.addLight({radius: 5.5, intensity: 1.6, x, y: y + 0.4, z: 0.8});
}
