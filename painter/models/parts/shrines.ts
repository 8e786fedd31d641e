import {type Builder, createParabola, type Pose, type Surface} from '@veduta/painter/models/kit';
import {DARK_IRON, GRANITE, LAMP_GLASS} from '@veduta/painter/models/parts/surfaces';

export const SHRINE_VERMILION: Surface = {color: 0xee5428, material: 'wood'};

/** A Shinto gate, proportioned for a `height` of about 8. `cap` covers its lintel. */
export function addTorii(builder: Builder, options: Pose & {height: number; cap?: Surface}): void {
  const {height, cap = DARK_IRON} = options;
  const halfSpan = height * 0.36;
  const lintel = createParabola({from: [-halfSpan * 1.6, height + 0.4, 0], to: [halfSpan * 1.6, height + 0.4, 0], rise: -0.45, pointCount: 7});
  builder.addAtPose(options, () => {
    builder.mirrorX(() => {
      builder.addCylinder(SHRINE_VERMILION, {radius: 0.42, height, x: halfSpan});
      builder.addCylinder(DARK_IRON, {radius: 0.5, height: 1, x: halfSpan});
    });
    builder.addBox(SHRINE_VERMILION, {width: halfSpan * 2.7, height: 0.5, depth: 0.4, y: height * 0.74});
    builder.addBox(SHRINE_VERMILION, {width: 0.5, height: height * 0.24, depth: 0.3, y: height * 0.76});
    builder.addWire(SHRINE_VERMILION, {path: lintel, thickness: 0.55, depth: 0.7});
    builder.addWire(cap, {path: lintel, thickness: 0.3, depth: 0.95, y: 0.4});
  });
}

export function addStoneLantern(builder: Builder, pose: Pose = {}): void {
  builder.addAtPose(pose, () => {
    builder.addCylinder(GRANITE, {radius: 0.55, topRadius: 0.3, height: 1.6, sides: 6});
    builder.addBox(LAMP_GLASS, {width: 0.65, height: 0.6, depth: 0.65, y: 1.6});
    builder.addCylinder(GRANITE, {radius: 0.9, topRadius: 0, height: 0.7, sides: 4, y: 2.2});
    builder.addLight({radius: 6, y: 1.9});
  });
}
