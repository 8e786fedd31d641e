// Wet streets for one frame: they darken, and mirror the town most in their puddles and under its lights.

#include "../../../shaders/include/gBuffer.glsl"
#include "mirror.glsl"

const vec3 WET_TINT = vec3(0.52, 0.58, 0.74);
const float ROUGHNESS = 0.28;

uniform sampler2D uTown;

vec3 shadeWetStreet(Surface surface, vec3 mirrored, vec2 cell, float proximity) {
  float dash = getDashNoise(cell, proximity);
  bool isPuddle = getNoise(surface.position.xz * vec2(0.3, 0.2)) + 0.14 * dash > 0.98 - 0.36 * uWetness;
  float warmth = smoothRamp(0.0, 0.35, mirrored.r - mirrored.b);
  float reflectance = (isPuddle ? 0.6 : 0.3 + 0.14 * round(dash)) + 0.28 * warmth;
  return mix(sampleLayer(uTown, toTownUv(vView)).rgb * mix(WET_TINT, vec3(0.8), uDarkness), mirrored, reflectance * uWetness);
}

void main() {
  vec2 cell = getCell(vView);
  float proximity = getProximity();
  vec3 color = shadeWetStreet(readSurface(toTexel(vView)), readMirror(cell, proximity, ROUGHNESS).rgb, cell, proximity);
  fragmentColor = readSwatch(uSwatches, vView).role == ROLE_STREET ? vec4(color, 1.0) : vec4(0.0);
}
