import {type Builder, type Color, interpolatePoints, listPoints, type Point3, type Pose, smoothStep} from '@veduta/painter/models/kit';
import {DARK_IRON, LIT_GLASS} from '@veduta/painter/models/parts/surfaces';

const CABIN_RED: Color = 0xe5483c;
/** From the floor up to the grip on the cable. */
const CABIN_PROFILE = listPoints([0.8, -2.5], [1.1, -1.9], [1.1, -1.2], [0.7, -0.85], [0.08, -0.75], [0.08, 0]);
const CABIN_WINDOW_ROW = 1;
/** A cabin shrinks into its station over this fraction of the cable. */
const STATION_FRACTION = 0.08;
const MIN_CABIN_SCALE = 0.01;

/** A taut cable with evenly spaced cabins, one for each of `cabinColors`. Each travels its length once in the loop. */
export function addCableway(builder: Builder, options: Pose & {from: Point3; to: Point3; cabinColors?: readonly Color[]}): void {
  const {from, to, cabinColors = [CABIN_RED]} = options;
  builder.addAtPose(options, () => {
    builder.addBeam(DARK_IRON, {from, to, thickness: 0.12});
    cabinColors.forEach((color, index) => {
      function getPoses(phase: number): Pose[] {
        const progress = ((index + 0.5) / cabinColors.length + phase) % 1;
        const [x, y, z] = interpolatePoints(from, to, progress);
        return [{x, y, z, scale: Math.max(MIN_CABIN_SCALE, smoothStep(0, STATION_FRACTION, Math.min(progress, 1 - progress)))}];
      }
      builder.addMovingPart(getPoses, () => builder.addLathe(row => (row === CABIN_WINDOW_ROW ? LIT_GLASS : {color, material: 'gloss'}), {profile: CABIN_PROFILE, sides: 8}));
    });
  });
}
