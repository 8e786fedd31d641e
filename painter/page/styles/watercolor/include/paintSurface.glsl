// Mixes the pigment of a surface: its local colour, a glaze of shade, and after dark either blue or lamplight, never both.

#include "../../../shaders/include/landscape.glsl"
#include "../../../shaders/include/shadow.glsl"
#include "../../../shaders/include/weathering.glsl"
#include "pigment.glsl"

uniform sampler2D uLampLight;

// What the picture is of gets the strongest pigment, however far away it stands.
bool isSubject(Surface surface) {
  return surface.kind == KIND_LANDMARK || surface.kind == KIND_BACKDROP || surface.kind == KIND_SKY;
}

// `variation` is a noise from 0 to 1, with which a second pigment runs into the first.
vec3 mixLocalPigment(Surface surface, float variation) {
  vec3 density = removeGrey(toDensity(surface.color), isSubject(surface) ? 0.22 : 0.3);
  // A transparent wash cannot get as dark as the model's paint.
  density /= 1.0 + 0.1 * getMaxChannel(density);
  bool isGreen = surface.color.g > surface.color.r;
  if (surface.material == MATERIAL_FOLIAGE && isGreen) density = mix(density, mix(GAMBOGE + VIRIDIAN * 0.2, VIRIDIAN + GAMBOGE * 0.35, variation), 0.5);
  if (surface.material == MATERIAL_GRASS) density = mix(density, mix(GAMBOGE * 0.9, VIRIDIAN * 0.7 + GAMBOGE * 0.4, variation), 0.45) * 0.85;
  if (surface.material <= MATERIAL_METAL || surface.material == MATERIAL_ROCK) density = mix(density * vec3(0.6, 0.8, 1.15), density * vec3(1.15, 1.15, 0.72) + ROSE * 0.05, variation);
  if (isStreet(surface)) density = density * (surface.material == MATERIAL_ROAD ? 0.42 : 0.22) + (uSkyPigments[4] * 0.35 + VIOLET * 0.2) * uWetness;
  if (isGlass(surface)) density = mix(density, INDIGO * 0.7, 0.4) * (surface.kind == KIND_LANDMARK ? 1.4 : 0.4 + 1.1 * fract(surface.emission * 17.0));
  if (isWater(surface)) density = mix(uWaterPigments[0], uWaterPigments[1], variation) * 1.2;
  return density;
}

// 1 in shade. The edge is wet on foliage and under cloud, and dry in sunshine.
float getShade(Surface surface, Paper paper) {
  float facing = dot(surface.normal, uSunDirection);
  float formShade = surface.material == MATERIAL_FOLIAGE ? smoothRamp(0.62, 0.2, facing + paper.roughness * 0.9) : smoothRamp(0.24, 0.12, facing);
  float castShade = surface.material == MATERIAL_METAL ? 0.0 : 1.0 - getSunExposure(surface, 0.15 + 2.0 * uShadowSoftness);
  return max(formShade, castShade * (1.0 - 0.5 * uOvercast));
}

vec3 paintDaylight(Surface surface, vec3 local, float shade, float variation) {
  vec3 glaze = surface.material == MATERIAL_FOLIAGE ? INDIGO * 0.5 : mix(VIOLET, COBALT, variation * 0.8) * (surface.kind == KIND_LANDMARK ? 1.12 : 0.85);
  // Blue over yellow would be grey, so the glaze replaces some of the yellow.
  vec3 shaded = local * vec3(0.9, 0.9, 0.8) + glaze * vec3(1.0 - 0.45 * saturate(local.b - local.r), 1.0, 1.0);
  return mix(local * (isSubject(surface) ? 0.88 : 0.68) + uLightPigment * 0.75, shaded + ROSE * uLightPigment.b * 0.55, shade);
}

// 1 where a surface is painted as light after dark.
float getLampShare(Surface surface, vec2 view) {
  float lampLight = smoothRamp(0.01, 0.2, getLuminance(sampleLayer(uLampLight, toTownUv(view)).rgb));
  return max(lampLight * 0.9, getFloodlightLevel(surface));
}

