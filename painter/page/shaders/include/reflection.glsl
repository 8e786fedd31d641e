// Follows the ray that a level surface reflects through the G-buffer. The ray is a straight line in view space.

#ifndef REFLECTION
#define REFLECTION

#include "gBuffer.glsl"

const int REFLECTION_STEP_COUNT = 28;
// Distances up the picture, in view units.
const float ORTHOGRAPHIC_MAX_RISE = 56.0;
const float PERSPECTIVE_MAX_RISE = 220.0;
const float MIN_STEP_RISE = 0.3;
// The longest step, as a fraction of the ray.
const float MAX_STEP_FRACTION = 0.052;
// How far behind a visible surface a ray still hits its object, in scene units.
const float PROP_THICKNESS = 1.5;
const float BUILDING_THICKNESS = 7.0;

struct Reflection {
  // Where the reflected surface appears in the picture.
  vec2 view;
  // 0 where the ray reaches the sky.
  float coverage;
  // From 0 where the reflected surface touches the mirror to 1 at the end of the ray.
  float rayFraction;
};

Reflection traceReflection(vec3 position) {
  vec3 origin = projectPoint(position);
  vec4 vanishingPoint = uProjection * vec4(getCameraDirection(position) * vec3(-1.0, 1.0, -1.0), 0.0);
  vec3 ray = vanishingPoint.xyz - origin * vanishingPoint.w;
  float riseLimit = isPerspective() ? PERSPECTIVE_MAX_RISE : ORTHOGRAPHIC_MAX_RISE;
  float maxRise = min(ray.y / max(vanishingPoint.w, 1e-9), riseLimit);
  ray /= ray.y;
  // The depth by which the ray approaches an upright surface, per unit of rise.
  float closingRate = uViewToScene[2].y / uViewToScene[1].y - ray.z;

  float rise = MIN_STEP_RISE;
  float hitRise = 0.0;
  float lastCoveredRise = 0.0;
  for (int rayStep = 0; rayStep < REFLECTION_STEP_COUNT; rayStep++) {
    vec3 point = origin + ray * rise;
    ivec2 texel = toTexel(point.xy);
    float depth = readDepth(texel);
    // Negative once the ray is behind the visible surface.
    float remainingRise = (point.z - depth) / closingRate;
    bool isBuilding = readKind(texel) < KIND_PLANT && readMaterial(texel) != MATERIAL_FABRIC;
    float thickness = (isBuilding ? BUILDING_THICKNESS : PROP_THICKNESS) * getDepthScale(depth);
    bool isHit = remainingRise <= 0.0 && depth - point.z < thickness + MIN_STEP_RISE * closingRate;
    if (hitRise == 0.0 && isHit) hitRise = rise + max(remainingRise, -MIN_STEP_RISE);
    if (remainingRise <= 0.0 && isBuilding) lastCoveredRise = rise;
    // A step ends where the ray would meet the visible surface if that were upright.
    rise = min(rise + min(remainingRise > 0.0 ? remainingRise + MIN_STEP_RISE * 0.5 : maxRise, maxRise * MAX_STEP_FRACTION), maxRise);
  }
  // A ray that ends behind a building would meet others that the camera cannot see.
  if (hitRise == 0.0 && isPerspective() && lastCoveredRise == maxRise) hitRise = maxRise;
  return Reflection(origin.xy + ray.xy * hitRise, hitRise > 0.0 ? smoothRamp(riseLimit, riseLimit * 0.7, hitRise) : 0.0, hitRise > 0.0 ? hitRise / maxRise : 1.0);
}

#endif
