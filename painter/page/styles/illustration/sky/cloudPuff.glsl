// One lobe of a cloud, with a halftone crescent of shade. `vParameters.x` is the view y of the cloud's flat base.

#include "../include/print.glsl"

void main() {
  vec2 point = vLocal * vSize * 0.5;
  float radius = min(vSize.x, vSize.y) * 0.5;
  float baseHeight = vView.y - vParameters.x;
  vec2 toSun = vec2(0.3 * sign(toView(uSunDirection).x), 0.36) * radius;
  float shade = max(getCapsuleDistance(point - toSun, vSize) / radius * 2.6 + 0.15, 1.15 - baseHeight / (1.6 + 3.0 * uOvercast));
  vec3 ink = mix(uCloudInk, uCloudShadeInk, getDotCoverage(point, FINE_PITCH * 1.3, shade));
  fragmentColor = printInk(point, ink, getCoverage(max(getCapsuleDistance(point, vSize) + 0.5 * uPixelSize, -baseHeight)));
}
