// The ice on frozen water: a rim along the shore of a model, and drifts of rounded floes on open water.

#ifndef ICE
#define ICE

#include "../../../shaders/include/weathering.glsl"

// Per scene unit.
const vec2 FLOE_FREQUENCY = vec2(0.022, 0.016);
const vec2 DRIFT_FREQUENCY = vec2(0.021, 0.03);

// Positive on a floe, and 0 on its outline.
float getFloeInset(vec2 point) {
  return getBillows(point * FLOE_FREQUENCY) + getNoise(point * DRIFT_FREQUENCY + uSeedOffset) * 0.55 - 0.9;
}

float getFloeCoverage(Surface surface, float patchNoise) {
  if (!isPerspective()) return getIceCoverage(surface, patchNoise);
  return uIce > 0.0 && isWater(surface) && surface.normal.y > 0.5 ? smoothRamp(0.0, 0.012, getFloeInset(surface.position.xz)) : 0.0;
}

// 1 on the side of a floe that faces the camera, which gives the flat water plane its thickness.
float getFloeSide(Surface surface) {
  const float THICKNESS = 0.16;
  vec3 toCamera = getCameraDirection(surface.position);
  return isPerspective() ? smoothRamp(0.02, 0.0, getFloeInset(surface.position.xz + toCamera.xz * THICKNESS / max(toCamera.y, 0.1))) : 0.0;
}

#endif
