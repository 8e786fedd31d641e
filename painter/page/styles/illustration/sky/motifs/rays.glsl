// A sunburst, which turns by one ray in each loop.

#include "../../../../shaders/include/landscape.glsl"
#include "../../include/print.glsl"

const float RAY_COUNT = 22.0;

void main() {
  vec2 offset = vView - uDisc.xy;
  float radius = max(length(offset), 1.0);
  float turn = atan(offset.y, offset.x) / TAU + uPhase * uWindSign / RAY_COUNT;
  // The rays taper away below the top of the frame, where the app shows text.
  float ray = getLineCoverage(turn * TAU * radius, TAU * radius / RAY_COUNT, 0.5 * saturate((uAnimatedTop - vView.y) / 34.0));
  float level = min(screenTone(vView, COARSE_PITCH, 2.5 + (radius - uDisc.z) / 42.0 + max(offset.y + 20.0, 0.0) / 42.0, 0.7), 7.0);
  fragmentColor = printInk(vView, getSkyInk(level - ray * (1.0 - 0.4 * uDarkness)), 1.0);
}
