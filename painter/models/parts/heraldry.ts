import {type Builder, liftOutline, listPoints, mirrorPolygon, type Pose, shadeSurface, type Surface} from '@veduta/painter/models/kit';

/** Outlines for a coat of arms 1 high. */
const SHIELD_OUTLINE = mirrorPolygon(listPoints([0, 0], [0.2, 0.08], [0.29, 0.26], [0.29, 0.7]));
const CROWN_OUTLINE = mirrorPolygon(listPoints([0.18, 0.7], [0.29, 0.95], [0.11, 0.85], [0, 1]));

/** A carved, quartered shield under a crown. It stands on its pose and faces +z. */
export function addCoatOfArms(builder: Builder, surface: Surface, options: Pose & {height: number}): void {
  builder.addAtPose(options, () =>
    builder.addAtPose({scale: options.height}, () => {
      builder.addExtrusion(shadeSurface(surface, 0.84), {outline: SHIELD_OUTLINE, depth: 0.12});
      builder.addExtrusion(surface, {outline: CROWN_OUTLINE, depth: 0.18});
      builder.addFeature(() => builder.addWire(surface, {path: liftOutline(SHIELD_OUTLINE), thickness: 0.07, depth: 0.2, isClosed: true}));
      builder.addTrim(() => {
        builder.addBox(surface, {width: 0.05, height: 0.7, depth: 0.16});
        builder.addBox(surface, {width: 0.58, height: 0.05, depth: 0.16, y: 0.36});
      });
    }),
  );
}
