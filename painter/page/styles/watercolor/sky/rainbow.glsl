// One foot of a wide rainbow in wet strokes, on the side away from the sun. It stands on the lower edge of its sprite, and is lost in the clouds.

#include "../include/pigment.glsl"

// In view units.
const float RADIUS = 104.0;
const float HALF_WIDTH = 8.0;
const vec2 CENTER = vec2(36.0, -30.0);

void main() {
  Paper paper = readPaper(vView);
  vec2 point = vec2(vView.x * (uDiscPosition.x > 0.0 ? 1.0 : -1.0), (vLocal.y + 1.0) * vSize.y * 0.5);
  float across = (distance(point, CENTER) - RADIUS) / HALF_WIDTH + 1.3 + paper.roughness * 0.25;
  vec3 shares = saturate(1.0 - abs(across - vec3(0.6, 0.05, -0.55)) * 1.7);
  float fade = smoothRamp(-1.0, -0.7, vLocal.y) * smoothRamp(62.0, -10.0, point.x);
  float strength = smoothRamp(1.15, 0.55, abs(across)) * fade * (0.75 + 0.8 * paper.mottle) * getPaintedCoverage(vView);
  fragmentColor = blendPigment(mat3(ROSE, GAMBOGE * 0.7, COBALT * 0.8) * shares, 1.0) * strength;
}
