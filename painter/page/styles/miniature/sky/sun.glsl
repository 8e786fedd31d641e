// The sun, with rays in heat and an ice halo in frost. `vParameters.x` is the disc's radius in view units.

const float RAY_COUNT = 12.0;

void main() {
  vec2 offset = (vView - uDiscPosition) / vParameters.x;
  float radius = length(offset);
  float edgeWidth = 0.035 + 0.3 * uFog + 0.03 * uHaze;
  float disc = smoothRamp(1.0 + edgeWidth, 1.0 - edgeWidth, radius);
  float clearness = (1.0 - uFog) * (1.0 - uHaze);

  float rayWave = 0.5 + 0.5 * cos(atan(offset.y, offset.x) * RAY_COUNT + uPhase * TAU);
  float rays = rayWave * rayWave * exp((1.0 - radius) * 0.9) * smoothRamp(0.9, 1.5, radius) * (0.22 + uHeat * 0.45);
  float iceHalo = getGaussian(vec2((radius - 3.0) / 0.14, 0.0)) * (0.14 + 0.5 * getGaussian(vec2(offset.y / 0.4, 0.0))) * step(0.9, uFrost);
  float aura = saturate(0.62 * exp((1.0 - radius) * 1.5) + (rays + iceHalo) * clearness) * smoothRamp(1.0, 0.7, length(vLocal));

  vec3 auraColor = vColor.rgb * mix(vec3(1.0, 0.96, 0.92), vec3(1.0, 0.92, 0.7), saturate(uHeat + uDarkness * 6.0) * (1.0 - uFrost));
  fragmentColor = mix(vec4(auraColor, 0.94) * aura, vec4(vColor.rgb, 1.0), disc) * vColor.a;
}
