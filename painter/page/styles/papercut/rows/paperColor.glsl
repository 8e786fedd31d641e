// Chooses the paper that a surface is cut from.
#include "../../../shaders/include/weathering.glsl"
#include "../include/paper.glsl"
#include "paperTags.glsl"

const vec3 PATINA_COLOR = vec3(0.5, 0.9, 0.78);
const vec3 SLATE_TINT = vec3(0.88, 1.0, 1.3);
const vec3 SANDSTONE_TINT = vec3(1.24, 1.08, 0.88);
const vec3 IVORY_TINT = vec3(1.09, 1.06, 1.0);
const vec3 SHADED_SNOW_COLOR = vec3(0.74, 0.8, 0.98);
const vec3 LANDMARK_GLASS_TINT = vec3(0.6, 0.78, 0.98);
// Keeps the panes of a black tower apart from its frame.
const vec3 DARKEST_GLASS = vec3(0.18, 0.28, 0.48);
const vec3 NIGHT_GLASS_GLOW = vec3(0.26, 0.4, 0.36);
const vec3 WINDOW_LIGHT = vec3(1.0, 0.84, 0.42);
// A mountain has no floodlight, so the moon makes it the brightest thing.
const vec3 MOONLIT_TINT = vec3(0.84, 0.86, 1.08);
const vec3 LAMPLIGHT_TINT = vec3(0.95, 0.76, 0.72);
// A window is deeper than a pale floodlit wall, and brighter than a dark one.
const vec3 HALL_LIGHT = vec3(0.96, 0.48, 0.1);
const vec3 BRIGHT_HALL_LIGHT = vec3(1.0, 0.95, 0.66);
// They multiply a landmark's foot and its top, by day and under floodlight.
const vec3 DAY_FOOT_TINT = vec3(0.97, 0.93, 0.94);
const vec3 DAY_TOP_TINT = vec3(1.07, 1.07, 1.04);
// They multiply a landmark's left and right sides.
const vec3 LAMP_SIDE_TINT = vec3(1.05, 1.05, 1.02);
const vec3 FAR_SIDE_TINT = vec3(0.9, 0.89, 0.98);
const vec3 FLOODLIT_FOOT_TINT = vec3(1.3, 1.2, 0.82);
const vec3 FLOODLIT_TOP_TINT = vec3(1.02, 0.8, 0.62);

// The z of the distance's back and front, of the nearest houses of the town, and of the frame's back and front.
uniform vec2 uDistanceDepths;
uniform float uTownDepth;
uniform float uPromenadeDepth;
uniform vec2 uFrameDepths;

struct Paper {
  vec3 color;
  float tag;
  // From 0 to 1: how far its faces differ by their direction.
  float foldStrength;
};

// A surface's progress through each zone of depth, from 0 at its back to 1 at its front.
struct Zones {
  float distance;
  float town;
  float frame;
};

Zones getZones(float depth) {
  vec3 starts = vec3(uDistanceDepths.x, uTownDepth, uFrameDepths.x);
  vec3 ends = vec3(uDistanceDepths.y, uPromenadeDepth, uFrameDepths.y);
  vec3 fractions = saturate((depth - starts) / (ends - starts));
  return Zones(fractions.x, fractions.y, fractions.z);
}

bool isInFrame(Surface surface) {
  return surface.position.z > uFrameDepths.x;
}

// False for a version 1 layout.
bool hasPaperSet() {
  return uToning == 1.0;
}

vec3 emphasizeLandmark(vec3 color, Surface surface) {
  if (surface.material == MATERIAL_CURTAIN_WALL) return max(color * LANDMARK_GLASS_TINT, DARKEST_GLASS) + NIGHT_GLASS_GLOW * getBacklighting() * uToning;
  bool isDarkPatina = surface.material == MATERIAL_ROOF && color.g > max(color.r, color.b) + 0.04 && color.g < 0.66;
  if (isDarkPatina) return mix(color, PATINA_COLOR, 0.4);
  float luminance = getLuminance(color);
  // Grey becomes blue where it is dark, sandstone in the middle and ivory where it is pale.
  float greyness = smoothRamp(0.2, 0.05, getMaxChannel(color) - min(color.r, min(color.g, color.b)));
  vec3 warmTint = mix(SANDSTONE_TINT, IVORY_TINT, smoothRamp(0.55, 0.8, luminance));
  bool isSlate = luminance < 0.38 || color.b > color.r;
  vec3 greyTint = isSlate && luminance < 0.66 ? SLATE_TINT : warmTint;
  // A dark landmark is cut from a lighter paper, which lifts it out of the town.
  float gain = mix(1.0, 1.2, uToning * smoothRamp(0.66, 0.45, uFocusLightness) * smoothRamp(0.85, 0.6, luminance));
  return mix(vec3(luminance), color, mix(1.3, 0.95, getBacklighting())) * mix(vec3(1.05), greyTint, greyness) * gain;
}

