import {type Builder, createRectangle, listPoints, mirrorPolygon, type Pose, scalePolygon, type Surface} from '@veduta/painter/models/kit';
import {addWindow} from '@veduta/painter/models/parts/openings';
import {addGableRoof, addHipRoof} from '@veduta/painter/models/parts/roofs';
import {addBlock, type BlockOptions} from '@veduta/painter/models/parts/walls';

const DORMER_SPACING = 2.6;

/** A pointed attic window that stands on a roof, with its face at z = 0. `height` is that of its walls. */
export function addGabledDormer(builder: Builder, surface: Surface, options: Pose & {width: number; height: number; roof: Surface}): void {
  const {width, height, roof} = options;
  const depth = width * 1.2;
  const outline = mirrorPolygon(listPoints([width / 2, 0], [width / 2, height], [0, height + width * 0.75]));
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      builder.addExtrusion(roof, {outline, depth, z: -depth / 2 - 0.2});
      builder.addExtrusion(surface, {outline: scalePolygon(outline, 1.06), depth: 0.24, z: -0.12});
      addWindow(builder, {width: width * 0.5, height: height * 0.9, shape: 'round', y: height * 0.22});
    }),
  );
}

export interface RangeOptions extends Omit<BlockOptions, 'plan'> {
  width: number;
  depth: number;
  roof: Surface;
  roofHeight: number;
  /** Slopes the roof's ends. Otherwise they are gables. */
  isHipped?: boolean;
  dormerRowCount?: number;
}

/** A wing of a palace or a town hall: a block under a pitched roof whose ridge runs along x. */
export function addRange(builder: Builder, surface: Surface, options: RangeOptions): void {
  const {width, depth, height, roof, roofHeight, isHipped = false, dormerRowCount = 0, cornice = surface} = options;
  addBlock(builder, surface, {...options, plan: createRectangle(width, depth)});
  builder.addAtPose(options, () => {
    if (isHipped) addHipRoof(builder, roof, {width, depth, height: roofHeight, overhang: 0.1, y: height});
    else addGableRoof(builder, roof, {width: depth, depth: width, height: roofHeight, overhang: 0.1, wall: surface, y: height, yaw: 90});
    for (let row = 0; row < dormerRowCount; row++) {
      const rise = (row + 0.3) / (dormerRowCount + 0.9);
      const layout = {
        length: width - 1 - (isHipped ? depth * (rise + 0.25) : row * DORMER_SPACING),
        spacing: DORMER_SPACING,
        y: height + roofHeight * rise,
        z: (depth / 2) * (1 - rise) + 0.25,
      };
      builder.mirrorZ(() => builder.repeatAlong(layout, () => addGabledDormer(builder, cornice, {width: 0.85, height: 0.8, roof, scale: 1 - row * 0.15})));
    }
  });
}
