// A bank of fog with a rolling crest, which thins out downwards through dots and passes behind whatever is nearer.
// `vParameters` is the phase of its crest, and the depth in view units over which it thins out in front of a surface.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/print.glsl"

const float DENSITY_STEPS = 4.0;
// In view units.
const float SWELL_HEIGHT = 3.4;
const float LOBE_HEIGHT = 2.2;

void main() {
  float along = vView.x + 3.0 * getWave(uPhase + vParameters.x) * uWindSign;
  float swell = getWave(along * 0.009 + vParameters.x);
  float lobe = 2.0 * fract(along * 0.06 + 0.35 * getWave(along * 0.021 + vParameters.x * 3.0)) - 1.0;
  float drop = (1.0 - vLocal.y) * vSize.y * 0.5 - SWELL_HEIGHT * (1.0 + swell) - LOBE_HEIGHT * lobe * lobe;
  float clearance = saturate((vDepth - readDepth(toTexel(vView))) / vParameters.y);
  float density = saturate(1.1 - 1.1 * drop / (vSize.y - 2.0 * SWELL_HEIGHT - LOBE_HEIGHT)) * clearance;
  float tone = screenTone(vView, FINE_PITCH * 1.3, density * DENSITY_STEPS, 1.0) / DENSITY_STEPS;
  fragmentColor = printInk(vView, vColor.rgb, vColor.a * min(tone, 1.0) * getCoverage(-drop));
}
