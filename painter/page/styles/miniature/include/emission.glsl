// What shines after dark: rooms, shops, lamps, signs and floodlit walls.

#ifndef EMISSION
#define EMISSION

#include "../../../shaders/include/weathering.glsl"
#include "surfaceDetail.glsl"

const vec3 AMBER_ROOM_COLOR = vec3(1.0, 0.36, 0.08);
const vec3 PALE_ROOM_COLOR = vec3(1.0, 0.62, 0.26);
const vec3 OFFICE_FILTER = vec3(0.58, 0.7, 0.88);
const vec3 LANDMARK_ROOM_FILTER = vec3(0.4, 0.22, 0.12);
const vec3 SHELF_COLOR = vec3(0.2, 0.12, 0.1);
const vec3 LAMP_COLOR = vec3(1.0, 0.72, 0.42);
const vec3 NEON_FILTER = vec3(1.0, 0.9, 0.76);
// Offsets the blue of the night sky, which would turn a warm floodlight pink.
const vec3 FLOODLIGHT_FILTER = vec3(1.85, 1.42, 0.5);
const vec3 METAL_FLOODLIGHT_FILTER = vec3(0.85, 0.7, 0.6);
// In view space. Floodlights stand on the ground, so they favor walls and undersides.
const vec3 FLOODLIGHT_DIRECTION = vec3(0.72, -0.3, 0.62);
// In scene units.
const float FLOODLIGHT_SPACING = 11.0;
// The share of the light that reaches the walls on the other side.
const float FLOODLIGHT_FILL = 0.14;
// At a landmark's base and at its top.
const vec2 FLOODLIGHT_GAINS = vec2(1.45, 0.58);
// A landmark on a plinth is small in the picture, and needs more light to lead it.
const float PLINTH_FLOODLIGHT_GAIN = 1.35;
const float LAMP_RADIANCE = 11.0;
const float NEON_RADIANCE = 2.2;
// Goods per scene unit, across and up a shop window.
const vec2 GOODS_FREQUENCY = vec2(2.6, 1.7);
const float SHOP_HEIGHT = 2.7;
// By day and at night. Dark openings give a floodlit wall its form.
const vec2 LIT_WINDOW_FRACTIONS = vec2(0.66, 0.8);
const vec2 LIT_LANDMARK_FRACTIONS = vec2(-0.1, 0.34);
const vec2 LIT_OFFICE_FRACTIONS = vec2(0.0, 0.8);

// The level of the leading landmark's base, and its height.
uniform vec2 uLandmarkSpan;

bool isLitRoom(Surface surface) {
  vec2 fractions = surface.kind == KIND_LANDMARK ? LIT_LANDMARK_FRACTIONS : LIT_WINDOW_FRACTIONS;
  if (surface.material == MATERIAL_CURTAIN_WALL) fractions = LIT_OFFICE_FRACTIONS;
  return isGlass(surface) && surface.emission > 1.0 - mix(fractions.x, fractions.y, uDarkness) * uLampLevel;
}

vec3 getShopInterior(vec2 point) {
  vec2 cell = point * GOODS_FREQUENCY;
  vec2 inset = fract(cell);
  float item = getCellHash(cell);
  bool isItem = inset.y < 0.25 + 0.5 * item && inset.x > 0.2 && fract(item * 7.0) > 0.3;
  vec3 itemColor = 0.03 + 0.68 * abs(fract(item * 6.4 + vec3(0.0, 0.33, 0.67)) - 0.5);
  vec3 interior = isItem ? itemColor : vec3(0.6 + 0.5 * inset.y);
  return inset.y < 0.1 ? SHELF_COLOR : interior;
}

// Rooms differ in warmth and brightness. Near the camera they are uneven inside, and shops have shelves.
vec3 getRoomLight(Surface surface, SurfaceDetail detail) {
  float emission = surface.emission;
  vec3 room = mix(AMBER_ROOM_COLOR, PALE_ROOM_COLOR, fract(emission * 13.7)) * (0.35 + 1.6 * emission * emission);
  room *= mix(1.0, 0.35 + 1.2 * detail.grain, smoothRamp(0.1, 0.03, detail.pixelSize));
  bool isShop = surface.kind == KIND_HOUSE && surface.position.y < SHOP_HEIGHT;
  if (isShop) room *= mix(vec3(1.0), getShopInterior(detail.point), smoothRamp(0.07, 0.04, detail.pixelSize));
  if (surface.kind == KIND_LANDMARK && surface.material == MATERIAL_WINDOW) room *= LANDMARK_ROOM_FILTER;
  if (surface.kind == KIND_PROP) room *= 0.45;
  if (surface.material == MATERIAL_CURTAIN_WALL) room *= OFFICE_FILTER;
  return room * (0.8 + 0.4 * max(uDarkness, uWetness));
}

// The strength of a floodlight on a landmark: from one side, and fading from the base upwards.
float getFloodlightStrength(Surface surface, SurfaceDetail detail, float shadowFactor) {
  vec3 toLight = toScene(FLOODLIGHT_DIRECTION * vec3(sign(toView(uSunDirection).x), 1.0, 1.0));
  float keyLight = saturate(dot(surface.normal, toLight) * 1.1 - 0.05) * (0.62 + 0.38 * shadowFactor);
  float fillLight = FLOODLIGHT_FILL * saturate(0.8 - surface.normal.y);
  float height = saturate((surface.position.y - uLandmarkSpan.x) / uLandmarkSpan.y);
  // Each lamp throws a fan of light up the wall, and the fans merge higher up.
  float fan = smoothRamp(0.0, 1.0, abs(fract(detail.point.x / FLOODLIGHT_SPACING) - 0.5) * 2.0);
  return (keyLight + fillLight) * (1.0 + (fan - 0.5) * 0.6 * smoothRamp(0.55, 0.0, height)) * mix(FLOODLIGHT_GAINS.x, FLOODLIGHT_GAINS.y, sqrt(height));
}

vec3 getFloodlight(Surface surface, SurfaceDetail detail, vec3 albedo, float shadowFactor) {
  // Blue paint would turn black in a warm light.
  albedo.rg = max(albedo.rg, albedo.b * vec2(0.4, 0.7));
  // A dark wall gets a stronger light, and metal mirrors the light whatever its paint.
  vec3 reflectance = albedo / (0.4 + 0.7 * (getLuminance(albedo) + getMaxChannel(albedo)));
  if (surface.material == MATERIAL_METAL) reflectance = METAL_FLOODLIGHT_FILTER * (albedo + getMaxChannel(albedo)) / (0.25 + getMaxChannel(albedo));
  // A mountain's floodlight represents moonlight.
  vec3 lightFilter = surface.kind == KIND_BACKDROP ? vec3(0.3) : FLOODLIGHT_FILTER;
  return reflectance * surface.floodlight * lightFilter * getFloodlightStrength(surface, detail, shadowFactor) * uDarkness * uDarkness * uLampLevel * (isPerspective() ? 1.0 : PLINTH_FLOODLIGHT_GAIN);
}

vec3 getLampEmission(Surface surface, vec3 albedo) {
  vec3 radiance = vec3(0.0);
  if (surface.material == MATERIAL_LAMP) radiance = LAMP_COLOR * LAMP_RADIANCE;
  if (surface.material == MATERIAL_NEON) radiance = NEON_FILTER * NEON_RADIANCE;
  return albedo * radiance * surface.emission * uLampLevel;
}

#endif
