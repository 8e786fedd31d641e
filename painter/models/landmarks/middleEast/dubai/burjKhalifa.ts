import {type Builder, createArc, createCircle, insetPolygon, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {addBasin, addGlassTower, addWaterPlume, PALE_STONE, STEEL} from '@veduta/painter/models/parts';

const SILVER_GLASS: Surface = {color: 0x94b4d0, material: 'curtainWall'};
const SETBACK_LIGHT: Surface = {color: 0xe4eef8, material: 'neon', emission: 0.7};
const FOUNTAIN_SPRAY: Surface = {color: 0xf0faff, material: 'neon', emission: 0.9};

/** The lobes of one wing, from the outermost in. Each wing steps back a little higher than the last, which makes a spiral. */
const LOBES = [
  {reach: 9.8, width: 3.3, height: 8},
  {reach: 8.2, width: 3.5, height: 18},
  {reach: 6.6, width: 3.7, height: 29},
  {reach: 5, width: 3.6, height: 40},
  {reach: 3.4, width: 3, height: 51},
];
const SPIRAL_STEP = 3.6;
const CORE_HEIGHT = 63;
const SPIRE_PROFILE = listPoints([1.4, 0], [1.4, 4], [1, 4.1], [1, 8], [0.62, 8.1], [0.62, 12], [0.32, 12.1], [0.28, 16], [0.08, 21.5]);
const GLAZING = {storeyHeight: 2.4, spacing: 2, spandrels: STEEL, spandrelFraction: 0.16, mullions: STEEL, litFraction: 0.25};

function addWing(builder: Builder, wingIndex: number): void {
  let bottom = 0;
  for (const {reach, width, height} of LOBES) {
    const top = height + wingIndex * SPIRAL_STEP;
    const nose = createArc({radius: width / 2, startAngle: 0, endAngle: 180, center: [0, reach - width / 2], pointCount: 6});
    const plan = listPoints([width / 2, 0], ...nose, [-width / 2, 0]);
    addGlassTower(builder, SILVER_GLASS, {...GLAZING, plan, height: top - bottom, y: bottom});
    builder.addPrism(SETBACK_LIGHT, {plan: insetPolygon(plan, -0.1), height: 0.6, y: top - 0.4});
    bottom = top;
  }
}

function addFountainLake(builder: Builder): void {
  addBasin(builder, PALE_STONE, {plan: createCircle(11.6), height: 0.6, rimWidth: 0.6});
  builder.addFeature(() =>
    builder.repeatAround({count: 9, radius: 9, sweep: 70, yaw: 30}, index =>
      addWaterPlume(builder, FOUNTAIN_SPRAY, {radius: 0.45, height: 7 - Math.abs(index - 4), cycleOffset: (index - 4) / 9}),
    ),
  );
  builder.addLight({radius: 14, color: 0xd0e8ff, x: 4, y: 3, z: 8});
}

export const burjKhalifa: Landmark = {
  site: 'ground',
  floodlight: 0xc8dcff,
  yaws: [0],
  build(builder) {
    addFountainLake(builder);
    builder.repeatAround({count: 3, yaw: 90}, index => addWing(builder, index));
    addGlassTower(builder, SILVER_GLASS, {...GLAZING, plan: createCircle(1.9, 9), height: CORE_HEIGHT});
    builder.addLathe(STEEL, {profile: SPIRE_PROFILE, y: CORE_HEIGHT});
    builder.addBeacon({y: CORE_HEIGHT + 21.5});
  },
};
