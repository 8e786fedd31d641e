// The town is drawn in swatches. Light and shadow move a swatch along its ramp, and the hour recolours the whole palette.

#ifndef PALETTE
#define PALETTE

const float RAMP_WATER = 0.0;
const float RAMP_SNOW = 1.0;
const float RAMP_GOLD = 2.0;
const float RAMP_SLATE = 3.0;
const float RAMP_PINE = 4.0;
const float RAMP_BROWN = 5.0;
const float LIGHTEST_SHADE = 6.0;
const int LOOKUP_SIZE = 32;

// Lamplight has two levels, and the step between them is 1.
const float LIGHT_AMBIENT = 0.0;
const float LIGHT_LAMP = 2.0;
const float LIGHT_OWN = 3.0;

// What later passes do with a pixel.
const float ROLE_SKY = 0.0;
const float ROLE_PLAIN = 1.0;
const float ROLE_DETAIL = 2.0;
const float ROLE_WATER = 3.0;
const float ROLE_WATERFALL = 4.0;
const float ROLE_STREET = 5.0;
const float ROLE_FOLIAGE = 6.0;

uniform sampler2D uRamps;
uniform sampler2D uRampLookup;

struct Swatch {
  float ramp;
  float shade;
  float light;
  float role;
};

Swatch findSwatch(vec3 color) {
  ivec3 level = ivec3(color * float(LOOKUP_SIZE - 1) + 0.5);
  vec2 entry = round(texelFetch(uRampLookup, ivec2(level.r + level.g * LOOKUP_SIZE, level.b), 0).rg * 255.0);
  return Swatch(entry.x, entry.y, LIGHT_AMBIENT, ROLE_PLAIN);
}

vec4 packSwatch(Swatch swatch) {
  return vec4(swatch.ramp, clamp(swatch.shade, 0.0, LIGHTEST_SHADE), swatch.light, swatch.role) / 255.0;
}

Swatch readSwatch(sampler2D layer, vec2 view) {
  vec4 values = round(sampleLayer(layer, toTownUv(view)) * 255.0);
  return Swatch(values.x, values.y, values.z, values.w);
}

vec3 getSwatchColor(Swatch swatch) {
  float shade = clamp(swatch.shade, 0.0, LIGHTEST_SHADE);
  vec3 color = texelFetch(uRamps, ivec2(shade, swatch.ramp), 0).rgb;
  vec3 litTint = toDisplay(uLitTint);
  vec3 muted = mix(color, vec3(getLuminance(color)), 0.12 * uOvercast + 0.25 * uDarkness);
  vec3 ambient = muted * mix(toDisplay(uShadeTint), litTint, 0.62 + 0.38 * shade / LIGHTEST_SHADE) * (1.06 + 0.2 * sqrt(uDarkness)) + toDisplay(uSkyRamp[7]) * 0.22 * uDarkness;
  vec3 lamplit = max(ambient, color * vec3(1.08, 0.88, 0.6) + vec3(0.1, 0.05, 0.0));
  return swatch.light == LIGHT_OWN ? color : mix(ambient, vec3(lamplit.rg, color.b * 0.62), swatch.light / LIGHT_LAMP);
}

#endif
