// Turns pigment density into the colours of a frame. Pigment settles into the paper's tooth, blue more than red.

#include "../include/pigment.glsl"

const vec3 PAPER_COLOR = vec3(0.995, 0.98, 0.945);
const vec3 GRANULATION = vec3(0.5, 0.42, 0.3);

uniform sampler2D uPainting;

void main() {
  Paper paper = readPaper(vView);
  vec3 density = sampleLayer(uPainting, toFrameUv(vView)).rgb * DENSITY_RANGE;
  density += min(density, 0.55) * paper.tooth * GRANULATION * (1.0 + 2.2 * paper.mottle);
  fragmentColor = vec4(PAPER_COLOR * exp(-density) * (1.0 + 0.075 * paper.relief), 1.0);
}
