// Mixes the pigment of a surface: its local colour, a glaze of shade, and after dark either blue or lamplight, never both.
#include "../../../shaders/include/landscape.glsl"
#include "../../../shaders/include/shadowMap.glsl"
#include "../../../shaders/include/weathering.glsl"
#include "nightPigment.glsl"
#include "pigment.glsl"

const int SHADOW_TAP_COUNT = 4;
// Radians by which the paper's tooth turns the shadow's taps, which granulates its edge.
const float SHADOW_GRAIN = 25.0;
// The two ends of the temperature shift across a wall or a roof.
const vec3 WARM_SHIFT = vec3(0.6, 0.8, 1.15);
const vec3 COOL_SHIFT = vec3(1.15, 1.15, 0.72);

// What the picture is of gets the strongest pigment, however far away it stands.
bool isSubject(Surface surface) {
  return surface.kind == KIND_LANDMARK || surface.kind == KIND_BACKDROP || surface.kind == KIND_SKY;
}

vec3 mixStreetPigment(Surface surface, vec3 density) {
  vec3 wetGlaze = uSkyPigments[4] * 0.35 + VIOLET * 0.2;
  return density * (surface.material == MATERIAL_ROAD ? 0.42 : 0.22) + wetGlaze * uWetness * (isPerspective() ? 0.5 : 1.0);
}

vec3 mixGlassPigment(Surface surface, vec3 density) {
  float paneStrength = 0.4 + 1.1 * fract(surface.emission * 17.0);
  return mix(density, INDIGO * 0.7, 0.4) * (surface.kind == KIND_LANDMARK ? 1.4 : paneStrength);
}

// By day water shows some of its own colour. Seen at a low angle, it pales to that of the sky.
vec3 mixWaterPigment(Surface surface, vec3 density, float variation) {
  vec3 wash = mix(uWaterPigments[0], uWaterPigments[1], isPerspective() ? 0.4 + 0.45 * variation : variation) * 1.2;
  wash = mix(wash, density, 0.3 * (1.0 - saturate(uDarkness * 8.0)));
  float grazing = isPerspective() ? smoothRamp(60.0, 0.0, uHorizonHeight - projectPoint(surface.position).y) : 0.0;
  return mix(wash, uSkyPigments[3] * 0.8, 0.7 * grazing);
}

// `variation` is a noise from 0 to 1, with which a second pigment runs into the first.
vec3 mixLocalPigment(Surface surface, float variation) {
  vec3 density = removeGray(toDensity(surface.color), isSubject(surface) ? 0.22 : 0.3);
  // A transparent wash cannot get as dark as the model's paint.
  density /= 1.0 + 0.1 * getMaxChannel(density);

  vec3 leafPigment = mix(GAMBOGE + VIRIDIAN * 0.2, VIRIDIAN + GAMBOGE * 0.35, variation);
  vec3 grassPigment = mix(GAMBOGE * 0.9, VIRIDIAN * 0.7 + GAMBOGE * 0.4, variation);
  if (surface.material == MATERIAL_FOLIAGE && surface.color.g > surface.color.r) return mix(density, leafPigment, 0.5);
  if (surface.material == MATERIAL_GRASS) return mix(density, grassPigment, 0.45) * 0.85;
  if (isWater(surface)) return mixWaterPigment(surface, density, variation);
  if (isStreet(surface)) return mixStreetPigment(surface, density);
  if (isGlass(surface)) return mixGlassPigment(surface, density);
  bool isSolid = isWallOrRoof(surface) || surface.material == MATERIAL_METAL || surface.material == MATERIAL_ROCK;
  return isSolid ? mix(density * WARM_SHIFT, density * COOL_SHIFT + ROSE * 0.05, variation) : density;
}

