// Adds the blurred lights to the town and its sky, in a few dithered rings.

#include "../include/grid.glsl"
#include "../include/palette.glsl"

const float HALO_STEPS = 6.0;
const float MAX_HALO = 0.3;

uniform sampler2D uLights;
uniform sampler2D uSwatches;

void main() {
  vec3 light = sampleLayer(uLights, toTownUv(vView)).rgb;
  float intensity = getMaxChannel(light);
  float level = ditherToSteps(saturate(sqrt(intensity) * 0.95 - 0.2), HALO_STEPS, 0.7, getCell(vView));
  Swatch swatch = readSwatch(uSwatches, vView);
  // A surface that shines itself would lose its modelling.
  float ownLight = swatch.role == ROLE_EMITTER ? 0.8 : smoothRamp(0.1, 0.6, swatch.glow);
  fragmentColor = vec4(light / max(intensity, 1e-4) * level * MAX_HALO * uDarkness * (1.0 + 0.6 * uFog) * (1.0 - ownLight), 0.0);
}
