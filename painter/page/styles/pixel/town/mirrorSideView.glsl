// The water and wet streets of a side view: they mirror the town and the sky in rows of pixels that slide against each other.
#include "../include/distance.glsl"
#include "../include/palette.glsl"
#include "ripples.glsl"

// The sky's reflection is this much shorter than the sky, so that its clouds and disc fit in the water.
const float SKY_FORESHORTENING = 0.55;
// In view units below the waterline.
const float WATER_HEIGHT = 70.0;
// In pixels, at the waterline and at the bottom of the picture.
const vec2 SLIDES = vec2(0.8, 4.0);
const float DEPTH_STEPS = 5.0;
const float ICE_REFLECTANCE = 0.6;
const float WET_DAY_BRIGHTNESS = 0.6;

uniform sampler2D uSwatches;
uniform sampler2D uReflections;
uniform sampler2D uSky;
uniform float uWaterline;

bool isOnGlitter(vec2 cell, float proximity) {
  float halfWidth = mix(4.0, 13.0, proximity) * (0.4 + getCellNoise(cell.yy + 5.0));
  bool isBelowDisc = abs(vView.x - uDiscPosition.x) < halfWidth && max(uSunVisibility, uMoonVisibility) > 0.5;
  return isBelowDisc && isOnRipple(vec2(cell.x * 0.8, cell.y + 77.0));
}

vec3 shadeWater(Swatch swatch, vec4 town, vec3 sky, vec2 cell, float proximity) {
  float depth = ditherToInteger(proximity * DEPTH_STEPS, 0.6, cell) / DEPTH_STEPS;
  swatch.shade = 2.0;
  vec3 deepWater = mix(getSwatchColor(swatch), toDisplay(uSkyRamp[7]), getWaterSkyFraction());
  vec3 tint = mix(vec3(1.0), deepWater / getMaxChannel(deepWater), 0.4 * (1.0 - uDarkness));
  vec3 color = mix(mix(sky, town.rgb, town.a) * tint, deepWater, mix(0.25, 0.55, depth));

  bool isRipple = mod(cell.y, 2.0) == 0.0 && isOnRipple(vec2(cell.x / mix(1.0, 2.6, proximity), cell.y));
  if (isRipple) color = mix(color, toDisplay(uSkyRamp[1]), 0.32 + 0.3 * uWind);
  if (town.a == 0.0 && isOnGlitter(cell, proximity)) color = mix(toDisplay(uSkyRamp[0]), vec3(1.0, 0.97, 0.84), 0.6);
  return color;
}

// After dark only lights show in a wet street, since a reflection of everything would hide what stands on it.
vec4 shadeWetStreet(vec4 town, vec3 sky) {
  bool isPuddle = getNoise(vView * vec2(0.05, 0.3) + uSeedOffset) > 0.55;
  vec3 mirrored = mix(sky * 0.8, town.rgb, town.a);
  bool isLight = mirrored.r > mirrored.b || mirrored.g > mirrored.r + 0.3;
  vec3 night = isLight ? mirrored : toDisplay(uSkyRamp[6]);
  vec3 color = uDarkness > 0.8 ? night : mirrored * WET_DAY_BRIGHTNESS;
  return vec4(color, 1.0) * uWetness * (isPuddle ? 0.5 : 0.22);
}

// Ice is a still, pale mirror between drifts of snow.
vec4 shadeIce(vec4 town, vec3 sky, vec2 cell, float proximity) {
  float drift = getFractalNoise(vec2(vView.x * 0.03, sqrt(proximity) * 14.0) + uSeedOffset);
  float bareIce = ditherToInteger(smoothRamp(0.62, 0.5, drift) * 2.0, 0.6, cell) / 2.0;
  vec3 mirrored = mix(mix(sky, toDisplay(uSkyRamp[5]), 0.5), town.rgb * 0.8, town.a);
  return vec4(mirrored, 1.0) * ICE_REFLECTANCE * bareIce;
}

void main() {
  vec2 cell = getCell(vView);
  Swatch swatch = readSwatch(uSwatches, vView);
  float proximity = saturate((uWaterline - vView.y) / WATER_HEIGHT);
  float wave = sin(sqrt(proximity) * 150.0 + getCellNoise(cell.yy) * 2.0 - uPhase * TAU * 3.0);
  bool isIce = readMaterial(toTexel(vView)) == MATERIAL_ICE;
  float x = vView.x + float(!isIce) * round(mix(SLIDES.x, SLIDES.y, proximity) * (1.0 + uWind) * wave) * uPixelSize;
  vec4 town = sampleLayer(uReflections, toTownUv(vec2(x, vView.y)));
  vec3 sky = sampleLayer(uSky, toFrameUv(vec2(x, uWaterline + (uWaterline - vView.y) / SKY_FORESHORTENING))).rgb;

  if (swatch.role == ROLE_WATER) fragmentColor = vec4(shadeWater(swatch, town, sky, cell, proximity), 1.0);
  else if (isIce) fragmentColor = shadeIce(town, sky, cell, proximity);
  else fragmentColor = swatch.role == ROLE_STREET ? shadeWetStreet(town, sky) : vec4(0.0);
}
