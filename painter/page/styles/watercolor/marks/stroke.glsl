// A stroke that swells and tapers along the longer side of its sprite. `vParameters` is how much it lifts, how dry the brush is, and 1 for weather.

#include "../include/pigment.glsl"
#include "../include/weatherVisibility.glsl"

void main() {
  Paper paper = readPaper(vView);
  vec2 point = vSize.x > vSize.y ? vLocal : vLocal.yx;
  float halfWidth = min(vSize.x, vSize.y) * 0.5;
  float depth = ((1.0 - point.x * point.x) * (0.9 + paper.roughness * 0.4) - abs(point.y)) * halfWidth;
  float strength = getWashStrength(depth, uPixelSize) * smoothRamp(-0.1, 0.1, paper.tooth + 0.6 - vParameters.y);
  float opacity = vColor.a * mix(1.0, getWeatherVisibility(vView), vParameters.z);
  fragmentColor = blendPigment(vColor.rgb * strength * (1.0 - 0.35 * point.x + paper.mottle), vParameters.x * min(strength, 1.0)) * opacity;
}
