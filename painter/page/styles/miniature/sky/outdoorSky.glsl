// The open sky in linear light.

#include "../include/atmosphere.glsl"
#include "cloudDeck.glsl"

void main() {
  vec3 color = applyLitCloudDeck(getSkyColor(vView), vView, getAltitude(vView));
  vec4 fog = getFog(unprojectPoint(vec3(vView, uDepthLimits.y)), vView);
  fragmentColor = vec4(color * (1.0 - fog.a) + fog.rgb, 1.0);
}
