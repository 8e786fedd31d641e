// Drags reflections down into water and wet streets, and leaves sparkles where a dry brush skipped the water.
#include "../../../shaders/include/landscape.glsl"
#include "../include/pigment.glsl"

const vec2 RIPPLE_FREQUENCY = vec2(0.22, 1.35);
// Water that fills the foreground takes longer strokes, and fewer sparkles.
const vec2 PERSPECTIVE_RIPPLE_FREQUENCY = vec2(0.1, 1.0);
const float PERSPECTIVE_CREST_GAIN = 0.78;

uniform sampler2D uSurfaceMask;
uniform sampler2D uReflection;

void main() {
  vec2 mask = sampleLayer(uSurfaceMask, toTownUv(vView)).rg;
  float water = mask.r;
  float wetStreet = mask.g;
  vec2 marks = vec2(vView.x / getGroundMarkScale(vView), getGroundMarkY(vView));
  vec2 frequency = isPerspective() ? PERSPECTIVE_RIPPLE_FREQUENCY : RIPPLE_FREQUENCY;
  float ripple = getFlowingNoise(marks * frequency, vec2(0.7 * uWindSign, -0.9), uPhase * 2.0) - 0.5;
  float sway = ripple * (0.6 + water * (1.4 + 2.0 * uWind));
  vec4 reflection = sampleLayer(uReflection, toTownUv(vView + vec2(sway, 0.0)));

  // By day a reflection is an even glaze. After dark it replaces the water in separate strokes, because gold over blue is muddy.
  float dayStrength = 0.5 * water + (isPerspective() ? 0.5 : 0.75) * wetStreet;
  float nightStrength = smoothRamp(-0.16, -0.08, ripple) * (water + wetStreet);
  vec4 paint = vec4(reflection.rgb, reflection.a * mix(0.7, 1.0, uDarkness)) * mix(dayStrength, nightStrength, uDarkness * uDarkness);

  float crest = ripple * (isPerspective() ? PERSPECTIVE_CREST_GAIN : 1.0) + readPaper(vView).tooth * 0.2 + 0.1 * uWind;
  paint += blendPigment(COBALT * 0.3, 0.0) * smoothRamp(-0.2, -0.24, crest) * water;
  vec4 sparkle = blendPigment(uSkyPigments[0] * (0.2 + 0.7 * uDarkness), 1.0);
  fragmentColor = mix(paint, sparkle, smoothRamp(0.27, 0.32, crest) * water * 0.9);
}
