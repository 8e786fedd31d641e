// Colors and shades the stack of sky sheets. A blurred copy of its height finds the sheets that stand above each point.

#include "../include/paper.glsl"

const vec3 DULL_GOLD = vec3(0.94, 0.7, 0.26);
const vec3 BRIGHT_GOLD = vec3(1.0, 0.94, 0.66);
const vec3 SHADE_TINT = vec3(0.62, 0.56, 0.78);
// The outermost sheet deepens between these view heights.
const vec2 ZENITH_LEVELS = vec2(105.0, 190.0);
const vec3 ZENITH_TINT = vec3(0.6, 0.62, 0.78);
// In view units above the horizon.
const vec2 GLOW_HEIGHTS = vec2(-4.0, 44.0);

uniform sampler2D uStack;
uniform sampler2D uBlurredStack;
uniform float uSheetCount;
uniform float uHorizonLevel;
// 1 where the sheets are banks of cloud, whose lobes are lit from below.
uniform float uBillowing;

void main() {
  float backlighting = getBacklighting();
  vec4 stack = sampleLayer(uStack, toFrameUv(vView));
  float surroundingHeight = sampleLayer(uBlurredStack, toFrameUv(vView + TO_LAMP * 0.9 * (1.0 - backlighting))).r;
  // A sheet in front of the town is not lit at its edge.
  float relief = max((surroundingHeight - stack.r) * uSheetCount, stack.g > 0.5 ? -0.15 : -8.0);
  float overhang = saturate(relief * 1.3);
  float litEdge = saturate((stack.r - sampleLayer(uStack, toFrameUv(vView + vec2(0.0, -max(0.3, uPixelSize)))).r) * uSheetCount);

  // By day a sheet is lighter near its own edge and darker under the next. After dark the light comes from behind, which reverses that.
  float frontShift = relief * (relief < 0.0 ? mix(0.2, 0.5, uBillowing) : 0.2);
  float shift = mix(frontShift, -0.36 * relief, backlighting * (1.0 - uBillowing));
  // The inner sheets glow at the horizon and deepen above it, the more so behind a pale or floodlit landmark.
  float altitude = smoothRamp(GLOW_HEIGHTS.x, GLOW_HEIGHTS.y, vView.y - uHorizonLevel);
  float paleness = smoothRamp(0.5, 0.72, uFocusLightness + 0.25 * backlighting);
  float deepening = (altitude * (0.1 + 0.2 * paleness) + 0.08 * backlighting + (0.1 + 0.16 * altitude) * uLightning - 0.06) * (1.0 - stack.r) * (1.0 - stack.g) * (1.0 - 0.6 * max(uFog, uHaze));
  vec3 color = getSkyPaper(stack.r + shift + uToning * deepening);
  float lobeLight = uBillowing * saturate(-1.6 * relief);
  color = mix(color, mix(mix(uVellum, uSkyPapers[0], 0.4), uSkyPapers[3], stack.r * stack.r), lobeLight * mix(0.34, 0.12, backlighting));
  backlighting *= 1.0 - uBillowing;
  color *= mix(vec3(1.0), SHADE_TINT, overhang * (1.0 - backlighting) * mix(0.55, 1.0, stack.r));
  color = mix(color, uBacklight, overhang * overhang * backlighting * 0.7 * saturate(1.0 - 1.6 * stack.r));
  color = mix(color, mix(CUT_EDGE_COLOR, uSkyPapers[0], 0.5), litEdge * mix(0.36, 0.18, uBillowing) * (1.0 - 0.5 * backlighting));
  color *= mix(vec3(1.0), ZENITH_TINT, uToning * smoothRamp(ZENITH_LEVELS.x, ZENITH_LEVELS.y, vView.y));

  float sheen = abs(fract((vView.x + vView.y * 0.7) * 0.022) - 0.5) * 2.0;
  color = mix(color, mix(DULL_GOLD, BRIGHT_GOLD, sheen), stack.b * (1.0 - 0.3 * uDarkness));
  fragmentColor = applyFibers(vec4(color, 1.0), vView + floor(stack.r * uSheetCount + 0.5) * 7.0);
}
