// Soft shadows for a fragment shader.

#ifndef SHADOW
#define SHADOW

#include "shadowMap.glsl"

const int SHADOW_TAP_COUNT = 5;
const float MAX_ORDERED_RADIUS = 0.6;

// 1 in sunlight and 0 in shadow, with an edge that is blurred over `radius` scene units.
float getSunExposure(Surface surface, float radius) {
  ShadowReceiver receiver = getShadowReceiver(surface);
  // An ordered pattern keeps a narrow edge clean, but would show as a grid across a wide one.
  float turn = radius < MAX_ORDERED_RADIUS ? getBayerThreshold(gl_FragCoord.xy) : getCellNoise(gl_FragCoord.xy / 2.0) + getBayerThreshold(gl_FragCoord.xy);
  return filterShadow(surface, getRotation(turn * TAU) * radius, SHADOW_TAP_COUNT);
}

#endif
