// A snow crystal with six branched arms.

#include "../include/print.glsl"

void main() {
  float angle = abs(mod(atan(vLocal.y, vLocal.x), PI / 3.0) - PI / 6.0);
  vec2 point = length(vLocal) * vec2(cos(angle), sin(angle));
  float alongBarb = point.x - point.y * 0.7;
  float barbDistance = max(min(abs(alongBarb - 0.36), abs(alongBarb - 0.64)) * 0.8, point.y - 0.15);
  float edgeDistance = (min(max(point.y, point.x - 0.9), barbDistance) - 0.05) * vSize.x * 0.5;
  fragmentColor = vec4(vColor.rgb, 1.0) * vColor.a * getCoverage(edgeDistance);
}
