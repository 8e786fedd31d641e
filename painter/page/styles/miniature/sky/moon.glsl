// The moon in its phase, with its seas, earthshine and halo. `vParameters.x` is its radius in view units.

#include "../../../shaders/include/moonPhase.glsl"

const vec3 LIT_COLOR = vec3(1.0, 0.97, 0.86);
const vec3 SEA_COLOR = vec3(0.76, 0.77, 0.78);
const vec3 EARTHSHINE_COLOR = vec3(0.3, 0.37, 0.62);
const vec3 HALO_COLOR = vec3(0.62, 0.72, 1.0);

void main() {
  vec2 offset = (vView - uDiscPosition) / vParameters.x;
  float radius = length(offset);
  vec3 normal = vec3(offset, sqrt(max(1.0 - radius * radius, 0.0)));
  vec3 toSun = getLunarSunDirection();
  float terrain = getFractalNoise(offset * 2.1 / (0.6 + 0.4 * normal.z) + 21.0);
  float sunlight = smoothRamp(-0.05, 0.14, dot(normal, toSun) + (terrain - 0.5) * 0.1);
  vec4 face = mix(vec4(EARTHSHINE_COLOR, 1.0) * 0.5, vec4(mix(LIT_COLOR, SEA_COLOR, smoothRamp(0.46, 0.66, terrain) * 0.8), 1.0), sunlight);

  float litFraction = 0.5 + 0.5 * toSun.z;
  float halo = exp((1.0 - distance(offset, toSun.xy * 0.3)) * 1.2) * (0.06 + 0.3 * litFraction) * smoothRamp(1.0, 0.6, length(vLocal));
  float edgeWidth = uPixelSize / vParameters.x + 0.2 * uFog + 0.04 * uHaze;
  vec4 color = vec4(HALO_COLOR, 0.7) * min(halo, 0.06 + 0.3 * litFraction);
  face *= smoothRamp(1.0 + edgeWidth, 1.0 - edgeWidth, radius);
  fragmentColor = (face + color * (1.0 - face.a)) * vec4(vColor.rgb, 1.0) * vColor.a;
}
