// A bank of cloud: rows of lobes, each with a bright rim and a shaded foot. `vColor` is the sky behind it, and how far it fades into that.
// `vParameters` are the height of its crest, the radius of its lobes, how much its ends rise, and how far it has drifted.
// `vDepth` is how many lobe radii below its last row it has dissolved.

#include "../include/grid.glsl"

const int ROW_COUNT = 2;
const float TONE_STEPS = 3.0;

// How far a point lies below the outline of a row of lobes, in lobe radii.
float getDepthInRow(vec2 view, float row) {
  float radius = vParameters.y * (1.0 - 0.2 * row);
  float position = view.x / radius / 1.25;
  float top = -99.0;
  for (float offset = -1.0; offset < 1.5; offset++) {
    float lobe = round(position) + offset;
    vec2 random = fract(getCellNoise(uSeedOffset + vec2(lobe, vParameters.x + row * 7.0)) * vec2(1.0, 23.0));
    float lobeX = lobe * radius * 1.25;
    float squaredRise = pow(radius * (0.72 + 0.5 * random.x), 2.0) - (view.x - lobeX) * (view.x - lobeX);
    float swell = radius * (0.5 * random.y + 0.45 * sin(lobe * 0.9 + vParameters.x + row * 2.0));
    if (squaredRise > 0.0) top = max(top, vParameters.x + vParameters.z * lobeX * lobeX / 4760.0 + swell + 0.85 * sqrt(squaredRise));
  }
  return (top - row * vParameters.y * 1.35 - view.y) / radius;
}

void main() {
  vec2 view = vView - vec2(vParameters.w, 0.0);
  float tone = -1.0;
  float depth = 0.0;
  for (int row = 0; row < ROW_COUNT; row++) {
    depth = getDepthInRow(view, float(row));
    if (depth > 0.0) tone = saturate(1.08 - depth * 0.55);
  }
  vec3 color = mix(toDisplay(uCloudShadeColor), toDisplay(uCloudLitColor), ditherToInteger(tone * TONE_STEPS, 0.5, getCell(view)) / TONE_STEPS);
  bool isDissolved = ditherToInteger(smoothRamp(vDepth - 1.2, vDepth, depth), 1.0, getCell(view)) > 0.0;
  fragmentColor = tone < 0.0 || isDissolved ? vec4(0.0) : vec4(mix(color, vColor.rgb, vColor.a), 1.0);
}
