// Writes one pixel per tile of the G-buffer: a 32-bit set of the materials that the tile shows.

#include "../include/gBuffer.glsl"

void main() {
  vec2 halfTile = vec2(0.5, -0.5) * uPixelSize;
  // A margin of one texel keeps the antialiased edge of a shape inside its region.
  ivec2 first = clampTexel(toTexel(vView - halfTile) - 1);
  ivec2 last = clampTexel(toTexel(vView + halfTile) + 1);
  uint materials = 0u;
  for (int y = first.y; y <= last.y; y++) {
    for (int x = first.x; x <= last.x; x++) {
      materials |= 1u << uint(readMaterial(ivec2(x, y)));
    }
  }
  fragmentColor = vec4((uvec4(materials) >> uvec4(0, 8, 16, 24)) & 255u) / 255.0;
}
