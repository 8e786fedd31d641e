// Prints a surface with one of the town's inks, at one of two light levels. `HAS_LAMPS` is a flag of the shader's variant.
#include "../../../shaders/include/landscape.glsl"
#include "../../../shaders/include/shadowMap.glsl"
#include "chooseInk.glsl"
#include "print.glsl"

const vec3 LAMPLIGHT_TINT = vec3(1.1, 0.8, 0.46);
const vec3 LAMP_MARGIN_TINT = vec3(1.0, 0.56, 0.56);
const vec3 LAMP_MARGIN_INK = vec3(0.95, 0.42, 0.5);
// Screened over a landmark's lit faces, so that even dark stone is lighter than a dull sky.
const vec3 HIGHLIGHT_INK = vec3(0.62, 0.34, 0.06);
const vec3 FLOODLIGHT_SHADE_TINT = vec3(0.5, 0.34, 0.62);
const vec3 FLOODLIGHT_MIDDLE_TINT = vec3(0.92, 0.72, 0.66);
// A blue overprint would turn warm inks grey, so their shade leans to red.
const vec3 COOL_SHADE_TINT = vec3(0.76, 0.89, 0.96);
const vec3 WARM_SHADE_TINT = vec3(1.06, 0.84, 0.88);
const vec3 NEAR_PLANE_INK = vec3(0.27, 0.27, 0.56);
const vec3 MIDDLE_PLANE_INK = vec3(0.56, 0.5, 0.8);
// Printed over the lit faces of a blue or green landmark, which would merge with the sky.
const vec3 SUNLIT_INK = vec3(1.1, 0.8, 0.5);
// Deeper than the lamp ink, which would merge with a floodlit wall.
const vec3 LANDMARK_WINDOW_INK = vec3(0.72, 0.26, 0.2);
const float GLANCING_LIGHT = 0.76;
// In view units.
const float FALLOFF_HEIGHT = 30.0;
const float LANDMARK_FILL_LIGHT = 0.08;
const float SIDE_LIGHT = 0.6;
// Under a deck, the town gets this much of the light that falls on its landmarks.
const float OVERCAST_TOWN_LIGHT = 0.86;
const float SHADE_OPACITY = 0.22;
const float FADE_STEPS = 6.0;
const float MAX_FADE = 0.9;
const float DEPTH_PLANE_COUNT = 4.0;
// In scene units.
const float MAX_STREET_EYE_HEIGHT = 14.0;
const float COURSE_HEIGHT = 1.2;
const vec3 COURSE_SHADE = vec3(0.1, 0.16, 0.15);
const float HATCHING_PITCH = 0.62;

uniform sampler2D uLampLight;

// A vote of three taps rounds the steps of the shadow map's texels.
bool isInHardShadow(Surface surface) {
  ShadowReceiver receiver = getShadowReceiver(surface);
  float casterCount = 0.0;
  for (int tap = 0; tap < 3; tap++) casterCount += step(0.0, getCasterDistance(receiver, getDiscPoint(tap, 3) * uShadowTexelSize));
  return casterCount > 1.5;
}

// A landmark's glancing faces take a third tone, which models even a white one. The light also falls off towards its foot.
float getLandmarkLight(vec3 position, float facing, vec2 view) {
  float falloff = 1.0 - position.y * getViewScale(position) / FALLOFF_HEIGHT;
  return mix(GLANCING_LIGHT, 1.0, getDotCoverage(view, FINE_PITCH, (facing - 0.28) * 9.0)) - 0.18 * getDotCoverage(view, FINE_PITCH * 1.3, falloff);
}

