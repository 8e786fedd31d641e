// The sun or moon in fog: a small, bright core in a wide glow. `vParameters.x` is the core's radius.

#include "../../../shaders/include/moonPhase.glsl"
#include "../include/print.glsl"

const vec3 GLOW_INK = vec3(1.0, 0.93, 0.78);
const float GLOW_STEPS = 7.0;

void main() {
  vec2 offset = vView - uDisc.xy;
  float coreDistance = uMoonVisibility > 0.0 ? getMoonlitDistance(offset, vParameters.x) : length(offset) - vParameters.x;
  float core = smoothRamp(1.6, -1.0, coreDistance);
  float falloff = saturate(1.0 - length(vLocal));
  float glow = screenTone(vView, FINE_PITCH, falloff * falloff * GLOW_STEPS * 1.3, 1.0) / GLOW_STEPS;
  // Cream over a night sky would be grey, so the moon's glow is the sky's own palest ink.
  vec3 glowInk = uMoonVisibility > 0.0 ? uSkyInks[0] * 1.25 : GLOW_INK;
  fragmentColor = printInk(vView, mix(glowInk, uSunInk, core), max(core, saturate(glow)));
}
