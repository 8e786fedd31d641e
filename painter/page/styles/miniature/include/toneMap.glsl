// Maps linear light to display color like slide film: a soft shoulder that keeps some hue, and a little contrast.

#ifndef TONE_MAP
#define TONE_MAP

const float SHOULDER_START = 0.62;
const float SHOULDER_RANGE = 1.0 - SHOULDER_START;
const float HUE_PRESERVATION = 0.7;
const float CONTRAST = 0.24;
// This blend of the square and fourth roots is within 1% of the display's gamma, and far cheaper than `pow`.
const float FOURTH_ROOT_WEIGHT = 0.135;

const vec2 VIGNETTE_CENTER = vec2(0.5, 0.5);
const vec2 VIGNETTE_ASPECT = vec2(0.9, 1.15);

// The fraction of light that the frame's corners lose.
uniform float uVignette;

vec3 applyToneMap(vec3 light) {
  vec3 excess = max(light - SHOULDER_START, 0.0) / SHOULDER_RANGE;
  vec3 compressed = min(light, SHOULDER_START) + SHOULDER_RANGE * excess * inversesqrt(1.0 + excess * (0.3 + excess));
  vec3 sameHue = light * (getMaxChannel(compressed) / max(getMaxChannel(light), 1e-4));
  vec3 root = sqrt(max(mix(compressed, sameHue, HUE_PRESERVATION), 0.0));
  vec3 color = mix(root, sqrt(root), FOURTH_ROOT_WEIGHT);
  return mix(color, color * color * (3.0 - 2.0 * color), CONTRAST);
}

float getVignette(vec2 view) {
  return 1.0 - uVignette * smoothRamp(0.3, 0.85, length((toFrameUv(view) - VIGNETTE_CENTER) * VIGNETTE_ASPECT));
}

#endif
