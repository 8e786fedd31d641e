// Overprints open water with reflections that are cut into bars, wavelets and the lines of the surf.
#include "../../../shaders/include/landscape.glsl"
#include "../include/print.glsl"

const float REFLECTION_PITCH = 1.25;
const vec2 WAVELET_CELL_SIZE = vec2(9.0, 1.9);
// In perspective, water mirrors the low sky down to this far below the horizon, in view units.
const float SHEEN_HEIGHT = 62.0;

uniform sampler2D uSurfaceMask;
uniform sampler2D uReflection;

float getWaveletCoverage(vec2 marks) {
  vec2 point = marks / WAVELET_CELL_SIZE;
  point.x += floor(point.y) * 0.618;
  float variation = getCellNoise(point);
  bool hasWavelet = variation > (isPerspective() ? 0.9 : 0.7) - 0.16 * uWind;
  vec2 offset = (fract(point) - 0.5) * WAVELET_CELL_SIZE;
  float halfLength = (2.6 + 1.4 * getWave(uPhase * 2.0 + variation * 9.0)) * float(hasWavelet);
  float crest = (0.13 + 0.2 * uWind) * getWave(marks.x * 0.42 - uPhase * 4.0 * uWindSign);
  return getCoverage(max(abs(offset.y - crest) - 0.12, abs(offset.x) - halfLength + 0.2));
}

float getSurfCoverage() {
  vec3 position = projectOntoPlane(vView, uWaterLevel);
  float offshoreDistance = getOffshoreDistance(position.xz);
  float tone = 0.36 * smoothRamp(4.4, 0.0, offshoreDistance) * smoothRamp(10.0, 0.0, getOutskirtsDistance(position));
  return getLineCoverage((offshoreDistance + uPhase * 4.0) * 0.5, 1.0, tone);
}

void main() {
  float markScale = getGroundMarkScale(vView);
  vec2 marks = vec2(vView.x / markScale, getGroundMarkY(vView));
  float bar = floor(marks.y / REFLECTION_PITCH);
  float sway = getWave(marks.y * 0.31 + uPhase * 3.0) * (isPerspective() ? 0.55 * markScale : 0.35) * (1.0 + uWind);

  float swell = 0.16 * getWave(marks.x * 0.02 + bar * 0.23 - uPhase * uWindSign);
  float sheenTone = isPerspective() ? 1.0 - (uHorizonHeight - vView.y) / SHEEN_HEIGHT + swell : 0.0;
  vec4 color = vec4(mix(uSkyInks[3], uSkyInks[2], saturate(sheenTone) * (1.0 - 0.6 * uDarkness)), 1.0) * 0.9 * getLineCoverage(marks.y, REFLECTION_PITCH, sheenTone);

  // A low sun or the moon lays a path of bars across the water.
  float discBrightness = (uSunVisibility + uMoonVisibility) * saturate(uDarkness * 10.0);
  float pathTone = 0.5 * discBrightness * smoothRamp(uDisc.z, 0.0, abs(vView.x - uDisc.x + sway * 8.0));
  vec4 reflection = sampleLayer(uReflection, toTownUv(vView + vec2(sway, 0.0)));
  color = mix(color, vec4(uSunInk, 1.0), getLineCoverage(marks.y, REFLECTION_PITCH, pathTone)) * (1.0 - reflection.a);

  float reflectance = (isPerspective() ? 0.88 : 0.6) + 0.1 * uDarkness;
  // Towards the camera the bars thin out, which leaves calm water in the foreground.
  float reflectionTone = (isPerspective() ? mix(0.4, 1.05, smoothRamp(-34.0, 8.0, vView.y)) : 0.86) + swell;
  reflection.rgb = mix(reflection.rgb, uSkyInks[6] * reflection.a, 0.25 * (1.0 - uDarkness));
  color += reflection * reflectance * getLineCoverage(marks.y, REFLECTION_PITCH, reflectionTone);
  vec4 foam = vec4(mix(uPaperInk, uSkyInks[0], uDarkness), 1.0);
  color = mix(color, foam, 0.9 * max(getWaveletCoverage(marks), getSurfCoverage()));
  fragmentColor = color * sampleLayer(uSurfaceMask, toTownUv(vView)).r;
}
