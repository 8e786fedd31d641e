// Fog, haze and mist as drifting bands in a few dithered densities. They lie low, and hide more of what is further away.

#include "../include/distance.glsl"

const float DENSITY_STEPS = 8.0;
// In scene units.
const float BANK_HEIGHT = 26.0;
// Over the sky, the bank ends this many view units above the horizon.
const float SKY_BANK_HEIGHT = 44.0;
const float MAX_DENSITY = 0.75;

void main() {
  vec2 cell = getCell(vView);
  Surface surface = readSurface(findNearestTexel(vView));
  bool isSky = surface.material == MATERIAL_NONE;
  float remoteness = isSky ? 1.0 : sqrt(getRemoteness(surface.position));
  float lowness = isSky ? smoothRamp(SKY_BANK_HEIGHT, 0.0, vView.y - uHorizonLevel) : smoothRamp(BANK_HEIGHT, 0.0, surface.position.y);
  // Rows of equal noise give the bands the stepped, level edges of drawn fog.
  vec2 point = vec2(vView.x * 0.024, floor(cell.y / 2.0) * uPixelSize * 0.3) + uSeedOffset;
  float bands = smoothRamp(0.42, 0.72, getFlowingNoise(point, vec2(0.6 * uWindSign, 0.0), uPhase));
  float fog = uFog * (0.2 * remoteness + 0.55 * bands * (0.25 + 0.75 * remoteness));
  float thinVapor = max(0.3 * uHaze, 0.3 * smoothRamp(0.5, 0.8, uMist)) * bands * remoteness;
  float density = max(fog, thinVapor) * lowness * (surface.kind == KIND_LANDMARK ? 0.6 : 1.0);
  fragmentColor = vec4(mix(uAirColor, getCloudColor(4.0), 0.6), 1.0) * min(MAX_DENSITY, ditherToSteps(density, DENSITY_STEPS, 0.5, cell));
}
