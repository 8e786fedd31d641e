// Chooses the swatch of a surface, for the town and for its movers.

#include "../../../shaders/include/shadow.glsl"
#include "../../../shaders/include/weathering.glsl"
#include "grid.glsl"
#include "landmarkBounds.glsl"
#include "palette.glsl"
#include "textures.glsl"

// Towards the sun's side, up and towards the camera. It stands further to the side than the sun, which models a building better.
const vec3 KEY_DIRECTION = vec3(0.7, 0.55, 0.45);
// More of a landmark's walls count as lit.
const float LANDMARK_FACING_BONUS = 0.1;
// In scene units.
const float MIN_CASTER_DISTANCE = 0.6;
const float STREET_GLOW_HEIGHT = 6.5;
const float SHOP_HEIGHT = 2.7;
// Goods per scene unit, across and up a shop window.
const vec2 GOODS_FREQUENCY = vec2(2.6, 1.7);
// A window shows its room where a pixel covers fewer scene units.
const float MAX_ROOM_SPAN = 0.14;
const float MAX_LIT_LANDMARK_SHADE = 5.5;
// The sun gilds a landmark's walls up to this luminance.
const float MAX_DULL_LUMINANCE = 0.66;
const float MULLION_SPACING = 1.4;
// Per scene unit.
const float DISTRICT_FREQUENCY = 0.045;
const float GLOW_STEPS = 8.0;
// In radii of the leading landmark.
const float FLOODLIGHT_SPACING = 0.6;
const vec2 SPILL_RADII = vec2(0.8, 2.3);

float getKeyFacing(Surface surface) {
  vec3 sunward = toScene(vec3(sign(toView(uSunDirection).x), 0.0, 0.0));
  // A mountain is lit from the side alone, because it would be flat from the front.
  if (surface.kind == KIND_BACKDROP) return 0.14 + 0.9 * dot(surface.normal, sunward) + 0.36 * surface.normal.y;
  vec3 keyDirection = mat3(sunward, vec3(0.0, 1.0, 0.0), normalize(getCameraDirection() * vec3(1.0, 0.0, 1.0))) * KEY_DIRECTION;
  return dot(surface.normal, normalize(mix(keyDirection, uSunDirection, 0.15))) + (surface.kind == KIND_LANDMARK ? LANDMARK_FACING_BONUS : 0.0);
}

// From 0 in shade to 1 in full light. Walls keep a lit and a shaded side under any sky, while cast shadows weaken.
float getSunLevel(Surface surface, float facing) {
  // A wall that only the key light reaches would lie in its own shadow.
  bool receivesShadow = surface.material != MATERIAL_PAPER && surface.material != MATERIAL_CLOUD && dot(surface.normal, uSunDirection) > 0.1;
  bool isInShadow = receivesShadow && getCasterDistance(getShadowReceiver(surface), vec2(0.0)) > MIN_CASTER_DISTANCE;
  // A dark landmark would lose its detail in full shade, while a pale one needs the contrast.
  float minLevel = surface.kind == KIND_LANDMARK && getLuminance(surface.color) < MAX_DULL_LUMINANCE ? 0.25 : 0.0;
  float level = facing > 0.46 ? 1.0 : facing > 0.26 ? 0.75 : facing > 0.12 ? 0.375 : minLevel;
  float shadowLevel = max(0.375 * max(uOvercast, uWetness), minLevel);
  return isInShadow && uFog == 0.0 ? min(level, shadowLevel) : level;
}

// How many shades lighter or darker the light makes a surface.
float getLightStep(Surface surface, float facing, float sun, vec2 cell) {
  if (surface.material == MATERIAL_FOLIAGE) return clamp(floor(facing * 1.7 + sun * 0.9 - 0.9 + getLeafPattern(cell)), -2.0, 1.0);
  if (surface.material == MATERIAL_PLINTH) return 1.5 * step(-0.1, facing) - 1.0;
  float highlight = sun * (getLuminance(surface.color) < 0.6 ? 0.5 : 0.0);
  // The wall that faces the light most is the brightest, which rounds a tower.
  if (surface.kind == KIND_LANDMARK && surface.normal.y < 0.8) highlight += 0.25 + sun * 0.25 * round(4.0 * saturate(facing - 0.35));
  // Moonlight separates a mountain from the night sky.
  if (surface.kind == KIND_BACKDROP) highlight += getNightFraction() * (1.75 * sun - 0.25);
  return sun - 1.0 + highlight - 0.75 * step(surface.normal.y, -0.5);
}

