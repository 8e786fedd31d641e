// Writes the light that windows, lamps, signs and floodlit walls spread into the air.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/palette.glsl"

const float WINDOW_STRENGTH = 0.7;
const float LAMP_STRENGTH = 6.0;
const float NEON_STRENGTH = 1.6;
const float FLOODLIGHT_STRENGTH = 0.55;

uniform sampler2D uSwatches;

void main() {
  Swatch swatch = readSwatch(uSwatches, vView);
  int material = readMaterial(toTexel(vView));
  float emitterStrength = material == MATERIAL_LAMP ? LAMP_STRENGTH : material == MATERIAL_NEON ? NEON_STRENGTH : WINDOW_STRENGTH;
  vec3 light = swatch.role == ROLE_EMITTER ? getRampColor(swatch.ramp, 3.5) * emitterStrength : getRampColor(RAMP_GOLD, 3.0) * FLOODLIGHT_STRENGTH * step(0.55, swatch.glow) * getNightFraction();
  fragmentColor = vec4(light, 1.0);
}
