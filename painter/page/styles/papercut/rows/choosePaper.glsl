// Gives each face of a mesh one flat paper colour. Alpha tells layerPaper.glsl how to treat it.

#include "../../../shaders/include/weathering.glsl"
#include "../include/paper.glsl"
#include "paperTags.glsl"

const vec3 PULP_COLOR = vec3(1.0, 0.96, 0.89);
const vec3 PATINA_COLOR = vec3(0.7, 0.96, 0.86);
const vec3 LANDMARK_GLASS_TINT = vec3(0.56, 0.66, 0.8);
const vec3 WINDOW_LIGHT = vec3(1.0, 0.85, 0.48);
// Deeper, so that it shows in a floodlit wall.
const vec3 HALL_LIGHT = vec3(1.0, 0.66, 0.2);
// A solid hill is cut into sheets this far apart, like a contour model.
const float CONTOUR_INTERVAL = 4.0;

// The z of the town's back, of its nearest houses and of the nearest row.
uniform float uTownDepth;
uniform float uPromenadeDepth;
uniform float uFrontDepth;

bool isLandform(Surface surface) {
  bool isGroundCover = surface.material == MATERIAL_ROCK || surface.material == MATERIAL_GRASS || surface.material == MATERIAL_SNOW;
  return isGroundCover && surface.normal.y < 0.9 && (surface.kind == KIND_LANDMARK || surface.kind == KIND_BACKDROP);
}

// Evens out a landform's facets, so that each of its sheets has one tone, or three where it is creased rock.
vec3 getContourColor(Surface surface, float contourIndex) {
  float luminance = surface.material == MATERIAL_SNOW ? 0.94 : surface.material == MATERIAL_ROCK ? 0.62 : 0.5;
  float crease = surface.material == MATERIAL_ROCK ? 0.07 * clamp(round(surface.normal.x * 2.4), -1.0, 1.0) : 0.0;
  return surface.color / getLuminance(surface.color) * (luminance + 0.06 * mod(contourIndex, 2.0) - crease);
}

// Faces that turn away from the lamp are cut from a darker paper.
float getFoldShade(vec3 normal) {
  return normal.x > 0.6 || normal.y < -0.6 ? 0.8 : normal.x < -0.8 ? 0.88 : 1.0;
}

// Separates a landmark from its background: the town's ground is darker than its stone and patina, and its glass is darker than the sky.
vec3 applyEmphasis(vec3 color, Surface surface) {
  if (surface.kind == KIND_GROUND && surface.position.z < uPromenadeDepth) return color * mix(vec3(0.96), color, 0.22);
  if (surface.kind != KIND_LANDMARK) return mix(color, PULP_COLOR, 0.06);
  if (surface.material == MATERIAL_CURTAIN_WALL) return color * LANDMARK_GLASS_TINT;
  bool isDarkPatina = surface.material == MATERIAL_ROOF && color.g > max(color.r, color.b) + 0.04 && color.g < 0.66;
  return isDarkPatina ? mix(color, PATINA_COLOR, 0.4) : mix(vec3(getLuminance(color)), color, mix(1.12, 0.85, getBacklighting()));
}

vec3 applyWinter(vec3 color, Surface surface) {
  bool isLand = surface.material == MATERIAL_GRASS || surface.material == MATERIAL_SAND;
  bool isRoof = surface.normal.y > 0.3 && surface.material != MATERIAL_METAL && surface.material != MATERIAL_ROCK && surface.kind != KIND_PROP;
  vec3 snowColor = mix(vec3(0.74, 0.8, 0.95), SNOW_COLOR, isLand ? smoothRamp(0.4, 0.75, getLuminance(color)) : 0.85);
  float frost = uFrost * uFrost * (isLand || surface.kind == KIND_PLANT ? 0.42 : 0.0);
  return mix(color, snowColor, max(frost, isLand || isRoof ? uSnowCover * 0.96 : 0.0));
}

