// Colors the town once, and hangs icicles from a frozen island.

#include "../include/finishSwatch.glsl"

uniform sampler2D uSwatches;

void main() {
  vec2 cell = getCell(vView);
  Surface surface = readSurface(findNearestTexel(vView));
  Swatch swatch = readSwatch(uSwatches, vView);
  float icicleLength = 7.0 * pow(getCellNoise(vec2(cell.x / 3.0, 9.0)), 2.0) * (mod(cell.x, 3.0) == 1.0 ? 1.0 : 0.5);
  bool isIcicle = uIce > 0.0 && surface.material == MATERIAL_PLINTH && surface.position.y < -4.0 && surface.position.y > -5.6 - icicleLength;
  if (isIcicle) swatch = Swatch(RAMP_SNOW, 6.0 - mod(cell.x, 3.0), 1.0, 0.0, ROLE_PLAIN);
  // A waterfall thins out, so each frame draws all of it.
  fragmentColor = swatch.role == ROLE_SKY || swatch.role == ROLE_WATERFALL ? vec4(0.0) : vec4(finishSwatch(swatch, surface, vView), 1.0);
}
