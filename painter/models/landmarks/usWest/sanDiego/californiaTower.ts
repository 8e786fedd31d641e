import {type Builder, createArc, createRectangle, type Facade, insetPolygon, type Landmark, liftOutline, listPoints, mirrorPolygon, type Surface} from '@veduta/painter/models/kit';
import {
  addBalcony,
  addBalustrade,
  addBand,
  addBlock,
  addColonnade,
  addColumn,
  addCupola,
  addDome,
  addDrum,
  addFigure,
  addHipRoof,
  addPinnacle,
  addPortal,
  addRange,
  addRelief,
  addUplights,
  addWindow,
  LIT_GLASS,
  PALE_STONE,
  TERRACOTTA,
} from '@veduta/painter/models/parts';

const CREAM_STUCCO: Surface = {color: 0xf4e4c4, material: 'plaster'};
const CAST_STONE: Surface = {color: 0xe4c898, material: 'stone'};
const BLUE_TILE: Surface = {color: 0x2c78c8, material: 'gloss'};
const YELLOW_TILE: Surface = {color: 0xf6c838, material: 'gloss'};
const WHITE_TILE: Surface = {color: 0xf8f2dc, material: 'gloss'};

const HALL = {width: 14, depth: 14, height: 12, x: -4, z: -1.5};
const DOME = {radius: 5.8, sides: 32, y: 16};
const SHAFT = {width: 5.8, height: 29, x: 8.6, z: 2};
/** The three open stages of the belfry, from the shaft up. */
const STAGES = [
  {plan: createRectangle(5.2, 5.2, 0.7), y: 0, height: 6.4, openingWidth: 1.9},
  {plan: createRectangle(4, 4, 0.9), y: 6.4, height: 5, openingWidth: 1.3},
  {plan: createRectangle(2.7, 2.7, 0.6), y: 11.4, height: 3.8, openingWidth: 0.85},
];

/** Blue and yellow starbursts on a white ground, between blue borders. */
function getDomeTile(row: number, column: number): Surface {
  if (row === 0 || row > 8) return BLUE_TILE;
  const distanceFromStar = Math.abs(row - 4) + Math.abs((column % 8) - 4);
  if (distanceFromStar < 2 || row === 8) return YELLOW_TILE;
  return distanceFromStar < 4 ? BLUE_TILE : WHITE_TILE;
}

function addTiledDome(builder: Builder): void {
  const {radius, sides, y} = DOME;
  addDrum(builder, CREAM_STUCCO, {radius: radius + 0.8, height: y - HALL.height, sides: 8, glass: LIT_GLASS, y: HALL.height});
  builder.addLathe(getDomeTile, {profile: createArc({radius, startAngle: 0, endAngle: 90}), sides, y});
  addCupola(builder, CAST_STONE, {radius: 1.1, height: 2.4, roof: YELLOW_TILE, y: y + radius - 0.3});
}

/** The Churrigueresque frontispiece: tiers of columns and statues under a scrolled gable. */
function addFrontispiece(builder: Builder): void {
  const outline = mirrorPolygon(listPoints([4.6, 0], [4.6, 12.4], [3.4, 12.8], [3, 14.2], [1.7, 14.6], [1.1, 16], [0, 16.6]));
  builder.addExtrusion(CAST_STONE, {outline, depth: 2, z: 1});
  builder.addAtPose({z: 2}, () => {
    builder.addFeature(() => builder.addWire(PALE_STONE, {path: liftOutline(outline), thickness: 0.4}));
    addPortal(builder, PALE_STONE, {width: 3.6, height: 5});
    addWindow(builder, {width: 2.4, height: 4.8, shape: 'round', glass: LIT_GLASS, frame: PALE_STONE, hasBars: true, y: 6.6});
    addBalcony(builder, PALE_STONE, {width: 3.4, y: 6.2});
    builder.addTrim(() => addFigure(builder, PALE_STONE, {height: 2.6, isRobed: true, y: 12.6, z: 0.2}));
    builder.mirrorX(() => {
      addPinnacle(builder, PALE_STONE, {height: 2.8, x: 4.1, y: 12.4, z: -0.5});
      for (const y of [0.4, 6.4]) {
        addColonnade(builder, PALE_STONE, {length: 1.9, count: 2, height: 5.2, columnRadius: 0.27, x: 3.1, y, z: 0.3});
        addRelief(builder, PALE_STONE, {width: 1.1, height: 3, x: 3.1, y: y + 1});
        builder.addBox(PALE_STONE, {width: 2.9, height: 0.45, depth: 1.4, x: 3.1, y: y + 5.2});
      }
    });
  });
}

