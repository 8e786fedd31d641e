import {
  addVectors,
  type ArchOptions,
  type Builder,
  createArch,
  createParabola,
  type Deck,
  insetPolygon,
  interpolatePoints,
  liftOutline,
  listPoints,
  mirrorPolygon,
  PIER_BOTTOM,
  type Point2,
  type Point3,
  type Polygon,
  type Pose,
  sampleRange,
  shadeSurface,
  smoothCurve,
  type Span,
  type Surface,
} from '@veduta/painter/models/kit';
import {addArcade} from '@veduta/painter/models/parts/classical';
import {addTruss} from '@veduta/painter/models/parts/lattices';
import {addStreetLamp} from '@veduta/painter/models/parts/streetLamps';
import {ASPHALT, LAMP_GLASS} from '@veduta/painter/models/parts/surfaces';

const DECK_THICKNESS = 0.6;
const VOUSSOIR_LENGTH = 0.55;
const LANE_PAINT: Surface = {color: 0xf5f1e6, material: 'road'};
/** Where masonry arches spring from: just under the water. */
const SPRINGING_HEIGHT = -2.4;

/** A span's road on a girder of `surface`, with parapets, lane marks and lamps. */
export function addDeck(builder: Builder, surface: Surface, {length, deck}: Span): void {
  builder.addBox(surface, {width: length, height: DECK_THICKNESS - 0.1, depth: deck.width, y: deck.height - DECK_THICKNESS});
  builder.addBox(ASPHALT, {width: length, height: 0.1, depth: deck.width, y: deck.height - 0.1});
  builder.addFeature(() => builder.repeatAlong({length, spacing: 2.8, y: deck.height}, () => builder.addBox(LANE_PAINT, {width: 1.2, height: 0.03, depth: 0.16})));
  builder.mirrorZ(() => {
    builder.addBox(surface, {width: length, height: DECK_THICKNESS + 0.45, depth: 0.3, y: deck.height - DECK_THICKNESS, z: deck.width / 2});
    builder.addMolding(() => {
      const z = deck.width / 2 + 0.1;
      for (const y of [-0.1, 0.42]) builder.addBox(shadeSurface(surface, 1.1), {width: length, height: 0.12, depth: 0.3, y: deck.height + y, z});
      builder.repeatAlong({length, spacing: 1.2, y: deck.height - DECK_THICKNESS, z}, () => builder.addBox(shadeSurface(surface, 0.86), {width: 0.16, height: 1, depth: 0.24}));
    });
    builder.addFeature(() => builder.repeatAlong({length, spacing: 10, y: deck.height, z: deck.width / 2}, () => addStreetLamp(builder, {scale: 0.8})));
  });
}

/** A pier with pointed cutwaters, from the river bed up to `top`. */
export function addPier(builder: Builder, surface: Surface, options: Pose & {width: number; depth: number; top: number}): void {
  const {width, depth, top} = options;
  const plan = mirrorPolygon(listPoints([0, (depth + width) / 2], [width / 2, depth / 2], [width / 2, -depth / 2], [0, -(depth + width) / 2]));
  builder.addLoft(surface, {...options, plan, rings: listPoints([PIER_BOTTOM, -0.2], [top - 0.4, 0], [top - 0.4, -0.15], [top, -0.15])});
}

export interface HungCurveOptions extends Pose {
  /** The `[x, y]` of its ends. */
  from: Point2;
  to: Point2;
  /** How far its middle lies above the straight line: negative for a cable, positive for an arch. */
  rise: number;
  deck: Deck;
  thickness: number;
  /** Strings lamps along the top of each curve. */
  hasLamps?: boolean;
}

/** A suspension cable or an arch rib on each side of the deck, tied to it by vertical hangers or posts. */
export function addHungCurves(builder: Builder, surface: Surface, options: HungCurveOptions): void {
  const {from, to, rise, deck, thickness, hasLamps = false} = options;
  const [start, end] = liftOutline([from, to], deck.width / 2);
  builder.addAtPose(options, () => {
    const path = createParabola({from: start, to: end, rise, pointCount: Math.max(4, builder.countBays(Math.abs(to[0] - from[0]), 1.2)) + 1});
    const lamps = path.filter((_point, index) => index % 2 === 1);
    builder.mirrorZ(() => {
      builder.addTube(surface, {path, radius: thickness / 2});
      if (hasLamps) builder.addFeature(() => lamps.forEach(([x, y, z]) => builder.addSphere(LAMP_GLASS, {radius: 0.22, x, y: y + thickness, z})));
      builder.addFeature(() => path.slice(1, -1).forEach(point => builder.addBeam(surface, {from: point, to: [point[0], deck.height, point[2]], thickness: thickness * 0.22})));
    });
  });
}

