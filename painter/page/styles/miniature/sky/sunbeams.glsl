// Pro only. Blends shafts of light that break through an overcast sky, in display space.

#include "../include/sky.glsl"

// In view units.
const float SOURCE_HEIGHT = 135.0;
const float OPACITY = 0.36;

void main() {
  vec2 direction = normalize(vView - vec2(sign(toView(uSunDirection).x) * 46.0, SOURCE_HEIGHT));
  float shafts = smoothRamp(0.36, 0.74, getNoise(direction * 8.0 + uSeedOffset) * 0.7 + getNoise(direction * 21.0 + uSeedOffset) * 0.3);
  float gapHeight = 88.0 + 26.0 * getNoise(direction * 5.0 + uSeedOffset.yx);
  float reach = smoothRamp(gapHeight + 14.0, gapHeight - 18.0, vView.y) * smoothRamp(-0.11, 0.4, getAltitude(vView));
  vec3 color = uSkyRoots[0] / getMaxChannel(uSkyRoots[0]);
  fragmentColor = vec4(color, 0.8) * shafts * reach * OPACITY;
}
