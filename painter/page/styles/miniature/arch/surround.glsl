// The seamless backdrop around the arch, which sweeps down into a floor with the plinth's shadow, in display colors.

#include "../include/arch.glsl"
#include "../include/sky.glsl"
#include "../include/toneMap.glsl"

// The view heights over which the floor turns into the wall, and the wall darkens.
const vec2 FLOOR_FADE = vec2(-34.0, 34.0);
const vec2 WALL_FADE = vec2(20.0, 165.0);
// In view units.
const float SKY_GLOW_REACH = 10.0;
// In scene units.
const float SHADOW_LENGTH = 10.0;
const float FLOOR_LIGHT_RADIUS = 115.0;
const vec3 SHADOW_FILTER = vec3(0.42, 0.44, 0.62);
const float GRAIN = 2.2 / 255.0;

uniform vec3 uBackdropColors[3];

vec3 getFloorColor() {
  vec2 point = projectOntoPlane(vView, uFloorLevel).xz;
  float contactShadow = exp(-max(getPlinthDistance(point), 0.0) / 3.5);
  float castShadow = smoothRamp(9.0, -4.0, getPlinthDistance(point + uSunDirection.xz * SHADOW_LENGTH));
  return uBackdropColors[2] * (0.45 + 0.75 * getGaussian(point / FLOOR_LIGHT_RADIUS)) * (1.0 - 0.8 * contactShadow) * mix(vec3(1.0), SHADOW_FILTER, castShadow);
}

void main() {
  vec3 wallRoot = mix(sqrt(uBackdropColors[1]), sqrt(uBackdropColors[0]), smoothRamp(WALL_FADE.x, WALL_FADE.y, vView.y + vView.x * vView.x * 0.004));
  vec3 wall = wallRoot * wallRoot + getSkyGradient(0.2) * 0.07 * exp(-max(getArchDistance(vView), 0.0) / SKY_GLOW_REACH);
  // Bad weather dims the backdrop too.
  vec3 color = mix(getFloorColor(), wall, smoothRamp(FLOOR_FADE.x, FLOOR_FADE.y, vView.y)) * (1.0 - 0.25 * (uOvercast + uWetness) * (1.0 - uDarkness));
  fragmentColor = vec4(applyToneMap(color * getVignette(vView)) + (getCellNoise(gl_FragCoord.xy) - 0.5) * GRAIN, 1.0);
}