// 1 in the light and 0 in the shade. Curved surfaces pass from one to the other through dots.
float getLightLevel(Surface surface, vec2 view) {
  // A poster lights from the side at every hour, so that each building has a shaded face.
  float sideFacing = toView(surface.normal).x * sign(toView(uSunDirection).x);
  float facing = getLightFacing(surface) + SIDE_LIGHT * min(sideFacing, 0.3) * (1.0 - abs(surface.normal.y));
  bool isNatural = surface.material == MATERIAL_FOLIAGE || surface.material == MATERIAL_ROCK;
  float tone = isNatural ? (facing - 0.2) * 2.6 : (facing - 0.08) * 7.0;
  // A lattice's shadows on itself would be noise.
  bool receivesShadow = surface.material != MATERIAL_METAL && surface.material != MATERIAL_CLOUD;
  bool isInShadow = receivesShadow && isInHardShadow(surface);
  float strength = surface.kind == KIND_LANDMARK ? getLandmarkLight(surface.position, facing, view) : mix(1.0, OVERCAST_TOWN_LIGHT, uOvercast);
  return strength * getDotCoverage(view, FINE_PITCH, tone) * (isInShadow ? 0.25 * uOvercast : 1.0);
}

float getVaporFade(vec3 position) {
  float lowness = smoothRamp(26.0, 2.0, position.y);
  float density = uFog * (0.45 + 0.3 * lowness) + 0.38 * uHaze + 0.2 * uMist * lowness;
  // A street lies wholly in front of its landmark, so seen from the ground the vapor starts near the camera.
  float streetFade = isPerspective() && uCamera.y < MAX_STREET_EYE_HEIGHT ? 0.8 * smoothRamp(0.03, 0.7, getCameraDistance(position) / uFocusDistance) : 0.0;
  return density * max(smoothRamp(40.0, -56.0, getGroundDepth(position)), streetFade);
}

// The sky's ink of about the same lightness as `color`.
vec3 toSkyInk(vec3 color) {
  float tone = getLuminance(color) * 2.4;
  return mix(mix(uSkyInks[7], uSkyInks[4], saturate(tone)), uSkyInks[2], 0.7 * saturate(tone - 1.0));
}

// Distance is printed in flat planes: a dark violet behind the landmark, and paler inks towards the horizon.
vec3 getDepthPlaneInk(vec3 position, vec2 view) {
  float depth = isPerspective() ? smoothRamp(0.8, 0.04, uFocusDistance / getCameraDistance(position)) : saturate(getGroundDepth(position) / -90.0);
  float plane = screenTone(view, FINE_PITCH, depth * depth * DEPTH_PLANE_COUNT, 0.3) / DEPTH_PLANE_COUNT;
  vec3 nearInk = mix(uSkyInks[6], NEAR_PLANE_INK, 0.55 * (1.0 - uDarkness));
  vec3 middleInk = mix(uSkyInks[4], MIDDLE_PLANE_INK, 0.45 * (1.0 - uDarkness));
  return mix(mix(nearInk, middleInk, saturate(plane * 2.0)), mix(uSkyInks[3], uSkyInks[1], 0.35), saturate(plane * 2.0 - 1.0));
}

// Fades distant and fogbound things in flat steps. They take the sky's hues first, because a warm ink mixed with a cool one is grey.
vec3 applyAtmosphere(vec3 color, Surface surface, vec2 view) {
  float distanceFade = getDistanceFade(surface.position, vec2(0.2, 0.52));
  if (isWater(surface)) distanceFade *= 0.35;
  float vapor = getVaporFade(surface.position);
  bool isLandmark = surface.kind == KIND_LANDMARK || surface.kind == KIND_SKY;
  float fade = distanceFade + vapor - distanceFade * vapor;
  if (isLandmark) fade = 0.28 * fade * smoothRamp(0.2, 0.7, fade);
  if (surface.kind == KIND_BACKDROP) fade *= mix(0.25, 0.7, uFog);
  float steppedFade = min(screenTone(view, FINE_PITCH, fade * FADE_STEPS, 0.4) / FADE_STEPS, MAX_FADE);
  // Fog and haze merge the depth planes.
  vec3 airInk = mix(getDepthPlaneInk(surface.position, view), uDistanceInk, max(uFog, 0.7 * uHaze));
  vec3 tinted = mix(color, toSkyInk(color), saturate(steppedFade * mix(1.15, 2.0, max(uFog, uHaze)) + (isLandmark ? 0.0 : 0.06 * uOvercast)));
  return mix(tinted, airInk, steppedFade * mix(0.7, 1.0, max(uFog, uHaze)));
}

