import {
  type Builder,
  createParabola,
  FULL_TURN_DEGREES,
  getCosine,
  getSine,
  interpolatePoints,
  listPoints,
  type Point3,
  type Pose,
  sampleRange,
  scalePolygon,
  type Surface,
} from '@veduta/painter/models/kit';
import {POOL_WATER} from '@veduta/painter/models/parts/surfaces';

export const SPRAY: Surface = {color: 0xe2fbff, material: 'neon', emission: 0.2};

const DROPS_PER_JET = 4;
/** In each step, a drop advances to the position of the next. */
const DROP_STEPS_PER_LOOP = 12;
const PLUME_PROFILE = listPoints([1, 0], [0.28, 0.08], [0.42, 0.5], [0.7, 0.84], [0, 1]);
/** The amplitude of a plume's height, as a fraction of it. */
const PLUME_SURGE = 0.2;
const SURGES_PER_LOOP = 2;

export interface WaterJet extends Pose {
  from: Point3;
  to: Point3;
  /** How far the middle of its arc lies above the straight line. */
  rise: number;
  thickness: number;
}

/** Drops that run along the arc of a jet. */
export function addWaterDrops(builder: Builder, surface: Surface, jet: WaterJet): void {
  const {from, to, rise, thickness} = jet;
  const offset = builder.random.nextFloat();

  function getDropPoses(phase: number): Pose[] {
    return sampleRange(DROPS_PER_JET, (_fraction, index) => {
      const age = ((index + offset + phase * DROP_STEPS_PER_LOOP) / DROPS_PER_JET) % 1;
      const [x, y, z] = interpolatePoints(from, to, age);
      return {x, y: y + 4 * rise * age * (1 - age), z, scale: 0.3 + 0.7 * getSine(age * 180)};
    });
  }

  builder.addFeature(() => builder.addAtPose(jet, () => builder.addMovingPart(getDropPoses, () => builder.addSphere(surface, {radius: thickness * 1.3, subdivision: 0}))));
}

/** An arc of water with drops that run along it. */
export function addWaterJet(builder: Builder, surface: Surface, jet: WaterJet): void {
  builder.addAtPose(jet, () => builder.addTube(surface, {path: createParabola({...jet, pointCount: 6}), radius: jet.thickness / 2}));
  addWaterDrops(builder, surface, jet);
}

/** An upright jet that surges and sinks. Jets with different values of `cycleOffset` do so in turn. */
export function addWaterPlume(builder: Builder, surface: Surface, options: Pose & {height: number; radius: number; cycleOffset: number}): void {
  const {height, radius, cycleOffset} = options;
  const getPoses = (phase: number): Pose[] => [{scale: [1, 1 - PLUME_SURGE + PLUME_SURGE * getCosine(FULL_TURN_DEGREES * (phase * SURGES_PER_LOOP + cycleOffset)), 1]}];
  builder.addAtPose(options, () => builder.addMovingPart(getPoses, () => builder.addLathe(surface, {profile: scalePolygon(PLUME_PROFILE, radius, height)})));
}

/** A tiered fountain in a round basin. */
export function addFountain(builder: Builder, surface: Surface, options: Pose & {radius: number}): void {
  builder.addAtPose(options, () =>
    builder.addAtPose({scale: options.radius / 2.6}, () => {
      builder.addLathe(surface, {profile: listPoints([2.6, 0], [2.6, 0.6], [2.25, 0.6], [2.25, 0.3])});
      builder.addCylinder(POOL_WATER, {radius: 2.3, height: 0.45});
      builder.addLathe(surface, {profile: listPoints([0.45, 0], [0.2, 1.3], [1.1, 1.7], [0.15, 1.7], [0.12, 2.4], [0.55, 2.6], [0, 2.7])});
      builder.addCylinder(POOL_WATER, {radius: 0.95, height: 0.04, y: 1.7});
      builder.addLight({radius: 5, color: 0xa8e8ff, intensity: 1.4, y: 1.2});
      builder.addFeature(() => {
        builder.addCylinder(SPRAY, {radius: 0.1, topRadius: 0, height: 0.9, y: 2.6});
        addWaterDrops(builder, SPRAY, {from: [0, 2.7, 0], to: [0, 2.7, 0], rise: 1.1, thickness: 0.09});
        builder.repeatAround({count: 8}, () => addWaterJet(builder, SPRAY, {from: [0, 1.75, 1], to: [0, 0.45, 1.85], rise: 0.4, thickness: 0.07}));
      });
    }),
  );
}
