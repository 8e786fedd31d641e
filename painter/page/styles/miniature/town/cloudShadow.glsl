// The shadow of a passing cloud. `vParameters` is its centre on the ground, in view units, and its radius.

#include "../../../shaders/include/gBuffer.glsl"

const vec3 SHADOW_COLOR = vec3(0.07, 0.11, 0.26);

uniform sampler2D uTown;

void main() {
  ivec2 texel = toTexel(vView);
  vec2 offset = (toScene(readViewPosition(texel)) - projectOntoPlane(vParameters.xy, 0.0)).xz / vParameters.z;
  // What is already in shade cannot lose more sunlight.
  float brightness = smoothRamp(0.3, 0.8, getMaxChannel(texelFetch(uTown, texel / 2, 0).rgb));
  fragmentColor = vec4(SHADOW_COLOR, 1.0) * smoothRamp(1.0, 0.55, length(offset)) * smoothRamp(1.0, 0.6, vLocal.y) * brightness * vColor.a;
}
