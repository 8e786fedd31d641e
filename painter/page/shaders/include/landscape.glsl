// The country around a town that has no plinth: its distances, its fields, the ridges on its horizon and its lights.

#ifndef LANDSCAPE
#define LANDSCAPE

#include "shapes.glsl"
#include "weathering.glsl"

// In scene units.
const vec2 FIELD_SIZE = vec2(20.0, 14.3);

// The ground depths of the horizon, of a perspective view's subject and of the foreground.
const vec3 GROUND_DEPTHS = vec3(-66.0, 8.0, 60.0);
const float PERSPECTIVE_OUTSKIRTS_DISTANCE = 10.0;
// Marks have their usual size this far below the horizon, in view units.
const float MARK_REFERENCE_DROP = 40.0;
const float MIN_MARK_SCALE = 0.35;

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
// In a perspective view: the distances of its subject and of the end of its land, and how far that end fades.
uniform float uFocusDistance;
uniform float uLandExtent;
uniform float uMaxDistanceFade;

// A wave that travels `cycleCount` periods in each loop, and comes to rest towards the top of the animated strip.
float getSkyWave(vec2 view, float position, float cycleCount) {
  return mix(getWave(position), getWave(position - uPhase * cycleCount), smoothRamp(uAnimatedTop, uAnimatedTop - 30.0, view.y));
}

// The level distance from the origin towards the camera. A perspective view is mapped onto the same range.
float getGroundDepth(vec3 position) {
  if (!isPerspective()) return dot(position.xz, normalize(getCameraDirection().xz));
  return min(mix(GROUND_DEPTHS.x, GROUND_DEPTHS.y, uFocusDistance / getCameraDistance(position)), GROUND_DEPTHS.z);
}

// The distance beyond the outline of the town's land. Negative inside it. A perspective view has no such outline.
float getOutskirtsDistance(vec3 position) {
  return isPerspective() ? PERSPECTIVE_OUTSKIRTS_DISTANCE : getPlinthDistance(position.xz) + uPlinthOverhang;
}

// How far distance alone fades a point into the air, from 0 to 1. Without perspective, `fades` are its limits in the town and beyond it.
float getDistanceFade(vec3 position, vec2 fades) {
  float perspectiveFade = smoothRamp(1.3 / uFocusDistance, 0.8 / uLandExtent, 1.0 / getCameraDistance(position));
  if (isPerspective()) return uMaxDistanceFade * perspectiveFade;
  float outskirtsFraction = saturate(getOutskirtsDistance(position) * 0.3);
  return smoothRamp(15.0, -61.0, getGroundDepth(position)) * mix(fades.x, fades.y, outskirtsFraction);
}

// The size of ripples and brush strokes on level ground at `view`, relative to those of a view without perspective.
float getGroundMarkScale(vec2 view) {
  return isPerspective() ? sqrt(max(uHorizonHeight - view.y, 0.0) / MARK_REFERENCE_DROP + MIN_MARK_SCALE * MIN_MARK_SCALE) : 1.0;
}

// A view y that is stretched so that even steps in it have the spacing of `getGroundMarkScale`.
float getGroundMarkY(vec2 view) {
  return isPerspective() ? -2.0 * MARK_REFERENCE_DROP * getGroundMarkScale(view) : view.y;
}

bool isWallOrRoof(Surface surface) {
  int material = surface.material;
  bool isWall = material == MATERIAL_PLASTER || material == MATERIAL_STONE || material == MATERIAL_BRICK || material == MATERIAL_CONCRETE;
  return isWall || material == MATERIAL_WOOD || material == MATERIAL_ROOF || material == MATERIAL_TILE;
}

bool isCountryside(Surface surface) {
  bool isSoil = surface.material == MATERIAL_GRASS || surface.material == MATERIAL_SAND;
  return !isPerspective() && surface.kind == KIND_GROUND && isSoil && abs(surface.position.y) < 0.2 && getOutskirtsDistance(surface.position) > 0.0;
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

// How far a surface faces the light. A mountain is always lit from the side, because it would be flat from the front.
float getLightFacing(Surface surface) {
  float sideFacing = toView(surface.normal).x * sign(toView(uSunDirection).x);
  return surface.kind == KIND_BACKDROP ? 0.35 + 1.4 * sideFacing : dot(surface.normal, uSunDirection);
}

// 0 by day, however grey, and 1 from the blue hour on.
float getNightLevel() {
  return smoothRamp(0.55, 0.8, uDarkness);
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
  // Before dark, lit openings would vanish in a landmark's sunlit walls.
  if (surface.kind == KIND_LANDMARK && isGlass(surface) && getNightLevel() == 0.0) return false;
  return isLitWindow(surface) || ((surface.material == MATERIAL_LAMP || surface.material == MATERIAL_NEON) && uLampLevel > 0.0);
}

// How far a surface shines after dark, from within or by floodlight.
float getGlowLevel(Surface surface) {
  return max(float(isEmitting(surface)), getFloodlightLevel(surface));
}

#endif
