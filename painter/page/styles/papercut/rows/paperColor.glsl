// Chooses the paper that a surface is cut from. Alpha tells layerPaper.glsl how to treat it.
#include "../../../shaders/include/weathering.glsl"
#include "../include/paper.glsl"
#include "paperTags.glsl"

const vec3 PULP_COLOR = vec3(1.0, 0.96, 0.89);
const vec3 PATINA_COLOR = vec3(0.7, 0.96, 0.86);
const vec3 SHADED_SNOW_COLOR = vec3(0.74, 0.8, 0.95);
const vec3 LANDMARK_GLASS_TINT = vec3(0.56, 0.66, 0.8);
// Keeps the panes of a black tower apart from its frame.
const vec3 DARKEST_GLASS = vec3(0.2, 0.27, 0.4);
const vec3 WINDOW_LIGHT = vec3(1.0, 0.85, 0.48);
const vec3 LAMPLIGHT_TINT = vec3(0.74, 0.62, 0.66);
// Deeper, so that it shows in a floodlit wall.
const vec3 HALL_LIGHT = vec3(1.0, 0.66, 0.2);
// How much of the sky's colour the distance takes, and the furthest houses of the town.
const float DISTANCE_FADE = 0.34;
const float DISTANCE_FADE_PER_UNIT = 0.001;
const float HOUSE_FADE = 0.62;
// Houses within this depth of the promenade keep their colour.
const float PROMENADE_THICKNESS = 50.0;
// Fog starts at most this far in front of the promenade.
const float MAX_VEILED_FOREGROUND = 130.0;

// The z of the town's back, of its nearest houses and of the nearest row.
uniform float uTownDepth;
uniform float uPromenadeDepth;
uniform float uFrontDepth;

// Faces that turn away from the lamp are cut from a darker paper.
float getFoldShade(vec3 normal) {
  if (normal.x > 0.6 || normal.y < -0.6) return 0.8;
  return normal.x < -0.8 ? 0.88 : 1.0;
}

// Separates a landmark from its background: the town's ground is darker than its stone and patina, and its glass is darker than the sky.
vec3 applyEmphasis(vec3 color, Surface surface) {
  if (surface.kind == KIND_GROUND && surface.position.z < uPromenadeDepth) return color * mix(vec3(0.96), color, 0.22);
  if (surface.kind != KIND_LANDMARK) return mix(color, PULP_COLOR, 0.06);
  if (surface.material == MATERIAL_CURTAIN_WALL) return max(color * LANDMARK_GLASS_TINT, DARKEST_GLASS);
  bool isDarkPatina = surface.material == MATERIAL_ROOF && color.g > max(color.r, color.b) + 0.04 && color.g < 0.66;
  if (isDarkPatina) return mix(color, PATINA_COLOR, 0.4);
  float saturation = mix(1.12, 0.85, getBacklighting());
  return mix(vec3(getLuminance(color)), color, saturation);
}

vec3 applyWinter(vec3 color, Surface surface) {
  bool isLand = surface.material == MATERIAL_GRASS || surface.material == MATERIAL_SAND;
  bool isPavement = surface.material == MATERIAL_PAVING && surface.kind == KIND_GROUND;
  bool shedsSnow = surface.material == MATERIAL_METAL || surface.material == MATERIAL_ROCK || surface.kind == KIND_PROP;
  bool isRoof = surface.normal.y > 0.3 && !shedsSnow;

  float whiteness = isLand || isPavement ? smoothRamp(0.4, 0.75, getLuminance(color)) : 0.85;
  float frost = isLand || surface.kind == KIND_PLANT ? 0.42 * uFrost * uFrost : 0.0;
  float snow = uSnowCover * max(0.96 * float(isLand || isRoof), 0.8 * float(isPavement));
  return mix(color, mix(SHADED_SNOW_COLOR, SNOW_COLOR, whiteness), max(frost, snow));
}

