// Overprints open water with reflections that are cut into bars, wavelets and the lines of the surf.

#include "../../../shaders/include/landscape.glsl"
#include "../include/print.glsl"

const float REFLECTION_PITCH = 0.85;
const vec2 WAVELET_CELL_SIZE = vec2(9.0, 1.9);

uniform sampler2D uSurfaceMask;
uniform sampler2D uReflection;

float getWaveletCoverage() {
  vec2 point = vView / WAVELET_CELL_SIZE;
  point.x += floor(point.y) * 0.618;
  float variation = getCellNoise(point);
  vec2 offset = (fract(point) - 0.5) * WAVELET_CELL_SIZE;
  float halfLength = (2.6 + 1.4 * getWave(uPhase * 2.0 + variation * 9.0)) * step(0.6 - 0.3 * uWind, variation);
  float crest = (0.13 + 0.2 * uWind) * getWave(vView.x * 0.42 - uPhase * 4.0 * uWindSign);
  return getCoverage(max(abs(offset.y - crest) - 0.12, abs(offset.x) - halfLength + 0.2));
}

float getSurfCoverage() {
  vec3 position = projectOntoPlane(vView, uWaterLevel);
  float offshoreDistance = getOffshoreDistance(position.xz);
  float tone = 0.36 * smoothRamp(4.4, 0.0, offshoreDistance) * smoothRamp(10.0, 0.0, getOutskirtsDistance(position));
  return getLineCoverage((offshoreDistance + uPhase * 4.0) * 0.5, 1.0, tone);
}

void main() {
  float bar = floor(vView.y / REFLECTION_PITCH);
  float sway = getWave(bar * 0.37 + uPhase * 3.0) * (0.35 + 0.5 * uWind);
  vec4 reflection = sampleLayer(uReflection, toTownUv(vec2(vView.x + sway, (bar + 0.5) * REFLECTION_PITCH)));
  vec4 color = reflection * getLineCoverage(vView.y, REFLECTION_PITCH, 0.66) * (0.5 + 0.3 * uDarkness);
  // A low sun or the moon lays a path of bars across the water.
  float pathTone = smoothRamp(uDisc.z, 0.0, abs(vView.x - uDisc.x + sway * 12.0)) * (uSunVisibility + uMoonVisibility) * saturate(uDarkness * 10.0);
  color = mix(color, vec4(uSunInk, 1.0), getLineCoverage(vView.y, REFLECTION_PITCH, 0.5 * pathTone) * (1.0 - reflection.a));
  color = mix(color, vec4(mix(uPaperInk, uSkyInks[0], uDarkness), 1.0), 0.9 * max(getWaveletCoverage(), getSurfCoverage()));
  fragmentColor = color * sampleLayer(uSurfaceMask, toTownUv(vView)).r;
}
