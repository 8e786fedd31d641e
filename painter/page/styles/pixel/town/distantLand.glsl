// The land between the end of an isometric map and the horizon: bands of ever smaller copies of the map, which fade into the air.

#include "../include/distance.glsl"
#include "../include/water.glsl"

// Each band is this much smaller than the one before it.
const float BAND_RATIO = 0.74;
const float FIRST_BAND_SCALE = 0.6;
// In view units: the part of the map that a band copies, and how far below the map's end its water is probed.
const float SOURCE_HALF_WIDTH = 66.0;
const float SOURCE_HEIGHT = 30.0;
const float PROBE_DEPTH = 2.5;
const float PROBE_OFFSETS[9] = float[](-14.0, -9.0, -5.0, -2.0, 0.0, 2.0, 5.0, 9.0, 14.0);
// In view units: the map's ground ends in a ragged edge of this height. Equal to MAP_OVERLAP in horizon.ts.
const float RAGGED_END = 8.0;
const float GLEAM_STEPS = 5.0;
const float HORIZON_FADE = 0.92;

uniform sampler2D uMap;
uniform sampler2D uSwatches;
// The view y at which the map ends, and that from which bands are copied.
uniform float uMapEnd;
uniform float uSourceLevel;

bool canCopy(vec2 view) {
  return readKind(toTexel(view)) != KIND_LANDMARK && readKind(toTexel(view)) != KIND_BACKDROP && readSwatch(uSwatches, view).role != ROLE_WATER;
}

vec2 toSource(vec2 offset) {
  return vec2(mod(offset.x, 2.0 * SOURCE_HALF_WIDTH) - SOURCE_HALF_WIDTH, uSourceLevel + mod(offset.y + RAGGED_END, SOURCE_HEIGHT));
}

// The swatch at the map's end. Whatever stands before the water there, such as a boat or a tower, is ignored.
Swatch probeMapEnd(float viewX) {
  vec2 view = vec2(clamp(viewX, -SOURCE_HALF_WIDTH, SOURCE_HALF_WIDTH), uMapEnd - PROBE_DEPTH);
  bool isCovered = readKind(toTexel(view)) == KIND_PROP || readKind(toTexel(view)) == KIND_LANDMARK;
  Swatch water = readSwatch(uSwatches, view);
  bool isWaterOnLeft = false;
  bool isWaterOnRight = false;
  for (int index = 0; index < PROBE_OFFSETS.length(); index++) {
    Swatch neighbor = readSwatch(uSwatches, view + vec2(PROBE_OFFSETS[index], 0.0));
    if (neighbor.role != ROLE_WATER) continue;
    water = neighbor;
    isWaterOnLeft = isWaterOnLeft || PROBE_OFFSETS[index] <= 0.0;
    isWaterOnRight = isWaterOnRight || PROBE_OFFSETS[index] >= 0.0;
  }
  if (isCovered || (isWaterOnLeft && isWaterOnRight)) return water;
  return readSwatch(uSwatches, view);
}

void main() {
  vec2 cell = getCell(vView);
  float depth = uHorizonLevel - uMapEnd;
  float rise = saturate((vView.y - uMapEnd) / depth);
  float scale = max(1.0 - rise, 0.02);

  // Bands overlap in a ragged line of roofs.
  float raggedness = 0.5 * getCellNoise(vec2(vView.x / 1.6, 5.0)) + 0.7 * getNoise(vView * vec2(0.06, 0.1));
  float band = max(0.0, floor(log(scale) / log(BAND_RATIO) - raggedness + 0.5));
  float bandScale = pow(BAND_RATIO, band);
  vec2 offset = vec2(vView.x + 83.0 * band, vView.y - uHorizonLevel + depth * bandScale) / (FIRST_BAND_SCALE * bandScale);
  vec2 source = canCopy(toSource(offset)) ? toSource(offset) : toSource(offset + vec2(SOURCE_HALF_WIDTH, 0.0));
  vec3 woodland = getSwatchColor(Swatch(uSnowCover > 0.5 ? RAMP_SNOW : RAMP_PINE, 2.0 + 2.0 * uSnowCover + round(getCellNoise(offset / 4.0)), 0.75, 0.0, ROLE_PLAIN));
  vec3 color = canCopy(source) ? sampleLayer(uMap, toTownUv(source)).rgb : woodland;

  // Rivers and coasts wind on towards the vanishing point.
  float shoreX = (vView.x + 22.0 * rise * (getNoise(vec2(9.0 * rise, uSeedOffset.x)) - 0.5)) / mix(0.3, 1.0, scale);
  Swatch probe = probeMapEnd(shoreX);
  if (probe.role == ROLE_WATER) color = mix(getOrthographicSkyReflection(vView) * MIRRORED_SKY_TINT, getDeepWaterColor(probe.ramp, 3.0), getOrthographicWaterOpacity());

  float fade = mix(max(getAirFraction(1.0), 0.85 * max(uFog * MAX_FOG_VEIL, uHaze * MAX_HAZE_VEIL)), HORIZON_FADE, probe.role == ROLE_WATER ? rise : 1.0 - bandScale);
  float ownRole = readSwatch(uSwatches, vView).role;
  bool isPastGround = readKind(findNearestTexel(vView)) == KIND_GROUND && vView.y > uMapEnd - RAGGED_END * (0.2 + 0.65 * raggedness);
  color = mix(color, uAirColor, ditherToSteps(fade, FADE_STEPS, 0.8 * float(probe.role == ROLE_WATER), cell));
  // Distant water mirrors the glow of the horizon in level strokes.
  float gleam = rise * (0.25 + 0.9 * getNoise(vec2(vView.x * mix(0.08, 0.2, rise), cell.y * 0.6)));
  if (probe.role == ROLE_WATER) color = mix(color, getSkyColor(0.7), 0.7 * (1.0 - uFog) * floor(gleam * GLEAM_STEPS) / GLEAM_STEPS);
  fragmentColor = ownRole == ROLE_SKY || isPastGround ? vec4(color, 1.0) : vec4(0.0);
}
