// A dim room and the polished table that mirrors the pedestal, in display colors.

#include "../../../shaders/include/ground.glsl"
#include "../include/toneMap.glsl"

const int REFLECTION_TAP_COUNT = 4;
const vec3 WOOD_COLOR = vec3(0.13, 0.048, 0.02);
const vec2 WALL_LIGHT_RADII = vec2(95.0, 78.0);
// In scene units: the table fades into the room between these depths.
const vec2 TABLE_FADE = vec2(-135.0, -30.0);
const float TABLE_GLOSS = 0.3;
const float GRAIN = 2.2 / 255.0;

uniform vec3 uRoomColors[2];
uniform float uPedestalRadius;
uniform sampler2D uTown;

vec3 getTableColor(vec2 point) {
  float rings = getNoise(vec2(point.x * 0.012, point.y * 0.3 + 3.0 * getNoise(point * 0.015)) + uSeedOffset);
  float sharpness = smoothRamp(-70.0, 10.0, point.y);
  float grain = 0.9 + ((rings - 0.5) * 0.8 + (getNoise(point * vec2(0.06, 1.6)) - 0.5) * 0.3) * sharpness;
  float contactShadow = exp(-max(length(point) - uPedestalRadius, 0.0) / 3.5);
  float castShadow = smoothRamp(10.0, -6.0, length(point + vec2(12.0 * sign(uSunDirection.x), 6.0)) - uPedestalRadius);
  return WOOD_COLOR * grain * (0.3 + 0.8 * getGaussian(point / 95.0)) * (1.0 - 0.85 * contactShadow) * (1.0 - 0.55 * castShadow);
}

// The pedestal's foot is a circle, so each column of the picture is mirrored about the point where it crosses that circle.
vec4 getPedestalReflection() {
  float footX = vView.x / getViewScale(vec3(0.0, uFloorLevel, uPedestalRadius * 0.3));
  float footZ = sqrt(max(uPedestalRadius * uPedestalRadius - footX * footX, 0.0));
  float drop = projectPoint(vec3(footX, uFloorLevel, footZ)).y - vView.y;
  mat2 rotation = getRotation(getBayerThreshold(gl_FragCoord.xy) * TAU);
  vec4 sum = vec4(0.0);
  for (int tap = 0; tap < REFLECTION_TAP_COUNT; tap++) {
    vec2 blur = rotation * getDiscPoint(tap, REFLECTION_TAP_COUNT) * vec2(0.02, 0.09) * drop;
    sum += sampleLayer(uTown, toTownUv(vView + vec2(0.0, 2.0 * drop) + blur));
  }
  return sum / float(REFLECTION_TAP_COUNT) * smoothRamp(-2.0, 3.0, drop) * smoothRamp(70.0, 0.0, drop);
}

void main() {
  vec3 wall = mix(uRoomColors[0], uRoomColors[1], getGaussian((vView - vec2(14.0 * sign(uSunDirection.x), 42.0)) / WALL_LIGHT_RADII));
  vec3 tablePoint = projectOntoPlane(vView, uFloorLevel);
  float tableCoverage = getViewRay(vView).y < -0.05 ? smoothRamp(TABLE_FADE.x, TABLE_FADE.y, tablePoint.z) : 0.0;
  vec3 color = applyToneMap((tableCoverage > 0.0 ? mix(wall, getTableColor(tablePoint.xz), tableCoverage) : wall) * getVignette(vView));
  vec4 reflection = getPedestalReflection() * TABLE_GLOSS;
  fragmentColor = vec4(color * (1.0 - reflection.a * 1.6) + reflection.rgb + (getCellNoise(gl_FragCoord.xy) - 0.5) * GRAIN, 1.0);
}
