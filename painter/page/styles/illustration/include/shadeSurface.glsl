// Prints a surface with one of the town's inks, at one of two light levels.

#include "../../../shaders/include/landscape.glsl"
#include "../../../shaders/include/shadow.glsl"
#include "../../../shaders/include/weathering.glsl"
#include "print.glsl"

const int INK_LOOKUP_SIZE = 32;
// A poster exaggerates, so a dull colour takes the vivid ink of its hue.
const float SATURATION_GAIN = 1.35;
const vec3 SNOW_INK = vec3(0.98, 0.99, 1.0);
const vec3 ICE_INK = vec3(0.8, 0.92, 0.97);
const vec3 MOONLIGHT_INK = vec3(0.46, 0.66, 1.1);
const vec3 WHEAT_INK = vec3(0.97, 0.8, 0.38);
const vec3 PASTURE_INK = vec3(0.24, 0.58, 0.39);

uniform sampler2D uInkLookup;
uniform sampler2D uLampLight;
// 0 where the land around the town is parkland.
uniform float uIsFarmed;

vec3 findNearestInk(vec3 color) {
  ivec3 cell = ivec3(saturate(mix(vec3(getLuminance(color)), color, SATURATION_GAIN)) * float(INK_LOOKUP_SIZE - 1) + 0.5);
  return texelFetch(uInkLookup, ivec2(cell.r + cell.g * INK_LOOKUP_SIZE, cell.b), 0).rgb;
}

// Fields are plain, wheat or pasture, and some are ploughed in rows. Sand has only the rows, and parkland only the tones.
vec3 printField(Surface surface, vec3 ink) {
  vec2 point = toFieldPoint(surface.position);
  float crop = getCellNoise(point);
  vec3 cropInk = crop > 0.72 ? mix(ink, WHEAT_INK, 0.3 + 0.5 * uIsFarmed) : mix(ink, PASTURE_INK, 0.6 * step(crop, 0.35));
  float rows = getLineCoverage((fract(crop * 7.0) > 0.5 ? point.x : point.y) * 8.0, 1.0, 0.3) * step(0.45, fract(crop * 13.0)) * max(uIsFarmed, float(surface.material == MATERIAL_SAND));
  return (surface.material == MATERIAL_SAND ? ink : cropInk) * (1.0 - rows * vec3(0.14, 0.13, 0.08));
}

vec3 chooseInk(Surface surface, vec2 view) {
  vec3 ink = findNearestInk(surface.color);
  // Glass mirrors the sky, which also keeps a street of towers from competing with the landmarks.
  if (isGlass(surface) && surface.kind == KIND_HOUSE) ink = mix(uKeyInk, uSkyInks[4], 0.3 + 0.6 * step(0.42, getLuminance(ink)));
  if (surface.material == MATERIAL_PAVING) ink = mix(surface.color, uPaperInk, 0.6);
  if (surface.material == MATERIAL_ROAD) ink = mix(surface.color, vec3(0.7, 0.68, 0.8), 0.4);
  if (surface.material == MATERIAL_ICE) ink = mix(ICE_INK, uSkyInks[4], 0.3);
  if (isCountryside(surface)) ink = printField(surface, ink);
  if (isStreet(surface)) ink = mix(ink, uSkyInks[4], 0.6 * uWetness);
  if (isWater(surface)) ink = mix(ink, uSkyInks[6], 0.2 + 0.25 * max(uOvercast, uFrost) + 0.45 * saturate(uDarkness * 8.0) * (1.0 - 0.5 * uOvercast));
  float patchNoise = getPatchNoise(surface);
  ink = mix(ink, ICE_INK, max(getFrostCoverage(surface, 0.6), getIceCoverage(surface, patchNoise)));
  return mix(ink, SNOW_INK, getDotCoverage(view, FINE_PITCH, getSnowCoverage(surface, patchNoise)));
}

