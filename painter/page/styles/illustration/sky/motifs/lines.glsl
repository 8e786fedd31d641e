// A gradient of level bars, which thicken towards the next ink and swell as a slow wave passes.

#include "../../../../shaders/include/landscape.glsl"
#include "../../include/print.glsl"

const float BAR_PITCH = 3.1;

void main() {
  float height = max(vView.y - uGlowLevel, 0.0);
  float tone = 0.9 + 13.0 * height / (height + 125.0) + 0.13 * getSkyWave(vView, vView.x * 0.004 * uWindSign + height * 0.012, 1.0);
  float level = floor(tone) + getLineCoverage(vView.y, BAR_PITCH, fract(tone) * 1.3 - 0.3);
  fragmentColor = printInk(vView, getSkyInk(level), 1.0);
}
