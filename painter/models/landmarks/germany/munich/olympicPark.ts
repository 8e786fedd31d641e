import {
  type Builder,
  createEllipse,
  createRoundedRectangle,
  getCosine,
  getSine,
  interpolate,
  type Landmark,
  listPoints,
  type Point2,
  type Point3,
  sampleRange,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addParametricSurface, addStadium, CONCRETE, LIT_GLASS, STEEL, TERRACOTTA, WHITE_PAINT} from '@veduta/painter/models/parts';

const ACRYLIC: Surface = {color: 0xc4dce8, material: 'gloss', floodlight: 0xd8f0ff};
const GREEN_SEATS: Surface = {color: 0xa4cc50, material: 'plaster'};
const SIGNAL_RED: Surface = {color: 0xdc3c34, material: 'plaster'};

const STADIUM = {width: 25, depth: 18, height: 3, x: -3, z: 3};
const TOWER = {shaftHeight: 52, mastHeight: 12, x: 16.5, z: -5};
const AERIAL_DECK_HEIGHTS = [34, 35.7, 37.4];
const VISITOR_POD = listPoints([1.4, 41], [4, 42], [4.2, 43.1], [4.3, 43.9], [4, 44.8], [4, 45.3], [2.6, 45.5], [2.6, 46.8], [1, 47.2]);
const VISITOR_POD_WINDOW_ROWS = [1, 3];
const TENT = {radius: 7.4, eaveHeight: 4.4, anchorCount: 6};
/** The tents overlap in a chain around the far stands. `rise` is from the eaves to the peak. */
const TENTS = [
  {x: -10.5, z: 2.5, rise: 6, yaw: -80},
  {x: -8, z: -4.5, rise: 9, yaw: -130},
  {x: -0.5, z: -8, rise: 11, yaw: 180},
  {x: 7.5, z: -6.5, rise: 8, yaw: 150},
];

function addTower(builder: Builder): void {
  const mastProfile = sampleRange(6, (fraction): Point2 => [interpolate(0.65, 0.25, fraction), TOWER.mastHeight * fraction]);
  builder.addLathe(CONCRETE, {profile: listPoints([2.6, 0], [1.9, 12], [1.4, 34], [0.9, TOWER.shaftHeight])});
  builder.addLathe(shadeSurface(CONCRETE, 0.7), {profile: listPoints([1.4, 32.6], [2.7, 34], [2.7, 37.4])});
  for (const y of AERIAL_DECK_HEIGHTS) builder.addCylinder(WHITE_PAINT, {radius: 3.7, height: 0.55, y});
  builder.addLathe(row => (VISITOR_POD_WINDOW_ROWS.includes(row) ? LIT_GLASS : STEEL), {profile: VISITOR_POD});
  builder.addLathe(row => (row % 2 === 0 ? SIGNAL_RED : WHITE_PAINT), {profile: mastProfile, y: TOWER.shaftHeight});
  builder.addBeacon({y: TOWER.shaftHeight + TOWER.mastHeight});
}

/** A cable net with scalloped edges, hung from a mast that leans towards +z. */
function addTent(builder: Builder, rise: number): void {
  function getPoint(up: number, around: number): Point3 {
    const scallop = Math.abs(getSine(around * 180 * TENT.anchorCount)) * (1 - up);
    const distance = interpolate(TENT.radius, 0.25, up) * (1 - scallop * 0.24);
    return [distance * getSine(around * 360), TENT.eaveHeight + rise * up * (0.25 + 0.75 * up ** 2) + scallop * 0.7, distance * getCosine(around * 360)];
  }
  const mastTop: Point3 = [0, TENT.eaveHeight + rise + 4.5, 2];
  addParametricSurface(builder, (row, column) => shadeSurface(ACRYLIC, (row + column) % 2 === 0 ? 1 : 0.92), {
    getPoint,
    rowCount: 7,
    columnCount: TENT.anchorCount * 4,
    edge: STEEL,
  });
  builder.addTube(STEEL, {path: [[0, 0, 0.6], mastTop], radii: [0.42, 0.24]});
  builder.addWire(STEEL, {path: [getPoint(1, 0), mastTop, getPoint(0, 0)], thickness: 0.13});
  for (let anchor = 0; anchor < TENT.anchorCount; anchor++) {
    const ridgeCable = sampleRange(8, up => getPoint(up, anchor / TENT.anchorCount));
    builder.addFeature(() => builder.addWire(WHITE_PAINT, {path: ridgeCable, thickness: 0.18}));
  }
  builder.repeatAround({count: 3, sweep: 120}, () => builder.addBeam(STEEL, {from: getPoint(0, 0), to: [0, 0, TENT.radius - 1.2], thickness: 0.26}));
}

export const olympicPark: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xb8c8e8,
  maxHiddenFraction: 0.05,
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: TOWER.x, z: TOWER.z}, () => addTower(builder));
    builder.addAtPose({x: STADIUM.x, z: STADIUM.z}, () => {
      addStadium(builder, CONCRETE, {plan: createEllipse(STADIUM.width, STADIUM.depth), height: STADIUM.height, standDepth: 3.6, seats: GREEN_SEATS});
      builder.addPrism(TERRACOTTA, {plan: createEllipse(STADIUM.width - 7.4, STADIUM.depth - 7.4), holes: [createRoundedRectangle(12, 6.4, 2.4)], height: 0.55});
      for (const tent of TENTS) builder.addAtPose(tent, () => addTent(builder, tent.rise));
    });
  },
};
