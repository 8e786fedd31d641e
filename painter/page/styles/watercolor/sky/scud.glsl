// Paints a shred of low cloud under a deck: one glaze, dropped into the wet sky.

#include "../include/pigment.glsl"

// The middle of its base (xy), its width (z) and a random number (w).
uniform vec4 uCloud;

void main() {
  Paper paper = readPaper(vView);
  vec2 point = (vView - uCloud.xy) / uCloud.z - vec2(0.0, 0.16);
  float shreds = getFractalNoise(vView * vec2(0.06, 0.24) + mod(uCloud.w, 100.0)) - 0.5;
  float body = 1.0 - length(point / vec2(0.62, 0.17));
  float strength = smoothRamp(0.1, 0.9, body + shreds * 1.2 + paper.roughness * 0.3) * smoothRamp(-0.15, 0.15, body);
  fragmentColor = blendPigment(uCloudShadePigment * 1.1, 1.0) * strength * 0.5;
}
