import type {Stage} from '@veduta/painter/page/stage/stage';
import threadShader from '@veduta/painter/page/styles/papercut/cutouts/thread.glsl';

const THREAD = {top: 128, width: 0.24};

/** Draws a thread up from each point. */
export function drawThreads({passes, frame}: Stage, points: readonly {x: number; y: number}[]): void {
  const sprites = points.map(({x, y}) => ({x, y: (y + THREAD.top) / 2, width: THREAD.width, height: THREAD.top - y}));
  passes.drawSprites(frame, threadShader, sprites);
}
