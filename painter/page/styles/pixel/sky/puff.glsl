// One lobe of a cloud, in four tones. `vParameters` are the heights of the cloud's flat base and of its top, and how much lighter the lobe's own top is.

#include "../include/grid.glsl"

const float TONE_STEPS = 3.0;

void main() {
  vec2 toLight = vec2(sign(toView(uSunDirection).x) * 0.22, 0.34);
  float height = (vView.y - vParameters.x) / (vParameters.y - vParameters.x);
  float tone = 0.2 + 0.95 * smoothRamp(0.0, 0.62, height) - 0.42 * smoothRamp(0.78, 0.98, distance(vLocal, toLight));
  tone += vParameters.z * (vLocal.y - 0.1);
  // Dithering from the lobe's own corner keeps its pattern still while it drifts.
  float level = ditherToInteger(saturate(tone) * TONE_STEPS, 0.45, floor((vLocal + 1.0) * vSize * 0.5 / uPixelSize));
  vec3 color = mix(toDisplay(uCloudShadeColor), toDisplay(uCloudLitColor), level / TONE_STEPS);
  fragmentColor = dot(vLocal, vLocal) < 1.0 && height > 0.0 ? vec4(color, 1.0) : vec4(0.0);
}