// By day a landmark lightens towards its top and towards the sun. In shades.
float getLandmarkGradient(Surface surface) {
  float sunward = toView(surface.position - uLandmarkBounds.xyz).x * sign(toView(uSunDirection).x) / uLandmarkBounds.w;
  return 0.8 * sqrt(saturate(surface.position.y / uLandmarkBounds.y)) + 0.2 * clamp(sunward, -1.0, 1.0) - 0.55;
}

Swatch applyWinter(Swatch swatch, Surface surface, vec2 cell) {
  float patchNoise = getPatchNoise(surface);
  float driftStep = surface.kind == KIND_GROUND ? 0.25 * getPatchStep(surface, cell, vec2(4.0, 1.0)) - 0.25 : 0.0;
  bool isPlant = surface.material == MATERIAL_GRASS || surface.material == MATERIAL_FOLIAGE;
  if (getFrostCoverage(surface, patchNoise) > 0.35) swatch = Swatch(isPlant ? RAMP_PINE : swatch.ramp, isPlant ? 4.5 + swatch.sun + driftStep : swatch.shade + 1.0, swatch.sun, 0.0, swatch.role);
  if (getIceCoverage(surface, patchNoise) > 0.5 && !isPerspective()) swatch = Swatch(RAMP_SNOW, 4.0 + swatch.sun, swatch.sun, 0.0, ROLE_PLAIN);
  // Wheels clear a road in streaks.
  bool isSlush = surface.material == MATERIAL_ROAD && getNoise(surface.position.xz * vec2(4.5, 0.05)) + 0.25 * getCellNoise(cell / vec2(2.0, 1.0)) > 1.3 - 0.85 * uSnowCover;
  if (surface.material == MATERIAL_ROAD && uSnowCover > 0.9) swatch = Swatch(RAMP_SNOW, 2.75 + 0.5 * swatch.sun, swatch.sun, 0.0, swatch.role);
  if (getSnowCoverage(surface, patchNoise) > 0.5 || isSlush) swatch = Swatch(RAMP_SNOW, 5.0 + swatch.sun + driftStep - 0.75 * float(isSlush), max(swatch.sun, 0.375), 0.0, ROLE_PLAIN);
  return swatch;
}

bool isOnMullion(Surface surface) {
  float span = getCellSpan(surface.position);
  float spacing = max(MULLION_SPACING, 5.0 * span);
  return any(lessThan(mod(vec2(getWallCoordinate(surface), 0.5 * surface.position.y), spacing), vec2(span, 0.5 * span)));
}

// Glass mirrors the sky, which lightens with height, in slanting bands.
Swatch chooseGlass(Swatch swatch, Surface surface, vec2 cell) {
  float glint = step(0.72, getNoise(vec2((cell.x - cell.y) * 0.16, float(surface.objectId))));
  if (surface.kind == KIND_LANDMARK && surface.material == MATERIAL_WINDOW) glint = 0.5 * glint - 0.75 * float(isOnMullion(surface));
  if (surface.material == MATERIAL_WINDOW) return Swatch(RAMP_SLATE, 1.75 + swatch.sun + glint, swatch.sun, 0.0, ROLE_DETAIL);
  swatch.shade += 0.5 * glint + 0.25 * floor(min(surface.position.y * 0.06, 3.0));
  return swatch;
}

