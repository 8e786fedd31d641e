import {
  addVectors,
  type Builder,
  createCircle,
  createParabola,
  type Landmark,
  liftOutline,
  listPoints,
  PIER_BOTTOM,
  type Point3,
  sampleRange,
  smoothCurve,
  type Span,
  type Surface,
} from '@veduta/painter/models/kit';
import {addPedestal, addTruss, GRANITE, LAMP_GLASS} from '@veduta/painter/models/parts';

const WHITE_IRON: Surface = {color: 0xfbf8ee, material: 'plaster'};
/** The ribs are lit green from below. */
const RIB_IRON: Surface = {...WHITE_IRON, floodlight: 0x58f098};
const FOOTWAY: Surface = {color: 0x9a9ca4, material: 'paving'};

const CAMBER = 4.6;
const RAILING_HEIGHT = 2;
const SPRINGING_Y = -2.2;
const LAMP_POSITIONS = [-0.27, 0, 0.27];

/** The footway's height at `position`, which runs from -0.5 at one bank to 0.5 at the other. */
function getFootwayHeight({deck}: Span, position: number): number {
  return deck.height + CAMBER * (1 - 4 * position ** 2);
}

function createFootwayCurve(span: Span, pointCount: number): Point3[] {
  return sampleRange(pointCount, fraction => [(fraction - 0.5) * span.length, getFootwayHeight(span, fraction - 0.5), 0]);
}

function addRib(builder: Builder, span: Span): void {
  const halfLength = span.length / 2;
  const upperChord = createFootwayCurve(span, 19);
  const lowerChord = createParabola({from: [-halfLength, SPRINGING_Y, 0], to: [halfLength, SPRINGING_Y, 0], rise: CAMBER + 1.6, pointCount: upperChord.length});
  addTruss(builder, RIB_IRON, {lowerChord, upperChord, thickness: 0.5});
}

function addCamberedRailing(builder: Builder, span: Span): void {
  const feet = createFootwayCurve(span, builder.countBays(span.length, 0.6) + 1);
  builder.addWire(WHITE_IRON, {path: createFootwayCurve(span, 19), thickness: 0.26, y: RAILING_HEIGHT});
  builder.addFeature(() => feet.forEach(from => builder.addBeam(WHITE_IRON, {from, to: addVectors(from, [0, RAILING_HEIGHT + 0.4, 0]), thickness: 0.16})));
}

/** An ogee of scrolled iron across the footway, with a lantern at its tip. */
function addLampArch(builder: Builder, halfWidth: number): void {
  const ogee = smoothCurve(listPoints([halfWidth, 0], [halfWidth, 3], [halfWidth * 0.75, 4.4], [0.6, 5.1], [0.12, 6.2]), 3);
  builder.mirrorX(() => {
    builder.addTube(WHITE_IRON, {path: liftOutline(ogee), radius: 0.2});
    builder.addFeature(() => builder.addWire(WHITE_IRON, {path: liftOutline(createCircle(0.45, 8)), thickness: 0.15, isClosed: true, x: 1.2, y: 5.4}));
  });
  builder.addCylinder(LAMP_GLASS, {radius: 0.45, topRadius: 0.75, height: 1.2, sides: 4, y: 6.2});
  builder.addCylinder(WHITE_IRON, {radius: 0.95, topRadius: 0, height: 0.9, sides: 4, y: 7.4});
  builder.addLight({radius: 10, intensity: 2.4, y: 6});
}

export const hapennyBridge: Landmark = {
  site: 'span',
  isHumped: true,
  length: [32, 42],
  deck: {height: 0.6, width: 4.8},
  isFootbridge: true,
  floodlight: 0xf0f4e8,
  build(builder, span) {
    const halfWidth = span.deck.width / 2;
    builder.addWire(FOOTWAY, {path: createFootwayCurve(span, 25), thickness: 0.3, depth: span.deck.width});
    builder.mirrorZ(() =>
      builder.addAtPose({z: halfWidth}, () => {
        addRib(builder, span);
        addCamberedRailing(builder, span);
        builder.mirrorX(() => addPedestal(builder, GRANITE, {width: 1.4, height: 3.2 - PIER_BOTTOM, x: span.length / 2 + 0.3, y: PIER_BOTTOM, z: 0.4}));
      }),
    );
    for (const position of LAMP_POSITIONS) {
      builder.addAtPose({x: position * span.length, y: getFootwayHeight(span, position), yaw: 90}, () => addLampArch(builder, halfWidth));
      builder.addLight({radius: 9, color: RIB_IRON.floodlight, x: position * span.length});
    }
  },
};
