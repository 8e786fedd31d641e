// Extracts the lights of the town, which are blurred into its glow.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/weathering.glsl"

const vec3 LAMP_GLOW = vec3(44.0, 30.0, 13.0);
const vec3 WINDOW_GLOW = vec3(2.4, 1.9, 1.5);
const vec3 NEON_GLOW = vec3(1.5);

uniform sampler2D uTown;

// Tone mapping has clipped the lights, so their material restores their weight. Snow and white walls get none.
vec3 getGlowWeight(Surface surface) {
  if (surface.material == MATERIAL_LAMP) return LAMP_GLOW;
  if (surface.material == MATERIAL_NEON) return NEON_GLOW;
  if (isLitWindow(surface)) return WINDOW_GLOW * (surface.material == MATERIAL_WINDOW ? 1.0 : 0.35);
  return (0.25 * (1.0 - uSnowCover) + 0.6 * surface.floodlight) * uDarkness * uDarkness;
}

void main() {
  vec3 sum = vec3(0.0);
  for (int tap = 0; tap < 16; tap++) {
    vec2 view = vView + (vec2(tap % 4, tap / 4) - 1.5) * uPixelSize / 4.0;
    vec3 color = sampleLayer(uTown, toTownUv(view)).rgb;
    sum += color * color * color * getGlowWeight(readSurface(toTexel(view))) / 16.0;
  }
  // A large lamp must not wash out its surroundings.
  fragmentColor = vec4(sum / (1.0 + getMaxChannel(sum) * 0.055), 1.0);
}
