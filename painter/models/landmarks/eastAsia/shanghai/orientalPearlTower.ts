import {
  type Builder,
  createArc,
  createCircle,
  interpolate,
  type Landmark,
  liftPlan,
  listPoints,
  rotatePlan,
  sampleRange,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addDrum, LIT_GLASS} from '@veduta/painter/models/parts';

const COLUMN_CONCRETE: Surface = {color: 0xece6e0, material: 'concrete', floodlight: 0xa080ff};
const SILVER_PANEL: Surface = {color: 0xdce0e8, material: 'gloss', floodlight: 0x80a0ff};
const RUBY_GLASS: Surface = {color: 0xd8407c, material: 'neon', emission: 0.45};

const LOWER_SPHERE = {radius: 7, y: 19};
const UPPER_SPHERE = {radius: 5.7, y: 50};
const SPACE_CAPSULE = {radius: 2.3, y: 64.5};
const HEIGHT = 82;
const SPHERE_ROW_COUNT = 14;

/** Chequered ruby glass around the equator, split by a silver gallery. */
function getPearlPanel(row: number, column: number): Surface {
  const isGlazed = row >= 5 && row <= 10 && row !== 7;
  return shadeSurface(isGlazed ? RUBY_GLASS : SILVER_PANEL, (row + column) % 2 === 0 ? 1 : 0.88);
}

function addPearl(builder: Builder, {radius, y}: {radius: number; y: number}): void {
  builder.addLathe(getPearlPanel, {profile: createArc({radius, startAngle: -88, endAngle: 88, pointCount: SPHERE_ROW_COUNT + 1}), sides: 28, y});
  builder.addFeature(() => builder.addCylinder(SILVER_PANEL, {radius: radius * 1.04, height: radius * 0.05, y}));
}

/** Three upright columns, each propped by a slanting one that carries a small sphere. */
function addColumns(builder: Builder): void {
  builder.repeatAround({count: 3, yaw: 90}, () => builder.addCylinder(COLUMN_CONCRETE, {radius: 1.1, height: UPPER_SPHERE.y, z: 2.8}));
  builder.repeatAround({count: 3, yaw: 90}, () => {
    builder.addTube(COLUMN_CONCRETE, {path: listPoints([0, 0, 12], [0, 15, 2.8]), radius: 1});
    builder.addSphere(COLUMN_CONCRETE, {radius: 1.8, y: 7, z: 7.7});
    builder.addLight({radius: 16, color: 0xff70c0, y: 4, z: -7});
  });
  for (const y of sampleRange(5, fraction => interpolate(28.4, 42, fraction))) {
    builder.addSphere(RUBY_GLASS, {radius: 1.4, y});
    builder.addWire(COLUMN_CONCRETE, {path: liftPlan(rotatePlan(createCircle(2.8, 3), 30), y - 1), thickness: 0.6, isClosed: true});
  }
}

function addAntenna(builder: Builder): void {
  const profile = listPoints([1.3, UPPER_SPHERE.y], [1.1, 66], [0.7, 67], [0.65, 71], [1, 71.2], [0.45, 71.8], [0.4, 76], [0.7, 76.2], [0.25, 76.7], [0.1, HEIGHT]);
  builder.addLathe(COLUMN_CONCRETE, {profile});
  builder.addBeacon({y: HEIGHT});
}

export const orientalPearlTower: Landmark = {
  site: 'ground',
  apron: 'garden',
  maxHiddenFraction: 0.08,
  yaws: [0],
  build(builder) {
    addDrum(builder, COLUMN_CONCRETE, {radius: 6, height: 2.4, sides: 18, glass: LIT_GLASS});
    addColumns(builder);
    for (const sphere of [LOWER_SPHERE, UPPER_SPHERE, SPACE_CAPSULE]) addPearl(builder, sphere);
    addAntenna(builder);
  },
};
