import {
  type Builder,
  createCircle,
  createEllipse,
  interpolatePoints,
  interpolateTable,
  type Landmark,
  liftOutline,
  liftPlan,
  listPoints,
  movePolygon,
  type Point3,
  type Pose,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addDome, LIT_GLASS, STEEL} from '@veduta/painter/models/parts';

const WHITE_CONCRETE: Surface = {color: 0xf2eee6, material: 'concrete'};
const TOWER_CONCRETE: Surface = {...WHITE_CONCRETE, floodlight: 0x80b0ff};
const MEMBRANE: Surface = {color: 0xb4cce0, material: 'plaster'};

/** The bowl is a circle that is stretched along x. */
const BOWL: Pose = {x: 5, scale: [1.18, 1, 1]};
const RIB_COUNT = 34;
const RIB_PROFILE = listPoints([10.4, 0], [11.4, 2], [12.4, 4.4], [12.5, 5.6], [11.4, 7.2], [9.2, 8.5], [6.8, 9]);
const ROOF_RADIUS = 6.8;
/** `[y, x of the back edge, x of the front edge]`. The tower leans out over the roof. */
const TOWER_EDGES = smoothCurve(listPoints([0, -22, -9], [7, -17.4, -10], [17, -13.6, -8.2], [28, -8.4, -3.4], [37, -2.8, 2.6], [41, -0.2, 4.2]), 3);
/** `[y, width]` */
const TOWER_WIDTHS = listPoints([0, 19], [3, 13], [7, 9], [12, 6.6], [20, 5], [32, 4.6], [41, 5]);
const CABLE_ANCHOR: Point3 = [1.6, 36, 0];

function addBowl(builder: Builder): void {
  builder.addLathe(row => (row < 2 ? LIT_GLASS : shadeSurface(WHITE_CONCRETE, 0.86)), {profile: RIB_PROFILE, sides: RIB_COUNT});
  builder.addFeature(() => builder.repeatAround({count: RIB_COUNT}, () => builder.addWire(WHITE_CONCRETE, {path: liftOutline(RIB_PROFILE), thickness: 0.9, depth: 0.4})));
  builder.addPrism(WHITE_CONCRETE, {plan: createCircle(ROOF_RADIUS + 0.7, RIB_COUNT), holes: [createCircle(ROOF_RADIUS - 0.4, RIB_COUNT)], height: 1.2, y: 8.7});
  addDome(builder, MEMBRANE, {radius: ROOF_RADIUS, height: 1.8, stripes: shadeSurface(MEMBRANE, 1.1), y: 9});
}

/** A wedge with its point along the tower's spine. */
function createTowerSection([y, backX, frontX]: Point3): Point3[] {
  const halfWidth = interpolateTable(TOWER_WIDTHS, y) / 2;
  return liftPlan(listPoints([backX, halfWidth * 0.35], [frontX, halfWidth], [frontX, -halfWidth], [backX, -halfWidth * 0.35]), y);
}

function getTowerSurface(row: number): Surface {
  const rowsFromTop = TOWER_EDGES.length - 2 - row;
  return rowsFromTop === 1 ? LIT_GLASS : TOWER_CONCRETE;
}

/** A strip of office windows up the flank, above the skylights of the swimming pools in the tower's foot. */
function addFlankGlazing(builder: Builder): void {
  const sections = TOWER_EDGES.map(createTowerSection);
  const createFlankLine = (fraction: number): Point3[] => sections.map(([back, front]) => interpolatePoints(back, front, fraction));
  builder.addWire(LIT_GLASS, {path: createFlankLine(0.6).slice(5, -3), thickness: 1, depth: 0.5});
  for (const fraction of [0.2, 0.4, 0.6, 0.8]) builder.addTube(LIT_GLASS, {path: createFlankLine(fraction).slice(0, 4), radii: [0.3, 0.55, 0.15]});
}

function addTower(builder: Builder): void {
  const glazing = TOWER_EDGES.slice(4, -3).map(([y, _backX, frontX]): Point3 => [frontX, y, 0]);
  builder.addSkin(getTowerSurface, {sections: TOWER_EDGES.map(createTowerSection)});
  builder.addFeature(() => builder.addWire(LIT_GLASS, {path: glazing, thickness: 0.2, depth: 1.8}));
  builder.addFeature(() => builder.mirrorZ(() => addFlankGlazing(builder)));
  builder.addBeacon({x: 2, y: 41.3});
}

export const olympicStadium: Landmark = {
  site: 'ground',
  floodlight: 0x8890b0,
  yaws: [0],
  build(builder) {
    const roofAnchors = liftPlan(movePolygon(createEllipse(13, 11, 12), 5, 0), 9.8);
    builder.addAtPose(BOWL, () => addBowl(builder));
    addTower(builder);
    builder.addFeature(() => roofAnchors.forEach(to => builder.addBeam(STEEL, {from: CABLE_ANCHOR, to, thickness: 0.11})));
  },
};
