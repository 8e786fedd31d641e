// Adds the town's bloom to the backdrop and converts it to display colors, with grain that hides banding.

#include "../include/toneMap.glsl"

const float GRAIN = 2.2 / 255.0;

uniform sampler2D uSource;
uniform sampler2D uGlow;

void main() {
  vec3 light = texelFetch(uSource, ivec2(gl_FragCoord.xy), 0).rgb + sampleLayer(uGlow, toTownUv(vView)).rgb;
  fragmentColor = vec4(applyToneMap(light * getVignette(vView)) + (getCellNoise(gl_FragCoord.xy) - 0.5) * GRAIN, 1.0);
}
