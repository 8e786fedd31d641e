import type {Finishes} from '@veduta/painter/models/houses/parts/finishes';
import {type Builder, interpolate, type Pose, sampleRange} from '@veduta/painter/models/kit';
import {addHipRoof} from '@veduta/painter/models/parts';

export interface TieredRoofOptions extends Pose {
  /** Of the lowest and the highest tier. */
  width: number;
  topWidth: number;
  tierCount: number;
  tierHeight: number;
}

/** Square pyramid roofs stacked on a core, as in Java and Bali. Returns the height of the apex. */
export function addTieredRoof(builder: Builder, {roof, trim}: Finishes, options: TieredRoofOptions): number {
  const {tierCount, tierHeight} = options;
  const roofHeight = tierHeight * 1.25;
  const widths = sampleRange(tierCount, fraction => interpolate(options.width, options.topWidth, fraction));
  builder.addAtPose(options, () =>
    widths.forEach((width, tier) => {
      const y = tier * tierHeight;
      if (tier > 0) builder.addBox(trim, {width: width * 0.75, height: tierHeight, depth: width * 0.75, y: y - tierHeight});
      addHipRoof(builder, roof, {width, depth: width, height: roofHeight, y});
    }),
  );
  return (tierCount - 1) * tierHeight + roofHeight;
}
