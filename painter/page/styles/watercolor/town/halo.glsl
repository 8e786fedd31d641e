// The halo of a lamp, yellow at its centre and rose at its edge. A lamp that is behind a building has none, nor has a light without a fixture.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/pigment.glsl"

void main() {
  vec2 center = vView - vLocal * vSize * 0.5;
  float isVisible = step(abs(readDepth(toTexel(center)) - vDepth + 3.0), 4.5);
  float glow = smoothRamp(0.85, 0.0, length(vLocal) + readPaper(vView).roughness * 0.4);
  fragmentColor = blendPigment(mix(ROSE * 0.5, GAMBOGE * 0.6, glow), 1.0) * glow * glow * 0.7 * vColor.a * isVisible * getPaintedCoverage(vView);
}
