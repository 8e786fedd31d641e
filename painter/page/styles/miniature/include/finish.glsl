// Gives a model's flat colors their texture and their weather: courses, mottling, water depth, snow, frost and rain.

#ifndef FINISH
#define FINISH

#include "../../../shaders/include/weathering.glsl"
#include "ice.glsl"
#include "surfaceDetail.glsl"

const vec3 SNOW_COLOR = vec3(0.93, 0.95, 1.0);
const vec3 FROST_COLOR = vec3(0.86, 0.93, 0.98);
const vec3 ICE_COLOR = vec3(0.76, 0.9, 0.97);
const vec3 ICE_SIDE_COLOR = vec3(0.42, 0.66, 0.8);
const vec3 COLD_WATER_COLOR = vec3(0.28, 0.5, 0.62);
const vec3 SHALLOW_WATER_LIFT = vec3(0.12, 0.1, 0.03);
const vec3 DEEP_WATER_FILTER = vec3(0.56, 0.74, 0.84);
const vec3 DRY_GRASS_COLOR = vec3(0.76, 0.7, 0.36);
const vec3 LUSH_GRASS_FILTER = vec3(0.84, 0.93, 0.98);
const vec3 PALE_GRASS_FILTER = vec3(1.14, 1.07, 0.94);
const vec3 MOTTLING_TINT = vec3(0.22, 0.14, 0.07);
const vec3 STAIN_FILTER = vec3(0.84, 0.8, 0.78);
// As a fraction of a block's height.
const float JOINT_WIDTH = 0.13;
const float MAX_HILL_VIEW_SCALE = 0.4;
const vec2 HILL_DETAIL_SCALE = vec2(0.016, 0.009);
const float WET_STREET_DARKENING = 0.42;
const float WET_ROOF_DARKENING = 0.18;

// By material id: the width and height of a block, the contrast of its joints, and the strength of mottling.
uniform vec4 uPatterns[MATERIAL_LIMIT];
// Open water is darker than the resin of a model, and takes its color from the sky that it mirrors.
uniform float uWaterBrightness;

bool isDistantHill(Surface surface) {
  return surface.kind == KIND_BACKDROP && getViewScale(surface.position) < MAX_HILL_VIEW_SCALE;
}

SurfaceDetail getSurfaceDetail(Surface surface) {
  vec3 facing = abs(surface.normal);
  vec3 position = surface.position;
  vec2 point = facing.y > 0.97 ? position.xz : vec2(facing.x > facing.z ? position.z : position.x, position.y);
  if (isDistantHill(surface)) point = position.xz * HILL_DETAIL_SCALE;
  // One sample gives the ruts of a road, the bands in glass, the swathes of a lawn, or the rain stains of a wall.
  vec2 streakFrequency = vec2(0.9, 0.11);
  if (surface.material == MATERIAL_ROAD) streakFrequency = vec2(4.5, 0.05);
  if (surface.material == MATERIAL_GRASS && surface.kind != KIND_BACKDROP) streakFrequency = vec2(0.09, 0.13);
  if (isGlass(surface)) streakFrequency = vec2(0.16, 0.07);
  return SurfaceDetail(point, uPixelSize / getViewScale(position), getPatchNoise(surface), getNoise(point * vec2(2.6, 1.7)), getNoise(point * streakFrequency));
}

// Staggered blocks of slightly different tone: masonry, paving, tiles or planks.
float getCourseTone(SurfaceDetail detail, vec4 pattern) {
  vec2 block = detail.point / pattern.xy;
  block.x += floor(block.y) * 0.5;
  float joint = step(min(fract(block.x) * 1.8, fract(block.y)), JOINT_WIDTH);
  // Blocks under two pixels high would only add noise.
  float visibility = smoothRamp(1.5, 5.0, pattern.y / detail.pixelSize);
  return 1.0 + ((getCellHash(block) - 0.45) * 0.17 - 0.18 * joint) * pattern.z * visibility;
}

