import {DataTexture, FloatType, LinearFilter, RGBAFormat} from 'three';

import type {View} from '@veduta/domain/sceneOptions';
import {WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import {getOuterHeight} from '@veduta/painter/models/ground/surroundings/outerTerrain';
import {type RidgeType, type Surroundings, SURROUNDINGS_EXTENT} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import {getSine, interpolate, type Point2, type Range, rotatePlan, sampleRange, smoothStep} from '@veduta/painter/models/kit';
import {DEFAULT_VIEWPORT, VIEW} from '@veduta/painter/models/scene/camera';
import type {Cloud, Layout} from '@veduta/painter/models/scene/layout';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';
import {clipRegion, type ViewRect} from '@veduta/painter/page/gpu/layer';
import {ANIMATED_TOP} from '@veduta/painter/page/landscape/animatedStrip';
import {RIDGE_PROFILES} from '@veduta/painter/page/landscape/ridgeProfiles';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {TILE_COLUMN_COUNT} from '@veduta/painter/page/stage/tileGrid';

/** In view units. */
export const MAX_RIDGE_HEIGHT = 36;

const MAX_CLOUD_COUNT = 4;
const RIDGE_SAMPLE_COUNT = 2048;
/** The nearer ridges are lower, so that each shows the one behind it. */
const RIDGE_SCALES = [0.92, 0.64, 0.42];
/** Ridges sink into open water over this distance, in view units. A river is too narrow to lower them much. */
const HEADLAND_LENGTH = 16;
const SNOW_LINE_HEIGHT = 16;

/** From 0 for a plain, which is the default, to 1 for mountains. */
const RIDGE_RELIEFS: Partial<Record<RidgeType, number>> = {snowyPeaks: 1, peaks: 1, hills: 0.6, mesas: 0.6};

interface ViewAtmosphere {
  /** Multiply the heights of the ridges, on a plain and among mountains. */
  ridgeScales: Range;
  /** How far the end of the land fades into the air, from 0 to 1. */
  maxDistanceFade: number;
}

const ATMOSPHERES: Partial<Record<View, ViewAtmosphere>> = {
  street: {ridgeScales: [0.8, 1.9], maxDistanceFade: 0.7},
  skyline: {ridgeScales: [0.8, 1.7], maxDistanceFade: 0.9},
  closeUp: {ridgeScales: [0.45, 1.3], maxDistanceFade: 0.92},
  aerial: {ridgeScales: [0.3, 1], maxDistanceFade: 0.95},
};

function getAtmosphere({view}: Layout): ViewAtmosphere {
  return ATMOSPHERES[view] ?? {ridgeScales: [1, 1], maxDistanceFade: 1};
}

function getRidgeScale(layout: Layout): number {
  const [farRidge] = getSurroundings(layout).ridges;
  return interpolate(...getAtmosphere(layout).ridgeScales, RIDGE_RELIEFS[farRidge] ?? 0);
}

/** Returns the part of the frame that the ridges can cover. */
export function getRidgeArea(layout: Layout): ViewRect {
  const horizon = getHorizonHeight(layout);
  return createStrip(horizon - 3, horizon + MAX_RIDGE_HEIGHT * getRidgeScale(layout));
}

export function getSurroundings({surroundings, base}: Layout): Surroundings {
  if (!surroundings) throw new Error(`This style needs layout.surroundings, which a layout with base "${base}" lacks.`);
  return surroundings;
}

/** Returns the view y at which the land ends. */
export function getHorizonHeight({camera, world}: Layout): number {
  if (world) return createViewProjection(camera).projectPoint([0, 0, -world.extent]).y;
  const {y, zoom} = camera.viewport ?? DEFAULT_VIEWPORT;
  return (-SURROUNDINGS_EXTENT.horizon * getSine(camera.elevation) - y) * zoom;
}

/** Returns the full width of the frame between two view heights. */
export function createStrip(bottom: number, top: number): ViewRect {
  return {...FRAME_AREA, y: (bottom + top) / 2, height: top - bottom};
}

/** Returns the few clouds that a drawn sky has room for, in the layout's order. */
export function listWidestClouds({sky: {clouds}}: Layout): Cloud[] {
  const widestClouds = clouds.toSorted((first, second) => second.width - first.width).slice(0, MAX_CLOUD_COUNT);
  return clouds.filter(cloud => widestClouds.includes(cloud));
}

/** Returns each whole view x at which the horizon is dry land. */
function listDryColumns(layout: Layout): number[] {
  const reach = VIEW.width / 2 + HEADLAND_LENGTH;
  const columns = sampleRange(2 * reach + 1, (_fraction, index) => index - reach);
  if (layout.camera.lens) return columns;
  const viewport = layout.camera.viewport ?? DEFAULT_VIEWPORT;
  const horizon = rotatePlan(
    columns.map((x): Point2 => [x / viewport.zoom + viewport.x, SURROUNDINGS_EXTENT.horizon]),
    layout.camera.azimuth,
  );
  return columns.filter((_x, index) => getOuterHeight(layout.ground, getSurroundings(layout), horizon[index]) > WATER_LEVEL);
}

/** Returns the heights of the three ridges and one number of padding, for each of `sampleCount` columns of the frame. */
export function sampleRidgeHeights(layout: Layout, seed: number, sampleCount: number): number[][] {
  const scale = getRidgeScale(layout);
  const dryColumns = listDryColumns(layout);
  return sampleRange(sampleCount, fraction => {
    const x = interpolate(VIEW.left, VIEW.left + VIEW.width, fraction);
    const dryFraction = dryColumns.reduce((sum, column) => sum + Math.max(0, HEADLAND_LENGTH - Math.abs(column - x)), 0) / HEADLAND_LENGTH ** 2;
    const heights = getSurroundings(layout).ridges.map((type, index) => RIDGE_PROFILES[type](x / scale, (seed % 1000) + 10 * index) * RIDGE_SCALES[index]);
    return [...heights.map(height => height * scale * smoothStep(0, 0.75, dryFraction)), 0];
  });
}

/** Shares the uniforms of include/landscape.glsl with every pass. */
export function shareLandscapeUniforms({passes, layout, seed}: Stage): void {
  const heights = new DataTexture(Float32Array.from(sampleRidgeHeights(layout, seed, RIDGE_SAMPLE_COUNT).flat()), RIDGE_SAMPLE_COUNT, 1, RGBAFormat, FloatType);
  const {ridges, isFarmed} = getSurroundings(layout);
  passes.shareUniforms({
    uFocusDistance: layout.camera.lens?.focusDistance ?? 1,
    uLandExtent: layout.world?.extent ?? 1,
    uMaxDistanceFade: getAtmosphere(layout).maxDistanceFade,
    uAnimatedTop: ANIMATED_TOP,
    uIsFarmed: Number(isFarmed),
    uHorizonHeight: getHorizonHeight(layout),
    uRidgeHeights: passes.trackResource(Object.assign(heights, {minFilter: LinearFilter, magFilter: LinearFilter, needsUpdate: true})),
    uRidgeRelief: ridges.map(type => Number(['snowyPeaks', 'peaks', 'mesas', 'dunes'].includes(type))),
    uRidgeWindows: ridges.map(type => Number(['towers', 'rooftops'].includes(type))),
    uSnowLine: ridges[0] === 'snowyPeaks' ? SNOW_LINE_HEIGHT * getRidgeScale(layout) : VIEW.height,
  });
}

/** Returns `stage` with regions that leave out the tiles below the view y `bottom`, which the style covers or leaves blank. */
export function cropRegions(stage: Stage, bottom: number): Stage {
  const tileSize = stage.townArea.width / TILE_COLUMN_COUNT;
  const top = stage.townArea.y + stage.townArea.height / 2;
  const height = Math.ceil((top - bottom) / tileSize) * tileSize;
  const visibleArea = {...stage.townArea, y: top - height / 2, height};
  return {...stage, findRegion: query => clipRegion(stage.findRegion(query), visibleArea)};
}
