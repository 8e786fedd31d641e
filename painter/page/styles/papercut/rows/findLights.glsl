// Keeps only the paper that glows, averaged over a pixel of a small layer.

#include "paperTags.glsl"

const int TAP_COUNT = 6;

uniform sampler2D uPaper;

void main() {
  vec3 light = vec3(0.0);
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    vec4 paper = sampleLayer(uPaper, toTownUv(vView + getDiscPoint(tap, TAP_COUNT) * uPixelSize * 0.7));
    light += hasTag(paper, TAG_GLOWING) ? paper.rgb * paper.rgb : vec3(0.0);
  }
  fragmentColor = vec4(light / float(TAP_COUNT), 0.0);
}
