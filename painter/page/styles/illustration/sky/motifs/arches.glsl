// Scalloped arches that fan out from the sun or moon. The inner arches turn in opposite directions.

#include "../../../../shaders/include/landscape.glsl"
#include "../../include/print.glsl"

const float ARCH_SPACING = 15.0;
const float LOBE_DEPTH = 4.4;
const float ARCH_COUNT = 5.0;

void main() {
  vec2 offset = vView - uDisc.xy;
  float rimDistance = length(offset) - uDisc.z + 4.0;
  float arch = clamp(floor(rimDistance / ARCH_SPACING), 0.0, ARCH_COUNT - 1.0);
  float radius = uDisc.z - 4.0 + (arch + 1.0) * ARCH_SPACING;
  float lobeCount = floor(radius * 0.38);
  // An arch that reaches the app's text only sways, and rests at its top.
  float turn = uDisc.y + radius < uAnimatedTop ? uPhase : 0.5 * getSkyWave(vView, 0.25, 1.0);
  float turnDirection = 2.0 * mod(arch, 2.0) - 1.0;
  float lobe = 2.0 * fract(atan(offset.x, offset.y) / TAU * lobeCount + turn * turnDirection + 0.5) - 1.0;
  float edgeDistance = rimDistance - (arch + 1.0) * ARCH_SPACING + LOBE_DEPTH * lobe * lobe + 0.3;
  float level = 2.0 + arch + max(getCoverage(-edgeDistance), 0.6 * getCoverage(abs(edgeDistance + 1.5) - 0.16));
  float glow = getDotCoverage(vView, COARSE_PITCH, 0.5 + edgeDistance / 14.0) * getCoverage(edgeDistance + 1.7);
  fragmentColor = printInk(vView, getSkyInk(level - 0.7 * glow), 1.0);
}
