// Writes the mean (x) and the standard deviation (y) of the sheets' height within each pixel of a small layer.

#include "paperHeight.glsl"

void main() {
  vec2 offset = vec2(0.36, 0.14) * uPixelSize;
  vec2 crossOffset = vec2(-offset.y, offset.x);
  vec4 heights = vec4(readHeight(offset), readHeight(-offset), readHeight(crossOffset), readHeight(-crossOffset));
  float mean = dot(heights, vec4(0.25));
  fragmentColor = vec4(mean, length(heights - mean) * 0.5, 0.0, 1.0);
}
