// Lays the gilded name on the plinth, and after dark the glow that keeps the plinth readable. Writes encoded radiance.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/ground.glsl"
#include "../include/hdr.glsl"

const vec3 NAME_RADIANCE = vec3(1.15, 0.8, 0.27);
const vec3 RIM_LIGHT_COLOR = vec3(1.0, 0.55, 0.22);
const float LACQUER_DARKENING = 0.22;
// The plinth's gold rim lights the wall above this height.
const float RIM_HEIGHT = -4.8;

void main() {
  Surface surface = readSurface(toTexel(vView));
  vec3 albedo = surface.color * surface.color;
  vec4 glow = vec4(0.0);
  if (surface.material == MATERIAL_PLINTH) {
    float gilding = smoothRamp(0.25, 0.5, albedo.g);
    glow = vec4(encodeRadiance(albedo * (0.3 + 0.8 * gilding)), 1.0) * 0.6 * uDarkness;
  }
  // The lacquer is darker than the model's paint, so that the name stands out in any light.
  if (surface.material == MATERIAL_PLINTH && albedo.g < 0.25) glow.a = max(glow.a, LACQUER_DARKENING);
  bool isOuterWall = surface.material == MATERIAL_MASONRY && getPlinthDistance(surface.position.xz) > -uPlinthOverhang - 0.5;
  if (isOuterWall) {
    float falloff = exp(min(0.0, RIM_HEIGHT - surface.position.y) * 0.5);
    glow = vec4(encodeRadiance(albedo * RIM_LIGHT_COLOR), 1.0) * falloff * 0.75 * uDarkness * uDarkness;
  }
  fragmentColor = mix(glow, vec4(encodeRadiance(NAME_RADIANCE * (1.0 - 0.3 * uDarkness)), 1.0), getNameCoverage(surface));
}
