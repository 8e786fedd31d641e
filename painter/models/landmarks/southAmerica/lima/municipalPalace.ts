import {type Builder, createRectangle, insetPolygon, type Landmark, liftOutline, listPoints, mirrorPolygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBand,
  addBlock,
  addColonnade,
  addCornice,
  addFlagpole,
  addHipRoof,
  addPinnacle,
  addRailing,
  addUplights,
  addWindowGrid,
  DARK_OPENING,
  FLAGSTONES,
  LIT_GLASS,
  PERUVIAN_FLAG,
  TERRACOTTA,
  WHITE_PAINT,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const LIMA_YELLOW: Surface = {color: 0xf8c030, material: 'plaster'};
const CARVED_CEDAR: Surface = {color: 0x68402c, material: 'wood'};
const CEDAR_MOULDING = shadeSurface(CARVED_CEDAR, 1.35);

const PALACE = {width: 30, depth: 11, height: 15};
const PLAN = createRectangle(PALACE.width, PALACE.depth);
const ARCADE_HEIGHT = 4.8;
const BALCONY = {width: 6.6, depth: 3.6, storeyHeight: 3.9, x: 9.6};
const CREST = mirrorPolygon(listPoints([4.6, 0], [4.6, 1.6], [3.4, 2], [2.6, 3.6], [1.4, 4], [0, 5]));

/** A closed cedar balcony of two storeys, with latticed lights over carved panels. */
function addBoxBalcony(builder: Builder): void {
  const {width, depth, storeyHeight} = BALCONY;
  const plan = createRectangle(width, depth);
  builder.addLoft(CARVED_CEDAR, {plan, rings: listPoints([-0.9, 1], [0, 0], [storeyHeight * 2, 0])});
  for (const y of [0, storeyHeight]) {
    addCornice(builder, CEDAR_MOULDING, {plan, height: 0.45, projection: 0.3, y: y + storeyHeight - 0.4});
    builder.forEachFacade(plan, facade => {
      const row = {width: facade.width - 0.3, spacing: 1};
      addWindowGrid(builder, {...row, height: 1.3, fill: [0.7, 0.65], glass: CEDAR_MOULDING, y});
      addWindowGrid(builder, {...row, height: 2, fill: [0.55, 0.85], glass: LIT_GLASS, frame: CEDAR_MOULDING, hasBars: true, y: y + 1.3});
    });
  }
}

function addCentralBay(builder: Builder): void {
  builder.addBox(WHITE_PAINT, {width: 9.6, height: 0.5, depth: 2.4, y: ARCADE_HEIGHT});
  addRailing(builder, WHITE_PAINT, {length: 9.4, y: ARCADE_HEIGHT + 0.5, z: 1.1});
  addColonnade(builder, WHITE_PAINT, {length: 8.4, count: 4, height: PALACE.height - ARCADE_HEIGHT - 0.5, columnRadius: 0.4, y: ARCADE_HEIGHT + 0.5, z: 0.4});
  builder.addAtPose({y: PALACE.height}, () => {
    builder.addExtrusion(LIMA_YELLOW, {outline: CREST, depth: 1.4});
    builder.addFeature(() => builder.addWire(WHITE_PAINT, {path: liftOutline(CREST), thickness: 0.4, depth: 1.8, isClosed: true}));
    builder.addClock({radius: 1.1, rim: WHITE_PAINT, y: 2.2, z: 0.75});
    addFlagpole(builder, {height: 10, pattern: PERUVIAN_FLAG, flagWidth: 5, z: -1.4});
  });
}

function addWalls(builder: Builder): void {
  const windows: WindowGridStyle = {spacing: 2.7, storeyHeight: 4.6, fill: [0.42, 0.6], frame: WHITE_PAINT, hasBars: true};
  builder.addPrism(DARK_OPENING, {plan: insetPolygon(PLAN, 1.2), height: ARCADE_HEIGHT});
  builder.forEachEdge(PLAN, ({width}) => addArcade(builder, WHITE_PAINT, {length: width, height: ARCADE_HEIGHT, depth: 0.9, count: Math.round(width / 2.7), z: -0.44}));
  addBlock(builder, LIMA_YELLOW, {plan: PLAN, height: PALACE.height - ARCADE_HEIGHT, cornice: WHITE_PAINT, windows, y: ARCADE_HEIGHT});
  addBand(builder, WHITE_PAINT, {plan: PLAN, y: ARCADE_HEIGHT});
}

function addRoofTerrace(builder: Builder): void {
  builder.addPrism(shadeSurface(FLAGSTONES, 0.88), {plan: insetPolygon(PLAN, 0.5), height: 0.2});
  addBalustrade(builder, WHITE_PAINT, {plan: PLAN});
  builder.repeatAt(PLAN, () => addPinnacle(builder, WHITE_PAINT, {height: 2.6, radius: 0.4}));
  builder.mirrorX(() =>
    builder.addAtPose({x: BALCONY.x, z: 2.2}, () => {
      const plan = createRectangle(6, 5.4);
      addBlock(builder, LIMA_YELLOW, {plan, height: 3.6, cornice: WHITE_PAINT, windows: {shape: 'round', storeyHeight: 3, frame: WHITE_PAINT}});
      addHipRoof(builder, TERRACOTTA, {width: 6, depth: 5.4, height: 1, overhang: -0.3, y: 3.6});
      builder.repeatAt(plan, () => addPinnacle(builder, WHITE_PAINT, {height: 1.8, radius: 0.3, y: 3.6}));
    }),
  );
}

export const municipalPalace: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffd890,
  maxHiddenFraction: 0.12,
  build(builder) {
    addWalls(builder);
    builder.addAtPose({y: PALACE.height}, () => addRoofTerrace(builder));
    builder.addAtPose({z: PALACE.depth / 2}, () => {
      addCentralBay(builder);
      builder.mirrorX(() => builder.addAtPose({x: BALCONY.x, y: ARCADE_HEIGHT + 0.9}, () => addBoxBalcony(builder)));
    });
    addUplights(builder, {plan: PLAN});
  },
};
