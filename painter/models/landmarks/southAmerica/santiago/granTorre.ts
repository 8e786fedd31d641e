import {
  type Builder,
  createRoundedRectangle,
  insetPolygon,
  interpolate,
  type Landmark,
  listPoints,
  type Point2,
  type Point3,
  rotatePlan,
  sampleRange,
  scalePolygon,
  simplifyPath,
  type Surface,
} from '@veduta/painter/models/kit';
import {addGlassTower, LAWN, LIMESTONE, LIT_GLASS, STEEL} from '@veduta/painter/models/parts';

const SKY_GLASS: Surface = {color: 0x86b8cc, material: 'curtainWall'};
const CROWN_LATTICE: Surface = {color: 0xdceef8, material: 'neon', emission: 0.8};

const SHAFT = {width: 12, height: 60};
const TAPER = listPoints([0, 1], [0.3, 0.99], [0.6, 0.92], [0.82, 0.83], [1, 0.73]);
const CROWN = {height: 9, bottomRadius: 4.38, topRadius: 3.6};
const MALL_HEIGHT = 5;

/** A square whose corners are notched, so that each face reads as a separate sheet of glass. */
function createTowerPlan(): Point2[] {
  const side = scalePolygon(listPoints([-0.72, 1], [0.72, 1], [0.72, 0.72]), SHAFT.width / 2);
  return [0, 90, 180, 270].flatMap(yaw => rotatePlan(side, yaw));
}

/** Each face runs on past the roof as an open screen. */
function addCrownScreen(builder: Builder): void {
  const rows = sampleRange(6, rise => {
    const radius = interpolate(CROWN.bottomRadius, CROWN.topRadius, rise);
    return sampleRange(6, (across): Point3 => [(across - 0.5) * radius * 1.44, rise * CROWN.height, radius]);
  });
  builder.addSkin({...CROWN_LATTICE, color: 0xa4ccdc, emission: 0.5}, {sections: rows, isOpen: true});
  builder.addFeature(() => {
    for (const row of rows) builder.addWire(CROWN_LATTICE, {path: simplifyPath(row), thickness: 0.2});
    rows[0].forEach((from, column) => builder.addBeam(CROWN_LATTICE, {from, to: rows[rows.length - 1][column], thickness: 0.2}));
  });
}

function addMall(builder: Builder): void {
  const plan = createRoundedRectangle(20, 16, 3);
  addGlassTower(builder, SKY_GLASS, {plan, height: MALL_HEIGHT, spandrels: LIMESTONE, spandrelFraction: 0.55, litFraction: 0.9});
  builder.addPrism(LAWN, {plan: insetPolygon(plan, 0.7), height: 0.2, y: MALL_HEIGHT});
}

export const granTorre: Landmark = {
  site: 'ground',
  floodlight: 0x90a8c8,
  build(builder) {
    addMall(builder);
    addGlassTower(builder, SKY_GLASS, {plan: createTowerPlan(), height: SHAFT.height, taper: TAPER, storeyHeight: 1.6, mullions: STEEL, litFraction: 0.25});
    builder.addAtPose({y: SHAFT.height}, () => {
      builder.addBox(LIT_GLASS, {width: 5, height: 3.4, depth: 5});
      builder.repeatAround({count: 4}, () => addCrownScreen(builder));
      builder.mirrorX(() => builder.addBeacon({x: CROWN.topRadius, y: CROWN.height + 0.2}));
    });
  },
};
