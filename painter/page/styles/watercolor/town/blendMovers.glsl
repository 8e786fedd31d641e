// Lays a video's movers on the painting, with edges that follow the paper.

#include "../include/pigment.glsl"

// In view units.
const float WAVER = 0.5;

uniform sampler2D uMovers;

void main() {
  fragmentColor = sampleLayer(uMovers, toTownUv(vView + readPaper(vView).roughness * WAVER)) * getPaintedCoverage(vView);
}
