import {
  type Builder,
  createCircle,
  createStar,
  interpolate,
  type Landmark,
  liftPlan,
  listPoints,
  type Point2,
  sampleRange,
  scalePolygon,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBalustrade, addBlock, addGlassTower, addWindow, GREEN_COPPER, LIT_GLASS, PALE_STONE, WHITE_PAINT} from '@veduta/painter/models/parts';

const SHAFT_CONCRETE: Surface = {color: 0xf4eee4, material: 'concrete', floodlight: 0xd0a0ff};
const POD_CLADDING: Surface = {color: 0xd8c8c0, material: 'metal', floodlight: 0xff60c0};
const POD_GLASS: Surface = {color: 0x3c6490, material: 'curtainWall'};
const MUQARNAS_TILE: Surface = {color: 0x8c6cc0, material: 'neon', emission: 0.8};
const MAST_RED: Surface = {color: 0xe04438, material: 'metal'};

const SHAFT_HEIGHT = 33;
const SHAFT_RADII = {foot: 2.4, top: 1.5};

/** The head is shaped like a spinning top, and rests on tiers of pointed muqarnas niches. */
function addPod(builder: Builder): void {
  builder.addLathe(SHAFT_CONCRETE, {profile: listPoints([SHAFT_RADII.top, -1], [2.2, 0.6], [4.4, 3.4])});
  builder.repeatAround({count: 14, radius: 2.25, y: 0.6}, () => addWindow(builder, {width: 0.95, height: 3.2, shape: 'pointed', glass: MUQARNAS_TILE, pitch: 38}));
  addGlassTower(builder, POD_GLASS, {
    plan: createCircle(5.4, 20),
    height: 5,
    taper: listPoints([0, 0.82], [0.6, 1], [1, 0.95]),
    storeyHeight: 1.6,
    spandrels: POD_CLADDING,
    spandrelFraction: 0.42,
    litFraction: 1,
    y: 3.4,
  });
  builder.addLathe(POD_CLADDING, {profile: listPoints([5, 8.4], [3.8, 9.6], [3.1, 9.7], [3, 11], [2.1, 11.2], [1.9, 12.6], [1, 13.2])});
  builder.addFeature(() => builder.addWire(MUQARNAS_TILE, {path: liftPlan(createCircle(5.2, 20), 8.4), thickness: 0.3, isClosed: true}));
  addBalustrade(builder, WHITE_PAINT, {plan: createCircle(3.8, 12), thickness: 0.1, y: 9.6});
}

function addAntenna(builder: Builder): void {
  const profile = sampleRange(7, (fraction): Point2 => [interpolate(0.6, 0.14, fraction), 4 + fraction * 10]);
  builder.addLathe(SHAFT_CONCRETE, {profile: listPoints([0.95, 0], [0.8, 3.6], [1.2, 3.8], [0.6, 4.1])});
  builder.addLathe(row => (row % 2 === 0 ? WHITE_PAINT : MAST_RED), {profile});
  builder.addBeacon({y: 14});
}

export const klTower: Landmark = {
  site: 'hilltop',
  hill: {height: 4.5, radius: 11, summitRadius: 5, cover: 'forest'},
  build(builder) {
    const flutes = createStar(1, 0.86, 12);
    const lobby = createCircle(4.6, 10);
    addBlock(builder, PALE_STONE, {plan: lobby, height: 3.4, cornice: WHITE_PAINT, windows: {spacing: 2.2, storeyHeight: 3, shape: 'ogee', fill: [0.75, 0.9], glass: LIT_GLASS}});
    builder.addCylinder(GREEN_COPPER, {radius: 4.6, topRadius: 2.2, height: 1.3, y: 3.45});
    builder.addSkin(SHAFT_CONCRETE, {sections: [liftPlan(scalePolygon(flutes, SHAFT_RADII.foot), 0), liftPlan(scalePolygon(flutes, SHAFT_RADII.top), SHAFT_HEIGHT)]});
    builder.addAtPose({y: SHAFT_HEIGHT}, () => addPod(builder));
    builder.addAtPose({y: SHAFT_HEIGHT + 13}, () => addAntenna(builder));
    builder.addLight({radius: 14, color: 0xd0a0ff, y: 6, z: 5});
  },
};
