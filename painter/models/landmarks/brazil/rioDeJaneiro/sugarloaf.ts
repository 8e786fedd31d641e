import {addPeak, type Builder, type Color, createRectangle, GROUND_COVERS, type GroundCover, type Landmark, listPoints, type Point3, smoothCurve} from '@veduta/painter/models/kit';
import {addBlock, addCableway, CONCRETE, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts';

const COVER: GroundCover = {...GROUND_COVERS.forest, rock: 0xac9480, cliffAngle: 67, treeDensity: 34, floodlight: 0xa08c78};
const CABIN_COLORS: readonly Color[] = [0xe5483c, 0xf6c23e];

/** `[radius, height]` of the two granite domes. */
const SUGARLOAF_PROFILE = smoothCurve(listPoints([0, 29], [2.6, 28], [5.2, 23.6], [7.4, 15.6], [8.8, 6.5], [10.2, 2.4], [12, 0]));
const URCA_PROFILE = smoothCurve(listPoints([0, 11], [3, 10.5], [5.2, 8], [6.8, 3], [9, 0]));

const UPPER_STATION: Point3 = [8, 28.4, -1];
const LOWER_STATION: Point3 = [-10, 10.6, 3];

function addStation(builder: Builder, [x, y, z]: Point3): void {
  builder.addAtPose({x, y, z}, () => {
    addBlock(builder, WHITE_PAINT, {plan: createRectangle(2.8, 2.4), height: 2.2, cornice: CONCRETE, windows: {spacing: 1, fill: [0.8, 0.5], glass: LIT_GLASS}});
    builder.addLight({radius: 12, intensity: 2.5, y: 2, z: 5});
  });
}

export const sugarloaf: Landmark = {
  site: 'waterfront',
  maxHiddenFraction: 0.25,
  build(builder) {
    addPeak(builder, {profile: SUGARLOAF_PROFILE, depth: 20, lean: 1.2, cover: {...COVER, treeLine: 12}, roughness: 0.6, x: UPPER_STATION[0] - 1.2, z: UPPER_STATION[2]});
    addPeak(builder, {profile: URCA_PROFILE, depth: 16, cover: {...COVER, cliffAngle: 70}, x: LOWER_STATION[0], z: LOWER_STATION[2]});
    addStation(builder, UPPER_STATION);
    addStation(builder, LOWER_STATION);
    addCableway(builder, {from: LOWER_STATION, to: UPPER_STATION, cabinColors: CABIN_COLORS, x: -1.2, y: 2.2, z: 1});
  },
};
