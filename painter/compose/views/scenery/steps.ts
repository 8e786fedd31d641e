import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {createRectangle, movePolygon, type Point2, type Range} from '@veduta/painter/models/kit';

const STEP_DEPTH = 1.2;
/** The terrain's grid rounds off the foot of a slope, so the steps start this far before it. */
const LEAD_IN = 6;

/** Covers the terrain with steps of `width`, between two distances from the camera. */
export function addSteps(builder: WorldBuilder, [from, to]: Range, width: number, getCenter: (distance: number) => Point2): void {
  const {trim, plaza} = builder.surfaces;
  for (let distance = from - LEAD_IN; distance < to; distance += STEP_DEPTH) {
    const level = builder.getHeight(...getCenter(distance + STEP_DEPTH));
    if (level === 0) continue;
    const top = level + 0.1;
    const getOutline = (overhang: number): Point2[] => movePolygon(createRectangle(width + overhang, STEP_DEPTH + overhang), ...getCenter(distance + STEP_DEPTH / 2));
    builder.slabs.push({surface: trim, bottom: top - 0.07, top, polygons: [[getOutline(0.16)]]}, {surface: plaza, bottom: top - 1, top: top - 0.07, polygons: [[getOutline(0)]]});
  }
}
