// After dark a surface is either blue or gold, because their mixture is grey.
#include "../../../shaders/include/landscape.glsl"
#include "pigment.glsl"

const vec3 NIGHT_FOLIAGE_SHIFT = vec3(1.25, 1.05, 1.5);
const vec3 NIGHT_WALL_SHIFT = vec3(0.95, 1.0, 1.2);

uniform sampler2D uLampLight;

vec3 mixEmittedPigment(Surface surface) {
  if (surface.material == MATERIAL_NEON) return removeGray(toDensity(surface.color), 1.0);
  return mix(GAMBOGE * 0.55, GAMBOGE + ROSE * 0.3, fract(surface.emission * 23.0));
}

// 1 where a surface is painted as light. At eye level the pools of many lamps overlap, so each counts for less.
float getLampShare(Surface surface, vec2 view) {
  float lampLight = smoothRamp(0.01, isPerspective() ? 0.32 : 0.2, getLuminance(sampleLayer(uLampLight, toTownUv(view)).rgb));
  return max(lampLight * (isPerspective() ? 0.78 : 0.9), getFloodlightLevel(surface));
}

vec3 mixMoonlight(Surface surface, vec3 local, float shade, float variation) {
  vec3 blue = mix(INDIGO * 0.85, VIOLET + COBALT * 0.6, variation);
  float strength = 0.42 + 1.45 * min(getLuminance(local), 1.0) + 0.55 * shade;
  vec3 shift = surface.material == MATERIAL_FOLIAGE ? NIGHT_FOLIAGE_SHIFT : NIGHT_WALL_SHIFT;
  return blue * strength * shift + vec3(local.r * 0.3, 0.0, 0.0);
}

vec3 mixLamplight(Surface surface, vec3 local, float variation) {
  float floodlightLevel = getFloodlightLevel(surface);
  vec3 floodTint = min(removeGray(toDensity(surface.floodlight + 0.1), 1.0), 0.5) * vec3(1.0, 0.5, 0.9);
  vec3 lit = local * vec3(0.6, 0.5, 0.5) + GAMBOGE * mix(0.34, 0.1, floodlightLevel);
  lit += floodTint * (0.5 + 0.7 * variation);

  // Floodlights shine from below and in front, so they leave roofs and side walls in shade.
  float shade = smoothRamp(0.25, -0.15, dot(surface.normal, FLOODLIGHT_DIRECTION)) * floodlightLevel;
  vec3 shadePigment = mix(BURNT_SIENNA * 0.5, ROSE * 0.5 + VIOLET * 0.55, 0.3 + 0.7 * variation);
  return lit + shadePigment * shade;
}

vec3 paintNight(Surface surface, vec2 view, vec3 local, float shade, float variation) {
  vec3 moonlit = mixMoonlight(surface, local, shade, variation);
  float lampShare = getLampShare(surface, view);
  // A mountain is too large to be gold, so light only thins its blue, until it stands out from the sky.
  if (surface.kind == KIND_BACKDROP) return moonlit * mix(0.42, 0.85, shade) * (1.0 - 0.3 * lampShare);

  // The blue thins out before the yellow begins, and rose bridges the two.
  vec3 blue = moonlit * smoothRamp(0.8, 0.0, lampShare);
  vec3 gold = mixLamplight(surface, local, variation) * smoothRamp(0.3, 1.0, lampShare);
  return blue + gold + ROSE * lampShare * (1.0 - lampShare);
}
