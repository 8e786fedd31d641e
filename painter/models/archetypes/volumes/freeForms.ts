import {getSurface, type Palette} from '@veduta/painter/models/archetypes/palette';
import {addTopFinial} from '@veduta/painter/models/archetypes/roofs/ornaments';
import {addRockArch} from '@veduta/painter/models/archetypes/volumes/landforms';
import {createSection} from '@veduta/painter/models/archetypes/volumes/sections';
import type {PathStage, ProfileStage} from '@veduta/painter/models/archetypes/volumes/stageSpec';
import {addStripedSkin} from '@veduta/painter/models/archetypes/walls/stripes';
import {type Builder, interpolateTable, liftPlan, type Point2, type Polygon, sampleRange, scalePolygon, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';

const RING_SPACING = 1.5;
/** A narrower or lower solid is an ornament, which has no joints. */
const MIN_JOINTED_SIZE = 6;

/** The courses of a stupa or a kiln, or the joints of a tank. */
function addRings(builder: Builder, surface: Surface, profile: Polygon, plan: Polygon, diameter: number): void {
  const radiiByHeight = profile.map(([radius, y]): Point2 => [y, radius]);
  const top = Math.max(...profile.map(([, y]) => y));
  for (const y of sampleRange(builder.countBays(top, RING_SPACING) + 1, fraction => fraction * top).slice(1, -1)) {
    const ring = scalePolygon(plan, Math.max(0.1, 2 * interpolateTable(radiiByHeight, y)) / diameter);
    builder.addWire(shadeSurface(surface, 0.86), {path: liftPlan(ring, y), thickness: 0.1, isClosed: true});
  }
}

export function addProfileStage(builder: Builder, palette: Palette, {profile: points, isSmooth, sides, color, pattern, stripeCount, finial}: ProfileStage): void {
  const profile = isSmooth ? smoothCurve(points) : points;
  const diameter = 2 * Math.max(...profile.map(([radius]) => radius));
  const {plan} = createSection(diameter, sides ? {sides} : {plan: 'round'});
  const sections = profile.map(([radius, y]) => liftPlan(scalePolygon(plan, Math.max(0.02, radius * 2) / diameter), y));
  const surface = getSurface(palette, color, 'wall');
  addStripedSkin(builder, [surface, palette.accent], {sections, pattern, stripeCount});
  const isJointed = !pattern && surface.material !== 'grass' && Math.min(diameter, points[points.length - 1][1]) >= MIN_JOINTED_SIZE;
  if (isJointed) builder.addMolding(() => addRings(builder, surface, profile, plan, diameter));
  if (finial) builder.addAtPose({y: points[points.length - 1][1]}, () => addTopFinial(builder, palette, finial, diameter));
}

export function addPathStage(builder: Builder, palette: Palette, {path, thickness, isSmooth, color, facade}: PathStage): void {
  const surface = getSurface(palette, color, 'wall');
  if (facade === 'cliff') {
    const curve = smoothCurve(path);
    const stops = [thickness].flat();
    const radiusTable = sampleRange(stops.length, (fraction, index): Point2 => [fraction, stops[index] / 2]);
    addRockArch(
      builder,
      surface,
      curve,
      sampleRange(curve.length, fraction => interpolateTable(radiusTable, fraction)),
    );
  } else if (typeof thickness === 'number' && !isSmooth) builder.addWire(surface, {path, thickness});
  else builder.addTube(surface, {path: isSmooth ? smoothCurve(path, 5) : path, radii: [thickness].flat().map(diameter => diameter / 2)});
}
