// The open sky in linear light.

#include "../include/atmosphere.glsl"
#include "cloudCeiling.glsl"

void main() {
  vec3 color = applyCloudCeiling(getSkyColor(vView), vView);
  vec4 fog = getFog(unprojectPoint(vec3(vView, uDepthLimits.y)), vView);
  fragmentColor = vec4(color * (1.0 - fog.a) + fog.rgb, 1.0);
}
