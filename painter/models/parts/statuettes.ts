import {type Builder, listPoints, type Pose, scalePolygon, type Surface} from '@veduta/painter/models/kit';

/** `[radius, y]` of a robed figure that is 1 high. */
const STATUETTE_PROFILE = listPoints([0.18, 0], [0.12, 0.45], [0.19, 0.73], [0.06, 0.81], [0.1, 0.91], [0, 1]);

const BODY_PROFILE = listPoints([0.17, 0], [0.13, 0.42], [0.11, 0.58], [0.16, 0.78], [0.04, 0.84]);
/** From the shoulder to the hand: across the chest, hanging, and lifted. */
const ARM_PATHS = [
  listPoints([0.13, 0.77, 0], [0.19, 0.6, 0.03], [0.04, 0.62, 0.12]),
  listPoints([0.13, 0.77, 0], [0.2, 0.6, 0], [0.18, 0.44, 0.06]),
  listPoints([0.13, 0.77, 0], [0.23, 0.66, 0.05], [0.27, 0.84, 0.1]),
];

/** Builds a figure that is 1 high, with a random gesture of each arm. */
function addCarvedStatuette(builder: Builder, surface: Surface): void {
  builder.addLathe(surface, {profile: BODY_PROFILE, sides: 6, scale: [1, 1, 0.75]});
  builder.addSphere(surface, {radius: 0.085, subdivision: 0, y: 0.91});
  builder.addMolding(() => builder.mirrorX(() => builder.addWire(surface, {path: builder.random.pickItem(ARM_PATHS), thickness: 0.07})));
}

/** A statue too small for limbs, at a fraction of the triangles of `addFigure`. */
export function addStatuette(builder: Builder, surface: Surface, options: Pose & {height: number}): void {
  const {height} = options;
  builder.addFeature(() =>
    builder.addByDetail('molding', {
      detailed: () => builder.addAtPose(options, () => builder.addAtPose({scale: height}, () => addCarvedStatuette(builder, surface))),
      simple: () => builder.addLathe(surface, {...options, profile: scalePolygon(STATUETTE_PROFILE, height), sides: 5}),
    }),
  );
}

/** A centred row of `count` statuettes along x, with one at each end of `length`. */
export function addStatuetteRow(builder: Builder, surface: Surface, options: Pose & {length: number; count: number; height: number}): void {
  const {count, height} = options;
  builder.repeatAlong({...options, count: count - 1, includesEnds: true}, () => addStatuette(builder, surface, {height}));
}
