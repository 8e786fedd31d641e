// Mixes the pigment of a surface: its local colour, a glaze of shade, and after dark moonlight or lamplight.
#include "../../../shaders/include/landscape.glsl"
#include "../../../shaders/include/shadowMap.glsl"
#include "../../../shaders/include/weathering.glsl"
#include "nightPigment.glsl"
#include "pigment.glsl"

const int SHADOW_TAP_COUNT = 4;
// Radians by which the paper's tooth turns the shadow's taps, which granulates its edge.
const float SHADOW_GRAIN = 25.0;
// The two ends of the temperature shift across a wall or a roof.
const vec3 WARM_SHIFT = vec3(0.6, 0.8, 1.15);
const vec3 COOL_SHIFT = vec3(1.1, 1.12, 0.78);
// Dropped in at those ends, so that even a white wall has color.
const vec3 WARM_DROP = vec3(0.0, 0.03, 0.11);
const vec3 COOL_DROP = vec3(0.0, 0.02, -0.02);
// What one unit of gray is painted with, on a roof and on a wall.
const vec3 SLATE = vec3(1.25, 1.0, 0.5);
const vec3 STONE = vec3(0.45, 0.75, 1.0);
// In scene units: how far up a shaded wall the ground's light reaches, and how far up a landmark fog does.
const float BOUNCE_HEIGHT = 10.0;
const float VAPOR_HEIGHT = 22.0;
const vec2 STONE_SIZE = vec2(1.7, 0.75);

// What the picture is of gets the strongest pigment, however far away it stands.
bool isSubject(Surface surface) {
  return surface.kind == KIND_LANDMARK || surface.kind == KIND_BACKDROP || surface.kind == KIND_SKY;
}

// People, stalls and vehicles are small, so they need the subject's strength too.
bool isAccented(Surface surface) {
  return isSubject(surface) || surface.kind == KIND_PROP;
}

// A road is a cool wash and paving a warm one, both pale enough for people and vehicles to stand out.
vec3 mixStreetPigment(Surface surface, vec3 density, float variation) {
  if (surface.material == MATERIAL_ROAD) return density * 0.3 + mix(VIOLET * 0.3 + ROSE * 0.05, COBALT * 0.26 + ROSE * 0.08, variation) * saturate(density.g * 3.0);
  return density * 0.3 + mix(GAMBOGE * 0.17 + ROSE * 0.04, ROSE * 0.13 + GAMBOGE * 0.04, variation);
}

vec3 mixGlassPigment(Surface surface, vec3 density, float variation) {
  // A glass tower mirrors the sky in broad, wet passages.
  if (surface.kind == KIND_LANDMARK && surface.material == MATERIAL_CURTAIN_WALL) {
    if (!IS_NIGHT && isLitWindow(surface)) return mix(GAMBOGE * 0.5, GAMBOGE * 0.8 + ROSE * 0.3, variation);
    float sheen = smoothRamp(0.3, 0.95, getLightFacing(surface) + 0.5 * variation - 0.2);
    return mix(mix(density, INDIGO * 0.75, 0.4) * 1.15, mix(density * 0.6, mix(uSkyPigments[3], uSkyPigments[1], uOvercast), 0.5), (0.8 - 0.25 * uOvercast) * sheen);
  }
  float paneStrength = 0.6 + 1.0 * fract(surface.emission * 17.0);
  return mix(density, INDIGO * 0.75, 0.5) * (surface.kind == KIND_LANDMARK ? 1.3 : paneStrength);
}

// By day water shows some of its own color.
vec3 mixWaterPigment(vec3 density, float variation) {
  vec3 wash = mix(uWaterPigments[0], uWaterPigments[1], isPerspective() ? 0.3 + 0.5 * variation : variation) * 1.1;
  return mix(wash, density, 0.15 * (1.0 - saturate(uDarkness * 8.0)));
}

