// What every Papercut pass knows about its paper. Colours are in display space.

#ifndef PAPER
#define PAPER

// Equal to FIBER_TILE_SIZE in fibers.ts.
const float FIBER_TILE_SIZE = 46.0;
// Points towards the lamp that lights the paper, in view space.
const vec2 TO_LAMP = vec2(-0.55, 0.8);
// The white core of the paper, which shows along a cut.
const vec3 CUT_EDGE_COLOR = vec3(1.0, 0.98, 0.94);

uniform sampler2D uFibers;
uniform vec3 uSkyPapers[8];
uniform vec3 uLandPapers[4];
uniform vec3 uPaperLight;
uniform vec3 uPaperShadow;
uniform float uToning;
// The middle (xy) and the size (zw) of the leading landmark, in view units.
uniform vec4 uFocus;
uniform float uFocusLightness;
uniform vec3 uVellum;
uniform vec3 uBacklight;

// How far the box is lit from behind: 0 by day and 1 from the blue hour on.
float getBacklighting() {
  return smoothRamp(0.5, 0.8, uDarkness);
}

// Returns the color of the sky's papers at a `height` of their stack, from 0 for the innermost to 1.
vec3 getSkyPaper(float height) {
  vec3 color = uSkyPapers[0];
  for (int index = 1; index < 8; index++) {
    color = mix(color, uSkyPapers[index], saturate(height * 7.0 - float(index - 1)));
  }
  return color;
}

// Textures a premultiplied colour with the fibers at a point of the sheet.
vec4 applyFibers(vec4 color, vec2 sheetPoint) {
  float fiber = sampleLayer(uFibers, sheetPoint / FIBER_TILE_SIZE).r - 0.5;
  return vec4(color.rgb + fiber * (color.rgb * 0.3 + color.a * 0.12), color.a);
}

#endif
