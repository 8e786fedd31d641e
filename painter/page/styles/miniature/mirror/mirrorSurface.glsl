// Which surfaces mirror, and how rough they are.

#ifndef MIRROR_SURFACE
#define MIRROR_SURFACE

#include "../../../shaders/include/weathering.glsl"
#include "../include/atmosphere.glsl"

// The largest displacement of a reflection by waves, in view units.
const vec2 MAX_WAVE_OFFSET = vec2(5.0, 11.0);

const vec2 BREEZE_FREQUENCY = vec2(0.016, 0.06);
const vec2 PUDDLE_FREQUENCY = vec2(0.36, 0.26);
// Relative to the subject's distance.
const vec2 RIBBON_DISTANCES = vec2(0.9, 1.8);

// 1 for a camera that looks down on the water.
uniform float uIsHighCamera;

// From above, distant water shows as a bright ribbon of sky.
float getRibbonFraction(Surface surface) {
  return smoothRamp(RIBBON_DISTANCES.x, RIBBON_DISTANCES.y, getRelativeDistance(surface.position)) * uIsHighCamera;
}

bool isOpenWater(Surface surface) {
  return isWater(surface) && surface.normal.y > 0.5;
}

bool isMirror(Surface surface) {
  return isOpenWater(surface) || (isStreet(surface) && uWetness > 0.0);
}

// From 0 to 1: where a breeze ruffles water, or where a street dips.
float getMirrorPatches(Surface surface) {
  vec2 point = surface.position.xz * (isWater(surface) ? BREEZE_FREQUENCY : PUDDLE_FREQUENCY) + uSeedOffset;
  return getNoise(point) * 0.66 + getNoise(point * 2.7) * 0.34;
}

float getPuddleCoverage(float patches) {
  return smoothRamp(0.0, 0.08, patches - 0.78 + mix(0.13, 0.28, uDarkness) * uWetness);
}

#endif