vec3 replaceGray(vec3 density, vec3 pigment) {
  vec3 hue = removeGray(density, 1.0);
  return mix(density, hue + (density - hue) * pigment, smoothRamp(0.7, 0.15, getMaxChannel(hue)));
}

// 1 on the few stones that a painter picks out to suggest a whole wall.
float getMasonryMark(Surface surface, float variation) {
  bool isCoursed = surface.material == MATERIAL_STONE || surface.material == MATERIAL_BRICK || surface.material == MATERIAL_MASONRY;
  float course = floor(surface.position.y / STONE_SIZE.y);
  float along = dot(surface.position.xz, surface.normal.zx * vec2(1.0, -1.0)) / STONE_SIZE.x + 0.5 * course;
  return isCoursed && abs(surface.normal.y) < 0.4 ? step(0.92 - 0.2 * variation, getCellNoise(vec2(along, course))) : 0.0;
}

// `variation` is a noise from 0 to 1, with which a second pigment runs into the first.
vec3 mixLocalPigment(Surface surface, float variation) {
  vec3 density = removeGray(toDensity(surface.color), isAccented(surface) ? 0.25 : 0.36);
  // A transparent wash cannot get as dark as the model's paint, and the supporting town stays paler still.
  density /= 1.0 + (isAccented(surface) ? 0.08 : 0.17) * getMaxChannel(density);

  vec3 leafPigment = mix(GAMBOGE + VIRIDIAN * 0.2, VIRIDIAN + GAMBOGE * 0.35, variation);
  vec3 grassPigment = mix(GAMBOGE * 0.75 + VIRIDIAN * 0.1, VIRIDIAN * 0.62 + GAMBOGE * 0.3, variation);
  if (surface.material == MATERIAL_FOLIAGE && surface.color.g > surface.color.r) return mix(density, leafPigment, 0.5);
  if (surface.material == MATERIAL_GRASS) return mix(density, grassPigment, 0.6) * 0.85;
  if (isWater(surface)) return mixWaterPigment(density, variation);
  if (isStreet(surface)) return mixStreetPigment(surface, density, variation);
  if (isGlass(surface)) return mixGlassPigment(surface, density, variation);
  bool isSolid = isWallOrRoof(surface) || surface.material == MATERIAL_METAL || surface.material == MATERIAL_ROCK || surface.material == MATERIAL_MASONRY;
  if (!isSolid) return density;
  density = replaceGray(density, surface.material == MATERIAL_ROOF || surface.material == MATERIAL_METAL ? SLATE : STONE);
  density += (density * 0.3 + BURNT_SIENNA * 0.07) * getMasonryMark(surface, variation);
  return mix(density * WARM_SHIFT + WARM_DROP, density * COOL_SHIFT + COOL_DROP, variation);
}

// 1 in shade. The edge is wet on foliage and under cloud, and dry in sunshine and on a landmark.
float getShade(Surface surface, Paper paper) {
  float facing = getLightFacing(surface);
  float formShade = max(smoothRamp(0.26, 0.14, facing), isSubject(surface) ? 0.22 * smoothRamp(0.45, 0.25, facing) : 0.0);
  // A landmark always has a shaded side, even when the light is behind the camera.
  if (surface.kind == KIND_LANDMARK) formShade = max(formShade, 0.75 * smoothRamp(-0.25, -0.55, toView(surface.normal).x * sign(toView(uSunDirection).x)));
  if (surface.material == MATERIAL_FOLIAGE) formShade = smoothRamp(0.62, 0.2, facing + paper.roughness * 0.9);
  float softening = isSubject(surface) ? 0.2 : 1.0;
  mat2 kernel = getRotation(paper.tooth * SHADOW_GRAIN) * (0.15 + 1.2 * uShadowSoftness * softening);
  float castShade = surface.material == MATERIAL_METAL ? 0.0 : 1.0 - filterShadow(surface, kernel, SHADOW_TAP_COUNT);
  return max(formShade, castShade * (1.0 - 0.5 * uOvercast * softening));
}

