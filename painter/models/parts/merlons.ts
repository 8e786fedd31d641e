import type {Builder, Polygon, Pose, Surface} from '@veduta/painter/models/kit';

/** Battlements of any `outline` along the edges of `plan`, such as the petals of a Mughal fort or the teeth of a Najdi one. */
export function addShapedMerlons(builder: Builder, surface: Surface, options: Pose & {plan: Polygon; outline: Polygon; spacing: number}): void {
  const {plan, outline, spacing} = options;
  const addMerlon = (): void => builder.addExtrusion(surface, {outline, depth: 0.36, z: -0.18});
  builder.addAtPose(options, () => builder.forEachEdge(plan, edge => builder.repeatAlong({length: edge.width, spacing}, addMerlon)));
}
