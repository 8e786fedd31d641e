import type {StructureOptions} from '@veduta/painter/models/ground/structures/structure';
import {type Builder, listPoints, type Point3, sampleNoise, sampleRange, smoothStep, SNOW} from '@veduta/painter/models/kit';

const DRIFT_SPACING = 0.7;
/** A bank rises to its full height over this distance from each end. */
const TAPER_LENGTH = 1.2;
/** `[fraction of the depth, fraction of the height]`. */
const CROSS_SECTION = listPoints([-0.5, 0], [-0.32, 0.62], [0, 1], [0.32, 0.62], [0.5, 0]);

/** A lumpy ridge of cleared snow along x. */
export function buildSnowBank(builder: Builder, {width, height, depth}: Omit<StructureOptions, 'color'>): void {
  const noiseOffset = builder.random.nextBetween(0, 100);
  const sections = sampleRange(builder.countBays(width, DRIFT_SPACING) + 2, along => {
    const x = (along - 0.5) * width;
    const size = (0.6 + 0.7 * sampleNoise(x * 0.7, noiseOffset)) * smoothStep(-0.2, TAPER_LENGTH, width / 2 - Math.abs(x));
    return CROSS_SECTION.map(([z, y]): Point3 => [x, y * height * size, z * depth * Math.sqrt(size)]);
  });
  builder.addSkin(SNOW, {sections, creaseAngle: 90});
}
