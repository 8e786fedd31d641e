// Dithered rings of light around a lamp. `vParameters` is the lamp's position.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/grid.glsl"

const float RING_COUNT = 5.0;
// In scene units: how far behind the visible surface a light still counts as inside its lantern.
const float LANTERN_DEPTH = 1.5;

void main() {
  Surface lantern = readSurface(toTexel(projectPoint(vParameters.xyz).xy));
  bool isVisible = (lantern.material == MATERIAL_LAMP || lantern.material == MATERIAL_METAL) && distance(lantern.position, vParameters.xyz) < LANTERN_DEPTH;
  float glow = ditherToSteps(pow(saturate(1.0 - length(vLocal)), 1.8), RING_COUNT, 0.6, getCell(vView)) * vColor.a;
  // By day, adding light to pale fog would burn it white.
  fragmentColor = isVisible ? vec4(vColor.rgb, mix(0.9, 0.45, uDarkness)) * glow : vec4(0.0);
}
