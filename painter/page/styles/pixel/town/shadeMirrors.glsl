// Water, ice and wet streets for one frame. They mirror the town and the sky in rows of pixels that slide against each other.

#include "../../../shaders/include/ground.glsl"
#include "../include/distance.glsl"
#include "../include/palette.glsl"

// In pixels.
const float RIPPLE_SPACING = 13.0;
// In pixels, at the horizon and at the bottom of the picture.
const vec2 SLIDES = vec2(0.6, 4.0);
// In scene units below the water.
const float WATERFALL_LENGTH = 30.0;
const vec3 WET_TINT = vec3(0.52, 0.58, 0.74);
const float DEPTH_STEPS = 6.0;
const float ORTHOGRAPHIC_PROXIMITY = 0.15;

uniform sampler2D uSwatches;
uniform sampler2D uTown;
uniform sampler2D uMirrors;
uniform vec2 uDiscCenter;

// Short level strokes that grow and shrink.
bool isOnRipple(vec2 cell) {
  vec2 stroke = vec2((cell.x + getCellNoise(cell.yy) * 40.0) / RIPPLE_SPACING, cell.y);
  float random = getCellNoise(stroke);
  float halfLength = (2.4 + 1.6 * uWind) * sin(TAU * (uPhase * 2.0 + random * 29.0));
  return random > 0.76 - 0.12 * uWind && abs(fract(stroke.x) - 0.5) * RIPPLE_SPACING < halfLength;
}

bool isOnGlitter(vec2 cell, float proximity) {
  float halfWidth = mix(4.0, 13.0, proximity) * (0.4 + getCellNoise(cell.yy + 5.0));
  bool isBelowDisc = abs(vView.x - uDiscCenter.x) < halfWidth && max(uSunVisibility, uMoonVisibility) > 0.5;
  return isPerspective() && isBelowDisc && isOnRipple(vec2(cell.x * 0.8, cell.y + 77.0));
}

// A random number for each level dash, which is longer near the camera.
float getDashNoise(vec2 cell, float proximity) {
  return getCellNoise(vec2(cell.x / floor(mix(5.0, 18.0, proximity)) + getCellNoise(cell.yy) * 7.0, cell.y));
}

// `roughness` scales how far rows slide sideways, and how far dashes stretch the reflection.
vec4 readMirror(vec2 cell, float proximity, float roughness) {
  float wave = sin(sqrt(proximity) * 150.0 + cell.y * float(!isPerspective()) + getCellNoise(cell.yy) * 2.0 - uPhase * TAU * 3.0);
  vec2 slide = vec2(wave, (getDashNoise(cell, proximity) - 0.5) * 3.0) * mix(SLIDES.x, SLIDES.y, proximity) * roughness;
  vec2 view = vView + round(slide) * uPixelSize;
  return sampleLayer(uMirrors, toTownUv(readSwatch(uSwatches, view).role == readSwatch(uSwatches, vView).role ? view : vView));
}

vec3 shadeWater(Swatch swatch, Surface surface, vec2 cell, float proximity) {
  vec4 mirrored = readMirror(cell, proximity, 0.45 + 0.4 * uWind);
  float depth = round((proximity + 0.2 * (getDashNoise(cell, proximity) - 0.5)) * DEPTH_STEPS) / DEPTH_STEPS;
  // Under a warm sky the water's own color would mix to grey.
  vec3 ownColor = getSwatchColor(Swatch(swatch.ramp, isPerspective() ? 2.25 : 2.5 + 0.5 * swatch.sun, 1.0, 0.0, ROLE_WATER));
  vec3 deepWater = mix(ownColor, getSkyColor(6.0), mix(0.4, 0.88, smoothRamp(-0.1, 0.1, uAirColor.r - uAirColor.b)));
  float opacity = isPerspective() ? mix(0.1, 0.56, depth) : 0.55;
  // Lights keep their strength after dark.
  opacity *= 1.0 - 0.7 * getNightFraction() * smoothRamp(0.55, 0.9, mirrored.r);
  vec3 color = mix(mirrored.rgb * mix(vec3(0.96, 0.9, 1.0), vec3(0.88, 0.86, 0.94), mirrored.a), deepWater, opacity);

  float offshore = surface.material == MATERIAL_WATER ? getOffshoreDistance(surface.position.xz) : 3.0;
  bool isFoam = offshore < 0.75 + 0.45 * sin(uPhase * TAU * 2.0 + surface.position.x * 0.4 + surface.position.z * 0.3);
  bool isRipple = mod(cell.y, 2.0) == 0.0 && isOnRipple(vec2(cell.x / mix(1.0, 2.6, proximity), cell.y));
  if (isRipple || isFoam) color = mix(color, getSkyColor(1.0), isFoam ? 0.6 : 0.3 + 0.25 * uWind);
  if (mirrored.a == 0.0 && isOnGlitter(cell, proximity)) color = mix(getSkyColor(0.0), vec3(1.0, 0.97, 0.84), 0.6);
  return applyDistanceFade(color, surface, cell, true);
}