vec3 applyLight(vec3 color, Surface surface) {
  float night = getBacklighting();
  vec3 lit = color * mix(mix(toDisplay(uLitTint), vec3(1.0), 0.3), toDisplay(uLitTint) * (surface.kind == KIND_PROP ? 1.25 : 0.86), night);
  vec3 floodlit = mix(color, vec3(1.0), surface.material == MATERIAL_METAL ? 0.22 : 0.08) * sqrt(surface.floodlight) * (surface.material == MATERIAL_METAL ? 1.35 : 0.95);
  return mix(lit, max(lit, floodlit), night);
}

// At dawn and dusk, green or teal would mix with the sky to grey, so they take the sky's own colours.
bool isSkyWarm() {
  return uSkyPapers[3].r > uSkyPapers[3].g + 0.04;
}

// The distance takes on the colour of the sky, and every row that of the fog or haze in front of it.
vec3 applyAir(vec3 color, Surface surface) {
  float beyondTown = uTownDepth - surface.position.z;
  float remoteness = beyondTown < 0.0 || surface.kind == KIND_PROP ? 0.0 : 0.34 + beyondTown * 0.001;
  remoteness *= surface.kind == KIND_BACKDROP || surface.material == MATERIAL_SNOW ? 0.25 : surface.kind == KIND_HOUSE ? 1.85 : 1.0;
  if (surface.kind == KIND_HOUSE && beyondTown < 0.0) remoteness = 0.62 * saturate((uPromenadeDepth - 30.0 - surface.position.z) / (uPromenadeDepth - uTownDepth));
  if (isSkyWarm()) color = mix(color, mix(uSkyPapers[7], uSkyPapers[3], getLuminance(color)), saturate(remoteness * 1.6));
  vec3 distant = mix(color, mix(uSkyPapers[4], uSkyPapers[5], 0.5), isSkyWarm() ? 0.0 : remoteness);
  float veil = (uFog * 0.58 + uHaze * 0.42) * saturate((uFrontDepth - surface.position.z) / (uFrontDepth - uTownDepth) * 1.3 - 0.3);
  return mix(distant, uVellum, veil * (surface.kind == KIND_LANDMARK ? 0.45 : 1.0));
}

bool isGlowing(Surface surface) {
  bool isLamp = surface.material == MATERIAL_LAMP || surface.material == MATERIAL_NEON;
  // By day, lit windows in the distance or in a glass tower would only be speckles.
  if ((surface.position.z < uTownDepth || surface.material == MATERIAL_CURTAIN_WALL) && uDarkness < 0.8) return false;
  return isLitWindow(surface) || (isLamp && uLampLevel * surface.emission > 0.25);
}

void main() {
  Surface surface = getMeshSurface();
  float contourIndex = floor(surface.position.z / CONTOUR_INTERVAL);
  float depth = isLandform(surface) ? mix(surface.position.z, contourIndex * CONTOUR_INTERVAL, 0.98) : surface.position.z;
  gl_FragDepth = toBufferDepth(depth);

  vec3 color = isLandform(surface) ? getContourColor(surface, contourIndex) : surface.color * getFoldShade(surface.normal);
  color = applyLight(applyWinter(applyEmphasis(color, surface), surface), surface);
  if (surface.material == MATERIAL_WATER) {
    float lightness = smoothRamp(0.3, 0.9, getLuminance(surface.color)) * 2.0;
    vec3 mirroredSky = mix(mix(uSkyPapers[7], uSkyPapers[4], saturate(lightness)), uSkyPapers[2], saturate(lightness - 1.0));
    color = mix(color, mirroredSky, isSkyWarm() ? 0.88 : 0.45);
  }
  color = applyAir(color, surface);

  bool holdsSnow = canHoldSnow(surface) && surface.kind != KIND_PROP && surface.material != MATERIAL_METAL && surface.material != MATERIAL_ROAD;
  vec3 glowColor = surface.material == MATERIAL_NEON ? surface.color : surface.kind == KIND_LANDMARK ? HALL_LIGHT : WINDOW_LIGHT;
  fragmentColor = isGlowing(surface) ? vec4(glowColor, TAG_GLOWING) : vec4(color, holdsSnow ? TAG_HOLDS_SNOW : TAG_PLAIN);
}
