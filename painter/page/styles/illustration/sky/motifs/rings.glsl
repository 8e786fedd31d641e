// Rings that pulse outwards from the sun or moon.

#include "../../include/print.glsl"

void main() {
  float rimDistance = max(distance(vView, uDisc.xy) - uDisc.z, 0.0);
  float tone = 2.6 + 7.6 * rimDistance / (rimDistance + 58.0) + 0.11 * getWave(uPhase * 2.0 - rimDistance * 0.02);
  fragmentColor = printInk(vView, getSkyInk(screenTone(vView, COARSE_PITCH, tone, 0.5)), 1.0);
}
