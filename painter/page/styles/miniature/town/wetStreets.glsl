// Adds reflections to wet streets: sharp in puddles, and drawn out into streaks elsewhere.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/weathering.glsl"

const int TAP_COUNT = 6;

uniform sampler2D uReflection;

void main() {
  Surface surface = readSurface(toTexel(vView));
  float puddle = smoothRamp(0.0, 0.14, getNoise(surface.position.xz * 0.3) - 0.85 + uWetness * 0.4);
  float streakLength = mix(3.0, 0.9, puddle);
  float jitter = getCellNoise(gl_FragCoord.xy);
  vec4 reflection = vec4(0.0);
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    float offset = (float(tap) + jitter) / float(TAP_COUNT) - 0.5;
    reflection += sampleLayer(uReflection, toTownUv(vView + vec2(0.0, offset * streakLength))) / float(TAP_COUNT);
  }
  vec3 mirrored = reflection.rgb + sqrt(uHorizonColor) * (1.0 - reflection.a);
  float strength = isStreet(surface) ? uWetness * mix(0.22, 0.5, puddle) * (1.0 - getSnowCoverage(surface, getPatchNoise(surface))) : 0.0;
  // Lights were far brighter before tone mapping, so their reflections get extra weight.
  fragmentColor = vec4(mirrored * (0.9 + mirrored * uDarkness * 0.9), 0.85) * strength;
}
