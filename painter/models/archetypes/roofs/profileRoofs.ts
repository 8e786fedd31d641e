import {getSurface, isMasonry, type Palette} from '@veduta/painter/models/archetypes/palette';
import type {Roof} from '@veduta/painter/models/archetypes/roofs/roofs';
import {contractPlan, type Section} from '@veduta/painter/models/archetypes/volumes/sections';
import {addStripedSkin} from '@veduta/painter/models/archetypes/walls/stripes';
import {
  addVectors,
  type Builder,
  createArc,
  getLength,
  interpolatePoints,
  interpolateTable,
  liftPlan,
  listPoints,
  normalizeVector,
  type Point2,
  type Point3,
  sampleRange,
  scalePolygon,
  scaleVector,
  shadeSurface,
  smoothCurve,
  subtractVectors,
  type Surface,
} from '@veduta/painter/models/kit';
import {addDormer} from '@veduta/painter/models/parts';

/** `[scale of the plan, fraction of the height]`. */
const ROOF_PROFILES = {
  pyramid: listPoints([1.05, 0], [0.01, 1]),
  spire: listPoints([1.06, 0], [0.84, 0.12], [0.01, 1]),
  concave: smoothCurve(listPoints([1, 0], [0.74, 0.14], [0.48, 0.42], [0.01, 1]), 3),
  pavilion: listPoints([1.02, 0], [0.8, 0.45], [0.52, 0.9], [0.56, 0.92], [0.01, 1]),
  stepped: sampleRange(12, (_fraction, index): Point2 => [0.92 - Math.floor(index / 2) * 0.16, Math.ceil(index / 2) / 6]),
  dome: createArc({radius: 1, startAngle: 0, endAngle: 89, pointCount: 9}),
  pointedDome: smoothCurve(listPoints([1, 0], [0.92, 0.33], [0.66, 0.67], [0.32, 0.89], [0.01, 1]), 2),
  onionDome: smoothCurve(listPoints([0.95, 0], [1.25, 0.22], [1.07, 0.46], [0.5, 0.67], [0.15, 0.83], [0.01, 1]), 3),
  bulbousDome: smoothCurve(listPoints([0.95, 0], [1.16, 0.28], [1, 0.58], [0.52, 0.83], [0.01, 1]), 3),
  bellDome: smoothCurve(listPoints([1.1, 0], [0.8, 0.16], [0.7, 0.5], [0.42, 0.76], [0.14, 0.87], [0.01, 1]), 2),
  helm: smoothCurve(listPoints([1.05, 0], [0.98, 0.14], [0.42, 0.3], [0.36, 0.48], [0.54, 0.57], [0.16, 0.72], [0.01, 1]), 2),
  shikhara: smoothCurve(listPoints([1, 0], [0.93, 0.4], [0.68, 0.75], [0.34, 0.9], [0.42, 0.95], [0.01, 1]), 2),
};

export type ProfileRoofType = keyof typeof ROOF_PROFILES;

const SEAM_SPACING = 1.2;
const MIN_WIDTH_FOR_SEAMS = 5;
const MAX_SIDES_FOR_SEAMS = 10;
const MAX_RIB_COUNT = 16;
const MIN_WIDTH_FOR_MOLDINGS = 2.2;
const COURSE_SPACING = 1.6;
const CROCKET_SPACING = 0.9;

export function isProfileRoof(type: string): type is ProfileRoofType {
  return type in ROOF_PROFILES;
}

/** Cuts a profile where it narrows to `topScale`, and stretches the rest to a height of 1. */
function truncateProfile(profile: Point2[], topScale: number): Point2[] {
  const index = profile.findIndex(([scale]) => scale < topScale);
  if (index < 1) return profile;
  const topY = interpolateTable([profile[index], profile[index - 1]], topScale);
  return scalePolygon([...profile.slice(0, index), [topScale, topY]], 1, 1 / topY);
}

function addSeams(builder: Builder, surface: Surface, sections: Point3[][]): void {
  sections[0].forEach((corner, index) => {
    const next = (index + 1) % sections[0].length;
    const seamCount = Math.round(getLength(subtractVectors(sections[0][next], corner)) / SEAM_SPACING);
    for (let seam = 1; seam < seamCount; seam++) {
      builder.addWire(surface, {path: sections.map(section => interpolatePoints(section[index], section[next], seam / seamCount)), thickness: 0.12});
    }
  });
}

