// The sky as dithered bands, with the sun, the moon, a rainbow and, in Pro, sunbeams or the Milky Way.

#include "../../../shaders/include/moonPhase.glsl"
#include "../include/grid.glsl"

const float BANDS_PER_COLOR = 1.5;
const float RAINBOW_RADIUS = 56.0;
const int RAINBOW_COLORS[6] = int[](0xa88ce0, 0x60acf0, 0x84d070, 0xffe070, 0xfc9c5c, 0xf06070);
// The centres (xy) and radii (z) of the moon's seas, as fractions of its radius.
const vec3 LUNAR_SEAS[4] = vec3[](vec3(-0.4, 0.3, 0.26), vec3(-0.12, 0.5, 0.17), vec3(0.45, -0.1, 0.17), vec3(-0.05, -0.58, 0.12));

uniform vec2 uDiscCenter;
uniform float uDiscRadius;
uniform vec3 uDiscColor;
uniform float uFlash;
// The view y at which the sky is lightest.
uniform float uSkyBaseLevel;

// From 0 at the lightest colour of the ramp to 7 at the darkest.
float getRampPosition(vec2 fromDisc) {
  // Fog spreads the light of the sun or moon into a stronger glow.
  float discVisibility = max(uSunVisibility, uMoonVisibility) * (1.0 + 4.5 * uFog);
  float discDistance = length(fromDisc) / uDiscRadius;
  float position = 0.9 + uDarkness * 1.2 + abs(vView.y - uSkyBaseLevel) / 27.0 - 0.7 * uOvercast;
  float pulse = 0.12 * sin(uPhase * TAU * 2.0);
  position -= discVisibility * (0.5 * step(discDistance, 1.5 + pulse) + 1.2 * smoothRamp(4.5, 1.0, discDistance));

  float beam = step(0.55, fract(atan(fromDisc.y, fromDisc.x) / TAU * 14.0 + uPhase));
  position -= max(uDetailedSky, step(0.9, uHeat)) * step(0.9, uSunVisibility) * beam * 0.6 * smoothRamp(9.0, 3.0, discDistance);
  float galaxy = getGaussian(vec2((vView.y - 76.0 - vView.x * 0.55) / 17.0, 0.0)) * getFractalNoise(vView * 0.11 + uSeedOffset);
  return position - uDetailedSky * uStarVisibility * galaxy * 4.2 - uFlash;
}

vec3 getBandColor(float position, vec2 cell) {
  float band = clamp(ditherToInteger(position * BANDS_PER_COLOR, 0.5, cell) / BANDS_PER_COLOR, 1.0 - step(0.5, uOvercast), 7.0);
  return toDisplay(mix(uSkyRamp[int(band)], uSkyRamp[int(ceil(band))], fract(band)));
}

vec3 addSun(vec3 sky, vec2 offset) {
  float radius = length(offset);
  float sector = atan(offset.y, offset.x) / TAU * 8.0;
  float rayEnd = 1.5 + 0.3 * uHeat + 0.16 * mod(round(sector) + floor(uPhase * 6.0), 2.0);
  bool isOnRay = uHeat > 0.0 && uDarkness == 0.0 && uSunVisibility > 0.9 && radius > 1.22 && radius < rayEnd && abs(fract(sector + 0.5) - 0.5) * radius < 0.075;
  vec3 color = radius < 0.86 ? mix(uDiscColor, vec3(1.0, 1.0, 0.9), 0.6 * (1.0 - uHaze)) : uDiscColor;
  return radius < 1.0 || isOnRay ? mix(sky, color, sign(uSunVisibility)) : sky;
}

vec3 addMoon(vec3 sky, vec2 offset) {
  vec3 normal = vec3(offset, sqrt(max(1.0 - dot(offset, offset), 0.0)));
  bool isLit = dot(normal, getLunarSunDirection()) > 0.0;
  vec3 color = vec3(1.0, 0.97, 0.84);
  for (int index = 0; index < 4; index++) {
    if (distance(offset, LUNAR_SEAS[index].xy) < LUNAR_SEAS[index].z) color = vec3(0.84, 0.82, 0.8);
  }
  return normal.z > 0.0 ? mix(sky, isLit ? color : mix(toDisplay(uSkyRamp[4]), sky, uFog), sign(uMoonVisibility)) : sky;
}

vec3 addRainbow(vec3 sky) {
  int band = int(floor((distance(vView, vec2(0.0, uSkyBaseLevel + 12.0)) - RAINBOW_RADIUS) / 1.9));
  return band >= 0 && band < 6 && vView.y > uSkyBaseLevel ? mix(sky, unpackColor(RAINBOW_COLORS[clamp(band, 0, 5)]), 0.7 * uRainbow) : sky;
}

void main() {
  vec2 fromDisc = vView - uDiscCenter;
  vec3 sky = getBandColor(getRampPosition(fromDisc), getCell(vView));
  fragmentColor = vec4(addRainbow(addMoon(addSun(sky, fromDisc / uDiscRadius), fromDisc / uDiscRadius)), 1.0);
}
