// Ribbons of ink that roll across the sky.

#include "../../../../shaders/include/landscape.glsl"
#include "../../include/print.glsl"

void main() {
  float height = vView.y - uGlowLevel;
  float along = vView.x * uWindSign;
  float swell = getWave(along * 0.0075 + height * 0.008 + uSeedOffset.x) * 9.0 + along * 0.2;
  float ripple = getSkyWave(vView, along * 0.021 - height * 0.03, 1.0) * 1.3;
  float warpedHeight = max(height + (swell + ripple) * saturate(height / 35.0), 0.0);
  float tone = 1.5 * (0.6 + 13.0 * warpedHeight / (warpedHeight + 120.0));
  float rim = getCoverage((abs(fract(tone) - 0.07) - 0.025 - 0.02 * ripple) * 14.0) * step(tone, 9.0);
  float level = screenTone(vView, COARSE_PITCH, tone, 0.6) / 1.5;
  fragmentColor = printInk(vView, getSkyInk(level - rim), 1.0);
}
