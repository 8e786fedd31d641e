// How far away a surface is, and how much air, fog and haze lie before it.

#ifndef DISTANCE
#define DISTANCE

#include "../../../shaders/include/gBuffer.glsl"
#include "colorway.glsl"
#include "grid.glsl"
#include "landmarkBounds.glsl"

const float FADE_STEPS = 12.0;
const float LANDMARK_FADE_FACTOR = 0.14;
const float BACKDROP_FADE_FACTOR = 0.36;
const float EMITTER_FADE_FACTOR = 0.55;
const float MAX_FOG_VEIL = 0.84;
const float MAX_HAZE_VEIL = 0.34;
// The view heights between which the foreground clears, so that the picture keeps its darkest tones.
const vec2 CLEAR_FOREGROUND = vec2(-72.0, -8.0);
// The share of the veil at a landmark's foot and at its top.
const vec2 LANDMARK_VEILS = vec2(0.6, 0.16);
// The share at a mountain's summit, which is about this many view units above the horizon.
const float SUMMIT_VEIL = 0.42;
const float SUMMIT_HEIGHT = 60.0;
// Heights in scene units.
const vec2 CRAG_FADE_RANGE = vec2(-8.0, -56.0);
const float MAX_CRAG_FADE = 0.45;

// The distances at which the fade starts and ends: from a perspective camera, or else behind the origin.
uniform vec2 uFadeRange;
// The share of the air's color at the end of that range.
uniform float uMaxFade;

// An outline belongs to the object in front of it.
ivec2 findNearestTexel(vec2 view) {
  ivec2 nearest = toTexel(view);
  for (int side = 1; side < 9; side += 2) {
    ivec2 texel = toTexel(view + vec2(side % 3 - 1, side / 3 - 1) * uPixelSize);
    if (readDepth(texel) > readDepth(nearest)) nearest = texel;
  }
  return nearest;
}

// 0 where the fade starts and 1 where it ends.
float getRemoteness(vec3 position) {
  float groundDistance = -dot(position.xz, normalize(getCameraDirection().xz));
  vec3 values = isPerspective() ? 1.0 / vec3(uFadeRange, getCameraDistance(position)) : vec3(uFadeRange, groundDistance);
  return saturate((values.z - values.x) / (values.y - values.x));
}

// From 0 at the camera to 1 behind the landmark.
float getFogDepth(vec3 position) {
  float relativeDistance = getCameraDistance(position) / getCameraDistance(uLandmarkBounds.xyz);
  float depth = isPerspective() ? 1.0 - exp(-1.9 * max(relativeDistance - 0.1, 0.0)) : 0.15 + 0.7 * getRemoteness(position);
  return depth * smoothRamp(CLEAR_FOREGROUND.x, CLEAR_FOREGROUND.y, projectPoint(position).y);
}

// Fog and haze veil even what is near. A landmark's top rises out of them.
float getVeil(Surface surface) {
  float depth = getFogDepth(surface.position);
  float landmarkShare = mix(LANDMARK_VEILS.x, LANDMARK_VEILS.y, saturate(surface.position.y / uLandmarkBounds.y));
  float mountainShare = mix(1.0, SUMMIT_VEIL, smoothRamp(0.0, SUMMIT_HEIGHT, projectPoint(surface.position).y - uHorizonLevel));
  float share = surface.kind == KIND_LANDMARK ? landmarkShare : surface.kind == KIND_BACKDROP ? mountainShare : 1.0;
  return max(uFog * MAX_FOG_VEIL, uHaze * MAX_HAZE_VEIL) * depth * share;
}

float getAirFraction(float remoteness) {
  float murk = max(max(uFog, 0.6 * uHaze), 0.4 * max(uRainfall, uSnowfall));
  return mix(uMaxFade * pow(remoteness, 1.7), mix(uMaxFade, 1.0, 0.3) * remoteness, murk);
}

vec3 applyDistanceFade(vec3 color, Surface surface, vec2 cell, bool isEmitting) {
  float fade = getAirFraction(getRemoteness(surface.position));
  if (surface.kind == KIND_LANDMARK) fade *= LANDMARK_FADE_FACTOR;
  if (surface.kind == KIND_BACKDROP) fade *= BACKDROP_FADE_FACTOR * (1.0 - 0.6 * getNightFraction());
  // An island's crags sink into the sea of cloud.
  if (surface.material == MATERIAL_PLINTH) fade = max(fade, MAX_CRAG_FADE * smoothRamp(CRAG_FADE_RANGE.x, CRAG_FADE_RANGE.y, surface.position.y));
  fade = max(fade, getVeil(surface));
  if (isEmitting) fade *= EMITTER_FADE_FACTOR;
  return mix(color, uAirColor, ditherToSteps(fade, FADE_STEPS, surface.kind == KIND_GROUND ? 0.8 : 0.5 * uFog, cell));
}

#endif
