import {
  addMountain,
  type Builder,
  createRectangle,
  type GroundCover,
  type Landmark,
  listPoints,
  sampleRange,
  smoothCurve,
  type Surface,
  type SurfacePattern,
} from '@veduta/painter/models/kit';
import {addBlock, addLatticeTower, CONCRETE, STEEL, WHITE_PAINT} from '@veduta/painter/models/parts';

const CHAPARRAL: GroundCover = {vegetation: [0x74884c, 0xb0a068], rock: 0xb89870, cliffAngle: 74, treeDensity: 8, floodlight: 0x605878};
const WHITE_SHEET_METAL: Surface = {color: 0xffffff, material: 'neon', emission: 0.2};

/** `[x, height]` from Cahuenga Peak to Mount Lee. */
const SKYLINE = smoothCurve(listPoints([-42, 0], [-34, 12], [-23, 26], [-12, 25], [0, 27], [13, 30], [23, 24], [33, 10], [42, 0]));
const SIGN = {length: 43, y: 15.5, z: 9.6};
const PANEL = {width: 3.5, height: 7, depth: 0.3};
/** The panels follow the uneven slope. */
const PANEL_RISES = [0, 0.5, 0.7, 0.2, -0.3, 0, 0.6, 0.9, 0.5];
const MAST = {x: 14, y: 28.5, height: 12};

/** The sign's lettering is a trademark, so its nine panels are left blank. */
function addSign(builder: Builder): void {
  builder.repeatAlong({...SIGN, count: PANEL_RISES.length}, ({index}) =>
    builder.addAtPose({y: PANEL_RISES[index]}, () => {
      builder.addBox(WHITE_SHEET_METAL, PANEL);
      builder.addFeature(() => builder.mirrorX(() => builder.addWire(STEEL, {path: listPoints([1.2, -8, -0.3], [1.2, PANEL.height - 1, -0.3], [1.2, 2, -6]), thickness: 0.18})));
    }),
  );
}

function addRadioStation(builder: Builder): void {
  const getPaint: SurfacePattern = row => (row % 2 === 0 ? {color: 0xe0483c, material: 'metal'} : WHITE_PAINT);
  addLatticeTower(builder, getPaint, {levels: sampleRange(6, fraction => fraction * MAST.height), getHalfWidth: y => 1.1 - y * 0.07, thickness: 0.26});
  for (const y of [5, 8]) builder.addCylinder(WHITE_PAINT, {radius: 0.75, height: 0.4, x: 0.8, y, z: 0.6, pitch: 90});
  addBlock(builder, CONCRETE, {plan: createRectangle(6, 2.6), height: 3, windows: {}, x: -5, y: -0.4});
  builder.addBeacon({y: MAST.height + 0.2});
}

export const hollywoodHills: Landmark = {
  site: 'backdrop',
  yaws: [0],
  maxHiddenFraction: 0.35,
  build(builder) {
    addMountain(builder, {skyline: SKYLINE, depth: 34, crossSection: 'rounded', cover: CHAPARRAL, roughness: 1.7});
    addSign(builder);
    builder.addAtPose(MAST, () => addRadioStation(builder));
  },
};
