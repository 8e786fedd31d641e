import {type Builder, createArc, createRectangle, type Landmark, liftPlan, type Point2, type Surface} from '@veduta/painter/models/kit';
import {addArcade, addGlassTower, addHipRoof, addPediment, addWaterDrops, GRANITE, POOL_WATER, SPRAY, STEEL} from '@veduta/painter/models/parts';

const SILVER_GLASS: Surface = {color: 0x7ca4c4, material: 'curtainWall'};
const DARK_GLASS: Surface = {color: 0x486c90, material: 'curtainWall'};
const BUFF_BRICK: Surface = {color: 0xd8a880, material: 'brick', floodlight: 0xffca8a};
const FALLING_WATER: readonly Surface[] = [0xe8faff, 0xa8e0f0, 0xd0f0fa, 0x88cce4].map(color => ({color, material: 'neon', emission: 0.35}));

const TOWER = {x: 7.5, z: -3};
/** The corners step back as the tower rises, like those of an Art Deco skyscraper. */
const SHAFTS = [
  {width: 13, depth: 13, height: 6},
  {width: 10, depth: 10, height: 50},
  {width: 8.6, depth: 8.6, height: 58},
  {width: 6.6, depth: 6.6, height: 62},
];
const BAY = {width: 5.2, depth: 11.2, height: 55};
const ROOF = {y: 62, height: 4};
const WATERWALL = {radius: 8.4, height: 15, x: -6, z: 7};

function addTower(builder: Builder): void {
  const glazing = {spacing: 1, litFraction: 0.14, spandrelFraction: 0.14};
  for (const {width, depth, height} of SHAFTS) addGlassTower(builder, SILVER_GLASS, {...glazing, plan: createRectangle(width, depth), height, spacing: 1.6});
  builder.repeatAround({count: 2, sweep: 90, yaw: 45}, () =>
    addGlassTower(builder, DARK_GLASS, {...glazing, plan: createRectangle(BAY.width, BAY.depth), height: BAY.height, mullions: STEEL}),
  );
  addHipRoof(builder, STEEL, {...ROOF, width: 6, depth: 6, overhang: 0});
  builder.addBeacon({color: 0xf4f8ff, radius: 0.45, hasBeam: true, y: ROOF.y + ROOF.height + 0.2});
}

/** Water sheets down a semicircular wall, behind a gabled screen with three Roman arches. */
function addWaterwall(builder: Builder): void {
  const {radius, height} = WATERWALL;
  const createCurve = (curveRadius: number): Point2[] => createArc({radius: curveRadius, startAngle: 180, endAngle: 360, pointCount: 33});
  const cascade = [liftPlan(createCurve(radius - 2.2), 0.3), liftPlan(createCurve(radius - 1.2), 2), liftPlan(createCurve(radius - 1.1), height + 0.1)];
  builder.addPrism(GRANITE, {plan: [...createCurve(radius), ...createCurve(radius - 1).reverse()], height});
  builder.addSkin((_row, column) => FALLING_WATER[column % FALLING_WATER.length], {sections: cascade, isOpen: true});
  builder.repeatAround({count: 11, sweep: 160, yaw: 180}, () =>
    addWaterDrops(builder, SPRAY, {from: [0, height, radius - 1.2], to: [0, 0.4, radius - 1.8], rise: 0.8, thickness: 0.2}),
  );
  builder.addPrism(POOL_WATER, {plan: [...createCurve(radius - 1), [radius - 1, 2], [1 - radius, 2]], height: 0.4});
  addArcade(builder, BUFF_BRICK, {length: 13, height: 4.8, depth: 1, count: 3, z: 2.4});
  addPediment(builder, BUFF_BRICK, {width: 13.4, depth: 1, height: 2.8, y: 4.8, z: 2.4});
  builder.addLight({radius: 12, color: 0xc8ecff, y: 3, z: -1});
}

export const williamsTower: Landmark = {
  site: 'ground',
  apron: 'garden',
  yaws: [0],
  maxHiddenFraction: 0.08,
  floodlight: 0x90a0c8,
  build(builder) {
    builder.addAtPose(TOWER, () => addTower(builder));
    builder.addAtPose({x: WATERWALL.x, z: WATERWALL.z, yaw: 15}, () => addWaterwall(builder));
  },
};
