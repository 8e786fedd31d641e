import {type Builder, listPoints, type Pose, scalePolygon, type Surface} from '@veduta/painter/models/kit';

/** `[radius, y]` of a robed figure that is 1 high. */
const STATUETTE_PROFILE = listPoints([0.18, 0], [0.12, 0.45], [0.19, 0.73], [0.06, 0.81], [0.1, 0.91], [0, 1]);

/** A statue too small for limbs, at a fraction of the triangles of `addFigure`. */
export function addStatuette(builder: Builder, surface: Surface, options: Pose & {height: number}): void {
  builder.addFeature(() => builder.addLathe(surface, {...options, profile: scalePolygon(STATUETTE_PROFILE, options.height), sides: 5}));
}

/** A centred row of `count` statuettes along x, with one at each end of `length`. */
export function addStatuetteRow(builder: Builder, surface: Surface, options: Pose & {length: number; count: number; height: number}): void {
  const {count, height} = options;
  builder.repeatAlong({...options, count: count - 1, includesEnds: true}, () => addStatuette(builder, surface, {height}));
}
