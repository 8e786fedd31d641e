import {type Builder, createCircle, createRectangle, getCosine, getSine, type Landmark, type Point3, type Polygon, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBand,
  addBlock,
  addCrenellations,
  addDome,
  addDrum,
  addHipRoof,
  addUplights,
  addWindowGrid,
  WHITE_PAINT,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const SALMON_BRICK: Surface = {color: 0xd4845c, material: 'brick'};
const POLISHED_COPPER: Surface = {color: 0xb0602c, material: 'metal'};
const ROOF_TILE: Surface = {color: 0x80584c, material: 'tile'};
const VERANDA_SHADE: Surface = {color: 0x504048, material: 'plaster', floodlight: 0x6070ff};
const ARCADE: WindowGridStyle = {spacing: 1.9, storeyHeight: 3.2, shape: 'ogee', fill: [0.66, 0.78], glass: VERANDA_SHADE, frame: WHITE_PAINT};

const RANGE = {width: 38, depth: 6.4, height: 7.2};
const CLOCK_STAGE_BASE = 17;

/** Brick with bands of white plaster. */
function addBandedShaft(builder: Builder, plan: Polygon, height: number): void {
  addBlock(builder, SALMON_BRICK, {plan, height, cornice: WHITE_PAINT});
  for (let y = 1; y < height - 1; y += 1.5) addBand(builder, WHITE_PAINT, {plan, height: 0.36, projection: 0.02, y});
}

function addOnionLantern(builder: Builder, radius: number): void {
  addDrum(builder, WHITE_PAINT, {radius, height: 2.6, sides: 8, glass: VERANDA_SHADE});
  addDome(builder, POLISHED_COPPER, {radius: radius * 1.25, shape: 'onion', finial: 'spike', y: 2.6});
}

function addClockTower(builder: Builder): void {
  const plan = createRectangle(5, 5);
  addBandedShaft(builder, plan, CLOCK_STAGE_BASE);
  builder.forEachFacade(plan, () => addWindowGrid(builder, {...ARCADE, width: 3.4, height: 7.6, storeyHeight: 3.8, y: 8.6, z: 0.03}));
  addArcade(builder, WHITE_PAINT, {length: 6, height: 5, depth: 2, count: 1, shape: 'ogee', fill: [0.6, 0.86], z: 3.4});
  addCrenellations(builder, WHITE_PAINT, {plan: createRectangle(6, 2), spacing: 0.9, height: 0.5, y: 5, z: 3.4});
  builder.addAtPose({y: CLOCK_STAGE_BASE}, () => {
    addBlock(builder, SALMON_BRICK, {plan, height: 5, cornice: WHITE_PAINT, decorateFacade: () => builder.addClock({radius: 1.6, rim: WHITE_PAINT, y: 2.3})});
    builder.repeatAt(plan, () => {
      builder.addCylinder(WHITE_PAINT, {radius: 0.4, height: 6});
      addDome(builder, POLISHED_COPPER, {radius: 0.55, shape: 'onion', sides: 6, y: 6});
    });
    builder.addAtPose({y: 5}, () => addOnionLantern(builder, 2.1));
  });
}

/** A round tower whose open stair spirals up the outside. */
function addStairTower(builder: Builder): void {
  const height = 11.5;
  const stair = sampleRange(37, (fraction): Point3 => [2.2 * getSine(fraction * 1080), 1 + fraction * (height - 1.6), 2.2 * getCosine(fraction * 1080)]);
  addBlock(builder, SALMON_BRICK, {plan: createCircle(2.2, 8), height, cornice: WHITE_PAINT, windows: {...ARCADE, fill: [0.6, 0.45]}});
  builder.addFeature(() => builder.addTube(WHITE_PAINT, {path: stair, radius: 0.26}));
  builder.addAtPose({y: height}, () => addOnionLantern(builder, 1.9));
}

function addArcadedBlock(builder: Builder, {width, depth, height}: typeof RANGE): void {
  const plan = createRectangle(width, depth);
  addBlock(builder, SALMON_BRICK, {plan, height, cornice: WHITE_PAINT, windows: ARCADE});
  addBand(builder, WHITE_PAINT, {plan, y: height / 2 - 0.25});
  addCrenellations(builder, WHITE_PAINT, {plan, spacing: 1, height: 0.55, y: height});
  addHipRoof(builder, ROOF_TILE, {width: width - 1.8, depth: depth - 1.8, height: 2.2, y: height});
}

export const sultanAbdulSamadBuilding: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xffc880,
  maxHiddenFraction: 0.06,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: -1.6}, () => addArcadedBlock(builder, RANGE));
    builder.addAtPose({z: 0.6}, () => addClockTower(builder));
    builder.mirrorX(() => {
      builder.addAtPose({x: 10.6, z: 2}, () => addStairTower(builder));
      builder.addAtPose({x: 17, z: -1.2}, () => addArcadedBlock(builder, {width: 5, depth: 8.4, height: 8}));
    });
    addUplights(builder, {plan: createRectangle(RANGE.width, RANGE.depth)});
  },
};
