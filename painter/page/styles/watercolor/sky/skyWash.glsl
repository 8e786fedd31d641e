// Paints the sky as a graded wash with glazes of cloud, and the loose wash that the town stands in.

#include "../../../shaders/include/landscape.glsl"
#include "../include/pigment.glsl"

uniform sampler2D uCloudFields;
uniform float uIsOval;

vec3 paintGradedWash(Flow flow, float height, float activity) {
  float level = 0.7 + 8.4 * height / (height + 78.0);
  vec3 density = sampleRamp(uSkyPigments, level * (1.0 - 0.42 * uOvercast * activity) + 0.7 * uDarkness);
  density *= 0.68 + 0.2 * uDarkness + flow.dilution * (0.45 + 0.75 * activity) * (1.0 - 0.55 * uDarkness);
  // The accent displaces the sky's own pigment, which keeps both clean.
  float accent = smoothRamp(0.02, 0.26, flow.mixture) * (0.4 + 0.6 * activity) * (1.0 - 0.4 * uOvercast);
  return density * (1.0 - 0.3 * accent) + uAccentPigment * accent * 0.6;
}

vec3 paintCloudGlazes(vec4 fields, float roughness, float height, float activity) {
  float edgeWidth = mix(0.25, 13.0, max(smoothRamp(-0.07, 0.07, fields.b), uFog));
  float firstGlaze = getWashStrength(fields.r * 70.0 + roughness + 1.5, edgeWidth);
  float secondGlaze = getWashStrength(fields.g * 70.0 + roughness - 2.5, mix(0.25, 11.0, max(smoothRamp(0.04, -0.1, fields.r), uFog)));
  float rainVeil = smoothRamp(-0.08, 0.22, fields.a) * smoothRamp(80.0, 40.0, height) * sqrt(uRainfall);
  float strength = mix(0.11, 0.38, uOvercast) * (1.0 - 0.72 * uDarkness) * (0.3 + 0.7 * activity);
  return (uSkyPigments[5] * (firstGlaze * smoothRamp(4.0, 34.0, height) + rainVeil) + mix(uSkyPigments[6], VIOLET, 0.4) * secondGlaze * smoothRamp(14.0, 50.0, height)) * strength;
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
  float height = max(vView.y - uHorizonHeight + flow.mixture * 26.0, 0.0);
  // The top of the sheet stays even, because the app shows text there.
  float activity = smoothRamp(128.0, 88.0, vView.y);
  float roughness = paper.roughness * 3.4 + paper.tooth * 0.9;

  vec3 sky = paintGradedWash(flow, height, activity) + paintCloudGlazes(fields, roughness, height, activity);
  float skippedPaper = smoothRamp(0.0, 0.5, fields.a * 60.0 + roughness + paper.tooth * 3.0 - 13.0 - 30.0 * (1.0 - activity)) * step(uRainfall + uFog, 0.0);
  sky *= 1.0 - max(skippedPaper * (0.85 - 0.7 * uDarkness), getSaltCoverage(paper) * activity * (0.92 - 0.2 * uDarkness));

  vec3 ground = mix(uSkyPigments[4] * 0.6, uAccentPigment * 0.6 + uSkyPigments[3] * 0.45, smoothRamp(-0.1, 0.15, flow.mixture)) * (0.9 + flow.dilution);
  ground = removeGray(ground, 0.4) + VIOLET * 0.4 * uDarkness;
  float groundFraction = smoothRamp(uHorizonHeight, uHorizonHeight - 16.0, vView.y);
  float bloom = getBloomFactor((flow.backrun - 0.12) * 60.0 + paper.roughness * 7.0);
  vec3 density = mix(sky, ground, groundFraction) * mix(1.0, bloom, (0.45 + 0.55 * activity) * (1.0 - 0.45 * uDarkness)) * (1.0 + 0.22 * paper.mottle);
  density = removeGray(density, (0.16 + 0.2 * smoothRamp(60.0, 20.0, height) * (1.0 - getNightLevel())) * uOvercast + 0.3 * uHaze * uDarkness) + VIOLET * 0.55 * uHaze * uDarkness;
  float strength = getWashStrength(getPaintedDepth(flow, paper) + groundFraction * (1.0 + 16.0 * flow.mixture), 0.22);
  // A first, very thin wash tints the paper above an oval painting.
  float underwash = uIsOval * 0.14 * (1.0 - 0.5 * uDarkness) * smoothRamp(60.0, 150.0, vView.y + flow.dilution * 90.0);
  fragmentColor = blendPigment(density * max(strength, underwash), 1.0);
}
