// Chooses the swatch of a surface, for the town and for its movers.

#include "../../../shaders/include/shadow.glsl"
#include "../../../shaders/include/weathering.glsl"
#include "grid.glsl"
#include "palette.glsl"
#include "sideView.glsl"
#include "textures.glsl"

const vec3 CREAM_TINT = vec3(1.0, 0.95, 0.84);

// How many shades lighter or darker the sun makes a surface. Walls keep a lit and a shaded side under any sky.
float getLightStep(Surface surface, vec2 cell) {
  vec3 keyDirection = toScene(normalize(vec3(sign(toView(uSunDirection).x) * 0.66, 0.62, 0.42)));
  float facing = dot(surface.normal, keyDirection);
  bool receivesShadow = !uIsSideView && surface.material != MATERIAL_PAPER && surface.material != MATERIAL_CLOUD;
  bool isInShadow = receivesShadow && uShadowSoftness < 0.2 && getCasterDistance(getShadowReceiver(surface), vec2(0.0)) > 1.2;
  if (surface.material == MATERIAL_FOLIAGE) {
    return clamp(floor(facing * 2.3 - 0.85 + getLeafPattern(cell) - (isInShadow ? 0.5 : 0.0)), -2.0, 1.0);
  }
  if (surface.material == MATERIAL_PLINTH) return step(-0.2, facing) - 1.0;
  if (surface.material == MATERIAL_METAL && getLuminance(surface.color) > 0.38) return facing < 0.12 ? -step(0.55, getLuminance(surface.color)) : step(getLuminance(surface.color), 0.55);
  // Two shades down a colourful ramp, a pastel would turn garish.
  bool isPaleStone = getLuminance(surface.color) > 0.72 && surface.color.r - surface.color.b < 0.25 && surface.color.r - surface.color.g < 0.12;
  // In a side view, fronts are lit and flanks are shaded.
  if (uIsSideView && surface.normal.z > MIN_FRONT_FACING) return surface.kind == KIND_LANDMARK && facing < 0.2 ? -1.0 : 0.0;
  if (facing < 0.12 || (uIsSideView && surface.normal.x > MIN_FRONT_FACING)) return isPaleStone && surface.kind != KIND_PROP ? -2.0 : -1.0;
  if (isInShadow || facing < 0.42) return -1.0;
  return facing > 0.9 && getLuminance(surface.color) < 0.7 ? 1.0 : 0.0;
}

Swatch applyWinter(Swatch swatch, Surface surface, float lightStep) {
  float patchNoise = getPatchNoise(surface);
  bool isPlant = surface.material == MATERIAL_GRASS || surface.material == MATERIAL_FOLIAGE;
  float frost = getFrostCoverage(surface, patchNoise);
  if (frost > 0.35) swatch = Swatch(isPlant ? RAMP_PINE : swatch.ramp, isPlant ? 6.0 + lightStep : swatch.shade + 1.0, swatch.light, swatch.role);
  if (getIceCoverage(surface, patchNoise) > 0.5) swatch = Swatch(RAMP_SNOW, 5.0 + lightStep, swatch.light, ROLE_PLAIN);
  if (getSnowCoverage(surface, patchNoise) > 0.5) swatch = Swatch(RAMP_SNOW, (isStreet(surface) ? 5.0 : 6.0) + min(lightStep, 0.0), swatch.light, ROLE_PLAIN);
  return swatch;
}

Swatch applyLamps(Swatch swatch, Surface surface, float unlitShade) {
  if (uDarkness > 0.8 && getMaxChannel(surface.floodlight) > 0.1 && surface.normal.y < 0.8) {
    bool isWarm = surface.floodlight.r > surface.floodlight.b + 0.1;
    float fullLight = isWarm ? LIGHT_LAMP : LIGHT_OWN;
    swatch.light = getMaxChannel(surface.floodlight) < 0.75 ? 1.0 : fullLight;
    swatch.shade += surface.material == MATERIAL_METAL ? 1.0 : 0.0;
  }
  if (uIsSideView && uDarkness > 0.8 && surface.kind == KIND_PROP) swatch.light = 1.0;
  bool isOn = uLampLevel * surface.emission > 0.25;
  if (surface.material == MATERIAL_NEON && isOn) return Swatch(swatch.ramp, max(unlitShade, 4.0), LIGHT_OWN, ROLE_DETAIL);
  if (surface.material == MATERIAL_LAMP && isOn) return Swatch(RAMP_GOLD, LIGHTEST_SHADE, LIGHT_OWN, ROLE_DETAIL);
  bool isLit = isLitWindow(surface) && (surface.material == MATERIAL_WINDOW || uDarkness > 0.8);
  if (isLit) return Swatch(RAMP_GOLD, surface.emission > 0.6 ? 5.0 : 4.0, LIGHT_OWN, ROLE_DETAIL);
  return swatch;
}

float chooseRole(Surface surface) {
  if (isWater(surface) && surface.normal.y > 0.5) return ROLE_WATER;
  if (surface.material == MATERIAL_POOL && !uIsSideView) return ROLE_WATERFALL;
  if (isGlass(surface) || surface.kind == KIND_PROP) return ROLE_DETAIL;
  if (surface.material == MATERIAL_FOLIAGE) return ROLE_FOLIAGE;
  return isStreet(surface) ? ROLE_STREET : ROLE_PLAIN;
}

Swatch chooseSwatch(Surface modelSurface) {
  vec2 cell = getCell(projectPoint(modelSurface.position).xy);
  Surface surface = levelGround(modelSurface);
  // White would match the clouds and shade to grey, so a landmark's white walls take a cream ramp.
  bool isWhiteWall = uIsSideView && surface.kind == KIND_LANDMARK && abs(surface.normal.y) < 0.1 && all(greaterThan(surface.color, vec3(0.78)));
  Swatch swatch = findSwatch(isWhiteWall ? surface.color * CREAM_TINT : surface.color);
  if (surface.material == MATERIAL_SOIL) swatch = Swatch(RAMP_BROWN, 3.0, LIGHT_AMBIENT, ROLE_PLAIN);
  float unlitShade = swatch.shade;
  float lightStep = getLightStep(surface, cell);
  // Every pane has its own tint, which at this size would read as noise.
  if (surface.material == MATERIAL_WINDOW) swatch = Swatch(RAMP_SLATE, 3.0 + max(lightStep, -1.0), LIGHT_AMBIENT, ROLE_DETAIL);
  else swatch.shade = max(1.0, swatch.shade + lightStep + getTextureStep(surface, cell));
  swatch.role = chooseRole(surface);
  return applyLamps(applyWinter(swatch, surface, lightStep), surface, unlitShade);
}
