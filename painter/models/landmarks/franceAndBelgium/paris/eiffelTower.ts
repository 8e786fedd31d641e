import {type Builder, getCosine, getSine, interpolate, type Landmark, listPoints, type Point3, sampleRange, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addLatticeTower, addTruss, LIMESTONE} from '@veduta/painter/models/parts';

const IRON: Surface = {color: 0xb0805a, material: 'metal'};
const GIRDER = shadeSurface(IRON, 0.82);
const PALE_IRON = shadeSurface(IRON, 1.14);
const PAVILION_GLASS: Surface = {color: 0x6e4a3c, material: 'window', emission: 0.9};
const SODIUM_LIGHT = 0xffb04c;

const FIRST_FLOOR = 13.6;
const SECOND_FLOOR = 28;
const TOP_FLOOR = 69;

function getHalfWidth(y: number): number {
  return 12.8 * Math.exp(-y / 21) + 0.66;
}

function getLegWidth(y: number): number {
  return Math.min(getHalfWidth(y), interpolate(5.2, 2.45, Math.min(1, y / SECOND_FLOOR) ** 0.7));
}

function addIronwork(builder: Builder): void {
  addLatticeTower(builder, IRON, {levels: [0.8, 4.3, 7.7, 11, 14, 16.8, 20, 23, 25.8, 28.6], getHalfWidth, getLegWidth, thickness: 0.5});
  addLatticeTower(builder, IRON, {levels: [28.6, 32, 35.2, 38.3, 41.3], getHalfWidth, getLegWidth, thickness: 0.41});
  addLatticeTower(builder, IRON, {levels: [41.3, 44.6, 47.7, 50.6, 53.3, 55.9, 58.4, 60.8, 63, 65.1, 67.1, TOP_FLOOR], getHalfWidth, thickness: 0.42});
  builder.addBox(GIRDER, {width: 0.7, height: TOP_FLOOR - SECOND_FLOOR, depth: 0.7, y: SECOND_FLOOR});
}

/** The decorative arch between two legs, which leans with them. */
function addArch(builder: Builder): void {
  const createChord = (halfSpan: number, rise: number): Point3[] =>
    sampleRange(15, fraction => {
      const y = 2.2 + rise * getSine(fraction * 180);
      return [halfSpan * getCosine(fraction * 180), y, getHalfWidth(y)];
    });
  addTruss(builder, IRON, {lowerChord: createChord(7.4, 9.4), upperChord: createChord(8.4, 11), thickness: 0.4});
}

function addGallery(builder: Builder, {y, width, girderHeight}: {y: number; width: number; girderHeight: number}): void {
  builder.repeatAround({count: 4, radius: width / 2, y}, () => {
    builder.addBox(GIRDER, {width, height: girderHeight, depth: 1.3, z: -0.66});
    builder.addBox(IRON, {width: width + 1, height: 0.28, depth: 2.4, y: girderHeight, z: -0.71});
    builder.addBox(IRON, {width: width + 0.8, height: 0.22, depth: 0.5, y: girderHeight + 1.1, z: 0.2});
    builder.addFeature(() => {
      builder.addBox(PAVILION_GLASS, {width: width * 0.62, height: 1.1, depth: 0.8, y: girderHeight, z: -0.8});
      builder.repeatAlong({length: width, spacing: 0.85, includesEnds: true}, () =>
        builder.addBeam(PALE_IRON, {from: [0, 0.1, 0.05], to: [0, girderHeight + 1.1, 0.3], thickness: 0.17}),
      );
    });
  });
}

function addSummit(builder: Builder): void {
  const cupola = listPoints([1.8, 0], [1.3, 0.5], [1.15, 1.6], [1.4, 1.7], [0.95, 2.6], [0.42, 3.2], [0.42, 4.2], [0.18, 4.5], [0.08, 8.8]);
  builder.addLathe(IRON, {profile: cupola, y: TOP_FLOOR + 2.2});
  builder.addBeacon({color: 0xfff2cc, radius: 0.55, hasBeam: true, y: TOP_FLOOR + 6.2});
}

export const eiffelTower: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: SODIUM_LIGHT,
  maxHiddenFraction: 0.07,
  build(builder) {
    builder.repeatAround({count: 4}, () => {
      builder.addBox(LIMESTONE, {width: 6, height: 1.1, depth: 6, x: 10.5, z: 10.5});
      builder.addLight({radius: 14, color: SODIUM_LIGHT, intensity: 2.5, x: 7, y: 2, z: 7});
      addArch(builder);
    });
    addIronwork(builder);
    addGallery(builder, {y: FIRST_FLOOR, width: 15.4, girderHeight: 1.5});
    addGallery(builder, {y: SECOND_FLOOR, width: 8.6, girderHeight: 1.2});
    addGallery(builder, {y: TOP_FLOOR, width: 3.1, girderHeight: 1});
    addSummit(builder);
  },
};
