// Reads what a level surface mirrors, in rows of pixels that slide against each other.

#include "../include/palette.glsl"

// In pixels, at the horizon and at the bottom of the picture.
const vec2 SLIDES = vec2(0.6, 4.0);
const float ORTHOGRAPHIC_PROXIMITY = 0.15;

uniform sampler2D uSwatches;
uniform sampler2D uMirrors;

// From 0 at the horizon to 1 at the bottom of the picture.
float getProximity() {
  float bottom = uFrameArea.y - uFrameArea.w * 0.5;
  return isPerspective() ? saturate((uHorizonLevel - vView.y) / (uHorizonLevel - bottom)) : ORTHOGRAPHIC_PROXIMITY;
}

// A random number for each level dash, which is longer near the camera.
float getDashNoise(vec2 cell, float proximity) {
  return getCellNoise(vec2(cell.x / floor(mix(5.0, 18.0, proximity)) + getCellNoise(cell.yy) * 7.0, cell.y));
}

// `roughness` scales how far rows slide sideways, and how far dashes stretch the reflection.
vec4 readMirror(vec2 cell, float proximity, float roughness) {
  float wave = sin(sqrt(proximity) * 150.0 + cell.y * float(!isPerspective()) + getCellNoise(cell.yy) * 2.0 - uPhase * TAU * 3.0);
  vec2 slide = vec2(wave, (getDashNoise(cell, proximity) - 0.5) * 3.0) * mix(SLIDES.x, SLIDES.y, proximity) * roughness;
  vec2 view = vView + round(slide) * uPixelSize;
  return sampleLayer(uMirrors, toTownUv(readSwatch(uSwatches, view).role == readSwatch(uSwatches, vView).role ? view : vView));
}