// 1 in the light and 0 in the shade. Curved surfaces pass from one to the other through dots.
float getLightLevel(Surface surface, vec2 view) {
  float facing = dot(surface.normal, uSunDirection);
  bool isNatural = surface.material == MATERIAL_FOLIAGE || surface.material == MATERIAL_ROCK;
  float lightLevel = getDotCoverage(view, FINE_PITCH, isNatural ? (facing - 0.2) * 2.6 : (facing - 0.08) * 7.0);
  // A lattice's shadows on itself would be noise.
  bool receivesShadow = surface.material != MATERIAL_METAL && surface.material != MATERIAL_CLOUD;
  return lightLevel * (receivesShadow ? max(step(0.5, getSunExposure(surface, 0.12)), 0.5 * uOvercast) : 1.0);
}

// Fades distant and fogbound things in flat steps.
vec3 applyAtmosphere(vec3 color, Surface surface, vec2 view) {
  float groundDepth = getGroundDepth(surface.position);
  bool isLandmark = surface.kind == KIND_LANDMARK || surface.kind == KIND_SKY;
  float remoteness = smoothRamp(14.0, -60.0, groundDepth) * (surface.kind == KIND_BACKDROP || isWater(surface) ? 0.2 : 0.12 + 0.5 * saturate(getOutskirtsDistance(surface.position)));
  float lowness = smoothRamp(26.0, 2.0, surface.position.y);
  float vapor = smoothRamp(62.0, -56.0, groundDepth) * (uFog * (0.5 + 0.35 * lowness) + 0.4 * uHaze + 0.26 * uMist * lowness);
  float fade = isLandmark ? vapor * 0.8 : remoteness + vapor - remoteness * vapor;
  return mix(color, uDistanceInk, min(screenTone(view, FINE_PITCH, fade * 6.0, 0.4) / 6.0, 0.9));
}

vec3 applyNightLights(vec3 color, vec3 ink, Surface surface, vec2 view) {
  float lampTone = getLuminance(sampleLayer(uLampLight, toTownUv(view)).rgb) * 7.0;
  color = mix(color, mix(ink * vec3(1.0, 0.8, 0.5), LAMP_INK, 0.2), min(screenTone(view, FINE_PITCH, lampTone, 0.7), 2.0) * 0.42 * smoothRamp(0.2, 1.0, uDarkness));
  float frontLight = getDotCoverage(view, FINE_PITCH, dot(surface.normal, FLOODLIGHT_DIRECTION) * 4.0 + 0.4);
  vec3 floodlitInk = mix(ink, vec3(1.0), 0.3) * surface.floodlight / max(getMaxChannel(surface.floodlight), 0.01);
  vec3 floodlit = mix(floodlitInk * vec3(0.72, 0.54, 0.68), mix(floodlitInk, sqrt(surface.floodlight) * vec3(1.0, 1.0, 0.8), 0.42) * 1.1, frontLight);
  return mix(color, floodlit, getNightLevel() * getFloodlightLevel(surface));
}

vec3 shadeSurface(Surface surface, vec2 view) {
  vec3 ink = chooseInk(surface, view);
  float lightLevel = getLightLevel(surface, view);
  // A blue overprint would turn warm inks grey, so their shade leans to red.
  vec3 shadeInk = uShadeInk * mix(vec3(0.78, 0.92, 0.98), vec3(1.1, 0.88, 0.9), saturate((ink.r - ink.b) * 8.0) * step(ink.g, ink.r));
  // Amber light would likewise turn water grey.
  vec3 lightInk = isWater(surface) ? vec3(getMaxChannel(uLightInk)) : uLightInk;
  float hatching = uPro * getLineCoverage(view.x * 0.5 + view.y * 0.86, 0.62, 0.3);
  vec3 color = ink * mix(shadeInk * (1.0 - 0.2 * hatching), lightInk, lightLevel);
  vec3 moonlit = mix(uKeyInk, MOONLIGHT_INK, getLuminance(ink) * getLuminance(ink) * (0.5 + 0.6 * lightLevel));
  color = applyNightLights(mix(color, moonlit, 0.72 * getNightLevel()), ink, surface, view);
  if (isEmitting(surface)) color = surface.material == MATERIAL_NEON ? surface.color : mix(uPaperInk, LAMP_INK, 0.6 + 0.4 * uDarkness);
  // After dark, lights shine through distance and fog.
  return mix(applyAtmosphere(color, surface, view), color, 0.8 * getNightLevel() * getGlowLevel(surface));
}
