// The shape of a bank of fog. A `bank` is its top and height in view units, its view depth, and the phase of its crest.
#include "print.glsl"

// In view units.
const float SWELL_HEIGHT = 3.4;
const float LOBE_HEIGHT = 2.2;
// The depth over which a bank thins out in front of a surface.
const float SOFT_DEPTH = 10.0;

// How far `view` lies below the rolling crest.
float getCrestDrop(vec4 bank, vec2 view) {
  float along = view.x + 3.0 * getWave(uPhase + bank.w) * uWindSign;
  float swell = getWave(along * 0.009 + bank.w);
  float lobe = 2.0 * fract(along * 0.06 + 0.35 * getWave(along * 0.021 + bank.w * 3.0)) - 1.0;
  return bank.x - view.y - SWELL_HEIGHT * (1.0 + swell) - LOBE_HEIGHT * lobe * lobe;
}

// From 0 to 1, at `drop` below the crest, in front of a surface at `viewDepth`.
float getBankDensity(vec4 bank, float drop, float viewDepth) {
  return saturate(1.1 - 1.1 * drop / (bank.y - 2.0 * SWELL_HEIGHT - LOBE_HEIGHT)) * saturate((bank.z - viewDepth) / SOFT_DEPTH);
}
