import {
  type Builder,
  createArch,
  createCircle,
  createRectangle,
  createTriangle,
  insetPolygon,
  type Landmark,
  liftOutline,
  listPoints,
  movePolygon,
  type Polygon,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBlock,
  addCornice,
  addDrum,
  addFigure,
  addPedestal,
  addPinnacle,
  addPodium,
  addSpire,
  addTurret,
  addUplights,
  addWindow,
  DARK_IRON,
  DARK_OPENING,
  MARBLE,
} from '@veduta/painter/models/parts';

const SOOTY_STONE: Surface = {color: 0x7a6c60, material: 'stone'};
const WEATHERED_STONE: Surface = {color: 0xb09a7c, material: 'stone'};

const PODIUM_HEIGHT = 1.4;
const CANOPY = {width: 9, height: 15};
const BUTTRESS_DISTANCE = 10;
const TIERS = [
  {width: 5.6, height: 11, y: 15},
  {width: 3.9, height: 7.5, y: 26},
  {width: 2.5, height: 6, y: 33.5},
];
const SPIRE_Y = 39.5;

function addGallery(builder: Builder, plan: Polygon, y: number): void {
  addCornice(builder, WEATHERED_STONE, {plan, height: 0.8, projection: 0.6, y: y - 0.8});
  addBalustrade(builder, WEATHERED_STONE, {plan: insetPolygon(plan, -0.5), height: 0.9, y});
}

/** Four open arches over the marble statue. */
function addCanopy(builder: Builder): void {
  const {width, height} = CANOPY;
  const plan = createRectangle(width, width);
  builder.forEachEdge(plan, () => {
    addArcade(builder, SOOTY_STONE, {length: width, height, depth: 1, count: 1, shape: 'pointed', fill: [0.76, 0.84], z: -0.5});
    builder.addFeature(() => builder.addWire(WEATHERED_STONE, {path: liftOutline(createArch({width: 7, height: 12.7, shape: 'pointed'})), thickness: 0.5}));
    builder.addExtrusion(SOOTY_STONE, {outline: createTriangle(5, 5.6), holes: [movePolygon(createCircle(0.7, 8), 0, 2.6)], depth: 0.5, y: 13, z: 0.6});
    addPinnacle(builder, WEATHERED_STONE, {height: 2, y: 18.2, z: 0.6});
  });
  addGallery(builder, plan, height);
  builder.repeatAt(plan, () => addTurret(builder, SOOTY_STONE, {radius: 0.8, height: height + 4, capHeight: 5}));
  addPedestal(builder, WEATHERED_STONE, {width: 3, height: 1.6});
  addFigure(builder, {...MARBLE, floodlight: 0xffffff}, {height: 6.4, stance: 'seated', leftArm: 'resting', rightArm: 'resting', isRobed: true, y: 1.6, z: -0.4});
  builder.addLight({radius: 10, y: 7, z: 3});
}

function addButtressTower(builder: Builder): void {
  const plan = createRectangle(2, 2);
  addBlock(builder, SOOTY_STONE, {plan, height: 9, cornice: WEATHERED_STONE, windows: {spacing: 1.4, storeyHeight: 4, shape: 'pointed', glass: WEATHERED_STONE}});
  addDrum(builder, WEATHERED_STONE, {radius: 1.15, height: 3.2, sides: 8, glass: DARK_OPENING, y: 9});
  addSpire(builder, SOOTY_STONE, {radius: 1.1, height: 6.4, ribs: WEATHERED_STONE, pinnacles: SOOTY_STONE, sides: 4, y: 12.2});
  builder.addExtrusion(SOOTY_STONE, {outline: listPoints([0.8, 5], [2, 7.6], [3.6, 8.6], [3.6, 13], [0.8, 9]), depth: 0.7, yaw: 90});
}

function addTier(builder: Builder, width: number, height: number): void {
  const plan = createRectangle(width, width);
  builder.addPrism(SOOTY_STONE, {plan, height});
  builder.forEachFacade(plan, () =>
    builder.mirrorX(() => addWindow(builder, {width: width * 0.24, height: height * 0.7, shape: 'pointed', glass: DARK_IRON, frame: WEATHERED_STONE, x: width * 0.17, y: 1})),
  );
  addGallery(builder, plan, height);
  builder.repeatAt(plan, () => addTurret(builder, WEATHERED_STONE, {radius: 0.2 + width * 0.05, height: height + 1.2, capHeight: 2.8, roof: SOOTY_STONE, sides: 6}));
  builder.repeatAt(insetPolygon(plan, -0.6), () => addPinnacle(builder, SOOTY_STONE, {height: height * 0.85, radius: 0.55}));
}

export const scottMonument: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xffe2b0,
  maxHiddenFraction: 0.08,
  build(builder) {
    addPodium(builder, WEATHERED_STONE, {plan: createRectangle(16.6, 16.6), height: PODIUM_HEIGHT, treadDepth: 0.3});
    builder.addAtPose({y: PODIUM_HEIGHT}, () => {
      addCanopy(builder);
      builder.repeatAround({count: 4, radius: BUTTRESS_DISTANCE, yaw: 45}, () => addButtressTower(builder));
      for (const {width, height, y} of TIERS) builder.addAtPose({y}, () => addTier(builder, width, height));
      addSpire(builder, SOOTY_STONE, {radius: 1.3, height: 11, ribs: WEATHERED_STONE, y: SPIRE_Y});
      for (const {width, y} of TIERS) addUplights(builder, {plan: createRectangle(width + 4, width + 4), y});
      addUplights(builder, {plan: createRectangle(15, 15)});
    });
  },
};
