// A blossom with a golden centre. One that is too small for petals is a berry.

#include "../include/print.glsl"

const float MAX_BERRY_RADIUS = 1.0;

void main() {
  vec2 point = vLocal * vSize * 0.5;
  float radius = vSize.x * 0.5;
  bool isBerry = radius < MAX_BERRY_RADIUS;
  vec3 petalInk = mix(vColor.rgb, vColor.rgb * vec3(0.92, 0.55, 0.6), getCoverage(length(point) - radius * 0.42));
  vec3 ink = isBerry ? vColor.rgb : mix(petalInk, LAMP_INK, getCoverage(length(point) - radius * 0.18));
  fragmentColor = printInk(vView, ink, getCoverage(isBerry ? length(point) - radius * 0.9 : getFlowerDistance(point, radius)));
}
