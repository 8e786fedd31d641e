// Draws moving reflections on water and wet streets, with glitter, foam along the shore and whitecaps in wind.

#include "../include/hdr.glsl"
#include "mirrorSurface.glsl"

const vec3 GLITTER_COLOR = vec3(1.0, 0.93, 0.76);
// In view units.
const float LIGHT_PATH_WIDTH = 34.0;
const vec2 GLITTER_FADE = vec2(-60.0, -5.0);

uniform sampler2D uTown;
uniform sampler2D uWaves;
uniform sampler2D uMirrorProperties;
uniform sampler2D uReflection;
uniform sampler2D uMirroredMovers;
// The cosine and sine of the swell's phase (xy) and of the ripples' (zw).
uniform vec4 uWavePhases;
// In display space.
uniform vec3 uFoamColor;
// The strength of glitter everywhere, the strength of the path of light under the sun or moon, and that path's view x.
uniform vec3 uGlitter;

vec2 multiplyComplex(vec2 first, vec2 second) {
  return vec2(first.x * second.x - first.y * second.y, first.x * second.y + first.y * second.x);
}

void main() {
  vec2 uv = toTownUv(vView);
  vec4 properties = sampleLayer(uMirrorProperties, uv);
  float shoreProximity = properties.b;
  float openness = properties.a;
  vec4 waves = (sampleLayer(uWaves, uv) - 0.5) / 0.7;
  vec2 swell = openness > 0.0 ? multiplyComplex(waves.xy, uWavePhases.xy) : waves.xy;
  vec2 ripple = multiplyComplex(waves.zw, uWavePhases.zw);
  vec2 slope = swell + ripple * 0.55;

  vec2 mirrorUv = toTownUv(vView + slope * MAX_WAVE_OFFSET * properties.g);
  vec4 reflection = sampleLayer(uReflection, mirrorUv);
  vec3 mirrored = decodeRadiance(reflection.rgb);
  if (HAS_MOVERS) {
    vec4 mover = sampleLayer(uMirroredMovers, mirrorUv);
    mirrored = mirrored * (1.0 - mover.a) + mover.rgb * mover.rgb;
  }
  float reflectance = properties.r * (1.0 + slope.y * 0.45 * openness);
  vec4 town = fetchLayer(uTown, uv);
  vec3 body = town.rgb * (1.0 / max(town.a, 1e-3));
  vec3 light = body * body * (1.0 - reflectance) + mirrored * reflectance;
  vec3 color = sqrt(mix(min(light, 1.0), light / max(getMaxChannel(light), 1.0), 0.7));

  float whitecap = smoothRamp(0.0, 0.1, slope.x - 0.86 + uWind * 0.5) * 0.7;
  float foam = smoothRamp(0.72, 0.95, shoreProximity + slope.x * 0.35 + uWind * 0.25) * 0.35 * sign(shoreProximity);
  color = mix(color, uFoamColor, max(whitecap, foam) * openness);
  float glitter = uGlitter.x + uGlitter.y * smoothRamp(LIGHT_PATH_WIDTH, 0.0, abs(vView.x - uGlitter.z));
  // Near the camera a glint would be as large as a boat.
  glitter *= smoothRamp(GLITTER_FADE.x, GLITTER_FADE.y, vView.y);
  color = mix(color, GLITTER_COLOR, smoothRamp(0.0, 0.2, ripple.y + swell.y * 0.5 - 0.6 + glitter * 0.36) * sqrt(glitter) * 0.6 * openness);
  fragmentColor = vec4(color, 1.0) * town.a * sign(properties.r);
}