vec3 applyLamplight(vec3 color, vec3 ink, Surface surface, vec2 view) {
  float lampTone = getLuminance(sampleLayer(uLampLight, toTownUv(view)).rgb) * (surface.kind == KIND_PLANT ? 2.5 : 7.0);
  float lampSteps = min(screenTone(view, FINE_PITCH, lampTone, 0.7), surface.material == MATERIAL_ROAD ? 1.0 : 2.0);
  // Yellow over the blue of night would be grey, so a pool of light has a coral margin.
  vec3 lamplit = mix(mix(ink * LAMP_MARGIN_TINT, LAMP_MARGIN_INK, 0.35), mix(ink * LAMPLIGHT_TINT, LAMP_INK, 0.3), saturate(lampSteps - 1.0));
  return mix(color, lamplit, min(lampSteps * 0.55, 0.92) * smoothRamp(0.1, 0.9, uDarkness));
}

vec3 applyFloodlight(vec3 color, vec3 ink, float lightLevel, Surface surface, vec2 view) {
  // The lamps stand on the ground, so their light falls off with height.
  vec3 normal = toView(surface.normal);
  float tone = 1.3 * normal.z * normal.z - 1.1 * normal.x + 0.8 * lightLevel + 0.55 - 0.8 * smoothRamp(-10.0, 90.0, view.y);
  float level = screenTone(view, FINE_PITCH, clamp(tone, 0.0, 2.0), 0.5);
  vec3 floodlitInk = mix(ink, vec3(1.0), 0.12) * sqrt(surface.floodlight / max(getMaxChannel(surface.floodlight), 0.01));
  vec3 lit = mix(floodlitInk, sqrt(surface.floodlight) * vec3(1.0, 1.0, 0.85), 0.27) * 1.18;
  vec3 dimmed = mix(floodlitInk * FLOODLIGHT_SHADE_TINT, lit * FLOODLIGHT_MIDDLE_TINT, saturate(level));
  vec3 floodlit = mix(dimmed, lit, saturate(level - 1.0));
  bool isRoof = surface.material == MATERIAL_ROOF || surface.material == MATERIAL_TILE;
  if (isRoof) floodlit = mix(color, ink, 0.3 + 0.2 * level);
  return mix(color, floodlit, getNightLevel() * getFloodlightLevel(surface));
}

vec3 applyNight(vec3 color, vec3 ink, float lightLevel, Surface surface, vec2 view) {
  float brightness = getLuminance(ink) * (0.9 + 0.8 * lightLevel);
  vec3 moonlit = mix(mix(uKeyInk, uSkyInks[4], saturate(brightness * 1.3 - 0.1)), uSkyInks[2], saturate(brightness - 0.85));
  // A river mirrors the sky, so it stays lighter than the town on its banks.
  if (isWater(surface)) moonlit = mix(uSkyInks[1], uSkyInks[2], 0.5);
  // Figures, stalls and vehicles keep their own inks, since lamplight would give them that of the paving.
  if (surface.kind == KIND_PROP) color = mix(color, ink * mix(ink, vec3(1.0), 0.45 + 0.3 * lightLevel), 0.7 * getNightLevel());
  // Pools of lamplight would smear the facets of a landmark's cliff.
  else if (surface.kind == KIND_LANDMARK && surface.material == MATERIAL_ROCK) color = mix(color, ink * mix(FLOODLIGHT_SHADE_TINT * 0.8, FLOODLIGHT_MIDDLE_TINT, lightLevel), getNightLevel());
  else color = applyLamplight(mix(color, moonlit, 0.55 * getNightLevel()), ink, surface, view);
  return applyFloodlight(color, ink, lightLevel, surface, view);
}

