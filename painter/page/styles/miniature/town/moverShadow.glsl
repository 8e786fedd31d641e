// Darkens the ground under a mover, which is approximated by a capsule on the ground plan.

#include "../../../shaders/include/gBuffer.glsl"

const vec3 SHADOW_COLOR = vec3(0.05, 0.07, 0.18);
// The share of a shadow that is lost where the ground is already in shade.
const float SHADE_LOSS = 0.55;

uniform sampler2D uOcclusion;

void main() {
  vec2 middle = vParameters.xy;
  vec2 halfAxis = vParameters.zw;
  float radius = vColor.r;
  float baseHeight = vDepth;

  Surface surface = readSurface(toTexel(vView));
  vec2 offset = surface.position.xz - middle;
  float axisDistance = length(offset - halfAxis * clamp(dot(offset, halfAxis) / (dot(halfAxis, halfAxis) + 1e-4), -1.0, 1.0));
  float isOnGround = smoothRamp(1.2, 0.6, abs(surface.position.y - baseHeight)) * step(0.7, surface.normal.y);
  float strength = vColor.a * (1.0 - SHADE_LOSS * sampleLayer(uOcclusion, toTownUv(vView)).a);
  fragmentColor = vec4(SHADOW_COLOR, 1.0) * smoothRamp(1.5, 0.7, axisDistance / radius) * isOnGround * strength;
}
