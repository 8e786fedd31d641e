import {type Builder, createCircle, type Landmark, listPoints, sampleRange, type Surface, type SurfacePattern} from '@veduta/painter/models/kit';
import {addCurvedRoof, addGlassTower, addLatticeTower, GRANITE, GREEN_COPPER, WHITE_PAINT} from '@veduta/painter/models/parts';

/** The shaft is lit blue on evenings when the air is clean. */
const SHAFT_CONCRETE: Surface = {color: 0xf4f2ec, material: 'concrete', floodlight: 0x4890ff};
const MAST_RED: Surface = {color: 0xe44438, material: 'metal'};
const PAVILION_RED: Surface = {color: 0xb04434, material: 'wood'};
const PAVILION_TILE: Surface = {color: 0x56606c, material: 'roof'};
const DECK_GLASS: Surface = {color: 0x34587c, material: 'curtainWall'};
const DECK_STYLE = {spandrels: WHITE_PAINT, spandrelFraction: 0.4, storeyHeight: 1.6, litFraction: 1};

const SHAFT_HEIGHT = 28;
const POD_HEIGHT = 8.6;
const MAST_HEIGHT = 13;

function addPod(builder: Builder): void {
  builder.addLathe(SHAFT_CONCRETE, {profile: listPoints([1.6, -4.6], [2.7, -4.2], [2.7, -3.6], [1.6, -3.5], [1.6, -1.6], [4.2, 0])});
  addGlassTower(builder, DECK_GLASS, {...DECK_STYLE, plan: createCircle(4.7, 20), height: 4.8, taper: listPoints([0, 0.9], [0.4, 1], [1, 1])});
  addGlassTower(builder, DECK_GLASS, {...DECK_STYLE, plan: createCircle(3.6, 20), height: 1.8, y: 4.8});
  builder.addLathe(WHITE_PAINT, {profile: listPoints([2.4, 6.6], [2.4, 7.6], [2.8, 7.7], [1.3, POD_HEIGHT])});
}

function addMast(builder: Builder): void {
  const getPaint: SurfacePattern = row => (row % 4 < 2 ? MAST_RED : WHITE_PAINT);
  const levels = sampleRange(9, fraction => fraction * MAST_HEIGHT);
  addLatticeTower(builder, getPaint, {levels, getHalfWidth: y => 1.15 - y * 0.06, thickness: 0.34});
  for (const y of [3.2, 6.5]) builder.addCylinder(WHITE_PAINT, {radius: 2 - y * 0.08, height: 0.3, y});
  builder.addCylinder(MAST_RED, {radius: 0.32, topRadius: 0.12, height: 5, y: MAST_HEIGHT});
  builder.addBeacon({y: MAST_HEIGHT + 5});
}

/** The octagonal pavilion on the summit. */
function addPalgakjeong(builder: Builder): void {
  builder.addCylinder(GRANITE, {radius: 2.8, height: 3.6, sides: 8, y: -3});
  builder.repeatAround({count: 8, radius: 2}, () => builder.addCylinder(PAVILION_RED, {radius: 0.2, height: 3.6}));
  addCurvedRoof(builder, PAVILION_TILE, {width: 6.6, height: 2.2, sides: 8, fascia: GREEN_COPPER, y: 3.6});
  builder.addLight({radius: 8, y: 2});
}

export const namsanTower: Landmark = {
  site: 'hilltop',
  hill: {height: 12, radius: 18, summitRadius: 6, cover: 'forest'},
  floodlight: 0xd0e0ff,
  build(builder) {
    addGlassTower(builder, DECK_GLASS, {...DECK_STYLE, plan: createCircle(4.4, 16), height: 3.4});
    builder.addCylinder(SHAFT_CONCRETE, {radius: 2, topRadius: 1.55, height: SHAFT_HEIGHT});
    builder.addAtPose({y: SHAFT_HEIGHT}, () => addPod(builder));
    builder.addAtPose({y: SHAFT_HEIGHT + POD_HEIGHT}, () => addMast(builder));
    builder.addAtPose({x: -4.6, z: 5.6}, () => addPalgakjeong(builder));
  },
};
