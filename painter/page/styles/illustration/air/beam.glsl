// Two opposite beams of a beacon, as wedges that thin out into dots.

#include "../../../shaders/include/landscape.glsl"
#include "../include/print.glsl"

void main() {
  float wedge = getCoverage((abs(vLocal.y) - abs(vLocal.x) * 0.8) * vSize.y * 0.5);
  fragmentColor = vec4(LAMP_INK, 1.0) * 0.6 * wedge * getDotCoverage(vView, COARSE_PITCH, min(1.1 - 1.1 * abs(vLocal.x), (uAnimatedTop - vView.y) * 0.05));
}
