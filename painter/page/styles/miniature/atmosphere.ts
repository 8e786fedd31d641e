import type {Color} from 'three';

import {clamp, getCosine, getDotProduct, getSine, type Mesh} from '@veduta/painter/models/kit';
import {getCameraAxes, getTabletopHorizon, getViewHeight, type Lens} from '@veduta/painter/models/scene/camera';
import type {Layer, Uniforms} from '@veduta/painter/page/gpu/layer';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import type {SceneContext, Stage} from '@veduta/painter/page/stage/stage';
import {getGlassOutline} from '@veduta/painter/page/styles/miniature/enclosure/glassOutline';
import {getSetting, type Setting} from '@veduta/painter/page/styles/miniature/setting';
import fogTopShader from '@veduta/painter/page/styles/miniature/sky/fogTop.glsl';

const VIGNETTES: Record<Setting, number> = {studio: 0, tabletop: 0.2, outdoors: 0.18, enclosure: 0.3};
const TABLETOP_RAIN_OPACITY = 0.35;
/** In view units. The sun stands beside the frame, where its light comes from. */
const SUN_GLOW_X = 76;
/** The sky has this altitude, and so is dark enough for white text, at TEXT_BOTTOM. */
const TEXT_ALTITUDES = {level: 0.71, aerial: 0.37};
const TEXT_BOTTOM = getViewHeight(0.725);
/** In view units. */
const MIN_SKY_HEIGHT = 46;
/** An orthographic camera has no distance, so its air and lens are those of a camera this far away, in scene units. */
const STUDIO_DISTANCE = 1000;
/** The studio's focus lies this far in front of the town's center, in scene units. */
const STUDIO_FOCUS_OFFSET = 12;
const STUDIO_HAZE_START = 0.977;
/** Per distance of the subject. In haze, the town fades just behind it from any camera. */
const HAZY_AIR = {minDensity: 0.6, maxStart: 0.9};
const FOG_PIXELS_PER_UNIT = 3;
/** The top of the fog, as a fraction of the leading landmark's height, for a camera above it and within it. */
const FOG_HEIGHT_FRACTIONS = {above: 0.2, within: 0.8};
/** In scene units. Seen from above, fog lies between the roofs. */
const LOW_FOG_HEIGHTS = [14, 24] as const;
/** In scene units. Fog stays above the roofs, however low the landmark is. */
const MIN_LANDMARK_TOP = 58;
/** The values of `uFogProfile`. */
const FOG_PROFILES = {above: [100, -0.7, 3.4], none: [1, 0, 0]};
/** For a camera within the fog: its greatest density at the subject, and the relative distance at which it starts, as a multiple of the nearest ground's and within limits. */
const SURROUNDING_FOG = {density: 1.5, foregroundRatio: 1.7, minStart: 0.4, maxStart: 0.72};

/** Returns 1 when the light comes from the right of the picture, and -1 when it comes from the left. */
export function getLightSide({layout, lighting}: SceneContext): number {
  return getDotProduct(lighting.sunDirection.toArray(), getCameraAxes(layout.camera).right) < 0 ? -1 : 1;
}

/** Returns the view y of the horizon, and the height of the sky's gradient above it. */
export function getSkySpan({layout}: Pick<SceneContext, 'layout'>): {horizon: number; height: number} {
  const enclosure = layout.world?.enclosure;
  if (enclosure) {
    const {groundY, topCenterY, radius} = getGlassOutline(layout.camera, enclosure);
    return {horizon: groundY, height: topCenterY + radius - groundY};
  }
  const horizon = getSetting(layout) === 'tabletop' ? getTabletopHorizon(layout.camera.viewport) : (layout.camera.lens?.shift ?? 0);
  return {horizon, height: Math.max(MIN_SKY_HEIGHT, (TEXT_BOTTOM - horizon) / TEXT_ALTITUDES[layout.view === 'aerial' ? 'aerial' : 'level'])};
}

function getSkyGradient({layout, lighting: {skyGradient, horizonColor, zenithColor}}: SceneContext): Color[] {
  return getSetting(layout) === 'studio' ? [0, 0.05, 0.4, 1].map(fraction => horizonColor.clone().lerp(zenithColor, fraction)) : skyGradient;
}

function getDistancePlane({layout: {camera}}: SceneContext): number[] {
  if (!camera.lens) return [-getSine(camera.azimuth), 0, -getCosine(camera.azimuth), STUDIO_DISTANCE + STUDIO_FOCUS_OFFSET].map(value => value / STUDIO_DISTANCE);
  const {eye, focusDistance} = camera.lens;
  const {towardsCamera} = getCameraAxes(camera);
  return [...towardsCamera, -getDotProduct(eye, towardsCamera)].map(value => -value / focusDistance);
}

