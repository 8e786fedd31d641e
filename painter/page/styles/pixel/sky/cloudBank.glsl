// A bank of cloud: rows of lobes, each with a bright rim and a shaded foot. `vColor` is the sky behind it, and how far it fades into that.
// `vParameters` are the height of its crest, the radius of its lobes, how much its ends rise, and how far it has drifted.
// `vDepth` is how many lobe radii below its last row it has dissolved.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/grid.glsl"

const int ROW_COUNT = 2;
const float TONE_STEPS = 3.0;

// The height of the line on which a row's lobes are centred.
float getBaseline(float x, float row) {
  float fromCenter = x / (uFrameArea.z * 0.5);
  return vParameters.x + vParameters.z * fromCenter * fromCenter + vParameters.y * (0.45 * sin(x * 0.7 / vParameters.y + vParameters.x + row * 2.0) - row * 1.35);
}

// How far a point lies inside a row of lobes, in lobe radii.
float getDepthInRow(vec2 view, float row) {
  float radius = vParameters.y * (1.0 - 0.2 * row);
  float spacing = radius * 1.2;
  float depth = getBaseline(view.x, row) - view.y;
  for (float offset = -1.0; offset < 1.5; offset++) {
    float lobe = round(view.x / spacing) + offset;
    float size = 0.72 + 0.55 * getCellNoise(uSeedOffset + vec2(lobe, vParameters.x + row * 7.0));
    depth = max(depth, radius * size - distance(view, vec2(lobe * spacing, getBaseline(lobe * spacing, row))));
  }
  return depth / radius;
}

void main() {
  vec2 view = vView - vec2(vParameters.w, 0.0);
  float tone = -1.0;
  float depth = 0.0;
  for (int row = 0; row < ROW_COUNT; row++) {
    depth = getDepthInRow(view, float(row));
    float coverAbove = smoothRamp(-0.75, 0.15, getDepthInRow(view + vec2(-0.15, 0.85) * vParameters.y, float(row)));
    float belowBaseline = max(0.0, getBaseline(view.x, float(row)) - view.y) / vParameters.y;
    if (depth > 0.0) tone = saturate(1.0 - 0.4 * coverAbove - 0.4 * belowBaseline);
  }
  vec3 color = mix(toDisplay(uCloudShadeColor), toDisplay(uCloudLitColor), ditherToInteger(tone * TONE_STEPS, 0.5, getCell(view)) / TONE_STEPS);
  bool isDissolved = ditherToInteger(smoothRamp(vDepth - 1.2, vDepth, depth), 1.0, getCell(view)) > 0.0;
  bool isBehindLandmark = readKind(toTexel(vView)) == KIND_LANDMARK || readKind(toTexel(vView)) == KIND_BACKDROP;
  fragmentColor = tone < 0.0 || isDissolved || isBehindLandmark ? vec4(0.0) : vec4(mix(color, vColor.rgb, vColor.a), 1.0);
}
