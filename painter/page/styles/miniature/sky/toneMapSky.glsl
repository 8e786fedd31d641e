// Converts the backdrop to display colours.

#include "../include/toneMap.glsl"

uniform sampler2D uSource;

void main() {
  fragmentColor = vec4(applyToneMap(sampleLayer(uSource, toFrameUv(vView)).rgb), 1.0);
}
