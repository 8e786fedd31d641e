import {type Builder, type Polygon, type Pose, rotatePlan} from '@veduta/painter/models/kit';

/** Turns what `build` adds about the z axis of its pose, by `degreesPerLoop`. That angle must map it onto itself. */
export function addRotor(builder: Builder, options: Pose & {degreesPerLoop: number}, build: () => void): void {
  builder.addAtPose(options, () => builder.addMovingPart(phase => [{roll: options.degreesPerLoop * phase}], build));
}

/** Carries upright copies of what `build` adds around the z axis, from each of `positions`. */
export function addRotorCabins(builder: Builder, {positions, degreesPerLoop}: {positions: Polygon; degreesPerLoop: number}, build: () => void): void {
  builder.addMovingPart(phase => rotatePlan(positions, -degreesPerLoop * phase).map(([x, y]) => ({x, y})), build);
}