// Dappled shadows from beyond the frame lie across the nearest ground, which would otherwise be blank paper.
float getForegroundShade(Surface surface, vec2 view, Paper paper) {
  float side = -view.x * sign(toView(uSunDirection).x);
  float dapples = getNoise(vec2(view.x * 0.045, (view.y + side * 0.08) * 0.3) + uSeedOffset) + paper.roughness * 0.35;
  float reach = smoothRamp(-4.0, -34.0, view.y - abs(view.x) * 0.12);
  return isPerspective() && surface.kind == KIND_GROUND && !isWater(surface) ? 0.5 * smoothRamp(0.0, 0.05 + 0.3 * uOvercast, dapples + 0.62 * reach - 0.95) : 0.0;
}

// Shade is cobalt where it faces the sky, and rose where the ground lights it.
vec3 mixShadeGlaze(Surface surface, float variation) {
  if (surface.material == MATERIAL_FOLIAGE) return INDIGO * 0.5;
  float bounce = surface.normal.y < 0.3 ? smoothRamp(BOUNCE_HEIGHT, 0.0, surface.position.y) : 0.0;
  vec3 glaze = mix(VIOLET * 0.8 + ROSE * 0.12, COBALT * 0.85 + VIOLET * 0.1, variation);
  return mix(glaze, VIOLET * 0.45 + ROSE * 0.4, 0.6 * bounce) * (isSubject(surface) ? 1.15 : 1.05);
}

vec3 paintDaylight(Surface surface, vec2 view, vec3 local, float shade, float variation) {
  vec3 glaze = mixShadeGlaze(surface, variation);
  // Blue over yellow would be grey, so the glaze replaces some of the yellow.
  glaze.r *= 1.0 - 0.45 * saturate(local.b - local.r);
  vec3 keptShare = isStreet(surface) ? vec3(0.6, 0.6, 0.2) : vec3(0.88, 0.88, 0.75);
  vec3 shaded = local * keptShare + glaze + ROSE * uLightPigment.b * 0.45;
  vec3 lit = local * (isAccented(surface) ? 1.0 : 0.9) + mix(uLightPigment, ROSE * uLightPigment.b * 0.6, saturate((local.r - local.b) * 6.0)) * 0.55;
  if (surface.material == MATERIAL_GOLD) lit *= mix(1.1, 0.4, smoothRamp(0.55, 0.95, getLightFacing(surface)));
  // The palest lit walls are left as paper.
  if (!isStreet(surface)) lit *= mix(0.55, 1.0, smoothRamp(0.08, 0.4, getLuminance(local)));
  vec3 density = max(mix(lit, shaded, shade), 0.0);

  // The shadows of clouds tie the many small houses together, and leave the landmarks in a pool of light.
  float patches = smoothRamp(0.42, 0.62, getNoise(view * vec2(0.022, 0.05) + uSeedOffset) + 0.12 * uOvercast);
  float unity = isAccented(surface) || isStreet(surface) || isWater(surface) ? 0.0 : 0.3 * patches * (1.0 - readSubject(view).proximity);
  density = mix(density, (uAirPigment + VIOLET * 0.4) * (0.3 + 1.1 * getLuminance(density)), unity);
  // Rain and storms darken everything but the landmarks and the people.
  return density + uCloudShadePigment * (isAccented(surface) ? 0.0 : 0.04 * uRainfall + 0.12 * uLightning);
}

