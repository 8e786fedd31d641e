// The rings of one raindrop on the floor, a street or water. `vParameters.x` is their age.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/weathering.glsl"
#include "../include/sky.glsl"

// Rings in the town are smaller than those on the floor, which is nearer to life size.
const float TOWN_RING_SCALE = 0.42;
// A perspective view has no floor, so its sprites are half as large.
const float PERSPECTIVE_RING_SCALE = 2.0 * TOWN_RING_SCALE;

void main() {
  Surface surface = readSurface(toTexel(vView));
  bool isFloor = surface.material == MATERIAL_NONE && !isPerspective();
  float age = vParameters.x;
  float townRingScale = isPerspective() ? PERSPECTIVE_RING_SCALE : TOWN_RING_SCALE;
  float radius = length(vLocal) / (isFloor ? 1.0 : townRingScale);
  float lineWidth = isFloor ? 0.07 : 0.14;
  float front = sqrt(age) * 0.9;
  float rings = smoothRamp(lineWidth, 0.0, abs(radius - front)) + 0.5 * smoothRamp(lineWidth, 0.0, abs(radius - front * 0.55));
  float visibility = isFloor ? smoothRamp(-8.0, -34.0, vView.y) * 0.8 : float(isStreet(surface) || (isWater(surface) && surface.normal.y > 0.5));
  fragmentColor = vec4(uSkyRoots[1] * 0.6 + 0.16, 0.3) * rings * (1.0 - age) * visibility * 0.7;
}
