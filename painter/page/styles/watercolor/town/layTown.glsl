// Lays the dried town, or its movers, on the painting. Foliage sways during the loop.

#include "../include/pigment.glsl"

uniform sampler2D uTown;
uniform sampler2D uMarks;
// How far the paper's roughness displaces the layer, in view units.
uniform float uWaver;

void main() {
  float start = dot(vView, vec2(0.05, 0.16));
  // Subtracting the wave at phase 0 leaves a still untouched, and therefore sharp.
  float sway = (getWave(start + uPhase * (2.0 + 4.0 * uWind)) - getWave(start)) * sampleLayer(uMarks, toTownUv(vView)).b * (0.09 + 0.1 * uWind);
  fragmentColor = sampleLayer(uTown, toTownUv(vView + vec2(sway, 0.0) + readPaper(vView).roughness * uWaver));
}
