// The light of a bolt in the clouds around it, in dithered rings.

#include "../include/grid.glsl"

const vec3 FLASH_COLOR = vec3(0.5, 0.44, 0.5);

void main() {
  float glow = pow(saturate(1.0 - length(vLocal)), 2.0) * (0.5 + getBillows(vView / vec2(150.0, 60.0)));
  fragmentColor = vec4(FLASH_COLOR * ditherToSteps(glow * vColor.a, 7.0, 0.4, getCell(vView)), 0.0);
}
