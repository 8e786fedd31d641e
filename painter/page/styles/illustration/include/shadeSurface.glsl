// Prints a surface with one of the town's inks, at one of two light levels. `HAS_LAMPS` is a flag of the shader's variant.
#include "../../../shaders/include/landscape.glsl"
#include "../../../shaders/include/shadowMap.glsl"
#include "chooseInk.glsl"
#include "print.glsl"

const vec3 MOONLIGHT_INK = vec3(0.46, 0.66, 1.1);
const vec3 LAMPLIGHT_TINT = vec3(1.0, 0.8, 0.5);
const vec3 FLOODLIGHT_SHADE_TINT = vec3(0.56, 0.42, 0.64);
const vec3 FLOODLIGHT_MIDDLE_TINT = vec3(0.9, 0.76, 0.72);
// A blue overprint would turn warm inks grey, so their shade leans to red.
const vec3 COOL_SHADE_TINT = vec3(0.76, 0.89, 0.96);
const vec3 WARM_SHADE_TINT = vec3(1.06, 0.84, 0.88);
const float GLANCING_LIGHT = 0.62;
const float FADE_STEPS = 6.0;
const float MAX_FADE = 0.9;
const float HATCHING_PITCH = 0.62;

uniform sampler2D uLampLight;

// A vote of three taps rounds the steps of the shadow map's texels.
bool isInHardShadow(Surface surface) {
  ShadowReceiver receiver = getShadowReceiver(surface);
  float casterCount = 0.0;
  for (int tap = 0; tap < 3; tap++) casterCount += step(0.0, getCasterDistance(receiver, getDiscPoint(tap, 3) * uShadowTexelSize));
  return casterCount > 1.5;
}

// 1 in the light and 0 in the shade. Curved surfaces pass from one to the other through dots.
float getLightLevel(Surface surface, vec2 view) {
  float facing = getLightFacing(surface);
  bool isNatural = surface.material == MATERIAL_FOLIAGE || surface.material == MATERIAL_ROCK;
  float tone = isNatural ? (facing - 0.2) * 2.6 : (facing - 0.08) * 7.0;
  // A lattice's shadows on itself would be noise.
  bool receivesShadow = surface.material != MATERIAL_METAL && surface.material != MATERIAL_CLOUD;
  bool isInShadow = receivesShadow && isInHardShadow(surface);
  // A landmark's glancing faces take a third tone, which models even a white one.
  float strength = surface.kind == KIND_LANDMARK ? mix(GLANCING_LIGHT, 1.0, getDotCoverage(view, FINE_PITCH, (facing - 0.36) * 9.0)) : 1.0;
  return strength * getDotCoverage(view, FINE_PITCH, tone) * (isInShadow ? 0.5 * uOvercast : 1.0);
}

float getVaporFade(vec3 position) {
  float lowness = smoothRamp(26.0, 2.0, position.y);
  float density = uFog * (0.5 + 0.35 * lowness) + 0.4 * uHaze + 0.26 * uMist * lowness;
  return density * smoothRamp(62.0, -56.0, getGroundDepth(position));
}

// Fades distant and fogbound things in flat steps.
vec3 applyAtmosphere(vec3 color, Surface surface, vec2 view) {
  float distanceFade = getDistanceFade(surface.position, vec2(0.12, 0.62));
  if (surface.kind == KIND_BACKDROP || isWater(surface)) distanceFade *= 0.35;
  float vapor = getVaporFade(surface.position);
  bool isLandmark = surface.kind == KIND_LANDMARK || surface.kind == KIND_SKY;
  float fade = isLandmark ? vapor * smoothRamp(0.0, 0.55, vapor) : distanceFade + vapor - distanceFade * vapor;
  // The far town keeps a darker ink than the sky behind it, unless fog hides both.
  vec3 airInk = mix(uDistanceInk, uSkyInks[5], isPerspective() ? 0.6 * (1.0 - max(uFog, uHaze)) : 0.0);
  return mix(color, airInk, min(screenTone(view, FINE_PITCH, fade * FADE_STEPS, 0.4) / FADE_STEPS, MAX_FADE));
}

