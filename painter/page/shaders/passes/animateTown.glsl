// Draws the static town into a frame: its trees sway, its windows twinkle, and lightning brightens it.

#include "../include/shapes.glsl"

const vec3 FLASH_COLOR = vec3(0.1, 0.11, 0.2);

uniform sampler2D uTown;
uniform sampler2D uSurfaceMask;
uniform float uFlash;

void main() {
  vec3 mask = sampleLayer(uSurfaceMask, toTownUv(vView)).rgb;
  vec2 start = vec2(vView.x * -0.03 * uWindSign, dot(vView, vec2(0.17, 0.23)));
  // Subtracting the wave at phase 0 leaves a still untouched, and therefore sharp.
  vec2 wave = getWave(start + uPhase * vec2(2.0, 3.0) * (uGale > 0.0 ? 3.0 : 1.0)) - getWave(start);
  vec4 color = sampleLayer(uTown, toTownUv(vView + vec2(wave.x + wave.y * 0.4, wave.y * 0.3) * mask.g * (0.05 + 0.08 * uWind)));
  color.rgb *= 1.0 + mask.b * wave.y * vec3(0.05, 0.09, 0.14) + FLASH_COLOR * uFlash;
  fragmentColor = color;
}