function addRibs(builder: Builder, surface: Surface, sections: Point3[][], width: number): void {
  const sideCount = sections[0].length;
  const thickness = 0.12 + (width * 0.22) / Math.max(8, sideCount);
  for (let index = 0; index < sideCount; index += Math.ceil(sideCount / MAX_RIB_COUNT)) builder.addWire(surface, {path: sections.map(section => section[index]), thickness});
}

/** Leaf-shaped knobs up the edges of a Gothic spire. */
function addCrockets(builder: Builder, surface: Surface, sections: Point3[][]): void {
  const [foot, apex] = sections.slice(-2);
  foot.forEach((corner, index) => {
    const count = Math.round(getLength(subtractVectors(apex[index], corner)) / CROCKET_SPACING);
    const offset = scaleVector(normalizeVector([corner[0], 1, corner[2]]), 0.36);
    for (let crocket = 1; crocket < count; crocket++) {
      const from = interpolatePoints(corner, apex[index], crocket / count);
      builder.addBeam(surface, {from, to: addVectors(from, offset), thickness: 0.18});
    }
  });
}

/** Rolls along the hips or the gores, and the courses of the covering. */
function addRoofMoldings(builder: Builder, {roof, trim, arch}: Palette, {type, ribs, height}: Roof, sections: Point3[][]): void {
  const isRound = sections[0].length > MAX_SIDES_FOR_SEAMS;
  const roll = shadeSurface(roof, isRound ? 0.88 : 1.14);
  if (!ribs) sections[0].forEach((_corner, index) => builder.addWire(roll, {path: sections.map(section => section[index]), thickness: isRound ? 0.09 : 0.16}));
  builder.addWire(shadeSurface(roof, 0.84), {path: sections[0], thickness: 0.2, isClosed: true, y: 0.1});
  if (type !== 'spire' && type !== 'pyramid') return;
  const [foot, apex] = sections.slice(-2);
  for (const fraction of sampleRange(Math.round(height / COURSE_SPACING) + 1, value => value).slice(1, -1)) {
    builder.addWire(shadeSurface(roof, 0.84), {path: foot.map((corner, index) => interpolatePoints(corner, apex[index], fraction)), thickness: 0.1, isClosed: true});
  }
  if (type === 'spire' && arch === 'pointed' && !isRound && isMasonry(roof)) addCrockets(builder, trim, sections);
}

/** A roof on any plan, which narrows along a profile until it meets the stage `above`. */
export function addProfileRoof(builder: Builder, palette: Palette, roof: Roof & {type: ProfileRoofType}, section: Section, above?: Section): void {
  const {type, height, ribs, dormers = 0, pattern, stripeCount, isOpenwork} = roof;
  const {plan, width} = section;
  const profile = truncateProfile(ROOF_PROFILES[type], above ? Math.min(0.9, (above.width + 0.3) / width) : 0);
  const sections = profile.map(([scale, y]) => liftPlan(contractPlan(section, scale), y * height));
  if (isOpenwork) return addRibs(builder, palette.roof, sections, width * 2);
  addStripedSkin(builder, [palette.roof, palette.accent], {sections, pattern, stripeCount});
  if (ribs) builder.addFeature(() => addRibs(builder, getSurface(palette, ribs, 'trim'), sections, width));
  if (width > MIN_WIDTH_FOR_SEAMS && plan.length <= MAX_SIDES_FOR_SEAMS && type !== 'stepped') builder.addTrim(() => addSeams(builder, shadeSurface(palette.roof, 1.12), sections));
  if (width > MIN_WIDTH_FOR_MOLDINGS && type !== 'stepped' && !pattern) builder.addMolding(() => addRoofMoldings(builder, palette, roof, sections));
  const scalesByHeight = profile.map(([scale, y]): Point2 => [y, scale]);
  for (let row = 0; row < dormers; row++) {
    const rise = (row + 0.35) / (dormers + 1);
    const radius = (interpolateTable(scalesByHeight, rise) * width) / 2 + 0.15;
    builder.repeatAround({count: Math.min(8, plan.length), radius, y: rise * height}, () => addDormer(builder, palette.trim, {}));
  }
}
