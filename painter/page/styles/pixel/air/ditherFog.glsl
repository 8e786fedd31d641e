// Fog, haze and mist as drifting bands in a few dithered densities. The further a surface is, the more they hide it.

#include "../include/distance.glsl"
#include "../include/grid.glsl"

const float DENSITY_STEPS = 8.0;

uniform bool uIsIsland;

float getDepthFraction() {
  ivec2 texel = toTexel(vView);
  return uIsIsland ? smoothRamp(70.0, -60.0, readDepth(texel)) : saturate(0.3 + getFadeFraction(texel, vView));
}

void main() {
  vec2 cell = getCell(vView);
  bool isLandmark = readKind(toTexel(vView)) == KIND_LANDMARK;
  float depthFraction = getDepthFraction() * (isLandmark ? 0.6 : 1.0);
  // Rows of equal noise give the bands the stepped, level edges of drawn fog.
  vec2 point = vec2(vView.x * 0.026, floor(cell.y / 4.0) * 0.26) + uSeedOffset;
  float bands = smoothRamp(0.5, 0.72, getFlowingNoise(point, vec2(0.6 * uWindSign, 0.0), uPhase));
  // Bands pass behind a landmark, and thin out over whatever else is near.
  bands *= isLandmark ? 0.0 : depthFraction;
  float fog = uFog * (0.5 * depthFraction * depthFraction + 0.25 * bands) * smoothRamp(90.0, 30.0, vView.y);
  float haze = uHaze * (0.22 * depthFraction + 0.22 * bands) * smoothRamp(110.0, 40.0, vView.y);
  float mist = smoothRamp(0.5, 0.8, uMist) * bands * depthFraction * 0.55 * smoothRamp(44.0, 14.0, vView.y);
  float density = min(0.75, ditherToInteger(max(max(fog, haze), mist) * DENSITY_STEPS, 0.5, cell) / DENSITY_STEPS);
  fragmentColor = vec4(mix(toDisplay(uCloudLitColor), toDisplay(uSkyRamp[1]), 0.5), 1.0) * density;
}
