// Writes the radius of the circle of confusion in view units, up to 1.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/atmosphere.glsl"

const int TAP_COUNT = 4;

// The radius per unit of defocus, and the defocus that stays sharp.
uniform vec2 uAperture;
// The fraction of its radius that a landmark keeps.
uniform float uLandmarkBlur;

float getBlurRadius(vec2 view) {
  Surface surface = readSurface(toTexel(view));
  float radius = max(getDefocus(surface.position) - uAperture.y, 0.0) * uAperture.x;
  if (surface.material == MATERIAL_PLINTH) return 0.0;
  return surface.kind == KIND_LANDMARK || surface.kind == KIND_BACKDROP ? radius * uLandmarkBlur : radius;
}

void main() {
  // The smallest radius in the pixel keeps the whole antialiased edge of a sharp object sharp.
  float radius = 1.0;
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    radius = min(radius, getBlurRadius(vView + getRotation(float(tap) * PI / 2.0) * vec2(0.42, 0.2) * uPixelSize));
  }
  fragmentColor = vec4(radius);
}
