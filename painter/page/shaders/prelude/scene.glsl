// The light, weather and time that every shader has. `Lighting` and `Weather` describe the values.

uniform vec3 uSunDirection;
uniform vec3 uSunColor;
uniform vec3 uAmbientColor;
uniform vec3 uBounceColor;
uniform vec3 uZenithColor;
uniform vec3 uHorizonColor;
uniform vec3 uFloorColor;
uniform vec3 uGlowColor;
uniform vec3 uCloudLitColor;
uniform vec3 uCloudShadeColor;
uniform vec3 uLitTint;
uniform vec3 uShadeTint;
uniform vec3 uSkyRamp[8];
uniform float uShadowSoftness;
uniform float uLampLevel;
uniform float uDarkness;

uniform float uOvercast;
uniform float uFog;
uniform float uHaze;
uniform float uMist;
uniform float uRainfall;
uniform float uSnowfall;
uniform float uWetness;
uniform float uSnowCover;
uniform float uFrost;
uniform float uIce;
uniform float uHeat;
uniform float uWind;
uniform float uGale;
uniform float uLightning;
uniform float uRainbow;
uniform float uSunVisibility;
uniform float uMoonVisibility;
uniform float uStarVisibility;
uniform float uMoonPhase;

// 1 when the wind blows to the right of the picture, and -1 when it blows to the left.
uniform float uWindSign;
// The centre of the sun or moon, in view units.
uniform vec2 uDiscPosition;
// A random offset for noise, from the scene's seed.
uniform vec2 uSeedOffset;
// The flags of `DrawingProfile`, as 0 or 1.
uniform float uOrnaments;
uniform float uFineLines;
uniform float uDetailedSky;
// The position in the loop, from 0 to 1. A still is 0.
uniform float uPhase;

// A visible point of a model.
struct Surface {
  // In display space.
  vec3 color;
  int material;
  int kind;
  // Equal within one model. It wraps at 256.
  int objectId;
  vec3 position;
  vec3 normal;
  float emission;
  // In display space. Black where nothing is floodlit.
  vec3 floodlight;
};
