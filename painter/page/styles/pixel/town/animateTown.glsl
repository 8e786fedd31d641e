// Draws the colored town for one frame: leaves rustle, cloud shadows pass and lightning brightens it.

#include "../../../shaders/include/passingShadow.glsl"
#include "../include/grid.glsl"
#include "../include/palette.glsl"

const vec3 PASSING_SHADOW_TINT = vec3(0.8, 0.83, 0.92);
const vec3 FLASH_TINT = vec3(1.06, 1.08, 1.16);

uniform sampler2D uTown;
uniform sampler2D uSwatches;
uniform float uFlash;

void main() {
  vec2 cell = getCell(vView);
  // A gust passes through the crowns as a band in which their leaves shift by a pixel.
  vec2 upwind = vView - vec2(uWindSign * uPixelSize, 0.0);
  bool isInGust = fract((cell.x * uWindSign + cell.y) / 90.0 - uPhase * (2.0 + 4.0 * uWind)) < 0.4;
  bool isRustling = isInGust && readSwatch(uSwatches, vView).role == ROLE_FOLIAGE && readSwatch(uSwatches, upwind).role == ROLE_FOLIAGE;
  vec4 color = sampleLayer(uTown, toTownUv(isRustling ? upwind : vView));
  color.rgb *= mix(vec3(1.0), PASSING_SHADOW_TINT, saturate(ditherToInteger(getPassingShadowDepth(vView) * 14.0, 1.0, cell)));
  fragmentColor = vec4(color.rgb * mix(vec3(1.0), FLASH_TINT, step(0.6, uFlash)), color.a);
}
