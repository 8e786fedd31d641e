// Fog as billowing banks that drift through the town, and haze and mist as thin bands. distance.glsl adds the even veil behind them.

#include "../include/distance.glsl"

const float DENSITY_STEPS = 12.0;
// A fraction of the leading landmark's height.
const float BANK_HEIGHT = 0.55;
// Over the sky, the bank ends this many view units above the horizon.
const float SKY_BANK_HEIGHT = 70.0;
// In view units.
const vec2 BILLOW_PERIOD = vec2(440.0, 120.0);
const float BILLOW_SWING = 6.0;
// In the foreground and behind the landmark.
const vec2 BANK_DENSITIES = vec2(0.08, 0.72);

void main() {
  vec2 cell = getCell(vView);
  Surface surface = readSurface(findNearestTexel(vView));
  bool isSky = surface.material == MATERIAL_NONE;
  float depth = isSky ? 1.0 : getFogDepth(surface.position);
  float skyBankHeight = min(SKY_BANK_HEIGHT, 0.75 * (uTownArea.y + 0.5 * uTownArea.w - uHorizonLevel));
  float height = isSky ? (vView.y - uHorizonLevel) / skyBankHeight : surface.position.y / (BANK_HEIGHT * uLandmarkBounds.y);

  vec2 point = (vView + vec2(BILLOW_SWING * sin(uPhase * TAU + vView.y * 0.06), 0.0)) / BILLOW_PERIOD + uSeedOffset * 0.01;
  float billow = getBillows(point);
  float bands = smoothRamp(0.42, 0.66, 0.4 * billow + 0.6 * getNoise(point * vec2(4.0, 15.0)));
  float lowness = smoothRamp(1.25, 0.2, height);
  float fog = uFog * mix(BANK_DENSITIES.x, BANK_DENSITIES.y, sqrt(depth)) * smoothRamp(CLEAR_FOREGROUND.x, 0.5 * (CLEAR_FOREGROUND.x + CLEAR_FOREGROUND.y), vView.y);
  float thinVapor = max(0.3 * uHaze, 0.2 * smoothRamp(0.5, 0.8, uMist)) * depth * depth;
  float density = max(fog, thinVapor) * bands * lowness * (surface.kind == KIND_LANDMARK ? 0.65 : 1.0);

  // The upper side of each billow catches the light.
  float tone = ditherToInteger(4.2 + 3.0 * (billow - getBillows(point + vec2(0.0, 0.02))), 0.4, cell);
  fragmentColor = vec4(mix(uAirColor, getCloudColor(tone), 0.7), 1.0) * ditherToSteps(density, DENSITY_STEPS, 0.7, cell);
}
