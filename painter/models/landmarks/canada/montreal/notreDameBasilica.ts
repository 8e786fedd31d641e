import {type Builder, createRectangle, insetPolygon, type Landmark, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBand,
  addBlock,
  addCrenellations,
  addFigure,
  addFinial,
  addGableRoof,
  addHipRoof,
  addPinnacle,
  addStairs,
  addWindow,
  GOLD,
  GRANITE,
  GREEN_COPPER,
  LIT_GLASS,
  MARBLE,
  TIMBER,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const GREYSTONE: Surface = {color: 0xc8c2b6, material: 'stone'};
const DRESSED_STONE = shadeSurface(GREYSTONE, 1.12);
const BLUE_RECESS: Surface = {color: 0x34508c, material: 'neon', emission: 0.9};
const LANCET = {shape: 'pointed', frame: DRESSED_STONE, glass: BLUE_RECESS} as const;

const TOWER = {width: 5, height: 31, x: 7.4};
const TOWER_STAGE_TOPS = [8, 14.4, 20.6];
const PORCH = {width: 10, height: 17.4, archHeight: 10.6};
const NAVE = {width: 17, depth: 20, height: 12};
const FRONT_Z = 10;

function addTower(builder: Builder): void {
  const plan = createRectangle(TOWER.width, TOWER.width);
  addBlock(builder, GREYSTONE, {plan, height: TOWER.height, cornice: DRESSED_STONE});
  for (const y of TOWER_STAGE_TOPS) addBand(builder, DRESSED_STONE, {plan, height: 0.4, projection: 0.25, y});
  builder.forEachFacade(plan, () => {
    for (const top of TOWER_STAGE_TOPS) addWindow(builder, {...LANCET, width: 1.5, height: 4, hasBars: true, y: top - 5});
    addWindow(builder, {...LANCET, width: 2.1, height: 7.4, hasBars: true, y: 22});
  });
  builder.repeatAt(plan, () => {
    builder.addCylinder(DRESSED_STONE, {radius: 0.62, height: TOWER.height + 0.6, sides: 8});
    addPinnacle(builder, DRESSED_STONE, {height: 3.2, y: TOWER.height + 0.6});
  });
  addCrenellations(builder, DRESSED_STONE, {plan: insetPolygon(plan, -0.3), spacing: 1, height: 0.9, y: TOWER.height});
  addHipRoof(builder, GREEN_COPPER, {width: 3.8, depth: 3.8, height: 0.9, y: TOWER.height});
}

/** Three tall arches, under niches with the statues of Joseph, Mary and John the Baptist. */
function addPorch(builder: Builder): void {
  const {width, height, archHeight} = PORCH;
  builder.addBox(GREYSTONE, {width, height, depth: 3, z: -1});
  addArcade(builder, GREYSTONE, {length: width, height, depth: 1, count: 3, shape: 'pointed', fill: [0.76, archHeight / height], z: 1.5});
  builder.addBox(BLUE_RECESS, {width, height: archHeight, depth: 0.5, z: 0.75});
  builder.repeatAlong({length: width, count: 3, z: 2}, () => {
    addWindow(builder, {...LANCET, width: 1.7, height: 4.2, y: 12.2});
    builder.addFeature(() => addFigure(builder, MARBLE, {height: 2.9, isRobed: true, y: 12.2, z: 0.3}));
    addWindow(builder, {width: 1.5, height: 3.8, shape: 'pointed', glass: TIMBER, z: -1});
  });
  builder.addBox(DRESSED_STONE, {width, height: 0.4, depth: 1, y: 11.4, z: 2});
  builder.addBox(GREEN_COPPER, {width, height: 0.15, depth: 3.8, y: height, z: -0.4});
  addCrenellations(builder, DRESSED_STONE, {plan: createRectangle(width, 4), spacing: 1, y: height});
  addFinial(builder, GOLD, {height: 3, shape: 'cross', y: height + 0.5, z: 1.8});
  addStairs(builder, GRANITE, {width: 18, height: 0.7, depth: 2.4, z: 2});
}

function addNave(builder: Builder): void {
  const plan = createRectangle(NAVE.width, NAVE.depth);
  const windows: WindowGridStyle = {...LANCET, glass: LIT_GLASS, hasBars: true, spacing: 3.2, storeyHeight: 11, fill: [0.46, 0.68]};
  addBlock(builder, GREYSTONE, {plan, height: NAVE.height, cornice: DRESSED_STONE, piers: DRESSED_STONE, windows});
  addCrenellations(builder, DRESSED_STONE, {plan, y: NAVE.height});
  addGableRoof(builder, GREEN_COPPER, {width: NAVE.width - 1.4, depth: NAVE.depth - 1, height: 5.2, overhang: 0, wall: GREYSTONE, y: NAVE.height});
}

export const notreDameBasilica: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  floodlight: 0xe8d0a8,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: FRONT_Z - NAVE.depth / 2 - 2}, () => addNave(builder));
    builder.addAtPose({z: FRONT_Z}, () => {
      addPorch(builder);
      builder.mirrorX(() => builder.addAtPose({x: TOWER.x}, () => addTower(builder)));
      builder.addLight({radius: 12, color: 0x4070ff, intensity: 3, y: 4, z: 5});
    });
  },
};
