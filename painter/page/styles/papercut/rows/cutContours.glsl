// Like choosePaper.glsl, but cuts solid hills into sheets, as in a contour model. Writing depth prevents early depth rejection.
#include "shadePaper.glsl"

// The distance between the sheets, along z.
const float CONTOUR_INTERVAL = 4.0;
// A little of the slope remains, which keeps the order of the faces within a sheet.
const float FLATTENING = 0.98;
const float SHEET_CONTRAST = 0.08;
const vec3 CREASE_SHADE = vec3(0.14, 0.14, 0.05);

void main() {
  float depth = vPosition.z;
  vec3 tint = getFoldTint();
  if (vTraits.w > 0.0 && vNormal.y < 0.9) {
    float contourIndex = floor(depth / CONTOUR_INTERVAL);
    depth = mix(depth, contourIndex * CONTOUR_INTERVAL, FLATTENING);
    tint = 1.0 + SHEET_CONTRAST * mod(contourIndex, 2.0) - CREASE_SHADE * clamp(round(vNormal.x * 2.4), -1.0, 1.0);
  }
  gl_FragDepth = toBufferDepth(depth);
  fragmentColor = vec4(addLightPath(vPaper * tint), vTraits.x);
}
