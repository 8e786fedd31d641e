// Reads the shadow map. Sun space is like view space, with z towards the sun.

#ifndef SHADOW_MAP
#define SHADOW_MAP

const int CASTER_TAP_COUNT = 4;
const float SHADOW_BIAS = 0.08;
const float MAX_RECEIVER_SLOPE = 4.0;

uniform sampler2D uShadowMap;
uniform mat3 uSunToScene;
uniform vec4 uShadowArea;
// In scene units.
uniform float uShadowTexelSize;

// A surface as a plane in sun space, so that a wide filter does not make it shadow itself.
struct ShadowReceiver {
  vec3 position;
  vec2 slope;
};

ShadowReceiver getShadowReceiver(Surface surface) {
  vec3 normal = surface.normal * uSunToScene;
  vec3 position = surface.position * uSunToScene + normal * (0.03 + uShadowTexelSize);
  // The far part of a perspective view lies beyond the map, and counts as lit.
  if (any(greaterThan(abs(position.xy - uShadowArea.xy), uShadowArea.zw * 0.5))) position.z = DEPTH_MAP_LIMITS.x;
  return ShadowReceiver(position, clamp(-normal.xy / max(normal.z, 0.1), -MAX_RECEIVER_SLOPE, MAX_RECEIVER_SLOPE));
}

// How far towards the sun the caster at `offset` is. Negative where there is none.
float getCasterDistance(ShadowReceiver receiver, vec2 offset) {
  float casterDepth = readDepthMap(uShadowMap, toAreaUv(receiver.position.xy + offset, uShadowArea));
  return casterDepth - receiver.position.z - dot(offset, receiver.slope) - SHADOW_BIAS;
}

// The sum of the distances of the casters within `radius` (x), and their number (y), each divided by the tap count.
vec2 findCasters(Surface surface, float radius, mat2 rotation) {
  ShadowReceiver receiver = getShadowReceiver(surface);
  vec2 sum = vec2(0.0);
  for (int tap = 0; tap < CASTER_TAP_COUNT; tap++) {
    float casterDistance = getCasterDistance(receiver, rotation * getDiscPoint(tap, CASTER_TAP_COUNT) * radius);
    sum += vec2(casterDistance, 1.0) * step(0.0, casterDistance);
  }
  return sum / float(CASTER_TAP_COUNT);
}

// 1 in sunlight and 0 in shadow, averaged over the disc that `kernel` maps the unit disc to.
float filterShadow(Surface surface, mat2 kernel, int tapCount) {
  ShadowReceiver receiver = getShadowReceiver(surface);
  float litCount = 0.0;
  for (int tap = 0; tap < tapCount; tap++) {
    litCount += step(getCasterDistance(receiver, kernel * getDiscPoint(tap, tapCount)), 0.0);
  }
  return litCount / float(tapCount);
}

#endif
