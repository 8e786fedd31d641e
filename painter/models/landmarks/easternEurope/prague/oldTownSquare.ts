import {
  type Bay,
  type Builder,
  createArc,
  createArch,
  createCircle,
  createRectangle,
  createStar,
  createTriangle,
  insetPolygon,
  type Landmark,
  liftOutline,
  type Pose,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBand,
  addBlock,
  addFinial,
  addGableRoof,
  addHipRoof,
  addSpire,
  addTurret,
  addWindow,
  DARK_IRON,
  GOLD,
  LIT_GLASS,
  TERRACOTTA,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const RUBBLE_STONE: Surface = {color: 0xccb898, material: 'stone'};
const DRESSED_STONE: Surface = {color: 0x8c7c6c, material: 'stone'};
const BLACK_SLATE: Surface = {color: 0x4c5468, material: 'roof', floodlight: 0xd8e4ff};
const SKY_ENAMEL: Surface = {color: 0x3c90d8, material: 'neon', emission: 0.5};
const DUSK_ENAMEL: Surface = {color: 0xe07838, material: 'neon', emission: 0.5};
const LANCET = {shape: 'pointed', glass: LIT_GLASS, frame: DRESSED_STONE, hasBars: true} as const;

const TYN_CHURCH = {x: 7, z: -1};
const TYN_TOWER = {width: 4.8, height: 26, spireHeight: 14, x: 4.7};
const TYN_NAVE = {width: 8, height: 17, depth: 10, roofHeight: 9};
const CLOCK_TOWER = {width: 6.4, height: 24, roofHeight: 9, x: -9, z: 1};
const HOUSE_COLORS = [0xf8e8c8, 0xf4d0b8, 0xfaf2e4];

function addSpirelet(builder: Builder, pose: Pose): void {
  addTurret(builder, BLACK_SLATE, {...pose, radius: 0.6, height: 2, capHeight: 4, sides: 6, finial: 'spike'});
}

/** Each spire carries two rings of four spirelets. */
function addTynTower(builder: Builder): void {
  const {width, height, spireHeight} = TYN_TOWER;
  const plan = createRectangle(width, width);
  addBlock(builder, RUBBLE_STONE, {plan, height, cornice: DRESSED_STONE});
  builder.repeatAt(insetPolygon(plan, 0.2), () => builder.addBox(DRESSED_STONE, {width: 0.8, height, depth: 0.8}));
  for (const y of [12.5, 19]) {
    addBand(builder, DRESSED_STONE, {plan, y});
    builder.forEachFacade(plan, () => addWindow(builder, {...LANCET, width: 1.3, height: 3.8, y: y + 1.4}));
  }
  addBalustrade(builder, DRESSED_STONE, {plan, y: height});
  addSpire(builder, BLACK_SLATE, {radius: 2.6, height: spireHeight, finial: 'star', y: height});
  builder.repeatAt(plan, () => addSpirelet(builder, {y: height}));
  builder.repeatAround({count: 4, radius: 1.55}, () => addSpirelet(builder, {y: height + 5.2, scale: 0.68}));
}

function addTynChurch(builder: Builder): void {
  const {width, height, depth, roofHeight} = TYN_NAVE;
  builder.addBox(RUBBLE_STONE, {width, height, depth, z: 2 - depth / 2});
  addGableRoof(builder, BLACK_SLATE, {width, depth, height: roofHeight, overhang: 0, wall: RUBBLE_STONE, y: height, z: 2 - depth / 2});
  addWindow(builder, {...LANCET, width: 2.8, height: 7, y: 10, z: 2});
  builder.addFeature(() => builder.addExtrusion(GOLD, {outline: createStar(1.2, 0.8, 10), depth: 0.3, y: height + 3.4, z: 2.1}));
  addFinial(builder, GOLD, {shape: 'cross', height: 2.8, y: height + roofHeight, z: 1.8});
  builder.mirrorX(() => builder.addAtPose({x: TYN_TOWER.x}, () => addTynTower(builder)));
  builder.addLight({radius: 18, intensity: 2.4, y: 18, z: 8});
}

/** One of the arcaded houses that hide the foot of the church. */
function addGabledHouse(builder: Builder, {index, width}: Bay): void {
  const plaster: Surface = {color: HOUSE_COLORS[index], material: 'plaster'};
  const house = {depth: 4.4, arcadeHeight: 2.6, height: 7.4};
  addArcade(builder, plaster, {length: width, height: house.arcadeHeight, depth: house.depth, count: 2});
  addBlock(builder, plaster, {
    plan: createRectangle(width, house.depth),
    height: house.height - house.arcadeHeight,
    windows: {spacing: 1.4, frame: WHITE_PAINT},
    y: house.arcadeHeight,
  });
  addGableRoof(builder, TERRACOTTA, {width, depth: house.depth - 0.4, height: 2.4, overhang: 0, y: house.height});
  builder.repeatAlong({length: width, count: 3, y: house.height, z: house.depth / 2 - 0.15}, bay =>
    builder.addExtrusion(plaster, {outline: createArch({width: bay.width, height: bay.index === 1 ? 3.6 : 2.1}), depth: 0.4}),
  );
}

/** The astronomical dial, with its off-centre zodiac ring, above the calendar dial. */
function addAstronomicalClock(builder: Builder): void {
  const dialRadius = 2.2;
  builder.addBox(DRESSED_STONE, {width: 5.4, height: 13, depth: 2});
  builder.addExtrusion(BLACK_SLATE, {outline: createTriangle(6, 3), depth: 2.4, y: 13});
  builder.mirrorX(() => addWindow(builder, {width: 0.8, height: 1.1, glass: SKY_ENAMEL, frame: GOLD, x: 1, y: 11.4, z: 1}));
  for (const y of [3.4, 8.5]) builder.addExtrusion(GOLD, {outline: createCircle(dialRadius + 0.25), depth: 0.3, y, z: 1});
  builder.addAtPose({y: 8.5, z: 1.15}, () => {
    builder.addShape(SKY_ENAMEL, {outline: createCircle(dialRadius - 0.1)});
    builder.addShape(DUSK_ENAMEL, {outline: createArc({radius: dialRadius - 0.1, startAngle: 190, endAngle: 350}), layer: 3});
    builder.addShape(DARK_IRON, {outline: createCircle(0.8), y: -1.15, layer: 5});
    builder.addWire(GOLD, {path: liftOutline(createCircle(1.25, 14), 0.2), thickness: 0.22, isClosed: true, x: 0.3, y: 0.45});
  });
  builder.addAtPose({y: 3.4, z: 1.15}, () => {
    builder.addShape(WHITE_PAINT, {outline: createCircle(dialRadius - 0.1)});
    builder.addShape(DUSK_ENAMEL, {outline: createCircle(0.7), layer: 3});
    for (const [x, y] of createCircle(1.5, 12)) builder.addShape(GOLD, {outline: createCircle(0.34, 8), x, y, layer: 3});
  });
  builder.addLight({radius: 10, y: 5, z: 5});
}

function addTownHallTower(builder: Builder): void {
  const {width, height, roofHeight} = CLOCK_TOWER;
  const plan = createRectangle(width, width);
  const gallery = {plan: insetPolygon(plan, -0.45), height: 2.8};
  addBlock(builder, RUBBLE_STONE, {plan, height: height - gallery.height, decorateFacade: () => builder.addClock({radius: 1.3, dial: DARK_IRON, rim: GOLD, hands: GOLD, y: 18.6})});
  addBlock(builder, DRESSED_STONE, {...gallery, windows: {shape: 'round', spacing: 1.4, fill: [0.65, 0.8], glass: LIT_GLASS}, y: height - gallery.height});
  addBand(builder, DRESSED_STONE, {plan, y: 15.6});
  for (const y of [3.5, 10]) addWindow(builder, {...LANCET, width: 1.6, height: 4, x: width / 2, y, yaw: 90});
  addHipRoof(builder, BLACK_SLATE, {width, depth: width - 1, height: roofHeight, y: height});
  addFinial(builder, GOLD, {height: 2.4, y: height + roofHeight - 0.3});
  builder.repeatAt(plan, () => addSpirelet(builder, {y: height}));
  builder.addAtPose({z: width / 2}, () => addAstronomicalClock(builder));
}

export const oldTownSquare: Landmark = {
  site: 'ground',
  apron: 'plaza',
  maxHiddenFraction: 0.06,
  yaws: [0],
  build(builder) {
    builder.addAtPose(TYN_CHURCH, () => {
      addTynChurch(builder);
      builder.repeatAlong({length: 15, count: HOUSE_COLORS.length, z: 4.8}, bay => addGabledHouse(builder, bay));
    });
    builder.addAtPose({x: CLOCK_TOWER.x, z: CLOCK_TOWER.z}, () => addTownHallTower(builder));
  },
};
