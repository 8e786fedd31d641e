// Fog as billowing banks that the landmarks rise from, and haze and mist as thin bands. Both hide more of what is further away.

#include "../include/distance.glsl"
#include "../include/landmarkBounds.glsl"

const float DENSITY_STEPS = 10.0;
// A fraction of the leading landmark's height.
const float BANK_HEIGHT = 0.36;
// Over the sky, the bank ends this many view units above the horizon.
const float SKY_BANK_HEIGHT = 50.0;
// In view units.
const vec2 BILLOW_PERIOD = vec2(400.0, 130.0);
const float BILLOW_SWING = 6.0;
const float MAX_DENSITY = 0.9;

uniform bool uIsIsland;

// From 0 in the foreground to 1 behind the landmark.
float getFogDepth(vec3 position) {
  float landmarkDistance = getCameraDistance(uLandmarkBounds.xyz);
  return isPerspective() ? smoothRamp(0.0, 1.25, getCameraDistance(position) / landmarkDistance) : 0.35 + 0.9 * getRemoteness(position);
}

void main() {
  vec2 cell = getCell(vView);
  Surface surface = readSurface(findNearestTexel(vView));
  bool isSky = surface.material == MATERIAL_NONE;
  float depth = isSky ? 1.0 : getFogDepth(surface.position);
  float height = isSky ? (vView.y - uHorizonLevel) / min(SKY_BANK_HEIGHT, 0.6 * (uTownArea.y + 0.5 * uTownArea.w - uHorizonLevel)) : max(surface.position.y, 0.0) / (BANK_HEIGHT * uLandmarkBounds.y);

  vec2 point = (vView + vec2(BILLOW_SWING * sin(uPhase * TAU + vView.y * 0.06), 0.0)) / BILLOW_PERIOD + uSeedOffset * 0.01;
  float billow = getBillows(point);
  float bands = smoothRamp(0.4, 0.62, 0.45 * billow + 0.55 * getNoise(point * vec2(5.0, 13.0)) + 0.12 * (depth - 0.6));
  float fog = uFog * smoothRamp(0.5 + 0.7 * bands, 0.25 * bands, height) * mix(0.25 * depth * depth, min(1.0, 1.35 * depth), bands);
  float thinVapor = max(0.3 * uHaze, 0.2 * smoothRamp(0.5, 0.8, uMist)) * bands * depth * depth * smoothRamp(1.0, 0.0, height);
  bool isOffIsland = uIsIsland && (isSky || surface.material == MATERIAL_PLINTH);
  float density = max(fog, thinVapor) * (surface.kind == KIND_LANDMARK ? 0.85 : 1.0) * float(!isOffIsland);

  // The upper side of each billow catches the light.
  float tone = ditherToInteger(3.8 + 4.0 * (billow - getBillows(point + vec2(0.0, 0.02))), 0.4, cell);
  fragmentColor = vec4(mix(uAirColor, getCloudColor(tone + 0.6), 0.7), 1.0) * min(MAX_DENSITY, ditherToSteps(density, DENSITY_STEPS, 0.6, cell));
}
