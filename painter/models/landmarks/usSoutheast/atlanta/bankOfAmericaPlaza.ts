import {type Builder, createRectangle, interpolate, type Landmark, sampleRange, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addBlock, addGlassTower, addLatticeTower, addObelisk, addPortal, GOLD, LIT_GLASS} from '@veduta/painter/models/parts';

const RED_GRANITE: Surface = {color: 0xcc907c, material: 'stone'};
const DARK_GLASS: Surface = {color: 0x4c5468, material: 'curtainWall'};
const GLOWING_STEEL: Surface = {color: 0xe8904c, material: 'neon', emission: 0.8};
const GILDED_SPIRE: Surface = {...GOLD, floodlight: 0xffe0a0};

const TIERS = [
  {width: 13, chamfer: 2.4, top: 48},
  {width: 11.8, chamfer: 2.4, top: 53},
  {width: 10.4, chamfer: 1.6, top: 56},
];
const PYRAMID = {halfWidth: 4.6, height: 13, levelCount: 9};
const SPIRE_HEIGHT = 10;

function addShaft(builder: Builder): void {
  let y = 0;
  for (const {width, chamfer, top} of TIERS) {
    const height = top - y;
    const faceWidth = width - chamfer * 2;
    builder.addAtPose({y}, () => {
      addGlassTower(builder, DARK_GLASS, {plan: createRectangle(width, width, chamfer), height, spandrels: shadeSurface(RED_GRANITE, 0.8), spacing: 1.1, storeyHeight: 1.5});
      builder.repeatAround({count: 4, radius: width / 2}, () => {
        builder.mirrorX(() => builder.addBox(RED_GRANITE, {width: 1.5, height: height + 0.9, depth: 1.2, x: faceWidth / 2 - 0.5}));
        builder.addFeature(() => builder.repeatAlong({length: faceWidth - 3, spacing: 1.2}, () => builder.addBox(RED_GRANITE, {width: 0.36, height, depth: 0.4})));
      });
    });
    y = top;
  }
}

/** An open pyramid of girders under a gilded spire, which gives the tower the look of a pencil. */
function addCrown(builder: Builder): void {
  const getHalfWidth = (y: number): number => interpolate(PYRAMID.halfWidth, 0.8, y / PYRAMID.height);
  const levels = sampleRange(PYRAMID.levelCount, fraction => fraction * PYRAMID.height);
  builder.addCylinder({...shadeSurface(RED_GRANITE, 0.7), floodlight: 0xff9030}, {radius: PYRAMID.halfWidth, topRadius: 0.4, height: PYRAMID.height, sides: 4});
  addLatticeTower(builder, GLOWING_STEEL, {levels, getHalfWidth, thickness: 0.42});
  addObelisk(builder, GILDED_SPIRE, {width: 1.8, height: SPIRE_HEIGHT * 0.55, y: PYRAMID.height});
  builder.addCylinder(GILDED_SPIRE, {radius: 0.6, topRadius: 0.05, height: SPIRE_HEIGHT, y: PYRAMID.height});
}

export const bankOfAmericaPlaza: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0x604030,
  build(builder) {
    const lobbyPlan = createRectangle(15, 15);
    addBlock(builder, RED_GRANITE, {plan: lobbyPlan, height: 6, cornice: RED_GRANITE, windows: {storeyHeight: 5}});
    builder.forEachFacade(lobbyPlan, () => addPortal(builder, RED_GRANITE, {width: 5.4, height: 5.4, door: LIT_GLASS}));
    addShaft(builder);
    builder.addAtPose({y: TIERS[TIERS.length - 1].top}, () => addCrown(builder));
  },
};
