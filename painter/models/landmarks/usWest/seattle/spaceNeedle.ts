import {type Builder, createRectangle, interpolateTable, type Landmark, listPoints, type Point3, sampleRange, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {addPodHalo, addTowerPod, addUplights, CONCRETE, LIT_GLASS, type PodTier} from '@veduta/painter/models/parts';

const WHITE_STEEL: Surface = {color: 0xfaf8f0, material: 'metal'};
const CORE_STEEL: Surface = {color: 0x8c8c84, material: 'metal', floodlight: 0x606880};
const GALAXY_GOLD: Surface = {color: 0xeea040, material: 'gloss'};

const LEG_HEIGHT = 60;
/** `[y, distance from the axis]` of the hourglass. */
const LEG_CURVE = smoothCurve(listPoints([0, 9.4], [14, 5.5], [28, 2.9], [41, 1.9], [51, 3.2], [LEG_HEIGHT, 6.6]));
/** `[y, half the gap]` between the two beams of a leg, which join at the waist and fork again. */
const LEG_SPREAD = listPoints([0, 1.5], [38, 0.45], [46, 0.45], [LEG_HEIGHT, 2.4]);
const TIE_HEIGHTS = [6, 19, 25, 31];
const TOP_HOUSE: PodTier[] = [
  {surface: WHITE_STEEL, height: 1.6, radii: [4, 7.6]},
  {surface: LIT_GLASS, height: 1.7, radii: [7.2, 8]},
  {surface: WHITE_STEEL, height: 1.2, radii: [8, 8.8]},
  {surface: LIT_GLASS, height: 1.8, radii: [8, 8.2]},
  {surface: GALAXY_GOLD, height: 1.3, radii: [8.4, 4.6]},
  {surface: GALAXY_GOLD, height: 1.5, radii: [4.6, 2]},
  {surface: CORE_STEEL, height: 1, radii: [1.7, 1.7]},
  {surface: WHITE_STEEL, height: 0.6, radii: [2, 2.8]},
  {surface: WHITE_STEEL, height: 1.1, radii: [1.6, 0.5]},
  {surface: WHITE_STEEL, height: 7, radii: [0.42, 0.1]},
];
const SKYLINE_LEVEL: PodTier[] = [
  {surface: WHITE_STEEL, height: 0.7, radii: [5, 6.4]},
  {surface: LIT_GLASS, height: 1.2, radii: [6.2, 6.5]},
  {surface: WHITE_STEEL, height: 0.7, radii: [6.9, 4]},
];
const PAVILION: PodTier[] = [
  {surface: LIT_GLASS, height: 2.4, radii: [6.4, 6.4]},
  {surface: CONCRETE, height: 0.5, radii: [6.9, 6]},
];
const HEIGHT = 77.8;

function getBeamPoint(y: number): Point3 {
  return [interpolateTable(LEG_SPREAD, y), y, interpolateTable(LEG_CURVE, y)];
}

function addLeg(builder: Builder): void {
  builder.mirrorX(() => builder.addTube(WHITE_STEEL, {path: sampleRange(21, fraction => getBeamPoint(fraction * LEG_HEIGHT)), radii: [0.68, 0.56, 0.46]}));
  for (const [x, y, z] of TIE_HEIGHTS.map(getBeamPoint)) builder.addBeam(WHITE_STEEL, {from: [-x, y, z], to: [x, y, z], thickness: 0.55});
}

export const spaceNeedle: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xf0f4ff,
  build(builder) {
    builder.addCylinder(CORE_STEEL, {radius: 1.1, height: LEG_HEIGHT, sides: 6});
    builder.repeatAround({count: 3, yaw: -30}, () => addLeg(builder));
    builder.addFeature(() => builder.repeatAround({count: 3, radius: 1.6, yaw: 30}, index => builder.addBox(GALAXY_GOLD, {width: 1.1, height: 1.9, depth: 1, y: 30 - index * 6})));
    for (const y of [25, 42]) addPodHalo(builder, WHITE_STEEL, {radius: interpolateTable(LEG_CURVE, y) + 0.6, width: 0.7, spokeCount: 6, y});
    addTowerPod(builder, WHITE_STEEL, {tiers: PAVILION});
    addTowerPod(builder, WHITE_STEEL, {tiers: SKYLINE_LEVEL, y: 12});
    addTowerPod(builder, WHITE_STEEL, {tiers: TOP_HOUSE, y: LEG_HEIGHT - 1});
    addPodHalo(builder, WHITE_STEEL, {radius: 10.8, width: 0.9, spokeCount: 36, y: LEG_HEIGHT + 2.3});
    addUplights(builder, {plan: createRectangle(12, 12), color: 0xf0f4ff, y: 3});
    builder.addBeacon({y: HEIGHT});
  },
};
