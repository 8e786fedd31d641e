// Lays the dried town on the painting. During the loop, foliage sways and glazes of shadow pass over it.

#include "../../../shaders/include/passingShadow.glsl"
#include "../include/pigment.glsl"

uniform sampler2D uTown;
uniform sampler2D uSurfaceMask;

void main() {
  float start = dot(vView, vec2(0.05, 0.16));
  // Subtracting the wave at phase 0 leaves a still untouched, and therefore sharp.
  float sway = (getWave(start + uPhase * (2.0 + 4.0 * uWind)) - getWave(start)) * sampleLayer(uSurfaceMask, toTownUv(vView)).b * (0.09 + 0.1 * uWind);
  fragmentColor = HAS_SWAY ? sampleLayer(uTown, toTownUv(vView + vec2(sway, 0.0))) : fetchLayer(uTown, toTownUv(vView));
  if (!HAS_PASSING_SHADOWS) return;
  float shadow = smoothRamp(0.0, 0.12, getPassingShadowDepth(vView) + readPaper(vView).roughness * 0.12);
  fragmentColor += blendPigment(VIOLET * 0.45 * shadow * fragmentColor.a, 0.0);
}