vec3 paintNight(Surface surface, vec2 view, vec3 local, float shade, float variation) {
  float darkness = min(getLuminance(local), 1.0);
  vec3 moonlit = mix(INDIGO * 0.85, VIOLET + COBALT * 0.6, variation) * (0.42 + 1.45 * darkness + 0.55 * shade) * (surface.material == MATERIAL_FOLIAGE ? vec3(1.25, 1.05, 1.5) : vec3(0.95, 1.0, 1.2)) + vec3(local.r * 0.3, 0.0, 0.0);
  vec3 floodTint = removeGrey(toDensity(surface.floodlight + 0.1), 1.0);
  // Floodlights shine from below and in front, so they leave roofs and side walls in shade.
  float floodShade = smoothRamp(0.25, -0.15, dot(surface.normal, FLOODLIGHT_DIRECTION)) * getFloodlightLevel(surface);
  vec3 lamplit = local * vec3(0.6, 0.5, 0.5) + GAMBOGE * mix(0.34, 0.1, getFloodlightLevel(surface)) + min(floodTint, 0.5) * vec3(1.0, 0.5, 0.9) * (0.5 + 0.7 * variation);
  lamplit += mix(BURNT_SIENNA * 0.5, ROSE * 0.5 + VIOLET * 0.55, 0.3 + 0.7 * variation) * floodShade;
  float lampShare = getLampShare(surface, view);
  // A lit mountain is too large to be gold, so its light only thins the blue.
  if (surface.kind == KIND_BACKDROP) return moonlit * (0.92 - 0.36 * lampShare);
  // The blue thins out before the yellow begins, and rose bridges the two.
  return moonlit * smoothRamp(0.8, 0.0, lampShare) + lamplit * smoothRamp(0.3, 1.0, lampShare) + ROSE * lampShare * (1.0 - lampShare);
}

// Distance and fog replace local colour with one cool wash, so that far things merge into a silhouette instead of fading away.
vec3 applyAtmosphere(vec3 density, Surface surface) {
  float groundDepth = getGroundDepth(surface.position);
  float remoteness = isSubject(surface) ? 0.0 : smoothRamp(16.0, -62.0, groundDepth) * (0.18 + 0.55 * saturate(getOutskirtsDistance(surface.position) * 0.15));
  float vapor = smoothRamp(55.0, -45.0, groundDepth) * (0.85 * uFog + 0.45 * uHaze + 0.2 * uMist) * (isSubject(surface) ? 0.75 : 1.0) * (1.0 - getNightLevel() * getGlowLevel(surface));
  vec3 silhouette = uAirPigment * min(0.35 + getLuminance(density) * 1.1 + (isSubject(surface) ? 0.7 : 0.0), 1.8);
  return mix(density, silhouette, remoteness + vapor - remoteness * vapor);
}

vec3 paintSurface(Surface surface, vec2 view) {
  Paper paper = readPaper(view);
  float objectOffset = surface.kind == KIND_GROUND ? 0.0 : float(surface.objectId) * 7.3;
  float variation = smoothRamp(0.2, 0.8, getNoise(view * vec2(0.1, 0.17) + objectOffset) + paper.roughness * 0.35);
  float patchNoise = getPatchNoise(surface);
  vec3 local = mix(mixLocalPigment(surface, variation), COBALT * 0.16, max(min(1.25 * getFrostCoverage(surface, patchNoise), 1.0), getIceCoverage(surface, patchNoise)));
  local *= 1.0 - getSnowCoverage(surface, patchNoise);
  float shade = getShade(surface, paper);
  vec3 density = applyAtmosphere(mix(paintDaylight(surface, local, shade, variation), paintNight(surface, view, local, shade, variation), getNightLevel()), surface);
  vec3 light = surface.material == MATERIAL_NEON ? removeGrey(toDensity(surface.color), 1.0) : mix(GAMBOGE * 0.55, GAMBOGE + ROSE * 0.3, fract(surface.emission * 23.0));
  return isEmitting(surface) ? light : density;
}
