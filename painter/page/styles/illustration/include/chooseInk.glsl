// Chooses the ink of a surface before any light falls on it.
#include "../../../shaders/include/landscape.glsl"
#include "print.glsl"

const int INK_LOOKUP_SIZE = 32;
// A poster exaggerates, so a dull colour takes the vivid ink of its hue.
const float SATURATION_GAIN = 1.35;
const vec3 SNOW_INK = vec3(0.98, 0.99, 1.0);
const vec3 ICE_INK = vec3(0.8, 0.92, 0.97);
const vec3 ROAD_INK = vec3(0.7, 0.68, 0.8);
const vec3 WHEAT_INK = vec3(0.97, 0.8, 0.38);
const vec3 PASTURE_INK = vec3(0.24, 0.58, 0.39);
const vec3 FURROW_SHADE = vec3(0.14, 0.13, 0.08);
const float LAWN_PATCH_FREQUENCY = 0.11;
const float FURROWS_PER_FIELD = 8.0;

uniform sampler2D uInkLookup;
// 0 where the land around the town is parkland.
uniform float uIsFarmed;

vec3 findNearestInk(vec3 color) {
  vec3 vivid = saturate(mix(vec3(getLuminance(color)), color, SATURATION_GAIN));
  ivec3 cell = ivec3(vivid * float(INK_LOOKUP_SIZE - 1) + 0.5);
  return texelFetch(uInkLookup, ivec2(cell.r + cell.g * INK_LOOKUP_SIZE, cell.b), 0).rgb;
}

// Fields are plain, wheat or pasture, and some are ploughed in rows. Sand has only the rows, and parkland only the tones.
vec3 printField(Surface surface, vec3 ink) {
  vec2 point = toFieldPoint(surface.position);
  float crop = getCellNoise(point);
  bool isSand = surface.material == MATERIAL_SAND;
  if (!isSand && crop > 0.72) ink = mix(ink, WHEAT_INK, 0.3 + 0.5 * uIsFarmed);
  if (!isSand && crop < 0.35) ink = mix(ink, PASTURE_INK, 0.6);

  bool isPloughed = fract(crop * 13.0) > 0.45 && (isSand || uIsFarmed > 0.0);
  float across = fract(crop * 7.0) > 0.5 ? point.x : point.y;
  return ink * (1.0 - float(isPloughed) * getLineCoverage(across * FURROWS_PER_FIELD, 1.0, 0.3) * FURROW_SHADE);
}

// A lawn that fills the foreground is printed in three inks, whose patches end in dots.
vec3 printLawn(Surface surface, vec3 ink, vec2 view) {
  float patchTone = getNoise(surface.position.xz * LAWN_PATCH_FREQUENCY + uSeedOffset) - 0.5;
  vec3 patchInk = patchTone > 0.0 ? mix(ink, WHEAT_INK, 0.35) : mix(ink, PASTURE_INK, 0.7);
  return mix(ink, patchInk, getDotCoverage(view, COARSE_PITCH, abs(patchTone) * 9.0 - 0.8));
}

// Water keeps the colour of its place, under more of the sky the duller or lower the light is.
vec3 mixWaterInk(vec3 color) {
  float lowLight = saturate(uDarkness * 8.0) * (1.0 - 0.5 * uOvercast);
  vec3 vivid = saturate(mix(vec3(getLuminance(color)), color, SATURATION_GAIN) * 1.1);
  return mix(vivid, uSkyInks[6], 0.3 + 0.25 * max(uOvercast, uFrost) + 0.4 * lowLight);
}

vec3 chooseInk(Surface surface, vec2 view) {
  vec3 ink = findNearestInk(surface.color);
  // Glass mirrors the sky, which also keeps a street of towers from competing with the landmarks.
  if (isGlass(surface) && surface.kind == KIND_HOUSE) ink = mix(uKeyInk, uSkyInks[4], getLuminance(ink) < 0.42 ? 0.3 : 0.9);
  if (surface.material == MATERIAL_PAVING) ink = mix(surface.color, uPaperInk, 0.6);
  if (surface.material == MATERIAL_ROAD) ink = mix(surface.color, ROAD_INK, 0.4);
  if (surface.material == MATERIAL_ICE) ink = mix(ICE_INK, uSkyInks[4], 0.3);
  if (isCountryside(surface)) ink = printField(surface, ink);
  if (isPerspective() && surface.material == MATERIAL_GRASS && surface.kind == KIND_GROUND) ink = printLawn(surface, ink, view);
  bool isPaved = isStreet(surface) || (surface.kind == KIND_GROUND && surface.material == MATERIAL_STONE);
  if (isPaved) ink = mix(ink, uSkyInks[5], 0.8 * uWetness);
  if (isWater(surface)) ink = mixWaterInk(surface.color);

  float patchNoise = getPatchNoise(surface);
  ink = mix(ink, ICE_INK, max(getFrostCoverage(surface, 0.6), getIceCoverage(surface, patchNoise)));
  return mix(ink, SNOW_INK, getDotCoverage(view, FINE_PITCH, getSnowCoverage(surface, patchNoise)));
}