vec3 applyLamplight(vec3 color, vec3 ink, vec2 view) {
  float lampTone = getLuminance(sampleLayer(uLampLight, toTownUv(view)).rgb) * 7.0;
  float lampSteps = min(screenTone(view, FINE_PITCH, lampTone, 0.7), 2.0);
  vec3 lamplit = mix(ink * LAMPLIGHT_TINT, LAMP_INK, 0.2);
  return mix(color, lamplit, lampSteps * 0.42 * smoothRamp(0.2, 1.0, uDarkness));
}

vec3 applyFloodlight(vec3 color, vec3 ink, Surface surface, vec2 view) {
  // The lamps stand on the ground, so their light falls off with height.
  float tone = dot(surface.normal, FLOODLIGHT_DIRECTION) * 1.6 + 0.85 - 0.7 * smoothRamp(-10.0, 100.0, view.y);
  float level = screenTone(view, FINE_PITCH, clamp(tone, 0.0, 2.0), 0.5);
  vec3 floodlitInk = mix(ink, vec3(1.0), 0.3) * surface.floodlight / max(getMaxChannel(surface.floodlight), 0.01);
  vec3 lit = mix(floodlitInk, sqrt(surface.floodlight) * vec3(1.0, 1.0, 0.8), 0.42) * 1.1;
  vec3 dimmed = mix(floodlitInk * FLOODLIGHT_SHADE_TINT, lit * FLOODLIGHT_MIDDLE_TINT, saturate(level));
  vec3 floodlit = mix(dimmed, lit, saturate(level - 1.0));
  bool isRoof = surface.material == MATERIAL_ROOF || surface.material == MATERIAL_TILE;
  if (isRoof) floodlit = mix(color, ink, 0.3 + 0.2 * level);
  return mix(color, floodlit, getNightLevel() * getFloodlightLevel(surface));
}

vec3 applyNight(vec3 color, vec3 ink, float lightLevel, Surface surface, vec2 view) {
  float brightness = getLuminance(ink) * getLuminance(ink) * (0.5 + 0.6 * lightLevel);
  color = mix(color, mix(uKeyInk, MOONLIGHT_INK, brightness), 0.72 * getNightLevel());
  return applyFloodlight(applyLamplight(color, ink, view), ink, surface, view);
}

vec3 shadeSurface(Surface surface, vec2 view) {
  vec3 ink = chooseInk(surface, view);
  float lightLevel = getLightLevel(surface, view);
  float warmth = saturate((ink.r - ink.b) * 8.0) * step(ink.g, ink.r);
  float hatching = uFineLines * getLineCoverage(view.x * 0.5 + view.y * 0.86, HATCHING_PITCH, 0.3);
  vec3 shadeInk = uShadeInk * mix(COOL_SHADE_TINT, WARM_SHADE_TINT, warmth) * (1.0 - 0.2 * hatching);
  // Amber light would turn water grey.
  vec3 lightInk = isWater(surface) ? vec3(getMaxChannel(uLightInk)) : uLightInk;
  vec3 color = ink * mix(shadeInk, lightInk, lightLevel);

  if (HAS_LAMPS) color = applyNight(color, ink, lightLevel, surface, view);
  if (isEmitting(surface)) color = surface.material == MATERIAL_NEON ? surface.color : mix(uPaperInk, LAMP_INK, 0.6 + 0.4 * uDarkness);
  // After dark, lights shine through distance, and partly through fog.
  float glow = getNightLevel() * getGlowLevel(surface) * (isEmitting(surface) ? 0.8 : smoothRamp(0.55, 0.1, getVaporFade(surface.position)) * 0.8);
  return mix(applyAtmosphere(color, surface, view), color, glow);
}
