// The shadows of passing clouds in the drawn styles. They form and dissolve within the loop, so that a still has none.
#ifndef PASSING_SHADOW
#define PASSING_SHADOW

const vec2 PASSING_SHADOW_FREQUENCY = vec2(0.022, 0.06);
// In view units per loop, in calm air.
const float PASSING_SHADOW_TRAVEL = 60.0;

// Positive inside a shadow, up to about 0.5.
float getPassingShadowDepth(vec2 view) {
  float drift = PASSING_SHADOW_TRAVEL * (1.0 + uWind) * uWindSign * uPhase;
  float presence = sqrt(saturate(4.0 * uPhase * (1.0 - uPhase))) * step(0.9, uSunVisibility);
  return getNoise((view - vec2(drift, 0.0)) * PASSING_SHADOW_FREQUENCY + uSeedOffset) * presence - 0.52;
}

#endif
