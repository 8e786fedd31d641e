// Draws the static town into a frame: cloud shadows cross it, its trees sway, its windows twinkle, and lightning brightens it.

#include "../../../shaders/include/shapes.glsl"

const vec3 FLASH_COLOR = vec3(0.1, 0.11, 0.2);
const vec3 TWINKLE_COLOR = vec3(0.05, 0.09, 0.14);
// What a sunlit surface loses under a cloud, in display space.
const vec3 CLOUD_SHADOW_LOSS = vec3(0.36, 0.31, 0.2);
// As fractions of the loop.
const float MAX_SHADOW_HALF_DURATION = 0.3;
const float SHADOW_EDGE = 0.06;

uniform sampler2D uTown;
uniform sampler2D uMotion;
uniform float uCloudShadowStrength;
uniform float uFlash;

void main() {
  vec4 motion = sampleLayer(uMotion, toTownUv(vView));
  float sway = max(motion.a - 0.51, 0.0) * 4.0 * (0.05 + 0.08 * uWind);
  float twinkle = step(motion.a, 0.25);
  vec2 start = vec2(vView.x * -0.03 * uWindSign, dot(vView, vec2(0.17, 0.23)));
  // Subtracting the wave at phase 0 leaves a still untouched, and therefore sharp.
  vec2 wave = getWave(start + uPhase * vec2(2.0, 3.0) * (1.0 + 2.0 * uGale)) - getWave(start);
  vec4 color = sampleLayer(uTown, toTownUv(vView + vec2(wave.x + wave.y * 0.4, wave.y * 0.3) * sway));

  float phaseDistance = abs(fract(motion.r - uPhase + 0.5) - 0.5);
  float shadow = smoothRamp(SHADOW_EDGE, -SHADOW_EDGE, phaseDistance - motion.b * MAX_SHADOW_HALF_DURATION) * motion.g * uCloudShadowStrength;
  color.rgb *= 1.0 + twinkle * wave.y * TWINKLE_COLOR + FLASH_COLOR * uFlash - CLOUD_SHADOW_LOSS * shadow;
  fragmentColor = color;
}
