// The open sky in linear light. An overcast one is mottled by a cloud deck that recedes to the horizon.

#include "../include/atmosphere.glsl"

const float DECK_CONTRAST = 0.6;

void main() {
  float altitude = max(getAltitude(vView), 0.0);
  vec2 deckPoint = vec2(vView.x / 110.0, 1.6) / (altitude + 0.2) * 2.2 + uSeedOffset;
  float mottling = (getFractalNoise(deckPoint) - 0.5) * smoothRamp(0.0, 0.2, altitude) * uOvercast * (1.0 - 0.7 * uFog);
  vec3 color = getSkyColor(vView) * (1.0 + DECK_CONTRAST * mottling);
  vec4 fog = getFog(unprojectPoint(vec3(vView, uDepthLimits.y)), vView);
  fragmentColor = vec4(color * (1.0 - fog.a) + fog.rgb, 1.0);
}