function getHazeProfile({layout: {camera, world}, weather: {overcast, mist, rainfall, snowfall, fog, haze}}: SceneContext): number[] {
  if (!world || !camera.lens) return [STUDIO_HAZE_START, 3 * fog + haze, 2 + 2 * overcast + 2 * (mist + rainfall) + 14 * haze];
  if (world.enclosure) return [0.97, 4 * fog + 2 * haze, mist + rainfall];
  const {focusDistance} = camera.lens;
  const thickness = 1 + 0.5 * snowfall + 0.25 * rainfall + 0.2 * (fog + mist) + 1.2 * haze;
  const density = Math.max((focusDistance / world.optics.hazeLength) * thickness, HAZY_AIR.minDensity * haze);
  const start = world.optics.hazeStart / focusDistance;
  return [haze > 0 ? Math.min(start * 0.55, HAZY_AIR.maxStart) : start, 0.55 * density, 0.45 * density ** 2];
}

/** Returns the levels of the first landmark's base and top, in scene units. */
function measureLandmarkLevels({objects, indices, positions}: Mesh): {base: number; top: number} {
  const landmark = objects.find(({kind}) => kind === 'landmark');
  if (!landmark?.indexCount) return {base: 0, top: MIN_LANDMARK_TOP};
  const levels = {base: Infinity, top: -Infinity};
  for (const vertex of indices.subarray(landmark.firstIndex, landmark.firstIndex + landmark.indexCount)) {
    levels.base = Math.min(levels.base, positions[vertex * 3 + 1]);
    levels.top = Math.max(levels.top, positions[vertex * 3 + 1]);
  }
  return levels;
}

/** The fog starts behind the nearest ground, so that the foreground keeps its color. */
function getSurroundingFogProfile({eye, focalLength, shift, focusDistance}: Lens): number[] {
  const nearestGround = (eye[1] * focalLength) / (shift - getViewHeight(0)) / focusDistance;
  const slope = SURROUNDING_FOG.density / (1 - SURROUNDING_FOG.minStart);
  return [1, -slope * clamp(nearestGround * SURROUNDING_FOG.foregroundRatio, SURROUNDING_FOG.minStart, SURROUNDING_FOG.maxStart), slope];
}

function getFogUniforms({passes, layout, weather}: Stage, landmarkTop: number): {uFogTop: Layer; uFogProfile: number[]} {
  const {lens} = layout.camera;
  if (!lens || getSetting(layout) !== 'outdoors' || weather.fog === 0) {
    return {uFogTop: passes.createEmptyLayer({format: 'rgba16f', filter: 'nearest'}), uFogProfile: FOG_PROFILES.none};
  }
  const isAbove = layout.view === 'aerial';
  const uFogHeight = isAbove ? clamp(landmarkTop * FOG_HEIGHT_FRACTIONS.above, ...LOW_FOG_HEIGHTS) : Math.max(MIN_LANDMARK_TOP, landmarkTop) * FOG_HEIGHT_FRACTIONS.within;
  const uniforms = {uFogHeight, uIsAboveFog: Number(isAbove)};
  return {
    uFogTop: passes.renderLayer(fogTopShader, {area: FRAME_AREA, resolution: passes.limitResolution(FOG_PIXELS_PER_UNIT), format: 'rgba16f', filter: 'nearest', uniforms}),
    uFogProfile: isAbove ? FOG_PROFILES.above : getSurroundingFogProfile(lens),
  };
}

/** Shares the uniforms of sky.glsl, rainStreak.glsl, atmosphere.glsl, emission.glsl and toneMap.glsl with all later passes. */
export function shareAtmosphere(context: Stage): void {
  const {passes, layout, lighting} = context;
  const setting = getSetting(layout);
  const {horizon, height} = getSkySpan(context);
  const isAerial = layout.view === 'aerial';
  const {base, top} = measureLandmarkLevels(context.scene.staticMesh);
  const skyUniforms: Uniforms = {
    uSkyRoots: getSkyGradient(context).flatMap(color => color.toArray().map(Math.sqrt)),
    uSkySpan: [horizon, height],
    uSkyCompression: Number(isAerial),
    uSunGlow: setting === 'studio' ? lighting.glowColor.clone().multiplyScalar(0.2) : lighting.sunGlowColor,
    uSunGlowCenter: [getLightSide(context) * SUN_GLOW_X, isAerial ? 0.04 : 0.13],
    uDistancePlane: getDistancePlane(context),
    uHazeProfile: getHazeProfile(context),
    uTownRainOpacity: setting === 'tabletop' ? TABLETOP_RAIN_OPACITY : 1,
    uLandmarkSpan: [base, top - base],
    uVignette: VIGNETTES[setting],
  };
  passes.shareUniforms(skyUniforms);
  passes.shareUniforms(getFogUniforms(context, top));
}
