// Writes the coverage of open water (r) and of wet streets (g).

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/paintSurface.glsl"
#include "../include/paintCoverage.glsl"

void main() {
  Surface surface = readSurface(toTexel(vView));
  float water = float(isWater(surface)) * (1.0 - getIceCoverage(surface, getPatchNoise(surface)));
  fragmentColor = vec4(water, float(isStreet(surface)) * uWetness, 0.0, 1.0) * getPaintCoverage(surface, vView);
}
