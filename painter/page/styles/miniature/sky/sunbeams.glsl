// Pro only. Blends shafts of light that break through an overcast sky, in display space.

#include "../include/sky.glsl"

// In view units.
const float SOURCE_HEIGHT = 135.0;

void main() {
  vec2 direction = normalize(vView - vec2(sign(toView(uSunDirection).x) * 46.0, SOURCE_HEIGHT));
  float shafts = smoothRamp(0.36, 0.74, getNoise(direction * 8.0 + uSeedOffset) * 0.7 + getNoise(direction * 21.0 + uSeedOffset) * 0.3);
  float gapHeight = 88.0 + 26.0 * getNoise(direction * 5.0 + uSeedOffset.yx);
  float reach = smoothRamp(gapHeight + 14.0, gapHeight - 18.0, vView.y) * smoothRamp(-0.11, 0.4, getAltitude(vView));
  vec3 color = mix(toDisplay(uGlowColor / getMaxChannel(uGlowColor)), vec3(1.0), 0.5);
  fragmentColor = vec4(color, 1.0) * shafts * reach * getMaxChannel(uGlowColor) * (1.0 - 0.5 * uDarkness);
}
