// Lays a painted cloud on the sky. It billows during the loop, and stops at the edge of the painting.

#include "../include/pigment.glsl"

uniform sampler2D uCloudLayer;

void main() {
  vec2 start = vLocal.yx * vec2(0.9, 1.7);
  vec2 billow = vec2(getWave(start.x + uPhase) - getWave(start.x), getWave(start.y - uPhase * uWindSign) - getWave(start.y));
  float isPainted = smoothRamp(0.0, 0.22, getPaintedDepth(readFlow(vView), readPaper(vView)));
  fragmentColor = sampleLayer(uCloudLayer, 0.5 + vLocal * vec2(0.5, -0.5) + billow * 0.007) * isPainted;
}
