// A row of billows across the frame, whose crests touch the upper edge of the sprite.
// `vParameters` is its ink level, the width of a billow, its sideways shift, and the change of level away from its crests.

#include "../include/print.glsl"

// The billows of a deck are this much wider than high, because round ones look like bubbles.
const float DECK_STRETCH = 1.9;

void main() {
  float billowWidth = vParameters.y;
  vec2 point = vec2(vView.x + vParameters.z, (vLocal.y - 1.0) * vSize.y * 0.5);
  vec2 billowPoint = point / vec2(mix(1.0, DECK_STRETCH, uOvercast), 1.0);
  float edgeDistance = point.y + 0.62 * billowWidth;
  for (int neighbor = -1; neighbor <= 1; neighbor++) {
    float cell = floor(billowPoint.x / billowWidth) + float(neighbor);
    float radius = billowWidth * (0.5 + 0.3 * fract(cell * 0.618));
    vec2 center = vec2((cell + 0.5) * billowWidth, -radius - 0.3 - billowWidth * 0.36 * fract(cell * 0.414));
    edgeDistance = min(edgeDistance, distance(billowPoint, center) - radius);
  }
  float body = getDotCoverage(point, COARSE_PITCH, (-edgeDistance - 2.0) / 10.0);
  float rim = getCoverage(-edgeDistance - 0.5) * smoothRamp(125.0, 90.0, vView.y) * (vParameters.w < 0.0 ? 0.3 : 1.0);
  fragmentColor = printInk(vView, getSkyInk(vParameters.x + body * vParameters.w - rim * 1.2), getCoverage(edgeDistance));
}