// Ice is a still mirror between drifts of snow.
vec3 shadeIce(Swatch swatch, Surface surface, vec2 cell, float proximity) {
  float drift = getFractalNoise(vec2(vView.x * 0.03, sqrt(proximity) * 22.0) + uSeedOffset) + 0.06 * getDashNoise(cell, proximity);
  vec3 snow = getSwatchColor(Swatch(RAMP_SNOW, drift > 0.66 ? 5.75 : 4.75, swatch.sun, 0.0, ROLE_PLAIN));
  vec3 ice = mix(readMirror(cell, proximity, 0.0).rgb, getSwatchColor(Swatch(RAMP_BLUE, 4.0, 0.5, 0.0, ROLE_PLAIN)), 0.35);
  return applyDistanceFade(mix(ice, snow, drift > 0.61 ? 1.0 : drift > 0.54 ? 0.3 : 0.0), surface, cell, true);
}

vec3 shadeWetStreet(Surface surface, vec2 cell, float proximity) {
  float dash = getDashNoise(cell, proximity);
  bool isPuddle = getNoise(surface.position.xz * vec2(0.3, 0.2)) + 0.14 * dash > 0.98 - 0.36 * uWetness;
  vec3 mirrored = readMirror(cell, proximity, isPuddle ? 0.15 : 0.3).rgb;
  float warmth = smoothRamp(0.0, 0.35, mirrored.r - mirrored.b);
  float reflectance = (isPuddle ? 0.6 : 0.3 + 0.14 * round(dash)) + 0.28 * warmth;
  return mix(sampleLayer(uTown, toTownUv(vView)).rgb * mix(WET_TINT, vec3(0.8), uDarkness), mirrored, reflectance * uWetness);
}

vec4 shadeWaterfall(Swatch swatch, Surface surface, vec2 cell) {
  float drop = (uWaterLevel - surface.position.y) / WATERFALL_LENGTH;
  float column = getCellNoise(vec2(cell.x / 2.0, 3.0));
  float streak = fract(cell.y / 30.0 + uPhase * 6.0 + column * 7.0);
  float shade = 3.0 + step(0.1, drop) + floor(step(streak, 0.3) + drop * 1.1 + column * 0.5);
  vec3 color = mix(getSwatchColor(Swatch(swatch.ramp, shade, 1.0, 0.0, ROLE_WATER)), getSkyColor(2.0), 0.3);
  return drop + 0.25 * streak + 0.2 * column > 1.15 ? vec4(0.0) : vec4(color, 1.0);
}

void main() {
  vec2 cell = getCell(vView);
  Swatch swatch = readSwatch(uSwatches, vView);
  Surface surface = readSurface(toTexel(vView));
  float bottom = uFrameArea.y - uFrameArea.w * 0.5;
  float proximity = isPerspective() ? saturate((uHorizonLevel - vView.y) / (uHorizonLevel - bottom)) : ORTHOGRAPHIC_PROXIMITY;

  if (swatch.role == ROLE_WATER) fragmentColor = vec4(shadeWater(swatch, surface, cell, proximity), 1.0);
  else if (swatch.role == ROLE_ICE) fragmentColor = vec4(shadeIce(swatch, surface, cell, proximity), 1.0);
  else if (swatch.role == ROLE_WATERFALL) fragmentColor = shadeWaterfall(swatch, surface, cell);
  else fragmentColor = swatch.role == ROLE_STREET && uWetness > 0.0 ? vec4(shadeWetStreet(surface, cell, proximity), 1.0) : vec4(0.0);
}
