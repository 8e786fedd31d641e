// The seamless backdrop in linear light: a sky that sweeps down into the floor, with the plinth's shadow on it.

#include "../../../shaders/include/ground.glsl"
#include "cloudDeck.glsl"

const int SHADOW_STEP_COUNT = 6;
// The view y at which the cloud deck starts, and its height.
const vec2 DECK_SPAN = vec2(22.0, 130.0);

vec3 getSkyColor() {
  // Mixing square roots keeps the blend of two hues from turning grey.
  vec3 color = mix(sqrt(uFloorColor), sqrt(uHorizonColor), smoothRamp(-42.0, 36.0, vView.y));
  float altitude = saturate((vView.y - 26.0 + vView.x * vView.x * 0.0012) / 160.0);
  color = mix(color, sqrt(uZenithColor), smoothRamp(0.0, 0.25, altitude) * 0.12 + 0.88 * smoothRamp(-0.04, 0.98, altitude));
  vec2 glowCentre = mix(uDiscPosition, vec2(uDiscPosition.x * 0.4, 32.0), uOvercast);
  vec2 glowRadii = mix(vec2(50.0, 42.0), vec2(70.0, 25.0), uOvercast);
  vec3 glow = uGlowColor * getGaussian((vView - glowCentre) / glowRadii);
  // Added to a grey-blue sky, a warm glow would only turn it white, so under cloud it also replaces some of the sky.
  return mix(color * color, uGlowColor * 1.2, getMaxChannel(glow) * uOvercast * (1.0 - uWetness) * 0.5) + glow;
}

vec3 getFloorShade() {
  vec2 floorPoint = projectOntoPlane(vView, uFloorLevel).xz;
  float castShadow = 0.0;
  for (int shadowStep = 0; shadowStep < SHADOW_STEP_COUNT; shadowStep++) {
    float height = float(shadowStep) * 2.2 + 1.0;
    float penumbra = 1.0 + height * (0.45 + uShadowSoftness * 2.0);
    float outlineDistance = getPlinthDistance(floorPoint + uSunDirection.xz / uSunDirection.y * height);
    castShadow = max(castShadow, smoothRamp(penumbra, -penumbra, outlineDistance) * (1.0 - height * 0.03));
  }
  float plinthDistance = max(getPlinthDistance(floorPoint), 0.0);
  float contactShadow = 0.55 * exp(-plinthDistance / 9.0) + 0.42 * exp(-plinthDistance / 1.6);
  vec3 tint = mix(uShadeTint / getMaxChannel(uShadeTint), vec3(0.6), 0.3);
  vec3 shade = mix(vec3(1.0), tint * 0.8, castShadow * (0.62 - 0.25 * uOvercast) * smoothRamp(20.0, -15.0, vView.y));
  return shade * mix(vec3(1.0), tint * 0.25, contactShadow * smoothRamp(10.0, -15.0, vView.y));
}

void main() {
  float vignette = 1.0 - 0.2 * smoothRamp(50.0, 115.0, length(vec2(vView.x, min(vView.y, 20.0) - 20.0)));
  vec3 deckFilter = getCloudDeckFilter(vView, (vView.y - DECK_SPAN.x) / DECK_SPAN.y);
  fragmentColor = vec4(getSkyColor() * deckFilter * getFloorShade() * vignette, 1.0);
}
