import {type Builder, insetPolygon, type Polygon, type Pose, type Surface} from '@veduta/painter/models/kit';
import {POOL_WATER} from '@veduta/painter/models/parts/surfaces';

/** How far the water lies below the top of the rim. */
const FREEBOARD = 0.2;

/** Still water inside a rim of `surface`. `plan` and `height` are the rim's. */
export function addBasin(builder: Builder, surface: Surface, options: Pose & {plan: Polygon; height: number; rimWidth?: number; water?: Surface}): void {
  const {plan, height, rimWidth = 0.4, water = POOL_WATER} = options;
  const waterPlan = insetPolygon(plan, rimWidth);
  builder.addAtPose(options, () => {
    builder.addPrism(surface, {plan, holes: [waterPlan], height});
    builder.addPrism(water, {plan: waterPlan, height: height - FREEBOARD});
  });
}
