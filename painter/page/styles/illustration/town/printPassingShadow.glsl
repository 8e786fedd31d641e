// Overprints the town with the shadows of passing clouds, which end in dots.
#include "../../../shaders/include/passingShadow.glsl"
#include "../include/print.glsl"

const float OPACITY = 0.2;

uniform sampler2D uTown;

void main() {
  float coverage = getDotCoverage(vView, COARSE_PITCH, getPassingShadowDepth(vView) * 8.0);
  fragmentColor = vec4(uKeyInk, 1.0) * OPACITY * coverage * sampleLayer(uTown, toTownUv(vView)).a;
}
