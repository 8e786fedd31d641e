// Like choosePaper.glsl, but cuts solid hills into sheets, as in a contour model. Writing depth prevents early depth rejection.
#include "paperColor.glsl"

// The distance between the sheets, along z.
const float CONTOUR_INTERVAL = 4.0;
// A little of the slope remains, which keeps the order of the faces within a sheet.
const float FLATTENING = 0.98;
const float SHEET_CONTRAST = 0.06;
const float CREASE_CONTRAST = 0.07;

bool isLandform(Surface surface) {
  bool isGroundCover = surface.material == MATERIAL_ROCK || surface.material == MATERIAL_GRASS || surface.material == MATERIAL_SNOW;
  return isGroundCover && surface.normal.y < 0.9 && (surface.kind == KIND_LANDMARK || surface.kind == KIND_BACKDROP);
}

// Evens out a landform's facets, so that each of its sheets has one tone, or three where it is creased rock.
float getContourLuminance(Surface surface) {
  if (surface.material == MATERIAL_SNOW) return 0.94;
  if (surface.material == MATERIAL_ROCK) return 0.62 - CREASE_CONTRAST * clamp(round(surface.normal.x * 2.4), -1.0, 1.0);
  return 0.5;
}

void main() {
  Surface surface = getMeshSurface();
  float depth = surface.position.z;
  vec3 color = surface.color;
  if (isLandform(surface)) {
    float contourIndex = floor(depth / CONTOUR_INTERVAL);
    float luminance = getContourLuminance(surface) + SHEET_CONTRAST * mod(contourIndex, 2.0);
    depth = mix(depth, contourIndex * CONTOUR_INTERVAL, FLATTENING);
    color = surface.color / getLuminance(surface.color) * luminance;
  }
  gl_FragDepth = toBufferDepth(depth);
  fragmentColor = choosePaper(surface, color, isLandform(surface) ? vec3(1.0) : getFoldTint(surface.normal));
}
