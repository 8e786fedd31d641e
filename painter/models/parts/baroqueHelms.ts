import {type Builder, listPoints, type Pose, scalePolygon, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {addDrum} from '@veduta/painter/models/parts/domes';
import {addFinial} from '@veduta/painter/models/parts/spires';
import {GOLD, LIT_GLASS} from '@veduta/painter/models/parts/surfaces';

/** `[radius, y]` for a helm of radius 1. */
const LOWER_BULB = smoothCurve(listPoints([1, 0], [0.78, 0.2], [0.98, 0.62], [0.74, 1.05], [0.46, 1.3]), 2);
const UPPER_BULB = smoothCurve(listPoints([0.58, 2.1], [0.38, 2.26], [0.54, 2.56], [0.2, 2.95], [0.24, 3.25], [0.08, 3.6], [0.03, 4.5]), 2);

/** A tower's cap of two bulbs with a lit lantern between them. It is about five times as high as its `radius`. */
export function addBaroqueHelm(builder: Builder, surface: Surface, options: Pose & {radius: number}): void {
  const {radius} = options;
  builder.addAtPose(options, () => {
    builder.addLathe(surface, {profile: scalePolygon(LOWER_BULB, radius), sides: 8});
    addDrum(builder, surface, {radius: radius * 0.46, height: radius * 0.8, sides: 8, glass: LIT_GLASS, y: radius * 1.3});
    builder.addLathe(surface, {profile: scalePolygon(UPPER_BULB, radius), sides: 8});
    addFinial(builder, GOLD, {height: radius * 0.8, y: radius * 4.3});
  });
}
