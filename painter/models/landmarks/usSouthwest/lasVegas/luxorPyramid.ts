import {type Builder, createArch, createRectangle, type Landmark, liftPlan, listPoints, scalePolygon, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {addGlassTower, addObelisk, addPedestal, addPortal, addSculptedHead, GOLD, LIT_GLASS} from '@veduta/painter/models/parts';

const BLACK_GLASS: Surface = {color: 0x283044, material: 'curtainWall'};
const GLAZING_BARS: Surface = {color: 0x3c465c, material: 'gloss', floodlight: 0x404060};
const EDGE_LIGHT: Surface = {color: 0xd8e4ff, material: 'neon', emission: 0.9};
const SANDSTONE: Surface = {color: 0xe8bc80, material: 'stone'};
const LAPIS: Surface = {color: 0x3468b8, material: 'gloss'};

const PYRAMID = {width: 26, height: 19, z: -4.5};
const CAP_FRACTION = 0.12;
/** `[y, width, depth]` of the sphinx's headdress, from the shoulders to the crown. */
const HEADDRESS = smoothCurve(listPoints([4.6, 6.6, 1.8], [6, 7, 2], [8.2, 5.2, 2.8], [9.6, 2.8, 2.4]), 3);

function addGlassPyramid(builder: Builder): void {
  const {width, height} = PYRAMID;
  const plan = createRectangle(width, width);
  const capBase = height * (1 - CAP_FRACTION);
  const taper = listPoints([0, 1], [1, CAP_FRACTION]);
  addGlassTower(builder, BLACK_GLASS, {plan, height: capBase, taper, spandrels: GLAZING_BARS, spandrelFraction: 0.5, storeyHeight: 1.3, litFraction: 0.04});
  builder.addLoft(EDGE_LIGHT, {plan: scalePolygon(plan, CAP_FRACTION), rings: listPoints([capBase, 0], [height, (width * CAP_FRACTION) / 2 - 0.05])});
  builder.addFeature(() => liftPlan(plan, 0).forEach(from => builder.addBeam(EDGE_LIGHT, {from, to: [0, height, 0], thickness: 0.22})));
  builder.addBeacon({color: EDGE_LIGHT.color, radius: 0.5, y: height});
}

function addSphinxHead(builder: Builder): void {
  builder.addSkin(row => (row % 2 === 0 ? GOLD : LAPIS), {sections: HEADDRESS.map(([y, width, depth]) => liftPlan(createRectangle(width, depth, 0.6), y))});
  addSculptedHead(builder, SANDSTONE, {radius: 1.95, y: 7, z: 1.2, pitch: -8});
  builder.addFeature(() => {
    builder.addBox(LAPIS, {width: 0.55, height: 1.4, depth: 0.55, y: 4.2, z: 2});
    builder.mirrorX(() => [LAPIS, GOLD, LAPIS, GOLD].forEach((stripe, index) => builder.addBox(stripe, {width: 1.1, height: 0.5, depth: 1, x: 1.4, y: 3.2 + index * 0.5, z: 1.3})));
  });
}

function addSphinx(builder: Builder): void {
  builder.addExtrusion(SANDSTONE, {outline: createArch({width: 5, height: 4.8}), depth: 9, z: -3});
  addPortal(builder, SANDSTONE, {width: 2, height: 2.8, shape: 'flat', door: LIT_GLASS, z: 1.5});
  builder.mirrorX(() => {
    builder.addSphere(SANDSTONE, {radius: 1.8, x: 1.8, y: 2.2, scale: [0.7, 1.1, 1]});
    builder.addExtrusion(SANDSTONE, {outline: createArch({width: 1.6, height: 1.6}), depth: 5, x: 2, z: 3});
    builder.addSphere(SANDSTONE, {radius: 1, x: 2, y: 0.8, z: 5.4, scale: [1, 0.85, 1]});
  });
  addSphinxHead(builder);
  builder.addLight({radius: 12, x: 2, y: 4, z: 7});
}

export const luxorPyramid: Landmark = {
  site: 'ground',
  apron: 'plaza',
  yaws: [0],
  maxHiddenFraction: 0.1,
  build(builder) {
    builder.addAtPose({z: PYRAMID.z}, () => addGlassPyramid(builder));
    builder.addAtPose({z: 11}, () => addSphinx(builder));
    addPedestal(builder, SANDSTONE, {width: 2.6, height: 1.4, x: -9.5, z: 13});
    addObelisk(builder, SANDSTONE, {width: 1.9, height: 13, x: -9.5, z: 13});
  },
};
