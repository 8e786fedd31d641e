// A long, bowed sweep of a dry brush, whose bristles lift streaks out of the sky. `vParameters.x` is a random number.

#include "../include/pigment.glsl"

// As fractions of the sprite's half height.
const float BOW = 0.55;
const float HALF_WIDTH = 0.45;
const float BRISTLE_FREQUENCY = 9.0;

void main() {
  Paper paper = readPaper(vView);
  float along = vLocal.x * uWindSign;
  float across = vLocal.y - BOW * getWave(vView.x * 0.006 + uSeedOffset.x);
  float body = (1.0 - along * along) * (0.8 - 0.3 * along) - abs(across) / HALF_WIDTH * 0.6;
  float bristles = getNoise(vec2(along * 1.3, across * BRISTLE_FREQUENCY) + 90.0 * vParameters.x) - 0.5;
  float strength = smoothRamp(0.2, 0.85, body + bristles * 0.9 + paper.tooth * 0.7) * smoothRamp(0.0, 0.2, body);
  fragmentColor = blendPigment(uCloudPigment, 1.0) * strength * vColor.a * getPaintedCoverage(vView);
}
