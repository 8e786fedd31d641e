// Rings that pulse outwards from the sun or moon.

#include "../../../../shaders/include/landscape.glsl"
#include "../../include/print.glsl"

void main() {
  float rimDistance = max(distance(vView, uDisc.xy) - uDisc.z, 0.0);
  float tone = 2.6 + 7.6 * rimDistance / (rimDistance + 58.0) + 0.14 * getSkyWave(vView, rimDistance * 0.02, 2.0);
  fragmentColor = printInk(vView, getSkyInk(screenTone(vView, COARSE_PITCH, tone, 0.5)), 1.0);
}
