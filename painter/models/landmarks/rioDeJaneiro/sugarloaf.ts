import {
  addPeak,
  addVectors,
  type Builder,
  createParabola,
  createRectangle,
  GROUND_COVERS,
  type GroundCover,
  type Landmark,
  listPoints,
  type Point3,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBlock, CONCRETE, DARK_IRON, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts';

const COVER: GroundCover = {...GROUND_COVERS.forest, rock: 0xac9480, cliffAngle: 67, treeDensity: 34, floodlight: 0xa08c78};

/** `[radius, height]` of the two granite domes. */
const SUGARLOAF_PROFILE = smoothCurve(listPoints([0, 29], [2.4, 28.2], [4.8, 24], [6.8, 16], [8.4, 6.5], [10, 2.4], [12, 0]));
const URCA_PROFILE = smoothCurve(listPoints([0, 11], [3, 10.5], [5.2, 8], [6.8, 3], [9, 0]));

const UPPER_STATION: Point3 = [8, 28.4, -1];
const LOWER_STATION: Point3 = [-10, 10.6, 3];

function addStation(builder: Builder, [x, y, z]: Point3): void {
  builder.place({x, y, z}, () => {
    addBlock(builder, WHITE_PAINT, {plan: createRectangle(2.8, 2.4), height: 2.2, cornice: CONCRETE, windows: {spacing: 1, fill: [0.8, 0.5], glass: LIT_GLASS}});
    builder.addLight({radius: 12, intensity: 2.5, y: 2, z: 5});
  });
}

function addCabin(builder: Builder, [x, y, z]: Point3): void {
  const red: Surface = {color: 0xe5483c, material: 'gloss'};
  builder.addBeam(DARK_IRON, {from: [x, y, z], to: [x, y - 1, z], thickness: 0.14});
  builder.addLathe(row => (row === 1 ? LIT_GLASS : red), {profile: listPoints([0.8, 0], [1.1, 0.6], [1.1, 1.3], [0.7, 1.65]), sides: 6, x, y: y - 2.5, z});
}

/** One of the two cables between the stations, with a cabin at the point `cabinIndex` of its path. */
function addCableway(builder: Builder, offsetZ: number, cabinIndex: number): void {
  const path = createParabola({from: addVectors(LOWER_STATION, [0, 2.2, offsetZ]), to: addVectors(UPPER_STATION, [-1, 2.2, offsetZ]), rise: -0.6});
  builder.addWire(DARK_IRON, {path, thickness: 0.11});
  addCabin(builder, path[cabinIndex]);
}

export const sugarloaf: Landmark = {
  site: 'waterfront',
  maxHiddenFraction: 0.25,
  build(builder) {
    addPeak(builder, {profile: SUGARLOAF_PROFILE, depth: 20, lean: 1.2, cover: COVER, roughness: 0.6, x: UPPER_STATION[0] - 1.2, z: UPPER_STATION[2]});
    addPeak(builder, {profile: URCA_PROFILE, depth: 16, cover: {...COVER, cliffAngle: 70}, x: LOWER_STATION[0], z: LOWER_STATION[2]});
    addStation(builder, UPPER_STATION);
    addStation(builder, LOWER_STATION);
    addCableway(builder, 0.9, 6);
    addCableway(builder, -0.9, 3);
  },
};
