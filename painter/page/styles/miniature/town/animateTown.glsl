// Draws the static town into a frame, with its small motions and the shadows of passing clouds.

#include "../../../shaders/include/townMotion.glsl"

// What a sunlit surface loses under a cloud, in display space.
const vec3 CLOUD_SHADOW_LOSS = vec3(0.34, 0.29, 0.18);
// As fractions of the loop.
const float MAX_SHADOW_HALF_DURATION = 0.32;
const float SHADOW_EDGE = 0.09;

// The output of describeMotion.glsl.
uniform sampler2D uMotion;
uniform float uCloudShadowStrength;

void main() {
  vec4 motion = sampleLayer(uMotion, toTownUv(vView));
  float sway = max(motion.a - 0.51, 0.0) * 4.0;
  float twinkle = step(motion.a, 0.25);
  vec4 color = HAS_SWAY ? sampleMovingTown(vView, sway, twinkle) : sampleRigidTown(vView, twinkle);
  float phaseDistance = abs(fract(motion.r - uPhase + 0.5) - 0.5);
  float shadow = smoothRamp(SHADOW_EDGE, -SHADOW_EDGE, phaseDistance - motion.b * MAX_SHADOW_HALF_DURATION);
  fragmentColor = vec4(color.rgb * (1.0 - CLOUD_SHADOW_LOSS * shadow * motion.g * uCloudShadowStrength), color.a);
}