vec3 getWaterColor(Surface surface) {
  float depth = surface.normal.y > 0.5 ? smoothRamp(0.0, 7.0, getOffshoreDistance(surface.position.xz)) : 0.3 + (uWaterLevel - surface.position.y) * 0.45;
  if (surface.material == MATERIAL_POOL) depth = 0.2;
  vec3 color = max(mix(surface.color + SHALLOW_WATER_LIFT, surface.color * DEEP_WATER_FILTER, min(depth, 1.6)), 0.0);
  float grayness = max(uFrost * 0.3, (uOvercast + uFog) * 0.12);
  return mix(color, COLD_WATER_COLOR, grayness) * uWaterBrightness;
}

// Deep snow and ice also replace the material.
Surface applyWinter(Surface surface, SurfaceDetail detail) {
  float snow = surface.material == MATERIAL_SNOW ? uSnowCover : getSnowCoverage(surface, detail.patches);
  if (surface.material == MATERIAL_ROAD) {
    float rutSnow = 0.3 + 0.62 * smoothRamp(0.45, 0.8, detail.streaks + 0.4 * detail.grain);
    snow = mix(snow, rutSnow * uSnowCover * uSnowCover, smoothRamp(0.06, 0.03, detail.pixelSize));
  }
  float ice = getFloeCoverage(surface, detail.patches);
  surface.color = mix(surface.color, FROST_COLOR, getFrostCoverage(surface, detail.patches) * uFrost * (0.8 + detail.grain * 0.4));
  if (ice > 0.0) {
    vec3 top = mix(ICE_COLOR, SNOW_COLOR, smoothRamp(0.3, 0.8, detail.patches * 0.7 + detail.grain * 0.3 + 0.2 * uSnowCover));
    surface.color = mix(surface.color, mix(top, ICE_SIDE_COLOR, getFloeSide(surface)), ice);
  }
  surface.color = mix(surface.color, SNOW_COLOR, snow);
  // Tilting the normal gives level snow its drifts.
  surface.normal = normalize(surface.normal + vec3(detail.patches - 0.5, 0.0, (detail.grain - 0.5) * 0.6) * 0.42 * max(snow, ice));
  if (max(snow, ice) > 0.8) surface.material = MATERIAL_SNOW;
  return surface;
}

// Returns `surface` with its final color.
Surface applyFinish(Surface surface, SurfaceDetail detail) {
  vec4 pattern = uPatterns[surface.material];
  vec3 color = surface.color * getCourseTone(detail, pattern);
  color *= 1.0 + pattern.w * ((detail.patches - 0.5) * MOTTLING_TINT + (detail.grain - 0.5) * 0.1);

  if (surface.material == MATERIAL_GRASS) {
    color = mix(color, DRY_GRASS_COLOR, uHeat * uHeat * (1.0 - uWetness) * (0.15 + 0.3 * detail.patches));
    color *= mix(LUSH_GRASS_FILTER, PALE_GRASS_FILTER, smoothRamp(0.2, 0.8, detail.streaks));
  }
  if (surface.material == MATERIAL_STONE && surface.kind == KIND_LANDMARK) {
    float cleanness = detail.streaks * 0.7 + min(surface.position.y / 120.0, 0.3);
    color *= mix(STAIN_FILTER, vec3(1.0), smoothRamp(0.0, 0.65, cleanness));
  }
  if (isDistantHill(surface)) {
    // Gullies, and darker woods.
    surface.normal = normalize(surface.normal + vec3((detail.streaks - 0.5) * 1.1 + (detail.grain - 0.5) * 0.5, 0.0, 0.0));
    color = surface.color * (1.12 - 0.36 * smoothRamp(0.35, 0.65, detail.grain) * (1.0 - surface.color.b));
  }
  if (isWater(surface)) color = getWaterColor(surface);
  surface.color = color * (1.0 - uWetness * (isStreet(surface) ? WET_STREET_DARKENING * mix(0.35, 1.0, uDarkness) : WET_ROOF_DARKENING * saturate(surface.normal.y * 2.0)));
  if (IS_COLD) surface = applyWinter(surface, detail);
  return surface;
}

#endif
