import {
  type Bay,
  type Builder,
  createArch,
  createCircle,
  createRectangle,
  createRoundedRectangle,
  type FlagPattern,
  insetPolygon,
  type Landmark,
  liftOutline,
  listPoints,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBlock,
  addChimney,
  addDormer,
  addFlagpole,
  addHipRoof,
  addWindowBox,
  addWindowGrid,
  PALE_STONE,
  RED_BRICK,
  SLATE,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const SALMON_STUCCO: Surface = {color: 0xf49878, material: 'plaster'};
const CAST_IRON: Surface = {color: 0x38504c, material: 'plaster', floodlight: 0};
const SHUTTERS: Surface = {color: 0x3c7860, material: 'wood'};
const FERN: Surface = {color: 0x68b840, material: 'foliage'};
const GALLERY_ROOF: Surface = {color: 0x88b4a4, material: 'roof'};
const CARNIVAL_FLAG: FlagPattern = [[0x7838a8], [0xf8c830], [0x289850]];

const HOUSE = {width: 20, depth: 13};
const STOREY_HEIGHT = 4.8;
const STOREY_COUNT = 3;
const GALLERY_DEPTH = 1.6;
const BAY_WIDTH = 3.6;
const WALL_PLAN = createRectangle(HOUSE.width, HOUSE.depth);
const GALLERY_PLAN = createRoundedRectangle(HOUSE.width + GALLERY_DEPTH * 2, HOUSE.depth + GALLERY_DEPTH * 2, 3, 3);

/** One bay of iron lace: an arch under a frieze of rings, with a hanging fern. */
function addLaceBay(builder: Builder, {width}: Bay): void {
  const arch = createArch({width, height: 1.1, shape: 'round'});
  builder.addFeature(() => builder.addSphere(FERN, {radius: 0.55, y: STOREY_HEIGHT - 2, scale: [1, 0.85, 1]}));
  builder.addTrim(() => {
    builder.addWire(CAST_IRON, {path: liftOutline(arch), thickness: 0.14, y: STOREY_HEIGHT - 1.9});
    builder.repeatAlong({length: width, spacing: 0.7, y: STOREY_HEIGHT - 0.55}, () =>
      builder.addWire(CAST_IRON, {path: liftOutline(createCircle(0.34, 4)), thickness: 0.1, isClosed: true, roll: 45}),
    );
    addWindowBox(builder, {y: 1.2, scale: 1.5});
  });
}

function addGallery(builder: Builder, storey: number): void {
  builder.forEachEdge(GALLERY_PLAN, ({width}) =>
    builder.repeatAlong({length: width, spacing: BAY_WIDTH}, bay => builder.addBox(CAST_IRON, {width: 0.17, height: STOREY_HEIGHT, depth: 0.17, x: bay.width / 2})),
  );
  builder.forEachFacade(WALL_PLAN, ({width}) => {
    addWindowGrid(builder, {width, height: STOREY_HEIGHT - 1, spacing: 3.8, storeyHeight: STOREY_HEIGHT, fill: [0.24, 0.8], frame: WHITE_PAINT, hasBars: true, shutters: SHUTTERS});
    builder.repeatAlong({length: width, count: 2}, () => builder.addLight({radius: 7, y: 3, z: 1.3}));
  });
  if (storey === 0) return;
  builder.addPrism(PALE_STONE, {plan: insetPolygon(GALLERY_PLAN, -0.15), height: 0.25, y: -0.2});
  addBalustrade(builder, CAST_IRON, {plan: GALLERY_PLAN, height: 1.2, thickness: 0.1});
  builder.forEachFacade(GALLERY_PLAN, ({width}) => builder.repeatAlong({length: width, spacing: BAY_WIDTH}, bay => addLaceBay(builder, bay)));
}

function addRoof(builder: Builder): void {
  builder.addLoft(GALLERY_ROOF, {plan: GALLERY_PLAN, rings: listPoints([-0.15, -0.2], [0, -0.2], [0.8, GALLERY_DEPTH])});
  addBlock(builder, SALMON_STUCCO, {plan: WALL_PLAN, height: 1.9, cornice: WHITE_PAINT});
  addHipRoof(builder, shadeSurface(SLATE, 1.25), {...HOUSE, height: 3, overhang: 0, y: 1.9});
  builder.repeatAlong({length: 12, count: 3, y: 2.4, z: HOUSE.depth / 2 - 1.4}, () => addDormer(builder, WHITE_PAINT, {scale: [1.4, 1.2, 3]}));
  builder.mirrorX(() => addChimney(builder, RED_BRICK, {height: 3, width: 0.9, potCount: 3, x: 5, y: 3, z: -1}));
  addFlagpole(builder, {height: 4, flagWidth: 3.6, pattern: CARNIVAL_FLAG, y: 4.8});
}

export const laBrancheHouse: Landmark = {
  site: 'ground',
  floodlight: 0xa07048,
  maxHiddenFraction: 0.15,
  yaws: [0],
  build(builder) {
    builder.addPrism(SALMON_STUCCO, {plan: WALL_PLAN, height: STOREY_HEIGHT * STOREY_COUNT});
    for (let storey = 0; storey < STOREY_COUNT; storey++) builder.addAtPose({y: storey * STOREY_HEIGHT}, () => addGallery(builder, storey));
    builder.addAtPose({y: STOREY_HEIGHT * STOREY_COUNT}, () => addRoof(builder));
  },
};
