// Lifts the night sky around the town's lights, and tints the damp paper rose.

#include "../include/pigment.glsl"

uniform sampler2D uGlow;

void main() {
  Paper paper = readPaper(vView);
  float glow = sqrt(saturate(sampleLayer(uGlow, toTownUv(vView + vec2(paper.mottle, paper.roughness) * 6.0)).r * 1.6));
  float topFade = smoothRamp(0.0, 0.08, toTownUv(vView).y);
  fragmentColor = blendPigment(ROSE * 0.5, 1.0) * glow * (0.42 + 0.25 * uFog) * getPaintedCoverage(vView) * topFade;
}
