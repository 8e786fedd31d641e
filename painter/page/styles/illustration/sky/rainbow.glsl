// A rainbow of four inks, which stands on the lower edge of its sprite.

#include "../include/print.glsl"

const float STRIPE_WIDTH = 2.7;
const vec3 STRIPE_INKS[4] = vec3[](vec3(0.93, 0.42, 0.36), vec3(0.99, 0.76, 0.34), vec3(0.5, 0.78, 0.56), vec3(0.42, 0.52, 0.8));

void main() {
  float inset = vSize.y - length(vec2(vLocal.x * vSize.x, (vLocal.y + 1.0) * vSize.y) * 0.5);
  vec3 ink = STRIPE_INKS[0];
  for (int stripe = 1; stripe < 4; stripe++) ink = mix(ink, STRIPE_INKS[stripe], getCoverage(float(stripe) * STRIPE_WIDTH - inset));
  fragmentColor = printInk(vView, ink, getCoverage(abs(inset - 2.0 * STRIPE_WIDTH) - 2.0 * STRIPE_WIDTH));
}
