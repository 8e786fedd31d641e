// A bank of fog with a rolling crest, which thins out downwards through dots and passes behind whatever is nearer.
// `vParameters.x` is the phase of its crest.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/fogBank.glsl"

const float DENSITY_STEPS = 4.0;

void main() {
  vec4 bank = vec4(vView.y + (1.0 - vLocal.y) * vSize.y * 0.5, vSize.y, vDepth, vParameters.x);
  float drop = getCrestDrop(bank, vView);
  float density = getBankDensity(bank, drop, readDepth(toTexel(vView)));
  float tone = screenTone(vView, FINE_PITCH * 1.3, density * DENSITY_STEPS, 1.0) / DENSITY_STEPS;
  fragmentColor = printInk(vView, vColor.rgb, vColor.a * min(tone, 1.0) * getCoverage(-drop));
}