function addBelfryStage(builder: Builder, {plan, y, height, openingWidth}: (typeof STAGES)[number]): void {
  function decorateFacade({width}: Facade): void {
    if (width > openingWidth * 1.3) addWindow(builder, {width: openingWidth, height: height * 0.62, shape: 'round', glass: LIT_GLASS, frame: PALE_STONE, y: 0.8});
  }
  addBlock(builder, CAST_STONE, {plan, height, cornice: PALE_STONE, decorateFacade, y});
  addBand(builder, BLUE_TILE, {plan, height: 0.4, projection: 0.06, y: y + height - 0.95});
  addBalustrade(builder, PALE_STONE, {plan: insetPolygon(plan, -0.6), y});
  builder.repeatAt(plan, () => {
    addColumn(builder, PALE_STONE, {height: height - 0.5, columnRadius: 0.22, y});
    addPinnacle(builder, PALE_STONE, {height: 1.6, y: y + height});
  });
}

function addBellTower(builder: Builder): void {
  const plan = createRectangle(SHAFT.width, SHAFT.width);
  function decorateFacade(): void {
    for (const y of [7, 13, 19]) addWindow(builder, {width: 0.6, height: 1.4, y});
    addPortal(builder, CAST_STONE, {width: 2.6, height: 3.8, y: SHAFT.height - 5});
    addBalcony(builder, CAST_STONE, {width: 3, y: SHAFT.height - 5});
  }
  addBlock(builder, CREAM_STUCCO, {plan, height: SHAFT.height, cornice: CAST_STONE, decorateFacade});
  builder.addAtPose({y: SHAFT.height}, () => {
    for (const stage of STAGES) addBelfryStage(builder, stage);
    addDome(builder, BLUE_TILE, {radius: 1.4, height: 2.8, shape: 'bell', stripes: YELLOW_TILE, finial: 'spike', y: 15.2});
    addUplights(builder, {plan});
  });
}

export const californiaTower: Landmark = {
  site: 'ground',
  apron: 'garden',
  yaws: [0],
  build(builder) {
    const plan = createRectangle(HALL.width, HALL.depth);
    builder.addAtPose({x: HALL.x, z: HALL.z}, () => {
      addBlock(builder, CREAM_STUCCO, {
        plan,
        height: HALL.height,
        cornice: CAST_STONE,
        windows: {spacing: 4, storeyHeight: 6, shape: 'round', fill: [0.35, 0.55], frame: CAST_STONE},
      });
      addHipRoof(builder, TERRACOTTA, {width: HALL.width, depth: HALL.depth, height: 2.4, overhang: 0, y: HALL.height});
      addTiledDome(builder);
      builder.addAtPose({z: HALL.depth / 2}, () => addFrontispiece(builder));
      addUplights(builder, {plan: insetPolygon(plan, -2)});
    });
    addRange(builder, CREAM_STUCCO, {width: 8, depth: 9, height: 7, roof: TERRACOTTA, roofHeight: 2, windows: {storeyHeight: 3, shape: 'round'}, x: 6, z: -1.5});
    builder.addAtPose({x: SHAFT.x, z: SHAFT.z}, () => addBellTower(builder));
  },
};