export interface StayCableOptions extends Pose {
  /** The two ends of the stretch of pylon that the cables leave. */
  pylon: readonly Point3[];
  /** The two ends of the stretch of deck that they reach, in the same order. */
  anchors: readonly Point3[];
  count: number;
}

/** A fan or a harp of straight cables. */
export function addStayCables(builder: Builder, surface: Surface, options: StayCableOptions): void {
  const {pylon, anchors, count} = options;
  const cables = sampleRange(count, fraction => ({
    from: interpolatePoints(pylon[0], pylon[1], fraction),
    to: interpolatePoints(anchors[0], anchors[1], fraction),
    thickness: 0.12,
  }));
  builder.addAtPose(options, () => cables.forEach(cable => builder.addBeam(surface, cable)));
}

/** A through truss on each side of the deck. `getHeight` gives its height above the deck at each fraction of `length`. */
export function addTrussSpan(builder: Builder, surface: Surface, options: Pose & Span & {getHeight: (fraction: number) => number; thickness?: number}): void {
  const {length, deck, getHeight, thickness = 0.4} = options;
  const pointCount = Math.round(length / 2.6) + 1;
  const lowerChord = sampleRange(pointCount, (fraction): Point3 => [(fraction - 0.5) * length, deck.height, deck.width / 2]);
  const upperChord = sampleRange(pointCount, (fraction, index) => addVectors(lowerChord[index], [0, getHeight(fraction), 0]));
  const overheadJoints = upperChord.filter(([, y]) => y > deck.height + 3);
  builder.addAtPose(options, () => {
    builder.mirrorZ(() => addTruss(builder, surface, {lowerChord, upperChord, thickness}));
    builder.addFeature(() => overheadJoints.forEach(([x, y, z]) => builder.addBeam(surface, {from: [x, y, z], to: [x, y, -z], thickness: thickness * 0.56})));
  });
}

/** Wedge-shaped stones in two tones around an arch, on the wall at `z`. */
function addVoussoirs(builder: Builder, surface: Surface, arch: Polygon, z: number): void {
  const intrados = smoothCurve(arch, 2);
  const extrados = insetPolygon(intrados, -VOUSSOIR_LENGTH);
  for (let index = 2; index < intrados.length - 1; index++) {
    const outline = [intrados[index - 1], intrados[index], extrados[index], extrados[index - 1]];
    builder.addShape(shadeSurface(surface, index % 2 === 0 ? 1.04 : 0.86), {outline, z, layer: 7});
  }
}

/** `count` masonry arches on piers, under a deck. */
export function addMasonryArches(builder: Builder, surface: Surface, options: Pose & Span & {count: number; voussoirs?: Surface}): void {
  const {length, deck, count, voussoirs = shadeSurface(surface, 1.08)} = options;
  const height = deck.height - 0.2 - SPRINGING_HEIGHT;
  const pierWidth = Math.min(1.6, (length / count) * 0.22);
  const arch: ArchOptions = {width: length / count - pierWidth, height: height - 0.55};
  builder.addAtPose(options, () => {
    addArcade(builder, surface, {length, height, depth: deck.width, count, fill: [(arch.width * count) / length, arch.height / height], y: SPRINGING_HEIGHT});
    builder.repeatAlong({length, count, includesEnds: true}, () => addPier(builder, surface, {width: pierWidth, depth: deck.width + 0.6, top: SPRINGING_HEIGHT + height * 0.55}));
    builder.repeatAlong({length, count, y: SPRINGING_HEIGHT}, () =>
      builder.mirrorZ(() => {
        builder.addFeature(() => builder.addWire(voussoirs, {path: liftOutline(createArch(arch), deck.width / 2), thickness: 0.29}));
        builder.addMolding(() => addVoussoirs(builder, voussoirs, createArch(arch), deck.width / 2));
        builder.addLight({radius: 5, intensity: 1.6, y: 1, z: deck.width / 2 + 1});
      }),
    );
  });
}
