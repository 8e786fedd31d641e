// Colours and shades the stack of sky sheets. A blurred copy of its height finds the sheets that stand above each point.

#include "../include/paper.glsl"

const vec3 DULL_GOLD = vec3(0.8, 0.58, 0.22);
const vec3 BRIGHT_GOLD = vec3(1.0, 0.92, 0.62);

uniform sampler2D uStack;
uniform sampler2D uBlurredStack;
uniform float uSheetCount;

vec3 getSheetColor(float height) {
  vec3 color = uSkyPapers[0];
  for (int index = 1; index < 8; index++) {
    color = mix(color, uSkyPapers[index], saturate(height * 7.0 - float(index - 1)));
  }
  return color;
}

void main() {
  float backlighting = getBacklighting();
  vec4 stack = sampleLayer(uStack, toFrameUv(vView));
  float surroundingHeight = sampleLayer(uBlurredStack, toFrameUv(vView + TO_LAMP * 0.9 * (1.0 - backlighting))).r;
  float overhang = saturate((surroundingHeight - stack.r) * uSheetCount);
  float litEdge = saturate((stack.r - sampleLayer(uStack, toFrameUv(vView + TO_LAMP * max(0.18, uPixelSize))).r) * uSheetCount);

  float sheen = abs(fract((vView.x + vView.y * 0.7) * 0.022) - 0.5) * 2.0;
  vec3 color = mix(getSheetColor(stack.r), mix(DULL_GOLD, BRIGHT_GOLD, sheen), stack.b * (1.0 - 0.3 * uDarkness));
  color = mix(color, CUT_EDGE_COLOR, litEdge * 0.4 * (1.0 - backlighting));
  color *= mix(vec3(1.0), vec3(0.36, 0.38, 0.55), overhang * (1.0 - backlighting));
  // The lamp behind the box is warm at the centre, and cools as it passes more sheets.
  vec3 glow = mix(uBacklight, uSkyPapers[1], smoothRamp(0.0, 0.75, stack.r));
  color = mix(color, mix(color * mix(0.72, 1.0, stack.b), glow, saturate(overhang * (1.1 + 1.8 * overhang) * (1.0 - 0.5 * stack.r))), backlighting);
  fragmentColor = applyFibers(vec4(color, 1.0), vView + floor(stack.r * uSheetCount + 0.5) * 7.0);
}
