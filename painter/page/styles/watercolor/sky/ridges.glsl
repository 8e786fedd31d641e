// The silhouettes on the horizon, each one wash with a dry crest that is softened towards its foot.

#include "../../../shaders/include/landscape.glsl"
#include "../include/pigment.glsl"

void main() {
  Paper paper = readPaper(vView);
  Flow flow = readFlow(vView);
  vec2 point = vView + vec2(paper.roughness * 0.9, paper.mottle * 1.5 + paper.tooth * 0.3);
  vec3 depths = getRidgeDepths(point);
  vec3 shades = saturate(getRidgeShade(point) * 3.0 + paper.tooth * uRidgeRelief * 3.0);
  vec3 lights = getRidgeLights(point, depths);
  float clarity = (1.0 - 0.72 * uFog - 0.35 * uHaze) * smoothRamp(0.0, 0.3, getPaintedDepth(flow, paper));
  vec3 farPigment = uAirPigment * (0.85 + 0.1 * uDarkness) + ROSE * 0.12 * smoothRamp(-0.15, 0.15, flow.mixture);
  fragmentColor = vec4(0.0);
  for (int ridge = 0; ridge < 3; ridge++) {
    float strength = getWashStrength(depths[ridge], 0.25 + 3.0 * smoothRamp(0.06, 0.2, flow.backrun));
    float footFade = smoothRamp(-3.0, 2.0 + 14.0 * smoothRamp(0.4, 0.8, getNoise(vView * 0.04 + uSeedOffset)), vView.y - uHorizonHeight) * clarity;
    float snow = max(ridge == 0 ? smoothRamp(0.0, 0.4, getSnowCapDepth(point) + paper.tooth * 4.0) : 0.0, 0.6 * uSnowCover * uRidgeRelief[ridge]);
    vec3 density = (farPigment + COBALT * 0.15 * float(ridge)) * (0.55 + 0.5 / (1.0 + 0.2 * abs(depths[ridge])) + 0.7 * paper.mottle + 0.15 * uDarkness);
    density = mix(density, mix(uCloudPigment * 0.5, uAirPigment * 0.4, max(shades[ridge], 0.4)), snow) + VIOLET * 0.45 * shades[ridge];
    density = mix(density, GAMBOGE * 0.7, 0.85 * lights[ridge]);
    fragmentColor = mix(fragmentColor, blendPigment(density * max(strength, 1.0), 1.0), min(strength, 1.0) * footFade);
  }
}
