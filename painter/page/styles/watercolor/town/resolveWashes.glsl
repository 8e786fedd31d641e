// Lets the town's washes dry: their edges waver and darken, they bleed where the paper was wet, and the pencil shows through.

#include "../include/pigment.glsl"

const vec3 GRAPHITE = vec3(0.9, 1.0, 0.68);

uniform sampler2D uWashes;
uniform sampler2D uNearBlur;
uniform sampler2D uFarBlur;
uniform sampler2D uMarks;
uniform sampler2D uBlurredMarks;

vec2 getNoiseOffset(vec2 point) {
  return vec2(getNoise(point), getNoise(point + 37.0)) - 0.5;
}

void main() {
  Paper paper = readPaper(vView);
  Flow flow = readFlow(vView);
  vec4 nearbyMarks = sampleLayer(uBlurredMarks, toTownUv(vView));
  float foliageShare = saturate(nearbyMarks.b * 2.0);
  float sharpness = sampleLayer(uMarks, toTownUv(vView)).a;
  float crispness = max(saturate(nearbyMarks.a * 4.0 - 2.0), step(0.9, sharpness)) * (1.0 - foliageShare);
  // Far houses are painted into wet paper, and run together. Their lights and the skyline stay dry.
  float softness = saturate(1.0 - 2.0 * sharpness) * (1.0 - crispness) * (0.65 - 0.4 * uDarkness);
  vec2 waver = getNoiseOffset(vView * 0.5);
  vec2 point = vView + waver * mix(0.55, 0.22, crispness) + getNoiseOffset(vView * 1.5) * (0.16 - 0.08 * crispness + 0.8 * foliageShare);

  vec4 wash = sampleLayer(uWashes, toTownUv(point));
  vec4 nearBlur = sampleLayer(uNearBlur, toTownUv(point));
  vec4 farBlur = sampleLayer(uFarBlur, toTownUv(vView + vec2(paper.mottle, paper.roughness) * 7.0));
  float wetness = smoothRamp(0.52, 0.85, getNoise(vView * 0.075 + uSeedOffset) + 0.1 * uFog + paper.mottle * 0.3) * (1.0 - crispness);
  vec4 paint = mix(wash, nearBlur, max(wetness * 0.3, softness * smoothRamp(0.85, 1.0, nearBlur.a)));
  paint.rgb += max(wash.rgb - nearBlur.rgb, 0.0) * 0.75 * (1.0 - max(wetness, softness));
  paint.rgb = mix(paint.rgb, max(paint.rgb, removeGray(farBlur.rgb, 0.55) * 1.25), wetness * 0.5 * (1.0 - 0.8 * uDarkness));
  paint.rgb *= 1.0 + paper.mottle * mix(1.1, 0.7, uDarkness);
  paint.rgb *= mix(getBloomFactor((paper.mottle - 0.13) * 22.0 + paper.roughness * 3.0), 1.0, 0.25 + 0.4 * crispness);

  float gap = sampleLayer(uMarks, toTownUv(point)).g * smoothRamp(-0.05, 0.1, waver.x) * (1.0 - wetness) * (0.9 - 0.5 * uDarkness);
  paint = mix(paint, vec4(0.0, 0.0, 0.0, 1.0), gap);
  float pressure = max(smoothRamp(-0.3, 0.2, waver.y), 0.6 * crispness) * smoothRamp(-3.0, 3.0, flow.paintedDepth);
  float pencil = sampleLayer(uMarks, toTownUv(vView - waver.yx * 0.22)).r * pressure * (0.95 + 1.2 * paper.tooth + 0.45 * uFineLines);
  fragmentColor = paint + blendPigment(GRAPHITE * pencil, 0.0);
}
