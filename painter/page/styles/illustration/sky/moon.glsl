// The moon in its phase. Its dark side is a flat ink inside a keyline, so that even a new moon shows.

#include "../../../shaders/include/moonPhase.glsl"
#include "../include/print.glsl"

// The center (xy) and radius (z) of each crater, in radii of the moon.
const vec3 CRATERS[5] = vec3[](vec3(0.42, 0.36, 0.2), vec3(0.58, -0.3, 0.12), vec3(-0.44, 0.22, 0.16), vec3(-0.26, -0.48, 0.22), vec3(0.14, -0.08, 0.08));

void main() {
  vec2 offset = vView - uDisc.xy;
  float rimDistance = length(offset) - uDisc.z;
  float crater = 0.0;
  for (int index = 0; index < CRATERS.length(); index++) crater += getCoverage(length(offset - CRATERS[index].xy * uDisc.z) - CRATERS[index].z * uDisc.z);
  vec3 face = mix(uSkyInks[3], mix(uSunInk, uSunInk * uSunInk * 0.9, 0.55 * crater), getCoverage(getMoonlitDistance(offset, uDisc.z)));
  float keyline = getCoverage(abs(rimDistance - 1.5) - 0.13);
  fragmentColor = printInk(vView, rimDistance < 0.5 ? face : uSkyInks[0], max(getCoverage(rimDistance), keyline) * vColor.a);
}
