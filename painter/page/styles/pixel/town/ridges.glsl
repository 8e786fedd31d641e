// The three ridges on the horizon, as flat silhouettes that fade into the sky with distance.

#include "../../../shaders/include/landscape.glsl"
#include "../include/grid.glsl"
#include "../include/palette.glsl"

// How much darker than the air each ridge is, from the far one to the near one.
const vec3 RIDGE_CONTRASTS = vec3(0.3, 0.26, 0.3);
// A ridge pales towards its foot over this many view units.
const float MIST_DEPTH = 16.0;
// In view units.
const float FOOT_HEIGHT = 3.0;
const float SEA_SINKING = 16.0;
const float SEA_PROBE_SPACING = 5.0;
const float SEA_PROBE_REACH = 66.0;
const float SEA_PROBE_DEPTH = 2.5;
const int SEA_PROBE_COUNT = 9;

uniform sampler2D uSwatches;
// The view y at which the land of the layout ends.
uniform float uMapEnd;

// How much of the end of an isometric map is water on this side of the picture, from 0 to 1.
float getSeaFraction() {
  float waterCount = 0.0;
  for (int index = 0; index < SEA_PROBE_COUNT; index++) {
    float viewX = 2.0 * vView.x + float(index - SEA_PROBE_COUNT / 2) * SEA_PROBE_SPACING;
    waterCount += float(readSwatch(uSwatches, vec2(clamp(viewX, -SEA_PROBE_REACH, SEA_PROBE_REACH), uMapEnd - SEA_PROBE_DEPTH)).role == ROLE_WATER);
  }
  return isPerspective() ? 0.0 : waterCount / float(SEA_PROBE_COUNT);
}

void main() {
  vec2 cell = getCell(vView);
  // The nearer ridges are skylines or woods, which end at the sea.
  vec3 depths = getRidgeDepths(vView) - SEA_SINKING * getSeaFraction() * vec3(uRidgeWindows.r, 1.0 - uRidgeRelief.gb);
  vec3 selector = depths.b > 0.0 ? vec3(0.0, 0.0, 1.0) : depths.g > 0.0 ? vec3(0.0, 1.0, 0.0) : vec3(1.0, 0.0, 0.0);
  float depth = dot(depths, selector);
  bool isShaded = dot(getRidgeShade(vView), selector) > 0.0;
  float mist = ditherToSteps(saturate(max(depth / MIST_DEPTH, 1.0 - (vView.y - uHorizonHeight) / FOOT_HEIGHT)), 3.0, 0.7, cell);
  float contrast = (dot(RIDGE_CONTRASTS, selector) + 0.16 * float(isShaded)) * (1.0 - 0.85 * mist) * (1.0 - 0.6 * uFog);
  vec3 air = mix(uAirColor, getSkyColor(getSkyPosition(vView.y)), dot(selector, vec3(0.35, 0.15, 0.0)) * (1.0 - mist));
  vec3 color = mix(air, getSkyColor(6.0), contrast);
  if (selector.r > 0.0 && getSnowCapDepth(vView) > 0.0) color = getCloudColor(isShaded ? 2.5 : 5.0);
  bool isWindow = mod(cell, vec2(2.0, 3.0)) == vec2(0.0) && getCellNoise(cell) > 0.8 && depth > 1.5 && dot(uRidgeWindows, selector) > 0.0;
  if (isWindow) color = mix(color, getRampColor(RAMP_GOLD, 5.0), 0.6 * getNightFraction());
  fragmentColor = depth > 0.0 ? vec4(color, 1.0) : vec4(0.0);
}
