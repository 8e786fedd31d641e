// Adds the light of one lamp to the surfaces around it. `vParameters` is its position and radius.

#include "../include/gBuffer.glsl"

// 0 accumulates linear light for shading. 1 adds a mover's lamp to a finished frame, so it applies the surface's colour itself.
uniform float uAlbedoWeight;

void main() {
  Surface surface = readSurface(toTexel(vView));
  vec3 toLamp = (vParameters.xyz - surface.position) / vParameters.w;
  float squaredDistance = dot(toLamp, toLamp);
  float window = saturate(1.0 - squaredDistance);
  float facing = saturate(dot(surface.normal, toLamp) * inversesqrt(squaredDistance + 1e-5) * 0.9 + 0.1);
  fragmentColor = vec4(vColor.rgb * vColor.a * mix(vec3(1.0), surface.color, uAlbedoWeight) * window * window / (1.0 + 9.0 * squaredDistance) * facing, 0.0);
}
