import {type Builder, createArch, createRectangle, type Landmark, liftOutline, listPoints, scalePolygon, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {
  addAnimal,
  addArcade,
  addCupola,
  addDrum,
  addFinial,
  addPinnacle,
  addRailing,
  addRange,
  addStatuette,
  addTurret,
  addUplights,
  addWindow,
  addWindowGrid,
  DARK_OPENING,
  GOLD,
  LIT_GLASS,
  MARBLE,
  TERRACOTTA,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const VEINED_MARBLE: Surface = {color: 0xecdcc8, material: 'stone'};
const BRICK: Surface = {color: 0xd4a080, material: 'brick'};
const LEAD: Surface = {color: 0xc0ccd0, material: 'roof'};
const GOLD_MOSAIC: Surface = {color: 0xf0b838, material: 'neon', emission: 0.35};
const BLUE_MOSAIC: Surface = {color: 0x2c50a8, material: 'gloss'};
const COLUMN_COLORS = [0xb87868, 0x88a090, 0xf7f3ea];

const FACADE = {width: 30, terraceHeight: 7.6, z: 11};
/** The five bays, from the middle outwards. */
const CENTRAL_BAY_WIDTH = 7.6;
const SIDE_BAY = {width: 5.4, offsets: [6.6, 12.1]};
const CROSS = {length: 26, armWidth: 9.6, height: 13, z: -3.5};
const DOME_OFFSET = 8.4;

/** A raised lead dome under an onion lantern. */
function addLanternDome(builder: Builder, radius: number, drumHeight: number): void {
  const height = radius * 1.4;
  const profile = scalePolygon(smoothCurve(listPoints([0.95, 0], [1, 0.3], [0.88, 0.62], [0.52, 0.89], [0, 1]), 3), radius, height);
  addDrum(builder, VEINED_MARBLE, {radius: radius * 0.94, height: drumHeight, sides: 16, glass: LIT_GLASS});
  builder.addLathe((_row, column) => shadeSurface(LEAD, column % 2 === 0 ? 1 : 0.93), {profile, sides: 28, y: drumHeight});
  addCupola(builder, LEAD, {radius: radius * 0.22, height: 1.5, sides: 6, shape: 'onion', y: drumHeight + height - 0.2});
  addFinial(builder, GOLD, {shape: 'cross', height: 2.4, y: drumHeight + height + 3});
}

function addMosaic(builder: Builder, width: number, y: number): void {
  addWindow(builder, {width, height: width * 0.6, shape: 'round', glass: GOLD_MOSAIC, y, z: 0.05});
  builder.repeatAlong({length: width * 0.66, count: 3, y, z: 0.1}, ({index}) =>
    addStatuette(builder, index === 1 ? TERRACOTTA : BLUE_MOSAIC, {height: width * 0.36, scale: [1.2, 1, 0.4]}),
  );
}

/** A deep portal between two tiers of coloured columns. */
function addPortalBay(builder: Builder, width: number, height: number): void {
  const openingWidth = width * 0.74;
  addArcade(builder, VEINED_MARBLE, {length: width + 0.2, height, depth: 1, count: 1, fill: [0.72, 0.92], z: 0.5});
  addMosaic(builder, openingWidth, height * 0.9 - openingWidth * 0.6);
  addWindow(builder, {width: width * 0.34, height: 3.6, shape: 'round', glass: DARK_OPENING});
  builder.addFeature(() =>
    builder.mirrorX(() =>
      builder.repeatAlong({length: 0.9, count: 2, x: width / 2 - 0.4, z: 1.15}, ({index}) => {
        for (const tier of [0, 1]) builder.addCylinder({color: COLUMN_COLORS[index + tier], material: 'stone'}, {radius: 0.2, height: 2.2, sides: 6, y: tier * 2.4});
      }),
    ),
  );
}

/** An upper arch under an ogee crest and a saint. */
function addCrestedGable(builder: Builder, width: number, height: number): void {
  const outline = createArch({width, height, shape: 'ogee'});
  builder.addExtrusion(VEINED_MARBLE, {outline, depth: 1, z: -0.5});
  builder.addFeature(() => builder.addWire(MARBLE, {path: liftOutline(outline), thickness: 0.45}));
  builder.addTrim(() => outline.slice(1, -1).forEach(([x, y]) => addPinnacle(builder, MARBLE, {height: 0.95, x, y})));
  addStatuette(builder, MARBLE, {height: 2.2, y: height});
}

function addTabernacle(builder: Builder, x: number): void {
  addTurret(builder, MARBLE, {radius: 0.62, height: 7, capHeight: 3.2, sides: 4, roof: LEAD, finial: 'spike', x, z: 0.2});
}

/** The great window, with the four bronze horses before it and the golden lion on blue above. */
function addUpperFacade(builder: Builder): void {
  addCrestedGable(builder, CENTRAL_BAY_WIDTH, 11);
  addWindow(builder, {width: 5.6, height: 6.6, shape: 'round', glass: LIT_GLASS, frame: MARBLE, hasBars: true, y: 0.4});
  addWindow(builder, {width: 4.6, height: 2.9, shape: 'ogee', glass: BLUE_MOSAIC, y: 7.4});
  builder.addFeature(() => {
    addAnimal(builder, GOLD, {species: 'lion', height: 1.1, y: 7.6, z: 0.25, yaw: -90});
    builder.repeatAlong({length: 5.2, count: 4, y: 1.2, z: 2}, () => addAnimal(builder, GOLD, {species: 'horse', stance: 'walking', height: 1.7}));
  });
  builder.mirrorX(() => {
    addTabernacle(builder, CENTRAL_BAY_WIDTH / 2 + 0.1);
    for (const x of SIDE_BAY.offsets) {
      addTabernacle(builder, x + SIDE_BAY.width / 2);
      builder.addAtPose({x}, () => {
        addCrestedGable(builder, SIDE_BAY.width - 0.5, 7.2);
        addMosaic(builder, 3.8, 3);
      });
    }
  });
}

function addNarthex(builder: Builder): void {
  const {width, terraceHeight} = FACADE;
  const depth = 10;
  const flankArches: WindowGridStyle = {shape: 'round', spacing: 3, storeyHeight: 7, fill: [0.56, 0.66], glass: LIT_GLASS, frame: MARBLE, hasBars: true};
  builder.addBox(VEINED_MARBLE, {width, height: terraceHeight, depth, z: -depth / 2});
  addRange(builder, VEINED_MARBLE, {
    width: width - 1,
    depth: depth - 2.4,
    height: 3.8,
    roof: LEAD,
    roofHeight: 1.4,
    isHipped: true,
    windows: {shape: 'round', storeyHeight: 3},
    y: terraceHeight,
    z: -depth / 2 - 1.2,
  });
  addPortalBay(builder, CENTRAL_BAY_WIDTH, terraceHeight + 1.2);
  builder.mirrorX(() => {
    for (const x of SIDE_BAY.offsets) builder.addAtPose({x}, () => addPortalBay(builder, SIDE_BAY.width, terraceHeight));
    addRailing(builder, MARBLE, {length: 11, thickness: 0.15, x: 9.4, y: terraceHeight, z: 0.9});
    addWindowGrid(builder, {...flankArches, width: depth - 1, height: terraceHeight, x: width / 2, z: -depth / 2, yaw: 90});
  });
  builder.addAtPose({y: terraceHeight, z: -1.4}, () => addUpperFacade(builder));
}

export const stMarksBasilica: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  floodlight: 0xd0ac80,
  maxHiddenFraction: 0.08,
  yaws: [0],
  build(builder) {
    const arm = {width: CROSS.length, depth: CROSS.armWidth, height: CROSS.height, roof: LEAD, roofHeight: 1.2, isHipped: true, cornice: MARBLE};
    for (const yaw of [0, 90])
      addRange(builder, BRICK, {...arm, windows: {shape: 'round', spacing: 2.6, storeyHeight: 4.2, fill: [0.42, 0.5], frame: MARBLE}, z: CROSS.z - 1, yaw});
    builder.addAtPose({y: CROSS.height, z: CROSS.z - 1}, () => {
      addLanternDome(builder, 4.7, 6);
      builder.repeatAround({count: 4, radius: DOME_OFFSET}, () => addLanternDome(builder, 3.8, 3.6));
    });
    builder.addAtPose({z: FACADE.z}, () => addNarthex(builder));
    addUplights(builder, {plan: createRectangle(FACADE.width, FACADE.z * 2 + 2)});
  },
};
