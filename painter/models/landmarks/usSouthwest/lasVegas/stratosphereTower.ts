import {type Builder, createRectangle, createRoundedRectangle, type Landmark, listPoints, sampleRange, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {addBand, addBlock, addLatticeTower, addTowerPod, addUplights, CONCRETE, GOLD, LIT_GLASS, type PodTier, WHITE_PAINT} from '@veduta/painter/models/parts';

const WHITE_CONCRETE: Surface = {color: 0xf6f0e4, material: 'concrete'};
const SMOKED_GLASS: Surface = {color: 0x30485c, material: 'window', emission: 0.7};
const PINK_NEON: Surface = {color: 0xf04890, material: 'neon', emission: 0.9};
const RIDE_GREEN: Surface = {color: 0x40c078, material: 'neon', emission: 0.6};
const RIDE_RED: Surface = {color: 0xe04838, material: 'metal'};

const POD_BASE = 51;
/** `[distance from the axis, y]` of a leg's outer edge, which narrows to a waist and flares under the pod. */
const LEG_EDGE = smoothCurve(listPoints([8, 0], [4.9, 13], [2.8, 27], [2.2, 37], [2.7, 45], [4.2, POD_BASE + 1]));
const LEG_SOFFIT = listPoints([0, POD_BASE + 1], [0, 22], [2.4, 12], [5.4, 0]);
const POD: PodTier[] = [
  {surface: WHITE_CONCRETE, height: 2.4, radii: [3.4, 4.8]},
  {surface: PINK_NEON, height: 0.4, radii: [5, 5.1]},
  {surface: SMOKED_GLASS, height: 2, radii: [5, 6.2]},
  {surface: WHITE_CONCRETE, height: 0.6, radii: [6.4, 6.7]},
  {surface: SMOKED_GLASS, height: 2.2, radii: [6.5, 7.5]},
  {surface: WHITE_CONCRETE, height: 0.7, radii: [7.8, 7.6]},
  {surface: SMOKED_GLASS, height: 1.5, radii: [5.4, 5.4]},
  {surface: PINK_NEON, height: 0.3, radii: [5.7, 5.7]},
  {surface: WHITE_CONCRETE, height: 0.6, radii: [5.7, 5]},
  {surface: WHITE_CONCRETE, height: 1.8, radii: [3, 2.6]},
];
const DECK_HEIGHT = POD_BASE + 8.3;
const MAST = {y: POD_BASE + 12.5, height: 12};

/** The drop tower up the mast, the arm that spins riders over the edge and the track that tips them off it. */
function addRides(builder: Builder): void {
  builder.addAtPose({y: MAST.y}, () => {
    addLatticeTower(builder, WHITE_PAINT, {levels: sampleRange(7, fraction => fraction * MAST.height), getHalfWidth: y => 1 - y * 0.04, thickness: 0.28});
    builder.addBox(RIDE_RED, {width: 2.6, height: 0.9, depth: 2.6, y: 4.5});
    builder.addCylinder(RIDE_RED, {radius: 0.7, topRadius: 0.1, height: 4, y: MAST.height});
    builder.addBeacon({y: MAST.height + 4});
  });
  builder.addFeature(() =>
    builder.addAtPose({y: DECK_HEIGHT, yaw: 20}, () => {
      builder.addTube(RIDE_GREEN, {path: smoothCurve(listPoints([6.4, 0, 0], [7.4, 3.2, 0], [9.2, 3.4, 0], [9.6, 2, 0])), radius: 0.26});
      builder.repeatAround({count: 5, x: 9.6}, () => builder.addBeam(RIDE_GREEN, {from: [0, 2, 0], to: [0, 0.4, 1.1], thickness: 0.2}));
      builder.addBeam(GOLD, {from: [-5, 1.4, 2.5], to: [-9, 0.2, 4.5], thickness: 0.55});
    }),
  );
}

export const stratosphereTower: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xd8c0ff,
  yaws: [0],
  maxHiddenFraction: 0.3,
  build(builder) {
    const casino = createRoundedRectangle(17, 15, 5);
    addBlock(builder, WHITE_CONCRETE, {plan: casino, height: 3.4, windows: {glass: LIT_GLASS, fill: [0.8, 0.6]}});
    addBand(builder, PINK_NEON, {plan: casino, height: 0.5, y: 2.7});
    builder.repeatAround({count: 3, yaw: 55}, () => builder.addExtrusion(WHITE_CONCRETE, {outline: [...LEG_EDGE, ...LEG_SOFFIT], depth: 1.9}));
    builder.addCylinder(CONCRETE, {radius: 1.4, height: POD_BASE, sides: 6});
    addTowerPod(builder, WHITE_CONCRETE, {tiers: POD, y: POD_BASE});
    addRides(builder);
    addUplights(builder, {plan: createRectangle(10, 10), color: PINK_NEON.color, y: 5});
  },
};
