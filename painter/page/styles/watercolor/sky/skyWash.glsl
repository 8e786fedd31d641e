// Paints the sky as a graded wash with banks of cloud, and the loose wash that the town stands in.

#include "../include/pigment.glsl"
#include "../include/skyHeights.glsl"

uniform sampler2D uCloudFields;
uniform float uIsOval;
uniform float uIsTaped;

vec3 paintGradedWash(Flow flow, float height, float activity) {
  vec3 density = sampleRamp(uSkyPigments, 0.8 + 8.3 * height / (height + 74.0));
  // The accent displaces the sky's own pigment, which keeps both clean. It stays out of the warm horizon.
  float accent = smoothRamp(0.0, 0.24, flow.mixture) * (0.5 + 0.25 * activity) * smoothRamp(8.0, 45.0, height);
  return mix(density, uAccentPigment, accent) * (1.0 + flow.dilution * (0.7 + 0.8 * activity) * (1.0 - 0.4 * uDarkness));
}

// A bank is reserved paper at its crest, which is dry here and lost there, and wet shade that runs into the sky below.
vec3 paintBank(vec3 sky, float depth, float thickness, float dryness, float streaks, vec3 light, vec3 shade) {
  float edgeWidth = mix(14.0, 0.3, dryness * (1.0 - uFog));
  float fraction = depth / thickness;
  float crest = smoothRamp(0.0, edgeWidth, depth + 0.4 * edgeWidth);
  float base = smoothRamp(1.55, 0.75, fraction - streaks * (0.8 + 3.0 * sqrt(uRainfall)) * saturate(fraction - 0.15));
  float innerGlaze = getWashStrength(depth - thickness * (0.32 + 0.8 * streaks * (1.0 - uRainfall)), mix(7.0, 0.4, dryness * dryness * (1.0 - uFog)));
  float shading = 0.25 * innerGlaze + 0.7 * smoothRamp(0.12, 1.0, fraction) + 0.3 * (1.0 - dryness);
  vec3 cloud = mix(light, shade, min(shading, 1.1));
  return mix(sky, cloud, crest * base * (1.0 - 0.55 * uFog));
}

vec3 getBankDepths(vec4 fields, Paper paper) {
  return fields.rgb + paper.roughness * 3.2 + paper.mottle * 4.0 + paper.tooth * 0.8;
}

// One bank of fair-weather cloud, which towers at the side of the picture and sinks towards the sun.
vec3 paintCumulusBank(vec3 sky, vec4 fields, Flow flow, Paper paper) {
  float sunwardness = smoothRamp(-65.0, 45.0, vView.x * sign(uDiscPosition.x));
  float depth = getBankDepths(fields, paper).r - 1.05 * (CLOUD_DECK_TOP - getSkyBase()) * sunwardness;
  depth -= 7.0 + 0.7 * max(vView.y - CLOUD_DECK_TOP + 4.0, 0.0);
  vec3 shade = mix(uCloudShadePigment, uAirPigment, 0.5) * (0.75 + flow.dilution) + ROSE * 0.14 * saturate(0.5 + 4.0 * flow.mixture);
  vec3 bank = paintBank(sky, depth, getBankThicknesses().r, saturate(1.1 + 3.0 * flow.backrun), fields.a, uCloudPigment * 0.8, shade);
  return mix(bank, sky, 0.45 * uDarkness);
}

