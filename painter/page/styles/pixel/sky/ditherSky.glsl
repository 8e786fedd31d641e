// The sky as dithered bands, with the sun, the moon, a rainbow and, in Pro, sunbeams or the Milky Way.

#include "../../../shaders/include/moonPhase.glsl"
#include "../include/colorway.glsl"
#include "../include/grid.glsl"

// A fraction of `uDiscRadius`.
const float SUN_CORE_RADIUS = 0.8;
// In view units.
const float RAINBOW_RADIUS = 88.0;
const float RAINBOW_TOP = 102.0;
const int RAINBOW_COLORS[6] = int[](0xa88ce0, 0x60acf0, 0x84d070, 0xffe070, 0xfc9c5c, 0xf06070);
// The centres (xy) and radii (z) of the moon's seas, as fractions of its radius.
const vec3 LUNAR_SEAS[4] = vec3[](vec3(-0.4, 0.3, 0.26), vec3(-0.12, 0.5, 0.17), vec3(0.45, -0.1, 0.17), vec3(-0.05, -0.58, 0.12));

uniform vec2 uDiscCenter;
uniform float uDiscRadius;
uniform vec3 uDiscColor;

// The position on the colorway's sky. Level streaks break up its bands.
float getRampPosition(vec2 fromDisc) {
  // Fog spreads the light of the sun or moon into a stronger glow.
  float discVisibility = max(uSunVisibility, uMoonVisibility) * (1.0 + 4.5 * uFog);
  float discDistance = length(fromDisc) / uDiscRadius;
  float position = getSkyPosition(vView.y) + 0.3 * (getNoise(vView * vec2(0.015, 0.22) + uSeedOffset) - 0.5) * smoothRamp(150.0, 90.0, vView.y);
  position -= discVisibility * (0.35 * step(discDistance, 1.45) + 1.5 * exp(-0.4 * discDistance));
  // The horizon glows most on the side of the light.
  position -= 0.6 * getGaussian(vec2(fromDisc.x, vView.y - uHorizonLevel) / 60.0);
  // Curtains of rain hang across that glow.
  float slantedX = vView.x + uWindSign * (0.15 + 0.35 * uWind) * vView.y;
  float curtains = smoothRamp(0.35, 0.7, getNoise(vec2(slantedX * 0.035, uSeedOffset.y))) * (0.6 + 0.4 * getCellNoise(vec2(slantedX / 1.2, 0.0)));
  position += sqrt(uRainfall) * uOvercast * curtains * 1.7 * smoothRamp(3.6, 1.4, position);

  float beam = step(0.55, fract(atan(fromDisc.y, fromDisc.x) / TAU * 14.0));
  position -= uDetailedSky * step(0.9, uSunVisibility) * beam * 0.25 * smoothRamp(9.0, 3.0, discDistance);
  float galaxy = getGaussian(vec2((vView.y - 76.0 - vView.x * 0.55) / 17.0, 0.0)) * getFractalNoise(vView * 0.11 + uSeedOffset);
  return position - uDetailedSky * uStarVisibility * galaxy * 3.0;
}

float getDiscClarity() {
  return 1.0 - 0.45 * uFog - 0.15 * uHaze;
}

vec3 addSun(vec3 sky, vec2 offset) {
  float radius = length(offset);
  vec3 color = radius < SUN_CORE_RADIUS ? vec3(1.0, 1.0, 0.94) : uDiscColor;
  float glare = ditherToSteps(exp(-1.5 * max(radius - SUN_CORE_RADIUS, 0.0)) * 0.9, 6.0, 0.7, getCell(vView));
  return mix(sky, color, sign(uSunVisibility) * (radius < SUN_CORE_RADIUS ? 1.0 : glare) * getDiscClarity());
}

vec3 addMoon(vec3 sky, vec2 offset) {
  vec3 normal = vec3(offset, sqrt(max(1.0 - dot(offset, offset), 0.0)));
  bool isLit = dot(normal, getLunarSunDirection()) > 0.0;
  vec3 color = vec3(1.0, 0.97, 0.84);
  for (int index = 0; index < 4; index++) {
    if (distance(offset, LUNAR_SEAS[index].xy) < LUNAR_SEAS[index].z) color = vec3(0.84, 0.82, 0.8);
  }
  return normal.z > 0.0 && isLit ? mix(sky, color, sign(uMoonVisibility) * getDiscClarity()) : sky;
}

vec3 addRainbow(vec3 sky) {
  vec2 center = vec2(-0.5 * uDiscCenter.x, min(uHorizonLevel, RAINBOW_TOP - RAINBOW_RADIUS));
  int band = int(floor((distance(vView, center) - RAINBOW_RADIUS) / 1.5));
  return band >= 0 && band < 6 && vView.y > uHorizonLevel ? mix(sky, unpackColor(RAINBOW_COLORS[clamp(band, 0, 5)]), 0.42 * uRainbow) : sky;
}

void main() {
  vec2 fromDisc = vView - uDiscCenter;
  vec3 sky = getSkyBandColor(getRampPosition(fromDisc), vView);
  fragmentColor = vec4(addRainbow(addMoon(addSun(sky, fromDisc / uDiscRadius), fromDisc / uDiscRadius)), 1.0);
}
