// Lays the reflections into water and wet streets, rippled, with a few level strokes of the brush across them.
#include "../../../shaders/include/landscape.glsl"
#include "../include/pigment.glsl"

const vec2 RIPPLE_FREQUENCY = vec2(0.1, 1.7);
// The rest is the surface's own wash, with its markings and shadows.
const float WATER_OPACITY = 0.97;
const float STREET_OPACITY = 0.8;

uniform sampler2D uSurfaceMask;
uniform sampler2D uReflection;

void main() {
  vec2 mask = sampleLayer(uSurfaceMask, toTownUv(vView)).rg;
  float water = mask.r;
  float markScale = getGroundMarkScale(vView);
  vec2 marks = vec2(vView.x / markScale, getGroundMarkY(vView));
  Paper paper = readPaper(vView);
  float ripple = getFlowingNoise(marks * RIPPLE_FREQUENCY, vec2(0.7 * uWindSign, -0.9), uPhase * 2.0) - 0.5;
  float sway = ripple * markScale * (0.8 + water * (0.4 + 1.0 * uWind));
  vec4 paint = sampleLayer(uReflection, toTownUv(vView + vec2(sway, 0.0)));

  // The strokes gather in patches, and leave calm water between them.
  float crest = ripple + paper.tooth * 0.12 + paper.mottle * 0.3;
  paint.rgb *= 1.0 + 0.24 * smoothRamp(-0.17, -0.21, crest) * water;
  vec4 glint = blendPigment(mix(uCloudPigment * 0.6, uSkyPigments[3] * 0.7, uDarkness), 1.0);
  paint = mix(paint, glint, smoothRamp(0.34, 0.4, crest + 0.04 * uWind) * (0.3 + 0.4 * water));
  fragmentColor = paint * (water * WATER_OPACITY + mask.g * STREET_OPACITY);
}
