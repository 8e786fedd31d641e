import {addShapedGable, type GableShape} from '@veduta/painter/models/houses/parts/gables';
import {type Builder, type Color, createCircle, createRectangle, createStar, insetPolygon, type Landmark, scalePolygon, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBand,
  addBlock,
  addCrenellations,
  addDrum,
  addFigure,
  addGableRoof,
  addPinnacle,
  addPortal,
  addRange,
  addRelief,
  addSpire,
  addStatuette,
  addTurret,
  addUplights,
  addWindow,
  addWindowGrid,
  DARK_OPENING,
  GOLD,
  LAWN,
  PALE_STONE,
  SLATE,
} from '@veduta/painter/models/parts';

const GOBERTANGE_STONE: Surface = {color: 0xe8d8b4, material: 'stone'};
const BEGONIA_RED: Surface = {color: 0xd8303c, material: 'foliage'};
const BEGONIA_YELLOW: Surface = {color: 0xf8c838, material: 'foliage'};
const BEGONIA_WHITE: Surface = {color: 0xfff2e0, material: 'foliage'};

const HALL = {width: 28, depth: 9, height: 12};
const HALL_PLAN = createRectangle(HALL.width, HALL.depth);
const SHAFT = {plan: createRectangle(5.2, 5.2), height: 27};
/** The tower stands off-centre, because the right wing was built later and shorter. */
const TOWER_X = 2;
const LANTERNS = [
  {radius: 2.5, height: 6.4, y: 27},
  {radius: 1.95, height: 5.6, y: 33.4},
  {radius: 1.45, height: 4.6, y: 39},
];
const SPIRE = {radius: 1.4, height: 9, y: 43.6};
const GUILD_HOUSE = {width: 4.8, depth: 6, storeyHeight: 3, gableHeight: 4.6};
const GUILD_HOUSES: readonly {color: Color; storeyCount: number; gable: GableShape}[] = [
  {color: 0xf0e0c0, storeyCount: 4, gable: 'scroll'},
  {color: 0xb8b0a4, storeyCount: 5, gable: 'bell'},
  {color: 0xf8ecd4, storeyCount: 5, gable: 'neck'},
];

function addTower(builder: Builder): void {
  addBlock(builder, GOBERTANGE_STONE, {...SHAFT, cornice: PALE_STONE, windows: {spacing: 1.9, storeyHeight: 5.2, fill: [0.42, 0.7], shape: 'pointed', frame: PALE_STONE}});
  for (const y of [10.6, 15.8, 21]) addBand(builder, PALE_STONE, {plan: SHAFT.plan, y});
  addPortal(builder, PALE_STONE, {width: 3.8, height: 5.2, shape: 'pointed', z: 2.7});
  builder.repeatAt(SHAFT.plan, () => addTurret(builder, PALE_STONE, {radius: 0.6, height: SHAFT.height + 3.4, capHeight: 3.8}));
  for (const {radius, height, y} of LANTERNS) {
    const gallery = createCircle(radius + 0.35, 8);
    addDrum(builder, PALE_STONE, {radius, height, sides: 8, glass: DARK_OPENING, y});
    addBalustrade(builder, PALE_STONE, {plan: gallery, y: y + height});
    builder.repeatAt(gallery, () => addPinnacle(builder, GOBERTANGE_STONE, {height: 4.4, radius: 0.26, y: y + height - 1.4}));
  }
  addSpire(builder, GOBERTANGE_STONE, {...SPIRE, ribs: PALE_STONE});
  addFigure(builder, GOLD, {height: 3.4, hasWings: true, rightArm: 'raised', y: SPIRE.y + SPIRE.height - 0.4});
}

