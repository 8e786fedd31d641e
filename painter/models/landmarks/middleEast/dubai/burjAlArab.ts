import {
  type Builder,
  createEllipse,
  createRoundedRectangle,
  getSine,
  interpolate,
  interpolateTable,
  type Landmark,
  listPoints,
  type Point2,
  type Point3,
  sampleRange,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addGlassTower, PALE_STONE} from '@veduta/painter/models/parts';

const WHITE_STEEL: Surface = {color: 0xfcfcfa, material: 'plaster'};
const SAIL_FABRIC: Surface = {color: 0xfffcf4, material: 'plaster', floodlight: 0xb868ff};
const BLUE_GLASS: Surface = {color: 0x3884c4, material: 'curtainWall'};

/** The mast stands at -x, and the sail swells towards +x. */
const MAST_X = -8;
const MAST_HEIGHT = 56;
const HOTEL_HEIGHT = 38;
/** `[y, distance from the mast]` of the two curved legs. */
const BOW_CURVE = smoothCurve(listPoints([0, 15], [10, 16.6], [20, 16], [30, 12.8], [40, 6.8], [47, 0.4]), 3);
/** The half-width of the V-shaped plan per unit of distance from the mast. */
const SPREAD = 0.4;

function getBowPoint(y: number): Point3 {
  const reach = interpolateTable(BOW_CURVE, y);
  return [MAST_X + reach, y, reach * SPREAD];
}

function createHotelPlan(fraction: number): Point2[] {
  const [x, , z] = getBowPoint(fraction * HOTEL_HEIGHT);
  return listPoints([MAST_X + 1, 0.5], [x - 0.6, z - 0.6], [x - 0.6, 0.6 - z], [MAST_X + 1, -0.5]);
}

function addSail(builder: Builder): void {
  const sections = sampleRange(13, rise => {
    const [x, y, z] = getBowPoint(interpolate(2, HOTEL_HEIGHT, rise));
    return sampleRange(9, (across): Point3 => [x - 0.4 + z * 0.42 * getSine(across * 180), y, z * (across * 2 - 1)]);
  });
  builder.addSkin(SAIL_FABRIC, {sections});
  builder.addTrim(() => sections.forEach(path => builder.addWire(shadeSurface(SAIL_FABRIC, 0.85), {path, thickness: 0.14})));
}

function addExoskeleton(builder: Builder): void {
  builder.addLathe(WHITE_STEEL, {profile: listPoints([1.3, 0], [1.1, 46], [0.15, MAST_HEIGHT]), x: MAST_X});
  builder.addBeacon({x: MAST_X, y: MAST_HEIGHT});
  builder.mirrorZ(() => {
    builder.addTube(WHITE_STEEL, {path: BOW_CURVE.map(([y]) => getBowPoint(y)), radius: 0.8});
    for (const y of [11, 21, 30, 38]) builder.addBeam(WHITE_STEEL, {from: [MAST_X, y, 0.6], to: getBowPoint(y), thickness: 0.8});
    for (const y of [11, 21]) builder.addFeature(() => builder.addBeam(WHITE_STEEL, {from: [MAST_X, y + 9.4, 0.6], to: getBowPoint(y), thickness: 0.5}));
  });
}

function addCantilevers(builder: Builder): void {
  builder.addAtPose({x: 4.6, y: 38.4}, () => {
    builder.addCylinder(WHITE_STEEL, {radius: 1, topRadius: 3.2, height: 1});
    builder.addCylinder({color: 0x58a880, material: 'neon', emission: 0.4}, {radius: 2.7, height: 0.15, y: 1});
    builder.addBeam(WHITE_STEEL, {from: [0, 0.2, 0], to: [-2.6, -3, 0], thickness: 0.7});
  });
  const restaurant = createRoundedRectangle(3.6, 11, 1.6);
  builder.addAtPose({x: MAST_X - 1, y: 34}, () => {
    builder.addLoft(WHITE_STEEL, {plan: restaurant, rings: listPoints([-0.9, 1], [0, 0])});
    addGlassTower(builder, BLUE_GLASS, {plan: restaurant, height: 1.6, spandrels: WHITE_STEEL, litFraction: 1});
  });
}

export const burjAlArab: Landmark = {
  site: 'island',
  floodlight: 0xc8d4ff,
  yaws: [0],
  build(builder) {
    builder.addLoft(PALE_STONE, {plan: createEllipse(26, 19), rings: listPoints([0, 0], [1, 0.8])});
    builder.addAtPose({y: 1}, () => {
      addGlassTower(builder, BLUE_GLASS, {plan: createHotelPlan, height: HOTEL_HEIGHT, storeyHeight: 1.5, litFraction: 0.25});
      addSail(builder);
      addExoskeleton(builder);
      addCantilevers(builder);
      builder.repeatAt(listPoints([-8, 5], [-3, 7.2]), () => addTree(builder, {species: 'datePalm', radius: 1.7}));
    });
  },
};
