import {
  addVectors,
  type Builder,
  createCircle,
  createEllipse,
  createRoundedRectangle,
  interpolate,
  type Landmark,
  listPoints,
  normalizeVector,
  type Point3,
  sampleRange,
  scaleVector,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {FLAGSTONES, LAWN, POOL_WATER} from '@veduta/painter/models/parts';

const STAINLESS_STEEL: Surface = {color: 0xe4eaf2, material: 'metal'};

/** Of the centre line. */
const ARCH = {span: 41.4, height: 50};
/** The shape factor of the real arch's weighted catenary. */
const CATENARY_FACTOR = 3;
/** The side of the triangular section. */
const SECTION_SIDE = {foot: 5.6, crown: 2.3};
const SEGMENT_COUNT = 56;
const PARK = {width: 45, depth: 20, height: 0.3};
/** Turned part of the way towards the camera, so that the opening shows at its full width. */
const ARCH_YAW = 18;

/** An equilateral triangle across the centre line, with a corner towards the inside. `offset` runs from -1 to 1. */
function createSection(offset: number): Point3[] {
  const scale = ARCH.height / (Math.cosh(CATENARY_FACTOR) - 1);
  const center: Point3 = [(offset * ARCH.span) / 2, ARCH.height - scale * (Math.cosh(CATENARY_FACTOR * offset) - 1), 0];
  const outwards = normalizeVector([scale * CATENARY_FACTOR * Math.sinh(CATENARY_FACTOR * offset), ARCH.span / 2, 0]);
  const side = interpolate(SECTION_SIDE.foot, SECTION_SIDE.crown, center[1] / ARCH.height);
  return createCircle(side / Math.sqrt(3), 3).map(([z, distance]) => addVectors(addVectors(center, scaleVector(outwards, distance)), [0, 0, z]));
}

function addPark(builder: Builder): void {
  const grove = listPoints([-18, -6.6], [-13.6, -7.4], [-19.6, -2], [14, 7], [19, 6]);
  builder.addPrism({...LAWN, floodlight: 0}, {plan: createRoundedRectangle(PARK.width, PARK.depth, 3), height: PARK.height});
  builder.addBox({...FLAGSTONES, floodlight: 0}, {width: ARCH.span, height: PARK.height + 0.05, depth: 2.4, yaw: ARCH_YAW});
  builder.addBox({...FLAGSTONES, floodlight: 0}, {width: 9, height: PARK.height + 0.04, depth: PARK.depth / 2, z: PARK.depth / 4});
  builder.addPrism(POOL_WATER, {plan: createEllipse(12, 5), height: PARK.height + 0.05, x: -3, z: -5.6});
  builder.addFeature(() => builder.repeatAt(grove, () => addTree(builder, {species: 'conifer', radius: 1.5})));
}

export const gatewayArch: Landmark = {
  site: 'waterfront',
  floodlight: 0xa8b4d0,
  yaws: [0],
  maxHiddenFraction: 0.1,
  build(builder) {
    const sections = sampleRange(SEGMENT_COUNT + 1, fraction => createSection(fraction * 2 - 1));
    addPark(builder);
    builder.addAtPose({yaw: ARCH_YAW}, () => {
      builder.addSkin(row => shadeSurface(STAINLESS_STEEL, row % 2 === 0 ? 1 : 0.96), {sections});
      builder.mirrorX(() => builder.addLight({radius: 16, color: 0xd8e4ff, x: ARCH.span / 2 - 5, y: 3, z: 3}));
    });
  },
};
