import {CanvasTexture, LinearFilter} from 'three';

import {type Color, FULL_TURN_DEGREES, getSine, GOLDEN_ANGLE_DEGREES, mixColors, orientPlan, type Polygon, scaleColor, scalePolygon, toRadians} from '@veduta/painter/models/kit';
import {createCanvasContext} from '@veduta/painter/page/canvas';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import cutoutShader from '@veduta/painter/page/styles/papercut/cutouts/cutout.glsl';

/** Where a cutout's origin is, in view units. By default it is in front of every row. */
export interface CutoutPose extends Pick<Sprite, 'x' | 'y' | 'angle' | 'depth' | 'opacity'> {
  scale?: number;
}

export type CutoutDrawer = (poses: readonly CutoutPose[]) => void;

/** One colour of paper. Its outlines may overlap. */
export interface PaperShape {
  outlines: readonly Polygon[];
  color: Color;
  /** How far it stands off what is behind it, in view units. The default is 1. */
  lift?: number;
}

const FRONT_DEPTH = 399;
/** Per unit of lift. */
const SHADOW = {offsetX: 0.4, offsetY: 0.6, blur: 1.3, reach: 2.2, color: '#1a143d66'};
const CUT_EDGE = {offsetX: -0.07, offsetY: 0.11};

export function toCssColor(color: Color): string {
  return `#${color.toString(16).padStart(6, '0')}`;
}

export function toPath(outlines: readonly Polygon[]): Path2D {
  const path = new Path2D();
  for (const outline of outlines) {
    path.moveTo(...outline[0]);
    for (const point of outline) path.lineTo(...point);
    path.closePath();
  }
  return path;
}

function fillShape(context: CanvasRenderingContext2D, {outlines, color, lift = 1}: PaperShape, pixelsPerUnit: number): void {
  const path = toPath(outlines.map(orientPlan));
  const shadowScale = lift * pixelsPerUnit;
  context.save();
  Object.assign(context, {
    shadowColor: SHADOW.color,
    shadowBlur: SHADOW.blur * shadowScale,
    shadowOffsetX: SHADOW.offsetX * shadowScale,
    shadowOffsetY: SHADOW.offsetY * shadowScale,
  });
  context.translate(CUT_EDGE.offsetX, CUT_EDGE.offsetY);
  context.fillStyle = toCssColor(mixColors(color, 0xfffaf0, 0.5));
  context.fill(path);
  context.restore();
  context.fillStyle = toCssColor(color);
  context.fill(path);
}

/** Paints `shapes` from the back to the front, once, and returns a function that draws copies of the result into the frame. */
export function createCutout({passes, frame}: Stage, shapes: readonly PaperShape[], printOverlay?: (context: CanvasRenderingContext2D) => void): CutoutDrawer {
  const {pixelsPerUnit} = passes;
  const points = shapes.flatMap(shape => shape.outlines.flat());
  const margin = Math.max(...shapes.map(({lift = 1}) => lift)) * SHADOW.reach + 0.2;
  const [[left, right], [bottom, top]] = [0, 1].map(axis => [Math.min(...points.map(point => point[axis])) - margin, Math.max(...points.map(point => point[axis])) + margin]);
  const context = createCanvasContext({width: Math.ceil((right - left) * pixelsPerUnit), height: Math.ceil((top - bottom) * pixelsPerUnit)});
  context.setTransform(pixelsPerUnit, 0, 0, -pixelsPerUnit, -left * pixelsPerUnit, top * pixelsPerUnit);
  for (const shape of shapes) fillShape(context, shape, pixelsPerUnit);
  printOverlay?.(context);

  const texture = Object.assign(new CanvasTexture(context.canvas), {flipY: false, premultiplyAlpha: true, generateMipmaps: false, minFilter: LinearFilter});
  const uniforms = {uCutouts: passes.trackResource(texture)};
  const width = context.canvas.width / pixelsPerUnit;
  const height = context.canvas.height / pixelsPerUnit;
  const [centerX, centerY] = [left + width / 2, top - height / 2];

  function toSprite({x, y, scale = 1, angle = 0, depth = FRONT_DEPTH, opacity}: CutoutPose): Sprite {
    const offsetX = (centerX * Math.cos(angle) - centerY * Math.sin(angle)) * scale;
    const offsetY = (centerX * Math.sin(angle) + centerY * Math.cos(angle)) * scale;
    return {x: x + offsetX, y: y + offsetY, width: width * scale, height: height * scale, angle, depth, opacity, parameters: [0.5, 0.5, 1, 1]};
  }

  return poses => passes.drawSprites(frame, cutoutShader, poses.map(toSprite), uniforms);
}

/** Returns a symmetric shape from its right `half`, shaded as if it were creased down the middle. */
export function foldShape(half: Polygon, color: Color, lift: number): PaperShape[] {
  return [
    {outlines: [half, scalePolygon(half, -1, 1)], color, lift},
    {outlines: [half], color: scaleColor(color, 0.86), lift: 0},
  ];
}

/** Returns the angle in radians, at a `phase` of the loop, of something that swings on a thread. */
export function getSwingAngle(phase: number, index: number, amplitudeDegrees: number): number {
  return toRadians(amplitudeDegrees) * getSine(FULL_TURN_DEGREES * phase + index * GOLDEN_ANGLE_DEGREES);
}