vec3 applyWinter(vec3 color, Surface surface) {
  bool isLand = surface.material == MATERIAL_GRASS || surface.material == MATERIAL_SAND;
  bool isPavement = surface.material == MATERIAL_PAVING && surface.kind == KIND_GROUND;
  bool shedsSnow = surface.material == MATERIAL_METAL || surface.material == MATERIAL_ROCK || surface.kind == KIND_PROP;
  bool isRoof = surface.normal.y > 0.3 && !shedsSnow;

  float whiteness = isLand || isPavement ? smoothRamp(0.4, 0.75, getLuminance(color)) : 0.85;
  float frost = isLand || surface.kind == KIND_PLANT ? 0.3 * uFrost * uFrost : 0.0;
  float snow = uSnowCover * max(0.96 * float(isLand || isRoof), 0.8 * float(isPavement));
  return mix(color, mix(SHADED_SNOW_COLOR, SNOW_COLOR, whiteness), max(frost, snow));
}

vec3 applyLight(vec3 color, Surface surface, Zones zones) {
  float backlighting = getBacklighting();
  bool isLamplit = surface.kind == KIND_PROP || surface.material == MATERIAL_FABRIC;
  float lamplight = isLamplit ? 1.0 : surface.kind == KIND_HOUSE ? 0.45 * uToning : 0.0;
  vec3 lit = color * mix(uPaperLight, LAMPLIGHT_TINT, lamplight * backlighting * zones.town);

  float heightFraction = saturate((surface.position.y - uFocus.y) / uFocus.w + 0.5);
  // Dark ironwork needs more light than stone.
  vec3 reflectance = surface.material == MATERIAL_METAL ? mix(color, vec3(1.0), 0.22) * 1.3 : mix(color, vec3(1.0), 0.08);
  // Snow keeps its white and blue under a warm sky.
  lit = mix(lit, color, 0.6 * uToning * uSnowCover * (1.0 - backlighting) * float(surface.kind == KIND_GROUND));
  if (surface.kind == KIND_BACKDROP) lit = mix(lit, color * MOONLIT_TINT, backlighting * uToning);
  vec3 floodlit = max(lit, reflectance * sqrt(surface.floodlight) * mix(FLOODLIT_FOOT_TINT, FLOODLIT_TOP_TINT, heightFraction));
  // By day a landmark takes only part of the light's color, which keeps it the brightest thing.
  if (surface.kind == KIND_LANDMARK) lit = mix(lit, color, 0.45 * uToning) * mix(DAY_FOOT_TINT, DAY_TOP_TINT, heightFraction);
  float sideFraction = surface.kind == KIND_LANDMARK ? saturate((surface.position.x - uFocus.x) / uFocus.z + 0.5) : 0.3;
  return mix(lit, floodlit, backlighting) * mix(LAMP_SIDE_TINT, FAR_SIDE_TINT, sideFraction);
}

vec3 mirrorSky(vec3 color, Surface surface) {
  // Green or teal would mix with a warm sky to grey. Under a blue one, the pale papers of the horizon would read as sand.
  bool isSkyWarm = uSkyPapers[3].r > uSkyPapers[3].g && uFog + uHaze == 0.0;
  vec3 sky = getSkyPaper(mix(isSkyWarm ? 0.14 : 0.3 + 0.2 * max(uFog, uHaze), 0.95, smoothRamp(1.05, 0.2, getLuminance(surface.color))));
  return mix(color, sky, uSkyPapers[3].r > uSkyPapers[3].g ? 0.92 : 0.6);
}

vec3 getLayerPaper(Zones zones, bool isFrame) {
  vec3 paper = mix(mix(uLandPapers[0], uSkyPapers[1], 0.35), mix(uLandPapers[0], uLandPapers[1], 0.2), zones.distance);
  paper = mix(paper, mix(uLandPapers[1], uLandPapers[2], zones.town), min(1.0, zones.town * 3.5));
  return isFrame ? mix(uLandPapers[2], uLandPapers[3], 0.25 + 0.75 * zones.frame) : paper;
}

// How far the paper of its layer replaces a surface's own color.
float getToning(Surface surface, Zones zones) {
  float gloom = max(getBacklighting(), 0.3 * max(uOvercast, 3.0 * uDarkness * (1.0 - uDarkness)));
  if (surface.kind == KIND_LANDMARK || surface.kind == KIND_PROP || surface.material == MATERIAL_WATER) return 0.0;
  if (getMaxChannel(surface.floodlight) > 0.0 && surface.kind == KIND_GROUND) return 0.15;
  if (surface.material == MATERIAL_ICE) return 0.3 * gloom;
  if (surface.material == MATERIAL_FABRIC && surface.kind == KIND_PLANT) return 0.2 * gloom;
  if (isInFrame(surface)) return mix(0.55, 0.88, gloom) - (0.6 - 0.5 * getBacklighting()) * saturate(surface.color.r - surface.color.g);
  if (surface.kind == KIND_BACKDROP) return 0.2;
  if (surface.material == MATERIAL_SNOW) return mix(0.22, 0.45, gloom);
  float nearToning = surface.kind == KIND_HOUSE ? mix(0.08, 0.45, gloom) : mix(0.1, 0.6, gloom) + (surface.kind == KIND_PLANT ? 0.05 : 0.3) * getBacklighting();
  return mix(0.92, nearToning, smoothRamp(-0.1, 0.85, zones.town)) * (1.0 - 0.5 * uSnowCover * float(surface.kind == KIND_GROUND));
}

