// Finds what a level surface mirrors. Under an orthographic camera, the reflected ray runs straight up the picture.

#include "../include/gBuffer.glsl"

const int STEP_COUNT = 28;
// In view units.
const float MAX_RISE = 56.0;
const float SURFACE_THICKNESS = 2.5;

uniform sampler2D uTown;

void main() {
  vec3 origin = readViewPosition(toTexel(vView));
  vec3 ray = toView(reflect(-getCameraDirection(), vec3(0.0, 1.0, 0.0)));
  float previousRise = 0.0;
  float previousGap = 0.0;
  float hitRise = 0.0;
  for (int rayStep = 1; rayStep <= STEP_COUNT; rayStep++) {
    float fraction = float(rayStep) / float(STEP_COUNT);
    float rise = MAX_RISE * fraction * (0.2 + 0.8 * fraction);
    // Positive once the ray is behind the visible surface.
    float gap = readDepth(toTexel(origin.xy + vec2(0.0, rise))) - (origin.z + rise * ray.z / ray.y);
    bool isFirstHit = hitRise == 0.0 && gap > 0.0 && gap < SURFACE_THICKNESS + (rise - previousRise) * 2.0;
    if (isFirstHit) hitRise = rise - min(gap * 0.9, (rise - previousRise) * gap / (gap + abs(previousGap)));
    previousRise = rise;
    previousGap = gap;
  }
  fragmentColor = hitRise > 0.0 ? sampleLayer(uTown, toTownUv(origin.xy + vec2(0.0, hitRise))) * smoothRamp(MAX_RISE, MAX_RISE * 0.6, hitRise) : vec4(0.0);
}
