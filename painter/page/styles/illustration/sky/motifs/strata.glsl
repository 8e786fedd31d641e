// Long layers of cloud that lie one behind another, each with a bright crest.

#include "../../../../shaders/include/landscape.glsl"
#include "../../include/print.glsl"

const float LAYERS_PER_INK = 1.4;
const float LOBE_HEIGHT = 3.6;

void main() {
  float height = vView.y - uGlowLevel;
  float swell = 4.6 * getWave(vView.x * 0.008 + height * 0.018 + uSeedOffset.x) + 1.1 * getSkyWave(vView, vView.x * 0.023 * uWindSign - height * 0.03, 1.0);
  // Lobes tell a deck from the waves of a sea.
  float lobe = 2.0 * fract(vView.x * 0.04 + 0.4 * getWave(height * 0.014 + vView.x * 0.006)) - 1.0;
  float warpedHeight = max(height + (swell + LOBE_HEIGHT * uOvercast * (lobe * lobe - 0.3)) * saturate(height / 25.0), 0.0);
  float layers = LAYERS_PER_INK * 15.0 * warpedHeight / (warpedHeight + 160.0);
  float crestDepth = (1.0 - fract(layers)) * uPixelSize / max(fwidth(layers), 1e-5);
  float highlight = getDotCoverage(vView, COARSE_PITCH, fract(layers) * 1.7 - 0.5) + 0.7 * getCoverage(crestDepth - 0.55);
  // The layers merge towards the top of the frame, where the app shows text.
  float contrast = smoothRamp(150.0, 85.0, vView.y);
  float level = 1.5 + floor(layers) / LAYERS_PER_INK + mix(1.0 / LAYERS_PER_INK, -highlight * contrast, saturate(crestDepth / uPixelSize));
  fragmentColor = printInk(vView, getSkyInk(level), 1.0);
}
