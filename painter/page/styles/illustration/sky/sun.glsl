// The sun, with a halftone blush and a keyline. Haze and dusk cut bars out of it.

#include "../include/print.glsl"

const float BAR_PITCH = 3.6;

// How much of its lower half the bars remove.
uniform float uBarTone;

void main() {
  vec2 offset = vView - uDisc.xy;
  float rimDistance = length(offset) - uDisc.z;
  float descent = 0.4 - offset.y / uDisc.z * 0.62;
  float face = getCoverage(rimDistance) * (1.0 - getLineCoverage(vView.y + uPhase * 2.0 * BAR_PITCH, BAR_PITCH, (descent - 0.12) * uBarTone));
  float keyline = getCoverage(abs(rimDistance - 1.7) - 0.17);
  fragmentColor = printInk(vView, mix(uSunInk, uSunShadeInk, face * getDotCoverage(vView, COARSE_PITCH, descent)), max(face, keyline) * vColor.a);
}