// Joints and a few darker blocks break up a large wall of stone or brick. They fade out where they would be too fine to print.
float getCourseTone(Surface surface) {
  bool isMasonry = surface.material == MATERIAL_STONE || surface.material == MATERIAL_BRICK;
  if (!isMasonry || abs(surface.normal.y) > 0.3) return 0.0;
  float pitch = COURSE_HEIGHT * getViewScale(surface.position);
  float course = surface.position.y / COURSE_HEIGHT;
  float along = abs(surface.normal.x) > abs(surface.normal.z) ? surface.position.z : surface.position.x;
  float isDarkBlock = step(0.8, getCellNoise(vec2(along / (2.0 * COURSE_HEIGHT) + 0.5 * floor(course), course)));
  return max(getLineCoverage(course * pitch, pitch, 0.14), 0.7 * isDarkBlock) * smoothRamp(0.7, 1.1, pitch);
}

vec3 shadeSurface(Surface surface, vec2 view) {
  vec3 ink = chooseInk(surface, view);
  if (surface.kind == KIND_LANDMARK) ink *= 1.0 - COURSE_SHADE * getCourseTone(surface);
  float lightLevel = getLightLevel(surface, view);
  float warmth = saturate((ink.r - ink.b) * 8.0) * step(ink.g, ink.r);
  float hatching = uFineLines * getLineCoverage(view.x * 0.5 + view.y * 0.86, HATCHING_PITCH, 0.3);
  vec3 shadeInk = uShadeInk * mix(COOL_SHADE_TINT, WARM_SHADE_TINT, warmth) * (1.0 - 0.2 * hatching);
  // Amber light would turn water grey.
  vec3 lightInk = isWater(surface) ? vec3(getMaxChannel(uLightInk)) : uLightInk;
  // Shade is partly an opaque ink, which gives every shadow one hue.
  vec3 shaded = mix(ink * shadeInk, uShadeInk * uShadeInk * vec3(0.9, 0.72, 1.0), SHADE_OPACITY);
  vec3 lit = ink * lightInk;
  if (surface.kind == KIND_LANDMARK && !isGlass(surface)) lit += (1.0 - lit) * HIGHLIGHT_INK * getLuminance(lit) * (1.0 + 0.6 * uOvercast);
  if (surface.kind == KIND_LANDMARK) {
    bool isCladding = surface.material == MATERIAL_CURTAIN_WALL || surface.material == MATERIAL_METAL || surface.material == MATERIAL_CONCRETE;
    float coolness = saturate((ink.b - ink.r) * 6.0) * smoothRamp(0.25, 0.45, getLuminance(ink));
    lit = mix(lit, SUNLIT_INK, coolness * (isCladding ? 0.78 : 0.1) * (1.0 - getNightLevel()));
    shaded *= 0.9 - 0.14 * coolness;
  }
  vec3 color = mix(shaded, lit, max(lightLevel, surface.kind == KIND_LANDMARK ? LANDMARK_FILL_LIGHT : 0.0));

  if (HAS_LAMPS) color = applyNight(color, ink, lightLevel, surface, view);
  if (isEmitting(surface)) color = surface.material == MATERIAL_NEON ? surface.color : mix(uPaperInk, LAMP_INK, 0.6 + 0.4 * uDarkness);
  if (isEmitting(surface) && surface.kind == KIND_LANDMARK && surface.material == MATERIAL_WINDOW) color = mix(color, LANDMARK_WINDOW_INK, 0.8);
  // After dark, lights shine through distance, and partly through fog.
  float glow = getNightLevel() * getGlowLevel(surface) * (isEmitting(surface) ? 0.8 : smoothRamp(0.55, 0.1, getVaporFade(surface.position)) * 0.8);
  return mix(applyAtmosphere(color, surface, view), color, glow);
}
