// Converts the backdrop to display colours, with grain that hides banding.

#include "../include/toneMap.glsl"

const float GRAIN = 2.2 / 255.0;

uniform sampler2D uSource;

void main() {
  fragmentColor = vec4(applyToneMap(sampleLayer(uSource, toFrameUv(vView)).rgb) + (getCellNoise(gl_FragCoord.xy) - 0.5) * GRAIN, 1.0);
}
