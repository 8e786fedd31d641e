// One soft ball of a cotton cloud. `vParameters` is the centre and radius of its lobe, then the height of the cloud's base.
// `vColor.r` is how much sunlight the rest of the cloud lets through.

#include "../include/toneMap.glsl"

const vec3 TOWN_GLOW_COLOR = vec3(0.12, 0.06, 0.05);

// In view units.
uniform float uCloudWidth;
// 0 for a cloud with a flat base, and 1 for a bank that dissolves downwards.
uniform float uSoftness;
uniform vec3 uLitColor;
uniform vec3 uShadeColor;

void main() {
  vec2 noisePoint = vView * (26.0 / uCloudWidth) + uSeedOffset + vDepth;
  float fibres = getNoise(noisePoint) * 0.5 + getNoise(noisePoint * 2.7) * 0.3 - 0.4;
  float altitude = (vView.y - vParameters.w) / uCloudWidth;
  float edgeOpacity = smoothRamp(0.95, 0.56, length(vLocal) + fibres * 0.5) * smoothRamp(1.0, 0.9, length(vLocal));
  float baseOpacity = smoothRamp(-0.045, 0.005 + 0.17 * uSoftness, altitude + fibres * 0.04);

  // The lobe's shape dominates the ball's own, so the cloud reads as a few large forms.
  vec2 slope = vLocal * 0.34 + (vView - vParameters.xy) / vParameters.z * 0.42 + fibres * 0.25;
  vec3 normal = normalize(vec3(slope, sqrt(max(1.0 - dot(slope, slope), 0.1))));
  vec3 toSun = normalize(vec3(toView(uSunDirection).xy + vec2(0.0, 0.3), 0.5));
  float sunlight = smoothRamp(-0.55, 1.05, dot(normal, toSun)) * vColor.r * (0.25 + 0.75 * smoothRamp(-0.04, 0.13 + 0.12 * uSoftness, altitude));

  vec3 color = mix(uShadeColor, uLitColor, sunlight);
  color += TOWN_GLOW_COLOR * pow(uDarkness, 3.0) * (1.0 - uSoftness) * smoothRamp(0.14, -0.03, altitude) * exp(-abs(vView.x) / 45.0);
  fragmentColor = vec4(applyToneMap(color), 1.0) * edgeOpacity * baseOpacity * baseOpacity;
}
