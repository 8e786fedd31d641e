// A zigzag of lightning that tapers to the lower edge of its sprite.

#include "../include/print.glsl"

const float ZIGZAG_COUNT = 3.0;

void main() {
  float descent = 0.5 - 0.5 * vLocal.y;
  float center = (0.5 - fract(descent * ZIGZAG_COUNT)) * (0.85 - 0.28 * floor(descent * ZIGZAG_COUNT));
  float edgeDistance = (abs(vLocal.x - center) - 0.56 * sqrt(1.0 - descent) * saturate(4.0 - 4.0 * descent)) * vSize.x * 0.5;
  fragmentColor = printInk(vView, mix(LAMP_INK, vec3(1.0, 0.98, 0.88), getCoverage(edgeDistance + 0.9)), getCoverage(edgeDistance) * vColor.a);
}
