import {addDeckPier} from '@veduta/painter/models/archetypes/bridges/pylons';
import type {Palette} from '@veduta/painter/models/archetypes/palette';
import {
  type Bay,
  type Builder,
  createParabola,
  createRectangle,
  type Deck,
  getSine,
  interpolate,
  liftPlan,
  type Point2,
  type Point3,
  sampleRange,
  type Span,
  type Surface,
} from '@veduta/painter/models/kit';
import {addLattice, addPier, addTruss, addTrussSpan} from '@veduta/painter/models/parts';

interface RepeatedSpans {
  /** The default is 1. */
  count?: number;
  /** The fraction of the length that the spans take, in the middle. The default is 1. */
  coverage?: number;
}

export interface ArchStructure extends RepeatedSpans {
  type: 'arch';
  /** Of the crown, above the deck. Without it the arch carries the deck from below. */
  height?: number;
  /** The default is a `pair` of plain ribs. A `diagonal` rib crosses the road. */
  ribs?: 'pair' | 'trussed' | 'single' | 'diagonal';
  /** Springs from the deck instead of from the water. */
  isTied?: boolean;
}

/** The heights of the upper and lower chords along a span: as fractions of the truss's height, and of the deck's height above the quays. */
const TRUSS_PROFILES = {
  flat: fraction => [Math.min(1, 10 * Math.min(fraction, 1 - fraction)), 0],
  camelback: fraction => [getSine(fraction * 180) ** 0.6, 0],
  lenticular: fraction => [getSine(fraction * 180), -0.5 * getSine(fraction * 180)],
  cantilever: fraction => [interpolate(1, 0.3, Math.abs(2 * fraction - 1) ** 0.7), Math.abs(2 * fraction - 1) ** 0.6 - 1],
} satisfies Record<string, (fraction: number) => Point2>;

export interface TrussStructure extends RepeatedSpans {
  type: 'truss';
  /** Above the deck. */
  height: number;
  profile?: keyof typeof TRUSS_PROFILES;
}

/** Two lattice towers, as on a vertical-lift or a transporter bridge. */
export interface LiftStructure extends Pick<RepeatedSpans, 'coverage'> {
  type: 'lift';
  height: number;
  hasTopGirder?: boolean;
}

const PANEL_LENGTH = 2.6;
const MIN_TRUSS_DEPTH = 0.6;
const TRUSSED_RIB_DEPTH = 2.2;
const ROAD_CLEARANCE = 3.5;

/** Runs `build` in the frame of each span, with the span's length. */
function forEachSpan(builder: Builder, {length}: Span, {count = 1, coverage = 1}: RepeatedSpans, build: (bay: Bay) => void): void {
  builder.repeatAlong({length: length * coverage, count}, build);
}

function countPanelPoints(length: number): number {
  return 2 * Math.max(3, Math.round(length / PANEL_LENGTH / 2)) + 1;
}

/** Joins the points of a chord to their mirror images, where that leaves the road clear. */
function addCrossBracing(builder: Builder, surface: Surface, deck: Deck, chord: readonly Point3[]): void {
  const joints = chord.filter(([, y]) => y > deck.height + ROAD_CLEARANCE || y < deck.height - 1);
  builder.addFeature(() => joints.forEach(([x, y, z]) => builder.addBeam(surface, {from: [x, y, z], to: [x, y, -z], thickness: 0.26})));
}

export function addArches(builder: Builder, palette: Palette, span: Span, structure: ArchStructure): void {
  const {deck} = span;
  const {accent, wall} = palette;
  const {height = -1, ribs = 'pair', isTied = false} = structure;
  const springing = isTied ? deck.height : -1;
  const edge = deck.width / 2 + 0.3;
  forEachSpan(builder, span, structure, ({width, index}) => {
    const createRib = ([fromZ, toZ]: Point2, foot: number, crown: number): Point3[] =>
      createParabola({from: [-width / 2, foot, fromZ], to: [width / 2, foot, toZ], rise: crown - foot, pointCount: countPanelPoints(width)});
    const crown = deck.height + height;
    const skew = (edge + 2) * (index % 2 === 0 ? 1 : -1);
    const ends: Record<typeof ribs, Point2> = {pair: [edge, edge], trussed: [edge, edge], single: [0, 0], diagonal: [skew, -skew]};
    const rib = createRib(ends[ribs], springing, ribs === 'trussed' ? crown - TRUSSED_RIB_DEPTH : crown);
    const isPaired = ribs === 'pair' || ribs === 'trussed';
    if (isPaired) addCrossBracing(builder, accent, deck, rib);
    else builder.addTube(accent, {path: rib, radius: 0.7});
    builder.mirrorZ(() => {
      if (ribs === 'pair') builder.addWire(accent, {path: rib, thickness: 0.9, depth: 0.7});
      if (ribs === 'trussed') addTruss(builder, accent, {lowerChord: rib, upperChord: createRib(ends[ribs], springing + TRUSSED_RIB_DEPTH * 2, crown), thickness: 0.6});
    });
    for (const [x, y, z] of rib.filter(point => Math.abs(point[1] - deck.height) > 1)) {
      const thickness = y > deck.height ? 0.14 : 0.42;
      builder.addFeature(() =>
        [1, -1].forEach(side => builder.addBeam(accent, {from: [x, y, isPaired ? z * side : z], to: [x, deck.height - 0.3, (side * deck.width) / 2], thickness})),
      );
    }
    builder.mirrorX(() => addPier(builder, wall, {width: 2, depth: deck.width + 1.4, top: Math.min(springing + 1.5, deck.height - 0.6), x: width / 2}));
  });
}

export function addTrusses(builder: Builder, palette: Palette, span: Span, structure: TrussStructure): void {
  const {deck} = span;
  const {height, profile = 'flat'} = structure;
  forEachSpan(builder, span, structure, ({width}) => {
    const createChord = (getY: (levels: Point2) => number): Point3[] =>
      sampleRange(countPanelPoints(width), fraction => [(fraction - 0.5) * width, deck.height + getY(TRUSS_PROFILES[profile](fraction)), deck.width / 2]);
    const upperChord = createChord(([upper]) => Math.max(MIN_TRUSS_DEPTH, upper * height));
    const lowerChord = createChord(([, lower]) => lower * deck.height);
    builder.mirrorZ(() => addTruss(builder, palette.accent, {lowerChord, upperChord, thickness: 0.52}));
    addCrossBracing(builder, palette.accent, deck, upperChord);
    if (profile === 'cantilever') addPier(builder, palette.wall, {width: 3, depth: deck.width + 1.4, top: 0.4});
    else builder.mirrorX(() => addDeckPier(builder, palette, deck, width / 2));
  });
}

export function addLiftTowers(builder: Builder, palette: Palette, span: Span, {height, coverage = 0.6, hasTopGirder}: LiftStructure): void {
  const {deck} = span;
  const {accent} = palette;
  const length = span.length * coverage;
  const sections = sampleRange(Math.round(height / 3) + 1, fraction => liftPlan(createRectangle(interpolate(4, 2.4, fraction), deck.width + 0.8), deck.height + fraction * height));
  addTrusses(builder, palette, span, {type: 'truss', height: 3, coverage});
  builder.mirrorX(() => {
    addLattice(builder, accent, {sections, thickness: 0.55, x: length / 2});
    builder.addBox(accent, {width: 3.2, height: 1.8, depth: deck.width + 1.6, x: length / 2, y: deck.height + height});
  });
  if (hasTopGirder) addTrussSpan(builder, accent, {length, deck: {...deck, height: deck.height + height - 2.4}, getHeight: () => 3.2});
}
