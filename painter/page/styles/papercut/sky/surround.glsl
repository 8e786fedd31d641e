// Lifts the sheets that stand in front of the town out of the sky, with the shadow that they cast on it.

#include "../include/paper.glsl"

uniform sampler2D uSky;
uniform sampler2D uStack;
uniform sampler2D uBlurredStack;

void main() {
  vec2 uv = toFrameUv(vView);
  vec4 shadow = vec4(uPaperShadow, 1.0) * sampleLayer(uBlurredStack, uv).g * 0.55 * (1.0 - getBacklighting());
  fragmentColor = mix(shadow, sampleLayer(uSky, uv), sampleLayer(uStack, uv).g);
}
