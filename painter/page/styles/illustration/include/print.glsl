// The inks and screens that every Illustration pass prints with. `PosterInks` describes the inks.

#ifndef PRINT
#define PRINT

#include "../../../shaders/include/shapes.glsl"

// The spacing of halftone dots, in view units.
const float COARSE_PITCH = 1.15;
const float FINE_PITCH = 0.56;
const vec3 LAMP_INK = vec3(1.0, 0.85, 0.42);

uniform vec3 uSkyInks[8];
uniform vec3 uKeyInk;
uniform vec3 uPaperInk;
uniform vec3 uSunInk;
uniform vec3 uSunShadeInk;
uniform vec3 uCloudInk;
uniform vec3 uCloudShadeInk;
uniform vec3 uDistanceInk;
uniform vec3 uLightInk;
uniform vec3 uShadeInk;
// The centre (xy) and radius (z) of the sun or moon.
uniform vec3 uDisc;
// The view y at which the sky's gradient starts.
uniform float uGlowLevel;

// The coverage of a 45 degree dot screen, whose dots close up as `tone` rises from 0 to 1.
float getDotCoverage(vec2 view, float pitch, float tone) {
  vec2 cell = fract(vec2(view.x + view.y, view.x - view.y) * (0.7071 / pitch)) - 0.5;
  float edgeWidth = uPixelSize / pitch;
  return saturate((tone * (0.71 + edgeWidth) - length(cell)) / edgeWidth);
}

// The coverage of a line screen, whose lines close up as `tone` rises from 0 to 1.
float getLineCoverage(float position, float pitch, float tone) {
  float edgeWidth = 2.0 * uPixelSize / pitch;
  return saturate((tone * (1.0 + edgeWidth) - abs(fract(position / pitch) * 2.0 - 1.0)) / edgeWidth);
}

// Turns a continuous tone into whole steps. Dots cover the last `blendFraction` of each step.
float screenTone(vec2 view, float pitch, float tone, float blendFraction) {
  return floor(tone) + getDotCoverage(view, pitch, 1.0 - (1.0 - fract(tone)) / blendFraction);
}

vec3 getSkyInk(float level) {
  return sampleRamp(uSkyInks, level);
}

// Returns a premultiplied colour, with the grain that a screen leaves in the ink.
vec4 printInk(vec2 view, vec3 ink, float coverage) {
  return vec4(ink + (getCellNoise(view * 6.5) - 0.5) * 0.03, 1.0) * coverage;
}

#endif
