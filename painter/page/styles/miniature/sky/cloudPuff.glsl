// One soft ball of a cotton cloud. `vParameters` is the centre and radius of its lobe, then the height of the cloud's base.
// `vColor.r` is how much sunlight the rest of the cloud lets through.

#include "../include/toneMap.glsl"

const vec3 TOWN_GLOW_COLOR = vec3(0.16, 0.07, 0.03);

void main() {
  float cloudWidth = uTargetArea.z;
  float fibres = getFractalNoise(vView * (26.0 / cloudWidth) + uSeedOffset + vDepth) - 0.5;
  float altitude = (vView.y - vParameters.w) / cloudWidth;
  float opacity = smoothRamp(0.95, 0.58, length(vLocal) + fibres * 0.5) * smoothRamp(1.0, 0.9, length(vLocal)) * smoothRamp(-0.035, 0.012, altitude + fibres * 0.04);

  // The lobe's shape dominates the ball's own, so the cloud reads as a few large forms.
  vec2 slope = vLocal * 0.42 + (vView - vParameters.xy) / vParameters.z * 0.5 + fibres * 0.3;
  vec3 normal = normalize(vec3(slope, sqrt(max(1.0 - dot(slope, slope), 0.1))));
  vec3 toSun = normalize(vec3(toView(uSunDirection).xy + vec2(0.0, 0.3), 0.45));
  float sunlight = smoothRamp(-0.35, 1.0, dot(normal, toSun)) * vColor.r * (0.4 + 0.6 * smoothRamp(-0.02, 0.11, altitude));

  vec3 color = mix(uCloudShadeColor, uCloudLitColor * 1.3, sunlight);
  color += TOWN_GLOW_COLOR * uDarkness * uDarkness * smoothRamp(0.12, -0.03, altitude) * exp(-abs(vView.x) / 45.0);
  fragmentColor = vec4(applyToneMap(color), 1.0) * opacity;
}
