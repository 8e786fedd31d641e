// Pro only. Blends cirrus and rays of light over the backdrop, and the Milky Way on a clear night.

#include "../include/sky.glsl"

const vec3 GALAXY_CORE_COLOR = vec3(0.3, 0.22, 0.52);
const vec3 GALAXY_EDGE_COLOR = vec3(0.02, 0.035, 0.09);

// 0 under an open sky, whose sun is beside the frame and whose cirrus drifts with its other clouds.
uniform float uHasSunDisc;

float getCirrus() {
  vec2 point = getRotation(-0.22 * uWindSign) * vView;
  point.y += 20.0 * getNoise(point * 0.016 + uSeedOffset);
  float fibres = getFractalNoise(point * vec2(0.022, 0.2) + uSeedOffset);
  float patches = getFractalNoise(point * vec2(0.012, 0.04) + uSeedOffset.yx);
  return smoothRamp(0.5, 0.78, patches * 0.6 + fibres * 0.45) * smoothRamp(20.0, 60.0, vView.y) * smoothRamp(150.0, 85.0, vView.y);
}

float getLightRays() {
  vec2 fromSource = vView - uDiscPosition;
  vec2 direction = normalize(fromSource + 1e-4);
  float rays = smoothRamp(0.35, 0.9, getNoise(direction * 5.0 + uSeedOffset) * 0.65 + getNoise(direction * 13.0 + uSeedOffset) * 0.35);
  return rays * exp(-length(fromSource) / 46.0) * uSunVisibility * uHasSunDisc;
}

vec3 getMilkyWay() {
  vec2 point = getRotation(0.9 * sign(uDiscPosition.x)) * (vView - vec2(-0.5 * uDiscPosition.x, 90.0));
  float dust = getFractalNoise(point * vec2(0.05, 0.09) + uSeedOffset);
  float clumps = getFractalNoise(point * 0.3 + uSeedOffset.yx);
  float across = point.y / 19.0 + (dust - 0.5);
  float band = exp(-across * across);
  float darkLane = smoothRamp(0.0, 0.6, abs(across) + (clumps - 0.4) * 0.9);
  return (GALAXY_EDGE_COLOR * band + GALAXY_CORE_COLOR * band * band * clumps * (0.3 + 0.7 * darkLane)) * smoothRamp(0.08, 0.4, getAltitude(vView));
}

void main() {
  float cirrus = getCirrus() * (1.0 - uOvercast) * 0.7 * (1.0 - uDarkness) * uHasSunDisc;
  fragmentColor = vec4(uCloudLitColor * 1.1 * cirrus + uGlowColor * getLightRays() * 0.9 + getMilkyWay() * uStarVisibility * 0.45, cirrus);
}
