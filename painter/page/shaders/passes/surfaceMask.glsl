// Writes the antialiased coverage of what changes in every frame: open water (r), foliage (g) and lit windows (b).

#include "../include/gBuffer.glsl"
#include "../include/weathering.glsl"

void main() {
  vec3 coverage = vec3(0.0);
  for (int tap = 0; tap < 4; tap++) {
    Surface surface = readSurface(toTexel(vView + (vec2(tap % 2, tap / 2) - 0.5) * 0.5 * uPixelSize));
    coverage += vec3(isWater(surface) && surface.normal.y > 0.5, surface.material == MATERIAL_FOLIAGE && surface.kind == KIND_PLANT, isLitWindow(surface));
  }
  Surface water = Surface(vec3(0.0), MATERIAL_WATER, KIND_GROUND, 0, projectOntoPlane(vView, uWaterLevel), vec3(0.0, 1.0, 0.0), 0.0, vec3(0.0));
  coverage.r *= 1.0 - getIceCoverage(water, getPatchNoise(water));
  fragmentColor = vec4(coverage / 4.0, 1.0);
}
