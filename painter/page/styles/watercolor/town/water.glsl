// Drags reflections down into water and wet streets, and leaves sparkles where a dry brush skipped the water.

#include "../include/pigment.glsl"

uniform sampler2D uSurfaceMask;
uniform sampler2D uReflection;

void main() {
  vec2 mirrors = sampleLayer(uSurfaceMask, toTownUv(vView)).rg;
  float ripple = getFlowingNoise(vView * vec2(0.22, 1.35), vec2(0.7 * uWindSign, -0.9), uPhase * 2.0) - 0.5;
  vec4 reflection = sampleLayer(uReflection, toTownUv(vView + vec2(ripple * (0.6 + mirrors.r * (1.4 + 2.0 * uWind)), 0.0)));
  // By day a reflection is an even glaze. After dark it replaces the water in separate strokes, because gold over blue is muddy.
  float strength = mix(0.46 * mirrors.r + 0.75 * mirrors.g, smoothRamp(-0.16, -0.08, ripple) * (mirrors.r + mirrors.g), uDarkness * uDarkness);
  vec4 paint = vec4(reflection.rgb, reflection.a * mix(0.6, 1.0, uDarkness)) * strength;
  float crest = ripple + readPaper(vView).tooth * 0.2 + 0.1 * uWind;
  paint += layPigment(COBALT * 0.3, 0.0) * smoothRamp(-0.2, -0.24, crest) * mirrors.r;
  fragmentColor = mix(paint, layPigment(uSkyPigments[0] * (0.2 + 0.7 * uDarkness), 1.0), smoothRamp(0.27, 0.32, crest) * mirrors.r * 0.9);
}
