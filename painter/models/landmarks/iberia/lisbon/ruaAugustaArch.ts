import {type Builder, createArch, createCircle, createRectangle, type Landmark, liftOutline, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBlock,
  addCoatOfArms,
  addColumn,
  addCornice,
  addEquestrian,
  addFigure,
  addPedestal,
  addPodium,
  addRange,
  addRelief,
  addUplights,
  addWindowGrid,
  GOLD,
  GREEN_COPPER,
  LIT_GLASS,
  MARBLE,
  TERRACOTTA,
} from '@veduta/painter/models/parts';

const LIOZ_STONE: Surface = {color: 0xf2ead8, material: 'stone'};
const POMBALINE_YELLOW: Surface = {color: 0xf6c848, material: 'plaster'};

const ARCH = {width: 12.6, depth: 4.8, height: 13.6};
const ATTIC = {plan: createRectangle(9, 4.8), height: 6.6};
const ENTABLATURE_HEIGHT = 1.4;
const WING = {width: 10.6, depth: 5.6, height: 10};
const ARCADE_HEIGHT = 4.4;
const COLUMN_XS = [3.3, 4.5, 5.8];

/** Glory crowns Genius and Valour, above the royal arms. */
function addAttic(builder: Builder): void {
  const scroll = listPoints([0, 0], [2, 0], [1.8, 1], [0.7, 1.8], [0, 4.4]);
  addBlock(builder, LIOZ_STONE, ATTIC);
  addCornice(builder, MARBLE, {plan: ATTIC.plan, height: 0.9, projection: 0.6, y: ATTIC.height - 0.8});
  addRelief(builder, MARBLE, {width: 7, height: 3.6, y: 1, z: 2.4});
  addCoatOfArms(builder, MARBLE, {height: 4.6, y: 0.8, z: 2.8});
  builder.mirrorX(() => builder.addExtrusion(LIOZ_STONE, {outline: scroll, depth: 3, x: 4.5}));
  builder.addAtPose({y: ATTIC.height}, () => {
    addPodium(builder, LIOZ_STONE, {plan: createRectangle(2.6, 1.8), height: 1.4});
    addFigure(builder, MARBLE, {height: 5.8, isRobed: true, hasCloak: true, leftArm: 'outstretched', rightArm: 'outstretched', y: 1.4});
    builder.mirrorX(() => {
      addFigure(builder, MARBLE, {height: 4.6, stance: 'seated', isRobed: true, x: 2.7, yaw: 30});
      builder.addFeature(() => builder.addWire(GOLD, {path: liftOutline(createCircle(0.45, 8)), thickness: 0.18, isClosed: true, x: 2.7, y: 5.5}));
    });
  });
}

function addArch(builder: Builder): void {
  const {width, depth, height} = ARCH;
  addArcade(builder, LIOZ_STONE, {length: width, height, depth, count: 1, fill: [0.4, 0.84]});
  builder.addFeature(() => builder.addWire(MARBLE, {path: liftOutline(createArch({width: 5.3, height: 11.6}), depth / 2), thickness: 0.4}));
  addCornice(builder, MARBLE, {plan: createRectangle(width, depth + 1.2), height: ENTABLATURE_HEIGHT, projection: 0.5, y: height, z: 0.6});
  builder.mirrorX(() => {
    addPedestal(builder, LIOZ_STONE, {width: 3.6, depth: 1.3, height: 2.6, x: 4.55, z: depth / 2 + 0.6});
    for (const x of COLUMN_XS) addColumn(builder, MARBLE, {height: height - 2.6, columnRadius: 0.42, x, y: 2.6, z: depth / 2 + 0.7});
    for (const x of [4, 5.8]) addFigure(builder, MARBLE, {height: 3, hasCloak: true, x, y: height + ENTABLATURE_HEIGHT, z: depth / 2 + 0.8});
  });
  builder.addAtPose({y: height + ENTABLATURE_HEIGHT}, () => addAttic(builder));
}

function addArcadedWing(builder: Builder): void {
  const {width, depth, height} = WING;
  addRange(builder, POMBALINE_YELLOW, {...WING, roof: TERRACOTTA, roofHeight: 2.2, cornice: MARBLE});
  builder.forEachFacade(createRectangle(width, depth), facade => {
    builder.addFeature(() => builder.addPanel(LIT_GLASS, {width: facade.width - 0.4, height: ARCADE_HEIGHT - 0.4}));
    addArcade(builder, LIOZ_STONE, {length: facade.width, height: ARCADE_HEIGHT, depth: 0.5, count: Math.round(facade.width / 2.6), z: 0.3});
    addWindowGrid(builder, {
      width: facade.width,
      height: height - ARCADE_HEIGHT - 0.5,
      spacing: 2.6,
      storeyHeight: 2.5,
      fill: [0.36, 0.6],
      frame: MARBLE,
      hasBars: true,
      y: ARCADE_HEIGHT,
    });
  });
}

function addKingJoseStatue(builder: Builder): void {
  addPodium(builder, LIOZ_STONE, {plan: createCircle(2.2, 12), height: 0.7});
  addPedestal(builder, MARBLE, {width: 1.7, depth: 3, height: 2.8, y: 0.7});
  addEquestrian(builder, GREEN_COPPER, {height: 4.2, y: 3.5});
}

export const ruaAugustaArch: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffe8c8,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: -4}, () => {
      addArch(builder);
      builder.mirrorX(() => builder.addAtPose({x: (ARCH.width + WING.width) / 2, z: -0.4}, () => addArcadedWing(builder)));
      addUplights(builder, {plan: createRectangle(ARCH.width + WING.width * 2, ARCH.depth)});
    });
    builder.addAtPose({z: 6.6}, () => addKingJoseStatue(builder));
  },
};
