import {type Builder, listPoints, type Point3, type Pose, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {DARK_IRON, WHITE_PAINT} from '@veduta/painter/models/parts/surfaces';

const MANE_ANGLES = [-70, -35, 0, 35, 70];

/** Of radius 1, with its open jaws towards +x. */
function addDragonHead(builder: Builder, scales: Surface, crest: Surface, pose: Pose): void {
  builder.addAtPose(pose, () => {
    builder.addSphere(scales, {radius: 1.2, scale: [1.2, 1, 1]});
    builder.addTube(scales, {path: listPoints([0, 0.3, 0], [1.6, 0.4, 0], [2.6, 0.7, 0], [2.9, 1.1, 0]), radii: [0.9, 0.62, 0.56, 0.2]});
    builder.addTube(scales, {path: listPoints([0, -0.6, 0], [1.4, -0.9, 0], [2.4, -1, 0]), radii: [0.6, 0.42, 0.24]});
    for (const roll of MANE_ANGLES) builder.addTube(crest, {path: listPoints([0, 0, 0], [-1.6, 0.1, 0], [-2.8, 0.7, 0]), radii: [0.8, 0.45, 0.05], roll});
    builder.mirrorZ(() => {
      builder.addTube(crest, {path: listPoints([0.2, 0.9, 0.5], [-0.5, 2, 0.8], [-1.7, 2.7, 1]), radii: [0.24, 0.18, 0.05]});
      builder.addFeature(() => {
        builder.addSphere(WHITE_PAINT, {radius: 0.32, x: 0.7, y: 0.6, z: 0.72});
        builder.addSphere(DARK_IRON, {radius: 0.17, x: 0.8, y: 0.62, z: 0.92});
        builder.repeatAlong({length: 1.4, count: 4, x: 1.8, z: 0.36}, () => builder.addCylinder(WHITE_PAINT, {radius: 0.12, topRadius: 0, height: 0.5, sides: 4, pitch: 180}));
      });
    });
  });
}

/** An East Asian dragon along `path`, from its tail to its head, which looks towards +x. */
export function addDragon(builder: Builder, scales: Surface, options: Pose & {path: readonly Point3[]; radius: number; crest: Surface}): void {
  const {radius, crest} = options;
  const spine = smoothCurve(options.path, 6);
  const [x, y, z] = spine[spine.length - 1];
  builder.addAtPose(options, () => {
    builder.addTube(scales, {path: spine, radii: [0.3, 0.9, 1, 1, 1, 1, 1].map(fraction => fraction * radius)});
    builder.addFeature(() =>
      spine
        .slice(2, -1)
        .forEach(point => builder.addCylinder(crest, {radius: radius * 0.6, topRadius: 0, height: radius * 2, sides: 4, x: point[0], y: point[1], z: point[2], roll: 20})),
    );
    builder.addMolding(() => {
      for (let index = Math.ceil(spine.length / 4); index < spine.length; index++) {
        builder.addTube(shadeSurface(scales, 0.88), {path: spine.slice(index - 1, index + 1), radii: [radius * 1.1, radius * 0.9]});
      }
    });
    addDragonHead(builder, scales, crest, {x, y, z, scale: radius * 1.4});
  });
}
