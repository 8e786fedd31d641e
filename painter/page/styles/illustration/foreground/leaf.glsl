// A pointed leaf whose two halves have different tones.

#include "../include/print.glsl"

void main() {
  float halfWidth = (1.0 - vLocal.x * vLocal.x) * (1.0 - 0.2 * vLocal.x) * 0.93;
  vec3 ink = mix(vColor.rgb, uKeyInk, 0.24 * getCoverage(vLocal.y * vSize.y * 0.5));
  fragmentColor = printInk(vView, ink, getCoverage((abs(vLocal.y) - halfWidth) * vSize.y * 0.5) * vColor.a);
}
