import {type Builder, interpolate, type Landmark, PIER_BOTTOM, type Point3, sampleRange, type Span, type Surface} from '@veduta/painter/models/kit';
import {addDeck, CONCRETE} from '@veduta/painter/models/parts';

const WHITE_STEEL: Surface = {color: 0xfcfcf8, material: 'metal'};

/** The arch straddles the road. It is skewed a little so that it stays open in a side view. */
const ARCH = {height: 38, halfWidth: 7, skew: 2.8};
const CABLE_COUNT = 17;
/** The stretch of the arch that carries cables, as offsets from its crown. */
const CABLE_OFFSET = 0.66;

/** `offset` runs from -1 at one foot, over the crown, to 1 at the other. */
function getArchPoint(offset: number): Point3 {
  const drop = 0.6 * offset ** 2 + 0.4 * offset ** 4;
  return [-offset * ARCH.skew, interpolate(ARCH.height, -2, drop), offset * ARCH.halfWidth];
}

/** Cables leave the arch in order from one side to the other and land along the median, so that each fan twists. */
function addCableFan(builder: Builder, {length, deck}: Span): void {
  const cables = sampleRange(CABLE_COUNT, fraction => ({
    from: getArchPoint(interpolate(-CABLE_OFFSET, CABLE_OFFSET, fraction)),
    to: [interpolate(4, length / 2 - 0.5, fraction), deck.height, 0] as const,
  }));
  for (const cable of cables) builder.addBeam(WHITE_STEEL, {...cable, thickness: 0.14});
}

export const margaretHuntHillBridge: Landmark = {
  site: 'span',
  length: [40, 62],
  deck: {height: 2.6, width: 6.4},
  floodlight: 0xa8b0d0,
  build(builder, span) {
    addDeck(builder, WHITE_STEEL, span);
    builder.addTube(WHITE_STEEL, {path: sampleRange(41, fraction => getArchPoint(fraction * 2 - 1)), radii: [1.1, 0.75, 1.1]});
    builder.repeatAround({count: 2}, () => {
      const [x, , z] = getArchPoint(1);
      builder.addCylinder(CONCRETE, {radius: 1.7, height: 3.2, x, y: PIER_BOTTOM, z});
      addCableFan(builder, span);
      builder.addLight({radius: 20, color: 0xe0e8ff, x: 6, y: 14});
    });
  },
};
