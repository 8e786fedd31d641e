// A rainbow of wet strokes, which stands on the lower edge of its sprite.

#include "../include/pigment.glsl"

const float HALF_WIDTH = 7.0;

void main() {
  Paper paper = readPaper(vView);
  float across = (length(vec2(vLocal.x * vSize.x, (vLocal.y + 1.0) * vSize.y) * 0.5) - vSize.y) / HALF_WIDTH + 1.3 + paper.roughness * 0.35;
  vec3 shares = saturate(1.0 - abs(across - vec3(0.6, 0.05, -0.55)) * 1.7);
  float strength = smoothRamp(1.1, 0.7, abs(across)) * smoothRamp(-1.0, -0.6, vLocal.y) * (0.62 + paper.mottle);
  fragmentColor = blendPigment(mat3(ROSE * 1.2, GAMBOGE * 0.8, COBALT) * shares, 1.0) * strength;
}