// Distance and fog replace local colour with one cool wash, so that far things merge into a silhouette instead of fading away.
vec3 applyAtmosphere(vec3 density, Surface surface, vec2 view) {
  float distanceFade = getDistanceFade(surface.position, vec2(0.34, 0.82)) * (isSubject(surface) ? 0.25 : 1.0);
  if (surface.kind == KIND_BACKDROP) distanceFade = 0.2;
  if ((isWater(surface) || surface.kind == KIND_PROP) && isPerspective()) distanceFade *= 0.6;
  float vapor = smoothRamp(isPerspective() ? 68.0 : 48.0, -40.0, getGroundDepth(surface.position)) * (0.85 * uFog + 0.6 * uHaze + 0.12 * uMist);
  // A near landmark rises out of the vapor, which hides only its foot. A far one would float if it were as clear.
  float remoteness = isPerspective() ? smoothRamp(0.0, -24.0, getGroundDepth(surface.position)) : 0.0;
  if (surface.kind == KIND_LANDMARK) vapor *= mix(isPerspective() ? 1.1 : 0.7, 0.2 + 0.5 * remoteness, smoothRamp(0.0, VAPOR_HEIGHT, surface.position.y));
  vapor *= 1.0 - getNightLevel() * (0.25 + 0.35 * getFloodlightLevel(surface));

  float strength = min(0.4 + getLuminance(density) * (1.1 - 0.5 * getNightLevel()) + (isSubject(surface) ? 0.3 : 0.0), 1.8);
  // Thousands of far houses would be noise, so they run together into an even wash.
  if (isPerspective()) strength = mix(strength, 0.85 + 0.15 * uDarkness, 0.8 * distanceFade);

  // What stands close behind a landmark is veiled further: paler behind a dark one, and deeper behind a pale one or at night.
  Subject subject = readSubject(view);
  bool isExempt = (isAccented(surface) && surface.kind != KIND_BACKDROP) || isWater(surface);
  float veil = isExempt ? 0.0 : subject.proximity * smoothRamp(0.0, -22.0, getGroundDepth(surface.position) - subject.groundDepth);
  strength *= mix(1.0, mix(0.36, 1.3, max(subject.paleness, getNightLevel())), veil);
  return mix(uAirPigment * strength, density, (1.0 - distanceFade) * (1.0 - vapor) * (1.0 - veil * (isPerspective() ? 0.62 : 0.45)));
}

vec3 applyFrost(vec3 local, Surface surface, float patchNoise) {
  float frost = max(min(1.25 * getFrostCoverage(surface, patchNoise), 1.0), getIceCoverage(surface, patchNoise));
  return mix(local, COBALT * 0.16, frost);
}

// `occlusion` is 1 under a ledge.
vec3 paintSurface(Surface surface, vec2 view, float occlusion) {
  // Far windows go dark one by one, so that they do not outshine the landmarks.
  bool isDimmed = isPerspective() && !isSubject(surface) && fract(surface.emission * 31.0) < (1.0 - 0.55 * getNightLevel()) * sqrt(getDistanceFade(surface.position, vec2(0.0)));
  Paper paper = readPaper(view);
  float objectOffset = surface.kind == KIND_GROUND ? 0.0 : float(surface.objectId) * 7.3;
  float variation = smoothRamp(0.2, 0.8, getNoise(view * vec2(0.1, 0.17) + objectOffset) + paper.roughness * 0.35);
  float patchNoise = getPatchNoise(surface);
  float snow = getSnowCoverage(surface, patchNoise);
  vec3 local = mix(applyFrost(mixLocalPigment(surface, variation), surface, patchNoise), COBALT * 0.1 * variation, snow);
  float shade = max(max(getShade(surface, paper), occlusion), getForegroundShade(surface, view, paper));
  vec3 density = IS_NIGHT ? paintNight(surface, view, local, shade, occlusion, snow, variation) : paintDaylight(surface, view, local, shade, variation);
  bool isLit = isEmitting(surface) && !isDimmed;
  if (isLit) density = mixEmittedPigment(surface, view);
  // Lights pierce the night's distance, but fade with their walls by day and in fog.
  float airShare = isLit && IS_NIGHT ? 0.7 * uFog * float(!isSubject(surface)) : 1.0;
  return tintGray(mix(density, applyAtmosphere(density, surface, view), airShare));
}
