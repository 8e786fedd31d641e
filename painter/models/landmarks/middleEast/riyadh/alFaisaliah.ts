import {
  type Builder,
  createRectangle,
  createTriangle,
  insetPolygon,
  interpolate,
  interpolateTable,
  type Landmark,
  liftOutline,
  listPoints,
  type Point2,
  type Point3,
  type Polygon,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addFinial, addGeodesicDome, addGlassTower, DARK_OPENING, GOLD, STEEL} from '@veduta/painter/models/parts';

const ALUMINIUM: Surface = {color: 0xe4e6e8, material: 'concrete'};
const GREY_GLASS: Surface = {color: 0x58788c, material: 'curtainWall'};
const GOLDEN_GLASS: Surface = {color: 0xf0b840, material: 'neon', emission: 0.85};

/** `[y, half-width]` of the four corner columns, which curve gently to a point. */
const HALF_WIDTHS = smoothCurve(listPoints([0, 6.6], [20, 5.4], [38, 3.6], [48, 2.2], [60, 0.2]), 3);
const OFFICE_BLOCKS = [
  {bottom: 0, top: 12},
  {bottom: 14.4, top: 25},
  {bottom: 27.4, top: 36},
];
const BRACING_HEIGHT = 2.4;
const GLOBE = {radius: 3.5, y: 44};

function createFloorPlan(y: number): Point2[] {
  const width = interpolateTable(HALF_WIDTHS, y) * 2;
  return createRectangle(width, width);
}

/** A run of office floors under an open, braced storey. */
function addOfficeBlock(builder: Builder, bottom: number, top: number): void {
  const plan = (fraction: number): Polygon => createFloorPlan(interpolate(bottom, top, fraction));
  addGlassTower(builder, GREY_GLASS, {plan, height: top - bottom, storeyHeight: 1.3, spandrels: ALUMINIUM, spandrelFraction: 0.4, litFraction: 0.35, y: bottom});
  builder.addPrism(DARK_OPENING, {plan: insetPolygon(createFloorPlan(top), 0.9), height: BRACING_HEIGHT, y: top});
  builder.forEachFacade(createFloorPlan(top + 1), ({width}) => builder.addWire(ALUMINIUM, {path: liftOutline(createTriangle(width, BRACING_HEIGHT)), thickness: 0.5, y: top}));
}

function addCrown(builder: Builder): void {
  for (const y of [38.4, 49.6, 52.4, 55]) builder.addPrism(ALUMINIUM, {plan: createFloorPlan(y), height: 0.45, y});
  builder.addCylinder(ALUMINIUM, {radius: 1.2, height: 3, y: 38.4});
  addGeodesicDome(builder, GOLDEN_GLASS, {radius: GLOBE.radius, height: GLOBE.radius * 2, struts: GOLD, y: GLOBE.y - GLOBE.radius});
  addFinial(builder, STEEL, {height: 5, y: 59.4});
  builder.addBeacon({y: 64.4});
  builder.addLight({radius: 12, x: 3, y: GLOBE.y, z: 5});
}

export const alFaisaliah: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xd8e0f0,
  yaws: [0],
  build(builder) {
    // Turned so that no corner column stands before the globe.
    builder.addAtPose({yaw: 30, scale: 0.9}, () => {
      const column = HALF_WIDTHS.map(([y, halfWidth]): Point3 => [halfWidth, y, halfWidth]);
      builder.repeatAround({count: 4}, () => builder.addTube(ALUMINIUM, {path: column, radii: [0.85, 0.6, 0.3]}));
      for (const {bottom, top} of OFFICE_BLOCKS) addOfficeBlock(builder, bottom, top);
      addCrown(builder);
    });
  },
};
