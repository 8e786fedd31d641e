// Animates open water: waves, the town's reflection, glints, foam along the shore and whitecaps in wind.

#include "../../../shaders/include/ground.glsl"

const vec3 REFLECTION_TINT = vec3(0.74, 0.94, 0.98);
const vec3 LIGHT_PATH_COLOR = vec3(1.0, 0.94, 0.78);

uniform sampler2D uTown;
uniform sampler2D uSurfaceMask;
uniform sampler2D uReflection;

void main() {
  vec2 uv = toTownUv(vView);
  vec3 color = sampleLayer(uTown, uv).rgb;
  float phase = uPhase * (uGale > 0.0 ? 4.0 : 2.0);
  float swell = getFlowingNoise(vView * vec2(0.3, 1.5), vec2(0.5 * uWindSign, -1.2), phase) - 0.5;
  float ripple = getFlowingNoise(vView * vec2(0.9, 4.6) + swell, vec2(1.2 * uWindSign, 1.6), phase + 0.25) - 0.5;
  float roughness = 0.7 + uWind * 0.9 + uRainfall * 0.4;

  vec2 mirroredView = vView + vec2(ripple * 0.8 + swell * 0.5, swell * 0.8) * roughness;
  vec4 reflection = 0.5 * (sampleLayer(uReflection, toTownUv(mirroredView)) + sampleLayer(uReflection, toTownUv(mirroredView + vec2(0.0, ripple * (0.6 + 3.0 * uDarkness)))));
  vec3 foamColor = min(sqrt(uAmbientColor + uSunColor * 0.4), 1.0);
  float brightness = smoothRamp(0.25, 0.65, color.g / foamColor.g);

  color = mix(color, sqrt(uHorizonColor), (0.14 + 0.2 * swell * roughness) * (1.0 - reflection.a));
  color = color * (1.0 - 0.42 * reflection.a) + reflection.rgb * (0.42 * mix(REFLECTION_TINT, vec3(1.0), uDarkness) + reflection.rgb * 0.5 * uDarkness);
  color *= 1.0 + ripple * 0.07 * roughness;

  float glint = smoothRamp(0.5, 0.62, ripple + swell * 0.55) * brightness * 0.5;
  float whitecap = smoothRamp(0.0, 0.1, swell + ripple * 0.35 - 0.74 + uWind * 0.46) * 0.8;
  float shoreDistance = getOffshoreDistance(projectOntoPlane(vView, uWaterLevel).xz);
  // Ponds and fountains lie inland, and have no foam.
  float foam = smoothRamp(0.5, 0.1, shoreDistance + swell * 0.7 + ripple * 0.4 - uWind * 0.5) * smoothRamp(-1.5, -0.8, shoreDistance) * 0.4;
  color = mix(color, foamColor, max(glint, max(whitecap, foam)));

  // A low sun or the moon lays a path of light across the water below it.
  float pathStrength = getGaussian(vec2((vView.x - uDiscPosition.x * 0.6) / 22.0, 0.0)) * max(uMoonVisibility * sin(uMoonPhase * PI), uSunVisibility * step(0.1, uDarkness));
  color = mix(color, LIGHT_PATH_COLOR, smoothRamp(0.0, 0.25, ripple + swell * 0.5 - 0.62 + pathStrength * 0.42) * pathStrength * 0.6);
  fragmentColor = vec4(color, 1.0) * sampleLayer(uSurfaceMask, uv).r;
}
