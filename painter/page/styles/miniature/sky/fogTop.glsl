// Writes the color of the fog's billowing top, and in alpha its height in scene units.

#include "../include/sky.glsl"

const vec2 PLAN_FREQUENCY = vec2(0.024, 0.017);
const vec2 ELEVATION_FREQUENCY = vec2(0.02, 0.055);
const float GROUND_SHADE = 0.62;
const float RELIEF_CONTRAST = 4.5;

// The mean height of the top.
uniform float uFogHeight;
// 1 when the camera looks down on the fog, and 0 when it stands in it.
uniform float uIsAboveFog;

void main() {
  float altitude = getAltitude(vView);
  vec2 belowHorizon = vec2(vView.x, min(vView.y, uSkySpan.x - 1.0));
  vec2 point = uSeedOffset + (uIsAboveFog > 0.0 ? projectOntoPlane(belowHorizon, uFogHeight).xz * PLAN_FREQUENCY : vView * ELEVATION_FREQUENCY);
  vec2 toSun = uIsAboveFog > 0.0 ? uSunDirection.xz : uSunDirection.xy;
  // Billows near the horizon would be finer than a pixel.
  float detail = uIsAboveFog > 0.0 ? smoothRamp(-0.03, -0.7, altitude) : 0.55;
  float billow = getFractalNoise(point);
  float sunlight = saturate(0.55 + (billow - getFractalNoise(point + toSun * 0.22)) * RELIEF_CONTRAST * detail * detail);

  vec3 horizon = getSkyColor(vec2(vView.x, uSkySpan.x));
  vec3 shade = mix(uAmbientColor * mix(1.05, 0.7, uDarkness), horizon, 0.07);
  vec3 color = mix(horizon, mix(shade, horizon * 1.05, sunlight), detail);
  // From within, the fog is lit above and towards the light, and lies in its own shade near the ground.
  float groundShade = smoothRamp(0.36, -0.2, altitude + 0.0016 * vView.x * sign(uSunGlowCenter.x));
  color = mix(color, shade, groundShade * GROUND_SHADE * (1.0 - uIsAboveFog));
  fragmentColor = vec4(color, uFogHeight * (1.0 + 2.8 * (billow - 0.5) * detail));
}
