// The country around a town that has no plinth: its distances, its fields, the ridges on its horizon and its lights.

#ifndef LANDSCAPE
#define LANDSCAPE

#include "shapes.glsl"
#include "weathering.glsl"

// In scene units.
const vec2 FIELD_SIZE = vec2(20.0, 14.3);

const vec3 FLOODLIGHT_DIRECTION = vec3(-0.6, -0.25, 0.75);

// The view y above which a video does not redraw the frame.
uniform float uAnimatedTop;
// The view y of the horizon.
uniform float uHorizonHeight;
// The heights of the far (r), middle (g) and near (b) ridges, across the frame.
uniform sampler2D uRidgeHeights;
// 1 for each ridge that has lit and shaded flanks.
uniform vec3 uRidgeRelief;
// 1 for each ridge that is a skyline.
uniform vec3 uRidgeWindows;
uniform float uSnowLine;

// A wave that travels `cycleCount` periods in each loop, and comes to rest towards the top of the animated strip.
float getSkyWave(vec2 view, float position, float cycleCount) {
  return mix(getWave(position), getWave(position - uPhase * cycleCount), smoothRamp(uAnimatedTop, uAnimatedTop - 30.0, view.y));
}

// The level distance from the origin towards the camera.
float getGroundDepth(vec3 position) {
  return dot(position.xz, normalize(getCameraDirection().xz));
}

// The distance beyond the outline of the town's land. Negative inside it.
float getOutskirtsDistance(vec3 position) {
  return getPlinthDistance(position.xz) + uPlinthOverhang;
}

bool isCountryside(Surface surface) {
  bool isSoil = surface.material == MATERIAL_GRASS || surface.material == MATERIAL_SAND;
  return surface.kind == KIND_GROUND && isSoil && abs(surface.position.y) < 0.2 && getOutskirtsDistance(surface.position) > 0.0;
}

// The position on the patchwork of fields, each of which is one unit square.
vec2 toFieldPoint(vec3 position) {
  return (position.xz + 50.0 + 2.2 * sin(position.zx * 0.09 + uSeedOffset)) / FIELD_SIZE + floor(uSeedOffset);
}

// How far a point lies below the crest of each ridge. A ridge of no height lies under the water's horizon.
vec3 getRidgeDepths(vec2 view) {
  vec3 heights = sampleLayer(uRidgeHeights, vec2(toFrameUv(view).x, 0.5)).rgb;
  return heights + uWaterLevel * 1.1 * saturate(1.0 - heights * 0.4) + uHorizonHeight - view.y;
}

// Positive on the flanks that face away from the sun. The borders between flanks zigzag down from the summits.
vec3 getRidgeShade(vec2 view) {
  float zigzag = abs(fract(view.y * 0.13 + getNoise(view * vec2(0.05, 0.2))) - 0.5) - 0.25;
  vec2 point = view + vec2(zigzag * clamp(getRidgeDepths(view).r, 0.0, 9.0), 0.0);
  vec3 slopes = getRidgeDepths(point + vec2(1.5, 0.0)) - getRidgeDepths(point - vec2(1.5, 0.0));
  return slopes * sign(toView(uSunDirection).x) * uRidgeRelief;
}

// Positive on the snow of the far ridge.
float getSnowCapDepth(vec2 view) {
  return view.y - uHorizonHeight - uSnowLine + 7.0 * (abs(fract(view.x * 0.19 + getNoise(view * 0.15)) - 0.5) - 0.25);
}

// 0 by day, however grey, and 1 at night.
float getNightLevel() {
  return smoothRamp(0.55, 1.0, uDarkness);
}

// 1 in the lit windows of each ridge. `depths` is `getRidgeDepths(view)`.
vec3 getRidgeLights(vec2 view, vec3 depths) {
  vec2 point = view / vec2(1.1, 1.5);
  bool isLit = all(lessThan(fract(point), vec2(0.42))) && getCellNoise(point) > 0.78;
  return step(1.6, depths) * uRidgeWindows * float(isLit) * getNightLevel();
}

// A mountain's floodlight represents moonlight, which the drawn styles give to everything.
float getFloodlightLevel(Surface surface) {
  return surface.kind == KIND_BACKDROP ? 0.0 : smoothRamp(0.25, 0.7, getMaxChannel(surface.floodlight));
}

bool isEmitting(Surface surface) {
  return isLitWindow(surface) || ((surface.material == MATERIAL_LAMP || surface.material == MATERIAL_NEON) && uLampLevel > 0.0);
}

// How far a surface shines after dark, from within or by floodlight.
float getGlowLevel(Surface surface) {
  return max(float(isEmitting(surface)), getFloodlightLevel(surface));
}

#endif