// Cuts each layer from tints and shades of one paper, so that layers differ in value and the landmark alone has full color.
vec3 applyToning(vec3 color, float luminance, float toning, Surface surface, Zones zones) {
  bool isFrame = isInFrame(surface);
  vec3 paper = getLayerPaper(zones, isFrame);
  float contrast = mix(surface.kind == KIND_HOUSE ? 0.14 : 0.9, 1.0, smoothRamp(0.1, 0.6, zones.town));
  float tone = (luminance - 0.52) * contrast;
  vec3 highlight = mix(uVellum, isFrame ? uLandPapers[0] * 1.2 : uSkyPapers[1], isFrame ? 0.6 : 0.6 * getBacklighting());
  vec3 toned = tone > 0.0 ? mix(paper, highlight, tone) : paper * (1.0 + tone * vec3(1.1, 1.1, 0.7));
  // Green would mix with violet to grey, so it turns teal first.
  float greenness = max(0.0, color.g - max(color.r, color.b)) * saturate(toning * 2.5);
  return mix(color + greenness * vec3(-0.9, 0.0, 0.9), toned, toning);
}

// Fog and haze deepen with distance. A landmark rises out of them.
float getVeil(Surface surface, Zones zones) {
  float density = (uFog * 0.42 + uHaze * 0.24) * (1.0 - 0.5 * getBacklighting());
  if (surface.kind == KIND_LANDMARK) return uFog * density * 0.5 * smoothRamp(0.1, -0.6, (surface.position.y - uFocus.y) / uFocus.w);
  return isInFrame(surface) ? 0.0 : density * (1.0 - zones.town);
}

bool isGlowing(Surface surface, Zones zones) {
  bool isLamp = surface.material == MATERIAL_LAMP || surface.material == MATERIAL_NEON;
  // By day, lit windows in the distance or in a glass tower would only be speckles.
  bool isMinor = surface.kind == KIND_HOUSE && zones.town < 0.4;
  // Dark windows model a landmark's facade better than lit ones.
  bool isFacade = surface.kind == KIND_LANDMARK && isGlass(surface) && hasPaperSet();
  if ((isMinor || isFacade || surface.material == MATERIAL_CURTAIN_WALL) && uDarkness < 0.8) return false;
  float minEmission = surface.kind == KIND_HOUSE ? mix(0.75, 0.12, zones.town) : 0.4 * uToning;
  // Large panes that are mostly lit would outshine the landmark, or checker it.
  if (surface.material == MATERIAL_CURTAIN_WALL) minEmission = max(minEmission, 0.68 * uToning);
  return (isLitWindow(surface) && surface.emission > minEmission) || (isLamp && uLampLevel * surface.emission > 0.25);
}

vec3 getGlowColor(Surface surface) {
  if (surface.material == MATERIAL_NEON) return surface.color;
  if (surface.kind != KIND_LANDMARK || surface.material == MATERIAL_CURTAIN_WALL) return WINDOW_LIGHT;
  return uFocusLightness > 0.68 || !hasPaperSet() ? HALL_LIGHT : BRIGHT_HALL_LIGHT;
}

Paper choosePaper(Surface surface, vec3 baseColor) {
  Zones zones = getZones(surface.position.z);
  if (isGlowing(surface, zones)) return Paper(getGlowColor(surface), TAG_GLOWING, 0.0);
  // White houses are dimmed, so that they do not outshine the landmark.
  bool isSubject = surface.kind == KIND_LANDMARK || surface.kind == KIND_BACKDROP;
  vec3 color = isSubject ? emphasizeLandmark(baseColor, surface) : mix(vec3(getLuminance(baseColor)), baseColor, 1.22) * mix(1.08, 0.9, smoothRamp(0.65, 0.95, getLuminance(baseColor)) * float(surface.kind == KIND_HOUSE));
  color = applyWinter(color, surface);
  float luminance = getLuminance(color);
  color = applyLight(color, surface, zones);
  if (surface.material == MATERIAL_WATER) color = mirrorSky(color, surface);
  float toning = getToning(surface, zones) * uToning;
  color = applyToning(color, luminance, toning, surface, zones);
  float veil = getVeil(surface, zones);

  bool isSwept = surface.kind == KIND_PROP || surface.material == MATERIAL_METAL || surface.material == MATERIAL_ROAD || surface.material == MATERIAL_ICE;
  return Paper(mix(color, uVellum, veil), canHoldSnow(surface) && !isSwept ? TAG_HOLDS_SNOW : TAG_PLAIN, (1.0 - 0.6 * toning) * (1.0 - veil));
}
