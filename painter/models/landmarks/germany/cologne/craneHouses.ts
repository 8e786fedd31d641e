import {type Builder, createRectangle, type Landmark, liftOutline, listPoints, type Surface} from '@veduta/painter/models/kit';
import {addGlassTower, SLATE, STEEL} from '@veduta/painter/models/parts';

const BLUE_GLASS: Surface = {color: 0x5890b4, material: 'curtainWall'};
const ALUMINIUM: Surface = {color: 0xe8ecee, material: 'plaster'};
const ROOF_GRAVEL: Surface = {color: 0xa0a8ac, material: 'roof'};
const GLAZING = {spandrels: ALUMINIUM, mullions: STEEL, spacing: 1.5, storeyHeight: 1.6, spandrelFraction: 0.2, litFraction: 0.3};

const HOUSE_COUNT = 3;
const HOUSE_SPACING = 15.4;
/** The houses stand in echelon along the quay, so that each shows its whole profile. */
const ECHELON = {slope: -0.5, yaw: 90};
const SLAB = {width: 2.6, x: 1.9};
const LEG = {depth: 5.2, height: 12.8};
const JIB = {length: 14, height: 6.4};
const LEG_Z = (LEG.depth - JIB.length) / 2;
const STAIR_TOWER = {width: 1.1, z: 2};

/** One of a house's two slabs: an inverted L whose jib reaches out towards +z. */
function addSlab(builder: Builder): void {
  const top = LEG.height + JIB.height;
  const end = JIB.length / 2;
  const outline = listPoints([-end, 0], [-end, top], [end, top], [end, LEG.height], [LEG.depth - end, LEG.height], [LEG.depth - end, 0]);
  addGlassTower(builder, BLUE_GLASS, {...GLAZING, plan: createRectangle(SLAB.width, LEG.depth), height: LEG.height, z: LEG_Z});
  addGlassTower(builder, BLUE_GLASS, {...GLAZING, plan: createRectangle(SLAB.width, JIB.length), height: JIB.height, y: LEG.height});
  builder.addBox(ROOF_GRAVEL, {width: SLAB.width - 0.6, height: 0.15, depth: JIB.length - 0.8, y: top});
  builder.addFeature(() => builder.addWire(ALUMINIUM, {path: liftOutline(outline), thickness: 0.5, x: SLAB.width / 2, yaw: -90}));
}

function addCraneHouse(builder: Builder): void {
  const stairPlan = createRectangle(STAIR_TOWER.width, STAIR_TOWER.width);
  builder.mirrorX(() => builder.addAtPose({x: SLAB.x}, () => addSlab(builder)));
  builder.addBox(SLATE, {width: 1.4, height: LEG.height + JIB.height - 0.6, depth: LEG.depth - 1, z: LEG_Z});
  builder.addBox(SLATE, {width: 1.4, height: JIB.height - 1, depth: JIB.length - 5, y: LEG.height});
  addGlassTower(builder, BLUE_GLASS, {plan: stairPlan, height: LEG.height, mullions: ALUMINIUM, litFraction: 1, z: STAIR_TOWER.z});
  builder.addLight({radius: 13, color: 0xc0d8ff, y: LEG.height - 6, z: 7});
}

export const craneHouses: Landmark = {
  site: 'waterfront',
  apron: 'plaza',
  floodlight: 0xa8c0f0,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    builder.repeatAlong({length: HOUSE_COUNT * HOUSE_SPACING, count: HOUSE_COUNT}, ({x}) =>
      builder.addAtPose({z: x * ECHELON.slope, yaw: ECHELON.yaw}, () => addCraneHouse(builder)),
    );
  },
};
