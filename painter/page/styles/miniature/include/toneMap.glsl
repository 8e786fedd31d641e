// Maps linear light to display colour like slide film: a soft shoulder that keeps some hue, and a little contrast.

#ifndef TONE_MAP
#define TONE_MAP

const float SHOULDER_START = 0.62;
const float HUE_PRESERVATION = 0.7;
const float CONTRAST = 0.24;

vec3 applyToneMap(vec3 light) {
  const float SHOULDER_RANGE = 1.0 - SHOULDER_START;
  vec3 compressed = min(light, SHOULDER_START) + SHOULDER_RANGE * (1.0 - exp(-max(light - SHOULDER_START, 0.0) / SHOULDER_RANGE));
  vec3 sameHue = light * (getMaxChannel(compressed) / max(getMaxChannel(light), 1e-4));
  vec3 color = toDisplay(mix(compressed, sameHue, HUE_PRESERVATION));
  return mix(color, color * color * (3.0 - 2.0 * color), CONTRAST);
}

#endif
