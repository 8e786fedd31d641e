import {type Builder, createCircle, createRectangle, type Landmark, liftPlan, listPoints, scalePolygon, type Surface} from '@veduta/painter/models/kit';
import {addGlassTower, addPodium, CONCRETE, GRANITE, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts';

const TERRACOTTA_CLADDING: Surface = {color: 0xbc7458, material: 'concrete'};
const BRONZE_GLASS: Surface = {color: 0x54464c, material: 'curtainWall'};
const PYRAMID_GLASS: Surface = {color: 0xb4d0e0, material: 'neon', emission: 0.7};

const RADIUS = 7;
const BAY_COUNT = 36;
const LOBBY_HEIGHT = 3.4;
const ROOF_Y = 44;
const PYRAMID = {width: 9.8, height: 9};

function addShaft(builder: Builder): void {
  const plan = createCircle(RADIUS, BAY_COUNT);
  addGlassTower(builder, BRONZE_GLASS, {plan, height: ROOF_Y - LOBBY_HEIGHT - 2, spandrels: TERRACOTTA_CLADDING, spandrelFraction: 0.42, storeyHeight: 1.4, y: LOBBY_HEIGHT});
  builder.addFeature(() =>
    builder.repeatAround({count: BAY_COUNT, radius: RADIUS, yaw: 180 / BAY_COUNT}, () => builder.addBox(TERRACOTTA_CLADDING, {width: 0.46, height: ROOF_Y - 1, depth: 0.3})),
  );
  builder.addCylinder(LIT_GLASS, {radius: RADIUS - 0.6, height: LOBBY_HEIGHT});
  builder.addCylinder(TERRACOTTA_CLADDING, {radius: RADIUS + 0.2, height: 2, y: ROOF_Y - 2});
  builder.addCylinder(GRANITE, {radius: RADIUS - 0.4, height: 0.1, y: ROOF_Y});
}

/** The glass point that gives the tower its nickname, the Pencil. */
function addPyramid(builder: Builder): void {
  const {width, height} = PYRAMID;
  const plan = createRectangle(width, width);
  builder.addLoft(PYRAMID_GLASS, {plan, rings: listPoints([0, 0], [height, width / 2])});
  builder.addFeature(() => {
    for (const from of liftPlan(plan, 0)) builder.addBeam(WHITE_PAINT, {from, to: [0, height, 0], thickness: 0.34});
    for (const fraction of [0, 0.2, 0.4, 0.6, 0.8])
      builder.addWire(WHITE_PAINT, {path: liftPlan(scalePolygon(plan, 1 - fraction), height * fraction), thickness: 0.2, isClosed: true});
  });
  builder.addBeacon({y: height + 0.2});
}

export const partDieuTower: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0x805840,
  build(builder) {
    addPodium(builder, CONCRETE, {plan: createCircle(RADIUS + 1.2), height: 0.7});
    addShaft(builder);
    builder.addAtPose({y: ROOF_Y}, () => addPyramid(builder));
  },
};
