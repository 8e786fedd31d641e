// Gives a model's flat colours their texture and their weather: courses, mottling, water depth, snow, frost and rain.

#ifndef FINISH
#define FINISH

#include "../../../shaders/include/weathering.glsl"

const vec3 NAME_COLOR = vec3(1.0, 0.85, 0.5);
const vec3 SNOW_COLOR = vec3(0.96, 0.97, 1.0);
const vec3 FROST_COLOR = vec3(0.86, 0.93, 0.98);
const vec3 ICE_COLOR = vec3(0.76, 0.89, 0.96);
const vec3 COLD_WATER_COLOR = vec3(0.3, 0.55, 0.7);
const vec3 DRY_GRASS_COLOR = vec3(0.76, 0.7, 0.36);
// In scene units.
const float JOINT_WIDTH = 0.075;

// By material id: the width and height of a block, the contrast of its joints, and the strength of mottling.
uniform vec4 uPatterns[32];

// Staggered blocks of slightly different tone: masonry, paving, tiles or planks.
float getCourseTone(Surface surface, vec4 pattern) {
  vec3 facing = abs(surface.normal);
  vec2 point = facing.y > 0.97 ? surface.position.xz : vec2(facing.x > facing.z ? surface.position.z : surface.position.x, surface.position.y);
  vec2 block = point / pattern.xy;
  block.x += floor(block.y) * 0.5;
  vec2 inset = fract(block) * pattern.xy;
  float joint = step(min(inset.x * 1.4, inset.y), JOINT_WIDTH);
  // Blocks under two pixels high would only add noise.
  float visibility = smoothRamp(1.5, 3.0, pattern.y / uPixelSize);
  return 1.0 + ((getCellNoise(block) - 0.45) * 0.12 - 0.15 * joint) * pattern.z * visibility;
}

vec3 getWaterColor(Surface surface) {
  float depth = surface.normal.y > 0.5 ? smoothRamp(0.0, 9.0, getOffshoreDistance(surface.position.xz)) : 0.3 + (uWaterLevel - surface.position.y) * 0.45;
  vec3 color = mix(surface.color * 1.1 + vec3(0.1, 0.04, 0.0), surface.color * vec3(0.55, 0.82, 0.95), surface.material == MATERIAL_POOL ? 0.2 : min(depth, 1.6));
  return mix(max(color, 0.0), COLD_WATER_COLOR, max(uFrost * 0.45, uOvercast * 0.3 + uFog * 0.3)) * (1.0 - vec3(0.2, 0.36, 0.3) * uDarkness);
}

// Returns `surface` with its final colour. Deep snow and ice also replace its material.
Surface applyFinish(Surface surface) {
  vec4 pattern = uPatterns[surface.material];
  float patchNoise = getPatchNoise(surface);
  float grain = getCellNoise(surface.position.xz * 7.0 + surface.position.y * 5.0) - 0.5;
  vec3 color = surface.color * getCourseTone(surface, pattern);
  color *= 1.0 + pattern.w * ((patchNoise - 0.5) * vec3(0.2, 0.12, 0.06) + grain * 0.07);

  if (surface.material == MATERIAL_GRASS) {
    color = mix(color, DRY_GRASS_COLOR, uHeat * uHeat * (1.0 - uWetness) * (0.15 + 0.3 * patchNoise));
    color *= 1.0 - uOvercast * vec3(0.1, 0.09, 0.02);
  }
  if (isWater(surface)) color = getWaterColor(surface);
  color *= 1.0 - uWetness * (isStreet(surface) ? 0.24 : 0.06 * saturate(surface.normal.y));

  float snow = getSnowCoverage(surface, patchNoise);
  float ice = getIceCoverage(surface, patchNoise);
  color = mix(color, FROST_COLOR, getFrostCoverage(surface, patchNoise) * (1.0 + grain * 0.4));
  color = mix(color, ICE_COLOR + (patchNoise - 0.5) * 0.14, ice * 0.9);
  color = mix(color, SNOW_COLOR * (0.98 + patchNoise * 0.03 + grain * 0.02), snow);

  // Tilting the normal gives level snow its drifts.
  surface.normal = normalize(surface.normal + vec3(-0.3, 0.0, 0.3) * (patchNoise - 0.5) * snow);

  float name = getNameCoverage(surface);
  surface.color = mix(color, NAME_COLOR, name);
  if (surface.material == MATERIAL_PLINTH) surface.emission = name;
  if (max(snow, ice) > 0.8) surface.material = MATERIAL_SNOW;
  return surface;
}

#endif
