// The town is drawn in swatches. Light and texture move a swatch along its ramp, and the colorway tints it.

#ifndef PALETTE
#define PALETTE

#include "colorway.glsl"

const float RAMP_WATER = 0.0;
const float RAMP_SNOW = 1.0;
const float RAMP_GOLD = 2.0;
const float RAMP_SLATE = 3.0;
const float RAMP_PINE = 4.0;
const float RAMP_BROWN = 5.0;
const float RAMP_BLUE = 14.0;
const float RAMP_COUNT = 20.0;
const float LIGHTEST_SHADE = 6.0;
const int LOOKUP_SIZE = 32;
// A packed swatch holds this many steps of a shade, and of sun and glow.
const float SHADE_SUBDIVISIONS = 4.0;
const float LIGHT_STEPS = 8.0;

// What later passes do with a pixel.
const float ROLE_SKY = 0.0;
const float ROLE_PLAIN = 1.0;
const float ROLE_DETAIL = 2.0;
const float ROLE_WATER = 3.0;
const float ROLE_WATERFALL = 4.0;
const float ROLE_STREET = 5.0;
const float ROLE_FOLIAGE = 6.0;
const float ROLE_EMITTER = 7.0;
const float ROLE_ICE = 8.0;

// Artificial light turns from rose to cream as it grows.
const vec3 DIM_GLOW_TINT = vec3(0.88, 0.6, 0.5);
// Rose would turn a lawn olive.
const vec3 DIM_GREEN_GLOW_TINT = vec3(0.66, 0.76, 0.56);
const vec3 FULL_GLOW_TINT = vec3(1.1, 0.99, 0.76);
// By day and at night.
const vec2 SATURATIONS = vec2(1.1, 0.62);
const float SUN_GAIN = 1.09;
// The share of the air's color that lifts the darkest shade.
const float SHADE_LIFT = 0.1;

uniform sampler2D uRamps;
uniform sampler2D uRampLookup;

struct Swatch {
  float ramp;
  float shade;
  // From 0 to 1: the light of the sun or moon, and that of floodlights and shop fronts.
  float sun;
  float glow;
  float role;
};

Swatch findSwatch(vec3 color) {
  ivec3 level = ivec3(color * float(LOOKUP_SIZE - 1) + 0.5);
  vec2 entry = round(texelFetch(uRampLookup, ivec2(level.r + level.g * LOOKUP_SIZE, level.b), 0).rg * 255.0);
  return Swatch(entry.x, entry.y, 1.0, 0.0, ROLE_PLAIN);
}

vec4 packSwatch(Swatch swatch) {
  vec3 levels = vec3(clamp(swatch.shade, 0.0, LIGHTEST_SHADE) * SHADE_SUBDIVISIONS, vec2(swatch.sun, swatch.glow) * LIGHT_STEPS);
  return vec4(swatch.ramp + swatch.role * RAMP_COUNT, round(levels)) / 255.0;
}

Swatch readSwatch(sampler2D layer, vec2 view) {
  vec4 values = round(sampleLayer(layer, toTownUv(view)) * 255.0);
  float role = floor((values.x + 0.5) / RAMP_COUNT);
  return Swatch(values.x - role * RAMP_COUNT, values.y / SHADE_SUBDIVISIONS, values.z / LIGHT_STEPS, values.w / LIGHT_STEPS, role);
}

vec3 getRampColor(float ramp, float shade) {
  return sampleLayer(uRamps, (vec2(shade, ramp) + 0.5) / vec2(LIGHTEST_SHADE + 1.0, RAMP_COUNT)).rgb;
}

vec3 getSwatchColor(Swatch swatch) {
  vec3 color = getRampColor(swatch.ramp, swatch.shade);
  // The blue of night would turn a muted green grey.
  bool isGreen = color.g > color.r && color.g > color.b;
  float muting = isGreen ? 0.0 : getNightFraction();
  vec3 graded = mix(vec3(getLuminance(color)), color, mix(SATURATIONS.x, SATURATIONS.y, muting));
  vec3 ambient = graded * mix(uTownShadeTint, uTownLightTint * SUN_GAIN, swatch.sun);
  ambient += uAirColor * SHADE_LIFT * (1.0 - getMaxChannel(ambient));
  vec3 dimlyLit = mix(ambient, max(ambient * vec3(1.0, 1.0, 0.8), color * (isGreen ? DIM_GREEN_GLOW_TINT : DIM_GLOW_TINT)), saturate(swatch.glow * 2.0));
  vec3 lit = mix(dimlyLit, color * FULL_GLOW_TINT + vec3(0.06, 0.03, 0.0), saturate(swatch.glow * 2.0 - 1.0));
  return swatch.role == ROLE_EMITTER ? color : lit;
}

#endif
