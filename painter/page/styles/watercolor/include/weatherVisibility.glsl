// Marks of weather are boldest against the sky, and stay off the sheet's margin.

#include "../../../shaders/include/rainVisibility.glsl"
#include "pigment.glsl"

float getWeatherVisibility(vec2 view) {
  return min(1.35 * getRainVisibility(view), 1.0) * saturate(readFlow(view).paintedDepth);
}
