// An overcast sky as banks of cloud that overlap from the horizon to the top of the frame.
// The break along the horizon lights the lower edge of each bank.

#ifndef CLOUD_CEILING
#define CLOUD_CEILING

#include "../include/sky.glsl"

const int BANK_COUNT = 5;
// The view y of the highest bank's lower edge, above which the sky stays calm for the app's text.
const float LAST_BANK_Y = 128.0;
// The fractions of the way up to that, between which the break's light fades.
const vec2 BREAK_FADE = vec2(0.1, 0.75);
// The share of the sky's own color that thick cloud keeps.
const vec3 THICK_CLOUD_FILTER = vec3(0.86, 0.84, 0.92);
// The strength of the light on the lowest bank's edge, and on the highest's.
const vec2 EDGE_LIGHT = vec2(0.95, 0.12);

// The lowest bank's edge, as a fraction of the way up to LAST_BANK_Y.
uniform float uFirstBankFraction;

// Returns `color` behind one bank. `nearness` is 0 for the lowest and 1 for the highest.
vec3 applyBank(vec3 color, vec3 thickColor, vec2 view, float nearness, float cover) {
  float span = LAST_BANK_Y - uSkySpan.x;
  float lobeHeight = sqrt(span) * mix(1.0, 2.8, nearness);
  vec2 point = view / (lobeHeight * vec2(mix(22.0, 13.0, nearness), 6.5)) + uSeedOffset + nearness * 3.7;
  float billow = getBillows(point);
  float relief = billow - getBillows(point - vec2(-0.008 * sign(toView(uSunDirection).x), 0.02));
  float swell = getNoise(vec2(view.x * 0.016, nearness * 31.0) + uSeedOffset) - 0.5;
  float edgeY = uSkySpan.x + span * mix(uFirstBankFraction, 1.0, nearness * (0.55 + 0.45 * nearness));
  // In lobes above the edge.
  float depth = (view.y - edgeY) / lobeHeight + (billow - 0.55) * 1.7 + swell * 1.5;
  float light = saturate(smoothRamp(1.3, -0.1, depth) * 0.8 + relief * 0.9 * smoothRamp(2.6, 0.4, depth));
  vec3 bank = mix(thickColor * mix(1.05, 0.8, billow), uCloudLitColor, light * light * mix(EDGE_LIGHT.x, EDGE_LIGHT.y, sqrt(nearness)));
  return mix(color, bank, smoothRamp(-0.1 - 0.4 * nearness, 0.2, depth) * cover);
}

vec3 applyCloudCeiling(vec3 sky, vec2 view) {
  float cover = smoothRamp(0.1, 0.6, uOvercast) * (1.0 - uFog);
  if (cover == 0.0 || view.y < uSkySpan.x) return sky;
  // The break keeps the horizon's color up to the first bank, or hills and roofs would hide it.
  float breakHeight = (view.y - uSkySpan.x) / (LAST_BANK_Y - uSkySpan.x);
  vec3 breakColor = uSkyRoots[0] * uSkyRoots[0] + getSunGlow(view.x, getAltitude(view) * 0.5);
  sky = mix(sky, breakColor, smoothRamp(BREAK_FADE.y, BREAK_FADE.x, breakHeight) * cover * (1.0 - 0.45 * uDarkness));
  vec3 upperSky = getSkyGradient(max(getAltitude(view) * (1.0 + uSkyCompression), 0.0) + 0.1) * THICK_CLOUD_FILTER;
  for (int bank = 0; bank < BANK_COUNT; bank++) {
    float nearness = float(bank) / float(BANK_COUNT - 1);
    sky = applyBank(sky, mix(uCloudShadeColor, upperSky, 0.3 + 0.65 * nearness), view, nearness, cover);
  }
  return sky;
}

#endif
