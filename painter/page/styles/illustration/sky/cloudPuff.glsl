// One lobe of a cloud, with a halftone crescent of shade. `vParameters.x` is the view y of its flat base.

#include "../include/print.glsl"

void main() {
  vec2 point = vLocal * vSize * 0.5;
  float radius = length(vLocal);
  float baseHeight = vView.y - vParameters.x;
  vec2 toSun = vec2(0.3 * sign(toView(uSunDirection).x), 0.36);
  float shade = max(distance(vLocal, toSun) * 2.6 - 2.35, 1.15 - baseHeight / (vSize.y * (0.2 + 0.16 * uOvercast)));
  vec3 ink = mix(uCloudInk, uCloudShadeInk, getDotCoverage(point, FINE_PITCH * 1.3, shade));
  fragmentColor = printInk(point, ink, saturate((1.0 - radius) / fwidth(radius)) * getCoverage(-baseHeight));
}
