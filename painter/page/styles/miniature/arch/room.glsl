// The dim room around the arch, and the polished table with the plinth's shadow, in display colors.

#include "../include/arch.glsl"
#include "../include/sky.glsl"
#include "../include/toneMap.glsl"

const vec3 WOOD_COLOR = vec3(0.125, 0.044, 0.02);
// The depths behind the town's center, in scene units, between which the table fades into the wall.
const vec2 TABLE_FADE = vec2(-20.0, 62.0);
// In view units: how far the light on the wall reaches, and how far the sky's own glow does.
const float WALL_LIGHT_REACH = 38.0;
const float SKY_GLOW_REACH = 9.0;
// In scene units.
const float SHADOW_LENGTH = 9.0;
const float GRAIN = 2.2 / 255.0;

uniform vec3 uRoomColors[2];

vec3 getTableColor(vec2 point, float depth) {
  float rings = getNoise(vec2(vView.x * 0.014, depth * 0.34 + 3.0 * getNoise(point * 0.02)) + uSeedOffset);
  float grain = 0.9 + (rings - 0.5) * 0.6 + (getNoise(vec2(vView.x * 0.07, depth * 1.5)) - 0.5) * 0.25;
  float contactShadow = exp(-max(getPlinthDistance(point), 0.0) / 3.0);
  float castShadow = smoothRamp(8.0, -4.0, getPlinthDistance(point + uSunDirection.xz * SHADOW_LENGTH));
  return WOOD_COLOR * grain * (0.25 + 0.95 * getGaussian(point / 100.0)) * (1.0 - 0.85 * contactShadow) * (1.0 - 0.45 * castShadow);
}

void main() {
  float archDistance = max(getArchDistance(vView), 0.0);
  vec3 wall = mix(uRoomColors[0], uRoomColors[1], exp(-archDistance / WALL_LIGHT_REACH)) + getSkyGradient(0.3) * 0.08 * exp(-archDistance / SKY_GLOW_REACH);
  vec2 point = projectOntoPlane(vView, uFloorLevel).xz;
  float depth = -dot(point, normalize(getCameraDirection().xz));
  vec3 color = mix(getTableColor(point, depth), wall, smoothRamp(TABLE_FADE.x, TABLE_FADE.y, depth));
  fragmentColor = vec4(applyToneMap(color * getVignette(vView)) + (getCellNoise(gl_FragCoord.xy) - 0.5) * GRAIN, 1.0);
}
