// Blends a polished wooden table with the plinth's shadow over the sky, in linear light. It fades out behind the plinth.

#include "../../../shaders/include/ground.glsl"
#include "../include/sky.glsl"

const vec3 WOOD_COLOR = vec3(0.12, 0.042, 0.02);
// The lamp that lights the table whatever the hour.
const vec3 LAMP_COLOR = vec3(0.5, 0.42, 0.36);
// The depths behind the town's center, in scene units, between which the table fades out.
const vec2 FADE_DEPTHS = vec2(-14.0, 44.0);
// In scene units.
const float SHADOW_LENGTH = 9.0;
// How much of the sky it mirrors near the camera, and at its far edge.
const vec2 SHEEN = vec2(0.025, 0.22);

float getWoodGrain(vec2 point) {
  float rings = getNoise(vec2(point.x * 0.014, point.y * 0.34 + 3.0 * getNoise(point * 0.02)) + uSeedOffset);
  return 0.9 + (rings - 0.5) * 0.75 + (getNoise(point * vec2(0.07, 1.5)) - 0.5) * 0.3;
}

void main() {
  vec2 point = projectOntoPlane(vView, uFloorLevel).xz;
  float depth = -dot(point, normalize(getCameraDirection().xz));
  float contactShadow = exp(-max(getPlinthDistance(point), 0.0) / 3.0);
  float castShadow = smoothRamp(8.0, -4.0, getPlinthDistance(point + uSunDirection.xz * SHADOW_LENGTH));
  vec3 light = LAMP_COLOR + uAmbientColor * 0.5 + uSunColor * 0.3 * (1.0 - castShadow);
  vec3 wood = WOOD_COLOR * getWoodGrain(vec2(vView.x, depth)) * light * (0.55 + 0.45 * smoothRamp(-130.0, -50.0, depth));
  vec3 sheen = getSkyGradient(0.25) * mix(SHEEN.x, SHEEN.y, smoothRamp(-60.0, FADE_DEPTHS.y, depth));
  float coverage = smoothRamp(FADE_DEPTHS.y, FADE_DEPTHS.x, depth);
  // In linear light a bright sky shows through sooner than it seems to.
  fragmentColor = vec4((wood + sheen) * (1.0 - 0.8 * contactShadow), 1.0) * (1.0 - (1.0 - coverage) * (1.0 - coverage));
}