// 1 in shade. The edge is wet on foliage and under cloud, and dry in sunshine.
float getShade(Surface surface, Paper paper) {
  float facing = getLightFacing(surface);
  float formShade = smoothRamp(0.24, 0.12, facing);
  if (surface.material == MATERIAL_FOLIAGE) formShade = smoothRamp(0.62, 0.2, facing + paper.roughness * 0.9);
  mat2 kernel = getRotation(paper.tooth * SHADOW_GRAIN) * (0.15 + 2.0 * uShadowSoftness);
  float castShade = surface.material == MATERIAL_METAL ? 0.0 : 1.0 - filterShadow(surface, kernel, SHADOW_TAP_COUNT);
  return max(formShade, castShade * (1.0 - 0.5 * uOvercast));
}

vec3 paintDaylight(Surface surface, vec3 local, float shade, float variation) {
  vec3 glaze = mix(VIOLET, COBALT, variation * 0.8) * (surface.kind == KIND_LANDMARK ? 1.12 : 1.0);
  if (surface.material == MATERIAL_FOLIAGE) glaze = INDIGO * 0.5;
  // Blue over yellow would be grey, so the glaze replaces some of the yellow.
  glaze.r *= 1.0 - 0.45 * saturate(local.b - local.r);
  vec3 shaded = local * vec3(0.9, 0.9, 0.8) + glaze + ROSE * uLightPigment.b * 0.55;
  float backgroundStrength = isPerspective() ? 0.92 : 0.72;
  vec3 lit = local * (isSubject(surface) ? 0.92 : backgroundStrength) + uLightPigment * 0.75;
  return mix(lit, shaded, shade);
}

// Distance and fog replace local colour with one cool wash, so that far things merge into a silhouette instead of fading away.
vec3 applyAtmosphere(vec3 density, Surface surface) {
  float distanceFade = isSubject(surface) ? 0.0 : getDistanceFade(surface.position, vec2(0.18, 0.73));
  if (isWater(surface) && isPerspective()) distanceFade *= 0.6;
  float vapor = smoothRamp(55.0, -45.0, getGroundDepth(surface.position)) * (0.85 * uFog + 0.45 * uHaze + 0.2 * uMist);
  vapor *= (isSubject(surface) ? 0.75 : 1.0) * (1.0 - getNightLevel() * getGlowLevel(surface));

  float strength = min(0.35 + getLuminance(density) * 1.1 + (isSubject(surface) ? 0.7 : 0.0), 1.8);
  // Thousands of far houses would be noise, so they run together into an even wash.
  if (isPerspective()) strength = mix(strength, 0.6 + 0.6 * uDarkness, distanceFade);
  return mix(density, uAirPigment * strength, distanceFade + vapor - distanceFade * vapor);
}

vec3 applyWinter(vec3 local, Surface surface) {
  float patchNoise = getPatchNoise(surface);
  float frost = max(min(1.25 * getFrostCoverage(surface, patchNoise), 1.0), getIceCoverage(surface, patchNoise));
  return mix(local, COBALT * 0.16, frost) * (1.0 - getSnowCoverage(surface, patchNoise));
}

vec3 paintSurface(Surface surface, vec2 view) {
  // Far windows go dark one by one, so that they do not outshine the landmarks.
  bool isDimmed = isPerspective() && !isSubject(surface) && fract(surface.emission * 31.0) < 0.9 * sqrt(getDistanceFade(surface.position, vec2(0.0)));
  if (isEmitting(surface) && !isDimmed) return mixEmittedPigment(surface);
  Paper paper = readPaper(view);
  float objectOffset = surface.kind == KIND_GROUND ? 0.0 : float(surface.objectId) * 7.3;
  float variation = smoothRamp(0.2, 0.8, getNoise(view * vec2(0.1, 0.17) + objectOffset) + paper.roughness * 0.35);
  vec3 local = applyWinter(mixLocalPigment(surface, variation), surface);
  float shade = getShade(surface, paper);
  vec3 day = paintDaylight(surface, local, shade, variation);
  vec3 night = HAS_LAMPS ? paintNight(surface, view, local, shade, variation) : day;
  return applyAtmosphere(mix(day, night, getNightLevel()), surface);
}
