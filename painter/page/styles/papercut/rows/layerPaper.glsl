// Adds the sheets' shadows, cut edges, snow caps and backlight.
// Where there is no paper it writes what the sheets cast on whatever lies behind.

#include "../include/paper.glsl"
#include "paperHeight.glsl"
#include "paperTags.glsl"

// In view units.
const float CUT_EDGE_WIDTH = 0.24;
const vec2 STEP_DEPTHS = vec2(0.25, 0.55);
const vec2 SOFT_SHADOW_OFFSET = vec2(-0.9, 0.2);
const vec2 BACKLIGHT_OFFSET = vec2(0.0, -1.0);
// Keeps shallow relief from casting a soft shadow.
const float MIN_HEIGHT_VARIANCE = 2.5;
const vec3 SHADE_TINT = vec3(0.42, 0.38, 0.62);

uniform sampler2D uPaper;
uniform sampler2D uOcclusion;
uniform sampler2D uMoments;

// A sample at the corner between four texels averages them.
float readSharpShadow() {
  vec2 size = vec2(textureSize(uOcclusion, 0));
  return sampleLayer(uOcclusion, round(toPaperUv(vec2(0.0)) * size) / size).r;
}

// The fraction of the surroundings that stands above `height`, by Chebyshev's inequality, as in a variance shadow map.
float measureOverhang(float height, vec2 offset) {
  vec2 moments = sampleLayer(uMoments, toPaperUv(offset)).xy;
  float rise = max(0.0, moments.x - height);
  return rise * rise / (rise * rise + moments.y * moments.y + MIN_HEIGHT_VARIANCE);
}

vec3 addSnowCap(vec4 paper, float height) {
  float thickness = max(uSnowCover * (0.9 + 0.18 * sin(vView.x * 1.7)), uFrost * uFrost * 0.32);
  bool isCap = hasTag(paper, TAG_HOLDS_SNOW) && thickness > 0.1 && height - readHeight(vec2(0.0, thickness)) > 2.6;
  return isCap ? SNOW_COLOR * mix(uPaperLight, vec3(1.0), 0.45) : paper.rgb;
}

vec3 addCutEdges(vec3 color, float height, float backlighting, float strength) {
  vec2 offset = TO_LAMP * max(CUT_EDGE_WIDTH, uPixelSize * 1.1);
  // A dark piece beside a lighter one reads as a hole that is cut in it.
  float recess = smoothRamp(0.04, 0.2, getLuminance(sampleLayer(uPaper, toPaperUv(offset * 1.2)).rgb - color));
  float litEdge = step(1.1, height - readHeight(offset));
  vec3 edgeColor = mix(mix(CUT_EDGE_COLOR, uSkyPapers[0], 0.4), uBacklight, backlighting * 0.7);
  // A line of shade above each step shows stairs and ledges, which a frontal camera would see as a blank wall.
  float stepShade = smoothRamp(STEP_DEPTHS.x, STEP_DEPTHS.y, readHeight(vec2(0.0, -length(offset))) - height) * uToning;
  return mix(color * (1.0 - 0.18 * max(recess, stepShade)), edgeColor, litEdge * strength);
}

void main() {
  vec4 paper = sampleLayer(uPaper, toPaperUv(vec2(0.0)));
  float height = readHeight(vec2(0.0));
  float backlighting = getBacklighting();
  float exposure = hasTag(paper, TAG_GLOWING) ? 0.0 : 1.0;
  float overhang = measureOverhang(height, mix(SOFT_SHADOW_OFFSET, BACKLIGHT_OFFSET, backlighting)) * exposure;
  float sharpShadow = readSharpShadow() * exposure;

  // Pale edges would wash out the thin bars of a lattice, which is plain paper.
  vec3 color = addCutEdges(addSnowCap(paper, height), height, backlighting, hasTag(paper, TAG_PLAIN) ? 0.2 : 0.5);
  // After dark, the light behind each row fills its shadow on the unlit papers behind it.
  float glow = backlighting * smoothRamp(0.6, 0.3, color.r);
  float softShadow = min(1.0, overhang * 1.5) * (1.0 - glow) * (1.0 - 0.6 * uFog);
  color *= mix(vec3(1.0), SHADE_TINT, 1.0 - (1.0 - 0.85 * softShadow) * (1.0 - 0.62 * sharpShadow));
  color += mix(uSkyPapers[1], uBacklight, overhang * overhang) * overhang * glow * 1.05 * (1.0 - color.r);

  vec4 skyShadow = vec4(uPaperShadow, 1.0) * (1.0 - (1.0 - 0.8 * overhang) * (1.0 - 0.25 * sharpShadow));
  fragmentColor = paper.a > 0.0 ? vec4(color, 1.0) : skyShadow;
}
