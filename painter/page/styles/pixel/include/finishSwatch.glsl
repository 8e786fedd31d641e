// Turns a swatch into its color in the picture, with pools of lamplight, a shaded foreground and distance.

#include "distance.glsl"
#include "palette.glsl"

const float LAMP_STEPS = 6.0;
// The intensity of lamplight that lights a surface by half.
const float HALF_LAMP_INTENSITY = 0.4;
const float FOREGROUND_STEPS = 4.0;
const float MAX_FOREGROUND_SHADE = 0.7;

uniform sampler2D uLampLight;
// The view heights between which the foreground sinks into shade.
uniform vec2 uForegroundRange;

vec3 addLampLight(vec3 color, Swatch swatch, vec2 view) {
  vec3 light = sampleLayer(uLampLight, toTownUv(view)).rgb;
  float intensity = getMaxChannel(light);
  float level = ditherToSteps(intensity / (intensity + HALF_LAMP_INTENSITY) * sqrt(uDarkness), LAMP_STEPS, 0.5, getCell(view));
  vec3 lamplit = (getRampColor(swatch.ramp, swatch.shade + 0.25) + 0.12) * pow(light / max(intensity, 1e-4), vec3(0.6));
  return swatch.role == ROLE_EMITTER ? color : mix(color, max(lamplit, color * 0.8), level);
}

vec3 finishSwatch(Swatch swatch, Surface surface, vec2 view) {
  vec2 cell = getCell(view);
  vec3 color = getSwatchColor(swatch);
  float edgeY = view.y - 0.003 * view.x * view.x + 10.0 * (getNoise(view * vec2(0.04, 0.2) + uSeedOffset) - 0.5);
  float foreground = ditherToSteps(smoothRamp(uForegroundRange.x, uForegroundRange.y, edgeY), FOREGROUND_STEPS, 0.5, cell);
  bool isShaded = swatch.role != ROLE_EMITTER && surface.kind != KIND_PROP && surface.kind != KIND_LANDMARK;
  if (isShaded) color *= mix(vec3(1.0), uTownShadeTint / getMaxChannel(uTownShadeTint) * 0.86, foreground * MAX_FOREGROUND_SHADE * (1.0 - 0.6 * sqrt(uDarkness)));
  // A wet roof mirrors the sky in broken strokes.
  bool isRoof = (surface.material == MATERIAL_TILE || surface.material == MATERIAL_ROOF) && surface.normal.y > 0.3 && swatch.role == ROLE_PLAIN;
  if (isRoof) color = mix(color, getCloudColor(3.0), uWetness * swatch.sun * (0.14 + 0.24 * step(0.62, getNoise(cell * vec2(0.45, 0.12)))));
  return applyDistanceFade(addLampLight(color, swatch, view), surface, cell, swatch.role == ROLE_EMITTER);
}
