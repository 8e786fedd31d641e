// A sheet of thin, high cloud that recedes to the horizon, as streaks of cirrus.

#include "../include/sky.glsl"
#include "../include/toneMap.glsl"

// In view units.
const float FADE_HEIGHT = 46.0;

uniform vec3 uLitColor;
uniform vec3 uShadeColor;

void main() {
  float altitude = max(getAltitude(vView), 0.0);
  vec2 point = getRotation(0.5 * uWindSign) * (vec2(vView.x / 120.0, 1.0) / (altitude + 0.22));
  float patches = getFractalNoise(point * 1.7 + uSeedOffset);

  vec2 bentPoint = point + vec2(0.0, 0.45 * getNoise(point * 1.5 + uSeedOffset.yx));
  float fibers = getFractalNoise(bentPoint * vec2(1.6, 15.0) + uSeedOffset);
  float cirrus = smoothRamp(0.52, 0.86, patches * 0.62 + fibers * 0.46) * 0.7;

  // The sheet thins out towards the top of its layer, where the app shows text.
  float opacity = cirrus * smoothRamp(0.02, 0.22, altitude) * smoothRamp(0.0, FADE_HEIGHT, (1.0 - vLocal.y) * vSize.y * 0.5);
  fragmentColor = vec4(applyToneMap(mix(uShadeColor, uLitColor, 0.8) * getVignette(vView)), 1.0) * opacity * (1.0 - 0.5 * uDarkness);
}
