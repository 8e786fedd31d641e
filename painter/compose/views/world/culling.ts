import type {Instance} from '@veduta/painter/compose/views/world/worldBuilder';
import {clamp} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {ViewProjection} from '@veduta/painter/models/scene/viewProjection';

const COLUMNS_PER_VIEW_UNIT = 2;
const COLUMN_COUNT = VIEW.width * COLUMNS_PER_VIEW_UNIT;
/** A nearer object is kept even if it is hidden, because its shadow may show. */
const MAX_CULLED_MAGNIFICATION = 5;
/** The fraction of an instance's radius that is certainly opaque. */
const OPAQUE_FRACTION = 0.85;

/** The view y up to which each column of the picture is covered. */
export class Roofline {
  private readonly heights = new Float32Array(COLUMN_COUNT).fill(VIEW.bottom);

  /** Returns a view of the columns within `halfWidth` of `viewX`. It is empty outside the frame. */
  getColumns(viewX: number, halfWidth: number): Float32Array {
    const toColumn = (x: number): number => clamp(Math.round((x - VIEW.left) * COLUMNS_PER_VIEW_UNIT), 0, COLUMN_COUNT);
    return this.heights.subarray(toColumn(viewX - halfWidth), toColumn(viewX + halfWidth));
  }

  raiseColumns(viewX: number, halfWidth: number, viewY: number): void {
    const columns = this.getColumns(viewX, halfWidth);
    for (let index = 0; index < columns.length; index++) columns[index] = Math.max(columns[index], viewY);
  }
}

/** Returns the instances that nearer ones do not cover, from near to far. */
export function cullHiddenInstances(instances: readonly Instance[], projection: ViewProjection): Instance[] {
  const roofline = new Roofline();
  const visibleInstances: Instance[] = [];
  for (const instance of instances.toSorted((first, second) => second.point[1] - first.point[1])) {
    const {point, y, radius, height, opaqueHeight} = instance;
    const top = projection.projectPoint([point[0], y + height, point[1]]);
    const isCovered = roofline.getColumns(clamp(top.x, VIEW.left, -VIEW.left), radius * top.scale + 1).every(viewY => viewY > top.y + top.scale);
    if (isCovered && top.scale < MAX_CULLED_MAGNIFICATION) continue;
    visibleInstances.push(instance);
    if (opaqueHeight > 0) roofline.raiseColumns(top.x, radius * top.scale * OPAQUE_FRACTION, projection.projectPoint([point[0], y + opaqueHeight, point[1]]).y);
  }
  return visibleInstances;
}
