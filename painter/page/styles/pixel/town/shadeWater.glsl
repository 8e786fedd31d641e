// Water, ice and waterfalls for one frame.

#include "../../../shaders/include/ground.glsl"
#include "../include/distance.glsl"
#include "../include/water.glsl"
#include "mirror.glsl"

// In pixels.
const float RIPPLE_SPACING = 13.0;
// In scene units below the water.
const float WATERFALL_LENGTH = 30.0;
const vec3 MIRRORED_TOWN_TINT = vec3(0.88, 0.86, 0.94);
const float DEPTH_STEPS = 6.0;

uniform vec2 uDiscCenter;

// Short level strokes that grow and shrink. Rain has few, since its streaks would cross them.
bool isOnRipple(vec2 cell) {
  vec2 stroke = vec2((cell.x + getCellNoise(cell.yy) * 40.0) / RIPPLE_SPACING, cell.y);
  float random = getCellNoise(stroke);
  float halfLength = (2.4 + 1.6 * uWind) * sin(TAU * (uPhase * 2.0 + random * 29.0));
  return random > 0.8 - 0.08 * uWind + 0.26 * uRainfall && abs(fract(stroke.x) - 0.5) * RIPPLE_SPACING < halfLength;
}

bool isOnGlitter(vec2 cell, float proximity) {
  float halfWidth = (isPerspective() ? mix(4.0, 13.0, proximity) : 14.0) * (0.4 + getCellNoise(cell.yy + 5.0));
  bool isBelowDisc = abs(vView.x - uDiscCenter.x) < halfWidth && max(uSunVisibility, uMoonVisibility) > 0.5;
  return isBelowDisc && isOnRipple(vec2(cell.x * 0.8, cell.y + 77.0));
}

vec3 shadeWater(Swatch swatch, Surface surface, vec4 mirrored, vec2 cell, float proximity) {
  float depth = round((proximity + 0.2 * (getDashNoise(cell, proximity) - 0.5)) * DEPTH_STEPS) / DEPTH_STEPS;
  vec3 deepWater = getDeepWaterColor(swatch.ramp, isPerspective() ? 2.25 : 2.5 + 0.5 * swatch.sun);
  float opacity = isPerspective() ? mix(0.1, 0.56, depth) : getOrthographicWaterOpacity();
  // Lights keep their strength after dark.
  opacity *= 1.0 - 0.7 * getNightFraction() * smoothRamp(0.55, 0.9, mirrored.r);
  vec3 color = mix(mirrored.rgb * mix(MIRRORED_SKY_TINT, MIRRORED_TOWN_TINT, mirrored.a), deepWater, opacity);

  float offshore = surface.material == MATERIAL_WATER ? getOffshoreDistance(surface.position.xz) : 3.0;
  bool isFoam = offshore < 0.75 + 0.45 * sin(uPhase * TAU * 2.0 + surface.position.x * 0.4 + surface.position.z * 0.3);
  bool isRipple = mod(cell.y, 2.0) == 0.0 && isOnRipple(vec2(cell.x / mix(1.0, 2.6, proximity), cell.y));
  if (isRipple || isFoam) color = mix(color, getSkyColor(1.0), isFoam ? 0.6 : 0.3 + 0.25 * uWind);
  if (mirrored.a == 0.0 && isOnGlitter(cell, proximity)) color = mix(getSkyColor(0.0), vec3(1.0, 0.97, 0.84), 0.6);
  return color;
}

// Ice is a still mirror between drifts of snow.
vec3 shadeIce(Swatch swatch, vec3 mirrored, vec2 cell, float proximity) {
  float drift = 0.2 + 0.56 * getNoise(vec2(vView.x * 0.04, isPerspective() ? sqrt(proximity) * 26.0 : vView.y * 0.16) + uSeedOffset) + 0.08 * getDashNoise(cell, proximity);
  vec3 snow = getSwatchColor(Swatch(RAMP_SNOW, drift > 0.66 ? 5.75 : 4.75, swatch.sun, 0.0, ROLE_PLAIN));
  vec3 ice = mix(mirrored, getSwatchColor(Swatch(RAMP_BLUE, 4.0, 0.5, 0.0, ROLE_PLAIN)), 0.35);
  return mix(ice, snow, drift > 0.61 ? 1.0 : drift > 0.54 ? 0.3 : 0.0);
}

vec4 shadeWaterfall(Swatch swatch, Surface surface, vec2 cell) {
  float drop = (uWaterLevel - surface.position.y) / WATERFALL_LENGTH;
  float column = getCellNoise(vec2(cell.x, 3.0));
  float streak = fract(cell.y / 44.0 + uPhase * 6.0 + column * 7.0);
  float foam = floor(step(streak, 0.35) + step(drop, 0.04) * 2.0 + drop * 2.2 + column * 1.2) / 4.0;
  vec3 water = mix(getOrthographicSkyReflection(vView), getDeepWaterColor(swatch.ramp, 3.5), 0.5);
  vec3 color = mix(water, getSwatchColor(Swatch(RAMP_BLUE, LIGHTEST_SHADE, 1.0, 0.0, ROLE_WATER)) * 1.1, saturate(foam));
  return drop + 0.25 * streak + 0.35 * column > 1.2 ? vec4(0.0) : vec4(color, 1.0);
}

void main() {
  vec2 cell = getCell(vView);
  Swatch swatch = readSwatch(uSwatches, vView);
  Surface surface = readSurface(toTexel(vView));
  float proximity = getProximity();
  vec4 mirrored = readMirror(cell, proximity, swatch.role == ROLE_WATER ? 0.45 + 0.4 * uWind : 0.0);
  vec3 color = swatch.role == ROLE_ICE ? shadeIce(swatch, mirrored.rgb, cell, proximity) : shadeWater(swatch, surface, mirrored, cell, proximity);
  fragmentColor = vec4(applyDistanceFade(color, surface, cell, isPerspective() && uFog == 0.0), 1.0) * float(swatch.role == ROLE_WATER || swatch.role == ROLE_ICE);
  if (swatch.role == ROLE_WATERFALL) fragmentColor = shadeWaterfall(swatch, surface, cell);
}