vec3 paintCloudDeck(vec3 sky, vec4 fields, Flow flow, Paper paper) {
  vec3 depths = getBankDepths(fields, paper);
  vec3 thicknesses = getBankThicknesses();
  vec3 dryness = saturate(0.62 + 4.5 * vec3(flow.backrun, -flow.dilution, flow.mixture));
  vec3 shade = mix(uCloudShadePigment, uAccentPigment, 0.6 * smoothRamp(0.05, -0.2, flow.mixture)) * (0.95 + flow.dilution);
  // The deck closes overhead in broad, soft folds, which are quiet enough to lie behind text.
  float fold = readFlow((vView - vec2(0.0, CLOUD_DECK_TOP)) * vec2(0.42, 0.8)).dilution;
  float overhead = smoothRamp(14.0, -6.0, depths.g) * smoothRamp(0.05, 0.8, uOvercast) * (1.0 - 0.5 * uFog);
  sky = mix(sky, tintGray(mix(uCloudPigment, shade, 0.5)) * vec3(1.0, 1.0, 0.8), smoothRamp(0.0, -0.22, fold) * overhead * (0.6 - 0.3 * uDarkness));
  sky += shade * 0.12 * getWashStrength(fold * 70.0 + paper.roughness * 3.0 - 2.0, mix(0.4, 12.0, dryness.r)) * overhead;
  // The lower banks are farther away, and take more of the horizon's glow.
  sky = paintBank(sky, depths.r, thicknesses.r, dryness.r, fields.a, mix(uCloudPigment, uSkyPigments[4], 0.25), shade);
  sky = paintBank(sky, depths.g, thicknesses.g, dryness.g, fields.a, uCloudPigment, mix(shade, uSkyPigments[3], 0.3));
  return paintBank(sky, depths.b, thicknesses.b, dryness.b, fields.a, mix(uCloudPigment, uSkyPigments[1], 0.6), mix(shade, uSkyPigments[2], 0.55));
}

// Salt on a wet wash leaves pale, feathery crystals, which creep in from the sides like frost on a window.
float getSaltCoverage(Paper paper) {
  float crystals = 0.4 + paper.roughness * 0.7 + paper.tooth * 0.55 + paper.mottle * 0.4 + 0.62 * smoothRamp(34.0, 80.0, length((vView - vec2(0.0, 42.0)) * vec2(1.0, 0.8)));
  return smoothRamp(0.76, 1.02, crystals) * step(0.9, uFrost) * (1.0 - uSnowfall);
}

void main() {
  Paper paper = readPaper(vView);
  Flow flow = readFlow(vView);
  vec4 fields = sampleLayer(uCloudFields, toFrameUv(vView));
  float height = max(vView.y - getSkyBase() + flow.mixture * 26.0, 0.0);
  // The top of the sheet stays even, because the app shows text there.
  float activity = smoothRamp(134.0, 94.0, vView.y);

  vec3 sky = paintGradedWash(flow, height, activity);
  if (HAS_CLOUD_DECK) sky = mix(sky, paintCloudDeck(sky, fields, flow, paper), smoothRamp(0.05, 0.5, uOvercast));
  if (HAS_CUMULUS_BANK) sky = paintCumulusBank(sky, fields, flow, paper);
  sky *= 1.0 - getSaltCoverage(paper) * activity * (0.8 - 0.4 * uDarkness);

  vec3 ground = uAirPigment * (mix(0.6, 0.9, smoothRamp(-20.0, 10.0, vView.y)) + flow.dilution);
  float groundFraction = smoothRamp(4.0, -2.0, vView.y - uHorizonHeight);
  float bloom = getBloomFactor((flow.backrun - 0.12) * 60.0 + paper.roughness * 7.0);
  vec3 density = (HAS_SKY ? mix(sky, ground, groundFraction) : ground) * mix(1.0, bloom, (0.45 + 0.3 * activity) * (1.0 - 0.45 * uDarkness)) * (1.0 + 0.22 * paper.mottle);
  float strength = getWashStrength(getPaintedDepth(flow, paper) + groundFraction * (14.0 * flow.mixture - 1.5), 0.5 + 2.0 * uIsTaped * (1.0 - groundFraction));
  // A first, very thin wash tints the paper above an oval painting.
  float underwash = uIsOval * 0.14 * (1.0 - 0.5 * uDarkness) * smoothRamp(60.0, 150.0, vView.y + flow.dilution * 90.0);
  fragmentColor = blendPigment(tintGray(density) * max(strength, underwash), 1.0);
}
