// Adds the sheets' shadows, cut edges, snow caps and backlight.
// Where there is no paper it writes what the sheets cast on whatever lies behind.

#include "../include/paper.glsl"
#include "paperHeight.glsl"
#include "paperTags.glsl"

// In view units.
const float CUT_EDGE_WIDTH = 0.15;

uniform sampler2D uPaper;
uniform sampler2D uOcclusion;

// A sample at the corner between four texels averages them.
vec2 readOcclusion() {
  vec2 size = vec2(textureSize(uOcclusion, 0));
  return sampleLayer(uOcclusion, round(toPaperUv(vec2(0.0)) * size) / size).rg;
}

vec3 addSnowCap(vec4 paper, float height) {
  float thickness = max(uSnowCover * (0.8 + 0.16 * sin(vView.x * 1.7)), uFrost * uFrost * 0.32);
  bool isCap = hasTag(paper, TAG_HOLDS_SNOW) && thickness > 0.1 && height - readHeight(vec2(0.0, thickness)) > 2.6;
  return isCap ? SNOW_COLOR * mix(toDisplay(uLitTint), vec3(1.0), 0.45) : paper.rgb;
}

vec3 addCutEdges(vec3 color, float height, float backlighting, float strength) {
  vec2 offset = TO_LAMP * max(CUT_EDGE_WIDTH, uPixelSize * 1.1);
  // A dark piece beside a lighter one reads as a hole that is cut in it.
  float recess = smoothRamp(0.04, 0.2, getLuminance(sampleLayer(uPaper, toPaperUv(offset * 1.5)).rgb - color));
  float litEdge = step(0.9, height - readHeight(offset));
  return mix(color * (1.0 - 0.18 * recess), mix(CUT_EDGE_COLOR, uBacklight, backlighting), litEdge * strength);
}

void main() {
  vec4 paper = sampleLayer(uPaper, toPaperUv(vec2(0.0)));
  float height = readHeight(vec2(0.0));
  float backlighting = getBacklighting();
  vec2 occlusion = hasTag(paper, TAG_GLOWING) ? vec2(0.0) : readOcclusion();
  // A deeper shadow on the sky outlines pale buildings.
  float contactStrength = paper.a > 0.0 ? 0.48 : 0.7;
  float shadow = 1.0 - (1.0 - occlusion.x * mix(0.46, 0.25, backlighting)) * (1.0 - occlusion.y * contactStrength * (1.0 - backlighting));

  // Pale edges would wash out the thin bars of a lattice, which is plain paper.
  float edgeStrength = hasTag(paper, TAG_PLAIN) ? 0.16 : 0.45;
  vec4 color = paper.a > 0.0 ? vec4(addCutEdges(addSnowCap(paper, height), height, backlighting, edgeStrength), 1.0) : vec4(0.0);
  vec3 backlight = uBacklight * occlusion.y * occlusion.y * backlighting * 1.15 * (1.0 - getMaxChannel(color.rgb));
  fragmentColor = mix(color, vec4(SHADOW_COLOR, 1.0), shadow) + vec4(backlight * (paper.a > 0.0 ? 1.0 : 0.3), 0.0);
}
