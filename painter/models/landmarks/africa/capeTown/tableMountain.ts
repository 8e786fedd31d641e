import {addMountain, addPeak, type Builder, createRectangle, type GroundCover, type Landmark, listPoints, type Point3} from '@veduta/painter/models/kit';
import {addBlock, addCableway, LIT_GLASS, PALE_STONE} from '@veduta/painter/models/parts';

const FYNBOS: GroundCover = {vegetation: [0x5c8848, 0x94a458], rock: 0xb8a490, cliffAngle: 72, treeDensity: 6, treeLine: 17, isStratified: true, floodlight: 0x9098b0};

/** `[x, height]` as seen from Table Bay: the level table, notched by Platteklip Gorge. */
const TABLE_SKYLINE = listPoints([-38, 0], [-30, 11], [-25, 17], [-23.5, 27], [2, 27], [3.5, 25], [5, 27], [23.5, 27], [25, 15], [31, 7], [38, 0]);
/** `[radius, height]` of the peaks at either side. */
const DEVILS_PEAK_PROFILE = listPoints([0, 25], [2.2, 23.4], [5.6, 17], [10, 7.5], [14, 0]);
const LIONS_HEAD_PROFILE = listPoints([0, 18], [2, 17.2], [3, 12.4], [6.6, 6], [12, 0]);

const UPPER_STATION: Point3 = [21, 26.6, 0.6];
const LOWER_STATION: Point3 = [15, 4, 10.5];

function addStations(builder: Builder): void {
  for (const [x, y, z] of [UPPER_STATION, LOWER_STATION]) {
    addBlock(builder, PALE_STONE, {plan: createRectangle(2, 2), height: 2.8, windows: {glass: LIT_GLASS}, x, y, z});
  }
}

export const tableMountain: Landmark = {
  site: 'backdrop',
  maxHiddenFraction: 0.4,
  build(builder) {
    addMountain(builder, {skyline: TABLE_SKYLINE, depth: 32, crossSection: 'mesa', cover: FYNBOS, roughness: 0.5, z: -2});
    addPeak(builder, {profile: DEVILS_PEAK_PROFILE, cover: FYNBOS, roughness: 2, lean: -3, x: -30, z: 3});
    addPeak(builder, {profile: LIONS_HEAD_PROFILE, cover: {...FYNBOS, treeLine: 12}, roughness: 1.6, x: 32, z: 6});
    addStations(builder);
    addCableway(builder, {from: LOWER_STATION, to: UPPER_STATION, y: 2.8, z: 1});
    builder.repeatAlong({length: 42, count: 3}, () => builder.addLight({radius: 22, color: 0xe8f0ff, intensity: 2.2, y: 20, z: 13}));
  },
};