// A lit room is amber or cream. Near the camera it darkens towards its floor, and a shop has shelves of goods.
Swatch chooseRoom(Surface surface) {
  Swatch room = Swatch(RAMP_GOLD, 3.75 + 2.0 * fract(surface.emission * 13.7), 1.0, 0.0, ROLE_EMITTER);
  // A paler room would vanish in a floodlit wall.
  if (surface.kind == KIND_LANDMARK && surface.material == MATERIAL_WINDOW) room.shade = isOnMullion(surface) ? 1.5 : 3.5;
  if (getCellSpan(surface.position) > MAX_ROOM_SPAN || surface.kind == KIND_PROP) return room;
  vec2 point = vec2(surface.position.x + surface.position.z, surface.position.y) * GOODS_FREQUENCY;
  float item = getCellNoise(point);
  bool isShop = surface.kind == KIND_HOUSE && surface.position.y < SHOP_HEIGHT;
  room.shade += 0.75 * round(getNoise(point * vec2(0.6, 0.5)) * 2.0 - 1.2);
  if (isShop && item > 0.4 && fract(point.y) < 0.6 * item) room = Swatch(floor(fract(item * 7.0) * RAMP_COUNT), 3.5, 1.0, 0.0, ROLE_EMITTER);
  if (isShop && fract(point.y) < 0.14) room = Swatch(RAMP_BROWN, 2.5, 1.0, 0.0, ROLE_EMITTER);
  return room;
}

// Floodlights stand on the ground, so they favor a landmark's base and one of its sides. By day, a break in the clouds lights that side.
float getFloodlightGlow(Surface surface, float facing, float sun) {
  float height = saturate(surface.position.y / uLandmarkBounds.y);
  float along = (surface.position.x + surface.position.z) / (FLOODLIGHT_SPACING * uLandmarkBounds.w);
  float betweenBeams = smoothRamp(0.0, 0.5, abs(fract(along) - 0.5)) * smoothRamp(0.0, 0.3, height) * smoothRamp(0.9, 0.3, height);
  float floodlight = (0.5 + 0.66 * smoothRamp(0.0, 0.5, facing)) * (1.0 - 0.24 * height - 0.1 * betweenBeams);
  floodlight *= (1.0 - 0.6 * smoothRamp(0.3, 0.8, surface.normal.y)) * min(1.0, 0.3 + getMaxChannel(surface.floodlight));
  bool isDull = getLuminance(surface.color) < MAX_DULL_LUMINANCE && surface.normal.y < 0.9;
  return mix(step(0.7, sun) * (isDull ? 1.0 : 0.88 * step(0.6, uOvercast)), floodlight, getNightFraction());
}

// Shops and traffic light the foot of each house, and a landmark's floodlights spill over its grounds.
float getGlow(Surface surface, float facing, float sun) {
  if (getMaxChannel(surface.floodlight) > 0.1 && surface.kind != KIND_BACKDROP) return getFloodlightGlow(surface, facing, sun);
  float dusk = max(getNightFraction(), 0.75 * max(smoothRamp(0.12, 0.4, uDarkness), 0.6 * uFog));
  if (surface.material == MATERIAL_POOL && surface.position.y > 0.0) return 0.9 * dusk;
  if (surface.kind == KIND_PROP) return 0.45 * dusk;
  float spill = smoothRamp(SPILL_RADII.y, SPILL_RADII.x, distance(surface.position.xz, uLandmarkBounds.xz) / uLandmarkBounds.w);
  bool isFacade = (surface.kind == KIND_HOUSE && surface.normal.y < 0.3) || surface.kind == KIND_PLANT;
  // Seen from above, whole districts glow, some more than others.
  float districtGlow = isPerspective() ? 0.0 : smoothRamp(0.25, 0.7, getNoise(surface.position.xz * DISTRICT_FREQUENCY + uSeedOffset));
  float facadeGlow = (0.46 + 0.34 * districtGlow) * smoothRamp(STREET_GLOW_HEIGHT * (1.0 + 1.2 * districtGlow), 0.0, surface.position.y);
  float groundGlow = isPerspective() ? 0.14 : 0.56 + 0.25 * districtGlow;
  float streetGlow = isFacade ? facadeGlow : isStreet(surface) || surface.material == MATERIAL_SAND ? groundGlow : 0.0;
  bool receivesSpill = surface.kind != KIND_BACKDROP && (surface.kind != KIND_HOUSE || isFacade);
  return max(dusk * streetGlow, receivesSpill ? 0.54 * spill * getNightFraction() : 0.0);
}

