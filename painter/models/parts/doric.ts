import {type Builder, createStar, liftPlan, listPoints, type Pose, scalePolygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';

const FLUTE_COUNT = 10;
/** `[radius, y]` for a shaft of radius 1 and height 1. */
const SHAFT_PROFILE = listPoints([1, 0], [0.94, 0.45], [0.78, 1]);

/** A fluted column without a base, under a cushion capital. */
export function addDoricColumn(builder: Builder, surface: Surface, options: Pose & {radius: number; height: number}): void {
  const {radius, height} = options;
  const blockHeight = radius * 0.45;
  const shaftHeight = height - blockHeight * 2;
  const sections = scalePolygon(SHAFT_PROFILE, radius, shaftHeight).map(([distance, y]) => liftPlan(createStar(distance, distance * 0.9, FLUTE_COUNT), y));
  builder.addAtPose(options, () => {
    builder.addSkin(surface, {sections, creaseAngle: 20});
    builder.addCylinder(surface, {radius: radius * 0.78, topRadius: radius * 1.15, height: blockHeight, sides: 8, y: shaftHeight});
    builder.addBox(surface, {width: radius * 2.3, height: blockHeight, depth: radius * 2.3, y: height - blockHeight});
  });
}

/** A centred Doric frieze on a wall: projecting triglyphs between shaded metopes. */
export function addDoricFrieze(builder: Builder, surface: Surface, options: Pose & {length: number; height: number}): void {
  const {length, height} = options;
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      builder.addPanel(shadeSurface(surface, 0.76), {width: length, height});
      builder.addBox(surface, {width: length, height: 0.16, depth: 0.36, y: -0.16});
      builder.repeatAlong({length: length - height / 2, spacing: height * 1.15, includesEnds: true}, bay => builder.addBox(surface, {width: bay.width * 0.44, height, depth: 0.3}));
    }),
  );
}
