// One lobe of a cumulus, with a billowing edge. Lobes are drawn back to front, and each dissolves downwards into the others.
// `vParameters` is the middle of the cloud's base, then its width and height. `vDepth` offsets the noise.

#include "../include/sky.glsl"
#include "../include/toneMap.glsl"

const vec3 TOWN_GLOW_COLOR = vec3(0.035, 0.02, 0.03);
// The radius of the smooth lobe, as a fraction of the sprite's.
const float LOBE_RADIUS = 0.68;
const float EDGE_ROUGHNESS = 0.85;
const float RELIEF_CONTRAST = 0.42;
// Light passes through a cloud that is lower than this, in view units.
const float OPAQUE_CLOUD_HEIGHT = 16.0;
const float MAX_TRANSLUCENCY = 0.36;
// Above a high horizon, clouds reach the app's text between these view heights, and fade there.
const vec2 TEXT_EDGE = vec2(99.0, 111.0);
const float TEXT_FADE = 0.8;
// Soft clouds take this much of the sky's color.
const float SOFT_CLOUD_FADE = 0.45;

// 0 for a cloud with a flat base, and 1 for a bank that dissolves downwards.
uniform float uSoftness;
// The width of a lobe's sunlit edge, as a fraction of its radius.
uniform float uEdgeWidth;
uniform vec3 uLitColor;
uniform vec3 uShadeColor;
// The direction of the light in the picture.
uniform vec2 uLightDirection;
// How far clouds near the horizon fade into the sky.
uniform float uCloudHaze;

void main() {
  vec2 cloudSize = vParameters.zw;
  vec2 cloudPoint = (vView - vParameters.xy) / cloudSize;
  vec2 noisePoint = vLocal * 0.021 * sqrt(vSize) * mix(1.0, 0.7, uSoftness) + vDepth;
  float billow = getBillows(noisePoint);
  float relief = billow - getBillows(noisePoint + uLightDirection * 0.024);

  float radius = length(vLocal) / LOBE_RADIUS - (billow - 0.55) * EDGE_ROUGHNESS;
  float edgeWidth = mix(0.75, uEdgeWidth, smoothRamp(-0.35, 0.45, vLocal.y + 0.4 * vLocal.x * uLightDirection.x));
  float edgeOpacity = smoothRamp(1.05, 1.05 - edgeWidth, radius) * smoothRamp(1.0, 0.9, length(vLocal));
  float baseRipple = (billow - 0.55) * 0.1 + (fract(vDepth * 7.0) - 0.5) * 0.08;
  float baseOpacity = smoothRamp(-0.08, 0.06 + 0.45 * uSoftness, cloudPoint.y + baseRipple);

  float facing = dot(vLocal * 0.42 + vec2(cloudPoint.x * 0.8, cloudPoint.y * 0.4), uLightDirection) + relief * RELIEF_CONTRAST;
  float baseShade = smoothRamp(-0.06, 0.42 + 0.3 * uSoftness, cloudPoint.y + baseRipple + relief * 0.35);
  float sunlight = smoothRamp(-0.42, 0.62, facing) * (0.12 + 0.88 * baseShade);
  float translucency = MAX_TRANSLUCENCY * smoothRamp(OPAQUE_CLOUD_HEIGHT, 0.0, cloudSize.y);
  vec3 color = mix(uShadeColor, uLitColor, mix(sunlight, 1.0, translucency));
  color += TOWN_GLOW_COLOR * uDarkness * uDarkness * (1.0 - uSoftness) * (1.0 - baseShade);
  float haze = uCloudHaze * exp(-5.0 * max(getAltitude(vec2(0.0, mix(vParameters.y, vView.y, 0.4))), 0.0));
  float textFade = uCloudHaze * TEXT_FADE * smoothRamp(TEXT_EDGE.x, TEXT_EDGE.y, vView.y);
  color = mix(color, getSkyColor(vView), max(max(haze, textFade), SOFT_CLOUD_FADE * uSoftness * uCloudHaze));
  fragmentColor = vec4(applyToneMap(color * getVignette(vView)), 1.0) * edgeOpacity * baseOpacity * baseOpacity;
}
