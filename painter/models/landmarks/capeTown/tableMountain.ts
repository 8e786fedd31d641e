import {
  addMountain,
  addPeak,
  addVectors,
  type Builder,
  createRectangle,
  type GroundCover,
  interpolatePoints,
  type Landmark,
  listPoints,
  type Point3,
} from '@veduta/painter/models/kit';
import {addBlock, DARK_IRON, LIT_GLASS, PALE_STONE} from '@veduta/painter/models/parts';

const FYNBOS: GroundCover = {vegetation: [0x5c8848, 0x94a458], rock: 0xb8a490, cliffAngle: 72, treeDensity: 6, treeLine: 17, isStratified: true, floodlight: 0x9098b0};

/** `[x, height]` as seen from Table Bay: the level table, notched by Platteklip Gorge. */
const TABLE_SKYLINE = listPoints([-36, 0], [-27, 12], [-22, 18], [-20, 28.5], [-18.5, 29.5], [4, 29.5], [5.5, 27.6], [7, 29.3], [18.5, 29.3], [20, 27], [22, 16], [28, 8], [36, 0]);
/** `[radius, height]` of the peaks at either side. */
const DEVILS_PEAK_PROFILE = listPoints([0, 25], [2.2, 23.4], [5.6, 17], [11, 7.5], [17, 0]);
const LIONS_HEAD_PROFILE = listPoints([0, 18], [2, 17.2], [3, 12.4], [6.6, 6], [12, 0]);

const UPPER_STATION: Point3 = [17, 29, 1.5];
const LOWER_STATION: Point3 = [15, 4, 10.5];

function addCableway(builder: Builder): void {
  const from = addVectors(LOWER_STATION, [0, 3, 0]);
  const to = addVectors(UPPER_STATION, [0, 2, 1]);
  for (const [x, y, z] of [UPPER_STATION, LOWER_STATION]) {
    addBlock(builder, PALE_STONE, {plan: createRectangle(2, 2), height: 2.8, windows: {glass: LIT_GLASS}, x, y, z});
  }
  builder.addFeature(() => {
    const [x, y, z] = interpolatePoints(from, to, 0.6);
    builder.addBeam(DARK_IRON, {from, to, thickness: 0.1});
    builder.addCylinder({color: 0xe5483c, material: 'neon', emission: 0.4}, {radius: 0.75, height: 1, x, y: y - 1.2, z});
  });
}

export const tableMountain: Landmark = {
  site: 'backdrop',
  maxHiddenFraction: 0.4,
  build(builder) {
    addMountain(builder, {skyline: TABLE_SKYLINE, depth: 32, crossSection: 'mesa', cover: FYNBOS, roughness: 0.9, z: -2});
    addPeak(builder, {profile: DEVILS_PEAK_PROFILE, cover: FYNBOS, roughness: 2, lean: -3, x: -26, z: 1});
    addPeak(builder, {profile: LIONS_HEAD_PROFILE, cover: {...FYNBOS, treeLine: 12}, roughness: 1.6, x: 32, z: 3});
    addCableway(builder);
    builder.repeatAlong({length: 42, count: 3}, () => builder.addLight({radius: 22, color: 0xe8f0ff, intensity: 2.2, y: 20, z: 13}));
  },
};
