import {type Builder, listPoints, type Pose} from '@veduta/painter/models/kit';
import {DARK_IRON, LAMP_GLASS} from '@veduta/painter/models/parts/surfaces';

/** A four-sided iron lantern, 0.75 high, that stands on its pose. */
export function addIronLantern(builder: Builder, pose: Pose): void {
  builder.addAtPose(pose, () => {
    builder.addLathe(DARK_IRON, {profile: listPoints([0.04, 0], [0.15, 0.08]), sides: 4});
    builder.addLathe(LAMP_GLASS, {profile: listPoints([0.13, 0.08], [0.23, 0.46]), sides: 4});
    builder.addLathe(DARK_IRON, {profile: listPoints([0.29, 0.46], [0.1, 0.62], [0.03, 0.65], [0, 0.78]), sides: 4});
    builder.repeatAround({count: 4, yaw: 45}, () => builder.addBeam(DARK_IRON, {from: [0, 0.08, 0.135], to: [0, 0.46, 0.235], thickness: 0.025}));
  });
}

/** A lantern on a scrolled bracket, on a wall at its pose. */
export function addWallLantern(builder: Builder, pose: Pose): void {
  builder.addAtPose(pose, () => {
    builder.addWire(DARK_IRON, {path: listPoints([0, -0.4, 0], [0, -0.12, 0.2], [0, 0, 0.55], [0, 0, 0]), thickness: 0.035});
    addIronLantern(builder, {z: 0.55, scale: 0.85});
  });
}
