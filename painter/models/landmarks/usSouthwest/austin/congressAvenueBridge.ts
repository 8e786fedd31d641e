import {
  type Builder,
  type Color,
  createParabola,
  type Deck,
  getCosine,
  getSine,
  GOLDEN_ANGLE_DEGREES,
  interpolate,
  type Landmark,
  listPoints,
  mirrorPolygon,
  smoothCurve,
  type Span,
  type Surface,
} from '@veduta/painter/models/kit';
import {addDeck, addPier, TIMBER} from '@veduta/painter/models/parts';

const PALE_CONCRETE: Surface = {color: 0xeadfc8, material: 'concrete'};
/** It glows faintly, so that the colony still shows after dark. */
const BAT_FUR: Surface = {color: 0x64505c, material: 'neon', emission: 0.8};
const SHIRT_COLORS: readonly Color[] = [0xd86c28, 0xf8f0e0, 0x4878c0, 0xe8485a, 0xf6c23e];

const ARCH_SPACING = 12;
const SPRINGING_HEIGHT = -2;
/** A bat with spread, scalloped wings, 2 wide. */
const BAT_OUTLINE = mirrorPolygon(listPoints([0, -0.42], [0.2, -0.12], [0.42, -0.22], [0.6, 0.02], [1, -0.02], [0.55, 0.46], [0.16, 0.16], [0.12, 0.4], [0, 0.28]));
const BAT_COUNT = 44;
/** The colony's path from under the deck into the sky, with x as a fraction of the bridge's length. */
const FLIGHT_PATH = smoothCurve(listPoints([-0.26, 3, 5], [-0.08, 9, 5], [-0.06, 15, 1], [0.1, 20, -2], [0.34, 24, -3]), BAT_COUNT / 4);

/** An open-spandrel arch: posts stand on its ribs and carry the deck. */
function addOpenArch(builder: Builder, width: number, deck: Deck): void {
  const soffit = deck.height - 0.6;
  const rib = createParabola({from: [-width / 2, SPRINGING_HEIGHT, 0], to: [width / 2, SPRINGING_HEIGHT, 0], rise: soffit - SPRINGING_HEIGHT - 0.5, pointCount: 11});
  builder.mirrorZ(() =>
    builder.addAtPose({z: deck.width / 2 - 0.3}, () => {
      builder.addWire(PALE_CONCRETE, {path: rib, thickness: 0.7, depth: 1.2});
      for (const from of rib) builder.addBeam(PALE_CONCRETE, {from, to: [from[0], soffit, 0], thickness: 0.32, depth: 0.9});
    }),
  );
  builder.addLight({radius: 8, color: 0xc080ff, z: deck.width / 2 + 1.5});
}

function addSpectators(builder: Builder, {length, deck}: Span): void {
  builder.repeatAlong({length: length * 0.8, count: 20, y: deck.height, z: deck.width / 2 - 0.45}, () => {
    builder.addCylinder({color: builder.random.pickItem(SHIRT_COLORS), material: 'fabric'}, {radius: 0.3, topRadius: 0.22, height: 1.25});
    builder.addSphere(TIMBER, {radius: 0.22, y: 1.45});
  });
}

function addBats(builder: Builder, length: number): void {
  const {random} = builder;
  FLIGHT_PATH.forEach(([lengthFraction, y, z], index) => {
    const spread = interpolate(1.6, 6.6, index / BAT_COUNT) * random.nextBetween(0.5, 1);
    const angle = index * GOLDEN_ANGLE_DEGREES;
    const position = {x: lengthFraction * length + spread * getCosine(angle) * 1.4, y: y + spread * getSine(angle), z};
    builder.addExtrusion(BAT_FUR, {...position, outline: BAT_OUTLINE, depth: 0.08, yaw: 25, roll: random.nextBetween(-30, 30), scale: interpolate(1, 2.5, index / BAT_COUNT)});
  });
}

/** The bridge, and the colony of free-tailed bats that streams out from under it. */
export const congressAvenueBridge: Landmark = {
  site: 'span',
  length: [28, 44],
  deck: {height: 3.6, width: 6.4},
  build(builder, span) {
    const {length, deck} = span;
    const bays = {length, count: Math.max(3, Math.round(length / ARCH_SPACING))};
    addDeck(builder, PALE_CONCRETE, span);
    builder.repeatAlong(bays, ({width}) => addOpenArch(builder, width, deck));
    builder.repeatAlong({...bays, includesEnds: true}, () => addPier(builder, PALE_CONCRETE, {width: 1.2, depth: deck.width + 0.6, top: deck.height - 0.6}));
    builder.addFeature(() => addSpectators(builder, span));
    addBats(builder, length);
  },
};