function addTownHall(builder: Builder): void {
  addRange(builder, GOBERTANGE_STONE, {...HALL, roof: SLATE, roofHeight: 8, cornice: PALE_STONE, dormerRowCount: 3});
  builder.forEachFacade(HALL_PLAN, ({width}) => {
    builder.addFeature(() => builder.addPanel(DARK_OPENING, {width: width - 1, height: 3}));
    for (const y of [4, 8.4]) addWindowGrid(builder, {width: width - 1.6, height: 3, storeyHeight: 3, fill: [0.55, 0.85], frame: PALE_STONE, hasBars: true, y});
    addRelief(builder, PALE_STONE, {width: width - 1.6, height: 1.4, y: 7});
  });
  builder.forEachEdge(HALL_PLAN, ({width}) => addArcade(builder, PALE_STONE, {length: width, height: 3.6, depth: 0.8, count: Math.round(width / 1.8), shape: 'pointed', z: 0.45}));
  addCrenellations(builder, PALE_STONE, {plan: insetPolygon(HALL_PLAN, -0.35), spacing: 0.9, y: HALL.height});
  builder.repeatAt(HALL_PLAN, () => addTurret(builder, PALE_STONE, {radius: 0.85, height: HALL.height + 3.6, capHeight: 5, finial: 'spike'}));
  builder.addAtPose({x: TOWER_X, z: 2.9}, () => addTower(builder));
  addUplights(builder, {plan: HALL_PLAN, color: 0xe080ff});
}

/** A narrow baroque front, almost all glass, with gilded pilasters and a gilded figure on its gable. */
function addGuildHouse(builder: Builder, index: number): void {
  const {width, depth, storeyHeight, gableHeight} = GUILD_HOUSE;
  const {color, storeyCount, gable} = GUILD_HOUSES[index];
  const wall: Surface = {color, material: 'stone'};
  const plan = createRectangle(width, depth);
  const height = storeyCount * storeyHeight;
  addBlock(builder, wall, {plan, height, windows: {spacing: 1.5, storeyHeight, fill: [0.62, 0.66], frame: PALE_STONE}});
  for (let storey = 1; storey <= storeyCount; storey++) addBand(builder, GOLD, {plan, height: 0.25, y: storey * storeyHeight - 0.3});
  addGableRoof(builder, SLATE, {width, depth: depth - 0.6, height: gableHeight * 0.66, overhang: 0.05, wall, y: height});
  builder.addAtPose({z: depth / 2}, () => {
    builder.addFeature(() => builder.repeatAlong({length: width - 0.4, count: 3, includesEnds: true}, () => builder.addBox(GOLD, {width: 0.2, height, depth: 0.3})));
    addShapedGable(builder, {wall, trim: GOLD}, {shape: gable, width, height: gableHeight, y: height});
    addWindow(builder, {width: 1.1, height: 1.8, shape: 'round', frame: GOLD, y: height + 0.7});
    addStatuette(builder, GOLD, {height: 2, y: height + gableHeight, z: -0.2});
  });
}

function addFlowerCarpet(builder: Builder): void {
  const plan = createRectangle(24, 8);
  [LAWN, BEGONIA_WHITE, BEGONIA_RED].forEach((surface, layer) => builder.addPrism(surface, {plan: insetPolygon(plan, layer * 0.4), height: 0.15 + layer * 0.04}));
  builder.repeatAlong({length: 21, count: 3}, () =>
    [BEGONIA_YELLOW, LAWN, BEGONIA_WHITE, BEGONIA_RED].forEach((surface, layer) =>
      builder.addPrism(surface, {plan: scalePolygon(createStar(3, 2.1, 8), 1 - layer * 0.24), height: 0.28 + layer * 0.04}),
    ),
  );
}

export const grandPlace: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffe6c8,
  maxHiddenFraction: 0.06,
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: 2.6, z: -7.5}, () => addTownHall(builder));
    builder.addAtPose({x: 4, z: 5.5}, () => addFlowerCarpet(builder));
    const guildRow = {length: GUILD_HOUSE.width * GUILD_HOUSES.length, count: GUILD_HOUSES.length, x: -14.4, z: 5, yaw: 90};
    builder.repeatAlong(guildRow, ({index}) => addGuildHouse(builder, index));
  },
};
