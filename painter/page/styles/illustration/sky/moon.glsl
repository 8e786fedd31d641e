// The moon in its phase. Its dark side is a flat ink inside a keyline, so that even a new moon shows.

#include "../../../shaders/include/moonPhase.glsl"
#include "../include/print.glsl"

void main() {
  vec2 offset = vView - uDisc.xy;
  float rimDistance = length(offset) - uDisc.z;
  float sea = getDotCoverage(vView, FINE_PITCH, (getNoise(offset / uDisc.z * 2.3 + 21.0) - 0.45) * 3.0);
  vec3 face = mix(mix(uSkyInks[4], uSkyInks[5], sea), mix(uSunInk, uSunShadeInk, sea), getCoverage(getMoonlitDistance(offset, uDisc.z)));
  float keyline = getCoverage(abs(rimDistance - 1.5) - 0.13);
  fragmentColor = printInk(vView, rimDistance < 0.5 ? face : uSkyInks[0], max(getCoverage(rimDistance), keyline) * vColor.a);
}
