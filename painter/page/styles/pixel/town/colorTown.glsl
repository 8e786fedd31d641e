// Colours the town for one frame: water ripples and falls, streets shine in rain, leaves rustle and icicles hang.

#include "../../../shaders/include/ground.glsl"
#include "../../../shaders/include/passingShadow.glsl"
#include "../include/distance.glsl"
#include "../include/grid.glsl"
#include "../include/palette.glsl"
#include "chosenTexels.glsl"
#include "ripples.glsl"

// In scene units below the water.
const float WATERFALL_LENGTH = 30.0;
const vec3 PASSING_SHADOW_TINT = vec3(0.8, 0.83, 0.92);

uniform sampler2D uSwatches;
// The swatches that level surfaces mirror.
uniform sampler2D uReflections;
uniform float uFlash;

// Rows of a reflection slide against each other.
Swatch readReflection(vec2 cell) {
  return readSwatch(uReflections, vView + vec2(round(1.2 * sin(cell.y * 1.3 + uPhase * TAU * 3.0)) * uPixelSize, 0.0));
}

Swatch animateWater(Swatch swatch, Surface surface, vec2 cell) {
  float offshore = surface.material == MATERIAL_WATER ? getOffshoreDistance(surface.position.xz) : 3.0;
  Swatch mirrored = readReflection(cell);
  bool isDeep = ditherToInteger(offshore / 18.0, 0.12, cell) > 0.0;
  bool isFoam = offshore < 0.75 + 0.45 * sin(uPhase * TAU * 2.0 + surface.position.x * 0.4 + surface.position.z * 0.3);
  if (isFoam || isOnRipple(cell)) swatch.shade += isFoam || uGale > 0.0 ? 2.0 : 1.0;
  else if (isDeep || mirrored.role != ROLE_SKY) swatch.shade = max(2.0, swatch.shade - 1.0);
  if (mirrored.light >= LIGHT_LAMP && mod(cell.y, 2.0) == 0.0 && uDarkness > 0.3) return Swatch(RAMP_GOLD, mirrored.shade - 1.0, LIGHT_OWN, ROLE_WATER);
  return swatch;
}

Swatch animateWaterfall(Swatch swatch, Surface surface, vec2 cell) {
  float drop = (uWaterLevel - surface.position.y) / WATERFALL_LENGTH;
  float column = getCellNoise(vec2(cell.x / 2.0, 3.0));
  float streak = fract(cell.y / 30.0 + uPhase * 6.0 + column * 7.0);
  swatch.shade = 3.0 + step(0.1, drop) + floor(step(streak, 0.3) + drop * 1.1 + column * 0.5);
  swatch.role = drop + 0.25 * streak + 0.2 * column > 1.15 ? ROLE_SKY : swatch.role;
  return swatch;
}

Swatch wetStreet(Swatch swatch, Surface surface, vec2 cell) {
  Swatch mirrored = readReflection(cell);
  if (mirrored.light == LIGHT_OWN && mod(cell.y, 2.0) == 0.0) return Swatch(mirrored.ramp, 3.0, LIGHT_OWN, ROLE_STREET);
  bool isPuddle = getNoise(surface.position.xz * 0.3) > 1.0 - 0.28 * uWetness;
  if (isPuddle) return Swatch(RAMP_SLATE, mirrored.role == ROLE_SKY ? 5.0 : 4.0, swatch.light, ROLE_STREET);
  swatch.shade = max(2.0, swatch.shade - 1.0);
  return swatch;
}

void main() {
  vec2 cell = getCell(vView);
  Surface surface = readSurface(findChosenTexel(vView));
  Swatch swatch = readSwatch(uSwatches, vView);
  if (swatch.role == ROLE_WATER) swatch = animateWater(swatch, surface, cell);
  if (swatch.role == ROLE_WATERFALL) swatch = animateWaterfall(swatch, surface, cell);
  if (swatch.role == ROLE_STREET && uWetness > 0.0 && !uIsSideView) swatch = wetStreet(swatch, surface, cell);

  // A gust passes through the crowns as a band in which their leaves shift by a pixel.
  Swatch upwind = readSwatch(uSwatches, vView - vec2(uWindSign * uPixelSize, 0.0));
  bool isInGust = fract((cell.x * uWindSign + cell.y) / 90.0 - uPhase * (2.0 + 4.0 * uWind)) < 0.4;
  if (swatch.role == ROLE_FOLIAGE && upwind.role == ROLE_FOLIAGE && isInGust) swatch = upwind;

  float icicleLength = 7.0 * pow(getCellNoise(vec2(cell.x / 3.0, 9.0)), 2.0) * (mod(cell.x, 3.0) == 1.0 ? 1.0 : 0.5);
  bool isIcicle = uIce > 0.0 && surface.material == MATERIAL_PLINTH && surface.position.y < -4.0 && surface.position.y > -5.6 - icicleLength;
  if (isIcicle) swatch = Swatch(RAMP_SNOW, 6.0 - mod(cell.x, 3.0), LIGHT_AMBIENT, ROLE_PLAIN);

  swatch.shade += swatch.light == LIGHT_AMBIENT && surface.normal.y > 0.3 && surface.normal.y < 0.95 ? step(0.6, uFlash) : 0.0;
  vec3 color = getSwatchColor(swatch);
  if (swatch.role == ROLE_WATER && swatch.light != LIGHT_OWN) color = mix(color, toDisplay(uSkyRamp[int(clamp(8.0 - swatch.shade, 0.0, 7.0))]), getWaterSkyFraction());
  color *= mix(vec3(1.0), PASSING_SHADOW_TINT, saturate(ditherToInteger(getPassingShadowDepth(vView) * 14.0, 1.0, cell)));
  color = applyDistanceFade(color, vView, swatch.light == LIGHT_OWN);
  fragmentColor = swatch.role == ROLE_SKY || isBeyondHorizon(vView) ? vec4(0.0) : vec4(color, 1.0);
}
