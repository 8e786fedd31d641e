import {
  type Builder,
  createRectangle,
  getCosine,
  getSine,
  interpolate,
  type Landmark,
  listPoints,
  type Point2,
  type Point3,
  sampleRange,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBlock, addGlassTower, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts';

const BLUE_GLASS: Surface = {color: 0x3c6490, material: 'curtainWall'};
const CERAMIC_SCREEN: Surface = {color: 0xdce2e6, material: 'concrete'};
const EDGE_LIGHT: Surface = {color: 0xe8f4ff, material: 'neon', emission: 0.8};

const BASE_WIDTH = 12;
const LOBBY_HEIGHT = 3;
const PRISM_HEIGHT = 42;
const MAST_HEIGHT = 15;

/** Two opposite corners are cut away by sloping triangles, so the square ends in a diagonal ridge. */
function createPrismPlan(fraction: number): Point2[] {
  const corner = BASE_WIDTH / 2;
  const cut = interpolate(corner - 0.2, 0.4 - corner, fraction);
  return listPoints([-corner, corner], [cut, corner], [corner, cut], [corner, -corner], [-cut, -corner], [-corner, -cut]);
}

function addTurbineMast(builder: Builder): void {
  const blade = sampleRange(6, (fraction): Point3 => [getSine(fraction * 120), fraction * 2.2, getCosine(fraction * 120)]);
  builder.addCylinder(WHITE_PAINT, {radius: 0.5, topRadius: 0.14, height: MAST_HEIGHT});
  for (const y of [3, 6.2, 9.4]) builder.addFeature(() => builder.repeatAround({count: 3, y}, () => builder.addWire(WHITE_PAINT, {path: [[0, 0, 0], ...blade], thickness: 0.16})));
  builder.addBeacon({y: MAST_HEIGHT});
}

export const britamTower: Landmark = {
  site: 'ground',
  floodlight: 0x7898d0,
  yaws: [0],
  build(builder) {
    builder.addAtPose({yaw: 63}, () => {
      const lobby = createRectangle(BASE_WIDTH + 1, BASE_WIDTH + 1);
      addBlock(builder, CERAMIC_SCREEN, {plan: lobby, height: LOBBY_HEIGHT, cornice: CERAMIC_SCREEN, windows: {fill: [0.8, 0.8], glass: LIT_GLASS}});
      addGlassTower(builder, BLUE_GLASS, {
        plan: createPrismPlan,
        height: PRISM_HEIGHT,
        storeyHeight: 1.4,
        spandrels: CERAMIC_SCREEN,
        spandrelFraction: 0.28,
        cornerPosts: EDGE_LIGHT,
        litFraction: 0.25,
        y: LOBBY_HEIGHT,
      });
    });
    builder.addAtPose({y: LOBBY_HEIGHT + PRISM_HEIGHT}, () => addTurbineMast(builder));
  },
};
