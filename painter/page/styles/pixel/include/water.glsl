// The color of open water.

#include "palette.glsl"

// Without perspective, water mirrors these positions on the sky at the horizon and at the bottom of the picture.
const vec2 ORTHOGRAPHIC_SKY_POSITIONS = vec2(2.2, 4.6);
const vec3 MIRRORED_SKY_TINT = vec3(0.96, 0.88, 1.04);

// 1 under the warm sky of a low sun, with which the water's own color would mix to grey.
float getSkyWarmth() {
  return smoothRamp(-0.1, 0.1, uAirColor.r - uAirColor.b);
}

float getOrthographicWaterOpacity() {
  return mix(0.55, 0.4, getSkyWarmth());
}

vec3 getOrthographicSkyReflection(vec2 view) {
  float bottom = uFrameArea.y - uFrameArea.w * 0.5;
  float descent = (uHorizonLevel - view.y) / (uHorizonLevel - bottom) + 0.1 * (getNoise(view * vec2(0.05, 0.9)) - 0.5);
  return getSkyBandColor(mix(ORTHOGRAPHIC_SKY_POSITIONS.x, ORTHOGRAPHIC_SKY_POSITIONS.y, saturate(descent * (1.0 + 2.0 * getSkyWarmth()))) + 1.2 * getSkyWarmth() * saturate(4.0 * descent), view);
}

vec3 getDeepWaterColor(float ramp, float shade) {
  vec3 placeColor = getSwatchColor(Swatch(ramp, shade, 1.0, 0.0, ROLE_WATER));
  // A brown or green river would mix to grey with any sky.
  vec3 ownColor = placeColor.b > placeColor.g ? placeColor : mix(placeColor, getRampColor(RAMP_WATER, shade - 0.5) * uTownLightTint, 0.7);
  return mix(ownColor, getSkyColor(6.0), mix(0.4, 0.88, getSkyWarmth()));
}
