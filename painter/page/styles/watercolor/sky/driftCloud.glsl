// Lays a painted cloud on the sky. It billows during the loop, and stops at the edge of the painting.

#include "../include/pigment.glsl"

uniform sampler2D uCloudLayer;

void main() {
  vec2 start = vLocal.yx * vec2(0.9, 1.7);
  vec2 billow = getWave(start + uPhase * vec2(1.0, -uWindSign)) - getWave(start);
  fragmentColor = sampleLayer(uCloudLayer, 0.5 + vLocal * vec2(0.5, -0.5) + billow * 0.007) * getPaintedCoverage(vView);
}
