// A blown leaf, from green to amber by `vParameters.x`.

#include "../include/arch.glsl"

const vec3 GREEN = vec3(0.68, 0.84, 0.26);
const vec3 AMBER = vec3(1.0, 0.66, 0.18);

void main() {
  float outline = 1.0 - vLocal.x * vLocal.x - abs(vLocal.y);
  vec3 color = mix(GREEN, AMBER, vParameters.x) * (vLocal.y > 0.0 ? 1.0 : 0.8);
  fragmentColor = vec4(color, 1.0) * smoothRamp(0.0, 2.0 * uPixelSize / vSize.y, outline) * vColor.a * getWeatherMask(vView);
}
