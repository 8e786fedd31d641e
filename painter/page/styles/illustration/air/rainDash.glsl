// One dash of rain.

#include "../../../shaders/include/rainVisibility.glsl"
#include "../include/print.glsl"

void main() {
  float coverage = getCoverage(getCapsuleDistance(vLocal * vSize * 0.5, vSize));
  fragmentColor = vec4(vColor.rgb, 1.0) * vColor.a * coverage * getRainVisibility(vView);
}
