// The colors of the hour and weather, in display space. `Colorway` describes them.

#ifndef COLORWAY
#define COLORWAY

#include "grid.glsl"

const float SKY_COLOR_COUNT = 8.0;
const float CLOUD_COLOR_COUNT = 6.0;
const float BANDS_PER_SKY_COLOR = 2.5;

uniform sampler2D uSkyColors;
uniform sampler2D uCloudColors;
uniform vec3 uTownLightTint;
uniform vec3 uTownShadeTint;
uniform vec3 uAirColor;
// The view y at which the sky is lightest.
uniform float uHorizonLevel;

// `position` runs from 0 at the horizon to 7 at the top of the picture.
vec3 getSkyColor(float position) {
  return sampleLayer(uSkyColors, vec2((position + 0.5) / SKY_COLOR_COUNT, 0.5)).rgb;
}

// The sky's colors change fastest near the horizon.
float getSkyPosition(float viewY) {
  float top = uFrameArea.y + uFrameArea.w * 0.5;
  return (SKY_COLOR_COUNT - 1.0) * pow(abs(viewY - uHorizonLevel) / (top - uHorizonLevel), 0.92);
}

vec3 getSkyBandColor(float position, vec2 view) {
  return getSkyColor(ditherToSteps(position, BANDS_PER_SKY_COLOR, 0.6, getCell(view)));
}

// `level` runs from 0 in the deepest shade to 5 on a lit edge.
vec3 getCloudColor(float level) {
  return sampleLayer(uCloudColors, vec2((level + 0.5) / CLOUD_COLOR_COUNT, 0.5)).rgb;
}

// 0 by day, however dull, and 1 from the blue hour on.
float getNightFraction() {
  return smoothRamp(0.55, 0.8, uDarkness);
}

#endif
