// A sheet of thin, high cloud that recedes to the horizon: streaks of cirrus, or the small cells of a mackerel sky.

#include "../include/sky.glsl"
#include "../include/toneMap.glsl"

// In view units.
const float FADE_HEIGHT = 46.0;

uniform vec3 uLitColor;
uniform vec3 uShadeColor;
uniform vec2 uLightDirection;

void main() {
  float altitude = max(getAltitude(vView), 0.0);
  vec2 point = getRotation(0.5 * uWindSign) * (vec2(vView.x / 120.0, 1.0) / (altitude + 0.22));
  float patches = getFractalNoise(point * 1.7 + uSeedOffset);

  vec2 bentPoint = point + vec2(0.0, 0.45 * getNoise(point * 1.5 + uSeedOffset.yx));
  float fibers = getFractalNoise(bentPoint * vec2(1.6, 15.0) + uSeedOffset);
  float cirrus = smoothRamp(0.52, 0.86, patches * 0.62 + fibers * 0.46) * 0.7;

  vec2 cellPoint = bentPoint * vec2(1.3, 1.7) + uSeedOffset;
  float cells = getBillows(cellPoint);
  float altocumulus = smoothRamp(0.0, 0.34, cells + (patches - 0.5) * 1.3 - 0.54) * 0.85;
  float sunlight = IS_CELLULAR ? saturate(0.72 + (cells - getBillows(cellPoint + uLightDirection * vec2(0.03, -0.03))) * 1.2) : 0.8;

  // The sheet thins out towards the top of its layer, where the app shows text.
  float opacity = (IS_CELLULAR ? altocumulus : cirrus) * smoothRamp(0.02, 0.22, altitude) * smoothRamp(0.0, FADE_HEIGHT, (1.0 - vLocal.y) * vSize.y * 0.5);
  fragmentColor = vec4(applyToneMap(mix(uShadeColor, uLitColor, sunlight) * getVignette(vView)), 1.0) * opacity * (1.0 - 0.5 * uDarkness);
}
