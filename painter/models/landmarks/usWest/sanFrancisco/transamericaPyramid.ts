import {type Builder, createRectangle, type Landmark, listPoints, mirrorPolygon, type Polygon, type Surface} from '@veduta/painter/models/kit';
import {addBand, addGlassTower, LIT_GLASS} from '@veduta/painter/models/parts';

const WHITE_QUARTZ: Surface = {color: 0xf4efe4, material: 'concrete'};
const SPIRE_LOUVRES: Surface = {color: 0xdcdcd8, material: 'metal', floodlight: 0xfff0d0};
const GLASS: Surface = {color: 0x4c6078, material: 'curtainWall'};

const BASE_WIDTH = 13;
const APEX = 60;
const LOWEST_FLOOR = 4.5;
const HIGHEST_FLOOR = 45;

function getWidth(y: number): number {
  return BASE_WIDTH * (1 - y / APEX);
}

function createFloorPlan(y: number): Polygon {
  return createRectangle(getWidth(y), getWidth(y));
}

/** The tower stands on a ring of crossed, leaning columns. */
function addTrussedBase(builder: Builder): void {
  const width = getWidth(LOWEST_FLOOR);
  builder.addBox(LIT_GLASS, {width: width - 3.5, height: LOWEST_FLOOR, depth: width - 3.5});
  builder.repeatAround({count: 4, radius: width / 2 - 0.3}, () =>
    builder.repeatAlong({length: width, count: 4}, bay =>
      builder.mirrorX(() => builder.addBeam(WHITE_QUARTZ, {from: [bay.width / 2, 0, 0.5], to: [0, LOWEST_FLOOR, 0], thickness: 0.55})),
    ),
  );
  addBand(builder, WHITE_QUARTZ, {plan: createFloorPlan(LOWEST_FLOOR), height: 0.7, y: LOWEST_FLOOR - 0.4});
}

function addOffices(builder: Builder): void {
  const height = HIGHEST_FLOOR - LOWEST_FLOOR;
  const plan = (fraction: number): Polygon => createFloorPlan(LOWEST_FLOOR + fraction * height);
  addGlassTower(builder, GLASS, {
    plan,
    height,
    storeyHeight: 1.45,
    spacing: 1.3,
    spandrels: WHITE_QUARTZ,
    spandrelFraction: 0.52,
    mullions: WHITE_QUARTZ,
    cornerPosts: WHITE_QUARTZ,
    y: LOWEST_FLOOR,
  });
}

/** The lift and stair shafts, which stay upright as the walls lean away from them. */
function addWings(builder: Builder): void {
  const halfWidth = getWidth(28) / 2;
  builder.addExtrusion(WHITE_QUARTZ, {outline: mirrorPolygon(listPoints([halfWidth, 28], [halfWidth, HIGHEST_FLOOR], [0, HIGHEST_FLOOR + 2.6])), depth: 1.7});
}

export const transamericaPyramid: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0x9098b0,
  build(builder) {
    addTrussedBase(builder);
    addOffices(builder);
    addWings(builder);
    builder.addLoft(SPIRE_LOUVRES, {plan: createFloorPlan(HIGHEST_FLOOR), rings: listPoints([HIGHEST_FLOOR, -0.2], [APEX, getWidth(HIGHEST_FLOOR) / 2 - 0.1])});
    builder.addBeacon({color: 0xfff2cc, y: APEX});
  },
};