vec3 applyLight(vec3 color, Surface surface) {
  vec3 tint = toDisplay(uLitTint);
  vec3 dayTint = mix(tint, vec3(1.0), 0.3);
  bool isLamplit = surface.kind == KIND_PROP || surface.material == MATERIAL_PAVING || surface.material == MATERIAL_FABRIC;
  vec3 nightTint = isLamplit && surface.position.z > uTownDepth ? LAMPLIGHT_TINT : tint * 0.9;
  // Under a deck the land takes the sky's muted paper, which leaves the landmark the warmest thing.
  bool isLand = surface.kind == KIND_GROUND || surface.kind == KIND_PLANT;
  if (isLand) color = mix(color, uSkyPapers[4] * (0.5 + getLuminance(color)), (0.2 * uOvercast + 0.16 * uWetness) * (1.0 - getBacklighting()));
  vec3 lit = color * mix(dayTint, nightTint, getBacklighting());

  // Dark ironwork needs more light than stone.
  vec3 reflectance = surface.material == MATERIAL_METAL ? mix(color, vec3(1.0), 0.22) * 1.35 : mix(color, vec3(1.0), 0.14) * 1.04;
  return mix(lit, max(lit, reflectance * sqrt(surface.floodlight)), getBacklighting());
}

// At dawn and dusk, green or teal would mix with the sky to grey, so they take the sky's own colours.
bool isSkyWarm() {
  return uSkyPapers[3].r > uSkyPapers[3].g + 0.04;
}

vec3 mirrorSky(vec3 color, Surface surface) {
  float lightness = smoothRamp(0.3, 0.9, getLuminance(surface.color)) * 2.0;
  vec3 deepSky = mix(uSkyPapers[7], uSkyPapers[4], saturate(lightness));
  vec3 sky = mix(deepSky, uSkyPapers[2], saturate(lightness - 1.0));
  return mix(color, sky, isSkyWarm() ? 0.88 : 0.45);
}

float getDistanceFade(Surface surface) {
  float beyondTown = uTownDepth - surface.position.z;
  if (beyondTown < 0.0) {
    float depthFraction = (uPromenadeDepth - PROMENADE_THICKNESS - surface.position.z) / (uPromenadeDepth - uTownDepth);
    return surface.kind == KIND_HOUSE ? HOUSE_FADE * saturate(depthFraction) : 0.0;
  }
  float fade = DISTANCE_FADE + beyondTown * DISTANCE_FADE_PER_UNIT;
  if (surface.kind == KIND_PROP) return 0.0;
  if (surface.kind == KIND_BACKDROP || surface.material == MATERIAL_SNOW) return fade * 0.25;
  return surface.kind == KIND_HOUSE ? fade * 1.85 : fade;
}

// The distance takes on the colour of the sky, and every row that of the fog or haze in front of it.
vec3 applyAir(vec3 color, Surface surface) {
  float fade = getDistanceFade(surface);
  vec3 warmDistance = mix(color, mix(uSkyPapers[7], uSkyPapers[3], getLuminance(color)), saturate(fade * 1.6));
  vec3 coolDistance = mix(color, mix(uSkyPapers[4], uSkyPapers[5], 0.5), fade);

  float veilStart = min(uFrontDepth, uPromenadeDepth + MAX_VEILED_FOREGROUND);
  float depthFraction = (veilStart - surface.position.z) / (veilStart - uTownDepth);
  float veil = (uFog * 0.58 + uHaze * 0.42) * saturate(depthFraction * 1.3 - 0.3);
  if (surface.kind == KIND_LANDMARK) veil *= 0.45;
  return mix(isSkyWarm() ? warmDistance : coolDistance, uVellum, veil);
}

bool isGlowing(Surface surface) {
  bool isLamp = surface.material == MATERIAL_LAMP || surface.material == MATERIAL_NEON;
  // By day, lit windows in the distance or in a glass tower would only be speckles.
  if ((surface.position.z < uTownDepth || surface.material == MATERIAL_CURTAIN_WALL) && uDarkness < 0.8) return false;
  return isLitWindow(surface) || (isLamp && uLampLevel * surface.emission > 0.25);
}

vec3 getGlowColor(Surface surface) {
  if (surface.material == MATERIAL_NEON) return surface.color;
  return surface.kind == KIND_LANDMARK ? HALL_LIGHT : WINDOW_LIGHT;
}

vec4 choosePaper(Surface surface, vec3 baseColor) {
  if (isGlowing(surface)) return vec4(getGlowColor(surface), TAG_GLOWING);
  vec3 color = applyEmphasis(baseColor, surface);
  color = applyWinter(color, surface);
  color = applyLight(color, surface);
  if (surface.material == MATERIAL_WATER) color = mirrorSky(color, surface);
  color = applyAir(color, surface);

  bool isSwept = surface.kind == KIND_PROP || surface.material == MATERIAL_METAL || surface.material == MATERIAL_ROAD;
  return vec4(color, canHoldSnow(surface) && !isSwept ? TAG_HOLDS_SNOW : TAG_PLAIN);
}
