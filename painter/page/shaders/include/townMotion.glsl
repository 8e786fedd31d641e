// The small motions of a static town: its trees sway, its windows twinkle, and lightning brightens it.

#ifndef TOWN_MOTION
#define TOWN_MOTION

#include "shapes.glsl"

const vec3 TOWN_FLASH_COLOR = vec3(0.1, 0.11, 0.2);
const vec3 TWINKLE_COLOR = vec3(0.05, 0.09, 0.14);

uniform sampler2D uTown;
uniform float uFlash;

vec2 getTownWave(vec2 view) {
  vec2 start = vec2(view.x * -0.03 * uWindSign, dot(view, vec2(0.17, 0.23)));
  // Subtracting the wave at phase 0 leaves a still untouched, and therefore sharp.
  return getWave(start + uPhase * vec2(2.0, 3.0) * (uGale > 0.0 ? 3.0 : 1.0)) - getWave(start);
}

vec4 applyFlicker(vec4 color, vec2 wave, float twinkle) {
  return vec4(color.rgb * (1.0 + twinkle * wave.y * TWINKLE_COLOR + TOWN_FLASH_COLOR * uFlash), color.a);
}

// `sway` and `twinkle` are the strengths of the two motions, which are usually 0 or 1.
vec4 sampleMovingTown(vec2 view, float sway, float twinkle) {
  vec2 wave = getTownWave(view);
  vec2 offset = vec2(wave.x + wave.y * 0.4, wave.y * 0.3) * sway * (0.05 + 0.08 * uWind);
  return applyFlicker(sampleLayer(uTown, toTownUv(view + offset)), wave, twinkle);
}

// Without sway, a `uTown` of the frame's resolution needs no filtering.
vec4 sampleRigidTown(vec2 view, float twinkle) {
  return applyFlicker(fetchLayer(uTown, toTownUv(view)), getTownWave(view), twinkle);
}

#endif
