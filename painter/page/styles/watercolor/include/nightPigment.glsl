// After dark a surface's color follows its light from blue through violet and rose to gold, because blue mixed with gold is gray.
#include "../../../shaders/include/landscape.glsl"
#include "pigment.glsl"

const vec3 MOONLIT_PIGMENTS[2] = vec3[](vec3(1.1, 0.72, 0.22), vec3(0.8, 0.8, 0.22));
// Each is reached at a further quarter of full light.
const vec3 LAMPLIT_PIGMENTS[4] = vec3[](vec3(0.52, 0.64, 0.2), vec3(0.13, 0.48, 0.38), vec3(0.0, 0.22, 0.68), vec3(0.0, 0.03, 0.26));
const vec3 DARK_LEAF_PIGMENT = vec3(1.75, 0.95, 0.62);
const vec3 LIT_LEAF_PIGMENT = vec3(0.28, 0.22, 1.0);
const vec3 FLOODLIGHT_VIEW_DIRECTION = vec3(-0.5, -0.3, 0.8);
// In scene units: how far up the walls the glow of the streets reaches.
const float STREET_GLOW_HEIGHT = 9.0;

uniform sampler2D uLampLight;

vec3 mixEmittedPigment(Surface surface, vec2 view) {
  if (surface.material == MATERIAL_NEON) return min(removeGray(toDensity(surface.color), 0.85), 0.9) * 0.55 + GAMBOGE * 0.14 + ROSE * 0.12;
  if (surface.material == MATERIAL_LAMP) return GAMBOGE * 0.25;
  float paneVariation = fract(surface.emission * 23.0);
  vec3 bright = mix(GAMBOGE * 0.4, GAMBOGE + ROSE * 0.25, paneVariation);
  // A bright window would vanish in a pale, floodlit wall, so there it is a deep orange.
  bool isInPaleWall = surface.kind == KIND_LANDMARK && surface.material == MATERIAL_WINDOW && readSubject(view).luminance > 0.55;
  return isInPaleWall ? GAMBOGE * 1.2 + ROSE * (0.6 + 0.9 * getNoise(view * 0.25)) + VIOLET * 0.3 * paneVariation : bright;
}

// At eye level the pools of many lamps overlap, so each counts for less.
float getLampLevel(vec2 view) {
  return sqrt(saturate(getLuminance(sampleLayer(uLampLight, toTownUv(view)).rgb) / (isPerspective() ? 0.45 : 0.28)));
}

// The light of streets that the camera cannot see, which gathers in patches and around the landmarks.
float getStreetGlow(Surface surface, vec2 view) {
  float patches = smoothRamp(0.3, 0.8, getNoise(view * vec2(0.045, 0.07) + uSeedOffset));
  float lowness = smoothRamp(STREET_GLOW_HEIGHT, 0.0, surface.position.y);
  float exposure = surface.normal.y > 0.3 && !isStreet(surface) ? 0.35 : 1.0;
  return (0.2 + 0.42 * patches + 0.12 * readSubject(view).proximity) * (0.65 + 0.5 * lowness) * exposure;
}

// Floodlights shine from below and from one side, so they fade upwards and leave roofs and side walls in rose and violet.
float getFloodlitLevel(Surface surface, vec2 view, float occlusion, float variation) {
  float facing = smoothRamp(-0.25, 0.8, dot(toView(surface.normal), FLOODLIGHT_VIEW_DIRECTION));
  float gaps = smoothRamp(0.35, 0.8, getNoise(view * vec2(0.055, 0.018) + uSeedOffset));
  float level = mix(0.62, 1.2, facing) - smoothRamp(0.0, 100.0, view.y) * (0.08 + 0.26 * gaps) - 0.08 * gaps - 0.14 * variation;
  bool isRoof = surface.material == MATERIAL_ROOF || surface.material == MATERIAL_TILE;
  return level * (1.0 - 0.5 * occlusion) * (isRoof ? 0.72 : 1.0);
}

