import {type Builder, createArch, createRectangle, createStar, type Landmark, liftOutline, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addFlowerBed} from '@veduta/painter/models/nature/planting';
import {addArcade, addBlock, addCoatOfArms, addColumn, addFigure, addPedestal, addRelief, addUplights, MARBLE, PALE_STONE} from '@veduta/painter/models/parts';

const GREY_GRANITE: Surface = {color: 0xcac2b4, material: 'stone'};
const JOINT = shadeSurface(GREY_GRANITE, 0.82);

const GATE = {width: 29, depth: 2.8, height: 11.6};
const ARCH_BAY_WIDTH = 6;
const SIDE_BAY_WIDTH = 5.5;
const CORNICE_Y = GATE.height + 1.6;
/** `[x, width]` of the rusticated piers on the right. */
const PIERS = listPoints([3, 2.1], [9.15, 2.4], [13.8, 1.35]);
const COLUMN_XS = [2.45, 3.55, 9, 13.7];

/** Three round arches for carriages, and a square-headed door for people at each end. */
function addOpenings(builder: Builder): void {
  const {depth, height} = GATE;
  addArcade(builder, GREY_GRANITE, {length: ARCH_BAY_WIDTH * 3, height, depth, count: 3, fill: [0.64, 0.8]});
  builder.mirrorX(() => addArcade(builder, GREY_GRANITE, {length: SIDE_BAY_WIDTH, height, depth, count: 1, shape: 'flat', fill: [0.5, 0.54], x: 11.75}));
}

function decorateFacade(builder: Builder): void {
  builder.repeatAlong({length: ARCH_BAY_WIDTH * 3, count: 3}, () => {
    builder.addFeature(() => builder.addWire(JOINT, {path: liftOutline(createArch({width: 4.1, height: 9.45})), thickness: 0.34}));
    builder.addFeature(() => builder.addCylinder(MARBLE, {radius: 0.4, topRadius: 0.7, height: 1.3, sides: 4, y: 9.1}));
  });
  builder.mirrorX(() => {
    builder.addTrim(() => {
      for (let y = 1.8; y < 7.4; y += 0.9) for (const [x, width] of PIERS) builder.addPanel(JOINT, {width, height: 0.14, x, y});
    });
    addRelief(builder, MARBLE, {width: 2.6, height: 1.8, x: 11.6, y: 7.6});
    for (const x of COLUMN_XS) {
      addPedestal(builder, GREY_GRANITE, {width: 1.1, height: 1.4, x, z: 0.3});
      addColumn(builder, PALE_STONE, {height: GATE.height - 1.4, columnRadius: 0.45, x, y: 1.4, z: 0.3});
    }
  });
}

function addAttic(builder: Builder): void {
  const pediment = createArch({width: 8.8, height: 1.7, shape: 'segmental'});
  addBlock(builder, GREY_GRANITE, {plan: createRectangle(8, GATE.depth + 0.8), height: 3.6, cornice: MARBLE});
  builder.addFeature(() => builder.addBox(MARBLE, {width: 4.6, height: 2, depth: GATE.depth + 1.1, y: 0.7}));
  builder.addExtrusion(GREY_GRANITE, {outline: pediment, depth: GATE.depth + 0.6, y: 3.6});
  builder.mirrorZ(() => builder.addWire(MARBLE, {path: liftOutline(pediment, GATE.depth / 2 + 0.3), thickness: 0.45, depth: 0.8, y: 3.7}));
  addCoatOfArms(builder, MARBLE, {height: 4, y: 5.2, z: 1.4});
  addFigure(builder, MARBLE, {height: 3.8, stance: 'seated', hasWings: true, leftArm: 'staff', x: -2, y: 5, z: 1.2});
  addFigure(builder, MARBLE, {height: 2.6, isRobed: true, rightArm: 'staff', x: 1.9, y: 5, z: 1.4});
}

/** A suit of armour among fanned banners. */
function addTrophy(builder: Builder): void {
  addPedestal(builder, GREY_GRANITE, {width: 1.9, height: 1.3});
  addFigure(builder, MARBLE, {height: 4, stance: 'crossLegged', leftArm: 'onHip', rightArm: 'onHip', y: 1.3});
  builder.addExtrusion(MARBLE, {outline: createStar(1.5, 0.8, 7), depth: 0.3, y: 2.3, z: -0.5});
}

export const puertaDeAlcala: Landmark = {
  site: 'ground',
  apron: 'round',
  floodlight: 0xffe2b4,
  maxHiddenFraction: 0.06,
  yaws: [0],
  build(builder) {
    const plan = createRectangle(GATE.width, GATE.depth);
    addOpenings(builder);
    builder.repeatAround({count: 2, radius: GATE.depth / 2}, () => decorateFacade(builder));
    builder.addLoft(PALE_STONE, {plan, rings: listPoints([GATE.height, -0.6], [CORNICE_Y - 0.6, -0.6], [CORNICE_Y - 0.3, -1], [CORNICE_Y, -1])});
    builder.addLoft(GREY_GRANITE, {plan, rings: listPoints([0, 0], [0.9, 0], [1.3, 1.4]), y: CORNICE_Y});
    builder.addAtPose({y: CORNICE_Y}, () => addAttic(builder));
    builder.mirrorX(() => [9, 13.4].forEach(x => builder.addAtPose({x, y: CORNICE_Y, z: 0.7}, () => addTrophy(builder))));
    builder.repeatAlong({length: 21, count: 3, z: 5.4}, () => addFlowerBed(builder, {length: 5.6}));
    addUplights(builder, {plan});
  },
};
