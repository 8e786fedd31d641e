import {type Builder, createArch, createRectangle, createStar, insetPolygon, type Landmark, liftOutline, listPoints, mirrorPolygon, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBellStage,
  addCoatOfArms,
  addCornice,
  addDome,
  addFlagpole,
  addPedestal,
  addPortal,
  MEXICAN_FLAG,
  PALE_STONE,
  TERRACOTTA,
} from '@veduta/painter/models/parts';

const OCHRE_PLASTER: Surface = {color: 0xf2d488, material: 'plaster'};
const CANTERA: Surface = {color: 0xd8bc9c, material: 'stone'};
const BLUE_TILE: Surface = {color: 0x3464b0, material: 'gloss'};
const YELLOW_TILE: Surface = {color: 0xf8c828, material: 'gloss'};

const GATE = {length: 25, height: 14, depth: 4.6};
const ARCH = {width: 8.6, height: 10.6};
const PLAN = createRectangle(GATE.length, GATE.depth);

function decorateFront(builder: Builder): void {
  builder.repeatAlong({length: GATE.length, count: 2}, () => {
    builder.addWire(CANTERA, {path: liftOutline(createArch(ARCH)), thickness: 0.9, depth: 0.6});
    builder.addBox(PALE_STONE, {width: 1, height: 1.6, depth: 0.9, y: ARCH.height - 0.5});
    builder.addLight({radius: 10, y: 6, z: 1});
  });
  builder.repeatAlong({length: GATE.length - 1.6, count: 2, includesEnds: true}, () => {
    addPedestal(builder, CANTERA, {width: 1.7, depth: 1, height: 6.2});
    builder.addShape(BLUE_TILE, {outline: createStar(0.8, 0.55, 8), y: 9.6});
  });
}

function addTiledFrieze(builder: Builder, length: number): void {
  builder.addPanel(BLUE_TILE, {width: length, height: 1.3, y: 12});
  builder.repeatAlong({length, spacing: 1.3}, () => builder.addShape(YELLOW_TILE, {outline: createStar(0.55, 0.38, 4), y: 12.65, layer: 2}));
}

function addRoofTerrace(builder: Builder): void {
  const crest = mirrorPolygon(listPoints([4.6, 0], [4.4, 1.4], [2.9, 1.9], [2.4, 4], [1.3, 4.4], [0, 5.4]));
  addCornice(builder, CANTERA, {plan: PLAN, projection: 0.6, y: -0.4});
  builder.addPrism(TERRACOTTA, {plan: insetPolygon(PLAN, 0.3), height: 0.25});
  addBalustrade(builder, PALE_STONE, {plan: PLAN, height: 1});
  builder.addExtrusion(OCHRE_PLASTER, {outline: crest, depth: 1.2, z: 1.9});
  builder.addWire(CANTERA, {path: liftOutline(crest, 1.9), thickness: 0.4, depth: 1.5});
  addCoatOfArms(builder, BLUE_TILE, {height: 3.4, y: 0.6, z: 2.55});
  builder.mirrorX(() => {
    addBellStage(builder, OCHRE_PLASTER, {width: 3.2, height: 2.8, trim: CANTERA, x: 10.8});
    addDome(builder, YELLOW_TILE, {radius: 1.6, stripes: BLUE_TILE, finial: 'spike', x: 10.8, y: 2.9});
  });
  addFlagpole(builder, {height: 8.4, pattern: MEXICAN_FLAG});
}

export const arches: Landmark = {
  site: 'ground',
  apron: 'plaza',
  yaws: [0],
  build(builder) {
    addArcade(builder, OCHRE_PLASTER, {...GATE, count: 2, fill: [(ARCH.width * 2) / GATE.length, ARCH.height / GATE.height]});
    builder.addFeature(() => {
      builder.addAtPose({z: GATE.depth / 2}, () => decorateFront(builder));
      builder.forEachFacade(PLAN, ({width}) => addTiledFrieze(builder, width));
      builder.mirrorX(() => addPortal(builder, CANTERA, {width: 2.8, height: 5, x: GATE.length / 2, yaw: 90}));
    });
    builder.addAtPose({y: GATE.height}, () => addRoofTerrace(builder));
  },
};
