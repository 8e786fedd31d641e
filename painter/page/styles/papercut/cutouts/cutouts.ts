import {Box2, Vector2} from 'three';

import {type Color, FULL_TURN_DEGREES, getSine, GOLDEN_ANGLE_DEGREES, mixColors, orientPlan, type Polygon, scaleColor, scalePolygon, toRadians} from '@veduta/painter/models/kit';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import cutoutShader from '@veduta/painter/page/styles/papercut/cutouts/cutout.glsl';
import {createViewTexture} from '@veduta/painter/page/viewCanvas';

/** Where a cutout's origin is, in view units. By default it is in front of every row. */
export interface CutoutPose extends Pick<Sprite, 'x' | 'y' | 'angle' | 'depth' | 'opacity'> {
  scale?: number;
}

export type CutoutDrawer = (poses: readonly CutoutPose[]) => void;

/** One colour of paper. Its outlines may overlap. */
export interface PaperShape {
  outlines: readonly Polygon[];
  color: Color;
  /** Shades the paper from `color` at its top to this at its bottom. */
  footColor?: Color;
  /** How far it stands off what is behind it, in view units. The default is 1. */
  lift?: number;
}

const FRONT_DEPTH = Number.MAX_SAFE_INTEGER;
/** Per unit of lift. */
const SHADOW = {offsetX: 0.4, offsetY: 0.6, blur: 1.3, reach: 2.2, color: '#28186866'};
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

function createFillStyle(context: CanvasRenderingContext2D, {outlines, color, footColor}: PaperShape): string | CanvasGradient {
  if (footColor === undefined) return toCssColor(color);
  const heights = outlines.flat().map(([, y]) => y);
  const gradient = context.createLinearGradient(0, Math.max(...heights), 0, Math.min(...heights));
  gradient.addColorStop(0.15, toCssColor(color));
  gradient.addColorStop(1, toCssColor(footColor));
  return gradient;
}

function fillShape(context: CanvasRenderingContext2D, shape: PaperShape, pixelsPerUnit: number): void {
  const {outlines, color, lift = 1} = shape;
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
  context.fillStyle = createFillStyle(context, shape);
  context.fill(path);
}

/** Paints `shapes` from the back to the front, once, and returns a function that draws copies of the result into the frame. */
export function createCutout({passes, frame}: Stage, shapes: readonly PaperShape[], printOverlay?: (context: CanvasRenderingContext2D) => void): CutoutDrawer {
  const {pixelsPerUnit} = passes;
  const points = shapes.flatMap(shape => shape.outlines.flat()).map(point => new Vector2(...point));
  const margin = Math.max(...shapes.map(({lift = 1}) => lift)) * SHADOW.reach + 0.2;
  const bounds = new Box2().setFromPoints(points).expandByScalar(margin);
  const {x: centerX, y: centerY} = bounds.getCenter(new Vector2());
  const {width, height} = bounds.getSize(new Vector2()).multiplyScalar(pixelsPerUnit).ceil().divideScalar(pixelsPerUnit);
  const texture = createViewTexture(passes, {x: centerX, y: centerY, width, height}, context => {
    for (const shape of shapes) fillShape(context, shape, pixelsPerUnit);
    printOverlay?.(context);
  });

  function toSprite({x, y, scale = 1, angle = 0, depth = FRONT_DEPTH, opacity}: CutoutPose): Sprite {
    const offsetX = (centerX * Math.cos(angle) - centerY * Math.sin(angle)) * scale;
    const offsetY = (centerX * Math.sin(angle) + centerY * Math.cos(angle)) * scale;
    return {x: x + offsetX, y: y + offsetY, width: width * scale, height: height * scale, angle, depth, opacity, parameters: [0.5, 0.5, 1, 1]};
  }

  return poses => passes.drawSprites(frame, cutoutShader, poses.map(toSprite), {uCutouts: texture});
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
