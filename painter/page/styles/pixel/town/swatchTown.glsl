// Writes the swatch of each pixel of the town, with pools of lamplight.

#include "../include/chooseSwatch.glsl"
#include "chosenTexels.glsl"

uniform sampler2D uLampLight;

void main() {
  Surface surface = readSurface(findChosenTexel(vView));
  Swatch swatch = chooseSwatch(surface);
  float lampLight = getMaxChannel(sampleLayer(uLampLight, toTownUv(vView)).rgb) * smoothRamp(0.3, 0.9, uDarkness);
  swatch.light = max(swatch.light, min(LIGHT_LAMP, ditherToInteger(lampLight * 2.6, surface.normal.y > 0.9 ? 0.6 : 0.0, getCell(vView))));
  fragmentColor = surface.material == MATERIAL_NONE ? vec4(0.0) : packSwatch(swatch);
}
