// A wide rainbow, which rises from the horizon on one side and leaves the frame on the other. `vParameters` is its center and radius.

#include "../include/print.glsl"

const int STRIPE_COUNT = 5;
const float STRIPE_WIDTH = 2.3;
const vec3 STRIPE_INKS[STRIPE_COUNT] = vec3[](vec3(0.98, 0.44, 0.44), vec3(1.0, 0.68, 0.36), vec3(1.0, 0.9, 0.48), vec3(0.46, 0.84, 0.64), vec3(0.56, 0.52, 0.9));

void main() {
  float inset = vParameters.z - distance(vView, vParameters.xy);
  vec3 ink = STRIPE_INKS[0];
  for (int stripe = 1; stripe < STRIPE_COUNT; stripe++) ink = mix(ink, STRIPE_INKS[stripe], getCoverage(float(stripe) * STRIPE_WIDTH - inset));
  float halfWidth = 0.5 * float(STRIPE_COUNT) * STRIPE_WIDTH;
  fragmentColor = printInk(vView, ink, 0.85 * getCoverage(abs(inset - halfWidth) - halfWidth));
}
