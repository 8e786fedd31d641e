// The sun, with a halftone blush and a keyline. Haze and dusk cut bars out of it, and heat gives it a wavy corona.

#include "../include/print.glsl"

// How much of its lower half the bars remove.
uniform float uBarTone;

void main() {
  vec2 offset = vView - uDisc.xy;
  float rimDistance = length(offset) - uDisc.z;
  float descent = 0.4 - offset.y / uDisc.z * 0.62;
  float face = getCoverage(rimDistance) * (1.0 - getLineCoverage(vView.y + uPhase * 7.2, 3.6, (descent - 0.12) * uBarTone));
  float flare = getWave(atan(offset.y, offset.x) / TAU * floor(10.0 + uDisc.z * 0.6) + uPhase * 3.0) * uHeat;
  float keyline = getCoverage(abs(rimDistance - 1.7 - 1.6 * uHeat - 0.9 * flare) - 0.17 - uHeat * (0.9 + 0.7 * flare));
  float corona = getCoverage(abs(rimDistance - 7.5 - flare) - 0.35) * step(0.9, uHeat);
  vec3 ink = mix(uSunInk, uSunShadeInk, rimDistance < 0.5 ? getDotCoverage(vView, COARSE_PITCH, descent) : 0.6 * uHeat);
  fragmentColor = printInk(vView, ink, max(face, max(keyline, corona)) * vColor.a);
}
