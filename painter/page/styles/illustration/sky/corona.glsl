// A turning ring of flames around a warm sun. A hot sun has a second, wavy ring.

#include "../include/print.glsl"

void main() {
  vec2 offset = vView - uDisc.xy;
  float rimDistance = length(offset) - uDisc.z;
  float flare = getWave(atan(offset.y, offset.x) / TAU * floor(10.0 + uDisc.z * 0.6) + uPhase * 3.0) * uHeat;
  float flames = getCoverage(abs(rimDistance - 1.7 - 1.2 * uHeat - 0.9 * flare) - 0.17 - uHeat * (1.2 + 0.9 * flare));
  float outerRing = getCoverage(abs(rimDistance - 7.5 - flare) - 0.35) * step(0.9, uHeat);
  fragmentColor = vec4(mix(uSunInk, uSunShadeInk, 0.6 * uHeat), 1.0) * max(flames, outerRing) * vColor.a;
}
