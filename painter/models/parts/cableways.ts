import {type Builder, type Color, interpolatePoints, listPoints, type Point3, type Pose} from '@veduta/painter/models/kit';
import {DARK_IRON, LIT_GLASS} from '@veduta/painter/models/parts/surfaces';

const CABIN_RED: Color = 0xe5483c;
/** From the floor up to the grip on the cable. */
const CABIN_PROFILE = listPoints([0.8, -2.5], [1.1, -1.9], [1.1, -1.2], [0.7, -0.85], [0.08, -0.75], [0.08, 0]);
const CABIN_WINDOW_ROW = 1;

/** A taut cable with evenly spaced cabins, one for each of `cabinColors`. */
export function addCableway(builder: Builder, options: Pose & {from: Point3; to: Point3; cabinColors?: readonly Color[]}): void {
  const {from, to, cabinColors = [CABIN_RED]} = options;
  builder.addAtPose(options, () => {
    builder.addBeam(DARK_IRON, {from, to, thickness: 0.12});
    cabinColors.forEach((color, index) => {
      const [x, y, z] = interpolatePoints(from, to, (index + 1) / (cabinColors.length + 1));
      builder.addLathe(row => (row === CABIN_WINDOW_ROW ? LIT_GLASS : {color, material: 'gloss'}), {profile: CABIN_PROFILE, sides: 8, x, y, z});
    });
  });
}