vec3 mixLitWall(vec3 local, float level, float shade, float variation) {
  vec3 density = mix(MOONLIT_PIGMENTS[0], MOONLIT_PIGMENTS[1], variation) * (0.72 + 0.6 * shade);
  for (int index = 0; index < 4; index++) density = mix(density, LAMPLIT_PIGMENTS[index], saturate(level * 4.0 - float(index)));
  float litShare = smoothRamp(0.2, 0.75, level);
  // Gold over a cool color would be olive, so such a wall keeps its own hue.
  float coolness = saturate(0.45 * local.r + 2.0 * max(local.r - local.b, 0.0));
  return density * (1.0 - 0.85 * litShare * coolness) + mix(getLuminance(local) * vec3(0.75, 0.65, 0.3) + local * 0.28, removeGray(local, 0.3) * 0.68, litShare);
}

vec3 paintNight(Surface surface, vec2 view, vec3 local, float shade, float occlusion, float snow, float variation) {
  if (isWater(surface)) return local * 1.1;
  // A mountain is too large for lamps, so the moon models it. Only what is built on it is floodlit.
  if (surface.kind == KIND_BACKDROP && isWallOrRoof(surface)) return mixLitWall(local, getFloodlitLevel(surface, view, occlusion, variation), shade, variation);
  if (surface.kind == KIND_BACKDROP) return mixLitWall(local * 0.4, 0.0, shade, variation) * mix(0.78, 1.0, shade);

  float streetGlow = getStreetGlow(surface, view);
  float level = streetGlow + (0.84 - streetGlow) * getLampLevel(view) * (0.85 - 0.4 * variation);
  // Streets stay darker than the walls beside them, except right under a lamp.
  if (isStreet(surface)) level *= mix(0.2, 0.6, smoothRamp(-30.0, 10.0, view.y)) + 0.62 * level;
  // The nearest houses frame the picture, so they are darker than those that lead to the landmark.
  if (surface.kind == KIND_HOUSE && isPerspective()) level *= 1.0 - 0.38 * smoothRamp(25.0, 62.0, abs(view.x)) * smoothRamp(20.0, 50.0, getGroundDepth(surface.position));
  if (isStreet(surface)) local *= 0.5;
  // Snow stays the palest thing in the night, whatever lights it.
  if (snow > 0.5) return mixLitWall(vec3(0.0), max(level, 0.3 * getFloodlightLevel(surface)) * 0.9, shade, variation) * vec3(0.5, 0.45, 0.4);
  bool isGreenery = surface.material == MATERIAL_FOLIAGE || surface.material == MATERIAL_GRASS;
  if (isGreenery && local.r > local.g) {
    vec3 darkLeaf = mix(DARK_LEAF_PIGMENT, INDIGO * 1.1, 0.6 * variation) * (0.72 + 0.4 * shade);
    return mix(darkLeaf, LIT_LEAF_PIGMENT, smoothRamp(0.3, 0.95, level + 0.12 * (1.0 - shade)));
  }
  // People, stalls and boats keep their colors, as if a lamp were always near.
  if (surface.kind == KIND_PROP) return mix(mixLitWall(local, max(level, 0.5), shade, variation), local * 1.4 + GAMBOGE * 0.1 + VIOLET * 0.4 * shade, 0.72);

  // A glass tower mirrors the town's glow, pane by pane, and would otherwise be lost in the sky.
  if (surface.kind == KIND_LANDMARK && surface.material == MATERIAL_CURTAIN_WALL) {
    float paneLevel = getFloodlitLevel(surface, view, 0.0, variation) * (0.45 + 0.35 * fract(surface.emission * 17.0));
    return mixLitWall(local * 0.4, paneLevel, shade, variation);
  }
  // Dark glass mirrors the sky, and sets off the lit panes.
  if (isGlass(surface)) return mixLitWall(local * 0.7, 0.35 * level, shade, variation);

  float floodlight = smoothRamp(0.0, 0.6, getFloodlightLevel(surface));
  vec3 floodTint = min(removeGray(toDensity(surface.floodlight + 0.1), 1.0), 0.6) * vec3(1.0, 0.3, 0.0) * floodlight;
  level = mix(level, getFloodlitLevel(surface, view, occlusion, variation), floodlight);
  return mixLitWall(local, level, shade, variation) * (1.0 - floodTint.r) + floodTint;
}
