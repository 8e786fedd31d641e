import {type Builder, createCircle, type Pose, type Surface} from '@veduta/painter/models/kit';

const MULLION_SPACING = 1.1;

export interface PodTier {
  surface: Surface;
  height: number;
  radii: readonly [bottom: number, top: number];
}

/** The round head of an observation tower, stacked from the bottom up. Tiers of window glass get mullions of `surface`. */
export function addTowerPod(builder: Builder, surface: Surface, options: Pose & {tiers: readonly PodTier[]}): void {
  builder.addAtPose(options, () => {
    let y = 0;
    for (const tier of options.tiers) {
      const [radius, topRadius] = tier.radii;
      const mullion = {from: [0, y, radius], to: [0, y + tier.height, topRadius], thickness: 0.13} as const;
      builder.addCylinder(tier.surface, {radius, topRadius, height: tier.height, y});
      if (tier.surface.material === 'window') {
        builder.addTrim(() => builder.repeatAround({count: Math.round((2 * Math.PI * radius) / MULLION_SPACING)}, () => builder.addBeam(surface, mullion)));
      }
      y += tier.height;
    }
  });
}

/** A ring of `radius` that spokes hold clear of a pod. */
export function addPodHalo(builder: Builder, surface: Surface, options: Pose & {radius: number; width: number; spokeCount: number}): void {
  const {radius, width, spokeCount} = options;
  builder.addAtPose(options, () => {
    builder.addPrism(surface, {plan: createCircle(radius, 36), holes: [createCircle(radius - width, 36)], height: 0.35});
    builder.addFeature(() => builder.repeatAround({count: spokeCount}, () => builder.addBeam(surface, {from: [0, 0.1, 0], to: [0, 0.1, radius - width / 2], thickness: 0.2})));
  });
}
