import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {type Footprint, getMagnitude} from '@veduta/painter/compose/geometry/fields';
import {DistanceGrid, GRID_REACH, GRID_SIZE} from '@veduta/painter/compose/geometry/grid';
import {clamp, type Point2} from '@veduta/painter/models/kit';

/** A free rectangle. Its `width` is its longer side, and its own +z side faces the camera. */
export interface Plot extends Footprint {
  yaw: number;
  /** The rectangle stretched into neighbouring streets and shores, for a lawn that follows their curves. */
  extent: Footprint;
}

export interface PlotRequest {
  minSide: number;
  maxLength: number;
  maxBreadth: number;
  target: Point2;
  /** How much area one unit of distance from `target` is worth. */
  attraction: number;
}

/** Inclusive grid indices. */
interface CellRange {
  left: number;
  right: number;
  back: number;
  front: number;
}

const MIN_CLEARANCE = 1;
const MIN_GAP = 1.1;
const MAX_STRETCH = 6;

/** Finds free rectangles on a builder. It sees every shape that is added to the builder after it was created. */
export class PlotFinder {
  private readonly clearances: Float32Array;

  constructor(private readonly builder: LayoutBuilder) {
    this.clearances = DistanceGrid.fromField(builder.getClearance).values;
  }

  /** Returns the best free rectangle, by the largest-rectangle-in-a-histogram method. */
  findPlot(request: PlotRequest): Plot | undefined {
    const heights = new Int32Array(GRID_SIZE);
    let best: {range: CellRange; score: number} | undefined;
    for (let row = 0; row < GRID_SIZE; row++) {
      const stack: number[] = [];
      for (let column = 0; column < GRID_SIZE; column++) {
        const index = row * GRID_SIZE + column;
        heights[column] = this.clearances[index] > MIN_CLEARANCE && this.isUnused(index) ? heights[column] + 1 : 0;
        // Most cells are taken, and a run of them needs only its last column on the stack.
        if (column > 0 && heights[column] === 0 && heights[column - 1] === 0) {
          stack[0] = column;
          continue;
        }
        while (stack.length > 0 && heights[stack[stack.length - 1]] >= heights[column]) {
          const height = heights[stack.pop() ?? 0];
          const left = stack.length > 0 ? stack[stack.length - 1] + 1 : 0;
          if (Math.min(height, column - left) <= request.minSide) continue;
          const candidate = rateRange({left, right: column - 1, back: row - height + 1, front: row}, request);
          if (!best || candidate.score > best.score) best = candidate;
        }
        stack.push(column);
      }
    }
    return best && this.createPlot(best.range);
  }

  private isUnused(index: number): boolean {
    return this.builder.obstacles.values[index] > MIN_GAP && this.builder.plots.values[index] > MIN_GAP;
  }

  private canCover({left, right, back, front}: CellRange): boolean {
    let widestClearance = 0;
    for (let row = back; row <= front; row++) {
      for (let index = row * GRID_SIZE + left; index <= row * GRID_SIZE + right; index++) {
        if (this.clearances[index] > 0 && !this.isUnused(index)) return false;
        widestClearance = Math.max(widestClearance, this.clearances[index]);
      }
    }
    return widestClearance > 0.3;
  }

  private createPlot(range: CellRange): Plot {
    const extent = {...range};
    for (let step = 0; step < MAX_STRETCH; step++) {
      if (this.canCover({...extent, left: extent.left - 1, right: extent.left - 1})) extent.left--;
      if (this.canCover({...extent, left: extent.right + 1, right: extent.right + 1})) extent.right++;
      if (this.canCover({...extent, back: extent.back - 1, front: extent.back - 1})) extent.back--;
      if (this.canCover({...extent, back: extent.front + 1, front: extent.front + 1})) extent.front++;
    }
    return createPlot(toFootprint(range), toFootprint(extent));
  }
}

/** Converts a rectangle that is aligned with the land's axes into a plot. */
export function createPlot({x, z, width, depth}: Footprint, extent: Footprint): Plot {
  return {x, z, width: Math.max(width, depth), depth: Math.min(width, depth), yaw: width >= depth ? 0 : 90, extent};
}

function toFootprint({left, right, back, front}: CellRange): Footprint {
  return {x: (left + right) / 2 - GRID_REACH, z: (back + front) / 2 - GRID_REACH, width: right - left, depth: front - back, cornerRadius: 1.6};
}

/** Crops a range to the requested size on the side of the target, and scores the result. */
function rateRange(free: CellRange, {maxLength, maxBreadth, target, attraction}: PlotRequest): {range: CellRange; score: number} {
  const isWide = free.right - free.left >= free.front - free.back;
  const width = Math.min(free.right - free.left, isWide ? maxLength : maxBreadth);
  const depth = Math.min(free.front - free.back, isWide ? maxBreadth : maxLength);
  const [targetLeft, targetBack] = [target[0] + GRID_REACH - width / 2, target[1] + GRID_REACH - depth / 2];
  const left = Math.round(clamp(targetLeft, free.left, free.right - width));
  const back = Math.round(clamp(targetBack, free.back, free.front - depth));
  return {range: {left, right: left + width, back, front: back + depth}, score: width * depth - attraction * getMagnitude(left - targetLeft, back - targetBack)};
}
