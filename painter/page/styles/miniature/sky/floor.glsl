// The floor with the plinth's shadow, which fades into the sky at the horizon, in premultiplied display colors.

#include "../../../shaders/include/ground.glsl"
#include "../include/sky.glsl"
#include "../include/toneMap.glsl"

// In view units above the horizon: where the floor has its own color, where it has the sky's, and where it ends.
const vec3 FLOOR_FADE = vec3(-85.0, -4.0, 14.0);
// In scene units.
const float SHADOW_LENGTH = 10.0;
const vec3 SHADOW_FILTER = vec3(0.42, 0.44, 0.62);
const float GRAIN = 2.2 / 255.0;

uniform vec3 uTabletopColor;

vec3 getFloorLight() {
  vec2 point = projectOntoPlane(vView, uFloorLevel).xz;
  float contactShadow = exp(-max(getPlinthDistance(point), 0.0) / 3.5);
  float castShadow = smoothRamp(9.0, -4.0, getPlinthDistance(point + uSunDirection.xz * SHADOW_LENGTH));
  return (1.0 - 0.8 * contactShadow) * mix(vec3(1.0), SHADOW_FILTER, castShadow);
}

void main() {
  float height = vView.y - uSkySpan.x;
  // Bad weather dims the floor too.
  vec3 nearColor = uTabletopColor * 0.8 * (1.0 - 0.25 * (uOvercast + uWetness) * (1.0 - uDarkness));
  vec3 colorRoot = mix(sqrt(nearColor), sqrt(getSkyGradient(0.0)), smoothRamp(FLOOR_FADE.x, FLOOR_FADE.y, height));
  vec3 color = applyToneMap(colorRoot * colorRoot * getFloorLight() * getVignette(vView)) + (getCellNoise(gl_FragCoord.xy) - 0.5) * GRAIN;
  fragmentColor = vec4(color, 1.0) * smoothRamp(FLOOR_FADE.z, FLOOR_FADE.y, height);
}
