// A star with four points.

#include "../include/print.glsl"

void main() {
  float edgeDistance = (1.02 - distance(abs(vLocal), vec2(1.02))) * vSize.x * 0.5;
  fragmentColor = vec4(vColor.rgb, 1.0) * vColor.a * getCoverage(edgeDistance);
}
