import {type Builder, type Color, getCosine, getSine, listPoints, type Point2, type Point3, sampleRange, scaleColor, type Surface} from '@veduta/painter/models/kit';
import {createFoliage} from '@veduta/painter/models/nature/foliage';

const PALM_BARK: Surface = {color: 0xa0805c, material: 'wood'};
const FROND_POINT_COUNT = 8;
const LEAFLET_COUNT = 18;

interface Frond {
  length: number;
  angle: number;
  droop: number;
}

/** Returns the left edge, the midrib and the right edge at a fraction `along` a frond, which folds down along its midrib. */
function getFrondSection({length, angle, droop}: Frond, along: number, widthFactor: number): Point3[] {
  const y = length * (along * getSine(angle) - droop * along * along);
  const z = length * along * getCosine(angle * 0.8);
  const halfWidth = length * 0.17 * getSine(12 + Math.min(1, along) * 166) ** 0.7 * widthFactor;
  return listPoints([-halfWidth, y - halfWidth * 0.55, z], [0, y, z], [halfWidth, y - halfWidth * 0.55, z]);
}

function addLeaflets(builder: Builder, surface: Surface, frond: Frond): void {
  for (let index = 1; index < LEAFLET_COUNT; index++) {
    const [start, end] = [index, index + 1.15].map(step => getFrondSection(frond, step / LEAFLET_COUNT, 1)[1]);
    const [leftTip, , rightTip] = getFrondSection(frond, (index + 1.8) / LEAFLET_COUNT, builder.random.nextBetween(1.1, 1.4));
    for (const tip of [leftTip, rightTip]) builder.addFace(surface, [start, end, tip]);
  }
}

/** A leaf that rises at `angle` towards +z and droops. From afar, a notched edge stands for its leaflets. */
function addFrond(builder: Builder, color: Color, frond: Frond): void {
  const surface = createFoliage(scaleColor(color, builder.random.nextBetween(0.9, 1.12)));
  const sections = sampleRange(FROND_POINT_COUNT, (along, index) => getFrondSection(frond, along, index % 2 === 0 ? 1 : 0.68));
  builder.addByDetail('fine', {detailed: () => addLeaflets(builder, surface, frond), simple: () => builder.addSkin(surface, {sections, isOpen: true, creaseAngle: 45})});
}

function addFruit(builder: Builder, color: Color): void {
  builder.addFeature(() => builder.repeatAround({count: 4, radius: 0.14}, () => builder.addSphere({color, material: 'wood'}, {radius: 0.1, y: -0.14})));
}

export function addCoconutPalm(builder: Builder): void {
  const {random} = builder;
  const height = random.nextBetween(2.3, 2.8);
  const lean = random.nextBetween(0.15, 0.5);
  builder.addTube(PALM_BARK, {path: sampleRange(6, (up): Point3 => [lean * getSine(up * 90), height * up, 0]), radii: [0.13, 0.08, 0.07, 0.06]});
  builder.addAtPose({x: lean, y: height}, () => {
    builder.repeatAround({count: 8}, () => addFrond(builder, 0x489448, {length: 1.15, angle: random.nextBetween(12, 28), droop: 0.68}));
    builder.repeatAround({count: 5, yaw: 20}, () => addFrond(builder, 0x6cb04c, {length: 1.05, angle: 58, droop: 0.55}));
    addFruit(builder, 0x6c5030);
  });
}

export function addDatePalm(builder: Builder): void {
  const height = builder.random.nextBetween(2, 2.5);
  const leafScars = sampleRange(12, (up, index): Point2 => [(index % 2 === 0 ? 0.095 : 0.125) + 0.05 * (1 - up) ** 4, height * up]);
  builder.addLathe(PALM_BARK, {profile: leafScars});
  builder.addAtPose({y: height}, () => {
    builder.repeatAround({count: 8}, () => addFrond(builder, 0x54844c, {length: 0.95, angle: 4, droop: 0.5}));
    builder.repeatAround({count: 7, yaw: 20}, () => addFrond(builder, 0x649850, {length: 1, angle: 40, droop: 0.45}));
    builder.repeatAround({count: 4, yaw: 45}, () => addFrond(builder, 0x7cac58, {length: 0.85, angle: 75, droop: 0.3}));
    addFruit(builder, 0xe09030);
  });
}
