// A continuous sheet of stratocumulus that recedes to the horizon.

#ifndef CLOUD_DECK
#define CLOUD_DECK

const vec3 THICK_CLOUD_FILTER = vec3(0.6, 0.63, 0.72);
const vec3 THIN_CLOUD_FILTER = vec3(1.5, 1.42, 1.32);
// At night the town's lights brighten the deck by this fraction.
const vec3 TOWN_GLOW_GAIN = vec3(0.75, 0.75, 0.55);
// Between these view heights the deck flattens to this share of its contrast, behind the app's text.
const vec2 CALM_HEIGHTS = vec2(84.0, 128.0);
const float CALM_CONTRAST = 0.3;

float getDeckThickness(vec2 point) {
  return getFractalNoise(point * 3.0) * 0.62 + getBillows(point * 0.16) * 0.38;
}

// Returns the factor for the sky's color at `view`. `altitude` is 0 on the horizon.
vec3 getCloudDeckFilter(vec2 view, float altitude) {
  float cover = uOvercast * (1.0 - 0.85 * uFog);
  if (cover == 0.0 || altitude <= 0.0) return vec3(1.0);
  vec2 point = vec2(view.x / 130.0, 1.5) / (altitude + 0.3) + uSeedOffset;
  float thickness = getDeckThickness(point);
  // Light from the horizon catches the underside of each roll.
  float relief = thickness - getDeckThickness(point + vec2(0.0, 0.06));
  vec3 deckFilter = mix(THIN_CLOUD_FILTER, THICK_CLOUD_FILTER, smoothRamp(0.28, 0.72, thickness - relief * 0.9));
  float contrast = smoothRamp(0.0, 0.22, altitude) * mix(1.0, CALM_CONTRAST, smoothRamp(CALM_HEIGHTS.x, CALM_HEIGHTS.y, view.y));
  vec3 townGlow = TOWN_GLOW_GAIN * uDarkness * uDarkness * smoothRamp(0.0, 0.35, altitude);
  return mix(vec3(1.0), deckFilter, contrast * cover) * (1.0 + townGlow * cover);
}

#endif
