import {type Builder, listPoints, type Pose, shadeSurface, type Surface} from '@veduta/painter/models/kit';

const LOG_THICKNESS = 0.5;
/** How far a log reaches past the corner. */
const LOG_OVERHANG = 0.4;

/** Walls of round logs that cross at the corners. */
export function addLogWalls(builder: Builder, surface: Surface, options: Pose & {width: number; depth: number; height: number}): void {
  const {width, depth, height} = options;
  const radius = LOG_THICKNESS / 2;
  const [x, z] = [width / 2 - radius, depth / 2 - radius];
  const [endX, endZ] = [width / 2 + LOG_OVERHANG, depth / 2 + LOG_OVERHANG];
  builder.addAtPose(options, () => {
    builder.addBox(shadeSurface(surface, 0.85), {width: 2 * x + radius, height, depth: 2 * z + radius});
    builder.addFeature(() => {
      for (let y = radius; y < height; y += LOG_THICKNESS) {
        const log = shadeSurface(surface, builder.random.nextBetween(0.9, 1.12));
        builder.addTube(log, {path: listPoints([-endX, y, z], [endX, y, z]), radii: [radius, radius]});
        builder.mirrorX(() => builder.addTube(log, {path: listPoints([x, y, -endZ], [x, y, endZ]), radii: [radius, radius]}));
      }
    });
  });
}
