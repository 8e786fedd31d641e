import type {Finishes} from '@veduta/painter/models/houses/parts/finishes';
import {type Builder, liftOutline, listPoints, mirrorPolygon, type Pose, scalePolygon} from '@veduta/painter/models/kit';

/** The right half of each gable, for a half-width and a height of 1. Each covers a roof three quarters as high. */
const GABLE_OUTLINES = {
  stepped: listPoints([1, 0], [1, 0.3], [0.74, 0.3], [0.74, 0.53], [0.48, 0.53], [0.48, 0.76], [0.22, 0.76], [0.22, 1]),
  bell: listPoints([1, 0], [1, 0.18], [0.78, 0.28], [0.6, 0.46], [0.52, 0.72], [0.38, 0.9], [0.16, 1]),
  neck: listPoints([1, 0], [1, 0.2], [0.8, 0.28], [0.62, 0.44], [0.44, 0.54], [0.44, 0.84], [0, 1.02]),
  spout: listPoints([1, 0], [1, 0.14], [0.16, 0.86], [0.16, 1]),
  scroll: listPoints([1, 0], [1, 0.2], [0.86, 0.35], [0.68, 0.37], [0.58, 0.5], [0.56, 0.66], [0.36, 0.7], [0.3, 0.88], [0.12, 1]),
};

export type GableShape = keyof typeof GABLE_OUTLINES;

const GABLE_THICKNESS = 0.45;

/** An ornamental gable wall with a coping. It stands on its pose, with its face at z = 0. */
export function addShapedGable(builder: Builder, {wall, trim}: Pick<Finishes, 'wall' | 'trim'>, options: Pose & {shape: GableShape; width: number; height: number}): void {
  const outline = mirrorPolygon(scalePolygon(GABLE_OUTLINES[options.shape], options.width / 2, options.height));
  const z = -GABLE_THICKNESS / 2;
  builder.addAtPose(options, () => {
    builder.addExtrusion(wall, {outline, depth: GABLE_THICKNESS, z});
    builder.addTrim(() => builder.addWire(trim, {path: liftOutline(outline, z), thickness: 0.17, depth: GABLE_THICKNESS + 0.14}));
  });
}
