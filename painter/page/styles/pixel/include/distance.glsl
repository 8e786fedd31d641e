// Fades the town towards the sky in a few flat steps.
#include "../../../shaders/include/gBuffer.glsl"
#include "grid.glsl"
#include "sideView.glsl"

const float FADE_STEPS = 8.0;
// How much of the sky's colour the back of the town takes, and the distance behind it.
const float TOWN_FADE = 0.4;
const float DISTANCE_FADE = 0.64;
const float LANDMARK_FADE_FACTOR = 0.25;

// Where the fade starts and where it is complete: depths in a side view, and otherwise view heights.
uniform vec2 uFadeRange;
// Above this view y, haze hides all but the landmarks.
uniform float uHorizonLevel;

// An outline belongs to the object in front of it.
ivec2 findNearestTexel(vec2 view) {
  ivec2 nearest = toTexel(view);
  for (int side = 1; side < 9; side += 2) {
    ivec2 texel = toTexel(view + vec2(side % 3 - 1, side / 3 - 1) * uPixelSize);
    if (readDepth(texel) > readDepth(nearest)) nearest = texel;
  }
  return nearest;
}

bool isBeyondHorizon(vec2 view) {
  int kind = readKind(findNearestTexel(view));
  return view.y > uHorizonLevel && kind != KIND_LANDMARK && kind != KIND_BACKDROP;
}

// 0 where the fade starts and 1 where it is complete.
float getFadeFraction(ivec2 texel, vec2 view) {
  return ((uIsSideView ? readDepth(texel) : view.y) - uFadeRange.x) / (uFadeRange.y - uFadeRange.x);
}

float getDistanceFade(vec2 view) {
  ivec2 texel = findNearestTexel(view);
  float fraction = getFadeFraction(texel, view);
  float fade = (uIsSideView && fraction < 1.0 ? TOWN_FADE : DISTANCE_FADE) * saturate(fraction);
  // Seen from the air, the land dissolves into the sky at its horizon.
  if (!uIsSideView) fade = saturate(fraction) * saturate(fraction);
  int kind = readKind(texel);
  if (kind == KIND_LANDMARK || kind == KIND_BACKDROP) fade *= LANDMARK_FADE_FACTOR;
  if (kind == KIND_PROP && uIsSideView) fade = 0.0;
  return ditherToInteger(fade * FADE_STEPS, uIsSideView ? 0.0 : 0.8, getCell(view)) / FADE_STEPS;
}

vec3 applyDistanceFade(vec3 color, vec2 view, bool isEmitting) {
  vec3 air = toDisplay(uIsSideView ? mix(uSkyRamp[3], uSkyRamp[5], 0.55) : mix(uSkyRamp[2], uSkyRamp[3], 0.5 + 0.5 * uDarkness));
  return mix(color, air, getDistanceFade(view) * (isEmitting ? 0.6 : 1.0));
}
