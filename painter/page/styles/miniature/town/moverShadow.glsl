// Darkens the ground under a mover, which is approximated by a capsule on the ground plan.
// `vParameters` holds the capsule's two ends, `vColor.r` its radius and `vDepth` the height of the mover's base.

#include "../../../shaders/include/gBuffer.glsl"

const vec3 SHADOW_COLOR = vec3(0.05, 0.07, 0.18);

void main() {
  Surface surface = readSurface(toTexel(vView));
  vec2 axis = vParameters.zw - vParameters.xy;
  vec2 offset = surface.position.xz - vParameters.xy;
  float axisDistance = length(offset - axis * saturate(dot(offset, axis) / (dot(axis, axis) + 1e-4)));
  float isOnGround = smoothRamp(1.2, 0.6, abs(surface.position.y - vDepth)) * step(0.7, surface.normal.y);
  fragmentColor = vec4(SHADOW_COLOR, 1.0) * smoothRamp(1.5, 0.7, axisDistance / vColor.r) * isOnGround * vColor.a;
}
