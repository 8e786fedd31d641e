import {
  type Builder,
  createRectangle,
  createStar,
  insetPolygon,
  type Landmark,
  listPoints,
  mirrorPolygon,
  type Polygon,
  type Pose,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBand,
  addBlock,
  addCoatOfArms,
  addCornice,
  addDome,
  addDrum,
  addFigure,
  addFinial,
  addFlagpole,
  addPinnacle,
  addRailing,
  addUplights,
  addWindow,
  DARK_OPENING,
  FLAGSTONES,
  LIT_GLASS,
  MARBLE,
  PORTUGUESE_FLAG,
} from '@veduta/painter/models/parts';

const LIOZ_STONE: Surface = {color: 0xf0e4ca, material: 'stone'};
const TIDE_STAINED_STONE: Surface = {color: 0xb8ac8c, material: 'stone'};
const CROSS_OF_CHRIST = shadeSurface(LIOZ_STONE, 0.66);

const BASTION = {plan: mirrorPolygon(listPoints([4.4, 13], [9, 7.4], [9, -3])), height: 5.4};
const KEEP = {plan: createRectangle(10, 10), height: 21, z: -6.6};
const TOP_STOREY = {plan: createRectangle(8.4, 8.4), height: 5.4};

/** A round sentry box on a corbel, under a dome ribbed like a melon. */
function addBartizan(builder: Builder, pose: Pose): void {
  builder.addAtPose(pose, () => {
    builder.addLathe(LIOZ_STONE, {profile: listPoints([0.2, -2], [1.2, -0.2], [1.2, 0])});
    addDrum(builder, LIOZ_STONE, {radius: 1.1, height: 2.6, sides: 8, glass: DARK_OPENING});
    addDome(builder, MARBLE, {radius: 1.2, shape: 'bulbous', stripes: shadeSurface(LIOZ_STONE, 0.88), y: 2.6});
    addFinial(builder, MARBLE, {height: 1.4, y: 4.3});
  });
}

/** Each merlon is a shield with the cross of the Order of Christ. */
function addShieldParapet(builder: Builder, plan: Polygon, y: number): void {
  builder.addPrism(FLAGSTONES, {plan: insetPolygon(plan, 0.3), height: 0.12, y});
  builder.forEachEdge(plan, ({width}) =>
    builder.repeatAlong({length: width - 0.6, spacing: 1.5, y}, () => {
      builder.addBox(MARBLE, {width: 1.1, height: 1.4, depth: 0.4, z: -0.1});
      builder.addTrim(() => builder.addShape(CROSS_OF_CHRIST, {outline: createStar(0.5, 0.16, 4), y: 0.75, z: 0.1}));
    }),
  );
}

function addBastion(builder: Builder): void {
  const {plan, height} = BASTION;
  builder.addLoft(TIDE_STAINED_STONE, {plan, rings: listPoints([0, -0.7], [1.5, 0])});
  addBlock(builder, LIOZ_STONE, {...BASTION, cornice: MARBLE, windows: {spacing: 3, storeyHeight: 5, fill: [0.3, 0.2], glass: DARK_OPENING, frame: MARBLE}});
  addShieldParapet(builder, plan, height);
  builder.repeatAt(plan, () => addBartizan(builder, {y: height - 0.4}));
  builder.addAtPose({y: height, z: 5.6}, () => {
    const cloister = createRectangle(4, 5);
    builder.addPrism(DARK_OPENING, {plan: cloister, height: 0.2});
    addBalustrade(builder, MARBLE, {plan: cloister, height: 1});
    builder.repeatAt(cloister, () => addPinnacle(builder, MARBLE, {height: 2.6, radius: 0.28}));
    addFigure(builder, MARBLE, {height: 3.2, isRobed: true, y: 0.4, z: 2.8});
    builder.addLight({radius: 18, y: 3});
  });
}

function addRoyalLoggia(builder: Builder): void {
  const width = 8.6;
  builder.addLoft(LIOZ_STONE, {plan: createRectangle(width, 3), rings: listPoints([-1.2, 1.2], [0, 0], [0.3, 0])});
  builder.addFeature(() => builder.addPanel(LIT_GLASS, {width: width - 0.6, height: 3, y: 0.3, z: 0.6}));
  addArcade(builder, MARBLE, {length: width, height: 3.2, depth: 0.35, count: 7, fill: [0.74, 0.86], y: 0.3, z: 1.3});
  addRailing(builder, MARBLE, {length: width, height: 0.9, thickness: 0.17, y: 0.3, z: 1.5});
  builder.addExtrusion(LIOZ_STONE, {outline: listPoints([0, 0], [1.7, 0], [0, 1.2]), depth: width + 0.3, y: 3.5, yaw: -90});
}

function addKeep(builder: Builder): void {
  const {plan, height} = KEEP;
  builder.addPrism(LIOZ_STONE, {plan, height});
  builder.addLoft(TIDE_STAINED_STONE, {plan, rings: listPoints([0, -0.7], [1.5, 0])});
  for (const y of [5, 9.4, 15.2]) addBand(builder, MARBLE, {plan, height: 0.4, y});
  builder.forEachFacade(plan, ({index}) => {
    builder.mirrorX(() => addWindow(builder, {width: 0.9, height: 2.4, shape: 'round', frame: MARBLE, x: index === 0 ? 2.6 : 0.6, y: 16.4}));
    builder.addAtPose({y: 9.8, scale: [index === 0 ? 1 : 0.42, 1, 1]}, () => addRoyalLoggia(builder));
    if (index === 0) addCoatOfArms(builder, MARBLE, {height: 3, y: 16});
    builder.addFeature(() => builder.repeatAlong({length: 10, spacing: 1}, () => builder.addBox(MARBLE, {width: 0.4, height: 1, depth: 1.2, y: height - 1.5})));
  });
  addCornice(builder, LIOZ_STONE, {plan, height: 0.7, projection: 0.8, y: height - 0.7});
  addShieldParapet(builder, insetPolygon(plan, -0.7), height);
  builder.addAtPose({y: height}, () => {
    addBlock(builder, LIOZ_STONE, {...TOP_STOREY, cornice: MARBLE, windows: {spacing: 3.6, storeyHeight: 5, fill: [0.26, 0.42], shape: 'round'}});
    builder.addPrism(FLAGSTONES, {plan: insetPolygon(TOP_STOREY.plan, 0.4), height: 0.2, y: TOP_STOREY.height});
    builder.forEachEdge(TOP_STOREY.plan, () => builder.repeatAlong({length: 6, count: 5, y: TOP_STOREY.height}, () => addPinnacle(builder, MARBLE, {height: 1.8, radius: 0.45})));
    addFlagpole(builder, {height: 5.6, pattern: PORTUGUESE_FLAG, flagWidth: 3.2, y: TOP_STOREY.height});
    builder.repeatAt(TOP_STOREY.plan, () => addBartizan(builder, {y: TOP_STOREY.height - 0.4, scale: 0.88}));
  });
}

export const belemTower: Landmark = {
  site: 'waterfront',
  floodlight: 0xffd088,
  maxHiddenFraction: 0.06,
  build(builder) {
    addBastion(builder);
    builder.addAtPose({z: KEEP.z}, () => addKeep(builder));
    addUplights(builder, {plan: BASTION.plan});
  },
};
