// One lobe of a cloud, with a billowing edge. `vColor.a` is how far it fades into the sky.
// `vParameters` are the view y of the cloud's flat base, the lobe's tone, the tones that its lit side adds, and the y of the direction of its light.

#include "../include/colorway.glsl"
#include "../include/grid.glsl"

// Equal to LOBE_MARGIN in pixelClouds.ts.
const float LOBE_MARGIN = 1.25;
const float MEAN_BILLOW = 0.55;
// The largest billows per repeat of `getBillows`, times their size as a fraction of a lobe's height.
const float BILLOW_PERIOD = 8.0 * 0.3;
// In view units.
const vec2 BILLOW_PERIOD_RANGE = vec2(26.0, 64.0);
// Between these view heights, clouds dissolve behind the app's text.
const vec2 TEXT_FADE_RANGE = vec2(108.0, 172.0);
// A cloud darkens towards its base over this many view units.
const float BASE_SHADE_HEIGHT = 7.0;

void main() {
  vec2 toLight = normalize(vec2(sign(uDiscPosition.x) * 0.7, vParameters.w));
  vec2 period = clamp(vSize.y * BILLOW_PERIOD, BILLOW_PERIOD_RANGE.x, BILLOW_PERIOD_RANGE.y) * vec2(pow(vSize.x / vSize.y, 0.7), 1.0);
  vec2 point = vView / period + uSeedOffset * 0.01;
  float billow = getBillows(point) - MEAN_BILLOW;
  float innerBillow = getBillows(point * 0.9 + 0.37) - MEAN_BILLOW;
  vec2 offset = vLocal * LOBE_MARGIN;

  // The shaded part is a second billowing disc, which lies away from the light.
  float roundCrescent = smoothRamp(0.45, 1.5, length(offset + toLight * 0.5) - innerBillow * 0.75);
  // From below, the light only grazes a lobe's lower edge.
  float lowCrescent = smoothRamp(-0.35, 1.1, dot(offset, toLight) - innerBillow * 0.5);
  float crescent = vParameters.w > 0.0 ? roundCrescent : lowCrescent;
  float aboveBase = vView.y - vParameters.x - 2.0 * getNoise(vView * vec2(0.07, 0.9));
  float baseShade = vParameters.w > 0.0 ? smoothRamp(BASE_SHADE_HEIGHT, 0.0, aboveBase) : 0.0;
  float level = ditherToInteger(vParameters.y + vParameters.z * crescent - 1.3 * baseShade, 0.3, getCell(vView));
  float textFade = ditherToSteps(smoothRamp(TEXT_FADE_RANGE.x, TEXT_FADE_RANGE.y, vView.y), 8.0, 0.6, getCell(vView));
  vec3 color = mix(getCloudColor(level), getSkyBandColor(getSkyPosition(vView.y), vView), mix(vColor.a, 1.0, textFade));
  fragmentColor = length(offset) - billow * 0.6 < 1.0 && aboveBase > 0.0 ? vec4(color, 1.0) : vec4(0.0);
}
