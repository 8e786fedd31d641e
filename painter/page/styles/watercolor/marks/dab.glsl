// A round touch of the brush, or a drop from it. `vParameters` is how much it lifts, the width of its edge per unit of radius, and 1 for weather.

#include "../include/pigment.glsl"
#include "../include/weatherVisibility.glsl"

void main() {
  Paper paper = readPaper(vView);
  float radius = min(vSize.x, vSize.y) * 0.5;
  float depth = (0.85 - length(vLocal) + paper.roughness * 0.4) * radius + paper.tooth * min(0.3 * radius, 0.4);
  float strength = getWashStrength(depth, max(vParameters.y * radius, uPixelSize));
  fragmentColor = blendPigment(vColor.rgb * strength * (1.0 + paper.mottle), vParameters.x * min(strength, 1.0)) * vColor.a * mix(1.0, getWeatherVisibility(vView), vParameters.z);
}