Swatch applyLamps(Swatch swatch, Surface surface, float unlitShade) {
  bool isOn = uLampLevel * surface.emission > 0.25 || (surface.kind == KIND_LANDMARK && uOvercast > 0.5 && surface.emission > 0.0);
  if (surface.material == MATERIAL_NEON && isOn) return Swatch(swatch.ramp, max(unlitShade, 4.0), 1.0, 0.0, ROLE_EMITTER);
  if (surface.material == MATERIAL_LAMP && isOn) return Swatch(RAMP_GOLD, LIGHTEST_SHADE, 1.0, 0.0, ROLE_EMITTER);
  // Lit openings would vanish in a landmark's bright walls, so fewer of them are lit.
  bool isDarkOpening = surface.kind == KIND_LANDMARK && surface.material == MATERIAL_WINDOW && (getNightFraction() == 0.0 || surface.emission < 0.75);
  bool isLit = isLitWindow(surface) && surface.emission > 0.3 && !isDarkOpening && (surface.material == MATERIAL_WINDOW || uDarkness > 0.3);
  if (isLit) return chooseRoom(surface);
  return swatch;
}

float chooseRole(Surface surface) {
  if (isWater(surface) && surface.normal.y > 0.5) return uIce > 0.0 && isPerspective() ? ROLE_ICE : ROLE_WATER;
  if (surface.material == MATERIAL_ICE && surface.kind == KIND_GROUND && surface.normal.y > 0.9) return ROLE_ICE;
  if (surface.material == MATERIAL_POOL && !isPerspective()) return ROLE_WATERFALL;
  if (isGlass(surface) || surface.kind == KIND_PROP) return ROLE_DETAIL;
  if (surface.material == MATERIAL_FOLIAGE) return ROLE_FOLIAGE;
  return isStreet(surface) ? ROLE_STREET : ROLE_PLAIN;
}

Swatch chooseSwatch(Surface surface, vec2 view) {
  vec2 cell = getCell(view);
  Swatch swatch = findSwatch(surface.color);
  if (surface.material == MATERIAL_SOIL) swatch = Swatch(RAMP_BROWN, 3.0, 1.0, 0.0, ROLE_PLAIN);
  float unlitShade = swatch.shade;
  float facing = getKeyFacing(surface);
  swatch.sun = getSunLevel(surface, facing);
  swatch.shade += getLightStep(surface, facing, swatch.sun, cell);
  // A white landmark leaves the lightest shade to its textures and rims.
  if (surface.kind == KIND_LANDMARK) swatch.shade = min(swatch.shade, MAX_LIT_LANDMARK_SHADE - 1.7 * (1.0 - swatch.sun));
  swatch.shade = max(1.0, swatch.shade + getTextureStep(surface, view));
  if (surface.kind == KIND_LANDMARK && getNightFraction() == 0.0) swatch.shade += ditherToSteps(getLandmarkGradient(surface), SHADE_SUBDIVISIONS, 0.5, cell);
  swatch.role = chooseRole(surface);
  if (isGlass(surface)) swatch = chooseGlass(swatch, surface, cell);
  swatch = applyWinter(swatch, surface, cell);
  swatch.glow = ditherToSteps(saturate(getGlow(surface, facing, swatch.sun)), GLOW_STEPS, 0.4, cell);
  // Floodlight lifts dark walls, and most of all ironwork, which would otherwise stay as dark as the sky.
  if (surface.material == MATERIAL_METAL && surface.kind == KIND_LANDMARK) swatch.shade += swatch.glow * saturate(4.5 - unlitShade) * 1.4 * getNightFraction();
  else if (surface.kind == KIND_LANDMARK) swatch.shade += 0.5 * swatch.glow * getNightFraction() * saturate(MAX_LIT_LANDMARK_SHADE - swatch.shade);
  return applyLamps(swatch, surface, unlitShade);
}
