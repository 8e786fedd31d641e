import {
  type Builder,
  createArc,
  createRectangle,
  createRoundedRectangle,
  createStar,
  insetPolygon,
  type Landmark,
  liftOutline,
  liftPlan,
  scalePolygon,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBlock, addDome, addDrum, addStairs, addUplights, BRONZE, CONCRETE, FLAGSTONES, GREEN_COPPER, LAWN, LIT_GLASS, type WindowGridStyle} from '@veduta/painter/models/parts';

const WHITE_CONCRETE: Surface = {color: 0xfbf6ea, material: 'concrete'};
const DARK_COPPER: Surface = {color: 0x705848, material: 'roof', floodlight: 0x907860};
const COPPER_SEAMS = shadeSurface(DARK_COPPER, 1.2);
const GRILLED_WINDOWS: WindowGridStyle = {spacing: 1.5, storeyHeight: 4, fill: [0.5, 0.72], glass: LIT_GLASS};

const WINGS = {width: 20, depth: 5.4, height: 4.8};
const PLANETARIUM = {radius: 5.6, height: 8.4, sides: 20, z: -4.4};
const TELESCOPE = {radius: 2.6, height: 6.4, x: 10.4};

/** A buttressed drum with a Greek key frieze under the great dome. */
function addPlanetarium(builder: Builder): void {
  const {radius, height, sides} = PLANETARIUM;
  addDrum(builder, WHITE_CONCRETE, {radius, height, sides, glass: shadeSurface(WHITE_CONCRETE, 0.8)});
  builder.repeatAround({count: sides, radius, yaw: 180 / sides}, () => builder.addBox(WHITE_CONCRETE, {width: 0.55, height: height - 0.9, depth: 1.1}));
  builder.addCylinder(GREEN_COPPER, {radius: radius - 0.2, height: 0.4, y: height});
  addDome(builder, DARK_COPPER, {radius: radius - 0.4, ribs: COPPER_SEAMS, ribCount: sides, y: height + 0.4});
}

function addTelescopeDome(builder: Builder): void {
  const {radius, height} = TELESCOPE;
  const shutter = liftOutline(createArc({radius: radius - 0.2, startAngle: 0, endAngle: 110, pointCount: 8}));
  addBlock(builder, WHITE_CONCRETE, {plan: createRectangle(5.6, 6.4, 0.9), height: WINGS.height + 0.3, cornice: WHITE_CONCRETE, windows: GRILLED_WINDOWS});
  builder.addCylinder(WHITE_CONCRETE, {radius, height});
  addDome(builder, DARK_COPPER, {radius: radius - 0.15, y: height});
  builder.addFeature(() => builder.addWire(GREEN_COPPER, {path: shutter, thickness: 0.4, depth: 0.9, y: height, yaw: -90}));
}

function addEntranceHall(builder: Builder): void {
  const plan = createRectangle(7, 6);
  addBlock(builder, WHITE_CONCRETE, {plan, height: 6, cornice: WHITE_CONCRETE, piers: WHITE_CONCRETE, windows: {...GRILLED_WINDOWS, spacing: 2.1}});
  builder.addCylinder(WHITE_CONCRETE, {radius: 2.7, height: 1, sides: 8, y: 6});
  builder.addCylinder(DARK_COPPER, {radius: 2.7, topRadius: 0.3, height: 1.1, sides: 8, y: 7});
  addStairs(builder, CONCRETE, {width: 6, height: 0.8, depth: 1.4, z: 3});
}

function addAstronomersMonument(builder: Builder): void {
  const plan = createStar(1, 0.65, 6);
  builder.addPrism(LAWN, {plan: createRoundedRectangle(13, 5, 2), height: 0.2});
  builder.addBox(FLAGSTONES, {width: 2.8, height: 0.32, depth: 6});
  builder.addSkin(WHITE_CONCRETE, {sections: [liftPlan(plan, 0), liftPlan(scalePolygon(plan, 0.4), 5)], creaseAngle: 0});
  builder.addSphere(BRONZE, {radius: 0.45, y: 5.4});
}

export const griffithObservatory: Landmark = {
  site: 'hilltop',
  hill: {height: 6, radius: 19, summitRadius: 13, cover: 'dry'},
  floodlight: 0xfff0d8,
  yaws: [0],
  build(builder) {
    const plan = createRectangle(WINGS.width, WINGS.depth);
    addBlock(builder, WHITE_CONCRETE, {plan, height: WINGS.height, cornice: WHITE_CONCRETE, piers: WHITE_CONCRETE, windows: GRILLED_WINDOWS});
    builder.addPrism(FLAGSTONES, {plan: insetPolygon(plan, 0.4), height: 0.2, y: WINGS.height});
    builder.addAtPose({z: PLANETARIUM.z}, () => addPlanetarium(builder));
    builder.mirrorX(() => builder.addAtPose({x: TELESCOPE.x}, () => addTelescopeDome(builder)));
    builder.addAtPose({z: 1.8}, () => addEntranceHall(builder));
    builder.addAtPose({z: 9.2}, () => addAstronomersMonument(builder));
    addUplights(builder, {plan: createRectangle(26, 7)});
  },
};
