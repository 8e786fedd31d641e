// Resolves the rows to the frame's resolution, and adds their fibers and the glow around their lights.

#include "../include/paper.glsl"

uniform sampler2D uRows;
uniform sampler2D uGlow;

void main() {
  vec4 color = applyFibers(sampleLayer(uRows, toTownUv(vView)), vView);
  vec3 glow = sampleLayer(uGlow, toTownUv(vView)).rgb * (0.3 + 1.5 * uDarkness);
  fragmentColor = vec4(color.rgb + min(glow, 0.6) * (1.0 - getMaxChannel(color.rgb)), color.a);
}
