// The heights that the sky's washes are laid out by, in view units.

#ifndef SKY_HEIGHTS
#define SKY_HEIGHTS

#include "../../../shaders/include/landscape.glsl"

// Roofs hide a lower horizon, and with it the sky's glow.
const float MIN_SKY_BASE = 38.0;
// The app shows text above this.
const float CLOUD_DECK_TOP = 120.0;

float getSkyBase() {
  return max(uHorizonHeight, MIN_SKY_BASE);
}

// The crests of the three banks of a cloud deck, from the highest.
vec3 getBankCrests() {
  return mix(vec3(getSkyBase()), vec3(CLOUD_DECK_TOP), vec3(0.95, 0.62, 0.36));
}

vec3 getBankThicknesses() {
  return (CLOUD_DECK_TOP - getSkyBase()) * vec3(0.38, 0.26, 0.12);
}

#endif
